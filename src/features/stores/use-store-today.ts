import { getStoreToday, type IsoDate } from '@shelfround/domain';
import { useOpenStore, useShelfQuery } from '../../context';

/** The date in the time zone of the store `storeId`, or of the open store when it is null. */
export function useStoreToday(storeId: string | null): IsoDate {
  const { engine } = useOpenStore();
  return useShelfQuery((shelf) => {
    const store = storeId === null ? undefined : shelf.data.stores.get(storeId);
    return store ? getStoreToday(engine.getNow(), store.timezone) : shelf.today;
  });
}
