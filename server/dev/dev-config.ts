import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { loadEnvironment, parseConfig, type Config } from '../src/config';

const DEV_JWT_SECRET = 'shelfround-development-secret-not-for-production';
/** Tests and the simulation create a chain each, all from the loopback address. */
const DEV_SIGN_UP_LIMIT = '100000';

/** Reads the environment and `.env`, and falls back to `.env.example` and a fixed secret. */
export function loadDevConfig(overrides: NodeJS.ProcessEnv = {}): Config {
  const example = parseEnv(readFileSync(new URL('../.env.example', import.meta.url), 'utf8'));
  return parseConfig({
    JWT_SECRET: DEV_JWT_SECRET,
    SIGN_UP_LIMIT: DEV_SIGN_UP_LIMIT,
    ...example,
    ...loadEnvironment(),
    ...overrides,
  });
}
