import { and, eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { definePreparedQuery, type Queryable } from '../../db/database';
import {
  chains,
  databaseEpoch,
  operations,
  stores,
  versionCounters,
  type ChainRow,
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
  pendingOpResultId: string | null;
}

const { placeholder } = sql;
const storeCounters = alias(versionCounters, 'store_counters');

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
      pendingOpResultId: operations.resultId,
    })
    .from(stores)
    .innerJoin(chains, eq(chains.id, stores.chainId))
    .innerJoin(versionCounters, eq(versionCounters.scopeId, chains.id))
    .innerJoin(storeCounters, eq(storeCounters.scopeId, stores.id))
    .leftJoin(
      operations,
      and(
        eq(operations.userId, placeholder('userId')),
        eq(operations.clientOpId, placeholder('pendingOpId')),
      ),
    )
    .where(eq(stores.id, placeholder('storeId')))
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
  query: { storeId?: string; pendingOpId?: string },
): Promise<SyncHead> {
  const storeId = query.storeId ?? user.storeId ?? (await findFirstStoreId(db, user));
  const [row] = await getHeadQuery(db).execute({
    storeId,
    userId: user.id,
    pendingOpId: query.pendingOpId ?? null,
  });
  if (!row || !canAccessStore(user, { chainId: row.chain.id, storeId })) {
    throw new ProblemError('not_found', `Store ${storeId} was not found`);
  }
  const { chainVersion, storeVersion, ...head } = row;
  return { ...head, versions: { chain: chainVersion, store: storeVersion } };
}
