import type { IsoDate } from '@shelfround/domain';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { defineBatchedQuery } from '../../db/batched-query';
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

export interface TermStateKey {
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
}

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

// Each lookup is a subquery that runs once per key. With joins, PostgreSQL would plan for 100 keys,
// and read whole tables even for a batch of one.
const getStatesQuery = definePreparedQuery((db) => {
  const store = db
    .select({
      chainId: stores.chainId,
      timezone: stores.timezone,
      removalLeadDays: stores.removalLeadDays,
      storeVersion: versionCounters.version,
      keyIndex: sql<number>`key.index`.as('key_index'),
      discountDays: sql<number | null>`(
        select (select ${sections.discountDays} from ${sections} where ${sections.id} = ${cards.sectionId})
        from ${cards}
        where ${cards.id} = key."itemId" and ${cards.chainId} = ${stores.chainId}
          and ${cards.deletedAt} is null)`.as('discount_days'),
      isRecorded: sql<boolean>`(
        select count(*) > 0 from ${operations}
        where ${operations.userId} = key."userId"
          and ${operations.clientOpId} = key."clientOpId")`.as('is_recorded'),
      isNewTermIdInUse: sql<boolean>`(
        select count(*) > 0 from ${terms} where ${terms.id} = key."newTermId")`.as('is_id_in_use'),
      existingTagIds: sql<string[]>`array(
        select ${tags.id} from ${tags}
        where ${tags.storeId} = ${stores.id} and ${tags.deletedAt} is null
          and ${tags.id} = any(key."tagIds"))`.as('existing_tag_ids'),
    })
    .from(stores)
    .innerJoin(versionCounters, eq(versionCounters.scopeId, stores.id))
    .where(eq(stores.id, sql`key."storeId"`))
    .limit(1)
    .as('store');
  const selectTerm = (condition?: SQL) => db.select().from(terms).where(condition).limit(1);
  const isOpenOnDate = and(
    eq(terms.storeId, sql`key."storeId"`),
    eq(terms.expiryDate, sql`key."expiryDate"`),
    eq(terms.itemId, sql`key."itemId"`),
    isOpenTerm,
  );

  return db
    .select()
    .from(
      sql`json_to_recordset(${sql.placeholder('keys')}) as key (
        index integer, "userId" uuid, "clientOpId" uuid, "storeId" uuid, "itemId" uuid,
        "targetId" uuid, "newTermId" uuid, "expiryDate" date, "tagIds" uuid[])`,
    )
    .crossJoinLateral(store)
    .leftJoinLateral(selectTerm(eq(terms.id, sql`key."targetId"`)).as('target'), sql`true`)
    .leftJoinLateral(selectTerm(isOpenOnDate).as('openTermOnDate'), sql`true`)
    .prepare('select_term_states');
});

const readStatesBatched = defineBatchedQuery(async (db: Queryable, keys: TermStateKey[]) => {
  const rows = await getStatesQuery(db).execute({
    keys: JSON.stringify(keys.map((key, index) => ({ index, ...key }))),
  });
  return new Map(
    rows.map(({ store, target, openTermOnDate }) => [
      keys[store.keyIndex],
      { target, openTermOnDate, ...store },
    ]),
  );
});

/** Follows `mergedIntoId` from the target. Returns undefined if the store does not exist. */
export async function readTermState(
  db: Queryable,
  key: TermStateKey,
): Promise<TermState | undefined> {
  const state = (await readStatesBatched(db, key)).get(key);
  const mergedIntoId = state?.target?.mergedIntoId;
  return mergedIntoId ? readTermState(db, { ...key, targetId: mergedIntoId }) : state;
}
