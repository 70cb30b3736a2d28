import { toTypedDigits, type IsoDate } from '@shelfround/domain';
import { useCallback, useReducer, useState, type Dispatch } from 'react';
import type { Card, Term } from '../../api/types';
import { useSaveOperations } from '../../components';
import { useClient, useShelfQuery } from '../../context';
import type { EnqueueOptions, Operation } from '../../sync/types';
import {
  createFormState,
  reduceTermForm,
  type TermFormAction,
  type TermFormState,
} from './form-reducer';
import {
  createBlankRow,
  createRowForTerm,
  getExistingQuantity,
  getRowDate,
  getRowOperations,
  getRowProblem,
  haveSameValues,
  isBlankRow,
  type RowProblem,
  type TermRow,
} from './term-row';
import { useDateContext } from './use-date-context';

export interface TermForm extends TermFormState {
  card: Card;
  shelfTerms: readonly Term[];
  /** The resolved date of `row`. */
  expiryDate: IsoDate | null;
  /** The pieces that `row` would merge with. */
  existingQuantity: number;
  problem: RowProblem | null;
  /** The rows that Save stores. Empty while `row` is begun but unfinished. */
  rowsToSave: readonly TermRow[];
  hasUnsavedInput: boolean;
  saveError: unknown;
  dispatch: Dispatch<TermFormAction>;
  setDate(date: IsoDate): void;
  /** Makes `row`, by default a blank one, the current row, and keeps the previous one if valid. */
  openRow(row?: TermRow): void;
  startRecount(term: Term): void;
  cancelRecount(): void;
  saveRows(onSaved: () => void, options?: EnqueueOptions): void;
  /** Saves other operations, such as a deletion, in place of the rows. */
  saveOperations(operations: Operation[], onSaved: () => void): void;
}

/** The state and rules that Term entry and Edit term share. */
export function useTermForm(card: Card, createInitialRow: () => TermRow): TermForm {
  const { createId } = useClient();
  const context = useDateContext();
  const { error, isSaving, saveOperations } = useSaveOperations();
  const [initialRow] = useState(createInitialRow);
  const [state, dispatch] = useReducer(reduceTermForm, createFormState(initialRow));
  const { row, otherRows } = state;

  const currentTerms = useShelfQuery(
    useCallback((shelf) => shelf.getOpenTermsOfCard(card.id).map(({ term }) => term), [card.id]),
  );
  // While the screen slides away after a save, it must not count the saved pieces a second time.
  const [termsBeforeSave, setTermsBeforeSave] = useState(currentTerms);
  const shelfTerms = isSaving ? termsBeforeSave : currentTerms;

  const expiryDate = getRowDate(row, context);
  const existingQuantity = getExistingQuantity(row, otherRows, shelfTerms, context);
  const problem = getRowProblem(row, existingQuantity, context);
  const finishedRow = problem === null ? row : null;
  const rowsToSave = finishedRow ? [...otherRows, finishedRow] : isBlankRow(row) ? otherRows : [];

  function startRecount(term: Term): void {
    const recountRow = otherRows.find(({ baseTerm }) => baseTerm?.id === term.id) ?? {
      ...createRowForTerm(term, context.dateOrder, createId),
      isRecount: true,
    };
    // A recount covers all pieces of its date, so a new row on that date would count them twice.
    const isReplaced = expiryDate === term.expiryDate;
    dispatch({ type: 'openRow', row: recountRow, finishedRow: isReplaced ? null : finishedRow });
  }

  return {
    ...state,
    card,
    shelfTerms,
    expiryDate,
    existingQuantity,
    problem,
    rowsToSave,
    hasUnsavedInput: otherRows.length > 0 || !(isBlankRow(row) || haveSameValues(row, initialRow)),
    saveError: error,
    dispatch,
    setDate: (date) =>
      dispatch({ type: 'setDate', dateDigits: toTypedDigits(date, context.dateOrder) }),
    openRow: (nextRow = createBlankRow(createId)) =>
      dispatch({ type: 'openRow', row: nextRow, finishedRow }),
    startRecount,
    saveOperations,
    cancelRecount: () =>
      dispatch({ type: 'openRow', row: createBlankRow(createId), finishedRow: null }),
    saveRows(onSaved, options) {
      const operations = rowsToSave.flatMap((each) => getRowOperations(each, card.id, context));
      setTermsBeforeSave(shelfTerms);
      saveOperations(operations, onSaved, options);
    },
  };
}
