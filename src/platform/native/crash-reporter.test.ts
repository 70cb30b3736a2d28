import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import { createCrashlyticsReporter } from './crash-reporter';

jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn() }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const PERSONAL_MESSAGE = 'No account for\n  at worker@shelfround.test';

function getRecordedError(): Error | undefined {
  return jest.mocked(recordError).mock.lastCall?.[1];
}

beforeEach(() => {
  jest.resetAllMocks();
  (getApps as jest.Mock).mockReturnValue([{ name: '[DEFAULT]' }]);
});

it('does not start Crashlytics without a Firebase configuration', () => {
  jest.mocked(getApps).mockReturnValue([]);

  createCrashlyticsReporter().recordError(new Error('failure'));

  expect(getCrashlytics).not.toHaveBeenCalled();
});

it("replaces an error's message with its type", () => {
  createCrashlyticsReporter().recordError(new TypeError(PERSONAL_MESSAGE));

  expect(getRecordedError()?.message).toBe('TypeError');
});

it('keeps only the frames of the stack', () => {
  const stack = `Error: ${PERSONAL_MESSAGE}\n    at signIn (index.bundle:1:42)`;

  createCrashlyticsReporter().recordError(Object.assign(new Error(PERSONAL_MESSAGE), { stack }));

  expect(getRecordedError()?.stack).toBe('Error\n    at signIn (index.bundle:1:42)');
});

it('reports only the type of a thrown value that is not an Error', () => {
  createCrashlyticsReporter().recordError(PERSONAL_MESSAGE);

  expect(getRecordedError()?.message).toBe('Thrown value of type string');
});

it("redacts an uncaught error before Crashlytics' handler receives it", () => {
  const crashlyticsHandler = jest.fn();
  (getCrashlytics as jest.Mock).mockImplementation(() =>
    ErrorUtils.setGlobalHandler(crashlyticsHandler),
  );
  createCrashlyticsReporter();

  ErrorUtils.getGlobalHandler()(new RangeError(PERSONAL_MESSAGE), true);

  expect(crashlyticsHandler).toHaveBeenCalledWith(new Error('RangeError'), true);
});
