import type { ProblemCode } from '@shelfround/domain';
import type { FastifyRequest } from 'fastify';
import pLimit from 'p-limit';
import { ProblemError } from '../problem-error';
import { readUpload } from './read-upload';

/** A queue holds the bytes of at most this many files of the maximum size. */
export const MAX_BUFFERED_FILE_COUNT = 10;

const RETRY_AFTER_SECONDS = 10;

export interface UploadQueueOptions {
  maxFileBytes: number;
  tooLargeCode: ProblemCode;
  /** The number of files that are processed at a time. */
  concurrency: number;
}

/** Receives the file of `request`, and passes it to `processFile` when a slot is free. */
export type EnqueueUpload = <Result>(
  request: FastifyRequest,
  processFile: (file: Buffer) => Promise<Result>,
) => Promise<Result>;

/** Bounds a route's memory. An upload that does not fit is refused before its body is read. */
export function createUploadQueue({
  maxFileBytes,
  tooLargeCode,
  concurrency,
}: UploadQueueOptions): EnqueueUpload {
  const runLimited = pLimit(concurrency);
  let availableBytes = MAX_BUFFERED_FILE_COUNT * maxFileBytes;

  return async (request, processFile) => {
    const contentLength = Number(request.headers['content-length'] ?? Infinity);
    const reservedBytes = Math.min(contentLength, maxFileBytes);
    if (reservedBytes > availableBytes) {
      throw new ProblemError(
        'service_unavailable',
        `The upload queue has no room for ${reservedBytes} bytes`,
        RETRY_AFTER_SECONDS,
      );
    }

    availableBytes -= reservedBytes;
    try {
      const file = await readUpload(request, maxFileBytes, tooLargeCode);
      return await runLimited(() => processFile(file));
    } finally {
      availableBytes += reservedBytes;
    }
  };
}
