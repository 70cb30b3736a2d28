import type { Billing, BillingPlan, BillingStatus, Receipt } from '../../src/platform';

export type FakePurchaseOutcome = 'purchased' | 'pending' | 'cancelled' | 'failed';

export interface FakePurchase {
  chainId: string;
  status: Exclude<BillingStatus, 'none'>;
}

export interface FakeBilling extends Billing {
  /** Sets the outcome of the following purchases. The default is `purchased`. */
  setPurchaseOutcome(outcome: FakePurchaseOutcome): void;
  /** Sets the store account's purchase, which `restorePurchases` and `getStatus` report. */
  setPurchase(purchase: FakePurchase | null): void;
  /** While false, every method rejects. */
  setReachable(isReachable: boolean): void;
}

const PLANS: BillingPlan[] = [
  { id: 'shelfround.paid.monthly', period: 'month', formattedPrice: '€19.99' },
  { id: 'shelfround.paid.yearly', period: 'year', formattedPrice: '€199.99' },
];

/** Only the development server's receipt verifier accepts this format. */
function createReceipt({ chainId, status }: FakePurchase): Receipt {
  return { platform: 'android', receipt: `fake:${chainId}:${status}` };
}

export function createFakeBilling(): FakeBilling {
  let outcome: FakePurchaseOutcome = 'purchased';
  let purchase: FakePurchase | null = null;
  let isStoreReachable = true;

  function assertReachable(): void {
    if (!isStoreReachable) throw new Error('The fake store is set to be unreachable.');
  }

  return {
    async getPlans() {
      assertReachable();
      return PLANS;
    },
    async purchasePlan(planId, chainId) {
      assertReachable();
      if (!PLANS.some((plan) => plan.id === planId)) throw new Error(`Unknown planId "${planId}".`);
      if (outcome === 'failed') throw new Error('The purchase outcome is set to "failed".');
      if (outcome !== 'purchased') return { outcome };
      purchase = { chainId, status: 'active' };
      return { outcome, receipt: createReceipt(purchase) };
    },
    async restorePurchases() {
      assertReachable();
      return purchase && createReceipt(purchase);
    },
    async getStatus() {
      assertReachable();
      return purchase?.status ?? 'none';
    },
    setPurchaseOutcome(nextOutcome) {
      outcome = nextOutcome;
    },
    setPurchase(nextPurchase) {
      purchase = nextPurchase;
    },
    setReachable(isReachable) {
      isStoreReachable = isReachable;
    },
  };
}
