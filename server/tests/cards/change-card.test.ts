import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { runTransaction } from '../../src/db/database';
import {
  createChainFixture,
  getProblem,
  useTestApp,
  waitForBlockedQuery,
  type ChainFixture,
} from '../support';

const SOLD_BY_WEIGHT = { barcode: '2302148210869', variableMeasurePrefix: '2302148' };

const testApp = useTestApp();
let chain: ChainFixture;

beforeEach(async () => {
  chain = await createChainFixture(testApp);
});

function patchCard(id: string, fields: Record<string, unknown>) {
  return chain.worker.patch(`/cards/${id}`, fields);
}

describe('PATCH /cards/:id', () => {
  it("keeps a colleague's change to another field", async () => {
    const card = await chain.addCard({
      ...SOLD_BY_WEIGHT,
      shelfLifeAmount: 3,
      shelfLifeUnit: 'days',
    });
    await chain.manager.patch(`/cards/${card.id}`, { plu: '77' });

    const response = await patchCard(card.id, { title: 'Gouda' });

    expect(response.json()).toMatchObject({
      ...SOLD_BY_WEIGHT,
      title: 'Gouda',
      plu: '77',
      shelfLife: { amount: 3, unit: 'days' },
    });
  });

  it('clears the fields that are null', async () => {
    const card = await chain.addCard({
      barcode: '1',
      plu: '7',
      shelfLifeAmount: 3,
      shelfLifeUnit: 'days',
    });
    const change = { barcode: null, plu: null, shelfLife: null };

    expect((await patchCard(card.id, change)).json()).toMatchObject(change);
  });

  it('does not undo a later change when it is repeated', async () => {
    const change = { clientOpId: randomUUID(), title: 'First' };
    await patchCard(chain.card.id, change);
    await patchCard(chain.card.id, { title: 'Second' });

    expect((await patchCard(chain.card.id, change)).json().title).toBe('Second');
  });

  it("refuses another form of another card's barcode", async () => {
    await chain.addCard({ barcode: '050000463916' });

    const response = await patchCard(chain.card.id, { barcode: '0050000463916' });

    expect(getProblem(response)).toEqual([409, 'barcode_in_use']);
  });

  it("refuses another card's prefix", async () => {
    await chain.addCard(SOLD_BY_WEIGHT);

    const response = await patchCard(chain.card.id, {
      ...SOLD_BY_WEIGHT,
      barcode: '2302148200006',
    });

    expect(getProblem(response)).toEqual([409, 'barcode_in_use']);
  });

  it.each([
    ['2399999210869', '2399999'],
    ['4600000000017', null],
    [null, null],
  ])('derives the prefix for the new barcode %s as %s', async (barcode, expectedPrefix) => {
    const card = await chain.addCard(SOLD_BY_WEIGHT);

    expect((await patchCard(card.id, { barcode })).json().variableMeasurePrefix).toBe(
      expectedPrefix,
    );
  });

  it('moves a card to "Other" if the chosen section was deleted', async () => {
    const section = await chain.addSection({ deletedAt: new Date() });

    const card = (await patchCard(chain.card.id, { sectionId: section.id })).json();

    const { sections } = await chain.worker.sync();
    expect(card.sectionId).toBe(sections.find(({ isFallback }) => isFallback)?.id);
  });

  it('answers 404 for a deleted card', async () => {
    await chain.manager.delete(`/cards/${chain.card.id}`);

    expect(getProblem(await patchCard(chain.card.id, { title: 'Kefir' }))).toEqual([
      404,
      'not_found',
    ]);
  });
});

describe('DELETE /cards/:id', () => {
  function deleteCard() {
    return chain.manager.delete(`/cards/${chain.card.id}`);
  }

  it('answers with the tombstone that phones sync', async () => {
    const { cursor } = await chain.worker.sync();

    const response = await deleteCard();

    expect((await chain.worker.sync({ since: cursor })).deleted.cards).toEqual([response.json()]);
  });

  it('answers a second deletion with the same tombstone', async () => {
    const first = await deleteCard();

    expect((await deleteCard()).json()).toEqual(first.json());
  });

  it('refuses while a closed term references the card', async () => {
    await chain.worker.changeTerm((await chain.createTerm()).id, { action: 'sold_out' });

    expect(getProblem(await deleteCard())).toEqual([409, 'card_in_use']);
  });

  it("refuses while another store's term references the card", async () => {
    await chain.createTerm({ storeId: (await chain.addStore()).id }, chain.admin);

    expect(getProblem(await deleteCard())).toEqual([409, 'card_in_use']);
  });

  it('deletes a card whose only term was deleted', async () => {
    await chain.worker.delete(`/terms/${(await chain.createTerm()).id}`);

    expect((await deleteCard()).statusCode).toBe(200);
  });

  it('makes a queued term for the card fail with 404', async () => {
    await deleteCard();

    expect(getProblem(await chain.worker.post('/terms', chain.buildTermBody()))).toEqual([
      404,
      'not_found',
    ]);
  });

  it('waits for a term write in progress, and then refuses', async () => {
    const term = await chain.createTerm({ itemId: (await chain.addCard()).id });

    const { deletion } = await runTransaction(testApp.db, async (tx) => {
      await tx.execute(sql`update terms set item_id = ${chain.card.id} where id = ${term.id}`);
      const pendingResponse = Promise.resolve(deleteCard());
      await waitForBlockedQuery(testApp);
      return { deletion: pendingResponse };
    });

    expect(getProblem(await deletion)).toEqual([409, 'card_in_use']);
  });
});
