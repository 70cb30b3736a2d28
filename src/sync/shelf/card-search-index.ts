import { getSearchTokens } from '@shelfround/domain';
import type { Card } from '../../api/types';
import { CardIndex } from './card-index';
import { filterBySearchTokens, getSearchText } from './search-text';
import { compareText, insertSorted } from './sorted-arrays';

interface Entry {
  card: Card;
  searchText: string;
}

function compareEntries(left: Entry, right: Entry): number {
  return compareText(left.searchText, right.searchText) || compareText(left.card.id, right.card.id);
}

export class CardSearchIndex extends CardIndex {
  private sortedEntries: readonly Entry[] = [];
  private readonly indexedIds = new Set<string>();

  searchCards(query: string): Card[] {
    this.indexRemainingCards();
    const code = query.trim();
    const exactMatches: Card[] = [];
    const otherMatches: Card[] = [];
    for (const { card } of filterBySearchTokens(this.sortedEntries, getSearchTokens(query))) {
      (card.plu === code || card.barcode === code ? exactMatches : otherMatches).push(card);
    }
    return exactMatches.concat(otherMatches);
  }

  protected indexCards(cardIds: ReadonlySet<string>): void {
    const addedEntries: Entry[] = [];
    let hasStaleEntries = false;
    for (const cardId of cardIds) {
      if (this.indexedIds.has(cardId)) hasStaleEntries = true;
      this.indexedIds.add(cardId);
      const card = this.cards.get(cardId);
      if (card) addedEntries.push({ card, searchText: getSearchText(card) });
    }

    const keptEntries = hasStaleEntries
      ? this.sortedEntries.filter(({ card }) => !cardIds.has(card.id))
      : this.sortedEntries;
    this.sortedEntries = insertSorted(keptEntries, addedEntries, compareEntries);
  }
}
