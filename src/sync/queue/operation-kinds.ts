import type { CardWrite, Operation, QueuedOperation, TermWrite } from '../types';

export type WritableTableName = 'terms' | 'cards' | 'tags';

export type PhotoWrite = Extract<Operation, { type: 'setCardPhoto' }>;

const TABLE_BY_TYPE: Record<Operation['type'], WritableTableName> = {
  createTerm: 'terms',
  editTerm: 'terms',
  removeTerm: 'terms',
  markSoldOut: 'terms',
  applyDiscount: 'terms',
  deleteTerm: 'terms',
  createCard: 'cards',
  updateCard: 'cards',
  setCardPhoto: 'cards',
  deleteCard: 'cards',
  createTag: 'tags',
  updateTag: 'tags',
  deleteTag: 'tags',
};

export function getTableName(operation: Operation): WritableTableName {
  return TABLE_BY_TYPE[operation.type];
}

export function isTermWrite(operation: Operation): operation is TermWrite {
  return getTableName(operation) === 'terms';
}

export function isCardWrite(operation: Operation): operation is CardWrite {
  return getTableName(operation) === 'cards';
}

export function getOpId(entry: QueuedOperation): string {
  return entry.operation.clientOpId;
}
