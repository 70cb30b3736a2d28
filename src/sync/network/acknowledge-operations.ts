import type { Replica } from '../cache/replica';
import { getOpId, getTableName } from '../queue/operation-kinds';
import type { OperationQueue } from '../queue/operation-queue';
import { removeOperations, resolveIds, type JournalEntry } from '../queue/queue-state';
import type { WriteResult } from './send-operation';

type AppliedOperation = Pick<WriteResult, 'entry' | 'id'>;

function getJournalEntries(replica: Replica, result: AppliedOperation): JournalEntry[] {
  const { operation, storeId } = result.entry;
  const table = getTableName(operation);
  // The replica lacks another store's rows, and the stored cache may still be that store's.
  if (table !== 'cards' && storeId !== replica.header.storeId) return [];

  const ids = new Set([operation.id, result.id]);
  return [...ids].map((id) => ({ table, id, row: replica.tables[table].get(id) ?? null }));
}

/**
 * Removes the operations of `results`, whose effect `replica` already shows. The replaced ids and the
 * resulting rows are persisted in the same write.
 */
export async function acknowledgeOperations(
  queue: OperationQueue,
  replica: Replica | null,
  results: AppliedOperation[],
): Promise<void> {
  if (results.length === 0) return;
  const entries = replica ? results.flatMap((result) => getJournalEntries(replica, result)) : [];
  const clientOpIds = results.map(({ entry }) => getOpId(entry));
  const merges = results.filter(({ entry, id }) => id !== entry.operation.id);

  for (const { entry, id } of merges) queue.replacements.add(entry.operation.id, id);
  for (const clientOpId of clientOpIds) queue.markSent(clientOpId);
  await queue.update((state) => {
    const journal = [...state.journal, ...entries];
    const remaining = removeOperations({ ...state, journal }, clientOpIds);
    return merges.length > 0 ? resolveIds(remaining, queue.replacements) : remaining;
  });
}
