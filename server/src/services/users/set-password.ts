import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database';
import { users } from '../../db/schema';
import type { User } from '../../schemas/entities';
import { clearLoginFailures } from '../auth/login-throttle';
import { revokeSessions } from '../auth/sessions';

/** Also revokes the user's sessions, except `keptSessionId`, and lifts a lockout. */
export async function setPasswordHash(
  tx: Transaction,
  { id, email }: Pick<User, 'id' | 'email'>,
  passwordHash: string,
  keptSessionId?: string,
): Promise<void> {
  await tx.update(users).set({ passwordHash }).where(eq(users.id, id));
  await revokeSessions(tx, id, keptSessionId);
  await clearLoginFailures(tx, email);
}
