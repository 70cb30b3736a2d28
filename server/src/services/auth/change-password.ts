import { ProblemError } from '../../problem-error';
import type { ServiceContext } from '../context';
import { findOperationResult, runOnce } from '../operations';
import { setPasswordHash } from '../users/set-password';
import type { Authentication } from './authenticate';
import { findActiveUserByEmail } from './login';
import { verifyPasswordThrottled } from './login-throttle';
import { hashPassword } from './passwords';

export interface PasswordChange {
  clientOpId: string;
  currentPassword: string;
  newPassword: string;
  address: string;
}

export async function changePassword(
  context: ServiceContext,
  { user, sessionId }: Authentication,
  { clientOpId, currentPassword, newPassword, address }: PasswordChange,
): Promise<void> {
  const { db } = context;
  const operation = { user, clientOpId, kind: 'password' };
  // The hash is read first: if it is already the new one, the operation record is visible too.
  const account = await findActiveUserByEmail(db, user.email);
  if (await findOperationResult(db, operation)) return;

  const attempt = { email: user.email, password: currentPassword, address };
  if (!(await verifyPasswordThrottled(context, attempt, account?.passwordHash))) {
    throw new ProblemError('wrong_current_password', 'currentPassword is wrong');
  }

  const passwordHash = await hashPassword(newPassword);
  await runOnce(db, operation, async (tx) => {
    await setPasswordHash(tx, user, passwordHash, sessionId);
    return { resultId: user.id };
  });
}
