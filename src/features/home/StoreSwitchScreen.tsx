import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Banner,
  ErrorBanner,
  OnlineOnlyBanner,
  Screen,
  ScreenHeader,
  SearchField,
} from '../../components';
import { LongList } from '../../components/LongList';
import { StoreCard } from './StoreCard';
import { useStoreSwitch } from './use-store-switch';

const MAX_STORES_WITHOUT_SEARCH = 6;

export function StoreSwitchScreen(): ReactElement {
  const { t } = useTranslation();
  const storeSwitch = useStoreSwitch();
  const { summaries, storeCount, query, setQuery, selectStore } = storeSwitch;

  const header = (
    <>
      <OnlineOnlyBanner />
      <ScreenHeader title={t('home.stores.title')} />
      {storeCount > MAX_STORES_WITHOUT_SEARCH && (
        <SearchField label={t('common.search')} value={query} onChangeText={setQuery} />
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
        emptyState={
          <AppText color="textSecondary" align="center">
            {t('common.noMatch')}
          </AppText>
        }
      />
    </Screen>
  );
}
