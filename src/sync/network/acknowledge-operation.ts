import type { Replica } from '../cache/replica';
import { getTableName } from '../queue/operation-kinds';
import type { OperationQueue } from '../queue/operation-queue';
import { removeOperations, resolveIds, type JournalEntry } from '../queue/queue-state';
import type { Operation } from '../types';

/**
 * Removes `operation`, whose effect `replica` already shows. The replaced id and the resulting rows
 * are persisted in the same write.
 */
export function acknowledgeOperation(
  queue: OperationQueue,
  replica: Replica | null,
  operation: Operation,
  resultId: string,
): Promise<void> {
  const table = getTableName(operation);
  const entries: JournalEntry[] = replica
    ? [...new Set([operation.id, resultId])].map((id) => ({
        table,
        id,
        row: replica.tables[table].get(id) ?? null,
      }))
    : [];

  const isReplaced = resultId !== operation.id;
  if (isReplaced) queue.replacements.add(operation.id, resultId);
  queue.markSent(operation.clientOpId);
  return queue.update((state) => {
    const journal = [...state.journal, ...entries];
    const remaining = removeOperations({ ...state, journal }, [operation.clientOpId]);
    return isReplaced ? resolveIds(remaining, queue.replacements) : remaining;
  });
}
