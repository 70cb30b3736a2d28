import type { Queryable } from '../db/database';
import { listVersions } from '../services/versions';
import { Groups } from './groups';
import type { HubConnection } from './hub-connection';

/** The connections that have joined each store, and the last version signalled to them. */
export class StoreGroups {
  private readonly groups = new Groups<HubConnection>();
  private readonly signalledVersions = new Map<string, number>();

  constructor(private readonly db: Queryable) {}

  async join(storeId: string, connection: HubConnection): Promise<void> {
    const [counter] = await listVersions(this.db, [storeId]);
    // The socket may have closed during the query.
    if (!counter || !connection.isOpen) return;
    if (!this.groups.hasMembers(storeId)) this.signalledVersions.set(storeId, counter.version);
    this.groups.add(storeId, connection);
  }

  leave(storeId: string, connection: HubConnection): void {
    this.groups.remove(storeId, connection);
    if (!this.groups.hasMembers(storeId)) this.signalledVersions.delete(storeId);
  }

  leaveAll(connection: HubConnection): void {
    for (const storeId of this.groups.getNamesOf(connection)) this.leave(storeId, connection);
  }

  signal(storeId: string, version: number): void {
    if (!this.groups.hasMembers(storeId)) return;
    this.signalledVersions.set(storeId, version);
    for (const connection of this.groups.getMembers(storeId)) {
      connection.sendEvent('termChanged', [{ storeId }]);
    }
  }

  signalAll(): void {
    for (const [storeId, version] of this.signalledVersions) this.signal(storeId, version);
  }

  /** Covers a process that died between the commit of a term write and its notification. */
  async signalMissedVersions(): Promise<void> {
    if (this.signalledVersions.size === 0) return;
    const counters = await listVersions(this.db, [...this.signalledVersions.keys()]);
    for (const { scopeId, version } of counters) {
      if (version > (this.signalledVersions.get(scopeId) ?? version)) this.signal(scopeId, version);
    }
  }
}
