import { reportFailure } from './cli/run-command';
import { loadEnvironment, parseConfig } from './config';
import { startServer, stopOnSignals } from './server';

try {
  stopOnSignals(await startServer(parseConfig(loadEnvironment())));
} catch (error) {
  reportFailure(error);
}
