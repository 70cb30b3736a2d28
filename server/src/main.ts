import { reportFailure } from './cli/run-command';
import { systemClock } from './clock';
import { loadEnvironment, parseConfig } from './config';
import { startServer, stopOnSignals } from './server';
import { createReceiptVerifiers } from './services/subscription/create-receipt-verifiers';

try {
  const env = loadEnvironment();
  const receiptVerifiers = createReceiptVerifiers(env, systemClock);
  stopOnSignals(await startServer(parseConfig(env), { overrides: { receiptVerifiers } }));
} catch (error) {
  reportFailure(error);
}
