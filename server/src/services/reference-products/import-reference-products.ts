import { getBarcodeKey } from '@shelfround/domain';
import { sql } from 'drizzle-orm';
import { runTransaction, type Database } from '../../db/database';
import { referenceProducts } from '../../db/schema';
import { splitIntoBatches } from '../batches';
import { deduplicateRows, sortByRowNumber } from '../catalog-file/deduplicate-rows';
import { readCatalog } from '../catalog-file/read-catalog';
import type { CatalogRow, RowErrorCode, RowProblem, RowWarning } from '../catalog-file/types';

const PRODUCTS_PER_STATEMENT = 2_000;

type ReferenceRowError = RowProblem<RowErrorCode | 'barcode_missing'>;

export interface ReferenceImportResult {
  importedCount: number;
  rowErrors: ReferenceRowError[];
  rowWarnings: RowWarning[];
}

function getRowKey(row: CatalogRow): string {
  return getBarcodeKey(row.barcode ?? '');
}

/** Adds the file's products to the table behind `GET /lookup`, or updates them by barcode. */
export async function importReferenceProducts(
  db: Database,
  file: Buffer,
): Promise<ReferenceImportResult> {
  const { rows, rowErrors, rowWarnings } = await readCatalog(file, { isCodeBarcode: true });
  const missingBarcodeErrors = rows
    .filter((row) => row.barcode === null)
    .map(({ rowNumber, title }): ReferenceRowError => ({
      rowNumber,
      code: 'barcode_missing',
      value: title,
    }));
  const barcodeRows = rows.filter((row) => row.barcode !== null);
  const { uniqueRows, duplicateErrors } = await deduplicateRows(barcodeRows, getRowKey);

  await runTransaction(db, async (tx) => {
    for (const batch of splitIntoBatches(uniqueRows, PRODUCTS_PER_STATEMENT)) {
      await tx
        .insert(referenceProducts)
        .values(
          batch.map((row) => ({ barcodeKey: getRowKey(row), title: row.title, plu: row.plu })),
        )
        .onConflictDoUpdate({
          target: referenceProducts.barcodeKey,
          set: {
            title: sql`excluded.title`,
            plu: sql`coalesce(excluded.plu, ${referenceProducts.plu})`,
          },
        });
    }
  });
  return {
    importedCount: uniqueRows.length,
    rowErrors: sortByRowNumber([...rowErrors, ...missingBarcodeErrors, ...duplicateErrors]),
    rowWarnings,
  };
}
