import type { Unsubscribe } from './listeners';

export interface Network {
  /** Whether the device has a network link. True until the system reports otherwise. */
  isConnected(): boolean;
  /** Calls `listener` on changes only. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}
