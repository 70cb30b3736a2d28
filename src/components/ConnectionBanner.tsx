import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline, useSyncStatus } from '../context';
import { Banner } from './Banner';

/** For screens that work offline: shows refused changes, or else that the phone is offline. */
export function ConnectionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const queuedCount = useSyncStatus((status) => status.queuedOperations.length);
  const noticeCount = useSyncStatus((status) => status.notices.length);
  const openChanges = (): void => navigation.navigate('Changes');

  if (noticeCount > 0) {
    const message = t('syncStatus.refusedBanner', { count: noticeCount });
    return <Banner tone="danger" message={message} onPress={openChanges} />;
  }
  if (isOnline) return null;

  const message =
    queuedCount === 0
      ? t('syncStatus.offline')
      : t('syncStatus.offlineWithChanges', { count: queuedCount });
  return <Banner icon="cloud-offline-outline" message={message} onPress={openChanges} />;
}

/** For screens that need the server: says so while the phone is offline. */
export function OnlineOnlyBanner(): ReactElement | null {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  const message = t('common.needsConnection.banner');
  return <Banner tone="warning" icon="cloud-offline-outline" message={message} />;
}
