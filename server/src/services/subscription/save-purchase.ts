import { and, eq, type SQL } from 'drizzle-orm';
import type { BaseLogger } from 'pino';
import type { Transaction } from '../../db/database';
import { chains, storeSubscriptions } from '../../db/schema';
import { ProblemError } from '../../problem-error';
import type { ServiceContext } from '../context';
import { writeVersioned } from '../versions';
import {
  ENTITLEMENTS,
  type BillingPlatform,
  type Entitlement,
  type ReceiptVerifiers,
  type VerifiedPurchase,
} from './receipt-verifier';

export interface SubscriptionContext extends ServiceContext {
  receiptVerifiers: ReceiptVerifiers;
  logger: Pick<BaseLogger, 'error'>;
}

export interface ChainPurchase {
  chainId: string;
  platform: BillingPlatform;
  purchase: VerifiedPurchase;
  checkedAt: Date;
}

export function matchSubscription(platform: BillingPlatform, purchaseId: string): SQL | undefined {
  return and(
    eq(storeSubscriptions.platform, platform),
    eq(storeSubscriptions.purchaseId, purchaseId),
  );
}

/** A chain can have several purchases, such as a lapsed one and its successor. The best counts. */
async function getBestEntitlement(tx: Transaction, chainId: string): Promise<Entitlement> {
  const rows = await tx
    .select()
    .from(storeSubscriptions)
    .where(eq(storeSubscriptions.chainId, chainId));
  const best = Object.values(ENTITLEMENTS).find(({ plan, status }) =>
    rows.some((row) => row.plan === plan && row.status === status),
  );
  return best ?? ENTITLEMENTS.none;
}

async function upsertSubscription(
  tx: Transaction,
  { chainId, platform, purchase, checkedAt }: ChainPurchase,
): Promise<void> {
  const isOwn = eq(storeSubscriptions.chainId, chainId);
  const { rowCount } = await tx
    .insert(storeSubscriptions)
    .values({
      platform,
      purchaseId: purchase.purchaseId,
      chainId,
      ...purchase.entitlement,
      checkedAt,
    })
    .onConflictDoUpdate({
      target: [storeSubscriptions.platform, storeSubscriptions.purchaseId],
      set: { ...purchase.entitlement, checkedAt },
      setWhere: isOwn,
    });
  if (rowCount === 0)
    throw new ProblemError('receipt_in_use', 'The purchase belongs to another chain');
  if (purchase.replacedPurchaseId) {
    await tx
      .delete(storeSubscriptions)
      .where(and(isOwn, matchSubscription(platform, purchase.replacedPurchaseId)));
  }
}

/** Records a purchase's state and derives the chain's plan and subscription status. */
export function savePurchase(tx: Transaction, chainPurchase: ChainPurchase): Promise<void> {
  const { chainId } = chainPurchase;
  return writeVersioned(tx, { type: 'chain', id: chainId }, async (version) => {
    const before = await getBestEntitlement(tx, chainId);
    await upsertSubscription(tx, chainPurchase);
    const after = await getBestEntitlement(tx, chainId);
    // Only a purchase that pays, or has just stopped paying, overrides the operator's plan.
    const plan = before.plan === 'paid' || after.plan === 'paid' ? after.plan : undefined;
    await tx
      .update(chains)
      .set({ plan, subscriptionStatus: after.status, version })
      .where(eq(chains.id, chainId));
  });
}
