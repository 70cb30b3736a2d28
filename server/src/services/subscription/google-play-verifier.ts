import { z } from 'zod';
import type { Clock } from '../../clock';
import { createAccessTokenSource, type GoogleServiceAccount } from './google-access-token';
import { ENTITLEMENTS, type Entitlement, type ReceiptVerifier } from './receipt-verifier';
import { assertSuccess, sendStoreRequest, type StoreResponse } from './store-request';

export interface GooglePlaySettings extends GoogleServiceAccount {
  apiUrl: string;
  packageName: string;
  productIds: string[];
}

// Only characters that cannot change the request's path.
const PURCHASE_TOKEN_PATTERN = /^[\w-][\w.-]*$/;
// A malformed token, an unknown token, and a subscription that ended over 60 days ago.
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];
const MAX_LINK_DEPTH = 5;

const purchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: z
    .object({ obfuscatedExternalAccountId: z.string().optional() })
    .optional(),
  lineItems: z.array(z.object({ productId: z.string(), expiryTime: z.coerce.date().optional() })),
});
type Purchase = z.infer<typeof purchaseSchema>;

function getEntitlement(subscriptionState: string, hasTimeLeft: boolean): Entitlement {
  switch (subscriptionState) {
    case 'SUBSCRIPTION_STATE_ACTIVE':
      return ENTITLEMENTS.active;
    case 'SUBSCRIPTION_STATE_CANCELED':
      return hasTimeLeft ? ENTITLEMENTS.active : ENTITLEMENTS.ended;
    case 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD':
      return ENTITLEMENTS.gracePeriod;
    case 'SUBSCRIPTION_STATE_ON_HOLD':
      return ENTITLEMENTS.onHold;
    case 'SUBSCRIPTION_STATE_EXPIRED':
    case 'SUBSCRIPTION_STATE_PAUSED':
      return ENTITLEMENTS.ended;
    case 'SUBSCRIPTION_STATE_PENDING':
    case 'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED':
      return ENTITLEMENTS.none;
    default:
      throw new Error(`Google Play reported the unknown subscriptionState ${subscriptionState}.`);
  }
}

/** Verifies a Play Billing purchase token with the Google Play Developer API. */
export function createGooglePlayVerifier(
  settings: GooglePlaySettings,
  clock: Clock,
): ReceiptVerifier {
  const getAccessToken = createAccessTokenSource(settings, clock);
  const applicationUrl = `${settings.apiUrl}/androidpublisher/v3/applications/${settings.packageName}`;

  async function callApi(method: 'GET' | 'POST', path: string): Promise<StoreResponse> {
    const headers = { authorization: `Bearer ${await getAccessToken()}` };
    return sendStoreRequest(`${applicationUrl}/purchases/${path}`, { method, headers });
  }

  async function fetchPurchase(token: string): Promise<Purchase | null> {
    if (!PURCHASE_TOKEN_PATTERN.test(token)) return null;
    const response = await callApi('GET', `subscriptionsv2/tokens/${token}`);
    if (UNKNOWN_TOKEN_STATUSES.includes(response.status)) return null;
    assertSuccess(response, 'The Google Play Developer API');
    return purchaseSchema.parse(response.body);
  }

  /** A resubscription made in the Play Store carries the account id only on its linked purchase. */
  async function findChainId(purchase: Purchase, depth = 0): Promise<string | null> {
    const chainId = purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId;
    if (chainId) return chainId;
    if (!purchase.linkedPurchaseToken || depth === MAX_LINK_DEPTH) return null;
    const linkedPurchase = await fetchPurchase(purchase.linkedPurchaseToken);
    return linkedPurchase && findChainId(linkedPurchase, depth + 1);
  }

  async function acknowledgePurchase(productId: string, token: string): Promise<void> {
    const response = await callApi(
      'POST',
      `subscriptions/${productId}/tokens/${token}:acknowledge`,
    );
    assertSuccess(response, "Google Play's acknowledge method");
  }

  return {
    async verifyReceipt(token) {
      const purchase = await fetchPurchase(token);
      const item = purchase?.lineItems.find(({ productId }) =>
        settings.productIds.includes(productId),
      );
      if (!purchase || !item) return null;

      const hasTimeLeft = item.expiryTime !== undefined && item.expiryTime > clock();
      const entitlement = getEntitlement(purchase.subscriptionState, hasTimeLeft);
      const needsAcknowledgement =
        entitlement.plan === 'paid' &&
        purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
      return {
        purchaseId: token,
        chainId: await findChainId(purchase),
        entitlement,
        // Until a plan change is paid for, the earlier purchase stays in force.
        replacedPurchaseId:
          entitlement.status === 'none' ? undefined : purchase.linkedPurchaseToken,
        acknowledgePurchase: needsAcknowledgement
          ? () => acknowledgePurchase(item.productId, token)
          : undefined,
      };
    },
  };
}
