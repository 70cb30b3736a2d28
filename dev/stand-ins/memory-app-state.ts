import type { AppStateMonitor } from '../../src/platform';
import { createObservableValue } from '../../src/platform/listeners';

export interface MemoryAppState extends AppStateMonitor {
  setForeground(isForeground: boolean): void;
}

export function createMemoryAppState(): MemoryAppState {
  const { getValue, setValue, subscribe } = createObservableValue(true);
  return { isForeground: getValue, setForeground: setValue, subscribe };
}
