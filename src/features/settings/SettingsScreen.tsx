import { canManageStore } from '@shelfround/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, Screen, ScreenHeader } from '../../components';
import { useCurrentStore, useCurrentUser } from '../../context';
import type { MainScreenProps } from '../../navigation/routes';
import { SignOutButton } from '../auth/SignOutButton';
import { describeRemovalLead } from '../stores/RemovalLeadField';
import { AppearanceGroup } from './AppearanceGroup';
import { ReminderGroup } from './ReminderGroup';

export function SettingsScreen({ navigation }: MainScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const store = useCurrentStore();
  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />}>
      {canManageStore(user.role) && (
        <RowGroup title={store.name}>
          <ListRow
            icon="trash-outline"
            title={t('settings.criteria.title')}
            subtitle={describeRemovalLead(t, store.removalLeadDays)}
            onPress={() => navigation.navigate('RemovalCriteria')}
          />
        </RowGroup>
      )}
      <ReminderGroup />
      <AppearanceGroup />
      <RowGroup title={t('settings.accountGroup')}>
        <ListRow
          icon="key-outline"
          title={t('settings.password.title')}
          subtitle={user.email}
          maxSubtitleLines={1}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </RowGroup>
      <SignOutButton />
    </Screen>
  );
}
