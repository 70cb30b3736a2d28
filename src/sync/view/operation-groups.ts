import { affectsStore, getTableName, type WritableTableName } from '../queue/operation-kinds';
import type { QueuedOperation } from '../types';

/** The operations that can affect each other: cards and tags by their id, and terms by item id. */
export type OperationGroups = Record<WritableTableName, Map<string, QueuedOperation[]>>;

/** Leaves out the terms and tags of stores other than `storeId`. */
export function groupOperations(
  entries: readonly QueuedOperation[],
  storeId: string,
): OperationGroups {
  const groups: OperationGroups = { terms: new Map(), cards: new Map(), tags: new Map() };
  for (const entry of entries) {
    if (!affectsStore(entry, storeId)) continue;
    const table = getTableName(entry.operation);
    const key = entry.itemId ?? entry.operation.id;
    const group = groups[table].get(key);
    if (group) group.push(entry);
    else groups[table].set(key, [entry]);
  }
  return groups;
}

/** Returns the entries that are in only one of the two lists. */
export function getSymmetricDifference(
  previous: readonly QueuedOperation[],
  next: readonly QueuedOperation[],
): QueuedOperation[] {
  if (previous === next) return [];
  const removed = new Set(previous);
  const added = next.filter((entry) => !removed.delete(entry));
  return [...removed, ...added];
}
