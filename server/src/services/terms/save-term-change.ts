import type { TermOperation, TermRecord } from '@shelfround/domain';
import { defineBatchedQuery } from '../../db/batched-query';
import type { Database, Transaction } from '../../db/database';
import type { User } from '../../schemas/entities';

export const TERM_OPERATION_KIND = 'term';

export interface SavedTerm extends TermRecord {
  deletedAt?: string;
  mergedIntoId?: string | null;
}

export interface TermChangeSet {
  user: User;
  operation: TermOperation;
  /** The store version from which the change was computed. */
  baseVersion: number;
  result: TermRecord;
  affectedQuantity: number;
  /** Written in order, so that no date ever has two open terms. */
  rows: SavedTerm[];
}

// One statement, and so one round trip and one commit, for the changes of several stores. Every
// write selects from `applied`, and so happens only if that store's version still matches. Locked
// rows are skipped, so the statement neither deadlocks on two counters nor makes one store wait for
// another. The lock on the card conflicts with that of a card deletion.
const SAVE_STATEMENT = `
  with unlocked as materialized (
    select * from json_to_recordset($1) as change (
      index integer, "storeId" uuid, "baseVersion" bigint, "itemId" uuid, "userId" uuid,
      "clientOpId" uuid, action term_action, "occurredAt" timestamptz, "resultId" uuid,
      "affectedQuantity" integer, rows json)
    where exists (
        select from cards where id = "itemId" and deleted_at is null for key share skip locked)
      and exists (
        select from version_counters where scope_id = "storeId" and version = "baseVersion"
        for no key update skip locked)
  ), applied as (
    update version_counters set version = version + 1
    from unlocked where scope_id = "storeId" and scope_id = any($2)
    returning unlocked.*, chain_id, version
  ), saved_terms as (
    insert into terms (
      id, chain_id, store_id, item_id, expiry_date, quantity, status, tag_ids, client_op_id,
      created_by, created_at, closed_by, closed_at, discount_applied_at, discount_percent,
      merged_into_id, deleted_at, version)
    select
      id, chain_id, "storeId", "itemId", "expiryDate", quantity, status, "tagIds",
      term."clientOpId", "createdBy", "createdAt", "closedBy", "closedAt", "discountAppliedAt",
      "discountPercent", "mergedIntoId", "deletedAt", version
    from applied, json_to_recordset(applied.rows) as term (
      id uuid, "expiryDate" date, quantity integer, status term_status, "tagIds" uuid[],
      "clientOpId" uuid, "createdBy" uuid, "createdAt" timestamptz, "closedBy" uuid,
      "closedAt" timestamptz, "discountAppliedAt" timestamptz, "discountPercent" integer,
      "mergedIntoId" uuid, "deletedAt" timestamptz)
    on conflict (store_id, id) do update set
      expiry_date = excluded.expiry_date, quantity = excluded.quantity, status = excluded.status,
      tag_ids = excluded.tag_ids, closed_by = excluded.closed_by, closed_at = excluded.closed_at,
      discount_applied_at = excluded.discount_applied_at,
      discount_percent = excluded.discount_percent, merged_into_id = excluded.merged_into_id,
      deleted_at = excluded.deleted_at, version = excluded.version
  ), log_entries as (
    insert into action_logs (chain_id, store_id, user_id, term_id, action, quantity, at)
    select chain_id, "storeId", "userId", "resultId", action, "affectedQuantity", "occurredAt"
    from applied
  ), operation_records as (
    insert into operations (chain_id, user_id, client_op_id, kind, result_id)
    select chain_id, "userId", "clientOpId", '${TERM_OPERATION_KIND}', "resultId" from applied
  )
  select index from applied`;

/** Returns the changes that were written. */
async function saveChanges(
  db: Database | Transaction,
  changes: TermChangeSet[],
): Promise<(TermChangeSet | undefined)[]> {
  const records = changes.map(({ user, operation, result, ...change }, index) => ({
    index,
    storeId: result.storeId,
    baseVersion: change.baseVersion,
    itemId: result.itemId,
    userId: user.id,
    clientOpId: operation.clientOpId,
    action: operation.action,
    occurredAt: operation.occurredAt,
    resultId: result.id,
    affectedQuantity: change.affectedQuantity,
    rows: change.rows,
  }));
  try {
    const { rows } = await db.$client.query<{ index: number }>({
      name: 'save_term_changes',
      text: SAVE_STATEMENT,
      values: [JSON.stringify(records), records.map(({ storeId }) => storeId)],
    });
    return rows.map(({ index }) => changes[index]);
  } catch (error) {
    // The error may belong to any change of a batch. Each is retried alone and gets its own answer.
    if (changes.length > 1) return [];
    throw error;
  }
}

const saveChangesBatched = defineBatchedQuery(saveChanges);

/**
 * Writes the terms, the log entry and the operation record at `baseVersion + 1`. Returns false if
 * the store's version has moved, the card is deleted, or another transaction has locked either.
 */
export async function saveTermChange(
  db: Database | Transaction,
  change: TermChangeSet,
): Promise<boolean> {
  return (await saveChangesBatched(db, change)).includes(change);
}
