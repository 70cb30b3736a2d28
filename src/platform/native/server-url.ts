import Config from 'react-native-config';

/** Returns `SERVER_URL` from the .env file that the release was built with. */
export function getConfiguredServerUrl(): string {
  const serverUrl = Config.SERVER_URL;
  if (!serverUrl?.startsWith('https://')) {
    throw new Error(`SERVER_URL in .env must start with https://, but is "${serverUrl ?? ''}".`);
  }
  return serverUrl.replace(/\/+$/, '');
}
