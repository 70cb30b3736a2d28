import { migrateDatabase } from '../db/migrate';
import { runCommand } from './run-command';

await runCommand(async (_db, databaseUrl) => {
  await migrateDatabase(databaseUrl);
  return 'The database schema is up to date.';
});
