import { getStoreToday, type IsoDate } from '@shelfround/domain';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import type { AppStateMonitor } from '../platform';
import { ShelfIndex } from '../sync/shelf';
import type { SyncEngine } from '../sync/types';
import { OpenStoreContext, type OpenStore } from './open-store';
import { useHideToast, usePlatform } from './services';

const DATE_CHECK_INTERVAL_MS = 15_000;

function getToday(engine: SyncEngine): IsoDate {
  return getStoreToday(engine.getNow(), engine.data.store.timezone);
}

/** Keeps `shelf` on the store's current date until the returned function is called. */
function trackToday({ engine, shelf }: OpenStore, appState: AppStateMonitor): () => void {
  function updateToday(): void {
    if (engine.status.getState().phase === 'ready') shelf.setToday(getToday(engine));
  }
  const timer = setInterval(updateToday, DATE_CHECK_INTERVAL_MS);
  const subscriptions = [appState.subscribe(updateToday), engine.data.subscribe(updateToday)];
  return () => {
    clearInterval(timer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}

// Each screen shows its own offline state and retry button, so requests fail at once.
function createQueryClient(): QueryClient {
  const options = { networkMode: 'always', retry: false } as const;
  return new QueryClient({
    // The cache is cleared with the session, so its queries need no expiry timers.
    defaultOptions: {
      queries: { ...options, gcTime: Infinity },
      mutations: { ...options, gcTime: 0 },
    },
  });
}

interface OpenStoreProviderProps {
  engine: SyncEngine;
  children: ReactNode;
}

/** Provides the read model and a query cache, both of which end with the user's session. */
export function OpenStoreProvider({
  engine,
  children,
}: OpenStoreProviderProps): ReactElement | null {
  const { appState } = usePlatform();
  const hideToast = useHideToast();
  const [queryClient] = useState(createQueryClient);
  const [openStore] = useState(() => ({
    engine,
    shelf: new ShelfIndex(engine.data, getToday(engine)),
  }));

  useEffect(() => {
    const stopTracking = trackToday(openStore, appState);
    return () => {
      stopTracking();
      openStore.shelf.dispose();
      queryClient.clear();
    };
  }, [openStore, appState, queryClient]);

  // A toast names this store's items, and its actions open this session's screens.
  useEffect(() => hideToast, [hideToast]);

  return (
    <OpenStoreContext value={openStore}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </OpenStoreContext>
  );
}
