import { CLOSED_TERM_RETENTION_DAYS } from '@shelfround/domain';
import type { Chain, SyncPage, Term } from '../../api/types';
import type { JournalEntry } from '../queue/queue-state';
import type { RowTypes, TableName } from '../types';
import { createChangedIds, TABLE_NAMES, type MutableChangedIds } from './changed-ids';
import { CARD_CODEC, createObjectCodec, TERM_CODEC } from './row-codecs';
import { ShardedTable } from './sharded-table';

const MS_PER_DAY = 86_400_000;
const TABLES_WITH_TOMBSTONES = ['sections', 'cards', 'tags', 'terms'] as const;

export interface ReplicaHeader {
  chain: Chain;
  storeId: string;
  cursor: string;
}

export interface ReplicaChanges {
  ids: MutableChangedIds;
  /** The cards whose terms changed. */
  itemIds: Set<string>;
}

type ShardedTables = { [Name in TableName]: ShardedTable<RowTypes[Name]> };

function getVersion(row: RowTypes[TableName]): number {
  return 'version' in row ? row.version : 0;
}

/** The server's rows for one store, without queued operations. */
export class Replica {
  header: ReplicaHeader;
  // 128 shards keep each stored value under 1 MB for 500,000 cards or 400,000 terms.
  readonly tables: ShardedTables = {
    stores: new ShardedTable('stores', 4, createObjectCodec()),
    sections: new ShardedTable('sections', 1, createObjectCodec()),
    users: new ShardedTable('users', 16, createObjectCodec()),
    cards: new ShardedTable('cards', 128, CARD_CODEC),
    tags: new ShardedTable('tags', 1, createObjectCodec()),
    terms: new ShardedTable('terms', 128, TERM_CODEC),
  };
  private readonly termsByItemId = new Map<string, Map<string, Term>>();
  private changes: ReplicaChanges = { ids: createChangedIds(), itemIds: new Set() };

  constructor(header: ReplicaHeader) {
    this.header = header;
  }

  loadShards(getText: (shardName: string) => string | null): void {
    for (const name of TABLE_NAMES) this.tables[name].loadShards(getText);
    this.tables.terms.forEach((term) => this.indexTerm(term));
  }

  getItemTerms(itemId: string): ReadonlyMap<string, Term> {
    return this.termsByItemId.get(itemId) ?? new Map();
  }

  applyJournal(entries: readonly JournalEntry[]): void {
    for (const { table, id, row } of entries) {
      if (row) this.setRow(table, row);
      else this.deleteRow(table, id);
    }
  }

  applyPage(page: SyncPage): void {
    this.header = { chain: page.chain, storeId: page.storeId, cursor: page.cursor };
    for (const name of TABLE_NAMES) {
      for (const row of page[name]) this.setRow(name, row);
    }
    for (const name of TABLES_WITH_TOMBSTONES) {
      for (const { id } of page.deleted[name]) this.deleteRow(name, id);
    }
  }

  /** Ignores a row of another store, and a row that is older than the replica's copy. */
  setRow<Name extends TableName>(name: Name, row: RowTypes[Name]): void {
    if ('storeId' in row && row.storeId !== this.header.storeId) return;
    const current = this.tables[name].get(row.id);
    if (current && getVersion(current) > getVersion(row)) return;

    this.tables[name].set(row);
    this.changes.ids[name].add(row.id);
    if ('itemId' in row) {
      this.indexTerm(row);
      this.changes.itemIds.add(row.itemId);
    }
  }

  deleteRow(name: TableName, id: string): void {
    const row = this.tables[name].get(id);
    if (!row) return;

    this.tables[name].delete(id);
    this.changes.ids[name].add(id);
    if ('itemId' in row) {
      this.termsByItemId.get(row.itemId)?.delete(id);
      this.changes.itemIds.add(row.itemId);
    }
  }

  /** Deletes the closed terms that a first sync at `now` would no longer return. */
  pruneClosedTerms(now: Date): void {
    const cutoff = new Date(now.getTime() - CLOSED_TERM_RETENTION_DAYS * MS_PER_DAY).toISOString();
    this.tables.terms.forEach((term) => {
      if (term.closedAt !== null && term.closedAt < cutoff) this.deleteRow('terms', term.id);
    });
  }

  /** Returns what changed since the previous call. */
  takeChanges(): ReplicaChanges {
    const { changes } = this;
    this.changes = { ids: createChangedIds(), itemIds: new Set() };
    return changes;
  }

  private indexTerm(term: Term): void {
    const terms = this.termsByItemId.get(term.itemId);
    if (terms) terms.set(term.id, term);
    else this.termsByItemId.set(term.itemId, new Map<string, Term>().set(term.id, term));
  }
}
