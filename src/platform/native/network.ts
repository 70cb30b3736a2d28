import NetInfo from '@react-native-community/netinfo';
import type { AppStateMonitor, Network } from '..';
import { createObservableValue } from '../listeners';

export function createNativeNetwork(appState: AppStateMonitor): Network {
  // The default reachability probe calls a Google host, which a store's network may block.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const { getValue, setValue, subscribe } = createObservableValue(true);
  NetInfo.addEventListener((state) => setValue(state.isConnected !== false));
  // iOS sends no connectivity events in the background, and a stale `false` would stop the queue.
  appState.subscribe(() => {
    if (appState.isForeground()) void NetInfo.refresh();
  });
  return { isConnected: getValue, subscribe };
}
