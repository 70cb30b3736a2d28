import { EXPIRING_SOON_DAYS } from '@shelfround/domain';
import { compareText, insertSorted, removeSorted } from './sorted-arrays';
import type { ShelfTerm, TermGroup, Urgency } from './types';

const URGENCIES: readonly Urgency[] = ['toRemove', 'discount', 'expiringSoon', 'later'];

function getUrgency({ status, daysLeft }: ShelfTerm): Urgency {
  if (status === 'to_remove') return 'toRemove';
  if (status === 'discount') return 'discount';
  return daysLeft <= EXPIRING_SOON_DAYS ? 'expiringSoon' : 'later';
}

function compareTerms(left: ShelfTerm, right: ShelfTerm): number {
  return (
    left.daysLeft - right.daysLeft ||
    compareText(left.searchText, right.searchText) ||
    compareText(left.term.id, right.term.id)
  );
}

function splitByUrgency(terms: readonly ShelfTerm[]): Record<Urgency, ShelfTerm[]> {
  const result: Record<Urgency, ShelfTerm[]> = {
    toRemove: [],
    discount: [],
    expiringSoon: [],
    later: [],
  };
  for (const shelfTerm of terms) result[getUrgency(shelfTerm)].push(shelfTerm);
  return result;
}

/** Open terms, kept grouped and sorted as the lists show them, so that no query has to sort. */
export class UrgencyGroups {
  private readonly sortedTerms: Record<Urgency, readonly ShelfTerm[]> = splitByUrgency([]);
  private readonly termsById = new Map<string, ShelfTerm>();
  private readonly termIdsByCardId = new Map<string, readonly string[]>();

  /** Sorted by expiry date, then by title. */
  getTerms(urgency: Urgency): readonly ShelfTerm[] {
    return this.sortedTerms[urgency];
  }

  getGroups(): TermGroup<Urgency>[] {
    return URGENCIES.map((key) => ({ key, terms: this.sortedTerms[key] }));
  }

  getTermsOfCard(cardId: string): ShelfTerm[] {
    return this.getTermIdsOfCard(cardId)
      .map((termId) => this.termsById.get(termId)!)
      .sort(compareTerms);
  }

  addTerms(terms: readonly ShelfTerm[]): void {
    for (const shelfTerm of terms) {
      const { term, card } = shelfTerm;
      this.termsById.set(term.id, shelfTerm);
      this.termIdsByCardId.set(card.id, this.getTermIdsOfCard(card.id).concat(term.id));
    }
    this.insertIntoGroups(terms);
  }

  /** `evaluateTerm` must preserve the order, so that only terms with a new urgency are sorted. */
  reevaluateTerms(evaluateTerm: (shelfTerm: ShelfTerm) => ShelfTerm): void {
    const movedTerms: ShelfTerm[] = [];
    for (const key of URGENCIES) {
      const keptTerms: ShelfTerm[] = [];
      for (const shelfTerm of this.sortedTerms[key].map(evaluateTerm)) {
        this.termsById.set(shelfTerm.term.id, shelfTerm);
        if (getUrgency(shelfTerm) === key) keptTerms.push(shelfTerm);
        else movedTerms.push(shelfTerm);
      }
      this.sortedTerms[key] = keptTerms;
    }
    this.insertIntoGroups(movedTerms);
  }

  /** Ignores an id that it does not hold. */
  removeTerms(termIds: Iterable<string>): void {
    const terms = [...termIds].flatMap((termId) => this.termsById.get(termId) ?? []);
    for (const { term, card } of terms) {
      const otherIds = this.getTermIdsOfCard(card.id).filter((termId) => termId !== term.id);
      this.termsById.delete(term.id);
      this.termIdsByCardId.set(card.id, otherIds);
    }

    const removedTerms = splitByUrgency(terms);
    for (const key of URGENCIES) {
      this.sortedTerms[key] = removeSorted(this.sortedTerms[key], removedTerms[key], compareTerms);
    }
  }

  private getTermIdsOfCard(cardId: string): readonly string[] {
    return this.termIdsByCardId.get(cardId) ?? [];
  }

  private insertIntoGroups(terms: readonly ShelfTerm[]): void {
    const addedTerms = splitByUrgency(terms);
    for (const key of URGENCIES) {
      this.sortedTerms[key] = insertSorted(this.sortedTerms[key], addedTerms[key], compareTerms);
    }
  }
}
