import type { QueuedOperation } from '../types';

/** The ids of rows that the server merged into others. */
export class IdReplacements {
  private readonly newIdsByOldId = new Map<string, string>();

  add(oldId: string, newId: string): void {
    // `newId` exists now, so an entry for it predates a database restore and would form a cycle.
    this.newIdsByOldId.delete(newId);
    this.newIdsByOldId.set(oldId, newId);
  }

  forgetExisting(hasRow: (id: string) => boolean): void {
    for (const oldId of this.newIdsByOldId.keys()) {
      if (hasRow(oldId)) this.newIdsByOldId.delete(oldId);
    }
  }

  resolveId(id: string): string {
    const newId = this.newIdsByOldId.get(id);
    return newId === undefined ? id : this.resolveId(newId);
  }

  /** Returns `entry` itself when it has no replaced id. */
  resolveEntry<Entry extends QueuedOperation>(entry: Entry): Entry {
    const tagIds = 'tagIds' in entry.operation ? entry.operation.tagIds : undefined;
    const itemId = 'itemId' in entry.operation ? entry.operation.itemId : entry.itemId;
    const ids = [entry.operation.id, itemId, ...(tagIds ?? [])];
    if (!ids.some((id) => id !== null && this.newIdsByOldId.has(id))) return entry;

    const operation = { ...entry.operation, id: this.resolveId(entry.operation.id) };
    if ('itemId' in operation) operation.itemId = this.resolveId(operation.itemId);
    if ('tagIds' in operation && tagIds) {
      operation.tagIds = [...new Set(tagIds.map((id) => this.resolveId(id)))];
    }
    return { ...entry, operation, itemId: entry.itemId && this.resolveId(entry.itemId) };
  }
}
