import { LIMITS } from '@shelfround/domain';
import { and, eq } from 'drizzle-orm';
import { getOnlyRow, runTransaction, type Database, type Transaction } from '../db/database';
import { chains, stores, users, type ChainRow } from '../db/schema';
import { ProblemError } from '../problem-error';
import { writeVersioned } from './versions';

type PlanLimit = keyof typeof LIMITS.freePlan;

function countUsage(tx: Transaction, chainId: string, limit: PlanLimit): Promise<number> {
  return limit === 'storeCount'
    ? tx.$count(stores, eq(stores.chainId, chainId))
    : tx.$count(users, and(eq(users.chainId, chainId), eq(users.active, true)));
}

/**
 * Throws `plan_limit_reached` unless the chain may add one more store or user. The caller holds the
 * chain's counter, which serializes concurrent additions.
 */
export async function requirePlanCapacity(
  tx: Transaction,
  chainId: string,
  limit: PlanLimit,
): Promise<void> {
  const { plan } = getOnlyRow(await tx.select().from(chains).where(eq(chains.id, chainId)));
  const maxCount = LIMITS.freePlan[limit];
  if (plan === 'free' && (await countUsage(tx, chainId, limit)) >= maxCount) {
    throw new ProblemError('plan_limit_reached', `The free plan limits ${limit} to ${maxCount}`);
  }
}

/** Sets the plan without a purchase. Stores and users beyond the free plan's limits remain. */
export function setPlan(db: Database, chainId: string, plan: ChainRow['plan']): Promise<ChainRow> {
  return runTransaction(db, (tx) =>
    writeVersioned(tx, { type: 'chain', id: chainId }, async (version) =>
      getOnlyRow(
        await tx.update(chains).set({ plan, version }).where(eq(chains.id, chainId)).returning(),
      ),
    ),
  );
}
