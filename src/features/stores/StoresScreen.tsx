import { getSearchTokens, matchesSearchTokens, normalizeSearchText } from '@shelfround/domain';
import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Store } from '../../api/types';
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
import { LimitedAddButton } from '../subscription/LimitedAddButton';
import { describeRemovalLead } from './RemovalLeadField';
import { useStores } from './use-stores';

const MAX_STORES_WITHOUT_SEARCH = 8;

function describeStore(t: TFunction, { timezone, removalLeadDays }: Store): string {
  return [timezone.replace(/_/g, ' '), describeRemovalLead(t, removalLeadDays)].join('\n');
}

export function StoresScreen({ navigation }: MainScreenProps<'Stores'>): ReactElement {
  const { t } = useTranslation();
  const chain = useChain();
  const stores = useStores();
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
                subtitle={describeStore(t, store)}
                onPress={() => navigation.navigate('StoreEdit', { store })}
              />
            </CardSegment>
          </>
        )}
      />
    </Screen>
  );
}
