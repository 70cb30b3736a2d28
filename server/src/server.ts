import { buildApp, type AppOptions } from './app';
import { systemClock } from './clock';
import type { Config } from './config';
import { createDatabase } from './db/database';
import type { AppDependencies } from './dependencies';
import { startJobs, type Jobs } from './jobs/start-jobs';
import { createLogger } from './logger';
import { createTokenCodecs } from './services/auth/tokens';
import { checkDatabase } from './services/health';
import { createReferenceLookup } from './services/lookup/reference-lookup';

const SHUTDOWN_TIMEOUT_MS = 25_000;

export interface ServerOptions extends Pick<AppOptions, 'extendApp'> {
  overrides?: Partial<
    Pick<AppDependencies, 'clock' | 'logger' | 'productLookup' | 'receiptVerifiers' | 'signUpLimit'>
  >;
}

export interface RunningServer {
  url: string;
  dependencies: AppDependencies;
  /** Finishes the requests in progress, and then releases every resource. */
  stop(): Promise<void>;
}

/** Creates the production dependencies. Nothing connects before its first use. */
export function createDependencies(
  config: Config,
  overrides: ServerOptions['overrides'] = {},
): AppDependencies {
  const db = createDatabase(config.DATABASE_URL, config.DATABASE_POOL_SIZE);
  return {
    db,
    clock: systemClock,
    logger: createLogger(config.LOG_LEVEL),
    tokens: createTokenCodecs(config.JWT_SECRET),
    productLookup: createReferenceLookup(db),
    receiptVerifiers: {},
    signUpLimit: config.SIGN_UP_LIMIT,
    ...overrides,
  };
}

export async function startServer(
  config: Config,
  { overrides, extendApp }: ServerOptions = {},
): Promise<RunningServer> {
  const dependencies = createDependencies(config, overrides);
  const app = await buildApp(dependencies, { trustedProxies: config.TRUSTED_PROXIES, extendApp });
  let jobs: Jobs | undefined;

  async function stop(): Promise<void> {
    await Promise.all([app.close(), jobs?.stop()]);
    await dependencies.db.$client.end();
  }

  try {
    await checkDatabase(dependencies.db);
    const url = await app.listen({ host: config.HOST, port: config.PORT });
    jobs = startJobs(dependencies);
    return { url, dependencies, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}

/** Stops `server` on SIGTERM or SIGINT. A second signal, or the timeout, ends the process. */
export function stopOnSignals(server: RunningServer): void {
  const { logger } = server.dependencies;
  function handleSignal(signal: NodeJS.Signals): void {
    process.off('SIGTERM', handleSignal).off('SIGINT', handleSignal);
    logger.info({ signal }, 'Shutting down');
    setTimeout(() => {
      logger.error(`Shutdown did not finish within ${SHUTDOWN_TIMEOUT_MS} ms`);
      process.exit(1);
    }, SHUTDOWN_TIMEOUT_MS).unref();
    server.stop().catch((err: unknown) => {
      logger.error({ err }, 'Shutdown failed');
      process.exit(1);
    });
  }
  process.on('SIGTERM', handleSignal).on('SIGINT', handleSignal);
}
