import type { TFunction } from 'i18next';
import { ApiError, NetworkError } from '../api/errors';
import { EnqueueError } from '../sync/enqueue-error';
import type { NoticeReason } from '../sync/types';

export function getReasonMessage(t: TFunction, reason: NoticeReason): string {
  // A newer server may send a code that this build does not know.
  return t(`errors.${reason}`, { defaultValue: t('errors.unknown') });
}

/** Returns what to tell the user about `error`. It never includes a code or the error's text. */
export function getErrorMessage(t: TFunction, error: unknown): string {
  if (error instanceof NetworkError) return t('errors.network');
  if (error instanceof EnqueueError) return t(`errors.${error.code}`);
  if (error instanceof ApiError) return getReasonMessage(t, error.code);
  return t('errors.unknown');
}
