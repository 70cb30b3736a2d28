import { once } from 'node:events';
import { PassThrough, type Readable } from 'node:stream';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import ExcelJS from 'exceljs';
import type { Language } from '../../language';

export interface Column {
  header: string;
  /** In characters. */
  width: number;
  /** A `date` value is `YYYY-MM-DD`, and a `dateTime` value is local `YYYY-MM-DDTHH:mm:ss`. */
  type: 'text' | 'number' | 'date' | 'dateTime';
}

export type SheetRow = (string | number | null)[];

export interface Sheet {
  name: string;
  columns: Column[];
  /** Consumed only as fast as the workbook is read. */
  rowBatches: AsyncIterable<SheetRow[]> | Iterable<SheetRow[]>;
}

export interface WorkbookOptions {
  language: Language;
  /** The stream fails when its consumer reads nothing for this long. */
  stallTimeoutMs?: number;
  /** Further rows continue on another sheet. The default is Excel's limit, less the header. */
  maxRowsPerSheet?: number;
}

// Each database round trip of another request, and each zlib chunk, waits for one such turn.
const ROWS_PER_TURN = 25;
const DATE_FORMATS: Record<Language, string> = { en: 'yyyy-mm-dd', ru: 'dd\\.mm\\.yyyy' };
const HEADER_STYLE: Partial<ExcelJS.Style> = {
  font: { name: 'Calibri', size: 11, bold: true, color: { argb: 'FFFFFFFF' } },
  fill: { type: 'pattern', pattern: 'solid', fgColor: { argb: 'FF1C7455' } },
};

/** The wider right indent keeps a header clear of its filter button. */
function getAlignment(type: Column['type']): Partial<ExcelJS.Alignment> {
  return type === 'number'
    ? { vertical: 'middle', horizontal: 'right', indent: 2 }
    : { vertical: 'middle', horizontal: 'left', indent: 1 };
}

function getCellStyle(type: Column['type'], language: Language): Partial<ExcelJS.Style> {
  const dateFormat = DATE_FORMATS[language];
  const formats = { text: '@', number: '#,##0', date: dateFormat, dateTime: `${dateFormat} hh:mm` };
  return { numFmt: formats[type], alignment: getAlignment(type) };
}

/** Spreadsheets decode `_x0041_` as "A", and XML cannot hold U+FFFE or U+FFFF. */
function escapeText(text: string): string {
  return text.replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_').replace(/[\ufffe\uffff]/g, '');
}

function toCellValue(value: SheetRow[number], type: Column['type']): ExcelJS.CellValue {
  if (typeof value !== 'string') return value;
  // A cell has no time zone. ExcelJS writes a Date's UTC fields, whatever the server's zone.
  if (type === 'date') return new Date(`${value}T00:00:00Z`);
  if (type === 'dateTime') return new Date(`${value}Z`);
  return escapeText(value);
}

function addWorksheet(
  workbook: ExcelJS.Workbook,
  name: string,
  columns: Column[],
  language: Language,
): ExcelJS.Worksheet {
  const worksheet = workbook.addWorksheet(name, {
    views: [{ state: 'frozen', ySplit: 1 }],
    pageSetup: { orientation: 'landscape', fitToPage: true, fitToHeight: 0 },
  });
  worksheet.columns = columns.map(({ width, type }) => ({
    width,
    style: getCellStyle(type, language),
  }));
  const headerRow = worksheet.addRow(columns.map(({ header }) => header));
  headerRow.height = 22;
  columns.forEach(({ type }, index) => {
    headerRow.getCell(index + 1).style = { ...HEADER_STYLE, alignment: getAlignment(type) };
  });
  headerRow.commit();
  return worksheet;
}

function commitWorksheet(worksheet: ExcelJS.Worksheet, rowCount: number): void {
  const to = { row: rowCount + 1, column: worksheet.columns.length };
  worksheet.autoFilter = { from: { row: 1, column: 1 }, to };
  worksheet.commit();
}

async function writeSheet(
  workbook: ExcelJS.Workbook,
  { name, columns, rowBatches }: Sheet,
  { language, maxRowsPerSheet = 1_048_575 }: WorkbookOptions,
  waitForConsumer: () => Promise<void>,
): Promise<void> {
  // ExcelJS caches styles by object identity, and otherwise serializes one for every cell.
  const styles = columns.map(({ type }) => getCellStyle(type, language));
  let worksheet = addWorksheet(workbook, name, columns, language);
  let sheetCount = 1;
  let rowCount = 0;

  for await (const rows of rowBatches) {
    for (const values of rows) {
      if (rowCount === maxRowsPerSheet) {
        commitWorksheet(worksheet, rowCount);
        sheetCount += 1;
        rowCount = 0;
        worksheet = addWorksheet(workbook, `${name} ${sheetCount}`, columns, language);
      }
      const row = worksheet.addRow([]);
      columns.forEach(({ type }, index) => {
        const cell = row.getCell(index + 1);
        cell.value = toCellValue(values[index] ?? null, type);
        cell.style = styles[index] ?? {};
      });
      row.commit();
      rowCount += 1;
      if (rowCount % ROWS_PER_TURN === 0) await waitForConsumer();
    }
  }
  commitWorksheet(worksheet, rowCount);
}

/**
 * Returns the bytes of an .xlsx workbook. ExcelJS ignores backpressure, so rows are held back here
 * while the stream is full. Destroying the stream stops the iteration of `rowBatches`.
 */
export function createWorkbookStream(sheets: Sheet[], options: WorkbookOptions): Readable {
  const { stallTimeoutMs = 60_000 } = options;
  const output = new PassThrough();
  const closeController = new AbortController();
  output.once('close', () => closeController.abort());

  async function waitForConsumer(): Promise<void> {
    await yieldToEventLoop();
    closeController.signal.throwIfAborted();
    if (!output.writableNeedDrain) return;
    const timer = setTimeout(
      () => output.destroy(new Error(`The workbook was not read for ${stallTimeoutMs} ms.`)),
      stallTimeoutMs,
    );
    await once(output, 'drain', closeController).finally(() => clearTimeout(timer));
  }

  async function writeWorkbook(): Promise<void> {
    const workbook = new ExcelJS.stream.xlsx.WorkbookWriter({ stream: output, useStyles: true });
    workbook.creator = workbook.lastModifiedBy = 'Shelfround';
    for (const sheet of sheets) await writeSheet(workbook, sheet, options, waitForConsumer);
    await workbook.commit();
  }

  writeWorkbook().catch((error: Error) => output.destroy(error));
  return output;
}
