import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { actionLogs } from '../../src/db/schema';
import type { Term } from '../../src/schemas/entities';
import {
  createChainFixture,
  getProblem,
  TEST_START_TIME,
  useTestApp,
  type ChainFixture,
} from '../support';

const testApp = useTestApp();
let chain: ChainFixture;
let term: Term;

beforeEach(async () => {
  chain = await createChainFixture(testApp);
  term = await chain.createTerm({ expiryDate: '2027-03-01', quantity: 5 });
});

async function listActions(): Promise<string[]> {
  const entries = await testApp.db
    .select()
    .from(actionLogs)
    .where(eq(actionLogs.storeId, chain.storeId))
    .orderBy(actionLogs.id);
  return entries.map(({ action }) => action);
}

async function describeTerms(): Promise<string[]> {
  const { terms } = await chain.worker.sync();
  return terms
    .map(({ expiryDate, quantity, status }) => `${expiryDate} ${quantity} ${status}`)
    .sort();
}

describe('editing a term', () => {
  it('recomputes the status for the new date', async () => {
    const edited = await chain.worker.changeTerm(term.id, {
      action: 'edit',
      expiryDate: '2027-01-01',
    });

    expect(edited).toMatchObject({ id: term.id, expiryDate: '2027-01-01', status: 'to_remove' });
  });

  it("keeps a colleague's unseen pieces on top of a recount", async () => {
    await chain.createTerm({ quantity: 10 }, chain.manager);

    await chain.worker.changeTerm(term.id, { action: 'edit', quantity: 6, baseQuantity: 5 });

    expect(await describeTerms()).toEqual(['2027-03-01 16 active']);
  });

  it('leaves unseen pieces on the original date', async () => {
    await chain.createTerm({ quantity: 10 }, chain.manager);

    await chain.worker.changeTerm(term.id, {
      action: 'edit',
      expiryDate: '2027-04-01',
      baseQuantity: 5,
    });

    expect(await describeTerms()).toEqual(['2027-03-01 10 active', '2027-04-01 5 active']);
  });

  it('merges into the term on an occupied date, and leaves a tombstone', async () => {
    const occupant = await chain.createTerm({ expiryDate: '2027-04-01', quantity: 2 });
    const { cursor } = await chain.worker.sync();

    await chain.worker.changeTerm(term.id, { action: 'edit', expiryDate: '2027-04-01' });

    expect(await chain.worker.sync({ since: cursor })).toMatchObject({
      terms: [{ id: occupant.id, quantity: 7 }],
      deleted: { terms: [{ id: term.id, mergedIntoId: occupant.id }] },
    });
  });

  it('applies a later write to the term that it was merged into', async () => {
    const occupant = await chain.createTerm({ expiryDate: '2027-04-01' });
    await chain.manager.changeTerm(term.id, { action: 'edit', expiryDate: '2027-04-01' });

    const closed = await chain.worker.changeTerm(term.id, { action: 'sold_out' });

    expect(closed).toMatchObject({ id: occupant.id, status: 'sold_out' });
  });

  it("does not undo a colleague's later edit when it is repeated", async () => {
    const edit = { clientOpId: randomUUID(), action: 'edit', quantity: 6 };
    await chain.worker.changeTerm(term.id, edit);
    await chain.manager.changeTerm(term.id, { action: 'edit', quantity: 9 });

    expect((await chain.worker.changeTerm(term.id, edit)).quantity).toBe(9);
  });

  it('answers 404 to a user of another store', async () => {
    const otherStoreManager = await chain.addUser('manager', (await chain.addStore()).id);

    const response = await otherStoreManager.patch(`/terms/${term.id}`, {
      action: 'edit',
      quantity: 1,
    });

    expect(getProblem(response)).toEqual([404, 'not_found']);
  });
});

describe('closing a term', () => {
  it('records who removed it, when, and the pieces found', async () => {
    const removed = await chain.manager.changeTerm(term.id, { action: 'remove', quantity: 2 });

    expect(removed).toMatchObject({
      status: 'removed',
      quantity: 2,
      closedBy: chain.manager.user.id,
      closedAt: TEST_START_TIME,
    });
  });

  it("keeps a colleague's unseen delivery open, under the id of the operation", async () => {
    const clientOpId = randomUUID();
    await chain.createTerm({ quantity: 20 }, chain.manager);

    await chain.worker.changeTerm(term.id, { clientOpId, action: 'sold_out', baseQuantity: 5 });

    expect((await chain.worker.sync()).terms).toMatchObject([
      { id: clientOpId, quantity: 20, status: 'active' },
      { id: term.id, quantity: 5, status: 'sold_out' },
    ]);
  });

  it('refuses a split whose id belongs to an existing term', async () => {
    const change = { clientOpId: term.id, action: 'sold_out', baseQuantity: 2 };

    expect(getProblem(await chain.worker.patch(`/terms/${term.id}`, change))).toEqual([
      409,
      'id_in_use',
    ]);
  });

  it('logs once when two phones remove it concurrently', async () => {
    await Promise.all(
      [chain.worker, chain.manager].map((client) =>
        client.changeTerm(term.id, { action: 'remove' }),
      ),
    );

    expect(await listActions()).toEqual(['create', 'remove']);
  });

  it('refuses any other change afterwards', async () => {
    await chain.worker.changeTerm(term.id, { action: 'remove' });

    const response = await chain.worker.patch(`/terms/${term.id}`, { action: 'sold_out' });

    expect(getProblem(response)).toEqual([409, 'term_closed']);
  });

  it('loses no piece to concurrent creates', async () => {
    const createRequests = Array.from({ length: 12 }, () =>
      chain.createTerm({ quantity: 1 }, chain.manager),
    );
    await Promise.all([
      ...createRequests,
      chain.worker.changeTerm(term.id, { action: 'remove', baseQuantity: 5 }),
    ]);

    expect(await describeTerms()).toEqual(['2027-03-01 12 active', '2027-03-01 5 removed']);
  });
});

describe('confirming a price tag', () => {
  const confirmation = { action: 'discount_applied', discountPercent: 30 };

  it('stores the time and the percent', async () => {
    expect(await chain.worker.changeTerm(term.id, confirmation)).toMatchObject({
      discountAppliedAt: TEST_START_TIME,
      discountPercent: 30,
    });
  });

  it('is cleared by a new delivery', async () => {
    await chain.worker.changeTerm(term.id, confirmation);

    expect((await chain.createTerm()).discountAppliedAt).toBeNull();
  });

  it('stays a no-op when it is repeated after a new delivery', async () => {
    const redundant = { ...confirmation, clientOpId: randomUUID() };
    await chain.manager.changeTerm(term.id, confirmation);
    await chain.worker.changeTerm(term.id, redundant);
    await chain.createTerm();

    expect((await chain.worker.changeTerm(term.id, redundant)).discountAppliedAt).toBeNull();
  });
});

describe('deleting a term', () => {
  it('answers with the tombstone that /sync delivers', async () => {
    const { cursor } = await chain.worker.sync();

    const response = await chain.worker.delete(`/terms/${term.id}`);

    expect((await chain.worker.sync({ since: cursor })).deleted.terms).toEqual([
      { ...response.json(), mergedIntoId: null },
    ]);
  });

  it('keeps unseen pieces open', async () => {
    await chain.createTerm({ quantity: 20 }, chain.manager);

    await chain.worker.delete(`/terms/${term.id}`, { baseQuantity: 5 });

    expect(await describeTerms()).toEqual(['2027-03-01 20 active']);
  });

  it('is a no-op for the second phone', async () => {
    await chain.worker.delete(`/terms/${term.id}`);

    const response = await chain.manager.delete(`/terms/${term.id}`);

    expect([response.statusCode, await listActions()]).toEqual([200, ['create', 'delete']]);
  });

  it('makes a later edit answer 404', async () => {
    await chain.worker.delete(`/terms/${term.id}`);

    const response = await chain.manager.patch(`/terms/${term.id}`, {
      action: 'edit',
      quantity: 1,
    });

    expect(getProblem(response)).toEqual([404, 'not_found']);
  });
});
