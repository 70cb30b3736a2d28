import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  RepeatFrequency,
  type InitialNotification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { createNativeReminders } from './reminders';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

const NOW = new Date(2027, 0, 31, 9, 0);
const createReminders = () => createNativeReminders(() => NOW);

function setAndroidApiLevel(apiLevel: number): void {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

function setAuthorizationStatus(authorizationStatus: AuthorizationStatus): void {
  const settings = { authorizationStatus } as NotificationSettings;
  jest.mocked(notifee.getNotificationSettings).mockResolvedValue(settings);
  jest.mocked(notifee.requestPermission).mockResolvedValue(settings);
}

async function scheduleTrigger(time: string) {
  await createReminders().scheduleDaily({
    time,
    title: 'Title',
    body: 'Body',
    channelName: 'Name',
  });
  return jest.mocked(notifee.createTriggerNotification).mock.lastCall?.[1];
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(null);
  jest.mocked(notifee.isChannelBlocked).mockResolvedValue(false);
});

describe('scheduleDaily', () => {
  it.each([
    ['09:01', new Date(2027, 0, 31, 9, 1)],
    ['09:00', new Date(2027, 1, 1, 9, 0)],
    ['07:30', new Date(2027, 1, 1, 7, 30)],
  ])('starts at the next %s on the local clock', async (time, expectedDate) => {
    expect(await scheduleTrigger(time)).toMatchObject({ timestamp: expectedDate.getTime() });
  });

  it('repeats with an alarm that needs no special permission', async () => {
    expect(await scheduleTrigger('08:00')).toMatchObject({
      repeatFrequency: RepeatFrequency.DAILY,
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  });
});

describe('permission', () => {
  it.each([
    [AuthorizationStatus.NOT_DETERMINED, 'requestable'],
    [AuthorizationStatus.DENIED, 'blocked'],
    [AuthorizationStatus.AUTHORIZED, 'granted'],
  ])('reports the iOS authorization status %s as %s', async (systemStatus, expectedStatus) => {
    setAuthorizationStatus(systemStatus);

    expect(await createReminders().permission.getStatus()).toBe(expectedStatus);
  });

  it.each([
    [32, 'blocked'],
    [33, 'requestable'],
  ])('reports a denial on Android API level %s as %s', async (apiLevel, expectedStatus) => {
    setAndroidApiLevel(apiLevel);
    setAuthorizationStatus(AuthorizationStatus.DENIED);

    expect(await createReminders().permission.getStatus()).toBe(expectedStatus);
  });

  it('is blocked after the user declines the Android prompt', async () => {
    setAndroidApiLevel(33);
    setAuthorizationStatus(AuthorizationStatus.DENIED);
    const { permission } = createReminders();

    await permission.request();

    expect(await permission.getStatus()).toBe('blocked');
  });

  it("is blocked when only the reminder's channel is turned off", async () => {
    setAuthorizationStatus(AuthorizationStatus.AUTHORIZED);
    jest.mocked(notifee.isChannelBlocked).mockResolvedValue(true);

    expect(await createReminders().permission.getStatus()).toBe('blocked');
  });
});

describe('subscribeToTaps', () => {
  it.each([
    ['onForegroundEvent', EventType.PRESS, 1],
    ['onBackgroundEvent', EventType.PRESS, 1],
    ['onForegroundEvent', EventType.DISMISSED, 0],
  ] as const)('counts %s of type %s as %s taps', async (source, type, expectedTapCount) => {
    const listener = jest.fn();
    createReminders().subscribeToTaps(listener);

    await jest.mocked(notifee[source]).mock.lastCall?.[0]({ type, detail: {} });

    expect(listener).toHaveBeenCalledTimes(expectedTapCount);
  });

  it('delivers the tap that launched the Android app to a later subscriber', async () => {
    setAndroidApiLevel(33);
    const initialNotification = Promise.resolve({} as InitialNotification);
    jest.mocked(notifee.getInitialNotification).mockReturnValue(initialNotification);
    const reminders = createReminders();
    const listener = jest.fn();
    await initialNotification;

    reminders.subscribeToTaps(listener);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
