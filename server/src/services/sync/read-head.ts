import { eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { definePreparedQuery, type Queryable } from '../../db/database';
import {
  chains,
  databaseEpoch,
  operations,
  stores,
  tags,
  terms,
  versionCounters,
  type ChainRow,
  type TermRow,
} from '../../db/schema';
import { ProblemError, requireFound } from '../../problem-error';
import type { User } from '../../schemas/entities';
import { canAccessStore, isVisibleStore } from '../access';

/** What every page reads before any rows. */
export interface SyncHead {
  epoch: string;
  chain: ChainRow;
  storeId: string;
  versions: { chain: number; store: number };
  /** By `clientOpId`. */
  pendingOpResultIds: Record<string, string>;
  /** The terms above `sinceVersion`. Null if a tag has changed too, or if there are too many. */
  changedTerms: TermRow[] | null;
}

export const MAX_RECENT_ROW_COUNT = 50;

const { placeholder } = sql;
const storeCounters = alias(versionCounters, 'store_counters');

const changedTermIds = sql`array(
  select id from ${terms}
  where store_id = ${placeholder('storeId')} and version > ${placeholder('sinceVersion')}
  order by version, id limit ${sql.raw(String(MAX_RECENT_ROW_COUNT + 1))})`;

const pendingOpResultIds = sql<Record<string, string> | null>`(
  select json_object_agg(client_op_id, result_id) from ${operations}
  where user_id = ${placeholder('userId')} and client_op_id = any(${placeholder('pendingOpIds')}))`;

const getHeadQuery = definePreparedQuery((db) =>
  db
    .select({
      // Restoring a dump recreates the table with another OID. That usually invalidates the cursors
      // even if the operator forgets to renew the epoch.
      epoch: sql<string>`(select epoch || '.' || tableoid from ${databaseEpoch} limit 1)`,
      chain: chains,
      storeId: storeCounters.scopeId,
      chainVersion: versionCounters.version,
      storeVersion: storeCounters.version,
      pendingOpResultIds,
      hasChangedTags: sql<boolean>`exists (
        select from ${tags}
        where ${tags.storeId} = ${stores.id} and ${tags.version} > ${placeholder('sinceVersion')})`,
      term: terms,
    })
    .from(stores)
    .innerJoin(chains, eq(chains.id, stores.chainId))
    .innerJoin(versionCounters, eq(versionCounters.scopeId, chains.id))
    .innerJoin(storeCounters, eq(storeCounters.scopeId, stores.id))
    .leftJoin(terms, sql`${terms.id} = any(${changedTermIds})`)
    .where(eq(stores.id, placeholder('storeId')))
    .orderBy(terms.version, terms.id)
    .prepare('select_sync_head'),
);

async function findFirstStoreId(db: Queryable, user: User): Promise<string> {
  const [store] = await db
    .select({ id: stores.id })
    .from(stores)
    .where(isVisibleStore(user))
    .orderBy(stores.createdAt, stores.version, stores.id)
    .limit(1);
  return requireFound(store, `A store of chain ${user.chainId}`).id;
}

export async function readHead(
  db: Queryable,
  user: User,
  query: { storeId?: string; pendingOpId?: string | string[] },
  sinceVersion: number | null = null,
): Promise<SyncHead> {
  const storeId = query.storeId ?? user.storeId ?? (await findFirstStoreId(db, user));
  const rows = await getHeadQuery(db).execute({
    storeId,
    sinceVersion,
    userId: user.id,
    pendingOpIds: [query.pendingOpId ?? []].flat(),
  });
  const [row] = rows;
  if (!row || !canAccessStore(user, { chainId: row.chain.id, storeId })) {
    throw new ProblemError('not_found', `Store ${storeId} was not found`);
  }
  const isComplete = !row.hasChangedTags && rows.length <= MAX_RECENT_ROW_COUNT;
  return {
    epoch: row.epoch,
    chain: row.chain,
    storeId: row.storeId,
    versions: { chain: row.chainVersion, store: row.storeVersion },
    pendingOpResultIds: row.pendingOpResultIds ?? {},
    changedTerms: isComplete ? rows.flatMap(({ term }) => term ?? []) : null,
  };
}
