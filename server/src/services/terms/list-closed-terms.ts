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
import { cards, terms } from '../../db/schema';
import { ProblemError } from '../../problem-error';
import type { Term, User } from '../../schemas/entities';
import { idSchema, instantSchema } from '../../schemas/fields';
import { requireStore } from '../access';
import { decodeCursor, encodeCursor } from '../cursor-codec';
import { toTerm } from '../entities';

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

/** Returns a store's closed terms, the most recently closed first. */
export async function listClosedTerms(
  db: Queryable,
  user: User,
  query: ClosedTermQuery,
): Promise<ClosedTermPage> {
  const { storeId, itemId, status, sectionId, tagId, from, to, cursor, limit } = query;
  await requireStore(db, user, storeId);

  const rows = await db
    .select()
    .from(terms)
    .where(
      and(
        eq(terms.storeId, storeId),
        isNotNull(terms.closedAt),
        itemId ? eq(terms.itemId, itemId) : undefined,
        status ? eq(terms.status, status) : undefined,
        sectionId ? isInSection(db, user.chainId, sectionId) : undefined,
        tagId ? arrayContains(terms.tagIds, [tagId]) : undefined,
        from ? gte(terms.expiryDate, from) : undefined,
        to ? lte(terms.expiryDate, to) : undefined,
        cursor ? isOlderThanCursor(cursor) : undefined,
      ),
    )
    .orderBy(desc(terms.closedAt), desc(terms.id))
    .limit(limit + 1);

  const page = rows.slice(0, limit).map(toTerm);
  const last = rows.length > limit ? page.at(-1) : undefined;
  return {
    terms: page,
    nextCursor: last ? encodeCursor({ closedAt: last.closedAt, id: last.id }) : null,
  };
}
