import { forEachYielding } from '../batches';
import type { CatalogRow, RowError } from './types';

export interface DeduplicatedRows {
  uniqueRows: CatalogRow[];
  duplicateErrors: RowError[];
}

/** Keeps the first row of each key, and reports the later ones. */
export async function deduplicateRows(
  rows: CatalogRow[],
  getKey: (row: CatalogRow) => string,
): Promise<DeduplicatedRows> {
  const rowsByKey = new Map<string, CatalogRow>();
  const duplicateErrors: RowError[] = [];
  await forEachYielding(rows, (row) => {
    const key = getKey(row);
    const firstRow = rowsByKey.get(key);
    if (!firstRow) {
      rowsByKey.set(key, row);
      return;
    }
    const value = String(firstRow.rowNumber);
    duplicateErrors.push({ rowNumber: row.rowNumber, code: 'duplicate_row', value });
  });
  return { uniqueRows: [...rowsByKey.values()], duplicateErrors };
}

export function sortByRowNumber<Row extends { rowNumber: number }>(errors: Row[]): Row[] {
  return errors.toSorted((left, right) => left.rowNumber - right.rowNumber);
}
