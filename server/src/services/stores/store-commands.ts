import { eq } from 'drizzle-orm';
import { stores } from '../../db/schema';
import type { Store, User } from '../../schemas/entities';
import { requireRole, requireStore } from '../access';
import { writeChainOnce } from '../chain-write';
import type { ServiceContext } from '../context';
import { toStore } from '../entities';
import { requirePlanCapacity } from '../plans';
import { enqueueRecomputation } from '../recomputation/enqueue-recomputation';
import { createVersionCounter } from '../versions';

const OPERATION_KIND = 'store';

export interface StoreChange {
  clientOpId: string;
  name?: string;
  timezone?: string;
  removalLeadDays?: number;
}

export interface NewStore extends StoreChange {
  id: string;
  name: string;
  timezone: string;
}

export async function createStore(
  { db, clock }: ServiceContext,
  user: User,
  { clientOpId, ...fields }: NewStore,
): Promise<{ store: Store; isCreated: boolean }> {
  const { chainId } = user;
  const operation = { user, clientOpId, kind: OPERATION_KIND };
  const { resultId, isRepeat } = await writeChainOnce(db, operation, async (tx, version) => {
    await requirePlanCapacity(tx, chainId, 'storeCount');
    await tx.insert(stores).values({ ...fields, chainId, createdAt: clock(), version });
    await createVersionCounter(tx, { scopeId: fields.id, chainId });
    return fields.id;
  });
  return { store: toStore(await requireStore(db, user, resultId)), isCreated: !isRepeat };
}

/** A manager may change only `removalLeadDays`. */
export async function updateStore(
  { db }: ServiceContext,
  user: User,
  id: string,
  { clientOpId, ...fields }: StoreChange,
): Promise<Store> {
  const operation = { user, clientOpId, kind: OPERATION_KIND };
  const { resultId } = await writeChainOnce(db, operation, async (tx, version) => {
    const store = await requireStore(tx, user, id);
    const hasAdminField = fields.name !== undefined || fields.timezone !== undefined;
    requireRole(user, hasAdminField ? 'admin' : 'manager');

    await tx
      .update(stores)
      .set({ ...fields, version })
      .where(eq(stores.id, id));
    const { timezone = store.timezone, removalLeadDays = store.removalLeadDays } = fields;
    if (timezone !== store.timezone || removalLeadDays !== store.removalLeadDays) {
      await enqueueRecomputation(tx, { chainId: user.chainId, storeId: id });
    }
    return id;
  });
  return toStore(await requireStore(db, user, resultId));
}
