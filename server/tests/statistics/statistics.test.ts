import { beforeEach, expect, it } from 'vitest';
import type { Statistics } from '../../src/schemas/statistics';
import {
  createChainFixture,
  getProblem,
  getSuccessBody,
  useTestApp,
  type ChainFixture,
} from '../support';

const PERIOD = { from: '2027-01-01', to: '2027-01-10' };

const testApp = useTestApp();
let chain: ChainFixture;

beforeEach(async () => {
  chain = await createChainFixture(testApp);
});

interface Closing {
  at?: string;
  action?: 'remove' | 'sold_out';
  hasPriceTag?: boolean;
  [termField: string]: unknown;
}

async function addClosedTerm({
  at = '2027-01-05T12:00Z',
  action = 'remove',
  hasPriceTag,
  ...fields
}: Closing = {}) {
  testApp.setTime(at);
  const { id } = await chain.createTerm(fields, chain.admin);
  if (hasPriceTag)
    await chain.admin.changeTerm(id, { action: 'discount_applied', discountPercent: 30 });
  await chain.admin.changeTerm(id, { action });
}

async function getStatistics(query = {}, client = chain.admin): Promise<Statistics> {
  return getSuccessBody(await client.get('/statistics', { ...PERIOD, ...query }));
}

it('has a zero for every week of a period without history', async () => {
  expect((await getStatistics()).weeks).toEqual([
    { startDate: '2027-01-01', quantity: 0, previousQuantity: 0 },
    { startDate: '2027-01-08', quantity: 0, previousQuantity: 0 },
  ]);
});

it('compares written-off pieces by week with as many days before the period', async () => {
  await addClosedTerm({ at: '2026-12-21T23:59Z', quantity: 100 });
  await addClosedTerm({ at: '2026-12-22T00:00Z', quantity: 1 });
  await addClosedTerm({ at: '2026-12-31T23:59Z', quantity: 2 });
  await addClosedTerm({ at: '2027-01-07T23:59Z', quantity: 4 });
  await addClosedTerm({ at: '2027-01-08T00:00Z', quantity: 8 });
  await addClosedTerm({ at: '2027-01-11T00:00Z', quantity: 100 });

  expect(await getStatistics()).toMatchObject({
    writtenOffQuantity: 12,
    previousWrittenOffQuantity: 3,
    weeks: [
      { quantity: 4, previousQuantity: 1 },
      { quantity: 8, previousQuantity: 2 },
    ],
  });
});

it('does not count sold-out or deleted terms as write-offs', async () => {
  await addClosedTerm({ action: 'sold_out', hasPriceTag: true });
  await chain.worker.delete(`/terms/${(await chain.createTerm()).id}`);

  expect(await getStatistics()).toMatchObject({
    writtenOffQuantity: 0,
    topItems: [],
    topSections: [],
  });
});

it('ranks items and sections by pieces written off', async () => {
  const section = await chain.addSection({ name: 'Flowers' });
  const roses = await chain.addCard({ title: 'Roses', sectionId: section.id });
  await addClosedTerm({ quantity: 2 });
  await addClosedTerm({ quantity: 3 });
  await addClosedTerm({ itemId: roses.id, quantity: 9 });

  expect(await getStatistics()).toMatchObject({
    topItems: [
      { itemId: roses.id, title: 'Roses', quantity: 9, termCount: 1 },
      { title: 'Whole milk', quantity: 5, termCount: 2 },
    ],
    topSections: [
      { sectionId: section.id, name: 'Flowers', quantity: 9, termCount: 1 },
      { name: 'Dairy', quantity: 5, termCount: 2 },
    ],
  });
});

it('counts how many terms with a price tag sold out', async () => {
  await addClosedTerm({ hasPriceTag: true, action: 'sold_out' });
  await addClosedTerm({ hasPriceTag: true, action: 'remove' });
  await addClosedTerm({ action: 'sold_out' });

  expect(await getStatistics()).toMatchObject({
    discountedTermCount: 2,
    discountedSoldOutCount: 1,
  });
});

it("counts a removal as late from the store's day after the expiry date", async () => {
  const { id: storeId } = await chain.addStore({ timezone: 'Asia/Tokyo' });
  await addClosedTerm({ storeId, expiryDate: '2027-01-05', at: '2027-01-05T14:59Z' });
  await addClosedTerm({ storeId, expiryDate: '2027-01-05', at: '2027-01-05T15:00Z' });

  expect(await getStatistics()).toMatchObject({ removedTermCount: 2, removedAfterExpiryCount: 1 });
});

it("takes the chain's period in each store's own time zone", async () => {
  const tokyo = await chain.addStore({ timezone: 'Asia/Tokyo' });
  await addClosedTerm({ at: '2026-12-31T20:00Z', quantity: 1 });
  await addClosedTerm({ at: '2026-12-31T20:00Z', quantity: 2, storeId: tokyo.id });

  expect(await getStatistics()).toMatchObject({
    writtenOffQuantity: 2,
    previousWrittenOffQuantity: 1,
  });
});

it('covers only the store given as storeId', async () => {
  await addClosedTerm({ quantity: 1 });
  await addClosedTerm({ quantity: 2, storeId: (await chain.addStore()).id });

  expect((await getStatistics({ storeId: chain.storeId })).writtenOffQuantity).toBe(1);
});

it("covers only a manager's own store when storeId is absent", async () => {
  await addClosedTerm({ quantity: 1 });
  await addClosedTerm({ quantity: 2, storeId: (await chain.addStore()).id });

  expect((await getStatistics({}, chain.manager)).writtenOffQuantity).toBe(1);
});

it('refuses a period of more than two years', async () => {
  const response = await chain.admin.get('/statistics', { ...PERIOD, from: '2025-01-01' });

  expect(getProblem(response)).toEqual([400, 'validation_failed']);
});
