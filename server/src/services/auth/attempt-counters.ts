import { lte, sql } from 'drizzle-orm';
import { getOnlyRow } from '../../db/database';
import { attemptCounters } from '../../db/schema';
import { ProblemError } from '../../problem-error';
import type { ServiceContext } from '../context';

export const THROTTLE_WINDOW_MS = 15 * 60_000;

/** Counts an attempt in the current window of `key`, which all processes share. */
export async function recordAttempt(
  { db, clock }: ServiceContext,
  key: string,
): Promise<typeof attemptCounters.$inferSelect> {
  const now = clock();
  await db.delete(attemptCounters).where(lte(attemptCounters.expiresAt, now));
  const counters = await db
    .insert(attemptCounters)
    .values({ key, attemptCount: 1, expiresAt: new Date(now.getTime() + THROTTLE_WINDOW_MS) })
    .onConflictDoUpdate({
      target: attemptCounters.key,
      set: { attemptCount: sql`${attemptCounters.attemptCount} + 1` },
    })
    .returning();
  return getOnlyRow(counters);
}

/** `limitDescription` is the limit with its unit, such as `10 failed logins`. */
export function createRateLimitError(
  limitDescription: string,
  expiresAt: Date,
  now: Date,
): ProblemError {
  const remainingSeconds = Math.ceil((expiresAt.getTime() - now.getTime()) / 1000);
  return new ProblemError(
    'rate_limited',
    `The limit of ${limitDescription} is reached; retry in ${remainingSeconds} s`,
    remainingSeconds,
  );
}
