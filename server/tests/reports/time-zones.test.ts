import { beforeEach, describe, expect, it } from 'vitest';
import { createChainFixture, getProblem, useTestApp, type ChainFixture } from '../support';
import { readReport } from './report-support';

const testApp = useTestApp();
let chain: ChainFixture;

beforeEach(async () => {
  chain = await createChainFixture(testApp);
});

/** Creates a store that removes 1 piece at each of `instants`, and returns its id. */
async function addStoreWithRemovals(timezone: string, instants: string[]): Promise<string> {
  const { id: storeId } = await chain.addStore({ timezone });
  for (const instant of instants) {
    testApp.setTime(instant);
    const term = await chain.createTerm({ storeId, quantity: 1 }, chain.admin);
    await chain.admin.changeTerm(term.id, { action: 'remove' });
  }
  return storeId;
}

function getAdjacentInstants(start: string, end: string): Record<'inside' | 'outside', string[]> {
  const subtractMillisecond = (instant: string) => new Date(Date.parse(instant) - 1).toISOString();
  return { inside: [start, subtractMillisecond(end)], outside: [subtractMillisecond(start), end] };
}

describe.each([
  ['has 23 hours', 'Europe/Berlin', '2027-03-28', '2027-03-27T23:00Z', '2027-03-28T22:00Z'],
  ['starts at 01:00', 'Atlantic/Azores', '2027-03-28', '2027-03-28T01:00Z', '2027-03-29T00:00Z'],
  ['has 00:00 twice', 'Atlantic/Azores', '2027-10-31', '2027-10-31T00:00Z', '2027-11-01T01:00Z'],
  ['precedes that one', 'Atlantic/Azores', '2027-10-30', '2027-10-30T00:00Z', '2027-10-31T00:00Z'],
  ['has 23:00 twice', 'Asia/Beirut', '2027-10-30', '2027-10-29T21:00Z', '2027-10-30T22:00Z'],
  ['ends at 23:00', 'America/Nuuk', '2027-03-27', '2027-03-27T02:00Z', '2027-03-28T01:00Z'],
])('a day that %s (%s, %s)', (_description, timezone, date, start, end) => {
  const period = { from: date, to: date };
  const { inside, outside } = getAdjacentInstants(start, end);

  it('bounds a report', async () => {
    const storeId = await addStoreWithRemovals(timezone, [...inside, ...outside]);

    const [rows] = await readReport(chain.admin, { type: 'write_off', storeId, ...period });

    expect(rows.map((row) => (row['Removed at'] as Date).toISOString().slice(0, 10))).toEqual([
      date,
      date,
    ]);
  });

  it('bounds the statistics', async () => {
    const storeId = await addStoreWithRemovals(timezone, [...inside, ...outside]);

    const response = await chain.admin.get('/statistics', { storeId, ...period });

    expect(response.json().writtenOffQuantity).toBe(inside.length);
  });
});

it.each(['CET', 'ist', 'AET'])('refuses the abbreviation %s as a time zone', async (timezone) => {
  const response = await chain.admin.patch(`/stores/${chain.storeId}`, { timezone });

  expect(getProblem(response)).toEqual([400, 'validation_failed']);
});
