export interface BillingPlan {
  /** The store's product id. */
  id: string;
  period: 'month' | 'year';
  /** The price in the store's own format, such as `€19.99`. */
  formattedPrice: string;
}

/** The fields of `POST /subscription/receipts`. */
export interface Receipt {
  platform: 'ios' | 'android';
  receipt: string;
}

export type PurchaseResult =
  { outcome: 'purchased'; receipt: Receipt } | { outcome: 'pending' } | { outcome: 'cancelled' };

/** The store account's own view. The chain's `subscriptionStatus` from the server is authoritative. */
export type BillingStatus = 'none' | 'active' | 'past_due' | 'canceled';

/** In-app purchases. Each method rejects when the store fails or cannot be reached. */
export interface Billing {
  getPlans(): Promise<BillingPlan[]>;
  /** `chainId` becomes Apple's `appAccountToken` and Google's `obfuscatedAccountId`. */
  purchasePlan(planId: string, chainId: string): Promise<PurchaseResult>;
  /** Resolves to the store account's latest receipt, or null when it has no purchase. */
  restorePurchases(): Promise<Receipt | null>;
  getStatus(): Promise<BillingStatus>;
}
