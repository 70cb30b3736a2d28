import { LIMITS } from '@shelfround/domain';
import type { QueuedOperation, TermWrite } from '../types';
import { getOpId, isSentInOrder, isTermWrite } from './operation-kinds';
import type { QueueState } from './queue-state';

export type TermEntry = QueuedOperation & { operation: TermWrite };

function isTermEntry(entry: QueuedOperation): entry is TermEntry {
  return isTermWrite(entry.operation);
}

/** Returns the entries of the stored batch that are not acknowledged yet. */
export function getBatch({ operations, batchOpIds }: QueueState): TermEntry[] {
  return operations.filter(isTermEntry).filter((entry) => batchOpIds.includes(getOpId(entry)));
}

/** Returns the first entries in sending order, as many as one request can carry. */
export function getLeadingEntries({ operations }: QueueState): QueuedOperation[] {
  return operations.filter(isSentInOrder).slice(0, LIMITS.operationsPerBatch.max);
}

/**
 * Returns the leading term writes that one request can carry. It ends before a change to a term that
 * the batch creates, because the server may answer that create with another id.
 */
export function selectNextBatch(state: QueueState): TermEntry[] {
  const batch: TermEntry[] = [];
  const createdIds = new Set<string>();
  for (const entry of getLeadingEntries(state)) {
    const { type, id, clientOpId } = entry.operation;
    if (!isTermEntry(entry) || state.heldOpIds.includes(clientOpId) || createdIds.has(id)) break;

    batch.push(entry);
    if (type === 'createTerm') createdIds.add(id);
  }
  return batch;
}
