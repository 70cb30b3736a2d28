import { SEEDED_PASSWORD } from '../../dev/memory-server';
import {
  createSyncFixture,
  getOpenQuantities,
  loseResponses,
  reconnectPhone,
  restartOffline,
  saveCache,
  stallRequests,
} from '../../dev/testing/sync-fixture';
import { waitUntil } from '../../dev/testing/wait-until';
import { NetworkError } from '../api/errors';
import { SIGN_OUT_TIMEOUT_MS } from './app-client';

describe('sign-in', () => {
  it('rejects a wrong password with its problem code', async () => {
    const { worker, createPhone } = await createSyncFixture();

    const result = createPhone().client.signIn(worker.email, 'wrong password');

    await expect(result).rejects.toMatchObject({ status: 401, code: 'invalid_credentials' });
  });

  it('rejects with a network error when the server is unreachable', async () => {
    const { server, worker, createPhone } = await createSyncFixture();
    server.setReachable(false);

    const result = createPhone().client.signIn(worker.email, SEEDED_PASSWORD);

    await expect(result).rejects.toThrow(NetworkError);
  });

  it('keeps the tokens out of ordinary storage', async () => {
    const { server, phone } = await createSyncFixture();
    await saveCache(phone);

    const [refreshToken = ''] = server.database.userIdsByRefreshToken.keys();

    expect([...phone.secrets.values.values()].join()).toContain(refreshToken);
    expect([...phone.storage.values.values()].join()).not.toContain(refreshToken);
  });

  it('starts signed out when the keychain entry is malformed', async () => {
    const { phone } = await createSyncFixture();
    phone.secrets.values.set('login', '{"session":{}}');

    await phone.restart();

    expect(phone.client.session.getState()).toMatchObject({ phase: 'signedOut' });
  });
});

describe('token refresh', () => {
  it('refreshes once for all waiting requests', async () => {
    const { server, phone } = await createSyncFixture();
    server.expireAccessTokens();

    await Promise.all([1, 2, 3].map(() => phone.client.api.GET('/sync')));

    expect(server.receivedRoutes.filter((route) => route === 'POST /auth/refresh')).toHaveLength(1);
  });

  it("stays signed in when a refresh's response is lost", async () => {
    const { server, phone } = await createSyncFixture();
    server.expireAccessTokens();
    phone.interceptor = loseResponses('POST /auth/refresh');
    await phone.engine.syncNow();

    await reconnectPhone(phone);

    expect(phone.status.isOnline).toBe(true);
  });

  it('hands out a new token instead of an old one', async () => {
    const { phone } = await createSyncFixture();
    const oldToken = await phone.client.getAccessToken();

    phone.clock.shiftTime(10 * 60_000);

    expect(await phone.client.getAccessToken()).not.toBe(oldToken);
  });

  it('signs a deactivated user out, and remembers why after a restart', async () => {
    const { server, phone, worker } = await createSyncFixture();

    server.seedUser({ id: worker.id, active: false });
    await waitUntil(() => !phone.isSignedIn);
    await phone.restart();

    expect(phone.client.session.getState()).toEqual({
      phase: 'signedOut',
      isSessionExpired: true,
      lastEmail: worker.email,
    });
  });
});

describe('sign-out', () => {
  it('reports the unsent changes and stays signed in while offline', async () => {
    const { phone, buildCreateTerm } = await createSyncFixture();
    phone.network.setConnected(false);
    await phone.engine.enqueue(buildCreateTerm());

    const result = await phone.client.signOut();

    expect(result).toMatchObject({
      isSignedOut: false,
      unsentOperations: [{ title: 'Whole milk' }],
    });
    expect(phone.isSignedIn).toBe(true);
  });

  it('stops waiting for a request that hangs', async () => {
    const { phone, buildCreateTerm } = await createSyncFixture();
    phone.interceptor = stallRequests('POST /terms');
    await phone.engine.enqueue(buildCreateTerm());

    const result = phone.client.signOut();
    phone.clock.advanceTime(SIGN_OUT_TIMEOUT_MS);

    expect(await result).toMatchObject({ isSignedOut: false });
  });

  it('never sends discarded changes', async () => {
    const { phone, worker, buildCreateTerm, getServerTerms } = await createSyncFixture();
    phone.network.setConnected(false);
    await phone.engine.enqueue(buildCreateTerm());

    await phone.client.discardAndSignOut();
    phone.network.setConnected(true);
    await phone.signIn(worker.email, SEEDED_PASSWORD);

    expect(getServerTerms()).toEqual([]);
  });

  it('revokes the refresh token and empties the keychain', async () => {
    const { server, phone } = await createSyncFixture();

    await phone.client.signOut();
    await waitUntil(() => server.database.userIdsByRefreshToken.size === 0);

    expect(phone.secrets.values.size).toBe(0);
  });
});

describe('shared phones', () => {
  async function expireSessionWithQueue() {
    const fixture = await createSyncFixture();
    const { server, phone, buildCreateTerm } = fixture;
    phone.network.setConnected(false);
    await phone.engine.enqueue([
      buildCreateTerm({ quantity: 5 }),
      buildCreateTerm({ quantity: 2 }),
    ]);
    server.expireSessions();
    phone.network.setConnected(true);
    await waitUntil(() => !phone.isSignedIn);
    return fixture;
  }

  it('sends the queue when the same user signs in again', async () => {
    const { phone, worker, getServerTerms } = await expireSessionWithQueue();

    await phone.signIn(worker.email, SEEDED_PASSWORD);

    expect(getOpenQuantities(getServerTerms())).toEqual([7]);
  });

  it('turns the queue into notices for a colleague from the same store', async () => {
    const { server, phone, getServerTerms } = await expireSessionWithQueue();

    await phone.signIn(server.seedUser().email, SEEDED_PASSWORD);

    expect(phone.status.notices.map(({ reason }) => reason)).toEqual([
      'outcome_unknown',
      'session_expired',
    ]);
    expect(getServerTerms()).toEqual([]);
  });

  it('keeps the queue for its owner when a user of another store signs in', async () => {
    const { server, phone, worker, getServerTerms } = await expireSessionWithQueue();
    const visitor = server.seedUser({ storeId: server.seedStore().id });

    await phone.signIn(visitor.email, SEEDED_PASSWORD);
    expect(phone.status.notices).toEqual([]);
    await phone.client.signOut();
    await phone.signIn(worker.email, SEEDED_PASSWORD);

    expect(getOpenQuantities(getServerTerms())).toEqual([7]);
  });

  it('keeps the cache for a colleague from the same store', async () => {
    const { server, phone } = await createSyncFixture();
    const colleague = server.seedUser();
    await phone.client.signOut();
    phone.interceptor = stallRequests('GET /sync');

    await phone.client.signIn(colleague.email, SEEDED_PASSWORD);

    expect(phone.status.phase).toBe('ready');
    expect(phone.engine.data.currentUser).toEqual(colleague);
  });

  it('deletes the cache for a user of another store', async () => {
    const { server, phone } = await createSyncFixture();
    const visitor = server.seedUser({ storeId: server.seedStore().id });
    await phone.client.signOut();
    phone.interceptor = stallRequests('GET /sync');

    await phone.client.signIn(visitor.email, SEEDED_PASSWORD);

    expect([...phone.storage.values.keys()].filter((key) => key.startsWith('cache/'))).toEqual([]);
  });

  it("opens a moved worker's new store offline", async () => {
    const { server, phone, worker } = await createSyncFixture();
    const storeId = server.seedStore().id;
    server.seedUser({ id: worker.id, storeId });
    await phone.engine.syncNow();
    await saveCache(phone);

    await restartOffline(phone);

    expect(phone.engine.data.store.id).toBe(storeId);
  });
});
