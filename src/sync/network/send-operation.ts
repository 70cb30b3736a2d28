import { NetworkError } from '../../api/errors';
import { getResponseData } from '../../api/get-response-data';
import type { ApiClient } from '../../api/types';
import {
  isTermWrite,
  toTermRequest,
  type TermRequest,
  type WritableTableName,
} from '../queue/operation-kinds';
import type { TermEntry } from '../queue/queue-batch';
import type { QueuedOperation, RowTypes } from '../types';

type WrittenRow = RowTypes[WritableTableName];

type PendingWrite = Promise<{ data?: { id: string } }>;

export interface WriteResult {
  entry: QueuedOperation;
  /** Differs from the operation's id when the server merged its row into another. */
  id: string;
  /** Null when the row is deleted. */
  row: WrittenRow | null;
}

function startTermRequest(api: ApiClient, operation: TermRequest): PendingWrite {
  if (operation.action === 'create') return api.POST('/terms', { body: operation });

  const { id, clientOpId, baseQuantity, occurredAt } = operation;
  const path = { id };
  if (operation.action === 'delete') {
    const query = { clientOpId, baseQuantity, occurredAt };
    return api.DELETE('/terms/{id}', { params: { path, query } });
  }
  return api.PATCH('/terms/{id}', { params: { path }, body: operation });
}

function startRequest(api: ApiClient, entry: QueuedOperation): PendingWrite {
  const { operation, storeId } = entry;
  if (isTermWrite(operation)) return startTermRequest(api, toTermRequest(operation, entry));

  const { id, clientOpId } = operation;
  const params = { path: { id } };
  const deleteParams = { ...params, query: { clientOpId } };
  switch (operation.type) {
    case 'createCard':
      return api.POST('/cards', { body: { ...operation.fields, id, clientOpId } });
    case 'updateCard':
      return api.PATCH('/cards/{id}', { params, body: { ...operation.fields, clientOpId } });
    case 'deleteCard':
      return api.DELETE('/cards/{id}', { params: deleteParams });
    case 'createTag':
      return api.POST('/tags', { body: { ...operation.fields, id, storeId, clientOpId } });
    case 'updateTag':
      return api.PATCH('/tags/{id}', { params, body: { ...operation.fields, clientOpId } });
    case 'deleteTag':
      return api.DELETE('/tags/{id}', { params: deleteParams });
    case 'setCardPhoto':
      throw new Error('An operation of type "setCardPhoto" is sent by the photo upload task.');
  }
}

function toWriteResult(entry: QueuedOperation, body: { id: string } | undefined): WriteResult {
  if (typeof body?.id !== 'string') throw new NetworkError('The write response has no "id".');

  const isDeletion = ['deleteTerm', 'deleteCard', 'deleteTag'].includes(entry.operation.type);
  const { deleted, ...row } = body as WrittenRow & { deleted?: boolean };
  return { entry, id: body.id, row: isDeletion || deleted ? null : row };
}

export async function sendOperation(api: ApiClient, entry: QueuedOperation): Promise<WriteResult> {
  return toWriteResult(entry, await getResponseData(startRequest(api, entry)));
}

/** Returns the results of the entries before the first one that the server refused. */
export async function sendBatch(api: ApiClient, entries: TermEntry[]): Promise<WriteResult[]> {
  const operations = entries.map((entry) => toTermRequest(entry.operation, entry));
  const body = await getResponseData(api.POST('/terms/batch', { body: { operations } }));
  if (!Array.isArray(body?.terms)) throw new NetworkError('The batch response has no "terms".');

  return entries
    .slice(0, body.terms.length)
    .map((entry, index) => toWriteResult(entry, body.terms[index]));
}
