import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { users } from '../../src/db/schema';
import { renewEpoch } from '../../src/services/sync/epoch';
import {
  createChainFixture,
  getProblem,
  TEST_START_TIME,
  useTestApp,
  type ChainFixture,
} from '../support';

const MS_PER_DAY = 86_400_000;
const testApp = useTestApp();
let chain: ChainFixture;

beforeEach(async () => {
  chain = await createChainFixture(testApp);
});

async function updateWorker(values: Partial<typeof users.$inferInsert>): Promise<void> {
  await testApp.db.update(users).set(values).where(eq(users.id, chain.worker.user.id));
}

describe('a first sync', () => {
  it("returns the chain's data for the caller's store", async () => {
    const tag = await chain.addTag();

    expect(await chain.worker.sync()).toMatchObject({
      hasMore: false,
      serverTime: TEST_START_TIME,
      storeId: chain.storeId,
      currentUser: chain.worker.user,
      chain: { id: chain.chainId, plan: 'free' },
      cards: [{ id: chain.card.id }],
      tags: [{ id: tag.id }],
    });
  });

  it('has only the id and name of colleagues', async () => {
    expect((await chain.worker.sync()).users).toContainEqual({
      id: chain.admin.user.id,
      displayName: 'Owner',
    });
  });

  it('shows a worker nothing of another store', async () => {
    const { id: storeId } = await chain.addStore();
    await chain.addTag({ storeId });
    await chain.createTerm({ storeId }, chain.admin);

    expect(await chain.worker.sync()).toMatchObject({
      stores: [{ id: chain.storeId }],
      tags: [],
      terms: [],
    });
  });

  it("shows an admin every store, and defaults to the chain's first", async () => {
    await chain.addStore();

    const page = await chain.admin.sync();

    expect([page.storeId, page.stores.length]).toEqual([chain.storeId, 2]);
  });

  it.each([
    [7, 1],
    [8, 0],
  ])('after %i days includes %i closed term', async (dayCount, termCount) => {
    await chain.worker.changeTerm((await chain.createTerm()).id, { action: 'remove' });
    testApp.advanceTime(dayCount * MS_PER_DAY);

    expect((await chain.worker.sync()).terms).toHaveLength(termCount);
  });

  it('omits earlier tombstones', async () => {
    await chain.addCard({ deletedAt: new Date() });
    await chain.worker.delete(`/terms/${(await chain.createTerm()).id}`);

    expect((await chain.worker.sync()).deleted).toEqual({
      sections: [],
      cards: [],
      tags: [],
      terms: [],
    });
  });

  it("answers 404 for another chain's store", async () => {
    const { storeId } = await createChainFixture(testApp);

    expect(getProblem(await chain.admin.get('/sync', { storeId }))).toEqual([404, 'not_found']);
  });
});

describe('a later sync', () => {
  it('returns only the changed rows', async () => {
    await chain.createTerm();
    const { cursor } = await chain.worker.sync();
    const term = await chain.createTerm({ expiryDate: '2027-04-01' });

    expect(await chain.worker.sync({ since: cursor })).toMatchObject({
      stores: [],
      sections: [],
      users: [],
      cards: [],
      terms: [term],
    });
  });

  it('returns tombstones', async () => {
    const { cursor } = await chain.worker.sync();
    const deletedAt = new Date();
    const section = await chain.addSection({ deletedAt });
    const card = await chain.addCard({ deletedAt });
    const tag = await chain.addTag({ deletedAt });

    expect((await chain.worker.sync({ since: cursor })).deleted).toMatchObject({
      sections: [{ id: section.id }],
      cards: [{ id: card.id }],
      tags: [{ id: tag.id }],
    });
  });

  it('returns a closure however long ago it occurred', async () => {
    const { id } = await chain.createTerm();
    const { cursor } = await chain.worker.sync();
    await chain.manager.changeTerm(id, { action: 'remove' });
    testApp.advanceTime(30 * MS_PER_DAY);

    expect((await chain.worker.sync({ since: cursor })).terms).toMatchObject([
      { id, status: 'removed' },
    ]);
  });

  it('misses no row of 16 concurrent writers', async () => {
    let { cursor } = await chain.worker.sync();
    const receivedIds = new Set<string>();
    let isWriting = true;
    const writers = Array.from({ length: 16 }, async (_, writerIndex) => {
      for (let day = 10; day < 20; day += 1) {
        await chain.createTerm({ expiryDate: `${2000 + writerIndex}-01-${day}` });
      }
    });
    const pendingWrites = Promise.all(writers).finally(() => (isWriting = false));

    for (let isLastPage = false; !isLastPage;) {
      isLastPage = !isWriting;
      const page = await chain.worker.sync({ since: cursor });
      for (const { id } of page.terms) receivedIds.add(id);
      cursor = page.cursor;
    }

    await pendingWrites;
    expect(receivedIds.size).toBe(160);
  });
});

describe('pendingOpId', () => {
  it('is answered with the id of the resulting row', async () => {
    const pendingOpId = randomUUID();
    const existing = await chain.createTerm();
    await chain.createTerm({ clientOpId: pendingOpId });

    expect((await chain.worker.sync({ pendingOpId })).pendingOpResultIds).toEqual({
      [pendingOpId]: existing.id,
    });
  });

  it("is left out for another user's operation", async () => {
    const { clientOpId } = await chain.createTerm({}, chain.manager);

    expect((await chain.worker.sync({ pendingOpId: clientOpId })).pendingOpResultIds).toEqual({});
  });
});

describe('a cursor', () => {
  it.each([
    ['the user is moved', async () => updateWorker({ storeId: (await chain.addStore()).id })],
    ["the user's role changes", () => updateWorker({ role: 'manager' })],
    ['the epoch is renewed', () => renewEpoch(testApp.db)],
  ])('is invalid after %s', async (_name, applyChange) => {
    const { cursor } = await chain.worker.sync();

    await applyChange();

    expect(getProblem(await chain.worker.get('/sync', { since: cursor }))).toEqual([
      410,
      'cursor_invalid',
    ]);
  });

  it.each(['garbage', Buffer.from('{"epoch":1}').toString('base64url')])(
    '%s is invalid',
    async (since) => {
      expect(getProblem(await chain.worker.get('/sync', { since }))).toEqual([
        410,
        'cursor_invalid',
      ]);
    },
  );
});

it('gives a moved worker all terms of the new store, and none of the old', async () => {
  const { id: storeId } = await chain.addStore();
  const term = await chain.createTerm({ storeId }, chain.admin);
  await chain.createTerm();

  await updateWorker({ storeId });

  expect((await chain.worker.sync()).terms).toEqual([term]);
});
