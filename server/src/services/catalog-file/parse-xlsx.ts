import { addAbortSignal } from 'node:stream';
import readExcelFile, { type CellValue } from 'read-excel-file/node';
import { Parse, type Entry } from 'unzipper-esm';
import { ProblemError } from '../../problem-error';
import { hasContent } from './table-rows';
import type { TableRow } from './types';

export const MAX_DECOMPRESSED_BYTES = 150 * 1024 * 1024;

// A spreadsheet keeps 15 significant digits of a number and replaces the rest with zeros.
const MIN_ROUNDED_NUMBER = 1e15;

/**
 * Counts the bytes that decompression really produces, since the sizes in a zip header can be
 * false. It uses the same zip parser as read-excel-file, so both see the same entries.
 */
async function assertDecompressedSize(file: Buffer): Promise<void> {
  let byteCount = 0;
  // In a truncated archive the parser fails, but leaves the current entry open for ever.
  const controller = new AbortController();
  const parser = Parse({ forceStream: true }).on('error', () => controller.abort());
  for await (const entry of parser.end(file) as AsyncIterable<Entry>) {
    for await (const chunk of addAbortSignal(controller.signal, entry) as AsyncIterable<Buffer>) {
      byteCount += chunk.length;
      if (byteCount > MAX_DECOMPRESSED_BYTES) {
        throw new ProblemError(
          'import_too_large',
          `The workbook decompresses to more than ${MAX_DECOMPRESSED_BYTES} bytes.`,
        );
      }
    }
  }
}

function formatCell(value: CellValue | null): string {
  if (value === null) return '';
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '';
  if (typeof value === 'number' && value >= MIN_ROUNDED_NUMBER) return value.toExponential();
  return String(value);
}

/** Returns the non-empty rows of each sheet. */
export async function parseXlsx(file: Buffer): Promise<TableRow[][]> {
  try {
    await assertDecompressedSize(file);
    const sheets = await readExcelFile(file);
    return sheets.map(({ data }) =>
      data
        .map((values, index) => ({ rowNumber: index + 1, cells: values.map(formatCell) }))
        .filter(hasContent),
    );
  } catch (error) {
    if (error instanceof ProblemError) throw error;
    throw new ProblemError(
      'import_unreadable',
      'The file is a zip archive, but not a readable .xlsx workbook.',
    );
  }
}
