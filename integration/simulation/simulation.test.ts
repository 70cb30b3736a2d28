import { randomUUID } from 'node:crypto';
import { Pool } from 'pg';
import type { Fetch } from '../../src/api/types';
import { startRealServer, type RealServer } from '../support/real-server';
import { runSeed } from './run-seed';

const SEEDS = [1, 2, 3, 4, 5];

let server: RealServer;
let pool: Pool;

beforeAll(async () => {
  server = await startRealServer();
  pool = new Pool({ connectionString: server.databaseUrl, max: 1 });
});

afterAll(async () => {
  await pool.end();
  await server.stop();
});

it.each(SEEDS)('applies each saved action exactly once with seed %i', async (seed) => {
  const { violations } = await runSeed({ serverUrl: server.url, pool, fetch }, seed);

  expect(violations).toEqual([]);
});

describe('the oracle', () => {
  async function findViolation(faultyFetch: Fetch, prefix: string): Promise<string | undefined> {
    for (const seed of SEEDS) {
      const { violations } = await runSeed(
        { serverUrl: server.url, pool, fetch: faultyFetch },
        seed,
      );
      const violation = violations.find((text) => text.startsWith(prefix));
      if (violation) return violation;
    }
    return undefined;
  }

  it('finds an action logged twice when the server cannot recognize a repeat', async () => {
    const replaceClientOpId: Fetch = (url, init) => {
      if (typeof init.body !== 'string' || !url.includes('/terms')) return fetch(url, init);
      const body = JSON.stringify(JSON.parse(init.body), (key, value) =>
        key === 'clientOpId' ? randomUUID() : value,
      );
      return fetch(url, { ...init, body });
    };

    expect(await findViolation(replaceClientOpId, 'log:')).toBeDefined();
  });

  it("finds a refused term when the app does not learn a merged card's id", async () => {
    const hideReplacedId: Fetch = async (url, init) => {
      const response = await fetch(url, init);
      if (!url.endsWith('/cards') || !response.ok) return response;
      const { id } = JSON.parse(String(init.body));
      return Response.json({ ...(await response.json()), id });
    };

    expect(await findViolation(hideReplacedId, 'refusal:')).toBeDefined();
  });
});
