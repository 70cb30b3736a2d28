import { describe, expect, it } from 'vitest';
import { parseRow } from '../../src/services/catalog-file/parse-row';
import { CATALOG_FIELDS, type CatalogField } from '../../src/services/catalog-file/types';

const HEADER = {
  rowNumber: 1,
  cells: [...CATALOG_FIELDS],
  columnIndexes: new Map(CATALOG_FIELDS.map((field, index) => [field, index])),
};

function parseCell(field: CatalogField, cell: string) {
  const values: Partial<Record<CatalogField, string>> = { title: 'Milk', [field]: cell };
  return parseRow(
    { rowNumber: 2, cells: CATALOG_FIELDS.map((name) => values[name] ?? '') },
    HEADER,
  );
}

describe('valid cells', () => {
  it.each<[CatalogField, string, unknown]>([
    ['title', ' Whole\u00a0 milk\u0000', 'Whole milk'],
    ['barcode', '0050000463916', '0050000463916'],
    ['barcode', '4600000000017.0', '4600000000017'],
    ['barcode', '4 600000 000017', '4600000000017'],
    ['barcode', '4,600,000,000,017', '4600000000017'],
    ['barcode', "'4600000000017", '4600000000017'],
    ['barcode', 'AB-12', 'AB-12'],
    ['barcode', '0', null],
    ['barcode', 'N/A', null],
    ['plu', '="0042"', '0042'],
    ['section', '-', null],
    ['shelfLifeDays', '14 days', 14],
    ['shelfLifeDays', '14 сут.', 14],
    ['shelfLifeDays', '14,0', 14],
    ['shelfLifeDays', '1,095', 1095],
    ['shelfLifeDays', '1 000', 1000],
    ['shelfLifeDays', '１４', 14],
    ['shelfLifeDays', '0', null],
  ])('reads the %s %j as %j', (field, cell, expected) => {
    expect(parseCell(field, cell)).toMatchObject({ row: { [field]: expected }, warnings: [] });
  });
});

describe('row errors', () => {
  it.each<[CatalogField, string, string]>([
    ['title', ' ', 'title_missing'],
    ['title', 'Total:', 'not_an_item'],
    ['barcode', '4.60703E+12', 'barcode_scientific_notation'],
    ['barcode', '4,60703E+12', 'barcode_scientific_notation'],
    ['barcode', '4600000000017, 4600000000024', 'barcode_multiple'],
    ['barcode', '1'.repeat(129), 'barcode_too_long'],
    ['plu', '1'.repeat(33), 'plu_too_long'],
    ['section', 's'.repeat(81), 'section_too_long'],
    ['shelfLifeDays', '1.5', 'shelf_life_invalid'],
    ['shelfLifeDays', '1.000', 'shelf_life_invalid'],
    ['shelfLifeDays', '-3', 'shelf_life_invalid'],
    ['shelfLifeDays', '6 months', 'shelf_life_invalid'],
    ['shelfLifeDays', '10000', 'shelf_life_invalid'],
  ])('rejects the %s %j with %s', (field, cell, code) => {
    expect(parseCell(field, cell)).toMatchObject({ error: { rowNumber: 2, code } });
  });
});

describe('row warnings', () => {
  it('shortens a title of 150 characters to 120', () => {
    const title = 'a'.repeat(120);

    expect(parseCell('title', 'a'.repeat(150))).toMatchObject({
      row: { title },
      warnings: [{ rowNumber: 2, code: 'title_shortened', value: title }],
    });
  });

  it('does not cut an emoji in half', () => {
    const start = 'a'.repeat(119);

    expect(parseCell('title', `${start}🥛`)).toMatchObject({ row: { title: start } });
  });

  it('joins the lines of a title', () => {
    expect(parseCell('title', 'Whole\r\nmilk')).toMatchObject({
      warnings: [{ code: 'title_line_break', value: 'Whole milk' }],
    });
  });
});
