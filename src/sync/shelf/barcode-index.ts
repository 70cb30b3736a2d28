import { getBarcodeKey, getInStoreCode, VARIABLE_MEASURE_PREFIX_LENGTHS } from '@shelfround/domain';
import type { Card } from '../../api/types';
import { CardIndex } from './card-index';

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
  private readonly keysByCardId = new Map<string, string>();
  /** A key has two cards while a queued card repeats the barcode of a colleague's card. */
  private readonly cardsByKey = new Map<string, Card[]>();
  private readonly inStoreEntriesByCardId = new Map<string, InStoreEntry>();

  findExactCard(barcode: string): Card | undefined {
    this.indexRemainingCards();
    return this.cardsByKey.get(getBarcodeKey(barcode))?.[0];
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

    this.indexRemainingCards();
    const prefix = code.slice(0, MIN_PREFIX_LENGTH);
    return [...this.inStoreEntriesByCardId.values()]
      .filter((entry) => entry.code.startsWith(prefix))
      .map((entry) => ({ card: entry.card, length: getCommonPrefixLength(entry.code, code) }))
      .sort((left, right) => right.length - left.length)
      .map(({ card }) => card);
  }

  protected indexCards(cardIds: ReadonlySet<string>): void {
    for (const cardId of cardIds) {
      this.removeCard(cardId);
      const card = this.cards.get(cardId);
      if (card?.barcode) this.addCard(card, card.barcode);
    }
  }

  private addCard(card: Card, barcode: string): void {
    const key = getBarcodeKey(barcode);
    this.keysByCardId.set(card.id, key);
    this.cardsByKey.set(key, [...(this.cardsByKey.get(key) ?? []), card]);

    const code = getInStoreCode(barcode);
    if (code !== null) this.inStoreEntriesByCardId.set(card.id, { card, code });
  }

  private removeCard(cardId: string): void {
    const key = this.keysByCardId.get(cardId);
    if (key === undefined) return;

    this.keysByCardId.delete(cardId);
    this.inStoreEntriesByCardId.delete(cardId);
    this.cardsByKey.set(key, this.cardsByKey.get(key)?.filter(({ id }) => id !== cardId) ?? []);
  }
}
