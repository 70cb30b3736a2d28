import type { TermRefusalCode } from '@shelfround/domain';

export type EnqueueErrorCode = TermRefusalCode | 'card_in_use' | 'storage_full';

/** None of the operations passed to `enqueue` was stored. */
export class EnqueueError extends Error {
  override readonly name = 'EnqueueError';
  readonly code: EnqueueErrorCode;
  /** The refused operation. Null for `storage_full`. */
  readonly clientOpId: string | null;

  constructor(code: EnqueueErrorCode, clientOpId: string | null, options?: ErrorOptions) {
    super(`The operations were not enqueued: code "${code}".`, options);
    this.code = code;
    this.clientOpId = clientOpId;
  }
}
