import type { TermOperation } from '@shelfround/domain';
import type { CardWrite, Operation, QueuedOperation, TermWrite } from '../types';

export type WritableTableName = 'terms' | 'cards' | 'tags';

export type PhotoWrite = Extract<Operation, { type: 'setCardPhoto' }>;

/** A term write as the domain's rules and the server take it. */
export type TermRequest = TermOperation & { id: string };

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

const ACTION_BY_TYPE = {
  createTerm: 'create',
  editTerm: 'edit',
  removeTerm: 'remove',
  markSoldOut: 'sold_out',
  applyDiscount: 'discount_applied',
  deleteTerm: 'delete',
} as const;

export function getTableName(operation: Operation): WritableTableName {
  return TABLE_BY_TYPE[operation.type];
}

export function isTermWrite(operation: Operation): operation is TermWrite {
  return getTableName(operation) === 'terms';
}

export function isCardWrite(operation: Operation): operation is CardWrite {
  return getTableName(operation) === 'cards';
}

/** Photos upload separately, so they never block another operation. */
export function isSentInOrder({ operation }: QueuedOperation): boolean {
  return operation.type !== 'setCardPhoto';
}

/** Cards belong to the whole chain, and terms and tags to one store. */
export function affectsStore(entry: QueuedOperation, storeId: string): boolean {
  return isCardWrite(entry.operation) || entry.storeId === storeId;
}

export function getOpId(entry: QueuedOperation): string {
  return entry.operation.clientOpId;
}

export function toTermRequest(
  { type, ...fields }: TermWrite,
  { storeId, occurredAt }: QueuedOperation,
): TermRequest {
  return { ...fields, action: ACTION_BY_TYPE[type], storeId, occurredAt } as TermRequest;
}
