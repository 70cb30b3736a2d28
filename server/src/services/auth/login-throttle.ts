import { createHash } from 'node:crypto';
import { eq, inArray, lte, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { loginFailures } from '../../db/schema';
import { ProblemError } from '../../problem-error';
import type { ServiceContext } from '../context';
import { verifyPassword } from './passwords';

export const THROTTLE_WINDOW_MS = 15 * 60_000;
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
    .from(loginFailures)
    .where(inArray(loginFailures.key, [...limitsByKey.keys()]));
  for (const { key, failureCount, expiresAt } of counters) {
    const limit = limitsByKey.get(key) ?? Infinity;
    const remainingSeconds = Math.ceil((expiresAt.getTime() - clock().getTime()) / 1000);
    if (failureCount >= limit && remainingSeconds > 0) {
      throw new ProblemError(
        'rate_limited',
        `The limit of ${limit} failed logins is reached; retry in ${remainingSeconds} s`,
        remainingSeconds,
      );
    }
  }
}

async function recordFailure({ db, clock }: ServiceContext, keys: string[]): Promise<void> {
  const now = clock();
  const expiresAt = new Date(now.getTime() + THROTTLE_WINDOW_MS);
  await db.delete(loginFailures).where(lte(loginFailures.expiresAt, now));
  for (const key of keys) {
    await db
      .insert(loginFailures)
      .values({ key, failureCount: 1, expiresAt })
      .onConflictDoUpdate({
        target: loginFailures.key,
        set: { failureCount: sql`${loginFailures.failureCount} + 1` },
      });
  }
}

/** Lets the account sign in again at once. Call it when its password is reset. */
export async function clearLoginFailures(db: Queryable, email: string): Promise<void> {
  await db.delete(loginFailures).where(eq(loginFailures.key, getAccountKey(email)));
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
  else await recordFailure(context, [...limitsByKey.keys()]);
  return isCorrect;
}
