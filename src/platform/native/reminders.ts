import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  RepeatFrequency,
  TriggerType,
  type Event,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { openSettings } from 'react-native-permissions';
import type { DailyReminder, Permission, PermissionStatus, Reminders } from '..';
import { colorsByScheme } from '../../theme/colors';
import { createBufferedSignal } from '../listeners';
import { rememberBlockedStatus } from './remember-blocked-status';

/** The id of both the notification and its Android channel. */
const REMINDER_ID = 'daily-reminder';
const FIRST_ANDROID_API_LEVEL_WITH_PROMPT = 33;

async function getStatus(
  { authorizationStatus }: NotificationSettings,
  deniedStatus: PermissionStatus,
): Promise<PermissionStatus> {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'requestable';
  if (authorizationStatus === AuthorizationStatus.DENIED) return deniedStatus;
  return (await notifee.isChannelBlocked(REMINDER_ID)) ? 'blocked' : 'granted';
}

function createNotificationPermission(): Permission {
  // Android reports DENIED before the first prompt too.
  const canPromptWhenDenied =
    Platform.OS === 'android' && Platform.Version >= FIRST_ANDROID_API_LEVEL_WITH_PROMPT;
  const deniedStatus = canPromptWhenDenied ? 'requestable' : 'blocked';
  return rememberBlockedStatus({
    getStatus: async () => getStatus(await notifee.getNotificationSettings(), deniedStatus),
    request: async () => getStatus(await notifee.requestPermission(), 'blocked'),
    openSettings: () => openSettings('notifications'),
  });
}

/** Returns the first instant after `now` at which the device's clock shows `time` (`HH:mm`). */
function getNextOccurrence(time: string, now: Date): Date {
  const [hour = 0, minute = 0] = time.split(':').map(Number);
  const createOccurrence = (dayOffset: number) =>
    new Date(now.getFullYear(), now.getMonth(), now.getDate() + dayOffset, hour, minute);
  return createOccurrence(createOccurrence(0) > now ? 0 : 1);
}

async function scheduleDaily(reminder: DailyReminder, getNow: () => Date): Promise<void> {
  await notifee.createChannel({ id: REMINDER_ID, name: reminder.channelName, sound: 'default' });
  await notifee.createTriggerNotification(
    {
      id: REMINDER_ID,
      title: reminder.title,
      body: reminder.body,
      android: {
        channelId: REMINDER_ID,
        smallIcon: 'ic_notification',
        color: colorsByScheme.light.primary,
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: getNextOccurrence(reminder.time, getNow()).getTime(),
      repeatFrequency: RepeatFrequency.DAILY,
      // Notifee restores this alarm after a reboot. It silently drops an exact alarm without the
      // "Alarms & reminders" permission, which Android 14 denies by default.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

/** Call this while the bundle loads: Notifee may deliver an event before the app renders. */
export function createNativeReminders(getNow: () => Date): Reminders {
  const taps = createBufferedSignal();

  async function handleEvent({ type }: Event): Promise<void> {
    if (type === EventType.PRESS) taps.emit();
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // iOS delivers the tap that launched the app as a foreground event.
  if (Platform.OS === 'android') {
    void notifee.getInitialNotification().then((notification) => notification && taps.emit());
  }

  return {
    permission: createNotificationPermission(),
    scheduleDaily: (reminder) => scheduleDaily(reminder, getNow),
    cancelDaily: () => notifee.cancelNotification(REMINDER_ID),
    subscribeToTaps: taps.subscribe,
  };
}
