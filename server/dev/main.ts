import { reportFailure } from '../src/cli/run-command';
import { loadEnvironment } from '../src/config';
import { migrateDatabase } from '../src/db/migrate';
import { stopOnSignals } from '../src/server';
import { createDatabaseIfMissing } from './databases';
import { loadDevConfig } from './dev-config';
import { seedDatabase, startDevServer } from './start-dev-server';

async function prepareDatabase(databaseUrl: string): Promise<void> {
  await createDatabaseIfMissing(databaseUrl).catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot use PostgreSQL at ${new URL(databaseUrl).host} (${error.message || error.code}). ` +
        'Start it, or set DATABASE_URL in server/.env.',
    );
  });
  await migrateDatabase(databaseUrl);
  await seedDatabase(databaseUrl);
}

try {
  const config = loadDevConfig({ LOG_LEVEL: loadEnvironment().LOG_LEVEL ?? 'warn' });
  await prepareDatabase(config.DATABASE_URL);
  const server = await startDevServer(config);
  stopOnSignals(server);
  console.log(`The dev server listens on ${server.url}`);
} catch (error) {
  reportFailure(error);
}
