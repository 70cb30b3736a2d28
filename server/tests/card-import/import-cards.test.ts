import { randomUUID } from 'node:crypto';
import { LIMITS } from '@shelfround/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import type { ImportResult } from '../../src/services/card-import/import-cards';
import { recomputeDueStores } from '../../src/services/recomputation/recompute-stores';
import {
  createChainFixture,
  getProblem,
  getSuccessBody,
  useTestApp,
  type ChainFixture,
} from '../support';
import { createXlsxFile, getSheetValues, loadWorkbook } from '../support/workbook';

const HEADER = 'Title,Barcode,PLU,Section,Shelf life (days)';

const testApp = useTestApp();
let chain: ChainFixture;

beforeEach(async () => {
  chain = await createChainFixture(testApp);
});

const uploadFile = (content: Buffer | string, query = {}) =>
  chain.admin.upload('/cards/import', content, 'catalog.csv', query);

async function importLines(lines: string[], query = {}): Promise<ImportResult> {
  return getSuccessBody(await uploadFile([HEADER, ...lines].join('\n'), query));
}

async function findCard(title: string) {
  const { cards, sections } = await chain.worker.sync();
  const card = cards.find((candidate) => candidate.title === title);
  return card && { ...card, sectionName: sections.find(({ id }) => id === card.sectionId)?.name };
}

describe('applying a file', () => {
  it('delivers a new card, with its new section, to phones that have already synced', async () => {
    const { cursor } = await chain.worker.sync();

    await importLines(['Roses,4600000000017,0042,Flowers,7']);

    const { cards, sections } = await chain.worker.sync({ since: cursor });
    expect(sections).toMatchObject([{ name: 'Flowers', discountDays: 0 }]);
    expect(cards).toMatchObject([
      {
        title: 'Roses',
        barcode: '4600000000017',
        plu: '0042',
        sectionId: sections[0].id,
        shelfLife: { amount: 7, unit: 'days' },
      },
    ]);
  });

  it('puts a new card without a section into "Other"', async () => {
    await importLines(['Roses']);

    expect(await findCard('Roses')).toMatchObject({ sectionName: 'Other' });
  });

  it('updates the card with the same barcode key, and erases nothing', async () => {
    const values = {
      barcode: '0050000463916',
      plu: '7',
      shelfLifeAmount: 2,
      shelfLifeUnit: 'months',
    } as const;
    const { id } = await chain.addCard(values);

    await importLines(['Cream,50000463916,,,']);

    expect(await findCard('Cream')).toMatchObject({
      id,
      barcode: '0050000463916',
      plu: '7',
      sectionName: 'Dairy',
      shelfLife: { amount: 2, unit: 'months' },
    });
  });

  it('applies the valid rows and reports the others in row order', async () => {
    const result = await importLines([
      'Tea,111',
      'Green tea,0111',
      'Kefir,4.60703E+12',
      `${'a'.repeat(150)},222`,
    ]);

    expect(result).toMatchObject({
      createdCount: 2,
      rowErrors: [
        { rowNumber: 3, code: 'duplicate_row', value: '2' },
        { rowNumber: 4, code: 'barcode_scientific_notation', value: '4.60703E+12' },
      ],
      rowWarnings: [{ rowNumber: 5, code: 'title_shortened' }],
    });
  });

  it('changes no row when the same file is imported again', async () => {
    const lines = ['Roses,4600000000017,,Flowers,7', 'Bread,,42', 'Cake of the day'];
    await importLines(lines);
    const { cursor } = await chain.worker.sync();

    const result = await importLines(lines);

    expect(result).toMatchObject({ createdCount: 0, updatedCount: 0, unchangedCount: 3 });
    expect(await chain.worker.sync({ since: cursor })).toMatchObject({ cards: [], sections: [] });
  });

  it('has the terms of a card recomputed when it moves to another section', async () => {
    await chain.addSection({ name: 'Chilled', discountDays: 5, discountPercent: 30 });
    await chain.createTerm({ expiryDate: '2027-01-12' });
    await recomputeDueStores(testApp.dependencies);

    await importLines(['Whole milk,,,Chilled']);
    await recomputeDueStores(testApp.dependencies);

    expect((await chain.worker.sync()).terms).toMatchObject([{ status: 'discount' }]);
  });

  it('answers a repeated request with the first result', async () => {
    const query = { clientOpId: randomUUID() };
    const firstResult = await importLines(['Roses'], query);

    expect(await importLines(['Roses'], query)).toEqual(firstResult);
  });

  it('creates a card once when two imports run at the same time', async () => {
    const results = await Promise.all([importLines(['Bread,,42']), importLines(['Bread,,42'])]);

    expect(results.map(({ createdCount }) => createdCount).toSorted()).toEqual([0, 1]);
  });

  it("does not match another chain's card", async () => {
    await (await createChainFixture(testApp)).addCard({ barcode: '4600000000017' });

    expect(await importLines(['Roses,4600000000017'])).toMatchObject({ createdCount: 1 });
  });

  it('does not match a deleted card', async () => {
    await chain.addCard({ barcode: '4600000000017', deletedAt: new Date() });

    expect(await importLines(['Roses,4600000000017'])).toMatchObject({ createdCount: 1 });
  });
});

describe('dry run', () => {
  it('changes nothing', async () => {
    const { cursor } = await chain.worker.sync();

    await importLines(['Roses,,,Flowers'], { dryRun: true });

    expect(await chain.worker.sync({ since: cursor })).toMatchObject({ cards: [], sections: [] });
  });

  it('predicts the result of an import with the same clientOpId', async () => {
    const clientOpId = randomUUID();
    const preview = await importLines(['Roses,,,Flowers'], { clientOpId, dryRun: true });

    expect(await importLines(['Roses,,,Flowers'], { clientOpId })).toEqual(preview);
    expect(await findCard('Roses')).toBeDefined();
  });
});

describe('refusals', () => {
  it('refuses a file over the size limit', async () => {
    const response = await uploadFile(Buffer.alloc(LIMITS.importBytes + 1, 'a'));

    expect(getProblem(response)).toEqual([413, 'import_too_large']);
  });

  it('says how to save a file that is not UTF-8', async () => {
    const response = await uploadFile(Buffer.from('Title\nCrème', 'latin1'));

    expect(response.json()).toMatchObject({
      code: 'import_not_utf8',
      detail: expect.stringContaining('CSV UTF-8'),
    });
  });

  it('refuses a truncated upload', async () => {
    const response = await chain.admin.inject({
      method: 'POST',
      url: `/cards/import?clientOpId=${randomUUID()}`,
      headers: { 'content-type': 'multipart/form-data; boundary=x' },
      body: '--x\r\nContent-Disposition: form-data; name="file"; filename="a.csv"\r\n\r\nTitle\nMilk',
    });

    expect(getProblem(response)).toEqual([400, 'validation_failed']);
  });
});

it.each(['en', 'ru'])('recognizes every column of the %s template', async (language) => {
  const template = await chain.admin.inject({
    url: '/cards/import/template',
    headers: { 'accept-language': language },
  });
  const [headers] = getSheetValues((await loadWorkbook(template.rawPayload)).worksheets[0]);

  await uploadFile(
    await createXlsxFile([headers as string[], ['Roses', '111', '42', 'Flowers', 7]]),
  );

  expect(await findCard('Roses')).toMatchObject({
    barcode: '111',
    plu: '42',
    sectionName: 'Flowers',
    shelfLife: { amount: 7 },
  });
});
