import { and, eq, gt, isNotNull, isNull, lte, or, sql, type SQL } from 'drizzle-orm';
import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Queryable } from '../../db/database';
import {
  cards,
  isOpenTerm,
  sections,
  stores,
  tags,
  terms,
  users,
  type CardRow,
  type TermRow,
} from '../../db/schema';
import type { SyncPage, User } from '../../schemas/entities';
import { isVisibleStore } from '../access';
import {
  toCard,
  toSection,
  toStore,
  toTag,
  toTerm,
  toTermTombstone,
  toTombstone,
} from '../entities';
import type { Cursor, Position, StreamName } from './cursor';
import type { SyncHead } from './read-head';

export type PageRows = Pick<
  SyncPage,
  'stores' | 'sections' | 'users' | 'cards' | 'tags' | 'terms' | 'deleted'
>;

/** The rows of one table in the order of an index, read from a position onwards. */
export interface Stream {
  name: StreamName;
  /** The position after the last row of this snapshot. Null for a stream that never grows. */
  end: Position<number> | null;
  /** Adds at most `limit` rows to `page`, and returns their positions. */
  readInto(page: PageRows, position: Position, limit: number): Promise<Position[]>;
  countRows(position: Position): Promise<number>;
}

interface StreamDefinition<Table extends PgTable> {
  name: StreamName;
  end: Stream['end'];
  table: Table & { id: AnyPgColumn };
  filter: SQL | undefined;
  keyColumn: AnyPgColumn;
  getKey(row: Table['$inferSelect']): Position[0];
  addRow(page: PageRows, row: Table['$inferSelect']): void;
}

type VersionedTable = PgTable & {
  id: AnyPgColumn;
  version: AnyPgColumn;
  $inferSelect: { version: number };
};

function createStream<Table extends PgTable>(
  db: Queryable,
  definition: StreamDefinition<Table>,
): Stream {
  const { name, end, table, filter, keyColumn, getKey, addRow } = definition;
  const isAfter = ([key, id]: Position): SQL | undefined =>
    and(
      filter,
      id === null ? sql`${keyColumn} > ${key}` : sql`(${keyColumn}, ${table.id}) > (${key}, ${id})`,
    );

  return {
    name,
    end,
    countRows: (position) => db.$count(table, isAfter(position)),
    async readInto(page, position, limit) {
      const rows = await db
        .select()
        .from<PgTable>(table)
        .where(isAfter(position))
        .orderBy(keyColumn, table.id)
        .limit(limit);
      return rows.map((row) => {
        addRow(page, row);
        return [getKey(row), String(row.id)];
      });
    },
  };
}

export function createEmptyRows(): PageRows {
  return {
    stores: [],
    sections: [],
    users: [],
    cards: [],
    tags: [],
    terms: [],
    deleted: { sections: [], cards: [], tags: [], terms: [] },
  };
}

export function addCard(page: PageRows, row: CardRow): void {
  if (row.deletedAt) page.deleted.cards.push(toTombstone(row));
  else page.cards.push(toCard(row));
}

export function addTerm(page: PageRows, row: TermRow): void {
  if (row.deletedAt) page.deleted.terms.push(toTermTombstone(row));
  else page.terms.push(toTerm(row));
}

/** Returns the streams in delivery order, in which a row precedes the rows that refer to it. */
export function createStreams(
  db: Queryable,
  user: User,
  { storeId, versions }: SyncHead,
  baseline: Cursor['baseline'],
): Stream[] {
  function createVersionStream<Table extends VersionedTable>(
    name: StreamName,
    scope: 'chain' | 'store',
    table: Table,
    filter: SQL | undefined,
    addRow: StreamDefinition<Table>['addRow'],
  ): Stream {
    return createStream(db, {
      name,
      end: [versions[scope], null],
      table,
      filter,
      keyColumn: table.version,
      getKey: (row) => row.version,
      addRow,
    });
  }

  function isCurrent(
    table: typeof sections | typeof cards | typeof tags,
    scope: 'chain' | 'store',
  ): SQL | undefined {
    return or(isNull(table.deletedAt), gt(table.version, baseline[scope]));
  }

  const isBaselineTerm = and(eq(terms.storeId, storeId), lte(terms.version, baseline.store));
  return [
    createVersionStream('stores', 'chain', stores, isVisibleStore(user), (page, row) =>
      page.stores.push(toStore(row)),
    ),
    createVersionStream(
      'sections',
      'chain',
      sections,
      and(eq(sections.chainId, user.chainId), isCurrent(sections, 'chain')),
      (page, row) =>
        row.deletedAt
          ? page.deleted.sections.push(toTombstone(row))
          : page.sections.push(toSection(row)),
    ),
    createVersionStream(
      'users',
      'chain',
      users,
      eq(users.chainId, user.chainId),
      (page, { id, displayName }) => page.users.push({ id, displayName }),
    ),
    createVersionStream(
      'cards',
      'chain',
      cards,
      and(eq(cards.chainId, user.chainId), isCurrent(cards, 'chain')),
      addCard,
    ),
    createVersionStream(
      'tags',
      'store',
      tags,
      and(eq(tags.storeId, storeId), isCurrent(tags, 'store')),
      (page, row) =>
        row.deletedAt ? page.deleted.tags.push(toTombstone(row)) : page.tags.push(toTag(row)),
    ),
    createStream(db, {
      name: 'openTerms',
      end: null,
      table: terms,
      filter: and(isBaselineTerm, isOpenTerm),
      keyColumn: terms.expiryDate,
      getKey: (row) => row.expiryDate,
      addRow: addTerm,
    }),
    createStream(db, {
      name: 'closedTerms',
      end: null,
      table: terms,
      filter: and(isBaselineTerm, isNotNull(terms.closedAt)),
      keyColumn: terms.closedAt,
      getKey: (row) => row.closedAt?.toISOString() ?? '',
      addRow: addTerm,
    }),
    createVersionStream('changedTerms', 'store', terms, eq(terms.storeId, storeId), addTerm),
  ];
}
