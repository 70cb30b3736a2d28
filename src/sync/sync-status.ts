import { NetworkError } from '../api/errors';
import type { PullTask } from './network/pull-task';
import type { QueueState } from './queue/queue-state';
import type { SyncStatus } from './types';

interface StatusInput {
  pull: PullTask;
  queueState: QueueState;
  isConnected: boolean;
  isSyncing: boolean;
  /** Null when the latest request succeeded. */
  lastError: unknown;
}

function getPhase({ pull, isConnected, isSyncing, lastError }: StatusInput): SyncStatus['phase'] {
  if (pull.replica) return 'ready';
  const isWaitingToRetry = lastError !== null && !isSyncing;
  return !isConnected || isWaitingToRetry ? 'loadFailed' : 'loading';
}

export function getSyncStatus(input: StatusInput): SyncStatus {
  const { pull, queueState, isConnected, isSyncing, lastError } = input;
  return {
    phase: getPhase(input),
    loadProgress: pull.loadProgress,
    isOnline: isConnected && !(lastError instanceof NetworkError),
    isSyncing,
    lastSyncedAt: pull.lastSyncedAt,
    queuedOperations: queueState.operations,
    heldOpIds: queueState.heldOpIds,
    notices: queueState.notices,
  };
}
