import type { CancelTimer, Clock } from '../../api/clock';
import type { KeyValueStorage } from '../../platform';
import type { OperationQueue } from '../queue/operation-queue';
import { dropJournalEntries } from '../queue/queue-state';
import { createSerialRunner } from '../serial-runner';
import { createCacheSnapshot, deleteCache, writeManifest } from './cache-storage';
import type { LoadedCache } from './cache-storage';
import type { Replica } from './replica';

export const SAVE_DELAY_MS = 1_000;
export const SAVE_DELAY_AFTER_FAILURE_MS = 5 * 60_000;

interface CacheWriterOptions {
  storage: KeyValueStorage;
  clock: Clock;
  queue: OperationQueue;
  /** The replica that storage already holds. */
  storedReplica: Replica | null;
  getCache(): LoadedCache | null;
}

/** Saves the replica in an order that leaves cache and queue consistent after any interruption. */
export class CacheWriter {
  private readonly options: CacheWriterOptions;
  private readonly runSerially = createSerialRunner();
  private storedReplica: Replica | null;
  private cancelTimer: CancelTimer | null = null;
  private hasFailed = false;
  private isClosed = false;

  constructor(options: CacheWriterOptions) {
    this.options = options;
    this.storedReplica = options.storedReplica;
  }

  scheduleSave(): void {
    if (this.isClosed) return;
    const delayMs = this.hasFailed ? SAVE_DELAY_AFTER_FAILURE_MS : SAVE_DELAY_MS;
    this.cancelTimer ??= this.options.clock.startTimer(() => void this.flush(), delayMs);
  }

  /** Runs a scheduled save now and waits for running ones. Never rejects. */
  flush(): Promise<void> {
    const isScheduled = this.cancelTimer !== null;
    this.cancelTimer?.();
    this.cancelTimer = null;
    return this.runSerially(async () => {
      if (isScheduled) await this.saveOrEvict();
    });
  }

  close(): Promise<void> {
    this.isClosed = true;
    return this.flush();
  }

  /** For a full disk: the server can restore the cache but not the queue. A later save retries. */
  freeSpace(): Promise<void> {
    this.hasFailed = true;
    this.scheduleSave();
    return this.evict();
  }

  /** Deletes the stored cache. The next save writes every shard. */
  evict(): Promise<void> {
    this.storedReplica = null;
    return deleteCache(this.options.storage);
  }

  private async saveOrEvict(): Promise<void> {
    try {
      await this.save();
      this.hasFailed = false;
    } catch {
      await this.freeSpace().catch(() => undefined);
      void this.options.queue.update((state) => dropJournalEntries(state, state.journal));
    }
  }

  private async save(): Promise<void> {
    const { storage, queue, getCache } = this.options;
    const cache = getCache();
    if (!cache) return;

    const isRewrite = cache.replica !== this.storedReplica;
    const snapshot = createCacheSnapshot(cache.replica, cache.info, isRewrite ? 'all' : 'changed');
    const { journal } = queue.state;
    this.storedReplica = cache.replica;

    // The stored queue must not hold an operation whose effect the stored rows already show.
    await queue.persist();
    if (isRewrite) await deleteCache(storage);
    await storage.setMany(snapshot.shardEntries);
    // A journal that outlived the new cursor could bring back a row that was deleted before it.
    void queue.update((state) => dropJournalEntries(state, journal));
    await queue.persist();
    // A queue write on a full disk may have evicted the shards in the meantime.
    if (this.storedReplica === cache.replica) await writeManifest(storage, snapshot);
  }
}
