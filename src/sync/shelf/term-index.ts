import { getTermStatus, isOpenStatus, type IsoDate, type OpenStatus } from '@shelfround/domain';
import type { Card, Section, Term } from '../../api/types';
import type { ChangedIds, SyncData } from '../types';
import { getSearchText } from './search-text';
import { compareText, insertSorted } from './sorted-arrays';
import { StoreDay } from './store-day';
import type { ShelfTerm } from './types';

function compareTerms(left: ShelfTerm, right: ShelfTerm): number {
  return (
    left.daysLeft - right.daysLeft ||
    compareText(left.searchText, right.searchText) ||
    compareText(left.term.id, right.term.id)
  );
}

/** Keeps the store's open terms sorted, and evaluates again only those that a change affects. */
export class TermIndex {
  day: StoreDay;
  /** Sorted by expiry date, then by title. A term whose card has not arrived yet is left out. */
  openTerms: readonly ShelfTerm[] = [];
  closedTodayTerms: readonly ShelfTerm[] = [];
  private removalLeadDays: number;

  constructor(
    private readonly data: SyncData,
    today: IsoDate,
  ) {
    this.day = new StoreDay(today, data.store.timezone);
    this.removalLeadDays = data.store.removalLeadDays;
    this.addTerms([...data.terms.values()]);
  }

  /** Statuses change with the day and the rules, but the order of the terms does not. */
  reevaluateTerms(today: IsoDate): void {
    this.day = new StoreDay(today, this.data.store.timezone);
    this.removalLeadDays = this.data.store.removalLeadDays;

    const reevaluate = ({ term, card, searchText }: ShelfTerm) =>
      this.evaluateTerm(term, card, searchText);
    this.openTerms = this.openTerms.map(reevaluate);
    this.closedTodayTerms = this.closedTodayTerms
      .filter(({ term }) => this.day.includesInstant(term.closedAt))
      .map(reevaluate);
  }

  applyChange(change: ChangedIds): void {
    if (change.sections.size > 0 || change.stores.has(this.data.store.id)) {
      this.reevaluateTerms(this.day.date);
    }

    const termIds = new Set(change.terms);
    if (change.cards.size > 0) {
      this.data.terms.forEach((term) => {
        if (change.cards.has(term.itemId)) termIds.add(term.id);
      });
    }
    if (termIds.size === 0) return;

    const isUnchanged = ({ term }: ShelfTerm) => !termIds.has(term.id);
    this.openTerms = this.openTerms.filter(isUnchanged);
    this.closedTodayTerms = this.closedTodayTerms.filter(isUnchanged);
    this.addTerms([...termIds].flatMap((termId) => this.data.terms.get(termId) ?? []));
  }

  getOpenStatus(daysLeft: number, section: Section | undefined): OpenStatus {
    const discountDays = section?.discountDays ?? 0;
    return getTermStatus({ daysLeft, removalLeadDays: this.removalLeadDays, discountDays });
  }

  evaluateTerm(term: Term, card: Card, searchText = getSearchText(card)): ShelfTerm {
    const section = this.data.sections.get(card.sectionId);
    const daysLeft = this.day.getDaysLeft(term.expiryDate);
    const status = isOpenStatus(term.status) ? this.getOpenStatus(daysLeft, section) : term.status;
    return { term, card, section, daysLeft, status, searchText };
  }

  private addTerms(terms: readonly Term[]): void {
    const openTerms: ShelfTerm[] = [];
    const closedTodayTerms: ShelfTerm[] = [];
    for (const term of terms) {
      const isOpen = isOpenStatus(term.status);
      if (!isOpen && !this.day.includesInstant(term.closedAt)) continue;
      const card = this.data.cards.get(term.itemId);
      if (card) (isOpen ? openTerms : closedTodayTerms).push(this.evaluateTerm(term, card));
    }
    this.openTerms = insertSorted(this.openTerms, openTerms, compareTerms);
    this.closedTodayTerms = this.closedTodayTerms.concat(closedTodayTerms);
  }
}
