import { NetworkError } from '../../api/errors';
import type { Transport } from '../../api/transport';
import type { Photos } from '../../platform';
import { getOpId, type PhotoWrite } from '../queue/operation-kinds';
import type { OperationQueue } from '../queue/operation-queue';
import { findOperation, refuseOperation, removeOperations } from '../queue/queue-state';
import type { NoticeReason } from '../types';
import { isOperationRefusal } from './send-task';
import type { LoopTask } from './task-loop';

const UPLOAD_TIMEOUT_MS = 120_000;

interface PhotoUploadOptions {
  serverUrl: string;
  transport: Transport;
  photos: Photos;
  queue: OperationQueue;
  createId(): string;
}

function parseMediaUrl(responseText: string): string {
  const { url } = JSON.parse(responseText) as { url?: unknown };
  if (typeof url !== 'string') throw new NetworkError('The upload response has no "url".');
  return url;
}

/** Uploads a pending photo, and then queues the card update that refers to it. */
export function createPhotoUploadTask(options: PhotoUploadOptions): LoopTask {
  const { serverUrl, transport, photos, queue, createId } = options;

  function findPendingPhoto(): PhotoWrite | undefined {
    const { operations, heldOpIds } = queue.state;
    const entry = operations.find(
      (candidate) =>
        candidate.operation.type === 'setCardPhoto' && !heldOpIds.includes(getOpId(candidate)),
    );
    return entry?.operation as PhotoWrite | undefined;
  }

  function refusePhoto({ clientOpId }: PhotoWrite, reason: NoticeReason): Promise<void> {
    return queue.update((state) => refuseOperation(state, clientOpId, reason));
  }

  function queueCardUpdate({ clientOpId }: PhotoWrite, photoUrl: string): Promise<void> {
    queue.markSent(clientOpId);
    return queue.update((state) => {
      // A newer photo may have superseded this one, and the card's id may have been replaced.
      const entry = findOperation(state, clientOpId);
      if (!entry) return state;
      const { id } = entry.operation;
      const fields = { photoUrl };
      const operation = { type: 'updateCard', clientOpId: createId(), id, fields } as const;
      const { operations } = removeOperations(state, [clientOpId]);
      return { ...state, operations: [...operations, { ...entry, operation }] };
    });
  }

  return {
    isPending: () => findPendingPhoto() !== undefined,
    async runStep() {
      const photo = findPendingPhoto();
      if (!photo) return;
      const body = await photos.createUploadBody(photo.photoId);
      if (!body) return refusePhoto(photo, 'photo_missing');

      try {
        const url = `${serverUrl}/media?clientOpId=${encodeURIComponent(photo.clientOpId)}`;
        const request = { method: 'POST', headers: {}, body, timeoutMs: UPLOAD_TIMEOUT_MS };
        await queueCardUpdate(photo, parseMediaUrl(await transport(url, request)));
      } catch (error) {
        if (!isOperationRefusal(error)) throw error;
        await refusePhoto(photo, error.code);
      }
    },
  };
}
