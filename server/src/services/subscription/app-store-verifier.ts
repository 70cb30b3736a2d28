import type { KeyObject } from 'node:crypto';
import { decodeJwt, SignJWT } from 'jose';
import { z } from 'zod';
import type { Clock } from '../../clock';
import {
  ENTITLEMENTS,
  type Entitlement,
  type ReceiptVerifier,
  type VerifiedPurchase,
} from './receipt-verifier';
import { assertSuccess, sendStoreRequest } from './store-request';

export interface AppStoreSettings {
  apiUrl: string;
  /** Asked about transactions that `apiUrl` does not know. Sandbox purchases cost nothing. */
  sandboxApiUrl?: string;
  bundleId: string;
  productIds: string[];
  issuerId: string;
  keyId: string;
  privateKey: KeyObject;
}

const TRANSACTION_ID_PATTERN = /^\d{1,32}$/;
const TOKEN_LIFETIME_SECONDS = 300;

const ENTITLEMENTS_BY_STATUS: Record<1 | 2 | 3 | 4 | 5, Entitlement> = {
  1: ENTITLEMENTS.active,
  2: ENTITLEMENTS.ended,
  3: ENTITLEMENTS.onHold,
  4: ENTITLEMENTS.gracePeriod,
  5: ENTITLEMENTS.ended,
};

// InvalidTransactionId, InvalidOriginalTransactionId, AccountNotFound,
// OriginalTransactionIdNotFound and TransactionIdNotFound. Other codes are not about the receipt.
const unknownTransactionSchema = z.object({
  errorCode: z.literal([4000006, 4000008, 4040001, 4040005, 4040010]),
});

const lastTransactionSchema = z.object({
  status: z.literal([1, 2, 3, 4, 5]),
  signedTransactionInfo: z.string(),
});
type LastTransaction = z.infer<typeof lastTransactionSchema>;

const statusResponseSchema = z.object({
  data: z.array(z.object({ lastTransactions: z.array(lastTransactionSchema) })),
});

const transactionSchema = z.object({
  originalTransactionId: z.string(),
  bundleId: z.string(),
  productId: z.string(),
  appAccountToken: z.string().optional(),
});

/** Verifies a StoreKit transaction id with the App Store Server API. */
export function createAppStoreVerifier(settings: AppStoreSettings, clock: Clock): ReceiptVerifier {
  function signApiToken(): Promise<string> {
    const issuedAt = Math.floor(clock().getTime() / 1000);
    return new SignJWT({ bid: settings.bundleId })
      .setProtectedHeader({ alg: 'ES256', kid: settings.keyId, typ: 'JWT' })
      .setIssuer(settings.issuerId)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt(issuedAt)
      .setExpirationTime(issuedAt + TOKEN_LIFETIME_SECONDS)
      .sign(settings.privateKey);
  }

  async function fetchLastTransactions(apiUrl: string, id: string): Promise<LastTransaction[]> {
    const response = await sendStoreRequest(`${apiUrl}/inApps/v1/subscriptions/${id}`, {
      headers: { authorization: `Bearer ${await signApiToken()}` },
    });
    if (unknownTransactionSchema.safeParse(response.body).success) return [];
    assertSuccess(response, 'The App Store Server API');
    const groups = statusResponseSchema.parse(response.body).data;
    return groups.flatMap((group) => group.lastTransactions);
  }

  function toPurchase({ status, signedTransactionInfo }: LastTransaction): VerifiedPurchase | [] {
    // The payload came from Apple over TLS, not from the client, so its signature adds nothing.
    const transaction = transactionSchema.parse(decodeJwt(signedTransactionInfo));
    if (transaction.bundleId !== settings.bundleId) return [];
    if (!settings.productIds.includes(transaction.productId)) return [];
    return {
      purchaseId: transaction.originalTransactionId,
      chainId: transaction.appAccountToken?.toLowerCase() ?? null,
      entitlement: ENTITLEMENTS_BY_STATUS[status],
    };
  }

  return {
    async verifyReceipt(transactionId) {
      if (!TRANSACTION_ID_PATTERN.test(transactionId)) return null;
      let transactions = await fetchLastTransactions(settings.apiUrl, transactionId);
      if (transactions.length === 0 && settings.sandboxApiUrl) {
        transactions = await fetchLastTransactions(settings.sandboxApiUrl, transactionId);
      }
      // Apple answers with all of the customer's subscriptions in this app.
      const purchases = transactions.flatMap(toPurchase);
      return (
        purchases.find(({ purchaseId }) => purchaseId === transactionId) ??
        purchases.find(({ entitlement }) => entitlement.plan === 'paid') ??
        purchases[0] ??
        null
      );
    },
  };
}
