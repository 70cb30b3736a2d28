import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError, NetworkError } from '../api/errors';
import { getErrorMessage } from '../i18n/error-message';
import { Banner } from './Banner';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function NoPermissionState(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="lock-closed-outline"
      tone="neutral"
      title={t('common.noPermission.title')}
      message={t('common.noPermission.message')}
    />
  );
}

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

/** Stands in for content that failed to load, as offline, no permission or a general error. */
export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  if (error instanceof ApiError && error.code === 'forbidden') return <NoPermissionState />;

  const isOffline = error instanceof NetworkError;
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone={isOffline ? 'neutral' : 'warning'}
      title={t(isOffline ? 'common.needsConnection.title' : 'common.loadFailed')}
      message={isOffline ? t('common.needsConnection.message') : getErrorMessage(t, error)}
    >
      <Button variant="outline" icon="refresh" label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

/** Shows why a save failed. Renders nothing when `error` is null or undefined. */
export function ErrorBanner({ error }: { error: unknown }): ReactElement | null {
  const { t } = useTranslation();
  return error ? <Banner tone="danger" message={getErrorMessage(t, error)} /> : null;
}
