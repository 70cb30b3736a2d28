import type { User } from '../../api/types';
import type { KeyValueStorage } from '../../platform';
import { canSeeStore } from '../store-access';
import { TABLE_NAMES } from './changed-ids';
import { Replica, type ReplicaHeader } from './replica';

/** Increase it when a row type, a codec or a shard count changes. Old caches are then reloaded. */
const FORMAT_VERSION = 1;
const KEY_PREFIX = 'cache/';
const MANIFEST_KEY = `${KEY_PREFIX}manifest`;

export interface CacheInfo {
  /** The user who saved the cache. */
  userId: string;
  clockOffsetMs: number;
  lastSyncedAt: string | null;
}

/** Holds the cursor, so it is written after the shards and deleted before them. */
interface Manifest extends CacheInfo {
  formatVersion: number;
  header: ReplicaHeader;
  shardNames: string[];
}

export interface LoadedCache {
  replica: Replica;
  info: CacheInfo;
}

export interface CacheSnapshot {
  shardEntries: Record<string, string>;
  manifestText: string;
}

export function createCacheSnapshot(
  replica: Replica,
  info: CacheInfo,
  selection: 'all' | 'changed',
): CacheSnapshot {
  const tables = TABLE_NAMES.map((name) => replica.tables[name]);
  const shards = tables.flatMap((table) => table.serializeShards(selection));
  const manifest: Manifest = {
    ...info,
    formatVersion: FORMAT_VERSION,
    header: replica.header,
    shardNames: tables.flatMap((table) => table.getNonEmptyShardNames()),
  };
  return {
    shardEntries: Object.fromEntries(shards.map(([name, text]) => [KEY_PREFIX + name, text])),
    manifestText: JSON.stringify(manifest),
  };
}

export function writeManifest(storage: KeyValueStorage, snapshot: CacheSnapshot): Promise<void> {
  return storage.setItem(MANIFEST_KEY, snapshot.manifestText);
}

export async function deleteCache(storage: KeyValueStorage): Promise<void> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  if (keys.length === 0) return;
  await storage.removeItem(MANIFEST_KEY);
  await storage.removeMany(keys);
}

async function readReplica(storage: KeyValueStorage, manifest: Manifest): Promise<Replica> {
  const replica = new Replica(manifest.header);
  // An interrupted save may have added shards that the manifest does not list yet.
  const allShardNames = TABLE_NAMES.flatMap((name) => replica.tables[name].getShardNames());
  const texts = await storage.getMany(allShardNames.map((name) => KEY_PREFIX + name));
  const getText = (shardName: string) => texts[KEY_PREFIX + shardName] ?? null;

  const missingName = manifest.shardNames.find((name) => getText(name) === null);
  if (missingName) throw new Error(`The cache shard "${missingName}" is missing.`);
  replica.loadShards(getText);
  if (!replica.tables.stores.get(manifest.header.storeId)) {
    throw new Error(`The cache lacks its store "${manifest.header.storeId}".`);
  }
  return replica;
}

/** Returns null unless there is a cache that `user` may see. Rejects when it is corrupt. */
export async function loadCache(storage: KeyValueStorage, user: User): Promise<LoadedCache | null> {
  const manifestText = await storage.getItem(MANIFEST_KEY);
  if (manifestText === null) return null;

  const manifest = JSON.parse(manifestText) as Manifest;
  if (manifest.formatVersion !== FORMAT_VERSION) return null;
  const { chain, storeId } = manifest.header;
  if (!canSeeStore(user, chain.id, storeId)) return null;

  const replica = await readReplica(storage, manifest);
  replica.tables.stores.forEach(({ id }) => {
    if (!canSeeStore(user, chain.id, id)) replica.deleteRow('stores', id);
  });
  return { replica, info: manifest };
}
