import type { IconName } from '../../components';
import type { Counters } from '../../sync/shelf';
import type { Tone } from '../../theme';

export interface CounterAppearance {
  name: keyof Counters;
  icon: IconName;
  tone: Tone;
}

export const COUNTERS: readonly CounterAppearance[] = [
  { name: 'expiredCount', icon: 'alert-circle-outline', tone: 'danger' },
  { name: 'toRemoveCount', icon: 'trash-outline', tone: 'danger' },
  { name: 'discountCount', icon: 'pricetag-outline', tone: 'warning' },
  { name: 'expiringSoonCount', icon: 'calendar-outline', tone: 'info' },
];
