import { getResponseData } from '../../api/get-response-data';
import { hasProblemCode } from '../../api/has-problem-code';
import type { AppClient } from '../../auth/types';
import type { Billing, CrashReporter, Receipt } from '../../platform';
import type { SyncEngine } from '../../sync/types';
import type { PurchaseJournal } from './purchase-journal';

/** `unconfirmed`: the server has not answered for the receipt, which is kept and sent again. */
export type PurchaseOutcome =
  | 'upgraded'
  | 'inactive'
  | 'unconfirmed'
  | 'pending'
  | 'cancelled'
  | 'failed'
  | 'nothingToRestore'
  | 'restoreFailed';

interface PurchaseDependencies {
  billing: Billing;
  journal: PurchaseJournal;
  client: Pick<AppClient, 'api' | 'createId'>;
  engine: Pick<SyncEngine, 'data' | 'syncNow'>;
  crashReporter: CrashReporter;
}

/** Each method rejects with an `ApiError` when the server refuses the receipt itself. */
export interface Purchases {
  purchasePlan(planId: string): Promise<PurchaseOutcome>;
  restorePurchases(): Promise<PurchaseOutcome>;
  /** Completes a purchase that is still in the journal. Null when there is nothing to send. */
  resumePurchase(): Promise<PurchaseOutcome | null>;
}

export function createPurchases({
  billing,
  journal,
  client,
  engine,
  crashReporter,
}: PurchaseDependencies): Purchases {
  // A full disk must not stop a purchase from reaching the server.
  const { recordError } = crashReporter;

  async function confirmReceipt(receipt: Receipt): Promise<PurchaseOutcome> {
    await journal.savePurchase({ receipt }).catch(recordError);
    try {
      // The server derives the plan from the app store's answer, so a repeat changes nothing.
      const body = { clientOpId: client.createId(), ...receipt };
      const chain = await getResponseData(client.api.POST('/subscription/receipts', { body }));
      await journal.deletePurchase().catch(recordError);
      await engine.syncNow();
      return chain.plan === 'paid' ? 'upgraded' : 'inactive';
    } catch (error) {
      const isRefused =
        hasProblemCode(error, 'receipt_invalid') || hasProblemCode(error, 'receipt_in_use');
      if (!isRefused) return 'unconfirmed';
      await journal.deletePurchase().catch(recordError);
      throw error;
    }
  }

  return {
    async purchasePlan(planId) {
      // Saved first, because the app may be killed while the app store's sheet is open.
      await journal.savePurchase({ receipt: null }).catch(recordError);
      const result = await billing.purchasePlan(planId, engine.data.chain.id).catch(() => null);
      // After a failure the entry stays, since the charge may have gone through.
      if (result === null) return 'failed';
      if (result.outcome === 'purchased') return confirmReceipt(result.receipt);
      if (result.outcome === 'cancelled') await journal.deletePurchase().catch(recordError);
      return result.outcome;
    },

    restorePurchases() {
      return billing.restorePurchases().then(
        (receipt) => (receipt ? confirmReceipt(receipt) : 'nothingToRestore'),
        () => 'restoreFailed',
      );
    },

    async resumePurchase() {
      const purchase = await journal.loadPurchase();
      if (!purchase) return null;
      if (purchase.receipt) return confirmReceipt(purchase.receipt);
      // Restoring may ask for the store account's password, so it waits until there is a purchase.
      const receipt =
        (await billing.getStatus()) === 'active' ? await billing.restorePurchases() : null;
      return receipt && confirmReceipt(receipt);
    },
  };
}
