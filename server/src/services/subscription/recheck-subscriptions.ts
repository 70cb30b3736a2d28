import { lte } from 'drizzle-orm';
import { runTransaction } from '../../db/database';
import { storeSubscriptions } from '../../db/schema';
import { ENTITLEMENTS } from './receipt-verifier';
import { matchSubscription, savePurchase, type SubscriptionContext } from './save-purchase';

const RECHECK_INTERVAL_MS = 24 * 3_600_000;

type SubscriptionRow = typeof storeSubscriptions.$inferSelect;

async function recheckSubscription(
  { db, clock, receiptVerifiers }: SubscriptionContext,
  { chainId, platform, purchaseId, plan, status }: SubscriptionRow,
): Promise<void> {
  const verifier = receiptVerifiers[platform];
  if (!verifier) return;

  const verifiedPurchase = await verifier.verifyReceipt(purchaseId);
  // The purchase may be unknown by now, or have been renewed on behalf of another chain.
  const isOwn =
    verifiedPurchase?.purchaseId === purchaseId &&
    (verifiedPurchase.chainId ?? chainId) === chainId;
  const purchase = isOwn
    ? verifiedPurchase
    : { purchaseId, chainId, entitlement: ENTITLEMENTS.ended };

  const checkedAt = clock();
  if (purchase.entitlement.plan === plan && purchase.entitlement.status === status) {
    await db
      .update(storeSubscriptions)
      .set({ checkedAt })
      .where(matchSubscription(platform, purchaseId));
  } else {
    await runTransaction(db, (tx) => savePurchase(tx, { chainId, platform, purchase, checkedAt }));
  }
  if (isOwn) await verifiedPurchase.acknowledgePurchase?.();
}

/**
 * Asks the stores about every purchase last checked a day ago, ended ones included, since those can
 * be renewed outside the app. A purchase whose store does not answer keeps its state and stays due.
 */
export async function recheckSubscriptions(
  context: SubscriptionContext,
  signal?: AbortSignal,
): Promise<void> {
  const dueBefore = new Date(context.clock().getTime() - RECHECK_INTERVAL_MS);
  const rows = await context.db
    .select()
    .from(storeSubscriptions)
    .where(lte(storeSubscriptions.checkedAt, dueBefore))
    .orderBy(storeSubscriptions.checkedAt);
  for (const row of rows) {
    if (signal?.aborted) return;
    await recheckSubscription(context, row).catch((error: unknown) => {
      const { chainId, platform } = row;
      context.logger.error({ err: error, chainId, platform }, 'Subscription recheck failed');
    });
  }
}
