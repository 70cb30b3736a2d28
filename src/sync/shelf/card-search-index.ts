import { filterBySearch } from '@shelfround/domain';
import type { Card } from '../../api/types';
import { CardIndex } from './card-index';
import { CardMultimap } from './card-multimap';
import { getSearchText } from './search-text';
import { compareText, insertSorted, removeSorted } from './sorted-arrays';

export interface CardEntry {
  card: Card;
  searchText: string;
}

function compareEntries(left: CardEntry, right: CardEntry): number {
  return compareText(left.searchText, right.searchText) || compareText(left.card.id, right.card.id);
}

export class CardSearchIndex extends CardIndex {
  private sortedEntries: readonly CardEntry[] = [];
  private readonly entriesByCardId = new Map<string, CardEntry>();
  private readonly cardsByPlu = new CardMultimap();

  /** Returns the index's own entries: copying out 50,000 cards would cost as much as the search. */
  searchCards(query: string): readonly CardEntry[] {
    this.indexRemainingCards();
    const matches = filterBySearch(this.sortedEntries, query);

    const plu = query.trim();
    const exactMatches = this.cardsByPlu
      .getCards(plu)
      .flatMap(({ id }) => this.entriesByCardId.get(id) ?? []);
    if (exactMatches.length === 0) return matches;
    return exactMatches.concat(matches.filter(({ card }) => card.plu !== plu));
  }

  protected indexCards(cardIds: ReadonlySet<string>): void {
    const staleEntries: CardEntry[] = [];
    const addedEntries: CardEntry[] = [];
    for (const cardId of cardIds) {
      const staleEntry = this.entriesByCardId.get(cardId);
      if (staleEntry) staleEntries.push(staleEntry);
      this.entriesByCardId.delete(cardId);
      this.cardsByPlu.removeCard(cardId);

      const card = this.cards.get(cardId);
      if (!card) continue;
      const entry = { card, searchText: getSearchText(card) };
      addedEntries.push(entry);
      this.entriesByCardId.set(cardId, entry);
      if (card.plu) this.cardsByPlu.addCard(card.plu, card);
    }

    const keptEntries = removeSorted(this.sortedEntries, staleEntries, compareEntries);
    this.sortedEntries = insertSorted(keptEntries, addedEntries, compareEntries);
  }
}
