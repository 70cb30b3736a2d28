import { canManageStore } from '@shelfround/domain';
import { eq, sql, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { Queryable } from '../db/database';
import { stores, type StoreRow } from '../db/schema';
import { ProblemError, requireFound } from '../problem-error';
import type { User } from '../schemas/entities';

/** The lowest role that may perform an action. */
export type RequiredRole = 'manager' | 'admin';

/** Call it after loading the row, because a row outside the user's scope must answer 404. */
export function requireRole(user: User, role: RequiredRole): void {
  const isAllowed = role === 'admin' ? user.role === 'admin' : canManageStore(user.role);
  if (!isAllowed) {
    throw new ProblemError('forbidden', `The role ${user.role} may not perform this action`);
  }
}

/** Admins see every store of their chain, and all other users only their own. */
export function canAccessStore(user: User, store: { chainId: string; storeId: string }): boolean {
  return (
    user.chainId === store.chainId && (user.role === 'admin' || user.storeId === store.storeId)
  );
}

/** The SQL form of `canAccessStore`, for a table such as `terms` or `tags`. */
export function isInStoreScope(
  user: User,
  table: { chainId: AnyPgColumn; storeId: AnyPgColumn },
): SQL {
  const isInChain = eq(table.chainId, user.chainId);
  if (user.role === 'admin') return isInChain;
  return sql`(${isInChain} and ${eq(table.storeId, user.storeId)})`;
}

/** Selects the rows of `stores` that `user` may see. */
export function isVisibleStore(user: User): SQL {
  return isInStoreScope(user, { chainId: stores.chainId, storeId: stores.id });
}

/** Returns the store, or throws `not_found` if it is outside the scope of `user`. */
export async function requireStore(db: Queryable, user: User, storeId: string): Promise<StoreRow> {
  const [store] = await db
    .select()
    .from(stores)
    .where(sql`${eq(stores.id, storeId)} and ${isVisibleStore(user)}`);
  return requireFound(store, `Store ${storeId}`);
}
