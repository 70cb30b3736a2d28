import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ErrorState,
  OnlineOnlyBanner,
  Screen,
  ScreenHeader,
  SearchField,
  SkeletonList,
} from '../../components';
import type { MainScreenProps } from '../../navigation/routes';
import { LimitedAddButton } from '../subscription/LimitedAddButton';
import { StaffList } from './StaffList';
import { useStaff } from './use-staff';

export function StaffScreen({ navigation }: MainScreenProps<'Staff'>): ReactElement {
  const { t } = useTranslation();
  const { data: users, error, isFetching, refetch } = useStaff();
  const [query, setQuery] = useState('');
  const screenHeader = <ScreenHeader title={t('staff.title')} />;

  if (!users) {
    return (
      <Screen header={screenHeader}>
        {isFetching ? (
          <SkeletonList />
        ) : (
          <ErrorState error={error} onRetry={() => void refetch()} />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      scrollable={false}
      header={
        <>
          <OnlineOnlyBanner />
          {screenHeader}
          {users.length > 1 && (
            <SearchField label={t('staff.search')} value={query} onChangeText={setQuery} />
          )}
        </>
      }
      footer={
        <LimitedAddButton
          label={t('staff.add')}
          limit="activeUserCount"
          usedCount={users.length}
          onPress={() => navigation.navigate('StaffEdit')}
        />
      }
    >
      <StaffList users={users} query={query} />
    </Screen>
  );
}
