import type { Unsubscribe } from './listeners';
import type { Permission } from './permission';

export interface DailyReminder {
  /** `HH:mm` in the device's time zone. */
  time: string;
  title: string;
  body: string;
  /** The name of the notification category in Android's settings. */
  channelName: string;
}

export interface Reminders {
  permission: Permission;
  /**
   * Replaces the scheduled reminder. Call it on each app start too: Android repeats every 24 hours,
   * which drifts when the device's UTC offset changes.
   */
  scheduleDaily(reminder: DailyReminder): Promise<void>;
  cancelDaily(): Promise<void>;
  /** A tap that preceded the subscription, such as one that launched the app, is delivered once. */
  subscribeToTaps(listener: () => void): Unsubscribe;
}
