import { onTestFinished } from 'vitest';
import { createDatabase } from '../../src/db/database';
import type { ServiceContext } from '../../src/services/context';
import type { TestApp } from './test-app';

/** Has a pool of its own, like another server process, so only database locks order its writes. */
export function createProcessContext({ database, dependencies }: TestApp): ServiceContext {
  const db = createDatabase(database.url, 1);
  onTestFinished(() => db.$client.end());
  return { db, clock: dependencies.clock };
}
