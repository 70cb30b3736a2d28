import { addDays, EXPIRING_SOON_DAYS, filterBySearch, type IsoDate } from '@shelfround/domain';
import { findPartitionIndex } from './sorted-arrays';
import type {
  Counters,
  DateRange,
  ExpiryPeriod,
  ShelfTerm,
  TermFilter,
  TermGroup,
  TermList,
  Urgency,
} from './types';

/** Each of Home's counters is the size of the list with this filter. */
export const COUNTER_FILTERS: Readonly<Record<keyof Counters, TermFilter>> = {
  expiredCount: { period: 'expired' },
  toRemoveCount: { status: 'to_remove' },
  discountCount: { status: 'discount' },
  expiringSoonCount: { period: 'expiringSoon' },
};

export function getDateRange(period: ExpiryPeriod | undefined, today: IsoDate): DateRange {
  if (period === 'expired') return { to: addDays(today, -1) };
  if (period === 'expiringSoon') return { from: today, to: addDays(today, EXPIRING_SOON_DAYS) };
  return period ?? {};
}

function sliceDateRange(
  terms: readonly ShelfTerm[],
  { from, to }: DateRange,
): readonly ShelfTerm[] {
  if (!from && !to) return terms;
  const startIndex = from ? findPartitionIndex(terms, ({ term }) => term.expiryDate < from) : 0;
  const endIndex = to ? findPartitionIndex(terms, ({ term }) => term.expiryDate <= to) : undefined;
  return terms.slice(startIndex, endIndex);
}

/** The terms of each group must share a status and be in order of expiry date. */
export function filterGroups(
  groups: readonly TermGroup<Urgency>[],
  { sectionId, status, tagId, period }: TermFilter,
  today: IsoDate,
): TermGroup<Urgency>[] {
  const dateRange = getDateRange(period, today);
  return groups
    .filter((group) => !status || group.terms[0]?.status === status)
    .map((group) => {
      let terms = sliceDateRange(group.terms, dateRange);
      if (sectionId) terms = terms.filter(({ section }) => section?.id === sectionId);
      if (tagId) terms = terms.filter(({ tagIds }) => tagIds.includes(tagId));
      return { key: group.key, terms };
    });
}

export function countTerms(groups: readonly TermGroup<Urgency>[]): number {
  return groups.reduce((termCount, { terms }) => termCount + terms.length, 0);
}

export function countPieces(terms: readonly ShelfTerm[]): number {
  return terms.reduce((pieceCount, { quantity }) => pieceCount + quantity, 0);
}

export function createTermList(filteredGroups: TermGroup<Urgency>[], query: string): TermList {
  const groups = filteredGroups
    .map(({ key, terms }) => ({ key, terms: filterBySearch(terms, query) }))
    .filter(({ terms }) => terms.length > 0);
  return {
    groups,
    termCount: countTerms(groups),
    pieceCount: groups.reduce((pieceCount, { terms }) => pieceCount + countPieces(terms), 0),
  };
}
