import { randomUUID } from 'node:crypto';
import { addDays, getStoreToday, type TermChange } from '@shelfround/domain';
import type { PhoneConnection } from '../../dev/testing/test-phone';
import { getResponseData } from '../../src/api/get-response-data';
import type { Term } from '../../src/api/types';
import { createIds, setUpChain } from '../support/chain-setup';

export type ContractServer = PhoneConnection;

type Change = Exclude<TermChange, { action: 'delete' }> & {
  baseQuantity?: number;
  occurredAt?: string;
};

export function getFutureDate(dayCount: number): string {
  return addDays(getStoreToday(new Date(), 'Europe/Berlin'), dayCount);
}

/** A new chain with one card, reached only through routes that both servers have. */
export async function createContractFixture(server: ContractServer) {
  const chain = await setUpChain(server);
  const { api, storeId } = chain;
  const card = await chain.addCard('Whole milk', '4600000000017');

  return {
    ...chain,
    card,
    createTerm(fields: Partial<Term> = {}) {
      const defaults = {
        storeId,
        itemId: card.id,
        expiryDate: getFutureDate(30),
        quantity: 5,
        tagIds: [],
      };
      return getResponseData(
        api.POST('/terms', { body: { ...createIds(), ...defaults, ...fields } }),
      );
    },
    changeTerm(id: string, change: Change) {
      const body = { clientOpId: randomUUID(), ...change };
      return getResponseData(api.PATCH('/terms/{id}', { params: { path: { id } }, body }));
    },
    createTag(name: string) {
      const body = { ...createIds(), storeId, name, color: 'blue' } as const;
      return getResponseData(api.POST('/tags', { body }));
    },
    sync(query: { storeId?: string; since?: string; pendingOpId?: string | string[] } = {}) {
      return getResponseData(api.GET('/sync', { params: { query } }));
    },
  };
}

export function createDeleteOptions(id: string) {
  return { params: { path: { id }, query: { clientOpId: randomUUID() } } };
}
