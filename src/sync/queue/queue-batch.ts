import { LIMITS } from '@shelfround/domain';
import type { QueuedOperation, TermWrite } from '../types';
import { getOpId, isTermWrite } from './operation-kinds';
import { getHead, type QueueState } from './queue-state';

export type TermEntry = QueuedOperation & { operation: TermWrite };

function isTermEntry(entry: QueuedOperation): entry is TermEntry {
  return isTermWrite(entry.operation);
}

/** Returns the entries of the stored batch that are not acknowledged yet. */
export function getBatch({ operations, batchOpIds }: QueueState): TermEntry[] {
  return operations.filter(isTermEntry).filter((entry) => batchOpIds.includes(getOpId(entry)));
}

/** Returns the entries that may have reached the server: the batch, or else the head. */
export function getPendingEntries(state: QueueState): QueuedOperation[] {
  const batch = getBatch(state);
  const head = getHead(state);
  return batch.length === 0 && head ? [head] : batch;
}

/**
 * Returns the leading term writes that one request can carry. It ends before a change to a term that
 * the batch creates, because the server may answer that create with another id.
 */
export function selectNextBatch({ operations, heldOpIds }: QueueState): TermEntry[] {
  const batch: TermEntry[] = [];
  const createdIds = new Set<string>();
  for (const entry of operations) {
    const { type, id, clientOpId } = entry.operation;
    if (type === 'setCardPhoto') continue;
    if (!isTermEntry(entry) || heldOpIds.includes(clientOpId) || createdIds.has(id)) break;

    batch.push(entry);
    if (type === 'createTerm') createdIds.add(id);
    if (batch.length === LIMITS.operationsPerBatch.max) break;
  }
  return batch;
}
