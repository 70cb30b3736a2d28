import type { ClosedStatus, IsoDate, TermStatus } from '@shelfround/domain';
import type { Card, Section, Term } from '../../api/types';

/** A term joined with its card and section, and evaluated for the store's current day. */
export interface ShelfTerm {
  term: Term;
  card: Card;
  /** Undefined while a sync has deleted the section but not yet moved the card. */
  section: Section | undefined;
  daysLeft: number;
  /** Copies from `term`: a pass over a whole store runs twice as fast without the lookup. */
  quantity: number;
  tagIds: readonly string[];
  /** Derived for today. Prefer it to `term.status`, which is as old as the last sync. */
  status: TermStatus;
  /** The card's normalized title, PLU and barcode. */
  searchText: string;
}

/** Expiry dates, both included. An absent bound is open. */
export interface DateRange {
  from?: IsoDate;
  to?: IsoDate;
}

/** A named period is relative to today, so that it follows the date past midnight. */
export type ExpiryPeriod = 'expired' | 'expiringSoon' | DateRange;

/** Serializable, so that it can be a navigation parameter. All present conditions must hold. */
export interface TermFilter {
  sectionId?: string;
  /** `discount` is the virtual "Discount" section. */
  status?: TermStatus;
  tagId?: string;
  period?: ExpiryPeriod;
}

/** The same conditions as the query of `GET /terms`. */
export interface ClosedTermFilter extends DateRange {
  status?: ClosedStatus;
  itemId?: string;
  sectionId?: string;
  tagId?: string;
}

/** `expiringSoon` and `later` divide the status `active`. */
export type Urgency = 'toRemove' | 'discount' | 'expiringSoon' | 'later';

export interface TermGroup<Key = string> {
  key: Key;
  terms: readonly ShelfTerm[];
}

export interface TermList {
  /** The non-empty groups, most urgent first. */
  groups: readonly TermGroup<Urgency>[];
  termCount: number;
  pieceCount: number;
}

/** The same fields as a store in `GET /stores/counters`. */
export interface Counters {
  expiredCount: number;
  toRemoveCount: number;
  discountCount: number;
  expiringSoonCount: number;
}

export interface DayCount {
  date: IsoDate;
  termCount: number;
}

export interface Round {
  toRemoveCount: number;
  needsPriceTagCount: number;
  remainingCount: number;
  doneCount: number;
  /** The sum of `remainingCount` and `doneCount`. */
  taskCount: number;
}

export interface DiscountList {
  needsPriceTag: readonly ShelfTerm[];
  hasPriceTag: readonly ShelfTerm[];
}
