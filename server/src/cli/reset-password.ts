import { randomBytes } from 'node:crypto';
import { runTransaction } from '../db/database';
import { hashPassword } from '../services/auth/passwords';
import { setPasswordHash } from '../services/users/set-password';
import { requireAccount } from './find-account';
import { runCommand } from './run-command';

await runCommand(async (db) => {
  const [email, ...extraArguments] = process.argv.slice(2);
  if (!email || extraArguments.length > 0)
    throw new Error('Usage: npm run reset-password -- <email>');

  const user = await requireAccount(db, email);
  // The password is generated, because an argument would stay in the shell's history.
  const password = randomBytes(12).toString('base64url');
  const passwordHash = await hashPassword(password);
  await runTransaction(db, (tx) => setPasswordHash(tx, user, passwordHash));
  return `New password for ${user.email}: ${password}`;
});
