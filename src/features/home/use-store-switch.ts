import { useMutation } from '@tanstack/react-query';
import { getResponseData } from '../../api/get-response-data';
import type { Store } from '../../api/types';
import { useLeaveScreen, useServerQuery } from '../../components';
import { useClient, useCurrentStore, useIsOnline, useShelfQuery } from '../../context';
import type { Counters } from '../../sync/shelf';

export interface StoreSummary {
  store: Store;
  /** Undefined until the server has answered. */
  counters: Counters | undefined;
  isCurrent: boolean;
  isOpening: boolean;
}

interface StoreSwitch {
  summaries: StoreSummary[];
  selectStore(storeId: string): void;
  switchError: unknown;
  hasCountersFailed: boolean;
  reloadCounters(): void;
}

export function useStoreSwitch(stores: readonly Store[]): StoreSwitch {
  const client = useClient();
  const leaveScreen = useLeaveScreen();
  const isOnline = useIsOnline();
  const currentStoreId = useCurrentStore().id;
  const currentCounters = useShelfQuery((shelf) => shelf.getCounters());

  const countersQuery = useServerQuery(['storeCounters'], async () => {
    const response = await getResponseData(client.api.GET('/stores/counters'));
    return new Map(response.stores.map((counters) => [counters.storeId, counters]));
  });
  const switchMutation = useMutation({
    mutationFn: (storeId: string) => client.switchStore(storeId),
  });

  const summaries = stores.map((store) => {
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
