import type { IsoDate } from '@shelfround/domain';
import { createContext, useContext, useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { Card, Chain, Store, User } from '../api/types';
import type { ShelfIndex } from '../sync/shelf';
import type { SyncEngine, SyncStatus } from '../sync/types';

/** What exists while a signed-in user has a store's data loaded. */
export interface OpenStore {
  engine: SyncEngine;
  shelf: ShelfIndex;
}

export const OpenStoreContext = createContext<OpenStore | null>(null);

export function useOpenStore(): OpenStore {
  const openStore = useContext(OpenStoreContext);
  if (!openStore) throw new Error('useOpenStore was called outside OpenStoreContext.');
  return openStore;
}

export function useSyncStatus<Value>(select: (status: SyncStatus) => Value): Value {
  return useStore(useOpenStore().engine.status, select);
}

export function useIsOnline(): boolean {
  return useSyncStatus((status) => status.isOnline);
}

type ShelfQuery<Result> = (shelf: ShelfIndex) => Result;

function memoizeByRevision<Result>(shelf: ShelfIndex, query: ShelfQuery<Result>): () => Result {
  let cached: { revision: number; result: Result } | undefined;
  return () => {
    const revision = shelf.getRevision();
    if (cached?.revision !== revision) cached = { revision, result: query(shelf) };
    return cached.result;
  };
}

/**
 * Returns the result of `query`, and renders again when it changes. The query runs once per
 * revision and function identity, so keep a costly one stable with `useCallback`.
 */
export function useShelfQuery<Result>(query: ShelfQuery<Result>): Result {
  const { shelf } = useOpenStore();
  const getResult = useMemo(() => memoizeByRevision(shelf, query), [shelf, query]);
  return useSyncExternalStore(shelf.subscribe, getResult);
}

/** The date in the open store's time zone. It changes at that store's midnight. */
export function useToday(): IsoDate {
  return useShelfQuery((shelf) => shelf.today);
}

export function useCurrentUser(): User {
  return useShelfQuery((shelf) => shelf.data.currentUser);
}

export function useCurrentStore(): Store {
  return useShelfQuery((shelf) => shelf.data.store);
}

export function useChain(): Chain {
  return useShelfQuery((shelf) => shelf.data.chain);
}

/** Follows a merge into another card. Undefined when the card was deleted or refused. */
export function useCard(cardId: string | undefined): Card | undefined {
  const { engine } = useOpenStore();
  return useShelfQuery(({ data }) => data.cards.get(engine.resolveId(cardId ?? '')));
}
