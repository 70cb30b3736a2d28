import { searchItems } from '@shelfround/domain';
import { useState } from 'react';
import type { Store } from '../../api/types';
import { useStores } from './use-stores';

const MAX_STORES_WITHOUT_SEARCH = 6;

export interface StoreSearch {
  storeCount: number;
  /** False when the list is too short to need a search field. */
  isSearchable: boolean;
  /** The stores whose name matches `query`, by name. */
  matches: Store[];
  query: string;
  setQuery(query: string): void;
}

export function useStoreSearch(): StoreSearch {
  const stores = useStores();
  const [query, setQuery] = useState('');
  return {
    storeCount: stores.length,
    isSearchable: stores.length > MAX_STORES_WITHOUT_SEARCH,
    matches: searchItems(stores, query, ({ name }) => name),
    query,
    setQuery,
  };
}
