import { randomUUID } from 'node:crypto';
import { getBarcodeKey, LIMITS } from '@shelfround/domain';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import type { SectionRow } from '../../src/db/schema';
import type { ImportedCard } from '../../src/services/card-import/match-cards';
import { planImport } from '../../src/services/card-import/plan-import';
import type { CatalogRow } from '../../src/services/catalog-file/types';

const SECTIONS = [
  { id: 'dairy', name: 'Dairy', sortOrder: 0 },
  { id: 'other', name: 'Other', sortOrder: 1, isFallback: true },
  { id: 'discount', name: 'Discount', sortOrder: 2, isSystem: true },
] as SectionRow[];

function createPlan(rowValues: Partial<CatalogRow>[], cardValues: Partial<ImportedCard>[] = []) {
  const identity = { title: 'Milk', barcode: null, plu: null };
  const rows = rowValues.map((values, index) => ({
    ...identity,
    rowNumber: index + 2,
    section: null,
    shelfLifeDays: null,
    ...values,
  }));
  const cards = cardValues.map((values) => ({
    ...identity,
    id: randomUUID(),
    barcodeKey: values.barcode ? getBarcodeKey(values.barcode) : null,
    sectionId: 'dairy',
    shelfLifeAmount: null,
    shelfLifeUnit: null,
    ...values,
  }));
  return planImport(rows, { cards, sections: SECTIONS });
}

it.each(['02345673', '023456000073', '2345673'])(
  'matches the barcode %s to the card 02345673',
  async (barcode) => {
    expect(await createPlan([{ barcode }], [{ barcode: '02345673' }])).toMatchObject({
      unchangedCount: 1,
    });
  },
);

it('matches a row without a barcode by PLU', async () => {
  const plan = await createPlan(
    [{ plu: '42', title: 'Cream' }],
    [{ id: 'card', barcode: '111', plu: '42' }],
  );

  expect(plan.updatedCards).toMatchObject([{ id: 'card', barcode: '111', title: 'Cream' }]);
});

it('keeps the leading zeros that a spreadsheet dropped from a PLU', async () => {
  expect(await createPlan([{ plu: '42' }], [{ plu: '0042' }])).toMatchObject({ unchangedCount: 1 });
});

it('creates a card for a new barcode even if its PLU is known', async () => {
  const plan = await createPlan([{ barcode: '222', plu: '42' }], [{ barcode: '111', plu: '42' }]);

  expect(plan).toMatchObject({ newCards: [{ barcode: '222' }], updatedCards: [] });
});

it('reports a PLU that several cards share', async () => {
  const plan = await createPlan(
    [{ plu: '42' }],
    [
      { barcode: '111', plu: '42' },
      { barcode: '222', plu: '42' },
    ],
  );

  expect(plan.rowErrors).toEqual([{ rowNumber: 2, code: 'plu_ambiguous', value: '42' }]);
});

it('matches section names in any letter case', async () => {
  const plan = await createPlan([
    { plu: '1', section: 'DAIRY' },
    { plu: '2', section: 'Tea' },
    { plu: '3', section: 'tea' },
  ]);

  expect(plan.newSections).toMatchObject([{ name: 'Tea', sortOrder: 3 }]);
});

it('reports a row in the system section', async () => {
  const plan = await createPlan([{ section: 'discount' }]);

  expect(plan).toMatchObject({ newCards: [], rowErrors: [{ code: 'section_reserved' }] });
});

it('refuses more new sections than the limit', async () => {
  const rows = Array.from({ length: LIMITS.importNewSections + 1 }, (_, index) => ({
    plu: `${index}`,
    section: `Section ${index}`,
  }));

  await expect(createPlan(rows)).rejects.toMatchObject({ code: 'import_too_many_sections' });
});

it('plans no change for a file that has just been applied', async () => {
  const itemArbitrary = fc.record({
    title: fc.constantFrom('Milk', 'MILK', 'Tea'),
    barcode: fc.constantFrom(null, '111', '222', '333'),
    plu: fc.constantFrom(null, '1', '01', '2'),
  });
  const cardsArbitrary = fc.uniqueArray(itemArbitrary, {
    comparator: (left, right) => left.barcode !== null && left.barcode === right.barcode,
  });
  const property = fc.asyncProperty(
    fc.array(itemArbitrary),
    cardsArbitrary,
    async (rows, items) => {
      const cards = items.map((item, index) => ({ ...item, id: `${index}` }));
      const { newCards, updatedCards } = await createPlan(rows, cards);
      const cardsById = new Map(
        [...cards, ...updatedCards, ...newCards].map((card) => [card.id, card]),
      );

      expect(await createPlan(rows, [...cardsById.values()])).toMatchObject({
        newCards: [],
        updatedCards: [],
      });
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 500 });
});
