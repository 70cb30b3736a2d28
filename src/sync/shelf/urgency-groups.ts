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
  private readonly termsByCardId = new Map<string, readonly ShelfTerm[]>();

  /** Sorted by expiry date, then by title. */
  getTerms(urgency: Urgency): readonly ShelfTerm[] {
    return this.sortedTerms[urgency];
  }

  getGroups(): TermGroup<Urgency>[] {
    return URGENCIES.map((key) => ({ key, terms: this.sortedTerms[key] }));
  }

  getTermsOfCard(cardId: string): ShelfTerm[] {
    return [...(this.termsByCardId.get(cardId) ?? [])].sort(compareTerms);
  }

  addTerms(terms: readonly ShelfTerm[]): void {
    for (const shelfTerm of terms) {
      const { term, card } = shelfTerm;
      this.termsById.set(term.id, shelfTerm);
      this.termsByCardId.set(card.id, [...(this.termsByCardId.get(card.id) ?? []), shelfTerm]);
    }

    const addedTerms = splitByUrgency(terms);
    for (const key of URGENCIES) {
      this.sortedTerms[key] = insertSorted(this.sortedTerms[key], addedTerms[key], compareTerms);
    }
  }

  /** Ignores an id that it does not hold. */
  removeTerms(termIds: Iterable<string>): void {
    const terms = [...termIds].flatMap((termId) => this.termsById.get(termId) ?? []);
    for (const { term, card } of terms) {
      const otherTerms = this.getTermsOfCard(card.id).filter((other) => other.term !== term);
      this.termsById.delete(term.id);
      this.termsByCardId.set(card.id, otherTerms);
    }

    const removedTerms = splitByUrgency(terms);
    for (const key of URGENCIES) {
      this.sortedTerms[key] = removeSorted(this.sortedTerms[key], removedTerms[key], compareTerms);
    }
  }
}
