import { SEEDED_PASSWORD } from '../../../dev/memory-server';
import {
  createSyncFixture,
  EXPIRY_DATE,
  failRequests,
  flushPromises,
  getOpenQuantities,
  reconnectPhone,
  restartOffline,
  saveCache,
} from '../../../dev/testing/sync-fixture';
import { waitUntil } from '../../../dev/testing/wait-until';
import { NetworkError } from '../../api/errors';
import { MAX_BACKOFF_MS } from '../network/backoff';

describe('first load', () => {
  it('reports its progress page by page', async () => {
    const { server, worker, createPhone } = await createSyncFixture();
    for (let index = 0; index < 2_493; index += 1) server.seedCard();
    const phone = createPhone();
    const progress: unknown[] = [];
    await phone.client.signIn(worker.email, SEEDED_PASSWORD);
    phone.engine.status.subscribe((status) => progress.push(status.loadProgress));

    await phone.engine.syncNow();

    expect(progress).toContainEqual({ loadedRowCount: 2_000, totalRowCount: 2_500 });
  });

  it('reports a failure, and succeeds on retry', async () => {
    const { worker, createPhone } = await createSyncFixture();
    const phone = createPhone();
    phone.interceptor = failRequests('GET /sync');
    await phone.signIn(worker.email, SEEDED_PASSWORD);
    expect(phone.status.phase).toBe('loadFailed');

    await reconnectPhone(phone);

    expect(phone.status.phase).toBe('ready');
  });
});

describe('realtime', () => {
  it("shows a colleague's term without being asked to sync", async () => {
    const { phone, signInPhone, buildCreateTerm } = await createSyncFixture();
    const colleague = await signInPhone();

    await colleague.engine.enqueue(buildCreateTerm({ quantity: 5 }));
    await waitUntil(() => phone.engine.data.terms.size > 0);

    expect(getOpenQuantities(phone)).toEqual([5]);
  });

  it('collapses the signals that arrive during a sync into one more', async () => {
    const { server, phone } = await createSyncFixture();
    let syncCount = 0;
    phone.interceptor = async (_request, forward) => {
      const response = await forward();
      syncCount += 1;
      if (syncCount === 1) for (let index = 0; index < 5; index += 1) server.seedCard();
      return response;
    };

    await phone.engine.syncNow();

    expect(syncCount).toBe(2);
  });

  it('reconnects after an outage and catches up', async () => {
    const { server, phone, card } = await createSyncFixture();
    server.setReachable(false);
    await waitUntil(() => !phone.status.isOnline);
    server.seedTerm({ itemId: card.id, expiryDate: EXPIRY_DATE, quantity: 1 });

    server.setReachable(true);
    phone.clock.advanceTime(MAX_BACKOFF_MS);
    await waitUntil(() => phone.engine.data.terms.size === 1);
    server.seedTerm({ itemId: card.id, expiryDate: '2027-03-01', quantity: 2 });
    await waitUntil(() => phone.engine.data.terms.size === 2);

    expect(phone.status.isOnline).toBe(true);
  });

  it('ignores changes in the background and catches up in the foreground', async () => {
    const { server, phone, card } = await createSyncFixture();
    phone.appState.setForeground(false);
    await phone.engine.syncNow();
    server.seedTerm({ itemId: card.id, expiryDate: EXPIRY_DATE });
    await flushPromises();
    expect(phone.status.isSyncing).toBe(false);
    expect(phone.engine.data.terms.size).toBe(0);

    phone.appState.setForeground(true);

    await waitUntil(() => !phone.status.isSyncing);
    expect(phone.engine.data.terms.size).toBe(1);
  });
});

it('reloads after a database restore and keeps the queue', async () => {
  const { server, phone, seedSyncedTerm, buildCreateTerm } = await createSyncFixture();
  const lostTerm = await seedSyncedTerm({ quantity: 4 });
  phone.interceptor = failRequests('POST /terms');
  await phone.engine.enqueue(buildCreateTerm({ quantity: 5 }));

  server.database.terms.delete(lostTerm.id);
  server.renewEpoch();
  await phone.engine.syncNow();
  await saveCache(phone);
  await restartOffline(phone);

  expect(getOpenQuantities(phone)).toEqual([5]);
});

it('drops a term that was closed more than 7 days ago', async () => {
  const { phone, serverClock, seedSyncedTerm } = await createSyncFixture();
  await seedSyncedTerm({ status: 'removed' });

  serverClock.now = new Date('2027-01-17T09:00:00Z');
  await phone.engine.syncNow();

  expect(phone.engine.data.terms.size).toBe(0);
});

it('shows all stores to a worker who becomes an admin', async () => {
  const { server, phone, worker } = await createSyncFixture();
  server.seedStore();

  server.seedUser({ id: worker.id, role: 'admin' });
  await phone.engine.syncNow();

  expect(phone.engine.data.currentUser.role).toBe('admin');
  expect(phone.engine.data.stores.size).toBe(2);
});

it("turns a moved worker's queued operations into notices", async () => {
  const { server, phone, worker, buildCreateTerm } = await createSyncFixture();
  phone.network.setConnected(false);
  await phone.engine.enqueue(buildCreateTerm());

  server.seedUser({ id: worker.id, storeId: server.seedStore().id });
  await reconnectPhone(phone);

  expect(phone.status.notices).toMatchObject([{ reason: 'not_found' }]);
});

describe('store switch', () => {
  async function createAdminFixture() {
    const fixture = await createSyncFixture();
    const otherStore = fixture.server.seedStore();
    const phone = await fixture.signInPhone(fixture.server.seedUser({ role: 'admin' }));
    return { ...fixture, otherStore, phone };
  }

  it('reopens the selected store after a restart', async () => {
    const { phone, otherStore } = await createAdminFixture();

    await phone.client.switchStore(otherStore.id);
    await saveCache(phone);
    await restartOffline(phone);

    expect(phone.engine.data.store.id).toBe(otherStore.id);
  });

  it('sends a queued term to the store that it was entered in', async () => {
    const { phone, store, otherStore, buildCreateTerm, getServerTerms } =
      await createAdminFixture();
    phone.interceptor = failRequests('POST /terms');
    await phone.engine.enqueue(buildCreateTerm());

    await phone.client.switchStore(otherStore.id);
    expect(phone.engine.data.terms.size).toBe(0);
    await reconnectPhone(phone);

    expect(getServerTerms()).toMatchObject([{ storeId: store.id }]);
    expect(phone.engine.data.terms.size).toBe(0);
  });

  it('ends in the store that was selected last', async () => {
    const { server, phone, otherStore } = await createAdminFixture();
    const lastStore = server.seedStore();

    await Promise.allSettled([otherStore, lastStore].map(({ id }) => phone.client.switchStore(id)));
    await phone.engine.syncNow();

    expect(phone.engine.data.store.id).toBe(lastStore.id);
  });

  it('stays in the current store when the switch fails', async () => {
    const { phone, store, otherStore } = await createAdminFixture();
    phone.network.setConnected(false);

    await expect(phone.client.switchStore(otherStore.id)).rejects.toThrow(NetworkError);
    await reconnectPhone(phone);

    expect(phone.engine.data.store.id).toBe(store.id);
  });
});
