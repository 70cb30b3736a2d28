import { isDeepStrictEqual } from 'node:util';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { definePreparedQuery, type Queryable } from '../../db/database';
import { cards, sections, stores, users, versionCounters, type CardRow } from '../../db/schema';
import type { User } from '../../schemas/entities';
import { decodeCursor } from '../cursor-codec';
import { cursorSchema, getEndPositions, isValidCursor } from './cursor';
import { MAX_RECENT_ROW_COUNT, readHead } from './read-head';
import type { PageContent, SyncQuery } from './read-sync-page';
import { addCard, addTerm, createEmptyRows } from './streams';

const { placeholder } = sql;
const chainId = placeholder('chainId');
const sinceVersion = placeholder('sinceVersion');

/** `max` reads one index entry. For `exists`, PostgreSQL expects a match and scans the table. */
function hasChangedRows(table: typeof stores | typeof sections | typeof users): SQL {
  return sql`(select max(version) from ${table} where chain_id = ${chainId}) > ${sinceVersion}`;
}

const changedCardIds = sql`array(
  select id from ${cards} where chain_id = ${chainId} and version > ${sinceVersion}
  order by version, id limit ${sql.raw(String(MAX_RECENT_ROW_COUNT + 1))})`;

const getCardsQuery = definePreparedQuery((db) =>
  db
    .select({
      hasOtherChanges: sql<boolean>`${sql.join([stores, sections, users].map(hasChangedRows), sql` or `)}`,
      card: cards,
    })
    .from(versionCounters)
    .innerJoin(cards, sql`${cards.id} = any(${changedCardIds})`)
    .where(
      and(
        eq(versionCounters.scopeId, chainId),
        eq(versionCounters.version, placeholder('currentVersion')),
      ),
    )
    .orderBy(cards.version, cards.id)
    .prepare('select_changed_cards'),
);

/** Returns undefined unless only a few cards have changed, and the chain is still at `currentVersion`. */
async function readChangedCards(
  db: Queryable,
  range: { chainId: string; sinceVersion: number; currentVersion: number },
): Promise<CardRow[] | undefined> {
  if (range.sinceVersion === range.currentVersion) return [];
  const rows = await getCardsQuery(db).execute(range);
  const isComplete = rows[0]?.hasOtherChanges === false && rows.length <= MAX_RECENT_ROW_COUNT;
  return isComplete ? rows.map(({ card }) => card) : undefined;
}

/**
 * Reads the usual page in one or two statements, without a transaction: the phone was up to date, and
 * only a few terms or cards have changed since. Returns undefined in every other case, which includes
 * a change to `user` since authentication.
 */
export async function readRecentChanges(
  db: Queryable,
  user: User,
  query: SyncQuery,
): Promise<PageContent | undefined> {
  const cursor = query.since ? decodeCursor(cursorSchema, query.since) : undefined;
  if (!cursor) return undefined;
  const since = { chain: cursor.positions.stores[0], store: cursor.positions.changedTerms[0] };
  if (!isDeepStrictEqual(cursor.positions, getEndPositions(since))) return undefined;

  const head = await readHead(db, user, query, since.store);
  if (!head.changedTerms || !isValidCursor(cursor, user, head)) return undefined;
  const changedCards = await readChangedCards(db, {
    chainId: user.chainId,
    sinceVersion: since.chain,
    currentVersion: head.versions.chain,
  });
  if (!changedCards) return undefined;

  const rows = createEmptyRows();
  for (const card of changedCards) addCard(rows, card);
  for (const term of head.changedTerms) addTerm(rows, term);
  const positions = getEndPositions(head.versions);
  return { user, head, rows, hasMore: false, cursor: { ...cursor, positions } };
}
