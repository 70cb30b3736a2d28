import { AppState } from 'react-native';
import type { AppStateMonitor } from '..';
import { createObservableValue } from '../listeners';

export function createNativeAppState(): AppStateMonitor {
  const { getValue, setValue, subscribe } = createObservableValue(
    AppState.currentState !== 'background',
  );
  AppState.addEventListener('change', (state) => setValue(state !== 'background'));
  return { isForeground: getValue, subscribe };
}
