import { NetworkError } from '../../api/errors';
import { getResponseData } from '../../api/get-response-data';
import type { ApiClient } from '../../api/types';
import type { WritableTableName } from '../queue/operation-kinds';
import type { QueuedOperation, RowTypes } from '../types';

type WrittenRow = RowTypes[WritableTableName];

export interface WriteResult {
  /** Differs from the operation's id when the server merged its row into another. */
  id: string;
  /** Null when the row is deleted. */
  row: WrittenRow | null;
}

function startRequest(
  api: ApiClient,
  { operation, storeId, occurredAt }: QueuedOperation,
): Promise<{ data?: { id: string } }> {
  const { id, clientOpId } = operation;
  const params = { path: { id } };
  const deleteParams = { ...params, query: { clientOpId } };

  switch (operation.type) {
    case 'createTerm': {
      const { type, ...fields } = operation;
      return api.POST('/terms', { body: { ...fields, storeId, occurredAt } });
    }
    case 'editTerm': {
      const { type, id, ...fields } = operation;
      return api.PATCH('/terms/{id}', { params, body: { ...fields, action: 'edit', occurredAt } });
    }
    case 'removeTerm': {
      const { type, id, ...fields } = operation;
      return api.PATCH('/terms/{id}', {
        params,
        body: { ...fields, action: 'remove', occurredAt },
      });
    }
    case 'markSoldOut': {
      const { type, id, ...fields } = operation;
      const body = { ...fields, action: 'sold_out', occurredAt } as const;
      return api.PATCH('/terms/{id}', { params, body });
    }
    case 'applyDiscount': {
      const { type, id, ...fields } = operation;
      const body = { ...fields, action: 'discount_applied', occurredAt } as const;
      return api.PATCH('/terms/{id}', { params, body });
    }
    case 'deleteTerm': {
      const query = { clientOpId, baseQuantity: operation.baseQuantity, occurredAt };
      return api.DELETE('/terms/{id}', { params: { ...params, query } });
    }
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

export async function sendOperation(api: ApiClient, entry: QueuedOperation): Promise<WriteResult> {
  const body = await getResponseData(startRequest(api, entry));
  if (typeof body?.id !== 'string') throw new NetworkError('The write response has no "id".');

  const isDeletion = ['deleteTerm', 'deleteCard', 'deleteTag'].includes(entry.operation.type);
  const { deleted, ...row } = body as WrittenRow & { deleted?: boolean };
  return { id: body.id, row: isDeletion || deleted ? null : row };
}
