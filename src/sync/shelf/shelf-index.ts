import {
  addDays,
  EXPIRING_SOON_DAYS,
  getDaysLeft,
  type IsoDate,
  type OpenStatus,
} from '@shelfround/domain';
import type { Card, Section, Tag, Term } from '../../api/types';
import { createEmitter, type Unsubscribe } from '../../platform/listeners';
import type { DataChange, SyncData } from '../types';
import { CardCatalog, scheduleWithTimer, type ScheduleTask } from './card-catalog';
import { countDoneTasks, groupBySection, splitByPriceTag } from './round';
import { TermIndex } from './term-index';
import { COUNTER_FILTERS, filterTerms, groupByUrgency, searchTerms } from './term-list';
import type {
  Counters,
  DayCount,
  DiscountList,
  Round,
  ShelfTerm,
  TermFilter,
  TermGroup,
  TermList,
} from './types';

/**
 * The read model of the open store: every list and count that a screen shows, derived from `data`
 * for the day `today`. Queries return new objects, so callers memoize them by revision.
 */
export class ShelfIndex {
  private revision = 0;
  private catalog: CardCatalog;
  /** Built by the first query after a reset, when `data.store` is known. */
  private builtTermIndex: TermIndex | undefined;
  private readonly emitter = createEmitter<void>();
  private readonly unsubscribeFromData: Unsubscribe;

  constructor(
    readonly data: SyncData,
    private currentDate: IsoDate,
    private readonly scheduleTask: ScheduleTask = scheduleWithTimer,
  ) {
    this.catalog = new CardCatalog(data.cards, scheduleTask);
    this.unsubscribeFromData = data.subscribe((change) => this.applyChange(change));
  }

  readonly subscribe = (listener: () => void): Unsubscribe => this.emitter.subscribe(listener);

  /** Increases whenever a query may have a new result. */
  readonly getRevision = (): number => this.revision;

  get today(): IsoDate {
    return this.currentDate;
  }

  setToday(today: IsoDate): void {
    if (today === this.currentDate) return;
    this.currentDate = today;
    this.builtTermIndex?.reevaluateTerms(today);
    this.publishRevision();
  }

  dispose(): void {
    this.unsubscribeFromData();
    this.catalog.dispose();
  }

  /** The sections that a card can belong to, in floor order. "Discount" is not among them. */
  getSections(): Section[] {
    return [...this.data.sections.values()]
      .filter((section) => !section.isSystem)
      .sort((left, right) => left.sortOrder - right.sortOrder);
  }

  getTags(): Tag[] {
    return [...this.data.tags.values()].sort((left, right) => left.name.localeCompare(right.name));
  }

  /** The status of an open term of `card` that expires on `expiryDate`. */
  getStatus(card: Pick<Card, 'sectionId'>, expiryDate: IsoDate): OpenStatus {
    const section = this.data.sections.get(card.sectionId);
    return this.termIndex.getOpenStatus(getDaysLeft(expiryDate, this.today), section);
  }

  /** Accepts closed terms and those outside the cache. Undefined when the card is unknown. */
  evaluateTerm(term: Term): ShelfTerm | undefined {
    const card = this.data.cards.get(term.itemId);
    return card && this.termIndex.evaluateTerm(term, card);
  }

  /** In order of expiry date. */
  getOpenTerms(filter: TermFilter = {}): readonly ShelfTerm[] {
    return filterTerms(this.termIndex.openTerms, filter, this.today);
  }

  getOpenTermsOfCard(cardId: string): ShelfTerm[] {
    return this.termIndex.openTerms.filter(({ card }) => card.id === cardId);
  }

  getTermList(filter: TermFilter, query = ''): TermList {
    return groupByUrgency(searchTerms(this.getOpenTerms(filter), query));
  }

  getCounters(): Counters {
    return {
      expiredCount: this.getOpenTerms(COUNTER_FILTERS.expiredCount).length,
      toRemoveCount: this.getOpenTerms(COUNTER_FILTERS.toRemoveCount).length,
      discountCount: this.getOpenTerms(COUNTER_FILTERS.discountCount).length,
      expiringSoonCount: this.getOpenTerms(COUNTER_FILTERS.expiringSoonCount).length,
    };
  }

  /** Today and the next 7 days. The counts add up to `expiringSoonCount`. */
  getDayCounts(): DayCount[] {
    return Array.from({ length: EXPIRING_SOON_DAYS + 1 }, (_, dayOffset) => {
      const date = addDays(this.today, dayOffset);
      return { date, termCount: this.getOpenTerms({ period: { from: date, to: date } }).length };
    });
  }

  /** Grouped by section, in floor order. */
  getRemovalList(): TermGroup<Section | undefined>[] {
    return groupBySection(this.getOpenTerms({ status: 'to_remove' }), this.getSections());
  }

  getDiscountList(): DiscountList {
    return splitByPriceTag(this.getOpenTerms({ status: 'discount' }));
  }

  getRound(): Round {
    const discountList = this.getDiscountList();
    const toRemoveCount = this.getOpenTerms({ status: 'to_remove' }).length;
    const needsPriceTagCount = discountList.needsPriceTag.length;
    return {
      toRemoveCount,
      needsPriceTagCount,
      remainingCount: toRemoveCount + needsPriceTagCount,
      doneCount: countDoneTasks(this.termIndex, discountList),
    };
  }

  /** By title, after the cards whose PLU or barcode equals `query`. An empty query finds all. */
  searchCards(query: string): Card[] {
    return this.catalog.searchIndex.searchCards(query);
  }

  /** The card to open after a scan: the exact barcode, or else a scale label's prefix. */
  findCardByBarcode(barcode: string): Card | undefined {
    const { barcodeIndex } = this.catalog;
    return barcodeIndex.findExactCard(barcode) ?? barcodeIndex.findVariableMeasureCard(barcode);
  }

  /** The card that makes `barcode` a duplicate. */
  findCardByExactBarcode(barcode: string): Card | undefined {
    return this.catalog.barcodeIndex.findExactCard(barcode);
  }

  /** Cards that share at least 6 leading digits with the scale label `barcode`, closest first. */
  findCardsSharingPrefix(barcode: string): Card[] {
    return this.catalog.barcodeIndex.findCardsSharingPrefix(barcode);
  }

  private get termIndex(): TermIndex {
    this.builtTermIndex ??= new TermIndex(this.data, this.today);
    return this.builtTermIndex;
  }

  private applyChange(change: DataChange): void {
    if (change.type === 'reset') {
      this.builtTermIndex = undefined;
      this.catalog.dispose();
      this.catalog = new CardCatalog(this.data.cards, this.scheduleTask);
    } else {
      this.builtTermIndex?.applyChange(change);
      this.catalog.invalidateCards(change.cards);
    }
    this.publishRevision();
  }

  private publishRevision(): void {
    this.revision += 1;
    this.emitter.emit();
  }
}
