import type { Clock } from '../api/clock';
import type { ApiClient, Fetch } from '../api/types';
import type { PlatformServices } from '../platform';
import type {
  CreateHubConnection,
  QueuedOperation,
  ReadonlyStore,
  SyncEngine,
} from '../sync/types';

export type DeviceServices = Pick<
  PlatformServices,
  'serverUrl' | 'storage' | 'keychain' | 'network' | 'appState' | 'photos' | 'crashReporter'
>;

export interface AppClientDependencies extends DeviceServices {
  fetch: Fetch;
  clock: Clock;
  createId(): string;
  createHubConnection: CreateHubConnection;
}

export type SessionState =
  | { phase: 'starting' }
  | { phase: 'signedOut'; isSessionExpired: boolean; lastEmail: string | null }
  | { phase: 'signedIn'; engine: SyncEngine };

export interface ChainSignUp {
  /** Generate it when the form opens, and again when a field changes after a failed submit. */
  clientOpId: string;
  chainName: string;
  storeName: string;
  timezone: string;
  displayName: string;
  email: string;
  password: string;
}

export type SignOutResult =
  { isSignedOut: true } | { isSignedOut: false; unsentOperations: readonly QueuedOperation[] };

/** Methods that call the server reject with an `ApiError` or a `NetworkError`. */
export interface AppClient {
  readonly session: ReadonlyStore<SessionState>;
  /** Adds the access token and refreshes it. Read results with `getResponseData`. */
  readonly api: ApiClient;
  createId(): string;
  /** Restores the stored session and its cache, without the network. */
  start(): Promise<void>;
  /** Stops all timers and connections. The stored session stays. */
  stop(): Promise<void>;
  signIn(email: string, password: string): Promise<void>;
  /** `language` selects the names of the starter sections. */
  createChain(signUp: ChainSignUp, language: string): Promise<void>;
  changePassword(currentPassword: string, newPassword: string): Promise<void>;
  /** Sends the queue first, and stays signed in when operations remain. */
  signOut(): Promise<SignOutResult>;
  discardAndSignOut(): Promise<void>;
  /** For admins. The current store stays open until the new one is loaded, and on failure. */
  switchStore(storeId: string): Promise<void>;
  /** Returns a freshly issued token, for a transfer that bypasses `api`. */
  getAccessToken(): Promise<string>;
  /** Returns the image URI for a card's `photoUrl`, which is a local file while it uploads. */
  getMediaUrl(photoUrl: string, size?: 'thumbnail'): string;
}
