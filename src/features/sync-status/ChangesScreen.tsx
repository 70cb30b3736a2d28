import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Banner,
  Button,
  CardSegment,
  EmptyState,
  GroupHeader,
  Screen,
  ScreenHeader,
} from '../../components';
import { useCurrentStore, useOpenStore, useShowToast, useSyncStatus } from '../../context';
import { useFormatter } from '../../i18n/use-formatter';
import { NoticeCard } from './NoticeCard';
import { OperationRow } from './OperationRow';

/** Lists refused changes with their reasons, and the changes that are waiting to be sent. */
export function ChangesScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useFormatter();
  const { engine } = useOpenStore();
  const showToast = useShowToast();
  const { timezone } = useCurrentStore();
  const { notices, queuedOperations, isOnline, isSyncing, lastSyncedAt } = useSyncStatus(
    (status) => status,
  );
  const queuedCount = queuedOperations.length;

  async function sendChanges(): Promise<void> {
    await engine.syncNow();
    if (!engine.status.getState().isOnline) showToast({ message: t('errors.network') });
  }

  const listHeader = (
    <>
      {notices.length > 0 && (
        <GroupHeader title={t('syncStatus.refusedGroup')} count={notices.length} />
      )}
      {notices.map((notice) => (
        <NoticeCard key={notice.operation.clientOpId} notice={notice} />
      ))}
      {queuedCount > 0 && <GroupHeader title={t('syncStatus.unsentGroup')} count={queuedCount} />}
    </>
  );

  return (
    <Screen
      scrollable={false}
      header={
        <>
          {!isOnline && <Banner icon="cloud-offline-outline" message={t('syncStatus.offline')} />}
          <ScreenHeader title={t('syncStatus.title')} />
        </>
      }
      footer={
        <>
          {lastSyncedAt !== null && (
            <AppText variant="caption" color="textSecondary" align="center">
              {t('syncStatus.lastSynced', { time: formatInstant(lastSyncedAt, timezone) })}
            </AppText>
          )}
          {queuedCount > 0 && (
            <Button
              label={t('syncStatus.sendNow')}
              loading={isSyncing}
              onPress={() => void sendChanges()}
            />
          )}
        </>
      }
    >
      {notices.length + queuedCount === 0 ? (
        <EmptyState
          icon="cloud-done-outline"
          title={t('syncStatus.emptyTitle')}
          message={t('syncStatus.emptyMessage')}
        />
      ) : (
        <FlashList
          data={queuedOperations}
          keyExtractor={(entry) => entry.operation.clientOpId}
          ListHeaderComponent={listHeader}
          renderItem={({ item, index }) => (
            <CardSegment isFirst={index === 0} isLast={index === queuedCount - 1}>
              <OperationRow entry={item} />
            </CardSegment>
          )}
        />
      )}
    </Screen>
  );
}
