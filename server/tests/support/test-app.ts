import type { FastifyInstance } from 'fastify';
import { afterAll, beforeAll, beforeEach, vi } from 'vitest';
import { createTemporaryDatabase, type TemporaryDatabase } from '../../dev/databases';
import { loadDevConfig } from '../../dev/dev-config';
import { buildApp, type AppOptions } from '../../src/app';
import type { Database } from '../../src/db/database';
import type { AppDependencies } from '../../src/dependencies';
import { createLogger } from '../../src/logger';
import { createDependencies, type ServerOptions } from '../../src/server';

export const TEST_START_TIME = '2027-01-10T12:00:00.000Z';
export const TEST_TODAY = '2027-01-10';

export interface TestApp {
  app: FastifyInstance;
  db: Database;
  database: TemporaryDatabase;
  dependencies: AppDependencies;
  /** The log lines of the current test. */
  logLines: string[];
  setTime(instant: string | Date): void;
  advanceTime(milliseconds: number): void;
}

/**
 * Gives the calling test file an app on a database of its own. The clock stands still, and is set
 * back to `TEST_START_TIME` before each test. Tests stay independent by creating their own chains.
 */
export function useTestApp(
  overrides: ServerOptions['overrides'] = {},
  options?: AppOptions,
): TestApp {
  let now = new Date(TEST_START_TIME);
  const testApp = {
    logLines: [] as string[],
    setTime: (instant: string | Date) => void (now = new Date(instant)),
    advanceTime: (milliseconds: number) => void (now = new Date(now.getTime() + milliseconds)),
  } as TestApp;

  beforeAll(async () => {
    const database = await createTemporaryDatabase();
    const config = loadDevConfig({ DATABASE_URL: database.url, DATABASE_POOL_SIZE: '10' });
    const logger = createLogger('info', { write: (line) => void testApp.logLines.push(line) });
    const dependencies = createDependencies(config, { clock: () => now, logger, ...overrides });
    const app = await buildApp(dependencies, options);
    Object.assign(testApp, { app, database, dependencies, db: dependencies.db });
  });

  beforeEach(() => {
    testApp.setTime(TEST_START_TIME);
    testApp.logLines.length = 0;
  });

  afterAll(async () => {
    await testApp.app.close();
    await testApp.db.$client.end();
    await testApp.database.drop();
  });

  return testApp;
}

/** Resolves once a query in the test's database waits for a lock. */
export async function waitForBlockedQuery({ db }: TestApp): Promise<void> {
  const statement = `select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;
  await vi.waitUntil(async () => (await db.$client.query(statement)).rowCount, { timeout: 10_000 });
}
