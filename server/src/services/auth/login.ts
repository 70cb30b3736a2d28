import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { users, type UserRow } from '../../db/schema';
import { ProblemError } from '../../problem-error';
import type { Session } from '../../schemas/entities';
import type { AuthContext } from '../context';
import { toUser } from '../entities';
import { verifyPasswordThrottled, type PasswordAttempt } from './login-throttle';
import { createSession } from './sessions';

/** `email` must be trimmed and in lower case. */
export async function findActiveUserByEmail(
  db: Queryable,
  email: string,
): Promise<UserRow | undefined> {
  const [user] = await db
    .select()
    .from(users)
    .where(and(eq(users.email, email), eq(users.active, true)));
  return user;
}

export async function logIn(context: AuthContext, attempt: PasswordAttempt): Promise<Session> {
  const user = await findActiveUserByEmail(context.db, attempt.email);
  const isCorrect = await verifyPasswordThrottled(context, attempt, user?.passwordHash);
  if (!user || !isCorrect) {
    throw new ProblemError('invalid_credentials', 'The email or the password is wrong');
  }
  return createSession(context, toUser(user));
}
