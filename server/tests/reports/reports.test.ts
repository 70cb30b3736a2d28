import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { users } from '../../src/db/schema';
import { createChainFixture, getProblem, useTestApp, type ChainFixture } from '../support';
import { getSheetValues, loadWorkbook } from '../support/workbook';
import { readReport, requestReport } from './report-support';

const testApp = useTestApp();
let chain: ChainFixture;

beforeEach(async () => {
  chain = await createChainFixture(testApp);
});

const readSheets = (type: string, language?: string) =>
  readReport(chain.manager, { type, storeId: chain.storeId }, language);

describe('expiring', () => {
  it('has exactly the columns Section, Title, PLU, Expiry, Qty and Added by', async () => {
    const card = await chain.addCard({ title: '=1+1', plu: '0042' });
    await chain.createTerm({ itemId: card.id, expiryDate: '2027-01-15', quantity: 7 });

    const response = await requestReport(chain.manager, {
      type: 'expiring',
      storeId: chain.storeId,
    });

    expect(getSheetValues((await loadWorkbook(response.rawPayload)).worksheets[0])).toEqual([
      ['Section', 'Title', 'PLU', 'Expiry', 'Qty', 'Added by'],
      ['Dairy', '=1+1', '0042', new Date('2027-01-15T00:00:00Z'), 7, 'Test worker'],
    ]);
  });

  it('includes both ends of the period, in date order', async () => {
    for (const day of [18, 17, 10, 9]) {
      await chain.createTerm({
        expiryDate: `2027-01-${String(day).padStart(2, '0')}`,
        quantity: day,
      });
    }

    const [rows] = await readSheets('expiring');

    expect(rows.map((row) => row.Qty)).toEqual([10, 17]);
  });

  it('leaves out closed terms, deleted terms and other stores', async () => {
    const soldOut = await chain.createTerm({ expiryDate: '2027-01-11' });
    await chain.worker.changeTerm(soldOut.id, { action: 'sold_out' });
    await chain.worker.delete(
      `/terms/${(await chain.createTerm({ expiryDate: '2027-01-12' })).id}`,
    );
    await chain.createTerm(
      { storeId: (await chain.addStore()).id, expiryDate: '2027-01-13' },
      chain.admin,
    );

    expect(await readSheets('expiring')).toEqual([[]]);
  });
});

describe('write_off', () => {
  it('lists what was removed, when and by whom', async () => {
    const term = await chain.createTerm({ expiryDate: '2027-01-09' });
    await chain.manager.changeTerm(term.id, { action: 'remove', quantity: 3 });

    const [rows] = await readSheets('write_off');

    expect(rows).toEqual([
      {
        'Removed at': new Date('2027-01-10T12:00:00Z'),
        'Removed by': 'Test manager',
        Section: 'Dairy',
        Title: 'Whole milk',
        PLU: null,
        Expiry: new Date('2027-01-09T00:00:00Z'),
        Qty: 3,
        Barcode: null,
      },
    ]);
  });

  it('leaves out terms that sold out', async () => {
    await chain.worker.changeTerm((await chain.createTerm()).id, { action: 'sold_out' });

    expect(await readSheets('write_off')).toEqual([[]]);
  });

  it("takes days and times in the store's time zone", async () => {
    const { id: storeId } = await chain.addStore({ timezone: 'Asia/Tokyo' });
    for (const instant of ['10T14:59', '10T15:00', '11T14:59', '11T15:00']) {
      testApp.setTime(`2027-01-${instant}:00Z`);
      const term = await chain.createTerm({ storeId }, chain.admin);
      await chain.admin.changeTerm(term.id, { action: 'remove' });
    }

    const [rows] = await readReport(chain.admin, {
      type: 'write_off',
      storeId,
      from: '2027-01-11',
      to: '2027-01-11',
    });

    expect(rows.map((row) => row['Removed at'])).toEqual([
      new Date('2027-01-11T00:00:00Z'),
      new Date('2027-01-11T23:59:00Z'),
    ]);
  });
});

describe('employee', () => {
  it("counts each person's actions, and lists staff who did nothing", async () => {
    const term = await chain.createTerm();
    await chain.createTerm({ expiryDate: '2027-03-02' });
    await chain.worker.changeTerm(term.id, { action: 'remove', quantity: 4 });

    const [summary] = await readSheets('employee');

    expect(summary).toMatchObject([
      { Employee: 'Test manager', Role: 'Manager', 'All actions': 0 },
      { Employee: 'Test worker', 'All actions': 3, Added: 2, Removed: 1, 'Pieces written off': 4 },
    ]);
  });

  it('lists the actions in the order in which they occurred', async () => {
    const term = await chain.createTerm({ occurredAt: '2027-01-10T08:00:00Z' });
    await chain.createTerm({ expiryDate: '2027-03-02', quantity: 2 });
    await chain.manager.changeTerm(term.id, {
      action: 'sold_out',
      occurredAt: '2027-01-10T09:00:00Z',
    });

    const [, actions] = await readSheets('employee');

    expect(actions.map((row) => [row.Employee, row.Action, row.Qty])).toEqual([
      ['Test worker', 'Added', 5],
      ['Test manager', 'Sold out', 5],
      ['Test worker', 'Added', 2],
    ]);
  });

  it('includes deactivated staff', async () => {
    await chain.createTerm();
    await testApp.db.update(users).set({ active: false }).where(eq(users.id, chain.worker.user.id));

    const [summary] = await readSheets('employee');

    expect(summary[1]).toMatchObject({ Employee: 'Test worker', Account: 'Deactivated', Added: 1 });
  });
});

describe('language', () => {
  it.each([
    ['ru-RU,ru;q=0.9,en;q=0.8', { Действие: 'Добавлено' }],
    ['de-DE', { Action: 'Added' }],
  ])('answers Accept-Language %s with %o', async (language, expected) => {
    await chain.createTerm();

    const [, actions] = await readSheets('employee', language);

    expect(actions).toMatchObject([expected]);
  });
});

describe('request', () => {
  it('names the file after the type and period', async () => {
    const response = await requestReport(chain.admin, { type: 'expiring', storeId: chain.storeId });

    expect(response.headers['content-disposition']).toBe(
      'attachment; filename="expiring_2027-01-10_2027-01-17.xlsx"',
    );
  });

  it('refuses a period that ends before it starts', async () => {
    const query = { type: 'expiring', storeId: chain.storeId, to: '2027-01-09' };

    expect(getProblem(await requestReport(chain.admin, query))).toEqual([400, 'validation_failed']);
  });
});
