export type CancelTimer = () => void;

export interface Clock {
  /** The device's time, in milliseconds since the epoch. */
  getTime(): number;
  startTimer(callback: () => void, delayMs: number): CancelTimer;
}

export function createSystemClock(): Clock {
  return {
    getTime: () => Date.now(),
    startTimer(callback, delayMs) {
      const timer = setTimeout(callback, delayMs);
      return () => clearTimeout(timer);
    },
  };
}
