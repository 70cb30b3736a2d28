import { eq, sql } from 'drizzle-orm';
import { definePreparedQuery, getOnlyRow, type Queryable, type Transaction } from '../db/database';
import { versionCounters } from '../db/schema';

export const CHANGE_CHANNEL = 'shelfround_changes';

/** A chain versions its stores, sections, users and cards, and a store its terms and tags. */
export interface VersionScope {
  type: 'chain' | 'store';
  id: string;
}

/** The JSON payload of a notification on `CHANGE_CHANNEL`: a new version, or revoked sessions. */
export type ChangeEvent =
  (VersionScope & { version: number }) | { type: 'revocation'; userId: string };

const getIncrementQuery = definePreparedQuery((db) =>
  db
    .update(versionCounters)
    .set({ version: sql`${versionCounters.version} + 1` })
    .where(eq(versionCounters.scopeId, sql.placeholder('scopeId')))
    .returning({ version: versionCounters.version })
    .prepare('increment_version'),
);

/** Creates the counter of a new chain or store, at version 0. */
export async function createVersionCounter(
  tx: Transaction,
  counter: { scopeId: string; chainId: string },
): Promise<void> {
  await tx.insert(versionCounters).values({ ...counter, version: 0 });
}

/**
 * Locks the counter until the transaction ends, and returns the version to stamp rows with. Call it
 * before reading what the write depends on, and for at most one scope per transaction. Never lock a
 * counter without incrementing it: term writes detect concurrent writers by its value.
 */
export async function incrementVersion(tx: Transaction, scope: VersionScope): Promise<number> {
  return getOnlyRow(await getIncrementQuery(tx).execute({ scopeId: scope.id })).version;
}

export function listVersions(
  db: Queryable,
  scopeIds: string[],
): Promise<{ scopeId: string; version: number }[]> {
  return db
    .select()
    .from(versionCounters)
    .where(sql`${versionCounters.scopeId} = any(${sql.param(scopeIds)})`);
}

/** Notifies the hub of every process. Inside a transaction, it does so on commit. */
export async function notifyChange(db: Queryable, event: ChangeEvent): Promise<void> {
  await db.execute(sql`select pg_notify(${CHANGE_CHANNEL}, ${JSON.stringify(event)})`);
}

/** Runs a versioned write inside `tx`: increments the counter, calls `apply`, and notifies. */
export async function writeVersioned<Result>(
  tx: Transaction,
  scope: VersionScope,
  apply: (version: number) => Promise<Result>,
): Promise<Result> {
  const version = await incrementVersion(tx, scope);
  const result = await apply(version);
  await notifyChange(tx, { ...scope, version });
  return result;
}
