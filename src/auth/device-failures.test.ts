import { SEEDED_PASSWORD } from '../../dev/memory-server';
import {
  createSyncFixture,
  getOpenQuantities,
  reconnectPhone,
  restartOffline,
} from '../../dev/testing/sync-fixture';
import { NetworkError } from '../api/errors';

async function createFixtureWithQueue() {
  const fixture = await createSyncFixture();
  fixture.phone.network.setConnected(false);
  await fixture.phone.engine.enqueue(fixture.buildCreateTerm({ quantity: 5 }));
  return fixture;
}

it('sends the queue after a restart when the keychain missed a rotated token', async () => {
  const { server, phone, buildCreateTerm, getServerTerms } = await createSyncFixture();
  phone.secrets.setWriteHook(() => {
    throw new Error('The keychain is unavailable.');
  });
  server.expireAccessTokens();
  await phone.engine.syncNow();
  phone.network.setConnected(false);
  await phone.engine.enqueue(buildCreateTerm({ quantity: 5 }));

  await restartOffline(phone);
  await reconnectPhone(phone);

  expect(getOpenQuantities(getServerTerms())).toEqual([5]);
});

it('keeps the queue when storage cannot be read at start', async () => {
  const { phone, worker, getServerTerms } = await createFixtureWithQueue();
  phone.kill();
  const getItem = jest.spyOn(phone.storage, 'getItem').mockRejectedValue(new Error('I/O error'));
  await phone.restart();

  getItem.mockRestore();
  phone.network.setConnected(true);
  await phone.signIn(worker.email, SEEDED_PASSWORD);

  expect(getOpenQuantities(getServerTerms())).toEqual([5]);
});

it("leaves a colleague's queue in storage when one of its operations is unreadable", async () => {
  const { server, phone, worker } = await createFixtureWithQueue();
  phone.kill();
  const key = `queue/${worker.id}`;
  const text = phone.storage.values.get(key).replace('createTerm', 'unknownType');
  phone.storage.values.set(key, text);
  phone.secrets.values.clear();
  await phone.restart();

  phone.network.setConnected(true);
  await phone.signIn(server.seedUser().email, SEEDED_PASSWORD);

  expect(phone.storage.values.get(key)).toBe(text);
});

it('treats a response that was cut off before its body as a network error', async () => {
  const { worker, createPhone } = await createSyncFixture();
  const phone = createPhone();
  phone.interceptor = async () =>
    new Response('', { headers: { 'content-type': 'application/json' } });

  const result = phone.client.signIn(worker.email, SEEDED_PASSWORD);

  await expect(result).rejects.toThrow(NetworkError);
});
