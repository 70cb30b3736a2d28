import {
  buildOperation,
  createSyncFixture,
  getOpenQuantities,
  reconnectPhone,
  restartOffline,
  saveCache,
} from '../../../dev/testing/sync-fixture';
import type { DataChange } from '../types';

it('keeps a saved operation across a restart', async () => {
  const { phone, buildCreateTerm } = await createSyncFixture();
  await saveCache(phone);
  phone.network.setConnected(false);

  await phone.engine.enqueue(buildCreateTerm({ quantity: 5 }));
  await restartOffline(phone);

  expect(getOpenQuantities(phone)).toEqual([5]);
});

it('ignores a clientOpId that was just sent', async () => {
  const { phone, buildCreateTerm } = await createSyncFixture();
  const operation = buildCreateTerm({ quantity: 5 });
  await phone.engine.enqueue(operation);
  await phone.engine.syncNow();
  phone.network.setConnected(false);

  await phone.engine.enqueue(operation);

  expect(getOpenQuantities(phone)).toEqual([5]);
});

it('shows a queued term merged into the open term with the same date', async () => {
  const { phone, seedSyncedTerm, buildCreateTerm } = await createSyncFixture();
  const term = await seedSyncedTerm({ quantity: 4 });
  const create = buildCreateTerm({ quantity: 5 });
  phone.network.setConnected(false);

  await phone.engine.enqueue(create);

  expect(getOpenQuantities(phone)).toEqual([9]);
  expect(phone.engine.resolveId(create.id)).toBe(term.id);
});

it('stores none of a batch when the domain refuses one operation', async () => {
  const { phone, buildCreateTerm } = await createSyncFixture();
  const tooFar = buildCreateTerm({ expiryDate: '2037-01-11' });

  await expect(phone.engine.enqueue([buildCreateTerm(), tooFar])).rejects.toMatchObject({
    code: 'expiry_too_far',
    clientOpId: tooFar.clientOpId,
  });

  expect(phone.engine.data.terms.size).toBe(0);
});

it('refuses to delete a card that has terms', async () => {
  const { phone, card, seedSyncedTerm } = await createSyncFixture();
  await seedSyncedTerm();

  const result = phone.engine.enqueue(buildOperation('deleteCard', { id: card.id }));

  await expect(result).rejects.toMatchObject({ code: 'card_in_use' });
});

it('does not queue the removal of a removed term', async () => {
  const { phone, seedSyncedTerm } = await createSyncFixture();
  const { id } = await seedSyncedTerm({ status: 'removed' });
  phone.network.setConnected(false);

  await phone.engine.enqueue(buildOperation('removeTerm', { id, baseQuantity: 4 }));

  expect(phone.status.queuedOperations).toEqual([]);
});

it('reports only the changed ids to subscribers', async () => {
  const { phone, seedSyncedTerm, buildCreateTerm } = await createSyncFixture();
  await seedSyncedTerm({ expiryDate: '2027-03-01' });
  const create = buildCreateTerm();
  const changes: DataChange[] = [];
  phone.network.setConnected(false);
  phone.engine.data.subscribe((change) => changes.push(change));

  await phone.engine.enqueue(create);

  expect(changes).toMatchObject([{ type: 'rows', terms: new Set([create.id]), cards: new Set() }]);
});

it("stamps an operation with the server's time when the phone's clock is wrong", async () => {
  const { phone, serverClock, buildCreateTerm } = await createSyncFixture();
  phone.clock.shiftTime(-3 * 86_400_000);
  await phone.engine.syncNow();
  phone.network.setConnected(false);

  await phone.engine.enqueue(buildCreateTerm());

  expect(phone.status.queuedOperations[0]?.occurredAt).toBe(serverClock.now.toISOString());
});

describe('replaced ids', () => {
  it('redirects an operation from a screen that still has the old card id', async () => {
    const { server, phone, buildCreateCard, buildCreateTerm, getServerTerms } =
      await createSyncFixture();
    const create = buildCreateCard('4600000000017');
    phone.network.setConnected(false);
    await phone.engine.enqueue(create);
    const existing = server.seedCard({ barcode: '4600000000017' });
    await reconnectPhone(phone);

    await phone.engine.enqueue(buildCreateTerm({ itemId: create.id }));
    await phone.engine.syncNow();

    expect(getServerTerms()).toMatchObject([{ itemId: existing.id }]);
  });

  it('attaches the existing tag when a queued tag has the same name', async () => {
    const { server, signInPhone, buildCreateTerm, getServerTerms } = await createSyncFixture();
    const phone = await signInPhone(server.seedUser({ role: 'manager' }));
    const tag = buildOperation('createTag', { fields: { name: 'Promo', color: 'blue' } });
    phone.network.setConnected(false);
    await phone.engine.enqueue([tag, buildCreateTerm({ tagIds: [tag.id] })]);

    const existing = server.seedTag({ name: 'Promo' });
    await reconnectPhone(phone);

    expect(getServerTerms()).toMatchObject([{ tagIds: [existing.id] }]);
  });

  it('persists the replacement together with the acknowledgement', async () => {
    const { server, phone, buildCreateCard, buildCreateTerm, getServerTerms } =
      await createSyncFixture();
    const create = buildCreateCard('4600000000017');
    phone.network.setConnected(false);
    await phone.engine.enqueue([create, buildCreateTerm({ itemId: create.id })]);
    const existing = server.seedCard({ barcode: '4600000000017' });
    phone.interceptor = ({ route }, forward) =>
      route === 'POST /cards' ? forward() : Promise.reject(new TypeError('The request was lost.'));
    phone.network.setConnected(true);
    await phone.engine.syncNow();

    await restartOffline(phone);
    await reconnectPhone(phone);

    expect(getServerTerms()).toMatchObject([{ itemId: existing.id }]);
  });
});
