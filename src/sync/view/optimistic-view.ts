import { getStoreToday } from '@shelfround/domain';
import type { Card, Chain, Section, Store, Tag, Term, User, UserName } from '../../api/types';
import type { PhotoId, Unsubscribe } from '../../platform';
import { createEmitter } from '../../platform/listeners';
import { createChangedIds, TABLE_NAMES, type MutableChangedIds } from '../cache/changed-ids';
import type { Replica } from '../cache/replica';
import type { DataChange, QueuedOperation, RowTypes, SyncData, TableName } from '../types';
import { getSymmetricDifference, groupOperations, type OperationGroups } from './operation-groups';
import { followMerges, predictCard, predictTag, predictTerms } from './predict-rows';
import type { TermPrediction } from './predict-rows';

type MutableTables = { [Name in TableName]: Map<string, RowTypes[Name]> };

interface OptimisticViewOptions {
  user: User;
  getNow(): Date;
  getPhotoUri(photoId: PhotoId): string;
}

/** The replica with the queue applied. A change recomputes only the rows that it can affect. */
export class OptimisticView implements SyncData {
  readonly stores = new Map<string, Store>();
  readonly sections = new Map<string, Section>();
  readonly users = new Map<string, UserName>();
  readonly cards = new Map<string, Card>();
  readonly tags = new Map<string, Tag>();
  readonly terms = new Map<string, Term>();
  currentUser: User;
  revision = 0;

  private readonly options: OptimisticViewOptions;
  private readonly emitter = createEmitter<DataChange>();
  private readonly predictionsByItemId = new Map<string, TermPrediction>();
  private readonly predictedMergedIds = new Map<string, string>();
  private replica: Replica | null = null;
  private loadedChain: Chain | null = null;
  private operations: readonly QueuedOperation[] = [];

  constructor(options: OptimisticViewOptions) {
    this.options = options;
    this.currentUser = options.user;
  }

  get chain(): Chain {
    if (!this.loadedChain) throw new Error('The chain is not loaded yet.');
    return this.loadedChain;
  }

  get store(): Store {
    const store = this.replica && this.stores.get(this.replica.header.storeId);
    if (!store) throw new Error('The store is not loaded yet.');
    return store;
  }

  readonly subscribe = (listener: (change: DataChange) => void): Unsubscribe =>
    this.emitter.subscribe(listener);

  /** Follows the merges that the queued operations are predicted to cause. */
  resolveId(id: string): string {
    return followMerges(id, this.predictedMergedIds);
  }

  /** Returns the effect of `entries`, which all concern `itemId`, on the replica's terms. */
  predictItemTerms(itemId: string, entries: readonly QueuedOperation[]): TermPrediction {
    const { timezone, removalLeadDays } = this.store;
    const sectionId = this.cards.get(itemId)?.sectionId ?? '';
    return predictTerms(this.replica?.getItemTerms(itemId) ?? new Map(), entries, {
      userId: this.currentUser.id,
      today: getStoreToday(this.options.getNow(), timezone),
      removalLeadDays,
      discountDays: this.sections.get(sectionId)?.discountDays ?? 0,
    });
  }

  hasItemTerms(itemId: string): boolean {
    const predictedIds = this.predictionsByItemId.get(itemId)?.changedTerms.keys() ?? [];
    const serverIds = this.replica?.getItemTerms(itemId).keys() ?? [];
    return [...predictedIds, ...serverIds].some((id) => this.terms.has(id));
  }

  /** Brings the tables up to date and notifies the listeners once. */
  refresh(replica: Replica, operations: readonly QueuedOperation[], user: User): void {
    const isReset = replica !== this.replica;
    const { chain } = replica.header;
    const hasChainChanged = isReset || JSON.stringify(chain) !== JSON.stringify(this.loadedChain);
    const hasUserChanged = user !== this.currentUser;
    if (hasChainChanged) this.loadedChain = chain;
    this.currentUser = user;

    if (isReset) this.copyReplica(replica);
    const changedIds = this.applyChanges(replica, operations);

    const hasRowChanges = TABLE_NAMES.some((name) => changedIds[name].size > 0);
    if (!hasRowChanges && !hasChainChanged && !hasUserChanged) return;
    this.revision += 1;
    this.emitter.emit(isReset ? { type: 'reset' } : { type: 'rows', ...changedIds });
  }

  private getTable<Name extends TableName>(name: Name): MutableTables[Name] {
    return (this as MutableTables)[name];
  }

  private copyReplica(replica: Replica): void {
    const copyTable = <Name extends TableName>(name: Name) => {
      const table = this.getTable(name);
      table.clear();
      replica.tables[name].forEach((row) => table.set(row.id, row));
    };
    TABLE_NAMES.forEach(copyTable);
    replica.takeChanges();
    this.replica = replica;
    this.operations = [];
    this.predictionsByItemId.clear();
    this.predictedMergedIds.clear();
  }

  private applyChanges(replica: Replica, operations: readonly QueuedOperation[]) {
    const { tables, header } = replica;
    const { ids, itemIds } = replica.takeChanges();
    const difference = getSymmetricDifference(this.operations, operations);
    const staleGroups = groupOperations(difference, header.storeId);
    const groups = groupOperations(operations, header.storeId);
    this.operations = operations;

    const changedIds = createChangedIds();
    for (const name of ['stores', 'sections', 'users'] as const) {
      for (const id of ids[name]) this.setRow(name, id, tables[name].get(id), changedIds);
    }
    for (const id of new Set([...ids.cards, ...staleGroups.cards.keys()])) {
      const entries = groups.cards.get(id) ?? [];
      const { getPhotoUri } = this.options;
      const card = predictCard(tables.cards.get(id), entries, this.currentUser, getPhotoUri);
      this.setRow('cards', id, card, changedIds);
    }
    for (const id of new Set([...ids.tags, ...staleGroups.tags.keys()])) {
      const tag = predictTag(tables.tags.get(id), groups.tags.get(id) ?? []);
      this.setRow('tags', id, tag, changedIds);
    }

    const staleItemIds = new Set([...itemIds, ...staleGroups.terms.keys()]);
    const staleTermIds = [...ids.terms, ...this.dropPredictions(staleItemIds)];
    const terms = new Map(staleTermIds.map((id) => [id, tables.terms.get(id)]));
    for (const [id, term] of this.addPredictions(staleItemIds, groups)) terms.set(id, term);
    for (const [id, term] of terms) this.setRow('terms', id, term, changedIds);
    return changedIds;
  }

  /** Returns the ids of the terms that the dropped predictions had changed. */
  private dropPredictions(itemIds: Set<string>): string[] {
    return [...itemIds].flatMap((itemId) => {
      const prediction = this.predictionsByItemId.get(itemId);
      if (!prediction) return [];
      this.predictionsByItemId.delete(itemId);
      for (const id of prediction.mergedIds.keys()) this.predictedMergedIds.delete(id);
      return [...prediction.changedTerms.keys()];
    });
  }

  private addPredictions(itemIds: Set<string>, groups: OperationGroups) {
    return [...itemIds].flatMap((itemId) => {
      const entries = groups.terms.get(itemId);
      if (!entries) return [];
      const prediction = this.predictItemTerms(itemId, entries);
      this.predictionsByItemId.set(itemId, prediction);
      for (const [id, newId] of prediction.mergedIds) this.predictedMergedIds.set(id, newId);
      return [...prediction.changedTerms];
    });
  }

  private setRow<Name extends TableName>(
    name: Name,
    id: string,
    row: RowTypes[Name] | undefined,
    changedIds: MutableChangedIds,
  ): void {
    const table = this.getTable(name);
    if (table.get(id) === row) return;
    if (row) table.set(id, row);
    else table.delete(id);
    changedIds[name].add(id);
  }
}
