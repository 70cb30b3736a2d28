import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { actionLogs } from '../../src/db/schema';
import { createTerm, type NewTerm } from '../../src/services/terms/term-commands';
import { createChainFixture, useTestApp, type ChainFixture } from '../support';
import { createProcessContext } from '../support/process-context';

const testApp = useTestApp();
let chain: ChainFixture;

beforeEach(async () => {
  chain = await createChainFixture(testApp);
});

async function createTermInOwnPool(body: object): Promise<void> {
  await createTerm(createProcessContext(testApp), chain.worker.user, body as NewTerm);
}

describe('concurrent term writes through separate pools', () => {
  it('sum their quantities in one term', async () => {
    const bodies = Array.from({ length: 12 }, () => chain.buildTermBody({ quantity: 2 }));

    await Promise.all(bodies.map(createTermInOwnPool));

    expect((await chain.worker.sync()).terms).toMatchObject([{ quantity: 24 }]);
  });

  it('apply a repeated operation once', async () => {
    await Promise.all(Array(12).fill(chain.buildTermBody()).map(createTermInOwnPool));

    expect(await testApp.db.$count(actionLogs, eq(actionLogs.storeId, chain.storeId))).toBe(1);
  });
});

it('applies the write that follows a refused one in the same store', async () => {
  const bodies = [chain.buildTermBody({ expiryDate: '2040-01-01' }), chain.buildTermBody()];

  const responses = await Promise.all(bodies.map((body) => chain.worker.post('/terms', body)));

  expect(responses.map(({ statusCode }) => statusCode)).toEqual([422, 201]);
});
