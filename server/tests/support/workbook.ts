import ExcelJS from 'exceljs';

export async function loadWorkbook(bytes: Buffer): Promise<ExcelJS.Workbook> {
  return new ExcelJS.Workbook().xlsx.load(bytes as never);
}

/** Returns the cell values of a sheet, header included, with null for an empty cell. */
export function getSheetValues(sheet: ExcelJS.Worksheet): unknown[][] {
  return (sheet.getRows(1, sheet.rowCount) ?? []).map((row) =>
    Array.from({ length: sheet.columnCount }, (_, index) => row.getCell(index + 1).value),
  );
}

/** Builds an .xlsx file with one sheet per argument. */
export async function createXlsxFile(...sheets: ExcelJS.CellValue[][][]): Promise<Buffer> {
  const workbook = new ExcelJS.Workbook();
  for (const rows of sheets) workbook.addWorksheet().addRows(rows);
  return Buffer.from(await workbook.xlsx.writeBuffer());
}
