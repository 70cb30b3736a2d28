import Config from 'react-native-config';
import { getConfiguredServerUrl } from './server-url';

jest.mock('react-native-config', () => ({}));

it('removes a trailing slash', () => {
  Config.SERVER_URL = 'https://shelfround.test/';

  expect(getConfiguredServerUrl()).toBe('https://shelfround.test');
});

it.each([undefined, 'http://shelfround.test'])('refuses SERVER_URL %s', (serverUrl) => {
  Config.SERVER_URL = serverUrl;

  expect(getConfiguredServerUrl).toThrow('must start with https://');
});
