import { addDays, getDaysLeft, type IsoDate } from '@shelfround/domain';
import type { components } from '../../api/schema';
import type { Period } from '../reports/report-options';

export type Statistics = components['schemas']['Statistics'];

export type Trend =
  { direction: 'fewer' | 'more'; percent: number } | { direction: 'same' | 'unknown' };

/** Returns the last `weekCount` full weeks that end with `today`. */
export function getWeeksPeriod(weekCount: number, today: IsoDate): Period {
  return { from: addDays(today, 1 - weekCount * 7), to: today };
}

/** Returns `part` as a whole percent of `total`, and null when `total` is 0. */
export function getPercent(part: number, total: number): number | null {
  return total === 0 ? null : Math.round((part / total) * 100);
}

export function getTrend(quantity: number, previousQuantity: number): Trend {
  const percent = getPercent(Math.abs(quantity - previousQuantity), previousQuantity);
  if (percent === null) return { direction: 'unknown' };
  if (percent === 0) return { direction: 'same' };
  return { direction: quantity < previousQuantity ? 'fewer' : 'more', percent };
}

/** False when the chain is younger than `period` plus the previous one, so a trend would mislead. */
export function hasFullPreviousPeriod({ from, to }: Period, chainCreatedAt: string): boolean {
  const dayCount = getDaysLeft(to, from) + 1;
  return chainCreatedAt.slice(0, 10) <= addDays(from, -dayCount);
}

/** True when neither the period nor the one before it has anything to show. */
export function isEmptyStatistics(statistics: Statistics): boolean {
  const { removedTermCount, discountedTermCount, previousWrittenOffQuantity } = statistics;
  return removedTermCount === 0 && discountedTermCount === 0 && previousWrittenOffQuantity === 0;
}
