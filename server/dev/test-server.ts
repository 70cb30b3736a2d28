// Runs the dev server on a temporary database, for the app's integration and browser tests.
// Usage: node --import tsx dev/test-server.ts [--seed]
// It prints {"url", "databaseUrl"} when ready, and cleans up on a signal or when stdin closes.
import { parseArgs } from 'node:util';
import { createTemporaryDatabase } from './databases';
import { loadDevConfig } from './dev-config';
import { seedDatabase, startDevServer } from './start-dev-server';

const { values: options } = parseArgs({ options: { seed: { type: 'boolean' } } });
const port = process.env.PORT ?? '0';
const stopRequest = new Promise((resolve) => {
  process.on('SIGTERM', resolve).on('SIGINT', resolve);
  process.stdin.on('end', resolve).resume();
});

const database = await createTemporaryDatabase();
try {
  if (options.seed) await seedDatabase(database.url);
  const server = await startDevServer(
    loadDevConfig({
      DATABASE_URL: database.url,
      DATABASE_POOL_SIZE: '5',
      HOST: '127.0.0.1',
      PORT: port,
      LOG_LEVEL: 'error',
    }),
  );
  console.log(JSON.stringify({ url: server.url, databaseUrl: database.url }));
  await stopRequest;
  await server.stop();
} finally {
  await database.drop();
  process.stdin.destroy();
}
