import { LIMITS, MAX_TYPED_DATE_LENGTH } from '@shelfround/domain';
import type { TermRow } from './term-row';

export type KeypadField = 'date' | 'quantity';

export interface TermFormState {
  /** The row that the keypad edits. */
  row: TermRow;
  /** Finished rows, which are saved together with `row`. */
  otherRows: readonly TermRow[];
  activeField: KeypadField;
  /** True when the next digit starts a new value, as in a text field with its text selected. */
  isValueSelected: boolean;
}

export type KeypadAction = { type: 'digit'; digit: string } | { type: 'backspace' | 'clear' };

export type TermFormAction =
  | KeypadAction
  | { type: 'selectField'; field: KeypadField }
  | { type: 'setDate'; dateDigits: string }
  | { type: 'stepQuantity'; step: number }
  | { type: 'toggleTag'; tagId: string }
  /** `finishedRow` joins `otherRows`. Without it, the current row is dropped. */
  | { type: 'openRow'; row: TermRow; finishedRow: TermRow | null }
  | { type: 'removeRow'; row: TermRow };

export function createFormState(row: TermRow, otherRows: readonly TermRow[] = []): TermFormState {
  return {
    row,
    otherRows,
    activeField: row.isRecount ? 'quantity' : 'date',
    isValueSelected: true,
  };
}

function applyKey(digits: string, action: KeypadAction, isValueSelected: boolean): string {
  switch (action.type) {
    case 'digit':
      return isValueSelected ? action.digit : digits + action.digit;
    case 'backspace':
      return digits.slice(0, -1);
    case 'clear':
      return '';
  }
}

function pressKey(state: TermFormState, action: KeypadAction): TermFormState {
  const { row, isValueSelected } = state;
  if (state.activeField === 'quantity') {
    const quantity = Number(applyKey(String(row.quantity), action, isValueSelected));
    if (quantity > LIMITS.quantity.max) return state;
    return { ...state, isValueSelected: false, row: { ...row, quantity } };
  }
  const dateDigits = applyKey(row.dateDigits, action, isValueSelected);
  if (dateDigits.length > MAX_TYPED_DATE_LENGTH) return state;
  return { ...state, isValueSelected: false, row: { ...row, dateDigits, dateSource: null } };
}

function excludeRow(rows: readonly TermRow[], excludedRow: TermRow): TermRow[] {
  return rows.filter(({ clientOpId }) => clientOpId !== excludedRow.clientOpId);
}

export function reduceTermForm(state: TermFormState, action: TermFormAction): TermFormState {
  const { row } = state;
  switch (action.type) {
    case 'digit':
    case 'backspace':
    case 'clear':
      return pressKey(state, action);
    case 'selectField':
      return { ...state, activeField: action.field, isValueSelected: true };
    case 'setDate': {
      const { dateDigits } = action;
      return { ...state, isValueSelected: true, row: { ...row, dateDigits, dateSource: null } };
    }
    case 'stepQuantity': {
      const { min, max } = LIMITS.quantity;
      const quantity = Math.min(max, Math.max(min, row.quantity + action.step));
      const isValueSelected = state.isValueSelected || state.activeField === 'quantity';
      return { ...state, isValueSelected, row: { ...row, quantity } };
    }
    case 'toggleTag': {
      const tagIds = row.tagIds.includes(action.tagId)
        ? row.tagIds.filter((tagId) => tagId !== action.tagId)
        : [...row.tagIds, action.tagId].slice(0, LIMITS.tagsPerTerm.max);
      return { ...state, row: { ...row, tagIds } };
    }
    case 'openRow': {
      const { finishedRow } = action;
      const rows = finishedRow
        ? [...excludeRow(state.otherRows, finishedRow), finishedRow]
        : state.otherRows;
      return createFormState(action.row, excludeRow(rows, action.row));
    }
    case 'removeRow':
      return { ...state, otherRows: excludeRow(state.otherRows, action.row) };
  }
}
