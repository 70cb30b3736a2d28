import { normalizeSearchText } from '@shelfround/domain';
import { cleanText } from './clean-text';
import { HEADER_NAMES } from './header-names';
import { CATALOG_FIELDS, type CatalogField, type TableRow } from './types';

/** The header is searched for in this many non-empty rows, which allows for a title above it. */
export const HEADER_SEARCH_ROW_COUNT = 30;

export interface Header extends TableRow {
  columnIndexes: Map<CatalogField, number>;
}

export interface HeaderOptions {
  /**
   * Reads a column named "Code" as the barcode. Off for till exports, where that column holds an
   * internal number as often as a barcode.
   */
  isCodeBarcode?: boolean;
}

function getHeaderKey(name: string): string {
  return normalizeSearchText(name).replace(/[^\p{L}\p{N}]/gu, '');
}

const HEADER_KEYS = CATALOG_FIELDS.map((field) => ({
  field,
  keys: HEADER_NAMES[field].map(getHeaderKey),
}));

function findColumnIndexes(cells: string[], options: HeaderOptions): Header['columnIndexes'] {
  const cellKeys = cells.map(getHeaderKey);
  const columnIndexes: Header['columnIndexes'] = new Map();
  for (const { field, keys } of HEADER_KEYS) {
    const extraKeys = field === 'barcode' && options.isCodeBarcode ? ['code'] : [];
    const key = [...keys, ...extraKeys].find((candidate) => cellKeys.includes(candidate));
    if (key !== undefined) columnIndexes.set(field, cellKeys.indexOf(key));
  }
  return columnIndexes;
}

/** Returns the first of the leading rows that names a title column and the most other fields. */
export function findHeader(rows: TableRow[], options: HeaderOptions): Header | undefined {
  return rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map((row) => ({ ...row, columnIndexes: findColumnIndexes(row.cells, options) }))
    .filter((header) => header.columnIndexes.has('title'))
    .sort((left, right) => right.columnIndexes.size - left.columnIndexes.size)[0];
}

export function getIgnoredColumnNames({ cells, columnIndexes }: Header): string[] {
  const usedIndexes = new Set(columnIndexes.values());
  return cells.map(cleanText).filter((name, index) => name && !usedIndexes.has(index));
}
