import type { Replica } from '../cache/replica';
import { getOpId, getTableName } from '../queue/operation-kinds';
import type { OperationQueue } from '../queue/operation-queue';
import { removeOperations, resolveIds, type JournalEntry } from '../queue/queue-state';
import type { WriteResult } from './send-operation';

function getJournalEntries({ entry: { operation }, id, row }: WriteResult): JournalEntry[] {
  const table = getTableName(operation);
  const mergedEntries = id === operation.id ? [] : [{ table, id: operation.id, row: null }];
  return [...mergedEntries, { table, id, row }];
}

/**
 * Applies `results` to `replica` and removes their operations. The replaced ids and the resulting rows
 * are persisted in the same write.
 */
export async function acknowledgeOperations(
  queue: OperationQueue,
  replica: Replica | null,
  results: WriteResult[],
): Promise<void> {
  if (results.length === 0) return;
  // The replica ignores another store's rows, but the stored cache may still be that store's.
  const entries = replica ? results.flatMap(getJournalEntries) : [];
  replica?.applyJournal(entries);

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
