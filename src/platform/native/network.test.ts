import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { createMemoryAppState } from '../../../dev/stand-ins/memory-app-state';
import { createNativeNetwork } from './network';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

it.each([
  [{ isConnected: false }, false],
  [{ isConnected: null }, true],
  [{ isConnected: true, isInternetReachable: false }, true],
])('maps the state %j to isConnected %s', (state, expectedIsConnected) => {
  const network = createNativeNetwork(createMemoryAppState());

  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0](state as NetInfoState);

  expect(network.isConnected()).toBe(expectedIsConnected);
});

it('reads the connectivity again when the app returns to the foreground', () => {
  const appState = createMemoryAppState();
  createNativeNetwork(appState);

  appState.setForeground(false);
  appState.setForeground(true);

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
