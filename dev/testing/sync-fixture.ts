import { isOpenStatus } from '@shelfround/domain';
import { v4 as createUuid } from 'uuid';
import type { Term, User } from '../../src/api/types';
import { SAVE_DELAY_MS } from '../../src/sync/cache/cache-writer';
import type { Operation } from '../../src/sync/types';
import { createMemoryServer, SEEDED_PASSWORD } from '../memory-server';
import { TestPhone, waitForAbort, type Interceptor } from './test-phone';

export const NOW = '2027-01-10T08:00:00.000Z';
export const EXPIRY_DATE = '2027-01-20';

type OperationOf<Type> = Extract<Operation, { type: Type }>;

/** A memory server with one chain, a worker and a card, and the worker's synced phone. */
export async function createSyncFixture() {
  const serverClock = { now: new Date(NOW) };
  const server = createMemoryServer(() => serverClock.now);
  const { store, sections } = server.seedChain();
  const worker = server.seedUser();
  const card = server.seedCard({ title: 'Whole milk' });

  function createPhone(): TestPhone {
    const { fetch, createHubConnection } = server;
    const connection = { serverUrl: 'http://server.test', fetch, createHubConnection };
    return new TestPhone(connection, Date.parse(NOW));
  }

  async function signInPhone(user: User = server.seedUser()): Promise<TestPhone> {
    const phone = createPhone();
    await phone.signIn(user.email, SEEDED_PASSWORD);
    return phone;
  }

  const phone = await signInPhone(worker);

  return {
    server,
    serverClock,
    store,
    sections,
    worker,
    card,
    phone,
    createPhone,
    signInPhone,
    getServerTerms: () => [...server.database.terms.values()].filter((term) => !term.deleted),
    buildCreateTerm: (fields: Partial<OperationOf<'createTerm'>> = {}) =>
      buildOperation('createTerm', {
        itemId: card.id,
        expiryDate: EXPIRY_DATE,
        quantity: 5,
        tagIds: [],
        ...fields,
      }),
    buildCreateCard: (barcode: string | null = null) =>
      buildOperation('createCard', {
        fields: { title: 'Rye bread', barcode, plu: null, sectionId: sections.bakery.id },
      }),
    /** Adds a term on the server and syncs it to `phone`. */
    async seedSyncedTerm(fields: Partial<Term> = {}): Promise<Term> {
      const defaults = { itemId: card.id, expiryDate: EXPIRY_DATE, quantity: 4 };
      const term = server.seedTerm({ ...defaults, ...fields });
      await phone.engine.syncNow();
      return term;
    },
  };
}

/** Fills in new values for `clientOpId` and `id`. */
export function buildOperation<Type extends Operation['type']>(
  type: Type,
  fields: Omit<OperationOf<Type>, 'type' | 'clientOpId' | 'id'> & { id?: string },
): OperationOf<Type> {
  return { type, clientOpId: createUuid(), id: createUuid(), ...fields } as OperationOf<Type>;
}

export function getOpenQuantities(terms: TestPhone | Term[]): number[] {
  const rows = Array.isArray(terms) ? terms : [...terms.engine.data.terms.values()];
  return rows.filter((term) => isOpenStatus(term.status)).map((term) => term.quantity);
}

export async function reconnectPhone(phone: TestPhone): Promise<void> {
  phone.interceptor = null;
  phone.network.setConnected(true);
  await phone.engine.syncNow();
}

/** Waits for promise callbacks, which is all that in-memory storage needs to finish a write. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

export async function saveCache(phone: TestPhone): Promise<void> {
  phone.clock.advanceTime(SAVE_DELAY_MS);
  await flushPromises();
}

export async function restartOffline(phone: TestPhone): Promise<void> {
  phone.network.setConnected(false);
  await phone.restart();
}

/** The server handles the requests to `route`, but their responses do not arrive. */
export function loseResponses(route: string): Interceptor {
  return async (request, forward) => {
    const response = await forward();
    if (request.route === route) throw new TypeError('The response was lost.');
    return response;
  };
}

export function failRequests(route: string): Interceptor {
  return (request, forward) =>
    request.route === route ? Promise.reject(new TypeError('The request was lost.')) : forward();
}

/** The requests to `route` get no answer until they are aborted. */
export function stallRequests(route: string): Interceptor {
  return (request, forward) => (request.route === route ? waitForAbort(request.signal) : forward());
}
