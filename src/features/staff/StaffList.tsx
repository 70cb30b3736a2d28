import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { User } from '../../api/types';
import { CardSegment, EmptyState, GroupHeader, LongList } from '../../components';
import { useStores } from '../stores/use-stores';
import { getStaffRows, groupStaff, type StaffListRow } from './staff-list';
import { StaffRow } from './StaffRow';

interface StaffListProps {
  users: readonly User[];
  query: string;
}

export function StaffList({ users, query }: StaffListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stores = useStores();
  const groups = useMemo(() => groupStaff(users, stores), [users, stores]);
  const rows = useMemo(() => getStaffRows(groups, query), [groups, query]);

  function renderRow(row: StaffListRow): ReactElement {
    if (row.type === 'header') {
      return <GroupHeader title={row.store?.name ?? t('staff.wholeChain')} count={row.userCount} />;
    }
    const { user } = row;
    return (
      <CardSegment isFirst={row.isFirst} isLast={row.isLast}>
        <StaffRow user={user} onPress={() => navigation.navigate('StaffEdit', { user })} />
      </CardSegment>
    );
  }

  return (
    <LongList
      items={rows}
      scrollKey={query}
      emptyState={
        <EmptyState
          icon="search-outline"
          tone="neutral"
          title={t('staff.noMatch')}
          message={t('staff.noMatchHint')}
        />
      }
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={({ item }) => renderRow(item)}
      ListFooterComponent={
        users.length === 1 ? (
          <EmptyState
            icon="people-outline"
            title={t('staff.emptyTitle')}
            message={t('staff.emptyMessage')}
          />
        ) : null
      }
    />
  );
}
