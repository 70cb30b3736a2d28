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
import type { CardEntry } from './card-search-index';
import { findClosedTerms } from './closed-terms';
import { groupBySection, splitByPriceTag, summarizeRound } from './round';
import { TermIndex } from './term-index';
import { COUNTER_FILTERS, countTerms, createTermList, filterGroups } from './term-list';
import type {
  ClosedTermFilter,
  Counters,
  DayCount,
  DiscountList,
  Round,
  ShelfTerm,
  TermFilter,
  TermGroup,
  TermList,
  Urgency,
} from './types';

/**
 * The read model of the open store: every list and count that a screen shows, derived from `data`
 * for the day `today`. Queries return new objects, so callers memoize them by revision.
 */
export class ShelfIndex {
  private revision = 0;
  private catalog: CardCatalog;
  /** Dropped when all data is replaced, and built again by the next query. */
  private builtTermIndex: TermIndex | undefined;
  /** Kept until the next revision, so that a search keystroke does not filter again. */
  private lastFiltering: { filter: TermFilter; groups: TermGroup<Urgency>[] } | undefined;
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

  hasDiscountRules(): boolean {
    return this.getSections().some(({ discountDays }) => discountDays > 0);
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
  getOpenTermsOfCard(cardId: string): readonly ShelfTerm[] {
    return this.termIndex.openTerms.getTermsOfCard(cardId);
  }

  /** The cached closed terms, which cover the last 7 days, in no particular order. */
  getClosedTerms(filter: ClosedTermFilter): ShelfTerm[] {
    return findClosedTerms(this.data, filter).flatMap((term) => this.evaluateTerm(term) ?? []);
  }

  getTermList(filter: TermFilter, query = ''): TermList {
    if (this.lastFiltering?.filter !== filter) {
      this.lastFiltering = { filter, groups: this.filterGroups(filter) };
    }
    return createTermList(this.lastFiltering.groups, query);
  }

  countOpenTerms(filter: TermFilter = {}): number {
    return countTerms(this.filterGroups(filter));
  }

  getCounters(): Counters {
    return {
      expiredCount: this.countOpenTerms(COUNTER_FILTERS.expiredCount),
      toRemoveCount: this.countOpenTerms(COUNTER_FILTERS.toRemoveCount),
      discountCount: this.countOpenTerms(COUNTER_FILTERS.discountCount),
      expiringSoonCount: this.countOpenTerms(COUNTER_FILTERS.expiringSoonCount),
    };
  }

  /** Today and the next 7 days. The counts add up to `expiringSoonCount`. */
  getDayCounts(): DayCount[] {
    return Array.from({ length: EXPIRING_SOON_DAYS + 1 }, (_, dayOffset) => {
      const date = addDays(this.today, dayOffset);
      return { date, termCount: this.countOpenTerms({ period: { from: date, to: date } }) };
    });
  }

  /** Grouped by section, in floor order. */
  getRemovalList(): TermGroup<Section | undefined>[] {
    return groupBySection(this.termIndex.openTerms.getTerms('toRemove'), this.getSections());
  }

  getDiscountList(): DiscountList {
    return splitByPriceTag(this.termIndex.openTerms.getTerms('discount'));
  }

  getRound(): Round {
    return summarizeRound(this.termIndex);
  }

  /** By title, after the cards whose PLU equals `query`. An empty query finds all. */
  searchCards(query: string): readonly CardEntry[] {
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

  private filterGroups(filter: TermFilter): TermGroup<Urgency>[] {
    return filterGroups(this.termIndex.openTerms.getGroups(), filter, this.today);
  }

  private applyChange(change: DataChange): void {
    if (change.type === 'reset') {
      this.builtTermIndex = undefined;
      this.catalog.dispose();
      this.catalog = new CardCatalog(this.data.cards, this.scheduleTask);
    } else {
      this.builtTermIndex?.updateTerms(change);
      if (change.sections.size > 0 || change.stores.has(this.data.store.id)) {
        this.builtTermIndex?.reevaluateTerms(this.today);
      }
      this.catalog.invalidateCards(change.cards);
    }
    this.publishRevision();
  }

  private publishRevision(): void {
    this.revision += 1;
    this.lastFiltering = undefined;
    this.emitter.emit();
  }
}
