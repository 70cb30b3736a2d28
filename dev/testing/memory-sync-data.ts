import type { Card, Chain, Section, Store, Tag, Term, User, UserName } from '../../src/api/types';
import { createEmitter } from '../../src/platform/listeners';
import type { DataChange, RowTypes, SyncData, TableName } from '../../src/sync/types';

/** A `SyncData` without an engine, for the read model's tests and benchmarks. */
export class MemorySyncData implements SyncData {
  readonly stores = new Map<string, Store>();
  readonly sections = new Map<string, Section>();
  readonly users = new Map<string, UserName>();
  readonly cards = new Map<string, Card>();
  readonly tags = new Map<string, Tag>();
  readonly terms = new Map<string, Term>();
  revision = 0;
  private readonly emitter = createEmitter<DataChange>();
  readonly subscribe = this.emitter.subscribe;

  constructor(
    readonly currentUser: User,
    readonly chain: Chain,
    private readonly initialStore: Store,
  ) {
    this.saveRows('stores', [initialStore]);
  }

  get store(): Store {
    return this.stores.get(this.initialStore.id)!;
  }

  saveRows<Name extends TableName>(tableName: Name, rows: readonly RowTypes[Name][]): void {
    const table = this[tableName] as Map<string, RowTypes[Name]>;
    for (const row of rows) table.set(row.id, row);
    this.emitRows(
      tableName,
      rows.map(({ id }) => id),
    );
  }

  deleteRow(tableName: TableName, id: string): void {
    this[tableName].delete(id);
    this.emitRows(tableName, [id]);
  }

  /** Replaces all terms, as a switch to another store does. */
  resetTerms(terms: readonly Term[]): void {
    this.terms.clear();
    for (const term of terms) this.terms.set(term.id, term);
    this.emit({ type: 'reset' });
  }

  private emitRows(tableName: TableName, ids: string[]): void {
    const getIds = (name: TableName) => new Set(name === tableName ? ids : []);
    this.emit({
      type: 'rows',
      stores: getIds('stores'),
      sections: getIds('sections'),
      users: getIds('users'),
      cards: getIds('cards'),
      tags: getIds('tags'),
      terms: getIds('terms'),
    });
  }

  private emit(change: DataChange): void {
    this.revision += 1;
    this.emitter.emit(change);
  }
}
