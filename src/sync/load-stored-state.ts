import type { User } from '../api/types';
import type { CrashReporter, KeyValueStorage } from '../platform';
import { deleteCache, loadCache, type LoadedCache } from './cache/cache-storage';
import type { QueueState } from './queue/queue-state';
import { loadQueueState } from './queue/queue-storage';

export interface StoredState {
  cache: LoadedCache | null;
  queueState: QueueState;
}

/** Deletes a cache that is corrupt, of another format, or not for `user` to see. */
export async function loadStoredState(
  storage: KeyValueStorage,
  crashReporter: CrashReporter,
  user: User,
): Promise<StoredState> {
  const [queueState, cache] = await Promise.all([
    loadQueueState(storage, crashReporter, user.id),
    loadCache(storage, user).catch((error: unknown) => {
      crashReporter.recordError(error);
      return null;
    }),
  ]);

  if (!cache)
    await deleteCache(storage).catch((error: unknown) => crashReporter.recordError(error));

  // A cache that a colleague has saved since is newer than this user's journal.
  if (cache?.info.userId === user.id) cache.replica.applyJournal(queueState.journal);
  return { cache, queueState };
}
