import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  ErrorBanner,
  LongList,
  OnlineOnlyBanner,
  Screen,
  ScreenHeader,
  SearchField,
} from '../../components';
import { NoStoreMatchState } from '../stores/NoStoreMatchState';
import { useStoreSearch } from '../stores/use-store-search';
import { StoreCard } from './StoreCard';
import { useStoreSwitch } from './use-store-switch';

export function StoreSwitchScreen(): ReactElement {
  const { t } = useTranslation();
  const { isSearchable, matches, query, setQuery } = useStoreSearch();
  const storeSwitch = useStoreSwitch(matches);
  const { summaries, selectStore } = storeSwitch;

  const header = (
    <>
      <OnlineOnlyBanner />
      <ScreenHeader title={t('home.stores.title')} />
      {isSearchable && (
        <SearchField label={t('stores.search')} value={query} onChangeText={setQuery} />
      )}
      <ErrorBanner error={storeSwitch.switchError} />
      {storeSwitch.hasCountersFailed && (
        <Banner
          tone="warning"
          icon="refresh"
          message={t('home.stores.countersFailed')}
          onPress={storeSwitch.reloadCounters}
        />
      )}
    </>
  );

  return (
    <Screen header={header} scrollable={false}>
      <LongList
        items={summaries}
        scrollKey={query}
        keyExtractor={({ store }) => store.id}
        renderItem={({ item }) => (
          <StoreCard {...item} onPress={() => selectStore(item.store.id)} />
        )}
        emptyState={<NoStoreMatchState />}
      />
    </Screen>
  );
}
