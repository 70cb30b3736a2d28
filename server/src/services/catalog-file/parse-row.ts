import { LIMITS } from '@shelfround/domain';
import { cleanText } from './clean-text';
import type { Header } from './find-header';
import type {
  CatalogField,
  CatalogRow,
  RowError,
  RowErrorCode,
  RowWarning,
  TableRow,
} from './types';

const PLACEHOLDER_PATTERN = /^([-–—]+|#?n\/a|#н\/д|null|\\N)$/i;
const SCIENTIFIC_NOTATION_PATTERN = /^\d+([.,]\d+)?e\+?\d{1,2}$/i;
const BARCODE_LIST_PATTERN = /^\d{8,}\s*[\s,;|/]\s*\d{8,}/;
const GROUPED_DIGITS_PATTERN = /^(\d{1,3}([,.'’]\d{3}){2,}|\d+( \d+)+)$/;
// 1,095 can only be thousands of days, but 1.000 and 1.500 may be decimals and stay invalid.
const THOUSANDS_SEPARATOR_PATTERN = /(?<=^\d)( (?=\d{3})|[.,](?=\d{3})(?!\d00))/;
const TOTAL_PATTERN = /^((grand |sub)?totals?|итого|всего|summe|gesamt) ?:?$/i;
const DAY_COUNT_PATTERN =
  /^(\d+)(?:[.,]0{1,2})? ?(?:d|days?|д|дн|день|дня|дней|сут|сутки|суток|tage?|j|jours?|d[ií]as?)?\.?$/i;

export type ParsedRow = { row: CatalogRow; warnings: RowWarning[] } | { error: RowError };

/** Converts full-width digits, and unwraps `'0042`, `="0042"` and `42.0`. */
function cleanCode(text: string): string {
  return text.normalize('NFKC').replace(/^(?:'(\d+)|="(.*)"|(\d+)[.,]0{1,2})$/, '$1$2$3');
}

function cleanBarcode(text: string): string {
  const code = cleanCode(text);
  // Tills export 0 for an item that has no barcode.
  if (/^0+$/.test(code)) return '';
  const isGrouped = GROUPED_DIGITS_PATTERN.test(code) && !BARCODE_LIST_PATTERN.test(code);
  return isGrouped ? code.replace(/\D/g, '') : code;
}

/** Returns 0 for an empty cell, which is also what tills export for "none", and NaN if invalid. */
function parseDayCount(text: string): number {
  if (text === '') return 0;
  const dayCount = Number(
    DAY_COUNT_PATTERN.exec(text.normalize('NFKC').replace(THOUSANDS_SEPARATOR_PATTERN, ''))?.[1],
  );
  return dayCount <= LIMITS.shelfLifeAmount.max ? dayCount : NaN;
}

/** Shortens `text` to the title limit without splitting a surrogate pair. */
function truncateText(text: string): string {
  return text
    .slice(0, LIMITS.titleLength.max)
    .replace(/[\ud800-\udbff]$/, '')
    .trimEnd();
}

export function parseRow({ rowNumber, cells }: TableRow, header: Header): ParsedRow {
  const getCell = (field: CatalogField): string =>
    cells[header.columnIndexes.get(field) ?? -1] ?? '';
  const getOptionalText = (field: CatalogField): string =>
    cleanText(getCell(field)).replace(PLACEHOLDER_PATTERN, '');
  const createError = (code: RowErrorCode, value: string): ParsedRow => ({
    error: { rowNumber, code, value: truncateText(value) },
  });

  const fullTitle = cleanText(getCell('title'));
  const barcode = cleanBarcode(getOptionalText('barcode'));
  const plu = cleanCode(getOptionalText('plu'));
  const section = getOptionalText('section');
  const shelfLife = getOptionalText('shelfLifeDays');
  const shelfLifeDays = parseDayCount(shelfLife);
  // An unquoted delimiter inside a cell shifts the following cells into the wrong columns.
  const extraText = cleanText(cells.slice(header.cells.length).join(' '));
  const isRepeatedHeader = header.cells.every((cell, index) => cell === cells[index]);
  const isTotal = !barcode && TOTAL_PATTERN.test(fullTitle);

  if (extraText) return createError('too_many_cells', extraText);
  if (!fullTitle) return createError('title_missing', barcode || plu);
  if (isRepeatedHeader || isTotal) return createError('not_an_item', fullTitle);
  if (SCIENTIFIC_NOTATION_PATTERN.test(barcode)) {
    return createError('barcode_scientific_notation', barcode);
  }
  if (BARCODE_LIST_PATTERN.test(barcode)) return createError('barcode_multiple', barcode);
  if (barcode.length > LIMITS.barcodeLength.max) return createError('barcode_too_long', barcode);
  if (plu.length > LIMITS.pluLength.max) return createError('plu_too_long', plu);
  if (section.length > LIMITS.nameLength.max) return createError('section_too_long', section);
  if (Number.isNaN(shelfLifeDays)) return createError('shelf_life_invalid', shelfLife);

  const title = truncateText(fullTitle);
  const warnings: RowWarning[] = [];
  if (title !== fullTitle) warnings.push({ rowNumber, code: 'title_shortened', value: title });
  if (/[\r\n]/.test(getCell('title'))) {
    warnings.push({ rowNumber, code: 'title_line_break', value: title });
  }
  return {
    row: {
      rowNumber,
      title,
      barcode: barcode || null,
      plu: plu || null,
      section: section || null,
      shelfLifeDays: shelfLifeDays || null,
    },
    warnings,
  };
}
