import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { AppText, Button, EmptyState, ProgressBar, Screen } from '../../components';
import type { SyncEngine } from '../../sync/types';
import { SignOutButton } from '../auth/SignOutButton';

/** Shown until the store's data is on the phone for the first time. */
export function StoreLoadingScreen({ engine }: { engine: SyncEngine }): ReactElement {
  const { t } = useTranslation();
  const { phase, loadProgress, isSyncing } = useStore(engine.status);

  if (phase === 'loadFailed') {
    return (
      <Screen footer={<SignOutButton />}>
        <EmptyState
          icon="cloud-offline-outline"
          tone="neutral"
          title={t('syncStatus.loadFailedTitle')}
          message={t('errors.network')}
        >
          <Button
            label={t('common.retry')}
            loading={isSyncing}
            onPress={() => void engine.syncNow()}
          />
        </EmptyState>
      </Screen>
    );
  }

  const loaded = loadProgress?.loadedRowCount ?? 0;
  const total = loadProgress?.totalRowCount ?? 0;
  return (
    <Screen>
      <EmptyState
        icon="storefront-outline"
        title={t('syncStatus.loadingTitle')}
        message={t('syncStatus.loadingMessage')}
      >
        <ProgressBar label={t('common.loading')} fraction={total > 0 ? loaded / total : 0} />
        <AppText variant="caption" color="textSecondary" align="center">
          {total > 0 ? t('syncStatus.loadingProgress', { loaded, total }) : t('common.loading')}
        </AppText>
      </EmptyState>
    </Screen>
  );
}
