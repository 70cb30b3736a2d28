import type { ClosedStatus, IsoDate } from '@shelfround/domain';
import {
  and,
  arrayContains,
  desc,
  eq,
  gte,
  inArray,
  isNotNull,
  lte,
  sql,
  type SQL,
} from 'drizzle-orm';
import { z } from 'zod';
import type { Queryable } from '../../db/database';
import { cards, terms, type TermRow } from '../../db/schema';
import { ProblemError } from '../../problem-error';
import type { Term, User } from '../../schemas/entities';
import { idSchema, instantSchema } from '../../schemas/fields';
import { requireStore } from '../access';
import { decodeCursor, encodeCursor } from '../cursor-codec';
import { toTerm } from '../entities';
import { listTagIds } from '../tags/tag-commands';

export interface ClosedTermQuery {
  storeId: string;
  itemId?: string;
  status?: ClosedStatus;
  sectionId?: string;
  tagId?: string;
  from?: IsoDate;
  to?: IsoDate;
  cursor?: string;
  limit: number;
}

export interface ClosedTermPage {
  terms: Term[];
  nextCursor: string | null;
}

interface Search {
  /** The store's closed terms after the cursor. */
  range: SQL | undefined;
  filter: SQL | undefined;
  rowCount: number;
}

export const NEWEST_ROW_COUNT = 5_000;
const NEWEST_FIRST = [desc(terms.closedAt), desc(terms.id)];

const cursorSchema = z.object({ closedAt: instantSchema, id: idSchema });

function isOlderThanCursor(text: string): SQL {
  const cursor = decodeCursor(cursorSchema, text);
  if (!cursor) throw new ProblemError('validation_failed', 'cursor is not a value of nextCursor');
  return sql`(${terms.closedAt}, ${terms.id}) < (${new Date(cursor.closedAt)}, ${cursor.id})`;
}

function isInSection(db: Queryable, chainId: string, sectionId: string): SQL {
  const isSectionCard = and(eq(cards.chainId, chainId), eq(cards.sectionId, sectionId));
  return inArray(terms.itemId, db.select({ id: cards.id }).from(cards).where(isSectionCard));
}

/** Finds the matches of a common filter, by reading at most `NEWEST_ROW_COUNT` rows of `range`. */
function findAmongNewest(db: Queryable, { range, filter, rowCount }: Search): Promise<TermRow[]> {
  const oldestInstant = db
    .select({ closedAt: terms.closedAt })
    .from(terms)
    .where(range)
    .orderBy(...NEWEST_FIRST)
    .offset(NEWEST_ROW_COUNT)
    .limit(1);
  return db
    .select()
    .from(terms)
    .where(and(range, filter, sql`${terms.closedAt} > coalesce(${oldestInstant}, '-infinity')`))
    .orderBy(...NEWEST_FIRST)
    .limit(rowCount);
}

/**
 * Finds all matches through the filter's own index, and then sorts them. Without `materialized`,
 * PostgreSQL expects matches to be spread evenly, and reads the history in order until it has enough.
 */
function findAmongAll(db: Queryable, { range, filter, rowCount }: Search): Promise<TermRow[]> {
  const matches = db
    .select({ id: terms.id, closedAt: terms.closedAt })
    .from(terms)
    .where(and(range, filter));
  const newestIds = sql`array(
    with matches as materialized ${matches}
    select id from matches order by closed_at desc, id desc limit ${rowCount})`;
  return db
    .select()
    .from(terms)
    .where(sql`${terms.id} = any(${newestIds})`)
    .orderBy(...NEWEST_FIRST);
}

/** Returns a store's closed terms, the most recently closed first. */
export async function listClosedTerms(
  db: Queryable,
  user: User,
  query: ClosedTermQuery,
): Promise<ClosedTermPage> {
  const { storeId, itemId, status, sectionId, tagId, from, to, cursor, limit } = query;
  await requireStore(db, user, storeId);
  const search: Search = {
    range: and(
      eq(terms.storeId, storeId),
      isNotNull(terms.closedAt),
      cursor ? isOlderThanCursor(cursor) : undefined,
    ),
    filter: and(
      itemId ? eq(terms.itemId, itemId) : undefined,
      status ? eq(terms.status, status) : undefined,
      sectionId ? isInSection(db, user.chainId, sectionId) : undefined,
      tagId ? arrayContains(terms.tagIds, [tagId]) : undefined,
      from ? gte(terms.expiryDate, from) : undefined,
      to ? lte(terms.expiryDate, to) : undefined,
    ),
    rowCount: limit + 1,
  };

  // Terms that were closed long ago still hold the ids of deleted tags.
  const currentTagIds = await listTagIds(db, storeId);
  if (tagId && !currentTagIds.has(tagId)) return { terms: [], nextCursor: null };

  const newestRows = await findAmongNewest(db, search);
  const rows = newestRows.length > limit ? newestRows : await findAmongAll(db, search);
  const page = rows
    .slice(0, limit)
    .map((row) => toTerm({ ...row, tagIds: row.tagIds.filter((id) => currentTagIds.has(id)) }));
  const last = rows.length > limit ? page.at(-1) : undefined;
  return {
    terms: page,
    nextCursor: last ? encodeCursor({ closedAt: last.closedAt, id: last.id }) : null,
  };
}
