import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { beforeEach, expect, it, vi } from 'vitest';
import { runTransaction } from '../../src/db/database';
import { cards } from '../../src/db/schema';
import { incrementVersion } from '../../src/services/versions';
import { createChainFixture, useTestApp, type ChainFixture } from '../support';

const testApp = useTestApp();
let chains: ChainFixture[];

beforeEach(async () => {
  chains = [];
  while (chains.length < 3) chains.push(await createChainFixture(testApp));
});

function postTerm(chain: ChainFixture, fields = {}) {
  return chain.worker.post('/terms', chain.buildTermBody(fields));
}

async function waitForBlockedQuery() {
  await vi.waitFor(
    async () => {
      const { rowCount } = await testApp.db.$client.query(
        `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
      );
      expect(rowCount).toBe(1);
    },
    { timeout: 10_000 },
  );
}

it('gives each store its own term when their writes arrive together', async () => {
  await Promise.all(chains.map((chain, index) => postTerm(chain, { quantity: index + 1 })));

  const pages = await Promise.all(chains.map((chain) => chain.worker.sync()));

  expect(pages.map(({ terms }) => terms.map(({ quantity }) => quantity))).toEqual([[1], [2], [3]]);
});

it('refuses only the write that caused a conflict', async () => {
  const id = randomUUID();

  const [first, second, unrelated] = await Promise.all([
    postTerm(chains[0], { id }),
    postTerm(chains[1], { id }),
    postTerm(chains[2]),
  ]);

  expect([first.statusCode, second.statusCode].sort()).toEqual([201, 409]);
  expect(unrelated.statusCode).toBe(201);
});

it("answers one store while another store's counter is locked", async () => {
  const [lockedChain, otherChain] = chains;

  const { blockedWrite, response } = await runTransaction(testApp.db, async (tx) => {
    await incrementVersion(tx, { type: 'store', id: lockedChain.storeId });
    return { blockedWrite: postTerm(lockedChain), response: await postTerm(otherChain) };
  });

  expect([response.statusCode, (await blockedWrite).statusCode]).toEqual([201, 201]);
});

it('waits for a card that another transaction locks and does not delete', async () => {
  const [chain] = chains;

  const { blockedWrite } = await runTransaction(testApp.db, async (tx) => {
    await tx.select().from(cards).where(eq(cards.id, chain.buildTermBody().itemId)).for('update');
    const blockedWrite = postTerm(chain);
    await waitForBlockedQuery();
    return { blockedWrite };
  });

  expect((await blockedWrite).statusCode).toBe(201);
});
