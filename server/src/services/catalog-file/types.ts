export const CATALOG_FIELDS = ['title', 'barcode', 'plu', 'section', 'shelfLifeDays'] as const;
export type CatalogField = (typeof CATALOG_FIELDS)[number];

/** Causes for which a row is not imported. */
export const ROW_ERROR_CODES = [
  'title_missing',
  'too_many_cells',
  'not_an_item',
  'barcode_scientific_notation',
  'barcode_multiple',
  'barcode_too_long',
  'plu_too_long',
  'plu_ambiguous',
  'section_too_long',
  'section_reserved',
  'shelf_life_invalid',
  'duplicate_row',
] as const;
export type RowErrorCode = (typeof ROW_ERROR_CODES)[number];

/** Changes made to a row that is imported. */
export const ROW_WARNING_CODES = ['title_shortened', 'title_line_break'] as const;
export type RowWarningCode = (typeof ROW_WARNING_CODES)[number];

export interface RowProblem<Code> {
  /** 1-based, as a spreadsheet application numbers the row. */
  rowNumber: number;
  code: Code;
  /** The offending cell; for `duplicate_row`, the number of the first row of the same item. */
  value: string;
}
export type RowError = RowProblem<RowErrorCode>;
export type RowWarning = RowProblem<RowWarningCode>;

/** A non-empty row of a file, before its cells are interpreted. */
export interface TableRow {
  rowNumber: number;
  cells: string[];
}

/** A valid row. An empty or absent cell is null. */
export interface CatalogRow {
  rowNumber: number;
  title: string;
  barcode: string | null;
  plu: string | null;
  section: string | null;
  shelfLifeDays: number | null;
}

/** Each non-empty row below the header is either in `rows` or in `rowErrors`. */
export interface Catalog {
  rows: CatalogRow[];
  rowErrors: RowError[];
  rowWarnings: RowWarning[];
  ignoredColumnNames: string[];
}
