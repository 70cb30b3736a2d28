import { createBufferedSignal, createObservableValue } from './listeners';

describe('createObservableValue', () => {
  it('notifies listeners of changes only', () => {
    const value = createObservableValue('online');
    const listener = jest.fn();
    value.subscribe(listener);

    value.setValue('online');
    value.setValue('offline');

    expect(listener.mock.calls).toEqual([['offline']]);
  });

  it('does not notify a listener that unsubscribed', () => {
    const value = createObservableValue('online');
    const listener = jest.fn();
    const unsubscribe = value.subscribe(listener);

    unsubscribe();
    value.setValue('offline');

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('createBufferedSignal', () => {
  it('delivers signals that preceded the subscription once', () => {
    const signal = createBufferedSignal();
    const listener = jest.fn();
    signal.emit();
    signal.emit();

    signal.subscribe(listener);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('does not repeat a delivered signal for a later subscriber', () => {
    const signal = createBufferedSignal();
    const laterListener = jest.fn();
    signal.subscribe(jest.fn());
    signal.emit();

    signal.subscribe(laterListener);

    expect(laterListener).not.toHaveBeenCalled();
  });
});
