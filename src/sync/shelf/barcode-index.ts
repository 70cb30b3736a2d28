import { getBarcodeKey, getInStoreCode, VARIABLE_MEASURE_PREFIX_LENGTHS } from '@shelfround/domain';
import type { Card } from '../../api/types';
import { CardIndex } from './card-index';
import { CardMultimap } from './card-multimap';

const MIN_PREFIX_LENGTH = Math.min(...VARIABLE_MEASURE_PREFIX_LENGTHS);

interface InStoreEntry {
  card: Card;
  code: string;
}

function getCommonPrefixLength(left: string, right: string): number {
  let length = 0;
  while (length < left.length && left[length] === right[length]) length += 1;
  return length;
}

export class BarcodeIndex extends CardIndex {
  /** A key has two cards while a queued card repeats the barcode of a colleague's card. */
  private readonly cardsByKey = new CardMultimap();
  private readonly inStoreEntriesByCardId = new Map<string, InStoreEntry>();

  findExactCard(barcode: string): Card | undefined {
    const key = getBarcodeKey(barcode);
    // Every form of a barcode ends in the same character as its key.
    const lastCharacter = key.slice(-1);
    this.indexPendingCandidates((card) => card.barcode?.trim().endsWith(lastCharacter) ?? false);
    return this.cardsByKey.getCards(key).find((card) => this.isCurrent(card));
  }

  /** Among cards that are sold by weight, the one with the longest matching prefix wins. */
  findVariableMeasureCard(barcode: string): Card | undefined {
    const code = getInStoreCode(barcode);
    if (code === null) return undefined;

    const getPrefixLength = (card: Card) => card.variableMeasurePrefix?.length ?? 0;
    return this.findCardsSharingPrefix(barcode)
      .filter(({ variableMeasurePrefix: prefix }) => prefix !== null && code.startsWith(prefix))
      .sort((left, right) => getPrefixLength(right) - getPrefixLength(left))[0];
  }

  findCardsSharingPrefix(barcode: string): Card[] {
    const code = getInStoreCode(barcode);
    if (code === null) return [];

    const prefix = code.slice(0, MIN_PREFIX_LENGTH);
    // The 12-digit form of a code lacks the first digit of `prefix`.
    const prefixEnd = prefix.slice(1);
    this.indexPendingCandidates((card) => card.barcode?.includes(prefixEnd) ?? false);
    return [...this.inStoreEntriesByCardId.values()]
      .filter((entry) => entry.code.startsWith(prefix) && this.isCurrent(entry.card))
      .map((entry) => ({ card: entry.card, length: getCommonPrefixLength(entry.code, code) }))
      .sort((left, right) => right.length - left.length)
      .map(({ card }) => card);
  }

  protected indexCards(cardIds: ReadonlySet<string>): void {
    for (const cardId of cardIds) {
      this.cardsByKey.removeCard(cardId);
      this.inStoreEntriesByCardId.delete(cardId);

      const card = this.cards.get(cardId);
      if (!card?.barcode) continue;
      this.cardsByKey.addCard(getBarcodeKey(card.barcode), card);
      const code = getInStoreCode(card.barcode);
      if (code !== null) this.inStoreEntriesByCardId.set(cardId, { card, code });
    }
  }
}
