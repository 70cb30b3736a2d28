import type { User } from '../../api/types';
import type { KeyValueStorage, Photos, Unsubscribe } from '../../platform';
import { createEmitter } from '../../platform/listeners';
import { EnqueueError } from '../enqueue-error';
import { createSerialRunner } from '../serial-runner';
import { IdReplacements } from './id-replacements';
import { serializeQueue } from './queue-format';
import { dropJournalEntries, getPhotoIds, type QueueState } from './queue-state';
import { getQueueKey } from './queue-storage';

/** About 3,000 operations. Android cannot read back a value over about 2 MB. */
const MAX_QUEUE_LENGTH = 1_200_000;
const SENT_OP_ID_LIMIT = 1_000;

type Transform = (state: QueueState) => QueueState;

interface OperationQueueOptions {
  storage: KeyValueStorage;
  photos: Photos;
  user: User;
  initialState: QueueState;
  /** Frees disk space after a failed write. */
  evictCache(): Promise<void>;
}

/** One user's operations and notices, persisted as one value so that each change is atomic. */
export class OperationQueue {
  state: QueueState;
  readonly replacements = new IdReplacements();
  private readonly options: OperationQueueOptions;
  private readonly emitter = createEmitter<void>();
  private readonly runSerially = createSerialRunner();
  private readonly sentOpIds = new Set<string>();
  private storedPhotoIds: string[];
  private hasUnsavedChanges = false;
  private isClosed = false;

  constructor(options: OperationQueueOptions) {
    this.options = options;
    this.state = options.initialState;
    this.storedPhotoIds = getPhotoIds(this.state);
  }

  subscribe(listener: () => void): Unsubscribe {
    return this.emitter.subscribe(listener);
  }

  /** For the user's actions: writes first, and changes nothing when that fails. */
  commit(transform: Transform): Promise<void> {
    return this.runSerially(async () => {
      try {
        await this.write(transform);
      } catch (error) {
        throw new EnqueueError('storage_full', null, { cause: error });
      }
      // `update` may have changed the state during the write, so the transform runs again.
      this.setState(transform(this.state));
    });
  }

  /**
   * For the server's answers: changes the state at once and then writes. A failed write is repeated
   * with the next one; if it is lost, the server ignores the operation that is sent again.
   */
  async update(transform: Transform): Promise<void> {
    const state = transform(this.state);
    if (state === this.state) return;
    this.hasUnsavedChanges = true;
    this.setState(state);
    await this.persist().catch(() => undefined);
  }

  /** Resolves once every earlier `update` is stored. */
  persist(): Promise<void> {
    return this.runSerially(async () => {
      if (!this.hasUnsavedChanges) return;
      this.hasUnsavedChanges = false;
      try {
        await this.write((state) => state);
      } catch (error) {
        this.hasUnsavedChanges = true;
        throw error;
      }
    });
  }

  /** Ends all writing, since a late response must not overwrite the next session's queue. */
  async close(): Promise<void> {
    await this.persist().catch(() => undefined);
    this.isClosed = true;
  }

  releaseHeldOperations(): void {
    if (this.state.heldOpIds.length > 0) this.setState({ ...this.state, heldOpIds: [] });
  }

  markSent(clientOpId: string): void {
    this.sentOpIds.add(clientOpId);
    const [oldestOpId = ''] = this.sentOpIds;
    if (this.sentOpIds.size > SENT_OP_ID_LIMIT) this.sentOpIds.delete(oldestOpId);
  }

  wasSentRecently(clientOpId: string): boolean {
    return this.sentOpIds.has(clientOpId);
  }

  private setState(state: QueueState): void {
    this.state = state;
    this.emitter.emit();
  }

  private async write(transform: Transform): Promise<void> {
    if (this.isClosed) throw new Error('The queue is closed.');
    const { storage, user, evictCache } = this.options;
    const key = getQueueKey(user.id);
    const state = transform(this.state);
    const text = serializeQueue(user.chainId, state);
    if (text.length > MAX_QUEUE_LENGTH && state.operations.length > this.state.operations.length) {
      throw new Error(`The queue's length ${text.length} exceeds ${MAX_QUEUE_LENGTH}.`);
    }

    try {
      await storage.setItem(key, text);
    } catch {
      await evictCache();
      await storage.setItem(
        key,
        serializeQueue(user.chainId, dropJournalEntries(state, state.journal)),
      );
    }
    this.deleteUnusedPhotos(getPhotoIds(state));
  }

  private deleteUnusedPhotos(photoIds: string[]): void {
    for (const photoId of this.storedPhotoIds) {
      if (!photoIds.includes(photoId)) {
        this.options.photos.deletePhoto(photoId).catch(() => undefined);
      }
    }
    this.storedPhotoIds = photoIds;
  }
}
