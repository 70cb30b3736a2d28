import {
  ENTITLEMENTS,
  type Entitlement,
  type ReceiptVerifier,
  type ReceiptVerifiers,
} from '../src/services/subscription/receipt-verifier';

const RECEIPT_PATTERN = /^(fake:([\da-f-]{36}))(?::(\w+))?$/;

const ENTITLEMENTS_BY_STATUS = new Map<string, Entitlement>([
  ['active', ENTITLEMENTS.active],
  ['past_due', ENTITLEMENTS.gracePeriod],
  ['canceled', ENTITLEMENTS.ended],
]);

/**
 * Accepts `fake:<chainId>:<active|past_due|canceled>`. A chain has one fake purchase, whose id is
 * `fake:<chainId>`; a recheck by that id finds the state that was submitted last.
 */
export function createFakeReceiptVerifiers(): ReceiptVerifiers {
  const statusesByPurchaseId = new Map<string, string>();
  const verifier: ReceiptVerifier = {
    async verifyReceipt(receipt) {
      const [, purchaseId, chainId, submittedStatus] = RECEIPT_PATTERN.exec(receipt) ?? [];
      if (!purchaseId || !chainId) return null;
      const status = submittedStatus ?? statusesByPurchaseId.get(purchaseId) ?? 'active';
      const entitlement = ENTITLEMENTS_BY_STATUS.get(status);
      if (!entitlement) return null;
      statusesByPurchaseId.set(purchaseId, status);
      return { purchaseId, chainId, entitlement };
    },
  };
  return { ios: verifier, android: verifier };
}
