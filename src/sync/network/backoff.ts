import type { CancelTimer, Clock } from '../../api/clock';

const FIRST_DELAY_MS = 1_000;
export const MAX_BACKOFF_MS = 30_000;

/** Exponential backoff with jitter and no attempt limit. */
export class Backoff {
  private readonly clock: Clock;
  private readonly onElapsed: () => void;
  private failureCount = 0;
  private cancelTimer: CancelTimer | null = null;

  constructor(clock: Clock, onElapsed: () => void) {
    this.clock = clock;
    this.onElapsed = onElapsed;
  }

  get isWaiting(): boolean {
    return this.cancelTimer !== null;
  }

  recordFailure(): void {
    const maxDelayMs = Math.min(FIRST_DELAY_MS * 2 ** this.failureCount, MAX_BACKOFF_MS);
    this.failureCount += 1;
    this.cancelTimer?.();
    this.cancelTimer = this.clock.startTimer(
      () => {
        this.cancelTimer = null;
        this.onElapsed();
      },
      maxDelayMs * (0.5 + Math.random() / 2),
    );
  }

  reset(): void {
    this.failureCount = 0;
    this.cancelTimer?.();
    this.cancelTimer = null;
  }
}
