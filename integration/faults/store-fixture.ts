import { getOpenQuantities } from '../../dev/testing/sync-fixture';
import { TestPhone } from '../../dev/testing/test-phone';
import { waitUntil } from '../../dev/testing/wait-until';
import { createSignalRConnection } from '../../src/sync/network/signalr-connection';
import type { HubConnection } from '../../src/sync/types';
import { getFutureDate } from '../contract/contract-fixture';
import { createIds, PASSWORD, setUpChain } from '../support/chain-setup';
import type { Deployment } from './deployment';

const PUBLIC_URL = 'http://server.test';
const TICK_MS = 20;
/** Few dates, so that most writes merge, and a doubled one shows in the quantity. */
const DATE_COUNT = 3;

export interface StoreTotals {
  quantity: number;
  logEntryCount: number;
}

function sumQuantities(phone: TestPhone): number {
  return getOpenQuantities(phone).reduce((sum, quantity) => sum + quantity, 0);
}

/**
 * A new store with a writing and an observing phone on each server process. The phones run the
 * app's own retries and reconnection in real time, and no test tells them to sync.
 */
export async function createStoreFixture({ servers, pool }: Deployment) {
  const chain = await setUpChain({ serverUrl: servers[0].url, fetch });
  const itemId = (await chain.addCard('Whole milk')).id;
  const joinedConnections = new Set<HubConnection>();

  function createTrackedConnection(url: string, getAccessToken: () => Promise<string>) {
    const connection = createSignalRConnection(url, getAccessToken);
    const invoke = connection.invoke.bind(connection);
    connection.onclose(() => joinedConnections.delete(connection));
    connection.invoke = (...args) => invoke(...args).then(() => joinedConnections.add(connection));
    return connection;
  }

  /** Like a load balancer, it sends the phone to the other process once its own has exited. */
  function createPhone(serverIndex: 0 | 1): TestPhone {
    function resolveUrl(url: string): string {
      const server = [servers[serverIndex], ...servers].find((each) => each.isRunning());
      return url.replace(PUBLIC_URL, server?.url ?? servers[serverIndex].url);
    }
    return new TestPhone(
      {
        serverUrl: PUBLIC_URL,
        fetch: (url, init) => fetch(resolveUrl(url), init),
        createHubConnection: (url, getToken) => createTrackedConnection(resolveUrl(url), getToken),
      },
      Date.now(),
    );
  }

  const writers = [createPhone(0), createPhone(1)] as const;
  const phones = [...writers, createPhone(0), createPhone(1)];
  const writeStatuses: number[] = [];
  for (const phone of writers) {
    phone.interceptor = async ({ route }, forward) => {
      const response = await forward();
      if (route.startsWith('POST /terms')) writeStatuses.push(response.status);
      return response;
    };
  }
  const timer = setInterval(
    () => phones.forEach(({ clock }) => clock.advanceTime(TICK_MS)),
    TICK_MS,
  );
  const waitForHubs = () => waitUntil(() => joinedConnections.size === phones.length);
  await Promise.all(phones.map((phone) => phone.signIn(chain.signUp.email, PASSWORD)));
  await waitForHubs();

  return {
    storeId: chain.storeId,
    writers,
    phones,
    /** The HTTP status of each answered write. */
    writeStatuses,
    waitForHubs,

    /** Saves `writeCount` terms of one piece each. */
    saveTerms(phone: TestPhone, writeCount: number): Promise<void> {
      return phone.engine.enqueue(
        Array.from({ length: writeCount }, (_, index) => ({
          type: 'createTerm' as const,
          ...createIds(),
          itemId,
          expiryDate: getFutureDate(10 + (index % DATE_COUNT)),
          quantity: 1,
          tagIds: [],
        })),
      );
    },

    /** Resolves when every queue is empty and every phone shows `quantity` pieces. */
    waitForPhones(quantity: number): Promise<void> {
      return waitUntil(() =>
        phones.every(
          (phone) =>
            phone.status.queuedOperations.length === 0 && sumQuantities(phone) === quantity,
        ),
      );
    },

    async readTotals(): Promise<StoreTotals> {
      const { rows } = await pool.query(
        `select (select coalesce(sum(quantity), 0)::int from terms where store_id = $1) as quantity,
           (select count(*)::int from action_logs where store_id = $1) as "logEntryCount"`,
        [chain.storeId],
      );
      return rows[0];
    },

    stop(): void {
      clearInterval(timer);
      for (const phone of phones) phone.kill();
    },
  };
}

export type StoreFixture = Awaited<ReturnType<typeof createStoreFixture>>;
