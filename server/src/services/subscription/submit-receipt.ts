import { eq } from 'drizzle-orm';
import { getOnlyRow } from '../../db/database';
import { chains } from '../../db/schema';
import { ProblemError } from '../../problem-error';
import type { Chain, User } from '../../schemas/entities';
import { toChain } from '../entities';
import { findOperationResult, runOnce } from '../operations';
import type { BillingPlatform, VerifiedPurchase } from './receipt-verifier';
import { savePurchase, type SubscriptionContext } from './save-purchase';

export interface ReceiptInput {
  clientOpId: string;
  platform: BillingPlatform;
  receipt: string;
}

async function verifyPurchase(
  { receiptVerifiers, logger }: SubscriptionContext,
  chainId: string,
  { platform, receipt }: ReceiptInput,
): Promise<VerifiedPurchase> {
  const verifier = receiptVerifiers[platform];
  if (!verifier) {
    throw new ProblemError('billing_unavailable', `Purchases on ${platform} are not configured`);
  }
  const purchase = await verifier.verifyReceipt(receipt).catch((error: unknown) => {
    logger.error({ err: error, platform }, 'Receipt verification failed');
    throw new ProblemError('billing_unavailable', `The ${platform} store could not be asked`);
  });
  if (!purchase?.chainId) {
    throw new ProblemError(
      'receipt_invalid',
      'The store knows no subscription of a chain under this receipt',
    );
  }
  if (purchase.chainId !== chainId) {
    throw new ProblemError('receipt_in_use', 'The purchase belongs to another chain');
  }
  return purchase;
}

/** Asks the store about a receipt, and returns the chain with the resulting plan. */
export async function submitReceipt(
  context: SubscriptionContext,
  user: User,
  input: ReceiptInput,
): Promise<Chain> {
  const { db, clock, logger } = context;
  const { chainId } = user;
  const { clientOpId, platform } = input;
  const operation = { user, clientOpId, kind: 'receipt' };

  if (!(await findOperationResult(db, operation))) {
    // The store is called outside the transaction, which must not wait for the network.
    const purchase = await verifyPurchase(context, chainId, input);
    await runOnce(db, operation, async (tx) => {
      await savePurchase(tx, { chainId, platform, purchase, checkedAt: clock() });
      return { resultId: chainId };
    });
    await purchase.acknowledgePurchase?.().catch((error: unknown) => {
      logger.error({ err: error, chainId }, 'Acknowledgement failed; the daily recheck repeats it');
    });
  }
  return toChain(getOnlyRow(await db.select().from(chains).where(eq(chains.id, chainId))));
}
