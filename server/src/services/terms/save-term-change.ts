import type { TermOperation, TermRecord } from '@shelfround/domain';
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

// One statement, and so one round trip and one transaction. Every part selects from `counter`, and
// therefore writes nothing unless the version still matches. The lock on the card conflicts with
// that of a card deletion, which holds the chain's counter and not this one.
const SAVE_STATEMENT = `
  with counter as (
    update version_counters set version = version + 1
    where scope_id = $1 and version = $2
      and exists (select from cards where id = $3 and deleted_at is null for key share)
    returning chain_id, version
  ), saved_terms as (
    insert into terms (
      id, chain_id, store_id, item_id, expiry_date, quantity, status, tag_ids, client_op_id,
      created_by, created_at, closed_by, closed_at, discount_applied_at, discount_percent,
      merged_into_id, deleted_at, version)
    select
      id, chain_id, $1, $3, "expiryDate", quantity, status, "tagIds", "clientOpId",
      "createdBy", "createdAt", "closedBy", "closedAt", "discountAppliedAt", "discountPercent",
      "mergedIntoId", "deletedAt", version
    from counter, json_to_recordset($4) as term (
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
  ), log_entry as (
    insert into action_logs (chain_id, store_id, user_id, term_id, action, quantity, at)
    select chain_id, $1, $5, $6, $7, $8, $9 from counter
  )
  insert into operations (chain_id, user_id, client_op_id, kind, result_id)
  select chain_id, $5, $10, '${TERM_OPERATION_KIND}', $6 from counter`;

/**
 * Writes the terms, the log entry and the operation record at `baseVersion + 1`.
 * Returns false, having written nothing, if the store's version has moved or the card is deleted.
 */
export async function saveTermChange(
  db: Database | Transaction,
  { user, operation, baseVersion, result, affectedQuantity, rows }: TermChangeSet,
): Promise<boolean> {
  const { rowCount } = await db.$client.query({
    name: 'save_term_change',
    text: SAVE_STATEMENT,
    values: [
      result.storeId,
      baseVersion,
      result.itemId,
      JSON.stringify(rows),
      user.id,
      result.id,
      operation.action,
      affectedQuantity,
      operation.occurredAt,
      operation.clientOpId,
    ],
  });
  return rowCount === 1;
}
