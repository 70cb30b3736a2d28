import { parseArgs } from 'node:util';
import { Pool } from 'pg';
import type { Fetch } from '../../src/api/types';
import { installPhoneFetch } from '../support/phone-fetch';
import { startRealServer } from '../support/real-server';
import { runSeed, type SeedResult } from './run-seed';

function parseCount(name: string, text: string): number {
  if (!/^[1-9]\d*$/.test(text))
    throw new Error(`--${name} must be a positive integer, not "${text}".`);
  return Number(text);
}

async function runSimulation(): Promise<void> {
  const { values } = parseArgs({
    options: {
      seeds: { type: 'string', default: '20' },
      'first-seed': { type: 'string', default: '1' },
      concurrency: { type: 'string', default: '4' },
    },
  });
  const firstSeed = parseCount('first-seed', values['first-seed']);
  const seeds = Array.from(
    { length: parseCount('seeds', values.seeds) },
    (_, index) => firstSeed + index,
  );
  const concurrency = parseCount('concurrency', values.concurrency);

  const server = await startRealServer();
  const pool = new Pool({ connectionString: server.databaseUrl, max: concurrency });
  const fetchText = installPhoneFetch();
  const fetchAny: Fetch = (url, init) =>
    (init.body instanceof FormData ? fetch : fetchText)(url, init);
  const results: SeedResult[] = [];

  async function runRemainingSeeds(): Promise<void> {
    for (let seed = seeds.shift(); seed !== undefined; seed = seeds.shift()) {
      const result = await runSeed({ serverUrl: server.url, pool, fetch: fetchAny }, seed);
      results.push(result);
      for (const violation of result.violations) console.error(`Seed ${seed}: ${violation}`);
      if (results.length % 100 === 0) console.log(`${results.length} seeds done`);
    }
  }

  try {
    await Promise.all(Array.from({ length: concurrency }, runRemainingSeeds));
  } finally {
    await pool.end();
    await server.stop();
  }

  const sumField = (name: Exclude<keyof SeedResult, 'violations'>) =>
    results.reduce((total, result) => total + result[name], 0);
  const failedCount = results.filter(({ violations }) => violations.length > 0).length;
  console.log(
    `${results.length} seeds, ${failedCount} failed: ${sumField('actionCount')} actions, ` +
      `${sumField('noticeCount')} notices, ${sumField('requestCount')} requests, ` +
      `${sumField('batchCount')} batches, ${sumField('faultCount')} network faults, ${Math.round(process.uptime())} s`,
  );
  if (failedCount > 0) process.exitCode = 1;
}

runSimulation().catch((error: unknown) => {
  console.error(error);
  process.exit(1);
});
