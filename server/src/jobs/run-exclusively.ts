import type { Database } from '../db/database';

/** Calls `run`, unless a process on the same database is running the job `jobName`. */
export async function runExclusively(
  db: Database,
  jobName: string,
  run: () => Promise<void>,
): Promise<void> {
  const client = await db.$client.connect();
  try {
    const { rows } = await client.query<{ isLocked: boolean }>(
      'select pg_try_advisory_lock(hashtext($1)) as "isLocked"',
      [jobName],
    );
    if (rows[0]?.isLocked) await run();
  } finally {
    // Closing the connection releases the lock.
    client.release(true);
  }
}
