export interface CrashReporter {
  /** Reports the error's type and stack, not its message, which may hold user data. Never throws. */
  recordError(error: unknown): void;
}
