import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { CONNECTION_OPTIONS } from '../src/db/database';
import { migrateDatabase } from '../src/db/migrate';
import { loadDevConfig } from './dev-config';

export interface TemporaryDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

/** Runs a statement in the maintenance database of the cluster at `databaseUrl`. */
export async function queryCluster(
  databaseUrl: string,
  statement: string,
  values?: unknown[],
): Promise<pg.QueryResult> {
  const client = new pg.Client({
    ...CONNECTION_OPTIONS,
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
  });
  await client.connect();
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  const { rowCount } = await queryCluster(
    databaseUrl,
    'select from pg_database where datname = $1',
    [name],
  );
  if (rowCount === 0)
    await queryCluster(databaseUrl, `create database ${pg.escapeIdentifier(name)}`);
}

/** Creates a migrated database with a random name, in the cluster of `DATABASE_URL`. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `shelfround_test_${randomBytes(8).toString('hex')}`;
  const url = replaceDatabaseName(loadDevConfig().DATABASE_URL, name);
  await createDatabaseIfMissing(url);
  await migrateDatabase(url);
  return {
    name,
    url,
    async drop() {
      await queryCluster(url, `drop database if exists ${name} with (force)`);
    },
  };
}
