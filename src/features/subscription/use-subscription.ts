import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useServerQuery } from '../../components';
import { useChain, usePlatform } from '../../context';
import type { BillingPlan } from '../../platform';
import { canPurchase, getPlanState, type PlanState } from './plan-state';
import type { PurchaseOutcome } from './purchases';
import { useHasUnconfirmedReceipt, usePurchaseAction, type PurchaseAction } from './use-purchases';

const UNSETTLED_OUTCOMES: (PurchaseOutcome | null)[] = ['pending', 'unconfirmed', 'failed'];

export interface Subscription {
  state: PlanState;
  hasBilling: boolean;
  /** True when the screen offers the plans. */
  isOffered: boolean;
  plansQuery: UseQueryResult<BillingPlan[]>;
  selectedPlan: BillingPlan | undefined;
  outcome: PurchaseOutcome | null;
  /** The server's refusal of a receipt. */
  error: unknown;
  runningAction: PurchaseAction['type'] | null;
  selectPlan: (planId: string) => void;
  runAction: (action: PurchaseAction) => void;
}

export function useSubscription(): Subscription {
  const { billing } = usePlatform();
  const state = getPlanState(useChain());
  const hasUnconfirmedReceipt = useHasUnconfirmedReceipt();
  const action = usePurchaseAction();
  const plansQuery = useServerQuery(['billingPlans'], async () => billing?.getPlans() ?? []);
  const [selectedPlanId, selectPlan] = useState<string>();
  const plans = plansQuery.data ?? [];

  // The recovery may complete a purchase after this screen's own action has ended.
  function getOutcome(): PurchaseOutcome | null {
    if (hasUnconfirmedReceipt) return 'unconfirmed';
    const ownOutcome = action.data ?? null;
    const isSettled = state === 'active' && UNSETTLED_OUTCOMES.includes(ownOutcome);
    return isSettled ? 'upgraded' : ownOutcome;
  }

  const outcome = getOutcome();
  return {
    state,
    hasBilling: billing !== null,
    isOffered: billing !== null && canPurchase(state) && outcome !== 'unconfirmed',
    plansQuery,
    selectedPlan: plans.find(({ id }) => id === selectedPlanId) ?? plans[0],
    outcome,
    error: action.error,
    runningAction: action.isPending ? action.variables.type : null,
    selectPlan,
    runAction: action.mutate,
  };
}
