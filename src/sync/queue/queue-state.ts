import type { Notice, NoticeReason, Operation, QueuedOperation, RowTypes } from '../types';
import type { IdReplacements } from './id-replacements';
import { getOpId, isSentInOrder, type WritableTableName } from './operation-kinds';

/** A row as it was after an acknowledgement. `row` is null for a deleted one. */
export interface JournalEntry {
  table: WritableTableName;
  id: string;
  row: RowTypes[WritableTableName] | null;
}

export interface QueueState {
  operations: readonly QueuedOperation[];
  notices: readonly Notice[];
  /**
   * The results of acknowledged operations, until the cache has saved them. They are stored with
   * the queue, so that one atomic write both removes an operation and records its effect.
   */
  journal: readonly JournalEntry[];
  /** The latest batch, stored before it is sent. Those of its operations still queued are unanswered. */
  batchOpIds: readonly string[];
  /** Not persisted, so a restart releases the held operations. */
  heldOpIds: readonly string[];
}

export const EMPTY_QUEUE_STATE: QueueState = {
  operations: [],
  notices: [],
  journal: [],
  batchOpIds: [],
  heldOpIds: [],
};

/** Returns the first operation in sending order. */
export function getHead(state: Pick<QueueState, 'operations'>): QueuedOperation | undefined {
  return state.operations.find(isSentInOrder);
}

export function findOperation(state: QueueState, clientOpId: string): QueuedOperation | undefined {
  return state.operations.find((entry) => getOpId(entry) === clientOpId);
}

function supersedesPhoto(operation: Operation): boolean {
  if (operation.type === 'updateCard') return operation.fields.photoUrl !== undefined;
  return operation.type === 'setCardPhoto' || operation.type === 'deleteCard';
}

/** Drops a pending photo that `entries` supersede, since its upload could finish after them. */
export function appendOperations(
  state: QueueState,
  entries: readonly QueuedOperation[],
): QueueState {
  const cardIds = entries
    .filter(({ operation }) => supersedesPhoto(operation))
    .map(({ operation }) => operation.id);
  const kept = state.operations.filter(
    ({ operation }) => operation.type !== 'setCardPhoto' || !cardIds.includes(operation.id),
  );
  return { ...state, operations: [...kept, ...entries] };
}

export function removeOperations(state: QueueState, clientOpIds: readonly string[]): QueueState {
  const operations = state.operations.filter((entry) => !clientOpIds.includes(getOpId(entry)));
  return { ...state, operations };
}

export function refuseOperation(
  state: QueueState,
  clientOpId: string,
  reason: NoticeReason,
): QueueState {
  const entry = findOperation(state, clientOpId);
  if (!entry) return state;
  const notices = [...state.notices, { ...entry, reason }];
  return { ...removeOperations(state, [clientOpId]), notices };
}

export function removeNotice(state: QueueState, clientOpId: string): QueueState {
  return { ...state, notices: state.notices.filter((notice) => getOpId(notice) !== clientOpId) };
}

export function resolveIds(state: QueueState, replacements: IdReplacements): QueueState {
  return {
    ...state,
    operations: state.operations.map((entry) => replacements.resolveEntry(entry)),
    notices: state.notices.map((notice) => replacements.resolveEntry(notice)),
  };
}

export function dropJournalEntries(
  state: QueueState,
  entries: readonly JournalEntry[],
): QueueState {
  if (entries.length === 0) return state;
  const dropped = new Set(entries);
  return { ...state, journal: state.journal.filter((entry) => !dropped.has(entry)) };
}

export function getPhotoIds(state: QueueState): string[] {
  return [...state.operations, ...state.notices]
    .map(({ operation }) => operation)
    .filter((operation) => operation.type === 'setCardPhoto')
    .map((operation) => operation.photoId);
}
