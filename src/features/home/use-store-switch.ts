import { getSearchTokens, matchesSearchTokens, normalizeSearchText } from '@shelfround/domain';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { getResponseData } from '../../api/get-response-data';
import type { Store } from '../../api/types';
import { useLeaveScreen } from '../../components';
import { useClient, useCurrentStore, useIsOnline, useShelfQuery } from '../../context';
import type { Counters, ShelfIndex } from '../../sync/shelf';

export interface StoreSummary {
  store: Store;
  /** Undefined until the server has answered. */
  counters: Counters | undefined;
  isCurrent: boolean;
  isOpening: boolean;
}

interface StoreSwitch {
  /** The stores that match `query`, by name. */
  summaries: StoreSummary[];
  storeCount: number;
  query: string;
  setQuery(query: string): void;
  selectStore(storeId: string): void;
  switchError: unknown;
  hasCountersFailed: boolean;
  reloadCounters(): void;
}

function selectStores({ data }: ShelfIndex): Store[] {
  const collator = new Intl.Collator(undefined, { numeric: true });
  return [...data.stores.values()].sort((left, right) => collator.compare(left.name, right.name));
}

export function useStoreSwitch(): StoreSwitch {
  const client = useClient();
  const leaveScreen = useLeaveScreen();
  const isOnline = useIsOnline();
  const currentStoreId = useCurrentStore().id;
  const stores = useShelfQuery(selectStores);
  const currentCounters = useShelfQuery((shelf) => shelf.getCounters());
  const [query, setQuery] = useState('');

  const countersQuery = useQuery({
    queryKey: ['storeCounters'],
    queryFn: () => getResponseData(client.api.GET('/stores/counters')),
    select: (response) => new Map(response.stores.map((entry) => [entry.storeId, entry])),
    enabled: isOnline,
  });
  const switchMutation = useMutation({
    mutationFn: (storeId: string) => client.switchStore(storeId),
  });

  const tokens = getSearchTokens(query);
  const summaries = stores
    .filter(({ name }) => matchesSearchTokens(normalizeSearchText(name), tokens))
    .map((store) => {
      const isCurrent = store.id === currentStoreId;
      return {
        store,
        isCurrent,
        // The open store's counters include unsent changes, and so agree with Home.
        counters: isCurrent ? currentCounters : countersQuery.data?.get(store.id),
        isOpening: switchMutation.isPending && switchMutation.variables === store.id,
      };
    });

  return {
    summaries,
    storeCount: stores.length,
    query,
    setQuery,
    selectStore(storeId) {
      if (switchMutation.isPending) return;
      if (storeId === currentStoreId) leaveScreen();
      else switchMutation.mutate(storeId, { onSuccess: leaveScreen });
    },
    switchError: switchMutation.error,
    hasCountersFailed: isOnline && countersQuery.isError,
    reloadCounters: () => void countersQuery.refetch(),
  };
}
