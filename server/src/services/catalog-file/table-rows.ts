import { LIMITS } from '@shelfround/domain';
import { ProblemError } from '../../problem-error';
import { HEADER_SEARCH_ROW_COUNT } from './find-header';
import type { TableRow } from './types';

/** Parsing may stop here: wherever its header is, a table of this length is over the limit. */
export const MAX_TABLE_ROW_COUNT = LIMITS.importRows + HEADER_SEARCH_ROW_COUNT + 1;

export function hasContent({ cells }: TableRow): boolean {
  return cells.some((cell) => cell.trim() !== '');
}

export function assertRowCount(rowCount: number): void {
  if (rowCount > LIMITS.importRows) {
    throw new ProblemError(
      'import_too_many_rows',
      `The file has more than ${LIMITS.importRows} rows. Split it into several files.`,
    );
  }
}
