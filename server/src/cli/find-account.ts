import type { Database } from '../db/database';
import type { UserRow } from '../db/schema';
import { requireFound } from '../problem-error';
import { findActiveUserByEmail } from '../services/auth/login';

export async function requireAccount(db: Database, email: string): Promise<UserRow> {
  const user = await findActiveUserByEmail(db, email.trim().toLowerCase());
  return requireFound(user, `An active user with the email ${email}`);
}
