import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Creates a migrated database with no server on it. The working directory must be the root. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/test-database.ts'], {
    cwd: 'server',
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');

  for await (const url of createInterface({ input: child.stdout })) {
    return {
      url,
      async drop() {
        child.stdin.end();
        await exit;
      },
    };
  }
  throw new Error('dev/test-database.ts exited before it printed an address.');
}
