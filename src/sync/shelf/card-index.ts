import type { Card } from '../../api/types';

const CHUNK_SIZE = 500;

/**
 * A structure derived from the chain's cards. Indexing a whole catalog takes many frames, so
 * changed ids wait in a queue that is processed in chunks. A query first processes those it needs.
 */
export abstract class CardIndex {
  private pendingIds: string[] = [];

  constructor(protected readonly cards: ReadonlyMap<string, Card>) {}

  get isComplete(): boolean {
    return this.pendingIds.length === 0;
  }

  invalidateCards(cardIds: readonly string[]): void {
    this.pendingIds = this.pendingIds.concat(cardIds);
  }

  indexNextChunk(): void {
    this.indexCards(new Set(this.pendingIds.splice(-CHUNK_SIZE)));
  }

  protected indexRemainingCards(): void {
    if (!this.isComplete) this.indexCards(new Set(this.pendingIds.splice(0)));
  }

  /** For a query that only candidates can match. The other pending cards keep stale entries. */
  protected indexPendingCandidates(isCandidate: (card: Card) => boolean): void {
    const candidateIds = this.pendingIds.filter((cardId) => {
      const card = this.cards.get(cardId);
      return card !== undefined && isCandidate(card);
    });
    this.indexCards(new Set(candidateIds));
  }

  /** False for the card of a stale entry. */
  protected isCurrent(card: Card): boolean {
    return this.cards.get(card.id) === card;
  }

  /** Replaces the entries of `cardIds`. An id that is absent from `cards` has been deleted. */
  protected abstract indexCards(cardIds: ReadonlySet<string>): void;
}
