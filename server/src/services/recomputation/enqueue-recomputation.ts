import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database';
import { stores } from '../../db/schema';

/**
 * Makes one store, or all stores of a chain, due for `recomputeDueStores`. Call it in the
 * transaction that changes a rule. It waits for a running recomputation, which then runs again.
 */
export async function enqueueRecomputation(
  tx: Transaction,
  { chainId, storeId }: { chainId: string; storeId?: string },
): Promise<void> {
  await tx
    .update(stores)
    .set({ lastRecomputedDate: null })
    .where(and(eq(stores.chainId, chainId), storeId ? eq(stores.id, storeId) : undefined));
}
