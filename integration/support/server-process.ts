import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { createSystemClock } from '../../src/api/clock';
import { createTransport } from '../../src/api/transport';
import type { Fetch } from '../../src/api/types';
import { JWT_SECRET, type RealServer } from './real-server';

const POLL_INTERVAL_MS = 100;

export interface ServerProcess extends RealServer {
  isRunning(): boolean;
  /** Resolves to the exit code, which is null if the signal ended the process. */
  kill(signal: NodeJS.Signals): Promise<number | null>;
}

async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

/** Starts the production entry point on an existing database. */
export async function startServerProcess(
  databaseUrl: string,
  fetch: Fetch,
): Promise<ServerProcess> {
  const port = await findFreePort();
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    cwd: path.resolve('server'),
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      JWT_SECRET,
      HOST: '127.0.0.1',
      PORT: String(port),
      LOG_LEVEL: 'error',
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exit = once(child, 'exit');
  const url = `http://127.0.0.1:${port}`;

  const transport = createTransport(fetch, createSystemClock());
  const request = { method: 'GET', headers: {} };
  while (!(await transport(`${url}/health`, request).catch(() => null))) {
    if (child.exitCode !== null) throw new Error(`The server exited with code ${child.exitCode}.`);
    await sleep(POLL_INTERVAL_MS);
  }

  async function kill(signal: NodeJS.Signals): Promise<number | null> {
    child.kill(signal);
    await exit;
    return child.exitCode;
  }

  return {
    url,
    databaseUrl,
    kill,
    isRunning: () => child.exitCode === null && child.signalCode === null,
    stop: async () => void (await kill('SIGTERM')),
  };
}
