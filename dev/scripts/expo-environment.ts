/** The environment for Expo's CLI: no account, no network calls and no interactive interface. */
export const EXPO_ENVIRONMENT = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_PUBLIC_FOLDER: 'dev/preview/public',
};

export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');
