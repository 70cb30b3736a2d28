import type { StoreApi } from 'zustand/vanilla';
import type { Card, Chain, Section, Store, Tag, Term, User, UserName } from '../api/types';
import type { Unsubscribe } from '../platform';
import type { Notice, Operation, QueuedOperation } from './operation-types';

export type * from './operation-types';

/** A zustand store without `setState`. `useStore` accepts it. */
export type ReadonlyStore<State> = Omit<StoreApi<State>, 'setState'>;

export interface RowTypes {
  stores: Store;
  sections: Section;
  users: UserName;
  cards: Card;
  tags: Tag;
  terms: Term;
}

export type TableName = keyof RowTypes;

export type Tables = { readonly [Name in TableName]: ReadonlyMap<string, RowTypes[Name]> };

/** The ids of added, changed and deleted rows. A deleted row is absent from its table. */
export type ChangedIds = { readonly [Name in TableName]: ReadonlySet<string> };

/** A `rows` change may have no ids, when only `chain` or `currentUser` changed. */
export type DataChange = { type: 'reset' } | ({ type: 'rows' } & ChangedIds);

/**
 * The server's rows with the queued operations applied. The maps keep their identity and change in
 * place; rows are immutable. A row that the server has not stored yet has `version` 0.
 *
 * A term's `tagIds` may name a tag whose deletion is still queued, and its `itemId` a card that has
 * not arrived yet. The `status` of an open term may be stale, so derive it with `getTermStatus`.
 */
export interface SyncData extends Tables {
  readonly currentUser: User;
  /** Throws until `SyncStatus.phase` has been `ready` once. */
  readonly chain: Chain;
  /** The open store. Throws until `SyncStatus.phase` has been `ready` once. */
  readonly store: Store;
  /** Increases with every change. */
  readonly revision: number;
  subscribe(listener: (change: DataChange) => void): Unsubscribe;
}

export interface LoadProgress {
  loadedRowCount: number;
  totalRowCount: number;
}

export interface SyncStatus {
  /** `loadFailed` retries by itself, and at once on `syncNow`. */
  phase: 'loading' | 'loadFailed' | 'ready';
  /** Set while a whole store downloads: the first load, a store switch or a cache reload. */
  loadProgress: LoadProgress | null;
  /** False without a network link, and after a request failed until one succeeds. */
  isOnline: boolean;
  isSyncing: boolean;
  lastSyncedAt: string | null;
  /** In sending order, held ones and pending photos included. */
  queuedOperations: readonly QueuedOperation[];
  /** The `clientOpId`s that `undo` still accepts. */
  heldOpIds: readonly string[];
  notices: readonly Notice[];
}

export interface EnqueueOptions {
  /** Delays sending by `UNDO_DELAY_MS`, so that `undo` can withdraw the operations. */
  hold?: boolean;
  /** The `clientOpId` of a notice that these operations correct. It is dismissed atomically. */
  replacesNotice?: string;
}

export interface SyncEngine {
  readonly status: ReadonlyStore<SyncStatus>;
  readonly data: SyncData;
  /** The device's time, corrected by the last known offset to the server's. */
  getNow(): Date;
  /**
   * Resolves when `operations` are persisted and visible in `data`. Ignores a `clientOpId` that is
   * queued or was just sent. Rejects with an `EnqueueError`, and then stores none of them.
   */
  enqueue(operations: Operation | readonly Operation[], options?: EnqueueOptions): Promise<void>;
  /** Withdraws the operations held together with `clientOpId`. False when they were released. */
  undo(clientOpId: string): Promise<boolean>;
  /** Returns the current id of a card, tag or term that may have been merged into another. */
  resolveId(id: string): string;
  dismissNotice(clientOpId: string): Promise<void>;
  /** Enqueues the notice's operation again, for its original store. Rejects like `enqueue`. */
  resendNotice(clientOpId: string): Promise<void>;
  /** Sends and syncs without waiting for a backoff. Resolves after the attempt; never rejects. */
  syncNow(): Promise<void>;
}

export const UNDO_DELAY_MS = 4_000;

/** The subset of SignalR's `HubConnection` that the app uses. */
export interface HubConnection {
  start(): Promise<void>;
  stop(): Promise<void>;
  invoke(methodName: string, argument: string): Promise<unknown>;
  on(methodName: string, listener: () => void): void;
  onclose(listener: () => void): void;
}

export type CreateHubConnection = (
  url: string,
  getAccessToken: () => Promise<string>,
) => HubConnection;
