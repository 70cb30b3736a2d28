import type { Clock } from '../../api/clock';
import { ApiError, NetworkError } from '../../api/errors';
import { getResponseData } from '../../api/get-response-data';
import type { ApiClient, SyncPage, User } from '../../api/types';
import type { LoadedCache } from '../cache/cache-storage';
import { TABLE_NAMES } from '../cache/changed-ids';
import { Replica } from '../cache/replica';
import type { OperationQueue } from '../queue/operation-queue';
import { affectsStore, getOpId, getTableName } from '../queue/operation-kinds';
import { getLeadingEntries } from '../queue/queue-batch';
import { resolveIds } from '../queue/queue-state';
import type { LoadProgress, QueuedOperation } from '../types';
import { acknowledgeOperations } from './acknowledge-operations';
import type { WriteResult } from './send-operation';
import type { LoopTask } from './task-loop';

const PRUNE_INTERVAL_MS = 3_600_000;

/** A download of a whole store. It fills a new replica while the current one stays on screen. */
interface Load {
  /** Undefined lets the server choose the user's store. */
  storeId: string | undefined;
  replica: Replica | null;
  progress: LoadProgress;
}

interface PullTaskOptions {
  api: ApiClient;
  clock: Clock;
  queue: OperationQueue;
  user: User;
  cache: LoadedCache | null;
  onChange(): void;
  /** The user may no longer see the current store. */
  onStoreLost(): void;
}

function createLoad(storeId: string | undefined): Load {
  return { storeId, replica: null, progress: { loadedRowCount: 0, totalRowCount: 0 } };
}

/** Fetches `/sync` one page at a time, and owns the replica. */
export class PullTask implements LoopTask {
  replica: Replica | null;
  user: User;
  lastSyncedAt: string | null;
  clockOffsetMs: number;
  private readonly options: PullTaskOptions;
  private load: Load | null;
  private isSyncRequested = true;
  private lastPruneTime = 0;

  constructor(options: PullTaskOptions) {
    this.options = options;
    this.user = options.user;
    this.replica = options.cache?.replica ?? null;
    this.lastSyncedAt = options.cache?.info.lastSyncedAt ?? null;
    this.clockOffsetMs = options.cache?.info.clockOffsetMs ?? 0;
    this.load = this.replica ? null : createLoad(undefined);
  }

  get loadProgress(): LoadProgress | null {
    return this.load?.progress ?? null;
  }

  getNow(): Date {
    return new Date(this.options.clock.getTime() + this.clockOffsetMs);
  }

  requestSync(): void {
    this.isSyncRequested = true;
  }

  selectStore(storeId: string): void {
    this.load = storeId === this.replica?.header.storeId ? null : createLoad(storeId);
    this.isSyncRequested = true;
  }

  /** Does nothing when a later switch has replaced the one to `storeId`. */
  cancelSwitch(storeId: string): void {
    if (this.load?.storeId === storeId && this.replica)
      this.selectStore(this.replica.header.storeId);
  }

  isPending(): boolean {
    return this.isSyncRequested || this.load !== null;
  }

  async runStep(): Promise<void> {
    const { load } = this;
    const header = (load ? load.replica : this.replica)?.header;
    const storeId = header?.storeId ?? load?.storeId;
    const pending = getLeadingEntries(this.options.queue.state);

    // A request that arrives during the fetch sets the flag again and causes one more sync.
    this.isSyncRequested = false;
    try {
      const page = await this.fetchPage(storeId, header?.cursor, pending.map(getOpId));
      // `selectStore` may have made the page obsolete.
      if (load === this.load) await this.applyPage(page, pending);
    } catch (error) {
      this.isSyncRequested = true;
      if (load === this.load) this.recover(error, storeId);
    }
    this.options.onChange();
  }

  private async fetchPage(storeId?: string, since?: string, pendingOpId?: string[]) {
    const params = { query: { storeId, since, pendingOpId } };
    const page = await getResponseData(this.options.api.GET('/sync', { params }));
    if (typeof page?.cursor !== 'string') throw new NetworkError('The page has no "cursor".');
    return page;
  }

  /** Starts the load that answers `error`, or throws it. */
  private recover(error: unknown, storeId: string | undefined): void {
    if (!(error instanceof ApiError)) throw error;

    const isCurrentStore = !this.replica || storeId === this.replica.header.storeId;
    if (error.code === 'cursor_invalid') {
      this.load = createLoad(storeId);
    } else if (error.code === 'not_found' && storeId !== undefined && isCurrentStore) {
      this.load = createLoad(undefined);
      this.replica = null;
      this.options.onStoreLost();
    } else {
      throw error;
    }
  }

  private async applyPage(page: SyncPage, pending: QueuedOperation[]): Promise<void> {
    const { queue, clock } = this.options;
    this.clockOffsetMs = Date.parse(page.serverTime) - clock.getTime();
    if (JSON.stringify(page.currentUser) !== JSON.stringify(this.user))
      this.user = page.currentUser;

    if (this.load) this.advanceLoad(this.load, page);
    else this.replica?.applyPage(page);
    if (this.load) return;

    if (page.hasMore) this.isSyncRequested = true;
    else this.finishSync(page);

    // The rows and the acknowledgement reach the screen together, so nothing is counted twice.
    const results = pending.flatMap((entry) => this.findResult(page, entry) ?? []);
    const writes = [acknowledgeOperations(queue, this.replica, results)];
    const merges = page.deleted.terms.filter(({ mergedIntoId }) => mergedIntoId !== null);
    for (const { id, mergedIntoId } of merges) queue.replacements.add(id, mergedIntoId as string);
    if (merges.length > 0) {
      writes.push(queue.update((state) => resolveIds(state, queue.replacements)));
    }
    await Promise.all(writes);
  }

  /** Another store's row is not on the page, so its operation stays queued and is sent again. */
  private findResult(page: SyncPage, entry: QueuedOperation): WriteResult | undefined {
    const id = page.pendingOpResultIds[getOpId(entry)];
    if (id === undefined || !affectsStore(entry, page.storeId)) return undefined;
    const table = getTableName(entry.operation);
    return { entry, id, row: this.replica?.tables[table].get(id) ?? null };
  }

  private advanceLoad(load: Load, page: SyncPage): void {
    const { chain, storeId, cursor } = page;
    load.replica ??= new Replica({ chain, storeId, cursor });
    load.replica.applyPage(page);

    const loadedRowCount = TABLE_NAMES.reduce(
      (rowCount, name) => rowCount + page[name].length,
      load.progress.loadedRowCount,
    );
    load.progress = { loadedRowCount, totalRowCount: loadedRowCount + page.remainingRowCount };
    if (page.hasMore) return;

    // A database restore may have undone a merge, and then the old id is valid again.
    const { tables } = load.replica;
    this.options.queue.replacements.forgetExisting(
      (id) => (tables.terms.get(id) ?? tables.cards.get(id) ?? tables.tags.get(id)) !== undefined,
    );
    this.replica = load.replica;
    this.load = null;
  }

  private finishSync(page: SyncPage): void {
    this.lastSyncedAt = page.serverTime;
    const now = new Date(page.serverTime);
    if (now.getTime() - this.lastPruneTime < PRUNE_INTERVAL_MS) return;
    this.lastPruneTime = now.getTime();
    this.replica?.pruneClosedTerms(now);
  }
}
