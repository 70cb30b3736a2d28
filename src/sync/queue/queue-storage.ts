import type { User } from '../../api/types';
import type { CrashReporter, KeyValueStorage } from '../../platform';
import { canSeeStore } from '../store-access';
import type { Notice } from '../types';
import { getOpId } from './operation-kinds';
import type { OperationQueue } from './operation-queue';
import { getBatch } from './queue-batch';
import { parseQueue } from './queue-format';
import { EMPTY_QUEUE_STATE, getHead, type QueueState } from './queue-state';

const KEY_PREFIX = 'queue/';

export function getQueueKey(userId: string): string {
  return KEY_PREFIX + userId;
}

/** Keeps a copy of a queue that is not fully readable, since the next write replaces it. */
export async function loadQueueState(
  storage: KeyValueStorage,
  crashReporter: CrashReporter,
  userId: string,
): Promise<QueueState> {
  const text = await storage.getItem(getQueueKey(userId));
  if (text === null) return EMPTY_QUEUE_STATE;

  const queue = parseQueue(text);
  if (!queue?.isComplete) {
    crashReporter.recordError(new Error('The stored queue has malformed entries.'));
    await storage.setItem(`malformed-queue/${userId}`, text).catch(() => undefined);
  }
  return queue?.state ?? EMPTY_QUEUE_STATE;
}

function convertToNotices(state: QueueState): Notice[] {
  // Operations are sent in order, so only these can have reached the server.
  const sentEntries = [getHead(state), ...getBatch(state)];
  const notices = state.operations.map((entry): Notice => {
    const reason = sentEntries.includes(entry) ? 'outcome_unknown' : 'session_expired';
    return { ...entry, reason };
  });
  return [...state.notices, ...notices];
}

/**
 * Turns the queues that colleagues left on this phone into notices for `user`. A queue for a store
 * that `user` may not see, or one that is not fully readable, keeps waiting for its owner.
 */
export async function adoptColleagueQueues(
  storage: KeyValueStorage,
  queue: OperationQueue,
  user: User,
): Promise<void> {
  const keys = (await storage.getAllKeys()).filter(
    (key) => key.startsWith(KEY_PREFIX) && key !== getQueueKey(user.id),
  );
  for (const key of keys) {
    const colleagueQueue = parseQueue((await storage.getItem(key)) ?? '');
    if (!colleagueQueue?.isComplete) continue;
    const notices = convertToNotices(colleagueQueue.state);
    if (!notices.every(({ storeId }) => canSeeStore(user, colleagueQueue.chainId, storeId)))
      continue;

    // An interrupted adoption has already copied the notices.
    const knownOpIds = new Set(queue.state.notices.map(getOpId));
    const newNotices = notices.filter((notice) => !knownOpIds.has(getOpId(notice)));
    await queue.commit((state) => ({ ...state, notices: [...state.notices, ...newNotices] }));
    await storage.removeItem(key);
  }
}
