import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { CONNECTION_OPTIONS, DRIZZLE_OPTIONS } from './database';
import { databaseEpoch } from './schema';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies the pending migrations. Concurrent calls run one after the other. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = new pg.Client({ ...CONNECTION_OPTIONS, connectionString: databaseUrl });
  await client.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('shelfround_migrations'))`);
    const db = drizzle(client, DRIZZLE_OPTIONS);
    await migrate(db, { migrationsFolder: MIGRATIONS_DIRECTORY });
    await db.insert(databaseEpoch).values({}).onConflictDoNothing();
  } finally {
    await client.end();
  }
}
