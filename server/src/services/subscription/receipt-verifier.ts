export const BILLING_PLATFORMS = ['ios', 'android'] as const;
export type BillingPlatform = (typeof BILLING_PLATFORMS)[number];

/** Ordered from best to worst. */
export const ENTITLEMENTS = {
  active: { plan: 'paid', status: 'active' },
  gracePeriod: { plan: 'paid', status: 'past_due' },
  onHold: { plan: 'free', status: 'past_due' },
  ended: { plan: 'free', status: 'canceled' },
  none: { plan: 'free', status: 'none' },
} as const;

/** What a purchase entitles its chain to. */
export type Entitlement = (typeof ENTITLEMENTS)[keyof typeof ENTITLEMENTS];

export interface VerifiedPurchase {
  /** Stable across renewals, and itself accepted by `verifyReceipt`. */
  purchaseId: string;
  /** The chain id that the app attached to the purchase, as the store reports it. */
  chainId: string | null;
  entitlement: Entitlement;
  /** An earlier purchase that this one supersedes. */
  replacedPurchaseId?: string;
  /** Present when the store refunds the purchase unless it is acknowledged. */
  acknowledgePurchase?: () => Promise<void>;
}

export interface ReceiptVerifier {
  /**
   * Resolves to null when the store knows no subscription to this product under `receipt`.
   * Rejects when the store cannot be asked, which says nothing about the purchase.
   */
  verifyReceipt(receipt: string): Promise<VerifiedPurchase | null>;
}

/** Purchases are unavailable on a platform that has no verifier. */
export type ReceiptVerifiers = Partial<Record<BillingPlatform, ReceiptVerifier>>;
