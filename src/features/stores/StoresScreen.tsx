import { getSearchTokens, matchesSearchTokens, normalizeSearchText } from '@shelfround/domain';
import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Store, User } from '../../api/types';
import {
  CardSegment,
  EmptyState,
  GroupHeader,
  ListRow,
  OnlineOnlyBanner,
  Screen,
  ScreenHeader,
  SearchField,
} from '../../components';
import { LongList } from '../../components/LongList';
import { useChain } from '../../context';
import type { MainScreenProps } from '../../navigation/routes';
import { useStaff } from '../staff/use-staff';
import { LimitedAddButton } from '../subscription/LimitedAddButton';
import { describeRemovalLead } from './RemovalLeadField';
import { useStores } from './use-stores';

const MAX_STORES_WITHOUT_SEARCH = 8;

function describeStore(t: TFunction, store: Store, users: User[] | undefined): string {
  const count = users?.filter(({ storeId }) => storeId === store.id).length;
  const userCount = count === undefined ? '' : `${t('more.userCount', { count })} · `;
  const timeZone = store.timezone.replace(/_/g, ' ');
  return `${userCount}${timeZone}\n${describeRemovalLead(t, store.removalLeadDays)}`;
}

export function StoresScreen({ navigation }: MainScreenProps<'Stores'>): ReactElement {
  const { t } = useTranslation();
  const chain = useChain();
  const stores = useStores();
  const users = useStaff().data;
  const [query, setQuery] = useState('');
  const tokens = getSearchTokens(query);
  const matches = stores.filter(({ name }) =>
    matchesSearchTokens(normalizeSearchText(name), tokens),
  );

  return (
    <Screen
      scrollable={false}
      header={
        <>
          <OnlineOnlyBanner />
          <ScreenHeader title={t('stores.title')} />
          {stores.length > MAX_STORES_WITHOUT_SEARCH && (
            <SearchField label={t('stores.search')} value={query} onChangeText={setQuery} />
          )}
        </>
      }
      footer={
        <LimitedAddButton
          label={t('stores.add')}
          limit="storeCount"
          usedCount={stores.length}
          onPress={() => navigation.navigate('StoreEdit')}
        />
      }
    >
      <LongList
        items={matches}
        scrollKey={query}
        keyExtractor={(store) => store.id}
        emptyState={
          <EmptyState
            icon="search-outline"
            title={t('stores.noMatch')}
            message={t('stores.noMatchHint')}
          />
        }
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
