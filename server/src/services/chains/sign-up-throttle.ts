import { createRateLimitError, recordAttempt } from '../auth/attempt-counters';
import type { ServiceContext } from '../context';

/** Counts a sign-up from `address`, whatever its outcome, and throws `rate_limited` over `limit`. */
export async function throttleSignUp(
  context: ServiceContext,
  address: string,
  limit: number,
): Promise<void> {
  const { attemptCount, expiresAt } = await recordAttempt(context, `sign-up:${address}`);
  if (attemptCount > limit) {
    throw createRateLimitError(`${limit} sign-ups`, expiresAt, context.clock());
  }
}
