import type { Role } from '@shelfround/domain';
import { and, eq } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../db/database';
import { users } from '../../db/schema';
import { ProblemError, requireFound } from '../../problem-error';
import type { User } from '../../schemas/entities';
import { requireRole, requireStore } from '../access';
import { userColumns, type Authentication } from '../auth/authenticate';
import { hashPassword } from '../auth/passwords';
import { revokeSessions } from '../auth/sessions';
import { writeChainOnce } from '../chain-write';
import type { ServiceContext } from '../context';
import { requirePlanCapacity } from '../plans';
import { setPasswordHash } from './set-password';

const OPERATION_KIND = 'user';

export interface NewUser {
  clientOpId: string;
  id: string;
  displayName: string;
  email: string;
  role: Role;
  storeId?: string | null;
  password: string;
}

export type UserChange = Partial<Omit<NewUser, 'id'>> & { clientOpId: string };

/** Also returns a deactivated user. */
async function requireUser(db: Queryable, chainId: string, id: string): Promise<User> {
  const [user] = await db
    .select(userColumns)
    .from(users)
    .where(and(eq(users.id, id), eq(users.chainId, chainId)));
  return requireFound(user, `User ${id}`);
}

/** An admin belongs to no store, and every other user to exactly one. */
async function resolveStoreId(
  tx: Transaction,
  admin: User,
  role: Role,
  storeId?: string | null,
): Promise<string | null> {
  if (role === 'admin') return null;
  if (!storeId)
    throw new ProblemError('validation_failed', `storeId is required for the role ${role}`);
  return (await requireStore(tx, admin, storeId)).id;
}

/** Call it after the change. The chain's counter serializes two admins who remove each other. */
async function requireActiveAdmin(tx: Transaction, chainId: string): Promise<void> {
  const isActiveAdmin = and(
    eq(users.chainId, chainId),
    eq(users.role, 'admin'),
    eq(users.active, true),
  );
  if ((await tx.$count(users, isActiveAdmin)) === 0) {
    throw new ProblemError('last_admin', 'The chain must keep an active admin');
  }
}

export function listActiveUsers(db: Queryable, chainId: string): Promise<User[]> {
  return db
    .select(userColumns)
    .from(users)
    .where(and(eq(users.chainId, chainId), eq(users.active, true)))
    .orderBy(users.displayName, users.id);
}

export async function createUser(
  { db, clock }: ServiceContext,
  admin: User,
  { clientOpId, password, ...fields }: NewUser,
): Promise<{ user: User; isCreated: boolean }> {
  const { chainId } = admin;
  const passwordHash = await hashPassword(password);
  const operation = { user: admin, clientOpId, kind: OPERATION_KIND };
  const { resultId, isRepeat } = await writeChainOnce(db, operation, async (tx, version) => {
    const storeId = await resolveStoreId(tx, admin, fields.role, fields.storeId);
    await requirePlanCapacity(tx, chainId, 'activeUserCount');
    await tx
      .insert(users)
      .values({ ...fields, chainId, storeId, passwordHash, createdAt: clock(), version });
    return fields.id;
  });
  return { user: await requireUser(db, chainId, resultId), isCreated: !isRepeat };
}

/** A new password revokes the user's sessions, except the calling one. */
export async function updateUser(
  { db }: ServiceContext,
  { user: caller, sessionId }: Authentication,
  id: string,
  { clientOpId, password, ...fields }: UserChange,
): Promise<User> {
  const { chainId } = caller;
  const passwordHash = password === undefined ? undefined : await hashPassword(password);
  const operation = { user: caller, clientOpId, kind: OPERATION_KIND };
  const { resultId } = await writeChainOnce(db, operation, async (tx, version) => {
    const user = await requireUser(tx, chainId, id);
    requireRole(caller, 'admin');
    if (!user.active) throw new ProblemError('not_found', `User ${id} was deleted`);

    const {
      email = user.email,
      role = user.role,
      storeId: requestedStoreId = user.storeId,
    } = fields;
    const storeId = await resolveStoreId(tx, caller, role, requestedStoreId);
    await tx
      .update(users)
      .set({ ...fields, storeId, version })
      .where(eq(users.id, id));
    await requireActiveAdmin(tx, chainId);
    if (passwordHash) await setPasswordHash(tx, { id, email }, passwordHash, sessionId);
    return id;
  });
  return requireUser(db, chainId, resultId);
}

/** The row stays, because log entries and terms refer to it. Its email becomes available again. */
export async function deactivateUser(
  { db }: ServiceContext,
  caller: User,
  id: string,
  clientOpId: string,
): Promise<User> {
  const { chainId } = caller;
  const operation = { user: caller, clientOpId, kind: OPERATION_KIND };
  const { resultId } = await writeChainOnce(db, operation, async (tx, version) => {
    await requireUser(tx, chainId, id);
    requireRole(caller, 'admin');
    if (id === caller.id) throw new ProblemError('cannot_delete_self', `User ${id} is the caller`);

    await tx.update(users).set({ active: false, version }).where(eq(users.id, id));
    await requireActiveAdmin(tx, chainId);
    await revokeSessions(tx, id);
    return id;
  });
  return requireUser(db, chainId, resultId);
}
