import { addDays, EXPIRING_SOON_DAYS, getSearchTokens, type IsoDate } from '@shelfround/domain';
import { filterBySearchTokens } from './search-text';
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

/** `sortedTerms` must be in order of expiry date. */
export function filterTerms(
  sortedTerms: readonly ShelfTerm[],
  { sectionId, status, tagId, period }: TermFilter,
  today: IsoDate,
): readonly ShelfTerm[] {
  const { from, to } = getDateRange(period, today);
  let terms = sortedTerms;
  if (to)
    terms = terms.slice(
      0,
      findPartitionIndex(terms, ({ term }) => term.expiryDate <= to),
    );
  if (from) terms = terms.slice(findPartitionIndex(terms, ({ term }) => term.expiryDate < from));
  if (status) terms = terms.filter((shelfTerm) => shelfTerm.status === status);
  if (sectionId) terms = terms.filter(({ card }) => card.sectionId === sectionId);
  if (tagId) terms = terms.filter(({ term }) => term.tagIds.includes(tagId));
  return terms;
}

export function searchTerms(terms: readonly ShelfTerm[], query: string): readonly ShelfTerm[] {
  return filterBySearchTokens(terms, getSearchTokens(query));
}

export function countPieces(terms: readonly ShelfTerm[]): number {
  return terms.reduce((pieceCount, { term }) => pieceCount + term.quantity, 0);
}

export function groupByUrgency(openTerms: readonly ShelfTerm[]): TermList {
  const toRemove: ShelfTerm[] = [];
  const discount: ShelfTerm[] = [];
  const expiringSoon: ShelfTerm[] = [];
  const later: ShelfTerm[] = [];
  for (const shelfTerm of openTerms) {
    if (shelfTerm.status === 'to_remove') toRemove.push(shelfTerm);
    else if (shelfTerm.status === 'discount') discount.push(shelfTerm);
    else if (shelfTerm.daysLeft <= EXPIRING_SOON_DAYS) expiringSoon.push(shelfTerm);
    else later.push(shelfTerm);
  }

  const groups: TermGroup<Urgency>[] = [
    { key: 'toRemove', terms: toRemove },
    { key: 'discount', terms: discount },
    { key: 'expiringSoon', terms: expiringSoon },
    { key: 'later', terms: later },
  ];
  return {
    groups: groups.filter(({ terms }) => terms.length > 0),
    termCount: openTerms.length,
    pieceCount: countPieces(openTerms),
  };
}
