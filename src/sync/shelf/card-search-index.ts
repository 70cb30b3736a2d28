import { filterBySearch } from '@shelfround/domain';
import type { Card } from '../../api/types';
import { CardIndex } from './card-index';
import { CardMultimap } from './card-multimap';
import { getSearchText } from './search-text';
import { compareText, insertSorted, removeSorted } from './sorted-arrays';

interface Entry {
  card: Card;
  searchText: string;
}

function compareEntries(left: Entry, right: Entry): number {
  return compareText(left.searchText, right.searchText) || compareText(left.card.id, right.card.id);
}

export class CardSearchIndex extends CardIndex {
  private sortedEntries: readonly Entry[] = [];
  private readonly entriesByCardId = new Map<string, Entry>();
  private readonly cardsByPlu = new CardMultimap();

  searchCards(query: string): Card[] {
    this.indexRemainingCards();
    const cards = filterBySearch(this.sortedEntries, query).map(({ card }) => card);

    const plu = query.trim();
    const exactMatches = this.cardsByPlu.getCards(plu);
    if (exactMatches.length === 0) return cards;
    return exactMatches.concat(cards.filter((card) => card.plu !== plu));
  }

  protected indexCards(cardIds: ReadonlySet<string>): void {
    const staleEntries: Entry[] = [];
    const addedEntries: Entry[] = [];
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
