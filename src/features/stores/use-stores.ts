import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { Store } from '../../api/types';
import type { Option } from '../../components';
import { useShelfQuery } from '../../context';
import type { ShelfIndex } from '../../sync/shelf';

/** Sorts "Store 2" before "Store 10". */
export const compareNames = new Intl.Collator(undefined, { numeric: true }).compare;

/** The stores that the user may see, by name. The array changes only when a store does. */
export function useStores(): Store[] {
  const stores = useShelfQuery(useShallow((shelf: ShelfIndex) => [...shelf.data.stores.values()]));
  return useMemo(
    () => [...stores].sort((left, right) => compareNames(left.name, right.name)),
    [stores],
  );
}

export function useStoreOptions(): Option<string>[] {
  return useStores().map(({ id, name }) => ({ value: id, label: name }));
}
