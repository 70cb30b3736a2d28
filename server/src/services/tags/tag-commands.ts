import { CLOSED_TERM_RETENTION_DAYS, type TagColor } from '@shelfround/domain';
import { and, arrayContains, eq, gte, isNull, or, sql } from 'drizzle-orm';
import { MS_PER_DAY } from '../../clock';
import { getOnlyRow, type Database, type Queryable, type Transaction } from '../../db/database';
import { isOpenTerm, tags, terms, type TagRow } from '../../db/schema';
import { ProblemError, requireFound } from '../../problem-error';
import type { Tag, Tombstone, User } from '../../schemas/entities';
import { isInStoreScope, requireRole, requireStore } from '../access';
import type { ServiceContext } from '../context';
import { toTag, toTombstone } from '../entities';
import { findOperationResult, writeOnce } from '../operations';

export interface TagChange {
  clientOpId: string;
  name?: string;
  color?: TagColor;
}

export interface NewTag extends Required<TagChange> {
  id: string;
  storeId: string;
}

interface TagWrite {
  user: User;
  clientOpId: string;
  /** Throws `not_found` if the store is outside the user's scope. */
  requireStoreId(): Promise<string>;
}

/** Also finds a deleted tag. */
async function requireTagStoreId(db: Queryable, user: User, id: string): Promise<string> {
  const [tag] = await db
    .select({ storeId: tags.storeId })
    .from(tags)
    .where(and(eq(tags.id, id), isInStoreScope(user, tags)));
  return requireFound(tag, `Tag ${id}`).storeId;
}

async function readTag(db: Queryable, id: string): Promise<TagRow> {
  return getOnlyRow(await db.select().from(tags).where(eq(tags.id, id)));
}

export async function listTagIds(db: Queryable, storeId: string): Promise<Set<string>> {
  const rows = await db
    .select({ id: tags.id })
    .from(tags)
    .where(and(eq(tags.storeId, storeId), isNull(tags.deletedAt)));
  return new Set(rows.map(({ id }) => id));
}

/** Applies a manager's write under the counter of its store. */
async function writeTag(
  db: Database,
  { user, clientOpId, requireStoreId }: TagWrite,
  apply: (tx: Transaction, version: number, storeId: string) => Promise<string>,
): Promise<{ row: TagRow; isRepeat: boolean }> {
  const operation = { user, clientOpId, kind: 'tag' };
  // This precedes the scope check: the user may have been moved since the first attempt.
  const recorded = await findOperationResult(db, operation);
  if (recorded) return { row: await readTag(db, recorded.resultId), isRepeat: true };

  const storeId = await requireStoreId();
  const scope = { type: 'store', id: storeId } as const;
  const { resultId, isRepeat } = await writeOnce(
    db,
    { ...operation, scope },
    async (tx, version) => {
      requireRole(user, 'manager');
      return { resultId: await apply(tx, version, storeId) };
    },
  );
  return { row: await readTag(db, resultId), isRepeat };
}

/** Returns the store's existing tag if it already has one with this name, in any letter case. */
export async function createTag(
  { db }: ServiceContext,
  user: User,
  { clientOpId, ...fields }: NewTag,
): Promise<{ tag: Tag; isCreated: boolean }> {
  const requireStoreId = async () => (await requireStore(db, user, fields.storeId)).id;
  const { row, isRepeat } = await writeTag(
    db,
    { user, clientOpId, requireStoreId },
    async (tx, version, storeId) => {
      const hasSameName = sql`lower(${tags.name}) = lower(${fields.name})`;
      const [duplicate] = await tx
        .select({ id: tags.id })
        .from(tags)
        .where(and(eq(tags.storeId, storeId), isNull(tags.deletedAt), hasSameName));
      if (duplicate) return duplicate.id;

      await tx.insert(tags).values({ ...fields, chainId: user.chainId, version });
      return fields.id;
    },
  );
  return { tag: toTag(row), isCreated: !isRepeat && row.id === fields.id };
}

export async function updateTag(
  { db }: ServiceContext,
  user: User,
  id: string,
  { clientOpId, ...fields }: TagChange,
): Promise<Tag> {
  const write = { user, clientOpId, requireStoreId: () => requireTagStoreId(db, user, id) };
  const { row } = await writeTag(db, write, async (tx, version) => {
    const { rowCount } = await tx
      .update(tags)
      .set({ ...fields, version })
      .where(and(eq(tags.id, id), isNull(tags.deletedAt)));
    if (!rowCount) throw new ProblemError('not_found', `Tag ${id} was deleted`);
    return id;
  });
  return toTag(row);
}

export async function deleteTag(
  { db, clock }: ServiceContext,
  user: User,
  id: string,
  clientOpId: string,
): Promise<Tombstone> {
  const write = { user, clientOpId, requireStoreId: () => requireTagStoreId(db, user, id) };
  const { row } = await writeTag(db, write, async (tx, version, storeId) => {
    const now = clock();
    const { rowCount } = await tx
      .update(tags)
      .set({ deletedAt: now, version })
      .where(and(eq(tags.id, id), isNull(tags.deletedAt)));
    if (!rowCount) return id;

    // Older terms keep the id, because there are years of them. `listClosedTerms` leaves it out.
    const cachedSince = new Date(now.getTime() - CLOSED_TERM_RETENTION_DAYS * MS_PER_DAY);
    const isCached = or(isOpenTerm, gte(terms.closedAt, cachedSince));
    await tx
      .update(terms)
      .set({ tagIds: sql`array_remove(${terms.tagIds}, ${id})`, version })
      .where(and(eq(terms.storeId, storeId), isCached, arrayContains(terms.tagIds, [id])));
    return id;
  });
  return toTombstone(row);
}
