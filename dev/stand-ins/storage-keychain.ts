import type { Keychain, KeyValueStorage } from '../../src/platform';
import { createMemoryStorage } from './memory-storage';

/** An unencrypted keychain that keeps its secrets in `storage`. */
export function createStorageKeychain(storage: KeyValueStorage = createMemoryStorage()): Keychain {
  return {
    getSecret: (key) => storage.getItem(key),
    setSecret: (key, value) => storage.setItem(key, value),
    removeSecret: (key) => storage.removeItem(key),
  };
}
