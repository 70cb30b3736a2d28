import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

/** Shared by the servers that one test process starts, so that they accept each other's tokens. */
export const JWT_SECRET = randomBytes(32).toString('hex');

export interface RealServer {
  url: string;
  databaseUrl: string;
  /** Ends the server, which then drops its database. */
  stop(): Promise<void>;
}

export interface RealServerOptions {
  /** Adds the demo chain. */
  seed?: boolean;
  /** Defaults to a free port. */
  port?: number;
}

/** Starts the server on a temporary database. The working directory must be the project's root. */
export async function startRealServer(options: RealServerOptions = {}): Promise<RealServer> {
  const nodeArguments = ['--import', 'tsx', 'dev/test-server.ts'];
  const child = spawn(process.execPath, [...nodeArguments, ...(options.seed ? ['--seed'] : [])], {
    cwd: path.resolve('server'),
    env: { ...process.env, JWT_SECRET, PORT: String(options.port ?? 0) },
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');

  const address = await new Promise<Omit<RealServer, 'stop'>>((resolve, reject) => {
    createInterface({ input: child.stdout }).on('line', (line) => {
      if (line.startsWith('{"url"')) resolve(JSON.parse(line));
    });
    exit.then(([code]) => reject(new Error(`The test server exited with code ${code}.`)), reject);
  });

  return {
    ...address,
    async stop() {
      child.kill('SIGTERM');
      await exit;
    },
  };
}
