import { LIMITS } from '@shelfround/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseCatalog } from '../../src/services/catalog-file/parse-catalog';
import { createXlsxFile } from '../support/workbook';

const MILK = {
  title: 'Milk',
  barcode: '4600000000017',
  plu: '0042',
  section: 'Dairy',
  shelfLifeDays: 7,
};
const HEADER = ['Title', 'Barcode', 'PLU', 'Section', 'Shelf life (days)'];
const CELLS = ['Milk', '4600000000017', '0042', 'Dairy', '7'];
const CLEAN_CSV = `${HEADER.join(',')}\n${CELLS.join(',')}\n`;

const parseText = (text: string) => parseCatalog(Buffer.from(text));
const parseTitles = async (text: string) => (await parseText(text)).rows.map((row) => row.title);

describe('CSV forms', () => {
  it.each([
    ['commas', CLEAN_CSV],
    ['semicolons', CLEAN_CSV.replaceAll(',', ';')],
    ['tabs', CLEAN_CSV.replaceAll(',', '\t')],
    ['a byte order mark', `\ufeff${CLEAN_CSV}`],
    ['CRLF', CLEAN_CSV.replaceAll('\n', '\r\n')],
    ['CR', CLEAN_CSV.replaceAll('\n', '\r')],
    ['a title above the header', `Products\nExported on 10 January, 09:00\n${CLEAN_CSV}`],
    ['empty rows', `\n${CLEAN_CSV.replaceAll('\n', '\n\n,,,,\n')}`],
    ['upper-case headers', CLEAN_CSV.replace(/.*/, (header) => header.toUpperCase())],
    ['quotes around every cell', CLEAN_CSV.replace(/[^,\n]+/g, '"$&"')],
    ['spaces around cells', CLEAN_CSV.replaceAll(',', ' , ')],
    ['another column order', `${HEADER.toReversed()}\n${CELLS.toReversed()}`],
  ])('reads a file with %s', async (_, text) => {
    expect(await parseText(text)).toMatchObject({ rows: [MILK], rowErrors: [], rowWarnings: [] });
  });

  it('keeps empty cells in a tab-separated file', async () => {
    const { rows } = await parseText('Barcode\tPLU\tTitle\n\t\tMilk');

    expect(rows).toMatchObject([{ barcode: null, plu: null, title: 'Milk' }]);
  });

  it('keeps commas in a file with only a title column', async () => {
    expect(await parseTitles('Title\nMilk 3,2%')).toEqual(['Milk 3,2%']);
  });

  it.each([
    ['Pizza 12"', 'Pizza 12"'],
    ['"Pizza 12"", thin"', 'Pizza 12", thin'],
    ['"Венские" вафли', '"Венские" вафли'],
    ['"Unclosed', '"Unclosed'],
  ])('reads the cell %s and the rows below it', async (cell, title) => {
    const titles = await parseTitles(`Title,PLU\n${cell},1\nBread,2\nKvas "Old" 1 l,3`);

    expect(titles).toEqual([title, 'Bread', 'Kvas "Old" 1 l']);
  });

  it('numbers rows as a spreadsheet does', async () => {
    const { rows } = await parseText('Catalog\n\nTitle,Notes\nMilk,"two\nlines"\n\nBread,');

    expect(rows.map((row) => row.rowNumber)).toEqual([4, 6]);
  });

  it('reports a header that is repeated after a page break', async () => {
    const { rowErrors } = await parseText(CLEAN_CSV + CLEAN_CSV);

    expect(rowErrors).toEqual([{ rowNumber: 3, code: 'not_an_item', value: 'Title' }]);
  });

  it('reports a row whose cells an unquoted comma has shifted', async () => {
    const { rowErrors } = await parseText('Title,PLU\nMilk 3,2%,42');

    expect(rowErrors).toEqual([{ rowNumber: 2, code: 'too_many_cells', value: '42' }]);
  });
});

describe('headers', () => {
  it.each([
    'product_name;EAN-13;PLU code;Department;shelfLifeDays',
    'Наименование;Штрих-код;Артикул;Отдел;Срок годности, дн.',
    'Bezeichnung;EAN;PLU-Nr.;Warengruppe;Haltbarkeit (Tage)',
    'Désignation;Code-barres;Code PLU;Rayon;Durée de vie (jours)',
    'Nombre;Codigo de barras;PLU;Sección;Vida útil (días)',
  ])('recognizes %s', async (header) => {
    expect((await parseText(`${header}\n${CELLS.join(';')}`)).rows).toMatchObject([MILK]);
  });

  it('prefers Name to Description', async () => {
    expect(await parseTitles('Description,Name\nFresh and cold,Milk')).toEqual(['Milk']);
  });

  it('lists the columns that it does not read', async () => {
    const catalog = await parseText('Code,Title,Shelf life (months)\n17,Milk,2');

    expect(catalog.ignoredColumnNames).toEqual(['Code', 'Shelf life (months)']);
  });
});

describe('workbooks', () => {
  it('reads a barcode and a shelf life stored as numbers', async () => {
    const file = await createXlsxFile([HEADER, ['Milk', 4600000000017, '0042', 'Dairy', 7]]);

    expect((await parseCatalog(file)).rows).toMatchObject([MILK]);
  });

  it('reports a number too long for a spreadsheet to have kept its digits', async () => {
    const file = await createXlsxFile([HEADER, ['Milk', 4.60703e17]]);

    expect((await parseCatalog(file)).rowErrors).toMatchObject([
      { code: 'barcode_scientific_notation' },
    ]);
  });

  it('counts the empty rows above the header', async () => {
    const file = await createXlsxFile([[], ['Catalog'], [], HEADER, CELLS]);

    expect((await parseCatalog(file)).rows).toMatchObject([{ rowNumber: 5 }]);
  });

  it('skips a cover sheet', async () => {
    const file = await createXlsxFile([['Name', 'Weekly export']], [HEADER, CELLS]);

    expect((await parseCatalog(file)).rows).toMatchObject([MILK]);
  });
});

describe('refusals', () => {
  it.each([
    ['Windows-1252 text', Buffer.from('Title\nCrème', 'latin1'), 'import_not_utf8'],
    ['UTF-16 text', Buffer.from('\ufeffTitle\nMilk', 'utf16le'), 'import_not_utf8'],
    ['an empty file', Buffer.alloc(0), 'import_unreadable'],
    ['a PDF', Buffer.from('%PDF-1.7'), 'import_unreadable'],
    ['a legacy .xls', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'import_unreadable'],
    ['a file without a title column', Buffer.from('Barcode\n123'), 'import_title_column_missing'],
  ])('refuses %s', async (_, file, code) => {
    await expect(parseCatalog(file)).rejects.toMatchObject({ code });
  });

  it.each([10, 100, 2_000, 3_000, -30])('refuses a workbook cut at byte %i', async (end) => {
    const file = await createXlsxFile([HEADER, CELLS]);

    await expect(parseCatalog(file.subarray(0, end))).rejects.toMatchObject({
      code: 'import_unreadable',
    });
  });

  it('refuses one row more than the limit', async () => {
    const text = `Title\n${'Milk\n'.repeat(LIMITS.importRows + 1)}`;

    await expect(parseText(text)).rejects.toMatchObject({ code: 'import_too_many_rows' });
  });
});

it('accounts for every line, whatever quotes and delimiters its title holds', async () => {
  const titleArbitrary = fc.string({ unit: fc.constantFrom('a', 'я', '"', ',', ';', ' ') });
  const property = fc.asyncProperty(fc.array(titleArbitrary, { maxLength: 6 }), async (titles) => {
    const lines = titles.map((title, index) => `${title}\t${index + 1}`);

    const { rows, rowErrors, rowWarnings } = await parseText(['Title\tPLU', ...lines].join('\n'));

    // Two lone quotes form a valid multi-line cell, which is reported as a warning.
    const hasJoinedLines = rowWarnings.some(({ code }) => code === 'title_line_break');
    expect(hasJoinedLines || rows.length + rowErrors.length === lines.length).toBe(true);
  });
  await fc.assert(property, { seed: 1, numRuns: 200 });
});
