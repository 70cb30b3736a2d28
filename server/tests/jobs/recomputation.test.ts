import { addDays, getTermStatus } from '@shelfround/domain';
import { sql } from 'drizzle-orm';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { runTransaction } from '../../src/db/database';
import { startJobs } from '../../src/jobs/start-jobs';
import { recomputeDueStores } from '../../src/services/recomputation/recompute-stores';
import { incrementVersion } from '../../src/services/versions';
import {
  createChainFixture,
  TEST_TODAY,
  useTestApp,
  waitForBlockedQuery,
  type ChainFixture,
} from '../support';

const testApp = useTestApp();
let chain: ChainFixture;

function recomputeStores(): Promise<number> {
  return recomputeDueStores(testApp.dependencies);
}

beforeEach(async () => {
  await testApp.db.execute(sql`truncate chains cascade`);
  chain = await createChainFixture(testApp);
  await recomputeStores();
});

function createTermDueIn(daysLeft: number, storeId = chain.storeId) {
  return chain.createTerm({ storeId, expiryDate: addDays(TEST_TODAY, daysLeft) }, chain.admin);
}

async function listStatuses(storeId = chain.storeId): Promise<string[]> {
  const { terms } = await chain.admin.sync({ storeId });
  return terms
    .sort((left, right) => left.expiryDate.localeCompare(right.expiryDate))
    .map(({ status }) => status);
}

function setDiscountDays(discountDays: number) {
  return chain.admin.patch(`/sections/${chain.section.id}`, { discountDays });
}

describe('recomputation after a rule change', () => {
  it.each([
    { removalLeadDays: 0, discountDays: 3 },
    { removalLeadDays: 2, discountDays: 0 },
    { removalLeadDays: 2, discountDays: 1 },
    { removalLeadDays: 1, discountDays: 3 },
  ])('stores what getTermStatus derives for %o', async (rule) => {
    const dayCounts = [-1, 0, 1, 2, 3, 4];
    for (const daysLeft of dayCounts) await createTermDueIn(daysLeft);
    await chain.manager.patch(`/stores/${chain.storeId}`, {
      removalLeadDays: rule.removalLeadDays,
    });
    await setDiscountDays(rule.discountDays);

    await recomputeStores();

    expect(await listStatuses()).toEqual(
      dayCounts.map((daysLeft) => getTermStatus({ ...rule, daysLeft })),
    );
  });

  it("applies a section's rule in the chain's other stores", async () => {
    const store = await chain.addStore();
    await createTermDueIn(2, store.id);
    await recomputeStores();

    await setDiscountDays(3);
    await recomputeStores();

    expect(await listStatuses(store.id)).toEqual(['discount']);
  });

  it("follows a card into another section's rule", async () => {
    const section = await chain.addSection({ discountDays: 3 });
    await createTermDueIn(2);

    await chain.worker.patch(`/cards/${chain.card.id}`, { sectionId: section.id });
    await recomputeStores();

    expect(await listStatuses()).toEqual(['discount']);
  });

  it('follows the store into a time zone that is a day behind', async () => {
    testApp.setTime('2027-01-10T02:00:00Z');
    await createTermDueIn(0);

    await chain.admin.patch(`/stores/${chain.storeId}`, { timezone: 'America/Los_Angeles' });
    await recomputeStores();

    expect(await listStatuses()).toEqual(['active']);
  });

  it('syncs only the open terms whose status changed', async () => {
    const term = await createTermDueIn(2);
    await createTermDueIn(20);
    await chain.worker.changeTerm((await createTermDueIn(1)).id, { action: 'sold_out' });
    const { cursor } = await chain.worker.sync();

    await setDiscountDays(3);
    await recomputeStores();

    expect((await chain.worker.sync({ since: cursor })).terms).toMatchObject([
      { id: term.id, status: 'discount' },
    ]);
  });

  it('is not due after a change that affects no status', async () => {
    await chain.admin.patch(`/sections/${chain.section.id}`, { name: 'Milk', discountPercent: 30 });

    expect(await recomputeStores()).toBe(0);
  });

  it('runs again for a rule that changes while it is running', async () => {
    await createTermDueIn(2);
    await setDiscountDays(3);
    const concurrentSteps = await runTransaction(testApp.db, async (tx) => {
      await incrementVersion(tx, { type: 'store', id: chain.storeId });
      const recomputation = recomputeStores();
      await waitForBlockedQuery(testApp);
      return [
        recomputation,
        chain.manager.patch(`/stores/${chain.storeId}`, { removalLeadDays: 2 }),
      ];
    });
    await Promise.all(concurrentSteps);

    await recomputeStores();

    expect(await listStatuses()).toEqual(['to_remove']);
  });
});

describe('daily recomputation', () => {
  it.each([
    ['2027-01-10T23:04:59Z', 'active'],
    ['2027-01-10T23:05:00Z', 'to_remove'],
  ])("at %s leaves a Berlin store's term of 11 January as %s", async (instant, expectedStatus) => {
    const store = await chain.addStore({ timezone: 'Europe/Berlin' });
    await createTermDueIn(1, store.id);
    await recomputeStores();
    testApp.setTime(instant);

    await recomputeStores();

    expect(await listStatuses(store.id)).toEqual([expectedStatus]);
  });

  it('catches up after days of downtime', async () => {
    await createTermDueIn(3);
    testApp.setTime('2027-01-14T15:00:00Z');

    await recomputeStores();

    expect(await listStatuses()).toEqual(['to_remove']);
  });

  it('handles each store once when several processes poll', async () => {
    for (let index = 0; index < 4; index += 1) await chain.addStore();
    testApp.setTime('2027-01-11T00:05:00Z');

    const storeCounts = await Promise.all([
      recomputeStores(),
      recomputeStores(),
      recomputeStores(),
    ]);

    expect(storeCounts.reduce((sum, count) => sum + count)).toBe(5);
  });

  it('is run by the started jobs', async () => {
    await createTermDueIn(1);
    onTestFinished(startJobs(testApp.dependencies).stop);

    testApp.setTime('2027-01-11T00:05:00Z');

    await vi.waitFor(async () => expect(await listStatuses()).toEqual(['to_remove']), 10_000);
  });
});
