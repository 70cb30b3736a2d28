/**
 * - `requestable`: a request shows the system prompt.
 * - `blocked`: only the system settings can grant it.
 * - `unavailable`: the device lacks the feature.
 */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked' | 'unavailable';

export interface Permission {
  /** After a restart, Android reports a blocked permission as `requestable` until a `request`. */
  getStatus(): Promise<PermissionStatus>;
  /** Resolves to `requestable` when the user declined and Android may prompt again. */
  request(): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
