import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { loadEnvironment, parseConfig, type Config } from '../src/config';

const DEV_JWT_SECRET = 'shelfround-development-secret-not-for-production';

/** Reads the environment and `.env`, and falls back to `.env.example` and a fixed secret. */
export function loadDevConfig(overrides: NodeJS.ProcessEnv = {}): Config {
  const example = parseEnv(readFileSync(new URL('../.env.example', import.meta.url), 'utf8'));
  return parseConfig({
    JWT_SECRET: DEV_JWT_SECRET,
    ...example,
    ...loadEnvironment(),
    ...overrides,
  });
}
