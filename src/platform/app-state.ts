import type { Unsubscribe } from './listeners';

export interface AppStateMonitor {
  /** False in the background. A system dialog over the app counts as the foreground. */
  isForeground(): boolean;
  /** Calls `listener` on changes only. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}
