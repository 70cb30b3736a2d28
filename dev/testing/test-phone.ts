import { v4 as createUuid } from 'uuid';
import type { Fetch } from '../../src/api/types';
import { createAppClient } from '../../src/auth/app-client';
import type { AppClient } from '../../src/auth/types';
import type { CreateHubConnection, SyncEngine, SyncStatus } from '../../src/sync/types';
import { createMemoryAppState } from '../stand-ins/memory-app-state';
import { createMemoryNetwork } from '../stand-ins/memory-network';
import { createMemoryPhotos } from '../stand-ins/memory-photos';
import { createMemoryStorage } from '../stand-ins/memory-storage';
import { createStorageKeychain } from '../stand-ins/storage-keychain';
import { createManualClock } from './manual-clock';

export interface PhoneConnection {
  serverUrl: string;
  fetch: Fetch;
  createHubConnection: CreateHubConnection;
}

/** Replaces one request's handling. `forward` sends it to the server. */
export type Interceptor = (
  request: { route: string; signal: RequestInit['signal'] },
  forward: () => Promise<Response>,
) => Promise<Response>;

export function waitForAbort(signal: RequestInit['signal']): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal?.addEventListener('abort', () => reject(new Error('The request was aborted.')));
  });
}

/** The app's data layer on in-memory device services and a manual clock. */
export class TestPhone {
  readonly clock;
  readonly recordedErrors: unknown[] = [];
  storage = createMemoryStorage();
  secrets = createMemoryStorage();
  photos = createMemoryPhotos();
  network = createMemoryNetwork();
  appState = createMemoryAppState();
  interceptor: Interceptor | null = null;
  client: AppClient;
  private readonly connection: PhoneConnection;
  private process = { isAlive: true };

  constructor(connection: PhoneConnection, startTime: number) {
    this.connection = connection;
    this.clock = createManualClock(startTime);
    this.client = this.createClient();
  }

  get isSignedIn(): boolean {
    return this.client.session.getState().phase === 'signedIn';
  }

  get isAlive(): boolean {
    return this.process.isAlive;
  }

  get engine(): SyncEngine {
    const session = this.client.session.getState();
    if (session.phase !== 'signedIn') throw new Error(`The session's phase is ${session.phase}.`);
    return session.engine;
  }

  get status(): SyncStatus {
    return this.engine.status.getState();
  }

  /** Signs in and waits for the first sync. */
  async signIn(email: string, password: string): Promise<void> {
    await this.client.signIn(email, password);
    await this.engine.syncNow();
  }

  /** Ends the process at once. What it does afterwards reaches neither storage nor the server. */
  kill(): void {
    if (!this.process.isAlive) return;
    this.process.isAlive = false;
    const { storage, secrets, photos, network } = this;
    this.storage = createMemoryStorage(new Map(storage.values));
    this.secrets = createMemoryStorage(new Map(secrets.values));
    this.photos = createMemoryPhotos(new Map(photos.blobs));
    this.network = createMemoryNetwork();
    this.network.setConnected(network.isConnected());
    this.appState = createMemoryAppState();
    void this.client.stop();
  }

  /** Kills the process and starts a new one on what it had stored. */
  async restart(): Promise<void> {
    this.kill();
    this.process = { isAlive: true };
    this.client = this.createClient();
    await this.client.start();
  }

  private createClient(): AppClient {
    const { connection, process, storage, photos, network, appState, clock } = this;
    return createAppClient({
      ...connection,
      storage,
      photos,
      network,
      appState,
      clock,
      keychain: createStorageKeychain(this.secrets),
      crashReporter: { recordError: (error) => process.isAlive && this.recordedErrors.push(error) },
      createId: () => createUuid(),
      fetch: async (url, init) => {
        if (!process.isAlive || !network.isConnected())
          throw new TypeError('The phone is offline.');
        const forward = () => connection.fetch(url, init);
        const route = `${init.method} ${new URL(url).pathname}`;
        return this.interceptor?.({ route, signal: init.signal }, forward) ?? forward();
      },
    });
  }
}
