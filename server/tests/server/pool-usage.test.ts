import { expect, it } from 'vitest';
import { runTransaction } from '../../src/db/database';
import { incrementVersion } from '../../src/services/versions';
import { createChainFixture, useTestApp, waitForBlockedQuery } from '../support';

const testApp = useTestApp();

it("saves a term while more card writes than the pool has connections wait for the chain's counter", async () => {
  const chain = await createChainFixture(testApp);
  const poolSize = testApp.db.$client.options.max;

  const { termResponse, cardResponses } = await runTransaction(testApp.db, async (tx) => {
    await incrementVersion(tx, { type: 'chain', id: chain.chainId });
    const pendingResponses = Array.from({ length: poolSize + 1 }, async (_, index) =>
      chain.worker.patch(`/cards/${chain.card.id}`, { title: `Title ${index}` }),
    );
    await waitForBlockedQuery(testApp);
    return {
      termResponse: await chain.worker.post('/terms', chain.buildTermBody()),
      cardResponses: pendingResponses,
    };
  });
  await Promise.all(cardResponses);

  expect(termResponse.statusCode).toBe(201);
});
