import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createChainFixture, getProblem, useTestApp, type ChainFixture } from '../support';

const testApp = useTestApp();
let chain: ChainFixture;

beforeEach(async () => {
  chain = await createChainFixture(testApp);
});

function buildCardBody(fields = {}) {
  return {
    clientOpId: randomUUID(),
    id: randomUUID(),
    title: 'Kefir',
    sectionId: chain.section.id,
    ...fields,
  };
}

function postCard(fields = {}, client = chain.worker) {
  return client.post('/cards', buildCardBody(fields));
}

describe('POST /cards', () => {
  it('answers 201 with the card that it stored', async () => {
    const fields = {
      barcode: '4600000000017',
      plu: '0042',
      photoUrl: `/media/${randomUUID()}`,
      shelfLife: { amount: 36, unit: 'hours' },
    };

    const response = await postCard(fields);

    expect(response.statusCode).toBe(201);
    expect(response.json()).toMatchObject({ ...fields, createdBy: chain.worker.user.id });
  });

  it("delivers the card to the chain's other stores", async () => {
    const colleague = await chain.addUser('worker', (await chain.addStore()).id);

    const card = (await postCard()).json();

    expect((await colleague.sync()).cards).toContainEqual(card);
  });

  it('creates one card for concurrent repeats', async () => {
    const body = buildCardBody();

    const responses = await Promise.all([1, 2, 3].map(() => chain.worker.post('/cards', body)));

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 200, 201]);
  });

  it('answers a repeat with the last state of a card that was deleted since', async () => {
    const body = buildCardBody();
    await chain.worker.post('/cards', body);
    await chain.manager.delete(`/cards/${body.id}`);

    const response = await chain.worker.post('/cards', body);

    expect(response.json()).toMatchObject({ id: body.id, deleted: true });
  });

  it.each([
    ['050000463916', '0050000463916'],
    ['02345673', '023456000073'],
    ['023456000073', '2345673'],
  ])('answers 200 with the card of %s for the barcode %s', async (firstBarcode, secondBarcode) => {
    const existing = (await postCard({ barcode: firstBarcode })).json();

    const response = await postCard({ barcode: secondBarcode, title: 'Other title' });

    expect([response.statusCode, response.json()]).toEqual([200, existing]);
  });

  it('gives two phones that send the same barcode at once the same card', async () => {
    const [first, second] = await Promise.all(
      [chain.worker, chain.manager].map((client) => postCard({ barcode: '4600000000017' }, client)),
    );

    expect(first.json()).toEqual(second.json());
  });

  it('returns the card sold by weight for another label with its prefix', async () => {
    const variableMeasurePrefix = '2302148';
    const existing = await postCard({ barcode: '2302148210869', variableMeasurePrefix });

    const response = await postCard({ barcode: '2302148200006', variableMeasurePrefix });

    expect(response.json().id).toBe(existing.json().id);
  });

  it('keeps store codes apart that are not sold by weight', async () => {
    await postCard({ barcode: '2000000000015' });

    expect((await postCard({ barcode: '2000000000022' })).statusCode).toBe(201);
  });

  it('keeps cards without a barcode apart', async () => {
    await postCard({ barcode: null });

    expect((await postCard({ barcode: null })).statusCode).toBe(201);
  });

  it('accepts a barcode that another chain uses', async () => {
    await (await createChainFixture(testApp)).addCard({ barcode: '4600000000017' });

    expect((await postCard({ barcode: '4600000000017' })).statusCode).toBe(201);
  });

  it('accepts the barcode of a deleted card', async () => {
    await chain.addCard({ barcode: '4600000000017', deletedAt: new Date() });

    expect((await postCard({ barcode: '4600000000017' })).statusCode).toBe(201);
  });

  it('puts a card whose section was deleted into "Other"', async () => {
    const section = await chain.addSection({ deletedAt: new Date() });

    const card = (await postCard({ sectionId: section.id })).json();

    const { sections } = await chain.worker.sync();
    expect(sections.find(({ id }) => id === card.sectionId)?.name).toBe('Other');
  });

  it('refuses the system section', async () => {
    const section = (await chain.worker.sync()).sections.find(({ isSystem }) => isSystem);

    expect(getProblem(await postCard({ sectionId: section?.id }))).toEqual([
      403,
      'section_protected',
    ]);
  });

  it('refuses the id of an existing card', async () => {
    expect(getProblem(await postCard({ id: chain.card.id }))).toEqual([409, 'id_in_use']);
  });

  it.each([
    ['a blank title', { title: '  ' }],
    ['a title of 121 characters', { title: 'x'.repeat(121) }],
    ['a photo on another server', { photoUrl: 'https://example.com/photo.jpg' }],
    ['a prefix without a barcode', { variableMeasurePrefix: '2302148' }],
    [
      'the prefix of an ordinary barcode',
      { barcode: '4600000000017', variableMeasurePrefix: '4600000' },
    ],
  ])('refuses %s', async (_name, fields) => {
    expect(getProblem(await postCard(fields))).toEqual([400, 'validation_failed']);
  });
});
