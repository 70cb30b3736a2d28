import { createStore, del, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';
import type { KeyValueStorage } from '../../src/platform';

export function createIndexedDbStorage(databaseName: string): KeyValueStorage {
  const store = createStore(databaseName, 'values');
  return {
    getItem: async (key) => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    removeItem: (key) => del(key, store),
    async getMany(requestedKeys) {
      const values = await getMany<string | undefined>(requestedKeys, store);
      return Object.fromEntries(requestedKeys.map((key, index) => [key, values[index] ?? null]));
    },
    setMany: (entries) => setMany(Object.entries(entries), store),
    removeMany: (removedKeys) => delMany(removedKeys, store),
    getAllKeys: () => keys<string>(store),
  };
}
