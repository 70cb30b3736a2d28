import type { KeyValueStorage } from '../../src/platform';

/** Approximates the size of Android's CursorWindow, beyond which AsyncStorage cannot read a row. */
const MAX_VALUE_BYTES = 2 * 1024 * 1024;

export interface MemoryStorage extends KeyValueStorage {
  /** The stored data. Pass it to another instance to simulate a restart. */
  values: Map<string, string>;
  /** Simulates a full disk: a write that grows the total length beyond `maxLength` rejects. */
  setCapacity(maxLength: number): void;
  /** Runs `hook` before each key is written or removed. An exception rejects that write. */
  setWriteHook(hook: ((key: string) => void) | null): void;
}

export function createMemoryStorage(values = new Map<string, string>()): MemoryStorage {
  const encoder = new TextEncoder();
  let capacity = Infinity;
  let writeHook: ((key: string) => void) | null = null;

  function getTotalLength(): number {
    return [...values.values()].reduce((total, value) => total + value.length, 0);
  }

  function writeValue(key: string, value: string): void {
    writeHook?.(key);
    if (encoder.encode(value).length > MAX_VALUE_BYTES) {
      throw new Error(`The value of key "${key}" exceeds ${MAX_VALUE_BYTES} bytes.`);
    }
    const addedLength = value.length - (values.get(key)?.length ?? 0);
    if (addedLength > 0 && getTotalLength() + addedLength > capacity) {
      throw new Error(`Cannot write key "${key}": the storage capacity of ${capacity} is reached.`);
    }
    values.set(key, value);
  }

  function removeValue(key: string): void {
    writeHook?.(key);
    values.delete(key);
  }

  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => writeValue(key, value),
    removeItem: async (key) => removeValue(key),
    getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null])),
    async setMany(entries) {
      for (const [key, value] of Object.entries(entries)) writeValue(key, value);
    },
    removeMany: async (keys) => keys.forEach(removeValue),
    getAllKeys: async () => [...values.keys()],
    setCapacity(maxLength) {
      capacity = maxLength;
    },
    setWriteHook(hook) {
      writeHook = hook;
    },
  };
}
