import { useRef, useState } from 'react';
import { useOpenStore, usePlatform } from '../context';
import type { EnqueueOptions, Operation } from '../sync/types';

interface OperationSaver {
  /** Why the last attempt stored nothing, or null. */
  error: unknown;
  /** True from the start of an attempt until it fails. */
  isSaving: boolean;
  /** Calls `onSaved` once `operations` are persisted, without waiting for the server. */
  saveOperations(operations: Operation[], onSaved: () => void, options?: EnqueueOptions): void;
}

/** Queues the result of a form that closes on success. A repeated tap on Save does nothing. */
export function useSaveOperations(): OperationSaver {
  const { engine } = useOpenStore();
  const { haptics } = usePlatform();
  const [state, setState] = useState({ error: null as unknown, isSaving: false });
  // Two taps can arrive before the next render, so the guard cannot be state.
  const hasStarted = useRef(false);

  return {
    ...state,
    saveOperations(operations, onSaved, options) {
      if (hasStarted.current) return;
      hasStarted.current = true;
      setState({ error: null, isSaving: true });
      engine.enqueue(operations, options).then(
        () => {
          haptics.playEffect('success');
          onSaved();
        },
        (error: unknown) => {
          hasStarted.current = false;
          haptics.playEffect('error');
          setState({ error, isSaving: false });
        },
      );
    },
  };
}
