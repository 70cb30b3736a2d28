import { isRefusal, type ApiError } from '../../api/errors';
import type { ApiClient } from '../../api/types';
import { getOpId, getTableName } from '../queue/operation-kinds';
import type { OperationQueue } from '../queue/operation-queue';
import { getHead, refuseOperation } from '../queue/queue-state';
import type { QueuedOperation } from '../types';
import { acknowledgeOperation } from './acknowledge-operation';
import type { PullTask } from './pull-task';
import { sendOperation } from './send-operation';
import type { LoopTask } from './task-loop';

/** A 401 concerns the session, so the operation waits for the user to sign in again. */
export function isOperationRefusal(error: unknown): error is ApiError {
  return isRefusal(error) && error.status !== 401;
}

/** Sends the head of the queue. */
export function createSendTask(api: ApiClient, queue: OperationQueue, pull: PullTask): LoopTask {
  function getSendableHead(): QueuedOperation | undefined {
    const head = getHead(queue.state);
    return head && !queue.state.heldOpIds.includes(getOpId(head)) ? head : undefined;
  }

  async function send(entry: QueuedOperation): Promise<void> {
    const { operation } = entry;
    const { id, row } = await sendOperation(api, entry);
    const { replica } = pull;
    const table = getTableName(operation);
    if (id !== operation.id) replica?.deleteRow(table, operation.id);
    if (row) replica?.setRow(table, row);
    else replica?.deleteRow(table, id);
    await acknowledgeOperation(queue, replica, operation, id);
  }

  return {
    isPending: () => getSendableHead() !== undefined,
    async runStep() {
      const entry = getSendableHead();
      if (!entry) return;
      // A response holds one row of possibly several, and a failed request may have been applied.
      pull.requestSync();
      try {
        await send(entry);
      } catch (error) {
        if (!isOperationRefusal(error)) throw error;
        await queue.update((state) => refuseOperation(state, getOpId(entry), error.code));
      }
    },
  };
}
