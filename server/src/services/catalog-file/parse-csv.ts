import { CsvError, parse, type Options } from 'csv-parse/sync';
import { findHeader, HEADER_SEARCH_ROW_COUNT, type HeaderOptions } from './find-header';
import { assertRowCount, hasContent, MAX_TABLE_ROW_COUNT } from './table-rows';
import type { TableRow } from './types';

// Least common in titles first, because the first is used for a file with a single column.
const DELIMITERS = ['\t', ';', ','];
const SAMPLE_LENGTH = 64 * 1024;
const LINE_BREAK_PATTERN = /\r\n|\n|\r/;

function getParserOptions(delimiter: string): Options {
  return {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    ltrim: true,
    relax_quotes: true,
    relax_column_count: true,
    skip_empty_lines: true,
  };
}

/** `relax_quotes` keeps the opening quote of a cell that has no regular closing quote. */
function hasRunawayQuote({ cells }: TableRow): boolean {
  return cells.some((cell) => cell.startsWith('"') && LINE_BREAK_PATTERN.test(cell));
}

/** Returns null when an unpaired quote would make one cell swallow the rows below it. */
function parseRecords(text: string, delimiter: string): TableRow[] | null {
  const rows: TableRow[] = [];
  try {
    parse(text, {
      ...getParserOptions(delimiter),
      on_record: (cells, context) => {
        const row = { rowNumber: context.records + context.empty_lines, cells };
        if (hasContent(row)) rows.push(row);
        if (rows.length === MAX_TABLE_ROW_COUNT) assertRowCount(rows.length);
        return null;
      },
    });
  } catch (error) {
    if (error instanceof CsvError) return null;
    throw error;
  }
  return rows.some(hasRunawayQuote) ? null : rows;
}

/** Reads each line as one row, as written by exporters that never quote or escape a cell. */
function parseLines(lines: string[], delimiter: string): TableRow[] {
  return lines
    .map((line, index) => {
      const quotedCells = line.includes('"') ? parseRecords(line, delimiter)?.[0]?.cells : null;
      return { rowNumber: index + 1, cells: quotedCells ?? line.split(delimiter) };
    })
    .filter(hasContent);
}

/** The delimiter is the one with which the header names the most fields. */
function findDelimiter(text: string, options: HeaderOptions): string | undefined {
  const lines = text
    .slice(0, SAMPLE_LENGTH)
    .split(LINE_BREAK_PATTERN)
    .filter((line) => /\p{L}/u.test(line))
    .slice(0, HEADER_SEARCH_ROW_COUNT);
  return DELIMITERS.map((delimiter) => ({
    delimiter,
    fieldCount: findHeader(parseLines(lines, delimiter), options)?.columnIndexes.size ?? 0,
  }))
    .filter(({ fieldCount }) => fieldCount > 0)
    .sort((left, right) => right.fieldCount - left.fieldCount)[0]?.delimiter;
}

/** Returns the non-empty rows of delimited text, or none when it has no recognized header. */
export function parseCsv(text: string, options: HeaderOptions): TableRow[] {
  const delimiter = findDelimiter(text, options);
  if (delimiter === undefined) return [];
  return parseRecords(text, delimiter) ?? parseLines(text.split(LINE_BREAK_PATTERN), delimiter);
}
