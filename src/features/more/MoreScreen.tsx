import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectionBanner, ListRow, RowGroup, Screen, TabHeader } from '../../components';
import { useCurrentUser, useSyncStatus } from '../../context';
import { ChainMenu } from './ChainMenu';
import { ProfileCard } from './ProfileCard';
import { StoreMenu } from './StoreMenu';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  const unsentCount = useSyncStatus(
    (status) => status.queuedOperations.length + status.notices.length,
  );
  return (
    <Screen
      header={
        <>
          <ConnectionBanner />
          <TabHeader title={t('common.tabs.more')} />
        </>
      }
    >
      <ProfileCard />
      <StoreMenu />
      {role === 'admin' && <ChainMenu />}
      <RowGroup title={t('more.phoneGroup')}>
        <ListRow
          icon="settings-outline"
          title={t('settings.title')}
          subtitle={t('more.settingsHint')}
          onPress={() => navigation.navigate('Settings')}
        />
        <ListRow
          icon="cloud-upload-outline"
          title={t('syncStatus.title')}
          subtitle={
            unsentCount === 0
              ? t('syncStatus.emptyTitle')
              : t('more.unsentCount', { total: unsentCount })
          }
          onPress={() => navigation.navigate('Changes')}
        />
      </RowGroup>
    </Screen>
  );
}
