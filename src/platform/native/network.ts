import NetInfo from '@react-native-community/netinfo';
import type { Network } from '..';
import { createObservableValue } from '../listeners';

export function createNativeNetwork(): Network {
  // The default reachability probe calls a Google host, which a store's network may block.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const { getValue, setValue, subscribe } = createObservableValue(true);
  NetInfo.addEventListener((state) => setValue(state.isConnected !== false));
  return { isConnected: getValue, subscribe };
}
