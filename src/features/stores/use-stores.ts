import type { Store } from '../../api/types';
import type { Option } from '../../components';
import { useShelfQuery } from '../../context';
import type { ShelfIndex } from '../../sync/shelf';

/** Sorts "Store 2" before "Store 10". */
export const compareNames = new Intl.Collator(undefined, { numeric: true }).compare;

function getSortedStores(shelf: ShelfIndex): Store[] {
  return [...shelf.data.stores.values()].sort((left, right) => compareNames(left.name, right.name));
}

/** The stores that the user may see, by name. */
export function useStores(): Store[] {
  return useShelfQuery(getSortedStores);
}

export function useStoreOptions(): Option<string>[] {
  return useStores().map(({ id, name }) => ({ value: id, label: name }));
}
