import type { TFunction } from 'i18next';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Store, User } from '../../api/types';
import {
  CardSegment,
  getTimeZoneCity,
  GroupHeader,
  ListRow,
  LongList,
  OnlineOnlyBanner,
  Screen,
  ScreenHeader,
  SearchField,
} from '../../components';
import { useChain } from '../../context';
import { joinDetails } from '../../i18n/format-text';
import type { MainScreenProps } from '../../navigation/routes';
import { useStaff } from '../staff/use-staff';
import { LimitedAddButton } from '../subscription/LimitedAddButton';
import { NoStoreMatchState } from './NoStoreMatchState';
import { describeRemovalLead } from './RemovalLeadField';
import { useStoreSearch } from './use-store-search';

function describeStore(t: TFunction, store: Store, users: User[] | undefined): string {
  const count = users?.filter(({ storeId }) => storeId === store.id).length;
  const details = joinDetails([
    count !== undefined && t('more.userCount', { count }),
    getTimeZoneCity(store.timezone),
  ]);
  return `${details}\n${describeRemovalLead(t, store.removalLeadDays)}`;
}

export function StoresScreen({ navigation }: MainScreenProps<'Stores'>): ReactElement {
  const { t } = useTranslation();
  const chain = useChain();
  const { storeCount, isSearchable, matches, query, setQuery } = useStoreSearch();
  const users = useStaff().data;

  return (
    <Screen
      scrollable={false}
      header={
        <>
          <OnlineOnlyBanner />
          <ScreenHeader title={t('stores.title')} />
          {isSearchable && (
            <SearchField label={t('stores.search')} value={query} onChangeText={setQuery} />
          )}
        </>
      }
      footer={
        <LimitedAddButton
          label={t('stores.add')}
          limit="storeCount"
          usedCount={storeCount}
          onPress={() => navigation.navigate('StoreEdit')}
        />
      }
    >
      <LongList
        items={matches}
        scrollKey={query}
        keyExtractor={(store) => store.id}
        emptyState={<NoStoreMatchState />}
        renderItem={({ item: store, index }) => (
          <>
            {index === 0 && <GroupHeader title={chain.name} count={matches.length} />}
            <CardSegment isFirst={index === 0} isLast={index === matches.length - 1}>
              <ListRow
                icon="storefront-outline"
                title={store.name}
                subtitle={describeStore(t, store, users)}
                onPress={() => navigation.navigate('StoreEdit', { store })}
              />
            </CardSegment>
          </>
        )}
      />
    </Screen>
  );
}
