import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { ApiError, NetworkError } from '../api/errors';
import { createApiClient, type Transport } from '../api/transport';
import type { User } from '../api/types';
import type { AppClientDependencies } from '../auth/types';
import type { Unsubscribe } from '../platform';
import { CacheWriter } from './cache/cache-writer';
import type { StoredState } from './load-stored-state';
import { HubClient } from './network/hub-client';
import { createPhotoUploadTask } from './network/photo-upload-task';
import { PullTask } from './network/pull-task';
import { createSendTask } from './network/send-task';
import { TaskLoop } from './network/task-loop';
import { OperationQueue } from './queue/operation-queue';
import { adoptColleagueQueues } from './queue/queue-storage';
import { UserActions } from './queue/user-actions';
import { getSyncStatus } from './sync-status';
import type { SyncEngine, SyncStatus } from './types';
import { OptimisticView } from './view/optimistic-view';

export interface SyncEngineOptions extends AppClientDependencies, StoredState {
  user: User;
  /** Authorized as `user`. */
  transport: Transport;
  getAccessToken(): Promise<string>;
  onUserChange(user: User): void;
}

/** Connects one signed-in user's queue, replica, view, request loops and hub. */
export class SessionSyncEngine implements SyncEngine {
  readonly status: StoreApi<SyncStatus>;
  readonly data: OptimisticView;
  private readonly options: SyncEngineOptions;
  private readonly queue: OperationQueue;
  private readonly pull: PullTask;
  private readonly actions: UserActions;
  private readonly cacheWriter: CacheWriter;
  private readonly syncLoop: TaskLoop;
  private readonly photoLoop: TaskLoop;
  private readonly hub: HubClient;
  private subscriptions: Unsubscribe[] = [];
  private isRunning = false;
  /** The failure of the latest request in the sync loop. */
  private lastError: unknown = null;

  constructor(options: SyncEngineOptions) {
    const { serverUrl, transport, storage, photos, clock, createId, user, cache } = options;
    const { getNow } = this;
    const api = createApiClient(serverUrl, async (url, request) => {
      const text = await transport(url, request);
      this.lastError = null;
      return text;
    });
    const queue = new OperationQueue({
      storage,
      photos,
      user,
      initialState: options.queueState,
      evictCache: () => this.cacheWriter.freeSpace(),
    });

    this.options = options;
    this.queue = queue;
    this.data = new OptimisticView({ user, getNow, getPhotoUri: (id) => photos.getUri(id) });
    this.actions = new UserActions({ queue, view: this.data, clock, getNow, createId });
    this.pull = new PullTask({
      api,
      clock,
      queue,
      user,
      cache,
      onChange: () => this.handleSyncedPage(),
      onStoreLost: () => void this.cacheWriter.evict().catch(() => undefined),
    });
    this.cacheWriter = new CacheWriter({
      storage,
      clock,
      queue,
      storedReplica: cache?.replica ?? null,
      getCache: () => {
        const { replica, clockOffsetMs, lastSyncedAt } = this.pull;
        return replica && { replica, info: { userId: user.id, clockOffsetMs, lastSyncedAt } };
      },
    });

    const canRun = () => this.isRunning && options.network.isConnected();
    this.syncLoop = new TaskLoop({
      clock,
      tasks: [createSendTask(api, queue, this.pull), this.pull],
      canRun,
      onError: (error) => {
        this.lastError = error;
        this.reportUnexpectedError(error);
      },
      onRunningChange: () => this.publish(),
    });
    this.photoLoop = new TaskLoop({
      clock,
      tasks: [createPhotoUploadTask({ serverUrl, transport, photos, queue, createId })],
      canRun,
      onError: (error) => this.reportUnexpectedError(error),
    });
    this.hub = new HubClient({
      clock,
      createConnection: () =>
        options.createHubConnection(`${serverUrl}/hub`, options.getAccessToken),
      onSignal: () => {
        this.pull.requestSync();
        void this.syncLoop.wake();
      },
      onConnected: () => void this.syncNow(),
    });
    this.status = createStore(() => this.getStatus());
  }

  readonly getNow = (): Date => this.pull.getNow();

  readonly enqueue: SyncEngine['enqueue'] = (operations, options = {}) =>
    this.actions.enqueue([operations].flat(), options);

  readonly undo = (clientOpId: string): Promise<boolean> => this.actions.undo(clientOpId);

  readonly resolveId = (id: string): string => this.actions.resolveId(id);

  readonly dismissNotice = (clientOpId: string): Promise<void> =>
    this.actions.dismissNotice(clientOpId);

  readonly resendNotice = (clientOpId: string): Promise<void> =>
    this.actions.resendNotice(clientOpId);

  readonly syncNow = async (): Promise<void> => {
    this.pull.requestSync();
    void this.photoLoop.retryNow();
    await this.syncLoop.retryNow();
  };

  async start(): Promise<void> {
    const { storage, network, appState, user } = this.options;
    await adoptColleagueQueues(storage, this.queue, user).catch((error: unknown) =>
      this.reportUnexpectedError(error),
    );

    this.isRunning = true;
    this.subscriptions = [
      this.queue.subscribe(() => this.handleQueueChange()),
      network.subscribe(() => this.handleDeviceChange()),
      appState.subscribe(() => this.handleDeviceChange()),
    ];
    this.publish();
    void this.syncNow();
  }

  /** Resolves when the queue and the cache are saved. */
  async stop(): Promise<void> {
    this.isRunning = false;
    for (const unsubscribe of this.subscriptions) unsubscribe();
    this.syncLoop.stop();
    this.photoLoop.stop();
    this.hub.setStoreId(null);
    await this.actions.releaseHeldOperations();
    await this.cacheWriter.close();
    await this.queue.close();
  }

  /** Tries once to send everything, held operations and photos included. */
  async sendQueue(): Promise<void> {
    await this.actions.releaseHeldOperations();
    if (this.queue.state.operations.length === 0) return;
    await Promise.all([this.syncLoop.retryNow(), this.photoLoop.retryNow()]);
    await this.syncLoop.wake();
  }

  discardOperations(): Promise<void> {
    return this.queue.commit((state) => ({ ...state, operations: [], heldOpIds: [] }));
  }

  async switchStore(storeId: string): Promise<void> {
    this.pull.selectStore(storeId);
    await this.syncLoop.retryNow();
    if (this.data.store.id === storeId) return;

    const error = this.lastError ?? new NetworkError(`The store "${storeId}" was not loaded.`);
    this.pull.cancelSwitch(storeId);
    this.publish();
    void this.syncLoop.retryNow();
    throw error;
  }

  private handleQueueChange(): void {
    if (this.queue.state.journal.length > 0) this.cacheWriter.scheduleSave();
    this.publish();
    void this.syncLoop.wake();
    void this.photoLoop.wake();
  }

  private handleSyncedPage(): void {
    if (!this.isRunning) return;
    this.options.onUserChange(this.pull.user);
    if (!this.pull.loadProgress) this.cacheWriter.scheduleSave();
    this.publish();
  }

  private handleDeviceChange(): void {
    if (!this.options.appState.isForeground()) {
      void this.actions.releaseHeldOperations();
      void this.cacheWriter.flush();
    }
    this.publish();
    void this.syncNow();
  }

  private reportUnexpectedError(error: unknown): void {
    if (error instanceof ApiError || error instanceof NetworkError) return;
    this.options.crashReporter.recordError(error);
  }

  /** Brings the view, the status and the hub in line with the replica and the queue. */
  private publish(): void {
    if (!this.isRunning) return;
    const { network, appState } = this.options;
    const { replica, user } = this.pull;
    if (replica) this.data.refresh(replica, this.queue.state.operations, user);

    const status = this.getStatus();
    if (!shallow(status, this.status.getState())) this.status.setState(status);

    const isActive = network.isConnected() && appState.isForeground();
    this.hub.setStoreId(isActive && replica ? replica.header.storeId : null);
  }

  private getStatus(): SyncStatus {
    return getSyncStatus({
      pull: this.pull,
      queueState: this.queue.state,
      isConnected: this.options.network.isConnected(),
      isSyncing: this.syncLoop.isRunning,
      lastError: this.lastError,
    });
  }
}
