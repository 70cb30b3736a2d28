import { renewEpoch } from '../services/sync/epoch';
import { runCommand } from './run-command';

await runCommand(async (db) => {
  await renewEpoch(db);
  return 'The database epoch is renewed. Every phone reloads its cache at its next sync.';
});
