import { addShelfLife, toTypedDigits, type DateParseContext } from '@shelfround/domain';
import type { Card, Term } from '../../api/types';
import type { ScannedDates } from '../../navigation/entry-screens';
import type { Notice } from '../../sync/types';
import { createBlankRow, createRowForTerm, type TermRow } from './term-row';

/** Fills in the scanned expiry date, or the one that follows from a production date. */
export function createRowFromScan(
  { expiryDate, productionDate }: ScannedDates,
  { shelfLife }: Card,
  { today, dateOrder }: DateParseContext,
  createId: () => string,
): TermRow {
  const row = createBlankRow(createId);
  if (expiryDate) {
    return { ...row, dateDigits: toTypedDigits(expiryDate, dateOrder), dateSource: 'barcode' };
  }
  if (productionDate && productionDate <= today && shelfLife) {
    const dateDigits = toTypedDigits(addShelfLife(productionDate, shelfLife), dateOrder);
    return { ...row, dateDigits, dateSource: 'barcodeShelfLife' };
  }
  return row;
}

/** A refused edit applies to its term while that is open, and otherwise becomes a new term. */
export function createRowFromNotice(
  { operation, expiryDate }: Notice,
  openTerm: Term | undefined,
  { dateOrder }: DateParseContext,
  createId: () => string,
): TermRow {
  if (operation.type !== 'createTerm' && operation.type !== 'editTerm') {
    return createBlankRow(createId);
  }
  const isEdit = operation.type === 'editTerm';
  const row =
    isEdit && openTerm ? createRowForTerm(openTerm, dateOrder, createId) : createBlankRow(createId);
  const date = operation.expiryDate ?? expiryDate;
  const fallbackQuantity = isEdit && !openTerm ? operation.baseQuantity : row.quantity;
  return {
    ...row,
    dateDigits: date ? toTypedDigits(date, dateOrder) : row.dateDigits,
    quantity: operation.quantity ?? fallbackQuantity,
    tagIds: operation.tagIds ?? row.tagIds,
  };
}
