import { eq } from 'drizzle-orm';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { runTransaction } from '../../src/db/database';
import { users } from '../../src/db/schema';
import { LISTENER_APPLICATION_NAME } from '../../src/realtime/change-listener';
import { ACCESS_TOKEN_LIFETIME_MS, revokeSessions } from '../../src/services/auth/sessions';
import {
  incrementVersion,
  listVersions,
  notifyChange,
  writeVersioned,
} from '../../src/services/versions';
import { createChainFixture, useTestApp, type ChainFixture } from '../support';
import { connectHubClient, type HubClient } from '../support/hub-client';

const POLL_OPTIONS = { timeout: 10_000 };
const testApp = useTestApp();
let serverUrl: string;
let chain: ChainFixture;

beforeAll(async () => {
  serverUrl = await testApp.app.listen({ host: '127.0.0.1', port: 0 });
});

beforeEach(async () => {
  chain = await createChainFixture(testApp);
});

async function connectWorker(): Promise<HubClient> {
  const client = await connectHubClient(serverUrl, chain.worker.getAccessToken(), chain.storeId);
  // Notifications arrive in commit order, so this one follows those of the fixture.
  const [{ version }] = await listVersions(testApp.db, [chain.storeId]);
  await runTransaction(testApp.db, (tx) =>
    notifyChange(tx, { type: 'store', id: chain.storeId, version }),
  );
  await expect.poll(() => client.events, POLL_OPTIONS).toContain('termChanged');
  client.events.length = 0;
  return client;
}

async function updateWorker(values: Partial<typeof users.$inferInsert>): Promise<void> {
  await runTransaction(testApp.db, (tx) =>
    writeVersioned(tx, { type: 'chain', id: chain.chainId }, (version) =>
      tx
        .update(users)
        .set({ ...values, version })
        .where(eq(users.id, chain.worker.user.id)),
    ),
  );
}

async function terminateListener(): Promise<void> {
  await testApp.db.$client.query(
    `select pg_terminate_backend(pid, 5000) from pg_stat_activity
     where datname = current_database() and application_name = $1`,
    [LISTENER_APPLICATION_NAME],
  );
}

describe('the hub', () => {
  it("sends termChanged for a colleague's term", async () => {
    const { events } = await connectWorker();

    await chain.createTerm({}, chain.manager);

    await expect.poll(() => events, POLL_OPTIONS).toContain('termChanged');
  });

  it("sends chainChanged for a card, and nothing for another store's term", async () => {
    const { id: storeId } = await chain.addStore();
    const { events } = await connectWorker();
    await chain.createTerm({ storeId }, chain.admin);

    // Notifications arrive in commit order, so this one follows any for the term.
    await chain.addCard();

    await expect.poll(() => events, POLL_OPTIONS).toEqual(['chainChanged']);
  });

  it('sends termChanged for a commit whose notification was lost', async () => {
    const { events } = await connectWorker();

    await runTransaction(testApp.db, (tx) =>
      incrementVersion(tx, { type: 'store', id: chain.storeId }),
    );

    await expect.poll(() => events, POLL_OPTIONS).toEqual(['termChanged']);
  });

  it('stops sending termChanged after LeaveGroup', async () => {
    const { connection, events } = await connectWorker();
    await connection.invoke('LeaveGroup', `store:${chain.storeId}`);

    await chain.createTerm();
    await chain.addCard();

    await expect.poll(() => events, POLL_OPTIONS).toEqual(['chainChanged']);
  });

  it('refuses a connection without a valid token', async () => {
    await expect(connectHubClient(serverUrl, 'invalid')).rejects.toThrow();
  });

  it("refuses to join another store's group", async () => {
    const { id: storeId } = await chain.addStore();

    await expect(
      connectHubClient(serverUrl, chain.worker.getAccessToken(), storeId),
    ).rejects.toThrow('not_found');
  });

  it('closes a socket when its token expires', async () => {
    const { closed } = await connectWorker();

    testApp.advanceTime(ACCESS_TOKEN_LIFETIME_MS);

    expect((await closed)?.message).toContain('expired');
  });

  it.each([
    ['deactivated', async () => ({ active: false })],
    ['moved', async () => ({ storeId: (await chain.addStore()).id })],
  ])('closes a socket when its user is %s', async (_name, getValues) => {
    const { closed } = await connectWorker();

    await updateWorker(await getValues());

    expect((await closed)?.message).toContain('access has changed');
  });

  it("closes a socket when an admin resets its user's password", async () => {
    const { closed } = await connectWorker();

    await chain.admin.patch(`/users/${chain.worker.user.id}`, { password: 'a new password' });

    expect((await closed)?.message).toContain('access has changed');
  });

  it('closes a socket when its session is revoked without a change to the chain', async () => {
    const { closed } = await connectWorker();

    await revokeSessions(testApp.db, chain.worker.user.id);

    expect((await closed)?.message).toContain('access has changed');
  });

  it('keeps a socket open when its user is renamed', async () => {
    const { events } = await connectWorker();
    await updateWorker({ displayName: 'Renamed worker' });

    await chain.createTerm();

    await expect.poll(() => events, POLL_OPTIONS).toContain('termChanged');
  });
});

describe('after a gap in LISTEN', () => {
  it('signals every client', async () => {
    const { events } = await connectWorker();

    await terminateListener();

    await expect.poll(() => events, POLL_OPTIONS).toEqual(['chainChanged', 'termChanged']);
  });

  it('closes the socket of a user who was deactivated during the gap', async () => {
    const { closed } = await connectWorker();
    await testApp.db.update(users).set({ active: false }).where(eq(users.id, chain.worker.user.id));

    await terminateListener();

    expect((await closed)?.message).toContain('access has changed');
  });
});
