/** Persistent string storage. Android cannot read a value over about 2 MB. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  /** Rejects when the disk is full. */
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  /** The result has every requested key; a missing value is null. */
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Not atomic: after a crash, any subset of `entries` may be stored. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}
