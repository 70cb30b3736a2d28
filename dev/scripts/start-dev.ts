// Starts the dev server and Metro, and stops both when either ends.
import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { existsSync } from 'node:fs';
import { setTimeout as delay } from 'node:timers/promises';
import { DEMO_LOGINS, DEMO_PASSWORD } from '../../server/dev/demo-logins';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from './expo-environment';

const SERVER_URL = 'http://localhost:3000';
const METRO_PORT = '8081';
const PREVIEW_URL = `http://localhost:${METRO_PORT}`;
const POLL_INTERVAL_MS = 250;

const children: ChildProcess[] = [];
const shutdown = new AbortController();

function stopChildren(): void {
  shutdown.abort();
  for (const child of children) child.kill('SIGTERM');
}

function startChild(nodeArguments: string[], options: SpawnOptions): void {
  const child = spawn(process.execPath, nodeArguments, {
    stdio: ['ignore', 'inherit', 'inherit'],
    ...options,
  });
  children.push(child);
  child.on('exit', (exitCode) => {
    if (!shutdown.signal.aborted) process.exitCode = exitCode ?? 1;
    stopChildren();
  });
}

/** Resolves to true once `url` answers, or to false when a child process has ended first. */
async function waitForUrl(url: string): Promise<boolean> {
  while (!shutdown.signal.aborted) {
    const response = await fetch(url, { signal: shutdown.signal }).catch(() => null);
    if (response?.ok) return true;
    await delay(POLL_INTERVAL_MS);
  }
  return false;
}

function printSummary(): void {
  console.log(`\nPreview: ${PREVIEW_URL}\nServer:  ${SERVER_URL}`);
  console.log(`\nDemo logins, all with the password ${DEMO_PASSWORD}:`);
  for (const { role, email } of Object.values(DEMO_LOGINS)) {
    console.log(`  ${role.padEnd(8)} ${email}`);
  }
  console.log('\nPress Ctrl-C to stop.\n');
}

async function startDev(): Promise<void> {
  if (!existsSync('server/node_modules')) {
    console.error('The server has no packages yet. Run: npm ci --prefix server');
    process.exit(1);
  }
  process.on('SIGINT', stopChildren).on('SIGTERM', stopChildren);

  startChild(['--import', 'tsx', 'dev/main.ts'], { cwd: 'server' });
  if (!(await waitForUrl(`${SERVER_URL}/health`))) return;

  startChild([EXPO_CLI_PATH, 'start', '--localhost', '--port', METRO_PORT], {
    env: EXPO_ENVIRONMENT,
  });
  if (await waitForUrl(`${PREVIEW_URL}/status`)) printSummary();
}

void startDev();
