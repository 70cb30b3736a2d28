import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { createNativeNetwork } from './network';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

it.each([
  [{ isConnected: false }, false],
  [{ isConnected: null }, true],
  [{ isConnected: true, isInternetReachable: false }, true],
])('maps the state %j to isConnected %s', (state, expectedIsConnected) => {
  const network = createNativeNetwork();

  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0](state as NetInfoState);

  expect(network.isConnected()).toBe(expectedIsConnected);
});
