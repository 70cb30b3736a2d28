import { SEEDED_PASSWORD } from '../../../dev/memory-server';
import {
  buildOperation,
  createSyncFixture,
  EXPIRY_DATE,
  failRequests,
  getOpenQuantities,
  reconnectPhone,
  restartOffline,
  saveCache,
} from '../../../dev/testing/sync-fixture';

it('creates one term with quantity 5 when Save is tapped twice', async () => {
  const { phone, buildCreateTerm, getServerTerms } = await createSyncFixture();
  const operation = buildCreateTerm({ quantity: 5 });
  phone.network.setConnected(false);

  await Promise.all([phone.engine.enqueue(operation), phone.engine.enqueue(operation)]);
  expect(getOpenQuantities(phone)).toEqual([5]);
  await reconnectPhone(phone);

  expect(getOpenQuantities(getServerTerms())).toEqual([5]);
});

it('applies three queued writes once when the access token has expired', async () => {
  const { server, phone, buildCreateTerm, getServerTerms } = await createSyncFixture();
  phone.network.setConnected(false);
  await phone.engine.enqueue([1, 2, 4].map((quantity) => buildCreateTerm({ quantity })));

  server.expireAccessTokens();
  await reconnectPhone(phone);

  expect(getOpenQuantities(getServerTerms())).toEqual([7]);
});

it('keeps one card and both terms when two offline phones card the same barcode', async () => {
  const fixture = await createSyncFixture();
  const phones = [fixture.phone, await fixture.signInPhone()];
  for (const [index, phone] of phones.entries()) {
    const card = fixture.buildCreateCard('4600000000017');
    const term = fixture.buildCreateTerm({ itemId: card.id, expiryDate: `2027-02-0${index + 1}` });
    phone.network.setConnected(false);
    await phone.engine.enqueue([card, term]);
  }

  for (const phone of [...phones, ...phones]) await reconnectPhone(phone);

  for (const { engine } of phones) {
    const cards = [...engine.data.cards.values()].filter((card) => card.barcode !== null);
    const itemIds = [...engine.data.terms.values()].map((term) => term.itemId);
    expect(cards).toHaveLength(1);
    expect(itemIds).toEqual([cards[0]?.id, cards[0]?.id]);
  }
});

it('counts 16 when 5 are corrected to 6 offline while a colleague adds 10', async () => {
  const { server, phone, card, buildCreateTerm, getServerTerms } = await createSyncFixture();
  const create = buildCreateTerm({ quantity: 5 });
  phone.network.setConnected(false);
  await phone.engine.enqueue(create);
  await phone.engine.enqueue(
    buildOperation('editTerm', { id: create.id, baseQuantity: 5, quantity: 6 }),
  );

  server.seedTerm({ itemId: card.id, expiryDate: EXPIRY_DATE, quantity: 10 });
  await reconnectPhone(phone);

  expect(getOpenQuantities(getServerTerms())).toEqual([16]);
  expect(getOpenQuantities(phone)).toEqual([16]);
});

it('keeps a delivery of 20 open when 4 were marked sold out offline', async () => {
  const { phone, signInPhone, seedSyncedTerm, buildCreateTerm } = await createSyncFixture();
  const term = await seedSyncedTerm({ quantity: 4 });
  const colleague = await signInPhone();
  phone.network.setConnected(false);
  await phone.engine.enqueue(buildOperation('markSoldOut', { id: term.id, baseQuantity: 4 }));

  await colleague.engine.enqueue(buildCreateTerm({ quantity: 20 }));
  await colleague.engine.syncNow();
  await reconnectPhone(phone);

  expect(phone.engine.data.terms.get(term.id)).toMatchObject({ status: 'sold_out', quantity: 4 });
  expect(getOpenQuantities(phone)).toEqual([20]);
});

it('leaves a term removed when its create is repeated after a lost response', async () => {
  const { phone, signInPhone, buildCreateTerm } = await createSyncFixture();
  const colleague = await signInPhone();
  const create = buildCreateTerm();
  phone.interceptor = async (request, forward) => {
    if (request.route === 'POST /terms') await forward();
    throw new TypeError('The response was lost.');
  };
  await phone.engine.enqueue(create);
  await phone.engine.syncNow();

  await colleague.engine.syncNow();
  await colleague.engine.enqueue(buildOperation('removeTerm', { id: create.id, baseQuantity: 5 }));
  await colleague.engine.syncNow();
  await reconnectPhone(phone);

  for (const { engine } of [phone, colleague]) {
    expect([...engine.data.terms.values()].map((term) => term.status)).toEqual(['removed']);
  }
});

it("shows all of the new store's terms, and no others, to a moved worker", async () => {
  const { server, phone, worker, card, seedSyncedTerm } = await createSyncFixture();
  const storeId = server.seedStore().id;
  const olderTerm = server.seedTerm({ storeId, itemId: card.id, expiryDate: EXPIRY_DATE });
  await seedSyncedTerm();

  server.seedUser({ id: worker.id, storeId });
  await phone.engine.syncNow();

  expect([...phone.engine.data.terms.keys()]).toEqual([olderTerm.id]);
  expect([...phone.engine.data.stores.keys()]).toEqual([storeId]);
});

it('keeps 50,000 cards and the queue across a restart, in values under 2 MB', async () => {
  const { server, worker, phone: firstPhone, ...fixture } = await createSyncFixture();
  firstPhone.kill();
  for (let index = 1; index < 50_000; index += 1) server.seedCard();
  const phone = fixture.createPhone();
  await phone.signIn(worker.email, SEEDED_PASSWORD);
  await saveCache(phone);
  phone.interceptor = failRequests('POST /terms');
  await phone.engine.enqueue(fixture.buildCreateTerm());

  await restartOffline(phone);

  expect(phone.engine.data.cards.size).toBe(50_000);
  expect(phone.status.queuedOperations).toHaveLength(1);
});
