import { AppState } from 'react-native';
import { createNativeAppState } from './app-state';

it.each([
  ['background', false],
  ['inactive', true],
] as const)('maps the state %s to isForeground %s', (state, expectedIsForeground) => {
  const appState = createNativeAppState();

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state);

  expect(appState.isForeground()).toBe(expectedIsForeground);
});
