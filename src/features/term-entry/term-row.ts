import {
  getMaxExpiryDate,
  getTypedDateProblem,
  LIMITS,
  parseTypedDate,
  toTypedDigits,
  type DateOrder,
  type DateParseContext,
  type IsoDate,
  type TypedDateProblem,
} from '@shelfround/domain';
import type { Term } from '../../api/types';
import type { TermWrite } from '../../sync/types';

export type DateSource = 'barcode' | 'barcodeShelfLife';

/** One term of the form, as typed. */
export interface TermRow {
  /** Generated when the row opens, so that a repeated save applies once. */
  clientOpId: string;
  termId: string;
  /** The term that the row changes, as the user saw it. Null for a new term. */
  baseTerm: Term | null;
  /** A recount changes a term on the shelf but not its date. */
  isRecount: boolean;
  dateDigits: string;
  /** Set while the date is the one that the scan gave. */
  dateSource: DateSource | null;
  /** 0 while the quantity is being retyped. */
  quantity: number;
  tagIds: string[];
}

export type RowProblem = TypedDateProblem | 'tooFar' | 'quantity' | 'total';

export function createBlankRow(createId: () => string): TermRow {
  return {
    clientOpId: createId(),
    termId: createId(),
    baseTerm: null,
    isRecount: false,
    dateDigits: '',
    dateSource: null,
    quantity: 1,
    tagIds: [],
  };
}

export function createRowForTerm(
  term: Term,
  dateOrder: DateOrder,
  createId: () => string,
): TermRow {
  return {
    ...createBlankRow(createId),
    termId: term.id,
    baseTerm: term,
    dateDigits: toTypedDigits(term.expiryDate, dateOrder),
    quantity: term.quantity,
    tagIds: term.tagIds,
  };
}

export function isBlankRow(row: TermRow): boolean {
  return !row.baseTerm && row.dateDigits === '' && row.quantity === 1 && row.tagIds.length === 0;
}

export function getRowDate(row: TermRow, context: DateParseContext): IsoDate | null {
  return parseTypedDate(row.dateDigits, context);
}

/** Returns the pieces on the date of `row` apart from its own, once `otherRows` are saved. */
export function getExistingQuantity(
  row: TermRow,
  otherRows: readonly TermRow[],
  shelfTerms: readonly Term[],
  context: DateParseContext,
): number {
  const date = getRowDate(row, context);
  const changedTermIds = [row, ...otherRows].map(({ baseTerm }) => baseTerm?.id);
  return [
    ...shelfTerms.filter((term) => term.expiryDate === date && !changedTermIds.includes(term.id)),
    ...otherRows.filter((otherRow) => getRowDate(otherRow, context) === date),
  ].reduce((sum, { quantity }) => sum + quantity, 0);
}

/** Returns why `row` cannot be saved, or null when it can. */
export function getRowProblem(
  row: TermRow,
  existingQuantity: number,
  context: DateParseContext,
): RowProblem | null {
  const date = getRowDate(row, context);
  if (!date) return getTypedDateProblem(row.dateDigits, context);
  if (date > getMaxExpiryDate(context.today)) return 'tooFar';
  if (row.quantity < LIMITS.quantity.min) return 'quantity';
  return row.quantity + existingQuantity > LIMITS.quantity.max ? 'total' : null;
}

function haveSameIds(left: readonly string[], right: readonly string[]): boolean {
  return left.length === right.length && left.every((id) => right.includes(id));
}

export function haveSameValues(left: TermRow, right: TermRow): boolean {
  return (
    left.dateDigits === right.dateDigits &&
    left.quantity === right.quantity &&
    haveSameIds(left.tagIds, right.tagIds)
  );
}

/** An edit carries only the changed fields, and an unchanged term gives no operation. */
export function getRowOperations(
  row: TermRow,
  itemId: string,
  context: DateParseContext,
): TermWrite[] {
  const { clientOpId, termId: id, baseTerm, quantity, tagIds } = row;
  const expiryDate = getRowDate(row, context);
  if (!expiryDate) return [];
  if (!baseTerm) {
    return [{ type: 'createTerm', clientOpId, id, itemId, expiryDate, quantity, tagIds }];
  }

  const changes = {
    ...(expiryDate !== baseTerm.expiryDate && { expiryDate }),
    ...(quantity !== baseTerm.quantity && { quantity }),
    ...(!haveSameIds(tagIds, baseTerm.tagIds) && { tagIds }),
  };
  if (Object.keys(changes).length === 0) return [];
  return [{ type: 'editTerm', clientOpId, id, baseQuantity: baseTerm.quantity, ...changes }];
}
