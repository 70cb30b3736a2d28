import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import type { CrashReporter } from '..';

/** Copies the type and the stack frames. A message may quote an email, a title or a URL. */
function redactError(error: unknown): Error {
  if (!(error instanceof Error)) return new Error(`Thrown value of type ${typeof error}`);
  const stackLines = (error.stack ?? '').replace(error.message, '').split('\n');
  const frames = stackLines.filter((line) => /^\s+at /.test(line));
  return Object.assign(new Error(error.name), { stack: [error.name, ...frames].join('\n') });
}

/** In a build without Firebase's configuration file, it reports nothing. */
export function createCrashlyticsReporter(): CrashReporter {
  if (getApps().length === 0) return { recordError: () => undefined };

  // This installs a handler that reports uncaught errors with their messages.
  const crashlytics = getCrashlytics();
  const reportUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => reportUncaughtError(redactError(error), isFatal));

  return { recordError: (error) => recordError(crashlytics, redactError(error)) };
}
