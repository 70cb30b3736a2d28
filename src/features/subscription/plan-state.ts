import type { Chain } from '../../api/types';
import type { Tone } from '../../theme';

/**
 * - `granted`: the server's operator set the paid plan, with no running subscription.
 * - `grace`: a payment failed, and the paid plan continues while the app store retries.
 * - `onHold`: the grace period is over, and the app store still retries.
 */
export type PlanState = 'free' | 'active' | 'granted' | 'grace' | 'onHold' | 'canceled';

const STATES_BY_PLAN: Record<Chain['plan'], Record<Chain['subscriptionStatus'], PlanState>> = {
  paid: { none: 'granted', active: 'active', past_due: 'grace', canceled: 'granted' },
  free: { none: 'free', active: 'free', past_due: 'onHold', canceled: 'canceled' },
};

export const PLAN_STATE_TONES: Record<PlanState, Tone> = {
  free: 'info',
  active: 'primary',
  granted: 'primary',
  grace: 'warning',
  onHold: 'warning',
  canceled: 'neutral',
};

export function getPlanState({ plan, subscriptionStatus }: Chain): PlanState {
  return STATES_BY_PLAN[plan][subscriptionStatus];
}

/** False while a subscription exists, so that the owner is not charged for a second one. */
export function canPurchase(state: PlanState): boolean {
  return state === 'free' || state === 'canceled';
}
