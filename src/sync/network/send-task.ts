import { isRefusal, type ApiError } from '../../api/errors';
import type { ApiClient } from '../../api/types';
import { getOpId } from '../queue/operation-kinds';
import type { OperationQueue } from '../queue/operation-queue';
import { getBatch, selectNextBatch, type TermEntry } from '../queue/queue-batch';
import { getHead, refuseOperation } from '../queue/queue-state';
import type { QueuedOperation } from '../types';
import { acknowledgeOperations } from './acknowledge-operations';
import type { PullTask } from './pull-task';
import { sendBatch, sendOperation } from './send-operation';
import type { LoopTask } from './task-loop';

/** A 401 concerns the session, so the operation waits for the user to sign in again. */
export function isOperationRefusal(error: unknown): error is ApiError {
  return isRefusal(error) && error.status !== 401;
}

/**
 * Sends the head of the queue, or a batch of term writes. A batch starts only right after a successful
 * request, so a dead network or an expired session usually leaves one outcome unknown, not many.
 */
export function createSendTask(api: ApiClient, queue: OperationQueue, pull: PullTask): LoopTask {
  function getSendableHead(): QueuedOperation | undefined {
    const head = getHead(queue.state);
    return head && !queue.state.heldOpIds.includes(getOpId(head)) ? head : undefined;
  }

  /** If the storage is full, no batch starts, and the operations go one at a time. */
  async function startNextBatch(): Promise<void> {
    const batchOpIds = selectNextBatch(queue.state).map(getOpId);
    if (batchOpIds.length < 2) return;
    await queue.commit((state) => ({ ...state, batchOpIds })).catch(() => undefined);
  }

  /** Returns false if the server refused `head`. */
  async function processHead(head: QueuedOperation): Promise<boolean> {
    try {
      const result = await sendOperation(api, head);
      await acknowledgeOperations(queue, pull.replica, [result]);
      return true;
    } catch (error) {
      if (!isOperationRefusal(error)) throw error;
      await queue.update((state) => refuseOperation(state, getOpId(head), error.code));
      return false;
    }
  }

  /**
   * Returns false if the server refused an entry, which is then sent alone to get its own answer.
   * After any other failure the whole batch is repeated: the answer to one entry could include the
   * effect of those behind it.
   */
  async function processBatch(batch: TermEntry[]): Promise<boolean> {
    const results = await sendBatch(api, batch).catch((error: unknown) => {
      if (!isOperationRefusal(error)) throw error;
      return [];
    });
    await acknowledgeOperations(queue, pull.replica, results);
    if (results.length === batch.length) return true;
    await queue.update((state) => ({ ...state, batchOpIds: [] }));
    return false;
  }

  return {
    isPending: () => getSendableHead() !== undefined,
    async runStep() {
      const head = getSendableHead();
      if (!head) return;
      // A response holds one row of possibly several, and a failed request may have been applied.
      pull.requestSync();
      const batch = getBatch(queue.state);
      const isAccepted = await (batch.length > 0 ? processBatch(batch) : processHead(head));
      if (isAccepted) await startNextBatch();
    },
  };
}
