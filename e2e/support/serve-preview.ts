// Builds the browser preview and serves it for Playwright.
import { execFileSync } from 'node:child_process';
import { cpSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import serveStatic from 'sirv';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '../../dev/scripts/expo-environment';

const OUTPUT_DIRECTORY = 'build/preview';
const PORT = 8090;

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
cpSync(EXPO_ENVIRONMENT.EXPO_PUBLIC_FOLDER, OUTPUT_DIRECTORY, { recursive: true });
execFileSync(
  process.execPath,
  [
    ...[EXPO_CLI_PATH, 'export:embed', '--platform', 'web', '--dev', 'false'],
    ...['--entry-file', 'dev/index.tsx', '--assets-dest', OUTPUT_DIRECTORY],
    ...['--bundle-output', `${OUTPUT_DIRECTORY}/dev/index.bundle`],
  ],
  { env: EXPO_ENVIRONMENT, stdio: 'inherit' },
);

createServer(serveStatic(OUTPUT_DIRECTORY)).listen(PORT, '127.0.0.1');
