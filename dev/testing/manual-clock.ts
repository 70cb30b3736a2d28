import type { Clock } from '../../src/api/clock';

export interface ManualClock extends Clock {
  /** Moves the time forward and runs the timers that are due. */
  advanceTime(durationMs: number): void;
  /** Changes the displayed time, as a user does in the settings. Timers are not affected. */
  shiftTime(offsetMs: number): void;
}

/** A clock whose timers run only in `advanceTime`. */
export function createManualClock(startTime: number): ManualClock {
  const timers = new Set<{ dueMs: number; callback(): void }>();
  let baseTime = startTime;
  let elapsedMs = 0;

  return {
    getTime: () => baseTime + elapsedMs,
    startTimer(callback, delayMs) {
      const timer = { dueMs: elapsedMs + delayMs, callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    advanceTime(durationMs) {
      elapsedMs += durationMs;
      const dueTimers = [...timers].filter(({ dueMs }) => dueMs <= elapsedMs);
      for (const timer of dueTimers.sort((left, right) => left.dueMs - right.dueMs)) {
        if (timers.delete(timer)) timer.callback();
      }
    },
    shiftTime(offsetMs) {
      baseTime += offsetMs;
    },
  };
}
