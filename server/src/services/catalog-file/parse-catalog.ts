import { isUtf8 } from 'node:buffer';
import { ProblemError } from '../../problem-error';
import { findHeader, getIgnoredColumnNames, type HeaderOptions } from './find-header';
import { parseCsv } from './parse-csv';
import { parseRow } from './parse-row';
import { parseXlsx } from './parse-xlsx';
import { assertRowCount } from './table-rows';
import type { Catalog, TableRow } from './types';

const ZIP_SIGNATURE = '504b0304';
// Legacy .xls (and password-protected .xlsx), PDF, PNG and JPEG.
const BINARY_SIGNATURES = ['d0cf11e0', '25504446', '89504e47', 'ffd8ff'];

async function parseTables(file: Buffer, options: HeaderOptions): Promise<TableRow[][]> {
  const signature = file.subarray(0, 4).toString('hex');
  if (signature === ZIP_SIGNATURE) return parseXlsx(file);
  if (file.length === 0 || BINARY_SIGNATURES.some((prefix) => signature.startsWith(prefix))) {
    throw new ProblemError(
      'import_unreadable',
      'The file is not an .xlsx workbook or CSV text. Save it as .xlsx, without a password.',
    );
  }
  if (!isUtf8(file)) {
    throw new ProblemError(
      'import_not_utf8',
      'The file is not UTF-8 text. Save it as "CSV UTF-8" or as .xlsx.',
    );
  }
  return [parseCsv(new TextDecoder().decode(file), options)];
}

/**
 * Parses CSV text, or the first sheet of a workbook that has the most recognized columns. It blocks
 * the event loop for seconds on a large file, so the server calls it through `readCatalog`.
 */
export async function parseCatalog(file: Buffer, options: HeaderOptions = {}): Promise<Catalog> {
  const [table] = (await parseTables(file, options))
    .flatMap((rows) => {
      const header = findHeader(rows, options);
      return header ? [{ rows, header }] : [];
    })
    .sort((left, right) => right.header.columnIndexes.size - left.header.columnIndexes.size);
  if (!table) {
    throw new ProblemError(
      'import_title_column_missing',
      'No header row names a title column, such as "Title" or "Name".',
    );
  }

  const { header } = table;
  const dataRows = table.rows.filter((row) => row.rowNumber > header.rowNumber);
  assertRowCount(dataRows.length);
  const results = dataRows.map((row) => parseRow(row, header));
  return {
    rows: results.flatMap((result) => ('row' in result ? result.row : [])),
    rowErrors: results.flatMap((result) => ('error' in result ? result.error : [])),
    rowWarnings: results.flatMap((result) => ('row' in result ? result.warnings : [])),
    ignoredColumnNames: getIgnoredColumnNames(header),
  };
}
