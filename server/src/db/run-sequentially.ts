import type { Database } from './database';

const lastTasksByDatabase = new WeakMap<Database, Map<string, Promise<unknown>>>();

/**
 * Runs the tasks with the same `key` one after the other, within this process. Tasks that would
 * wait for the same row lock then wait here, where they occupy no connection of the pool.
 */
export async function runSequentially<Result>(
  db: Database,
  key: string,
  task: () => Promise<Result>,
): Promise<Result> {
  const lastTasks = lastTasksByDatabase.get(db) ?? new Map<string, Promise<unknown>>();
  lastTasksByDatabase.set(db, lastTasks);

  const result = lastTasks.get(key)?.then(task, task) ?? task();
  lastTasks.set(key, result);
  try {
    return await result;
  } finally {
    if (lastTasks.get(key) === result) lastTasks.delete(key);
  }
}
