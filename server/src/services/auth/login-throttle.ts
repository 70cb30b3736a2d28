import { createHash } from 'node:crypto';
import { eq, inArray } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { attemptCounters } from '../../db/schema';
import type { ServiceContext } from '../context';
import { createRateLimitError, recordAttempt } from './attempt-counters';
import { verifyPassword } from './passwords';

export const MAX_FAILURES_PER_ACCOUNT = 10;
/** High enough for the typing mistakes of a store's phones, which share one address. */
export const MAX_FAILURES_PER_ADDRESS = 200;

export interface PasswordAttempt {
  email: string;
  password: string;
  address: string;
}

/** The key is hashed, because users sometimes type their password into the email field. */
function getAccountKey(email: string): string {
  return `account:${createHash('sha256').update(email).digest('hex')}`;
}

function getLimitsByKey({ email, address }: PasswordAttempt): Map<string, number> {
  return new Map([
    [getAccountKey(email), MAX_FAILURES_PER_ACCOUNT],
    [`address:${address}`, MAX_FAILURES_PER_ADDRESS],
  ]);
}

async function requireBelowLimits(
  { db, clock }: ServiceContext,
  limitsByKey: Map<string, number>,
): Promise<void> {
  const counters = await db
    .select()
    .from(attemptCounters)
    .where(inArray(attemptCounters.key, [...limitsByKey.keys()]));
  const now = clock();
  for (const { key, attemptCount, expiresAt } of counters) {
    const limit = limitsByKey.get(key) ?? Infinity;
    if (attemptCount >= limit && expiresAt > now) {
      throw createRateLimitError(`${limit} failed logins`, expiresAt, now);
    }
  }
}

/** Lets the account sign in again at once. Call it when its password is reset. */
export async function clearLoginFailures(db: Queryable, email: string): Promise<void> {
  await db.delete(attemptCounters).where(eq(attemptCounters.key, getAccountKey(email)));
}

/** Verifies a password, and throws `rate_limited` after too many failures in any process. */
export async function verifyPasswordThrottled(
  context: ServiceContext,
  attempt: PasswordAttempt,
  passwordHash: string | undefined,
): Promise<boolean> {
  const limitsByKey = getLimitsByKey(attempt);
  await requireBelowLimits(context, limitsByKey);
  const isCorrect = await verifyPassword(passwordHash, attempt.password);
  // Concurrent attempts all pass the first check, so the result is withheld by a second one.
  await requireBelowLimits(context, limitsByKey);

  if (isCorrect) await clearLoginFailures(context.db, attempt.email);
  else for (const key of limitsByKey.keys()) await recordAttempt(context, key);
  return isCorrect;
}
