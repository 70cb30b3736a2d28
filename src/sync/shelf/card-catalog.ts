import type { Card } from '../../api/types';
import { BarcodeIndex } from './barcode-index';
import { CardSearchIndex } from './card-search-index';

/** Runs `task` after pending input and rendering. Returns a function that cancels it. */
export type ScheduleTask = (task: () => void) => () => void;

export const scheduleWithTimer: ScheduleTask = (task) => {
  const timer = setTimeout(task, 0);
  return () => clearTimeout(timer);
};

/** Owns the card indexes and completes them in the background, barcodes first. */
export class CardCatalog {
  readonly barcodeIndex: BarcodeIndex;
  readonly searchIndex: CardSearchIndex;
  private cancelTask: (() => void) | undefined;

  constructor(
    cards: ReadonlyMap<string, Card>,
    private readonly scheduleTask: ScheduleTask,
  ) {
    this.barcodeIndex = new BarcodeIndex(cards);
    this.searchIndex = new CardSearchIndex(cards);
    this.invalidateCards(cards.keys());
  }

  invalidateCards(cardIds: Iterable<string>): void {
    const ids = [...cardIds];
    this.barcodeIndex.invalidateCards(ids);
    this.searchIndex.invalidateCards(ids);
    this.scheduleNextChunk();
  }

  dispose(): void {
    this.cancelTask?.();
  }

  private scheduleNextChunk(): void {
    const index = [this.barcodeIndex, this.searchIndex].find(({ isComplete }) => !isComplete);
    if (!index || this.cancelTask) return;

    this.cancelTask = this.scheduleTask(() => {
      this.cancelTask = undefined;
      index.indexNextChunk();
      this.scheduleNextChunk();
    });
  }
}
