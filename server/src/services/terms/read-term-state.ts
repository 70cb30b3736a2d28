import type { IsoDate } from '@shelfround/domain';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { definePreparedQuery, type Queryable } from '../../db/database';
import {
  cards,
  isOpenTerm,
  operations,
  sections,
  stores,
  tags,
  terms,
  versionCounters,
  type TermRow,
} from '../../db/schema';

// An alias, unlike an interface, is assignable to Drizzle's record of placeholder values.
export type TermStateKey = {
  userId: string;
  clientOpId: string;
  storeId: string;
  itemId: string;
  /** The term to change, or null for a create. */
  targetId: string | null;
  /** The id that a term inserted by this operation would get. */
  newTermId: string;
  expiryDate: IsoDate | null;
  tagIds: string[];
};

/** Everything that a term write depends on, read in one snapshot at `storeVersion`. */
export interface TermState {
  chainId: string;
  storeVersion: number;
  timezone: string;
  removalLeadDays: number;
  /** Null if the chain has no such card. */
  discountDays: number | null;
  isRecorded: boolean;
  isNewTermIdInUse: boolean;
  existingTagIds: string[];
  target: TermRow | null;
  openTermOnDate: TermRow | null;
}

const { placeholder } = sql;
const targetTerms = alias(terms, 'target_terms');

const getStateQuery = definePreparedQuery((db) =>
  db
    .select({
      chainId: stores.chainId,
      storeVersion: versionCounters.version,
      timezone: stores.timezone,
      removalLeadDays: stores.removalLeadDays,
      discountDays: sections.discountDays,
      isRecorded: sql<boolean>`exists (
        select from ${operations}
        where ${operations.userId} = ${placeholder('userId')}
          and ${operations.clientOpId} = ${placeholder('clientOpId')})`,
      isNewTermIdInUse: sql<boolean>`exists (
        select from ${terms} where ${terms.id} = ${placeholder('newTermId')})`,
      existingTagIds: sql<string[]>`array(
        select ${tags.id} from ${tags}
        where ${tags.storeId} = ${stores.id} and ${tags.deletedAt} is null
          and ${tags.id} in (select unnest(${placeholder('tagIds')}::uuid[])))`,
      target: targetTerms,
      openTermOnDate: terms,
    })
    .from(stores)
    .innerJoin(versionCounters, eq(versionCounters.scopeId, stores.id))
    .leftJoin(
      cards,
      and(
        eq(cards.id, placeholder('itemId')),
        eq(cards.chainId, stores.chainId),
        isNull(cards.deletedAt),
      ),
    )
    .leftJoin(sections, eq(sections.id, cards.sectionId))
    .leftJoin(targetTerms, eq(targetTerms.id, placeholder('targetId')))
    .leftJoin(
      terms,
      and(
        eq(terms.storeId, stores.id),
        eq(terms.itemId, placeholder('itemId')),
        eq(terms.expiryDate, placeholder('expiryDate')),
        isOpenTerm,
      ),
    )
    .where(eq(stores.id, placeholder('storeId')))
    .prepare('select_term_state'),
);

/** Follows `mergedIntoId` from the target. Returns undefined if the store does not exist. */
export async function readTermState(
  db: Queryable,
  key: TermStateKey,
): Promise<TermState | undefined> {
  const [state] = await getStateQuery(db).execute(key);
  const mergedIntoId = state?.target?.mergedIntoId;
  return mergedIntoId ? readTermState(db, { ...key, targetId: mergedIntoId }) : state;
}
