import type { Network } from '../../src/platform';
import { createObservableValue } from '../../src/platform/listeners';

export interface MemoryNetwork extends Network {
  setConnected(isConnected: boolean): void;
}

export function createMemoryNetwork(): MemoryNetwork {
  const { getValue, setValue, subscribe } = createObservableValue(true);
  return { isConnected: getValue, setConnected: setValue, subscribe };
}
