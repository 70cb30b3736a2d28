import { randomUUID } from 'node:crypto';
import type { Role } from '@shelfround/domain';
import { createSystemClock } from '../../src/api/clock';
import { getResponseData } from '../../src/api/get-response-data';
import { createApiClient, createTransport } from '../../src/api/transport';
import type { ApiClient, Fetch, Session } from '../../src/api/types';

export const PASSWORD = 'correct horse battery';

export interface ServerAddress {
  serverUrl: string;
  fetch: Fetch;
}

export function createEmail(): string {
  return `${randomUUID()}@example.com`;
}

export function createIds(): { clientOpId: string; id: string } {
  return { clientOpId: randomUUID(), id: randomUUID() };
}

/** Creates a client that neither refreshes `accessToken` nor retries. */
export function createDirectClient(
  { serverUrl, fetch }: ServerAddress,
  accessToken = '',
): ApiClient {
  const transport = createTransport(fetch, createSystemClock());
  const authorization = `Bearer ${accessToken}`;
  return createApiClient(serverUrl, (url, request) =>
    transport(url, { ...request, headers: { ...request.headers, authorization } }),
  );
}

/** Signs up a new chain, and returns helpers that act as its owner. */
export async function setUpChain(address: ServerAddress) {
  const signUp = {
    clientOpId: randomUUID(),
    chainName: 'North Mart',
    storeName: 'Store 1',
    timezone: 'Europe/Berlin',
    displayName: 'Owner',
    email: createEmail(),
    password: PASSWORD,
  };
  const publicApi = createDirectClient(address);
  const session: Session = await getResponseData(publicApi.POST('/chains', { body: signUp }));
  const api = createDirectClient(address, session.accessToken);
  const firstPage = await getResponseData(api.GET('/sync'));
  const sectionId = firstPage.sections.find(({ name }) => name === 'Dairy')?.id ?? '';

  return {
    api,
    publicApi,
    signUp,
    session,
    firstPage,
    sectionId,
    storeId: firstPage.storeId,

    addCard(title: string, barcode: string | null = null) {
      const body = { ...createIds(), title, barcode, plu: null, sectionId };
      return getResponseData(api.POST('/cards', { body }));
    },

    addUser(role: Role, storeId: string) {
      const fields = { displayName: role, email: createEmail(), password: PASSWORD };
      return getResponseData(
        api.POST('/users', { body: { ...createIds(), ...fields, role, storeId } }),
      );
    },

    /** A second store needs the paid plan, which the test server grants for a fake receipt. */
    async addStore() {
      const receipt = `fake:${session.user.chainId}:active`;
      const purchase = { clientOpId: randomUUID(), platform: 'ios', receipt } as const;
      await api.POST('/subscription/receipts', { body: purchase });
      const body = { ...createIds(), name: 'Store 2', timezone: 'America/Los_Angeles' };
      return getResponseData(api.POST('/stores', { body }));
    },
  };
}

export type ChainSetup = Awaited<ReturnType<typeof setUpChain>>;
