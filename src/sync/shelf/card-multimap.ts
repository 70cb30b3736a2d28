import type { Card } from '../../api/types';

/** Cards by a key that several of them may share. Each card has at most one key. */
export class CardMultimap {
  private readonly keysByCardId = new Map<string, string>();
  private readonly cardsByKey = new Map<string, readonly Card[]>();

  getCards(key: string): readonly Card[] {
    return this.cardsByKey.get(key) ?? [];
  }

  addCard(key: string, card: Card): void {
    this.keysByCardId.set(card.id, key);
    this.cardsByKey.set(key, this.getCards(key).concat(card));
  }

  removeCard(cardId: string): void {
    const key = this.keysByCardId.get(cardId);
    if (key === undefined) return;
    const otherCards = this.getCards(key).filter(({ id }) => id !== cardId);
    this.keysByCardId.delete(cardId);
    this.cardsByKey.set(key, otherCards);
  }
}
