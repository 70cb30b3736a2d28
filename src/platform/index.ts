import type { AppStateMonitor } from './app-state';
import type { SystemAppearance } from './appearance';
import type { Billing } from './billing';
import type { Camera } from './camera';
import type { CrashReporter } from './crash-reporter';
import type { DateTimePicker } from './date-time-picker';
import type { Files } from './files';
import type { Haptics } from './haptics';
import type { Keychain } from './keychain';
import type { Locale } from './locale';
import type { Network } from './network';
import type { Photos } from './photos';
import type { Reminders } from './reminders';
import type { KeyValueStorage } from './storage';
import type { TextRecognizer } from './text-recognizer';

export type * from './app-state';
export type * from './appearance';
export type * from './billing';
export type * from './camera';
export type * from './crash-reporter';
export type * from './date-time-picker';
export type * from './files';
export type * from './haptics';
export type * from './keychain';
export type { Unsubscribe } from './listeners';
export type * from './locale';
export type * from './network';
export type * from './permission';
export type * from './photos';
export type * from './reminders';
export type * from './storage';
export type * from './text-recognizer';

/** Everything that the app needs from the device. An entry point passes it to `App`. */
export interface PlatformServices {
  /** The server's address, without a trailing slash. */
  serverUrl: string;
  storage: KeyValueStorage;
  keychain: Keychain;
  network: Network;
  appState: AppStateMonitor;
  appearance: SystemAppearance;
  camera: Camera;
  photos: Photos;
  textRecognizer: TextRecognizer;
  DateTimePicker: DateTimePicker;
  haptics: Haptics;
  reminders: Reminders;
  files: Files;
  locale: Locale;
  crashReporter: CrashReporter;
  /** Null in a build that has no store adapter. */
  billing: Billing | null;
}
