import {
  buildOperation,
  createSyncFixture,
  flushPromises,
  getOpenQuantities,
  reconnectPhone,
  restartOffline,
  saveCache,
} from '../../../dev/testing/sync-fixture';
import type { TestPhone } from '../../../dev/testing/test-phone';
import { SAVE_DELAY_AFTER_FAILURE_MS } from '../cache/cache-writer';

function findKey(phone: TestPhone, prefix: string): string {
  return [...phone.storage.values.keys()].find((key) => key.startsWith(prefix)) ?? '';
}

function editValue(phone: TestPhone, prefix: string, edit: (text: string) => string): void {
  const key = findKey(phone, prefix);
  phone.storage.values.set(key, edit(phone.storage.values.get(key) ?? ''));
}

it('opens offline with the rows that it had', async () => {
  const { phone, card, seedSyncedTerm } = await createSyncFixture();
  const term = await seedSyncedTerm();
  await saveCache(phone);

  await restartOffline(phone);

  expect([...phone.engine.data.terms.values()]).toEqual([term]);
  expect([...phone.engine.data.cards.values()]).toEqual([card]);
});

it('writes only the changed shard, and then the cursor', async () => {
  const { phone, seedSyncedTerm } = await createSyncFixture();
  await saveCache(phone);
  const writtenKeys: string[] = [];
  phone.storage.setWriteHook((key) => writtenKeys.push(key));

  await seedSyncedTerm();
  await saveCache(phone);

  expect(writtenKeys).toEqual([expect.stringMatching(/^cache\/terms\//), 'cache/manifest']);
});

it('saves the cache when the app goes to the background', async () => {
  const { phone } = await createSyncFixture();

  phone.appState.setForeground(false);
  await flushPromises();
  await restartOffline(phone);

  expect(phone.status.phase).toBe('ready');
});

it.each([0, 1, 2, 3, 4])(
  'shows a sent term once when killed before storage write %i',
  async (writeIndex) => {
    const { phone, seedSyncedTerm, buildCreateTerm } = await createSyncFixture();
    await seedSyncedTerm({ quantity: 4 });
    await saveCache(phone);
    phone.network.setConnected(false);
    await phone.engine.enqueue(buildCreateTerm({ quantity: 5 }));
    let writeCount = 0;
    phone.storage.setWriteHook(() => writeCount++ === writeIndex && phone.kill());

    await reconnectPhone(phone);
    await saveCache(phone);
    await restartOffline(phone);

    expect(getOpenQuantities(phone)).toEqual([9]);
  },
);

it.each<[string, (phone: TestPhone) => void]>([
  ['a truncated shard', (phone) => editValue(phone, 'cache/cards/', (text) => text.slice(0, 9))],
  ['a missing shard', (phone) => phone.storage.values.delete(findKey(phone, 'cache/cards/'))],
  [
    'a malformed manifest',
    (phone) => editValue(phone, 'cache/manifest', () => '{"formatVersion":1}'),
  ],
  [
    'another format version',
    (phone) =>
      editValue(phone, 'cache/manifest', (text) =>
        text.replace('"formatVersion":1', '"formatVersion":0'),
      ),
  ],
])('reloads a cache with %s, and keeps the queue', async (_name, corruptCache) => {
  const { phone, buildCreateTerm } = await createSyncFixture();
  await saveCache(phone);
  phone.network.setConnected(false);
  await phone.engine.enqueue(buildCreateTerm({ quantity: 5 }));

  corruptCache(phone);
  await restartOffline(phone);
  expect(phone.status.phase).toBe('loadFailed');
  await reconnectPhone(phone);

  expect(phone.engine.data.cards.size).toBe(1);
  expect(getOpenQuantities(phone)).toEqual([5]);
});

it('keeps the other operations when one stored operation is malformed', async () => {
  const { phone, buildCreateTerm } = await createSyncFixture();
  phone.network.setConnected(false);
  await phone.engine.enqueue([buildCreateTerm({ quantity: 5 }), buildCreateTerm({ quantity: 7 })]);

  editValue(phone, 'queue/', (text) => text.replace('"quantity":5', '"quantity":"five"'));
  await restartOffline(phone);

  expect(phone.status.queuedOperations).toMatchObject([{ operation: { quantity: 7 } }]);
});

it('keeps a copy of a queue that it cannot read', async () => {
  const { phone, worker } = await createSyncFixture();
  phone.storage.values.set(`queue/${worker.id}`, '{"formatVersion":2}');

  await restartOffline(phone);

  expect(phone.storage.values.get(`malformed-queue/${worker.id}`)).toBe('{"formatVersion":2}');
});

it('gives up the cache to save an operation on a full disk', async () => {
  const { phone, buildCreateTerm } = await createSyncFixture();
  await saveCache(phone);
  phone.network.setConnected(false);
  phone.storage.setCapacity([...phone.storage.values.values()].join('').length);

  await phone.engine.enqueue(buildCreateTerm());
  await restartOffline(phone);

  expect(phone.status.queuedOperations).toHaveLength(1);
});

it('saves the cache again once the disk has room', async () => {
  const { phone, buildCreateTerm } = await createSyncFixture();
  phone.network.setConnected(false);
  await saveCache(phone);
  phone.storage.setCapacity([...phone.storage.values.values()].join('').length);
  await phone.engine.enqueue(buildCreateTerm());

  phone.storage.setCapacity(Infinity);
  phone.clock.advanceTime(SAVE_DELAY_AFTER_FAILURE_MS);
  await flushPromises();
  await restartOffline(phone);

  expect(phone.status.phase).toBe('ready');
});

it('rejects an operation that cannot be stored, and does not show it', async () => {
  const { phone, buildCreateTerm } = await createSyncFixture();
  phone.storage.setCapacity(0);

  await expect(phone.engine.enqueue(buildCreateTerm())).rejects.toMatchObject({
    code: 'storage_full',
  });

  expect(phone.engine.data.terms.size).toBe(0);
});

it('rejects operations that would make the queue too large to read back', async () => {
  const { phone, card } = await createSyncFixture();
  const fields = { title: 'x'.repeat(1_200_000) };

  const result = phone.engine.enqueue(buildOperation('updateCard', { id: card.id, fields }));

  await expect(result).rejects.toMatchObject({ code: 'storage_full' });
});

it('shows a change after a kill that was acknowledged while another store opened', async () => {
  const { server, card, store, signInPhone, buildCreateCard } = await createSyncFixture();
  const { id } = server.seedTerm({ itemId: card.id, expiryDate: '2027-02-01', quantity: 4 });
  const otherStore = server.seedStore();
  const phone = await signInPhone(server.seedUser({ role: 'admin', storeId: null }));
  await saveCache(phone);
  const change = buildOperation('editTerm', { id, baseQuantity: 4, quantity: 5 });
  await phone.engine.enqueue(change, { hold: true });
  await phone.client.switchStore(otherStore.id);
  // A newer operation releases the held one.
  await phone.engine.enqueue(buildCreateCard());
  await phone.engine.syncNow();

  await restartOffline(phone);

  expect(phone.engine.data.store.id).toBe(store.id);
  expect(getOpenQuantities(phone)).toEqual([5]);
});

it('writes no manifest for a cache that a full disk evicts during its save', async () => {
  const { phone, buildCreateTerm } = await createSyncFixture();
  await phone.engine.enqueue(buildCreateTerm());
  await phone.engine.syncNow();
  // The save's only queue write, which drops the journal, follows the shards.
  phone.storage.setWriteHook((key) => {
    if (!key.startsWith('queue/')) return;
    phone.storage.setWriteHook(null);
    throw new Error('The disk is full.');
  });

  await saveCache(phone);

  expect(findKey(phone, 'cache/')).toBe('');
});
