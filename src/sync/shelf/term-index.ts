import { getTermStatus, isOpenStatus, type IsoDate, type OpenStatus } from '@shelfround/domain';
import type { Card, Section, Term } from '../../api/types';
import type { ChangedIds, SyncData } from '../types';
import { getSearchText } from './search-text';
import { StoreDay } from './store-day';
import type { ShelfTerm } from './types';
import { UrgencyGroups } from './urgency-groups';

/** Evaluates the store's terms for one day, and follows changes to rows, rules and that day. */
export class TermIndex {
  day: StoreDay;
  /** A term whose card has not arrived yet is left out. */
  readonly openTerms = new UrgencyGroups();
  readonly closedTodayTerms = new Map<string, ShelfTerm>();
  private readonly termsWithoutCard = new Map<string, Term>();
  private removalLeadDays: number;

  constructor(
    private readonly data: SyncData,
    today: IsoDate,
  ) {
    this.day = new StoreDay(today, data.store.timezone);
    this.removalLeadDays = data.store.removalLeadDays;
    this.addTerms([...data.terms.values()]);
  }

  updateTerms(change: Pick<ChangedIds, 'terms' | 'cards'>): void {
    const termIds = new Set([...change.terms, ...this.getTermIdsOfCards(change.cards)]);
    for (const termId of termIds) {
      this.closedTodayTerms.delete(termId);
      this.termsWithoutCard.delete(termId);
    }
    this.openTerms.removeTerms(termIds);
    this.addTerms([...termIds].flatMap((termId) => this.data.terms.get(termId) ?? []));
  }

  /** Applies `today` and the current store and sections to every term. */
  reevaluateTerms(today: IsoDate): void {
    const { store, terms } = this.data;
    this.day = new StoreDay(today, store.timezone);
    this.removalLeadDays = store.removalLeadDays;
    this.openTerms.reevaluateTerms(({ term, card, searchText }) =>
      this.evaluateTerm(term, card, searchText),
    );
    this.closedTodayTerms.clear();
    this.addTerms([...terms.values()].filter(({ status }) => !isOpenStatus(status)));
  }

  getOpenStatus(daysLeft: number, section: Section | undefined): OpenStatus {
    const discountDays = section?.discountDays ?? 0;
    return getTermStatus({ daysLeft, removalLeadDays: this.removalLeadDays, discountDays });
  }

  evaluateTerm(term: Term, card: Card, searchText = getSearchText(card)): ShelfTerm {
    const section = this.data.sections.get(card.sectionId);
    const daysLeft = this.day.getDaysLeft(term.expiryDate);
    const status = isOpenStatus(term.status) ? this.getOpenStatus(daysLeft, section) : term.status;
    const { quantity, tagIds } = term;
    return { term, card, section, daysLeft, quantity, tagIds, status, searchText };
  }

  private getTermIdsOfCards(cardIds: ReadonlySet<string>): string[] {
    if (cardIds.size === 0) return [];
    const openTerms = [...cardIds].flatMap((cardId) => this.openTerms.getTermsOfCard(cardId));
    return [...openTerms, ...this.closedTodayTerms.values()]
      .map(({ term }) => term)
      .concat([...this.termsWithoutCard.values()])
      .filter(({ itemId }) => cardIds.has(itemId))
      .map(({ id }) => id);
  }

  private addTerms(terms: readonly Term[]): void {
    const openTerms: ShelfTerm[] = [];
    for (const term of terms) {
      const card = this.data.cards.get(term.itemId);
      if (!card) {
        this.termsWithoutCard.set(term.id, term);
      } else if (isOpenStatus(term.status)) {
        openTerms.push(this.evaluateTerm(term, card));
      } else if (this.day.includesInstant(term.closedAt)) {
        this.closedTodayTerms.set(term.id, this.evaluateTerm(term, card));
      }
    }
    this.openTerms.addTerms(openTerms);
  }
}
