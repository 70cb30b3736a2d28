export type Unsubscribe = () => void;

export interface Emitter<Value> {
  subscribe(listener: (value: Value) => void): Unsubscribe;
  emit(value: Value): void;
}

export function createEmitter<Value>(): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit(value) {
      for (const listener of [...listeners]) listener(value);
    },
  };
}

export interface ObservableValue<Value> {
  getValue(): Value;
  /** Notifies the listeners only when `value` differs from the current one. */
  setValue(value: Value): void;
  subscribe(listener: (value: Value) => void): Unsubscribe;
}

export function createObservableValue<Value>(initialValue: Value): ObservableValue<Value> {
  const emitter = createEmitter<Value>();
  let currentValue = initialValue;
  return {
    getValue: () => currentValue,
    setValue(value) {
      if (value === currentValue) return;
      currentValue = value;
      emitter.emit(value);
    },
    subscribe: emitter.subscribe,
  };
}

export interface Signal {
  subscribe(listener: () => void): Unsubscribe;
  emit(): void;
}

/** A signal emitted while there is no listener is delivered, once, to the next subscriber. */
export function createBufferedSignal(): Signal {
  const emitter = createEmitter<void>();
  let isPending = false;
  return {
    subscribe(listener) {
      const unsubscribe = emitter.subscribe(() => {
        isPending = false;
        listener();
      });
      if (isPending) emitter.emit();
      return unsubscribe;
    },
    emit() {
      isPending = true;
      emitter.emit();
    },
  };
}
