import { LIMITS } from '@shelfround/domain';
import { ProblemError, SEEDED_PASSWORD } from '../../../dev/memory-server';
import {
  buildOperation,
  createSyncFixture,
  EXPIRY_DATE,
  failRequests,
  getOpenQuantities,
  loseResponses,
  reconnectPhone,
  restartOffline,
} from '../../../dev/testing/sync-fixture';
import type { TestPhone } from '../../../dev/testing/test-phone';

const BATCH_ROUTE = 'POST /terms/batch';

/** Queues one create per quantity while offline. They all merge into one term. */
async function queueCreates(quantities: number[]) {
  const fixture = await createSyncFixture();
  const { server, phone, buildCreateTerm } = fixture;
  phone.network.setConnected(false);
  await phone.engine.enqueue(quantities.map((quantity) => buildCreateTerm({ quantity })));
  const listWrites = () => server.receivedRoutes.filter((route) => route.includes('/terms'));
  return { ...fixture, listWrites };
}

async function syncPhone(phone: TestPhone): Promise<void> {
  phone.network.setConnected(true);
  await phone.engine.syncNow();
}

/** The server applies the batch, and the connection fails from then on. */
async function interruptBatch(phone: TestPhone): Promise<void> {
  phone.interceptor = async (request, forward) => {
    const response = await forward();
    if (request.route !== BATCH_ROUTE) return response;
    phone.network.setConnected(false);
    throw new TypeError('The response was lost.');
  };
  await syncPhone(phone);
  phone.interceptor = null;
}

function recordShownQuantities(phone: TestPhone): Set<number> {
  const quantities = new Set(getOpenQuantities(phone));
  phone.engine.data.subscribe(() => getOpenQuantities(phone).forEach((n) => quantities.add(n)));
  return quantities;
}

it('sends the head alone, and the term writes behind it in full batches', async () => {
  const operationCount = 1 + 2 * LIMITS.operationsPerBatch.max;
  const { phone, listWrites, getServerTerms } = await queueCreates(Array(operationCount).fill(1));

  await reconnectPhone(phone);

  expect(listWrites()).toEqual(['POST /terms', BATCH_ROUTE, BATCH_ROUTE]);
  expect(getOpenQuantities(getServerTerms())).toEqual([operationCount]);
});

it('sends a card before the terms that were queued behind it', async () => {
  const { phone, buildCreateCard, buildCreateTerm, getServerTerms } = await queueCreates([1, 2, 4]);
  const card = buildCreateCard();
  await phone.engine.enqueue([card, buildCreateTerm({ itemId: card.id, quantity: 8 })]);

  await reconnectPhone(phone);

  expect(getOpenQuantities(getServerTerms())).toEqual([7, 8]);
});

it('leaves an operation that is held for Undo out of the batch', async () => {
  const { phone, buildCreateTerm, getServerTerms } = await queueCreates([1, 2, 4]);
  await phone.engine.enqueue(buildCreateTerm({ quantity: 8 }), { hold: true });

  await reconnectPhone(phone);

  expect(getOpenQuantities(getServerTerms())).toEqual([7]);
});

it("changes a queued term that the server merges into a colleague's", async () => {
  const { server, phone, card, buildCreateTerm } = await queueCreates([1, 2]);
  const create = buildCreateTerm({ expiryDate: '2027-03-01', quantity: 4 });
  await phone.engine.enqueue(create);
  await phone.engine.enqueue(
    buildOperation('editTerm', { id: create.id, baseQuantity: 4, quantity: 5 }),
  );
  const { id } = server.seedTerm({ itemId: card.id, expiryDate: '2027-03-01', quantity: 10 });

  await reconnectPhone(phone);

  expect(server.database.terms.get(id)).toMatchObject({ quantity: 15 });
});

it('turns only the refused operation of a batch into a notice', async () => {
  const { server, phone, card, buildCreateTerm, getServerTerms } = await queueCreates([1, 2]);
  const expiryDate = '2027-03-01';
  await phone.engine.enqueue([buildCreateTerm({ expiryDate }), buildCreateTerm({ quantity: 4 })]);
  server.seedTerm({ itemId: card.id, expiryDate, quantity: LIMITS.quantity.max });

  await reconnectPhone(phone);

  expect(phone.status.notices).toMatchObject([{ expiryDate, reason: 'quantity_limit_exceeded' }]);
  expect(getServerTerms()).toContainEqual(
    expect.objectContaining({ expiryDate: EXPIRY_DATE, quantity: 7 }),
  );
});

it('sends the operations one at a time when the server refuses the whole batch', async () => {
  const { server, phone, getServerTerms } = await queueCreates([1, 2, 4, 8]);
  server.setRoute(BATCH_ROUTE, () => {
    throw new ProblemError(400, 'validation_failed');
  });

  await reconnectPhone(phone);

  expect(getOpenQuantities(getServerTerms())).toEqual([15]);
});

it('starts no batch that it cannot store', async () => {
  const { phone, listWrites } = await queueCreates([1, 2, 4]);
  phone.storage.setCapacity(0);

  await reconnectPhone(phone);

  expect(listWrites()).toEqual(['POST /terms', 'POST /terms', 'POST /terms']);
});

it('keeps a batch queued when its request is lost', async () => {
  const { phone } = await queueCreates([1, 2, 4]);
  phone.interceptor = failRequests(BATCH_ROUTE);

  await syncPhone(phone);

  expect(phone.status.queuedOperations).toHaveLength(2);
});

it('shows nothing twice when a batch arrives after its repeat was refused', async () => {
  const { server, phone, card, buildCreateTerm } = await queueCreates([1]);
  const expiryDate = '2027-03-01';
  await phone.engine.enqueue([buildCreateTerm({ expiryDate }), buildCreateTerm({ quantity: 2 })]);
  const fullTerm = server.seedTerm({ itemId: card.id, expiryDate, quantity: LIMITS.quantity.max });
  let deliverBatch: (() => Promise<Response>) | undefined;
  phone.interceptor = (request, forward) => {
    if (deliverBatch) return failRequests('POST /terms')(request, forward);
    if (request.route === BATCH_ROUTE) deliverBatch = forward;
    return failRequests(BATCH_ROUTE)(request, forward);
  };
  await syncPhone(phone);
  await syncPhone(phone);
  const shownQuantities = recordShownQuantities(phone);

  server.seedTerm({ ...fullTerm, quantity: 100 });
  await deliverBatch?.();
  await syncPhone(phone);

  expect(shownQuantities).toEqual(new Set([3, LIMITS.quantity.max, 105]));
});

describe('a batch whose response is lost', () => {
  it('is acknowledged by the next pull, and never shown twice', async () => {
    const { phone } = await queueCreates([1, 2, 4, 8]);
    const shownQuantities = recordShownQuantities(phone);
    phone.interceptor = loseResponses(BATCH_ROUTE);

    await syncPhone(phone);

    expect([...shownQuantities]).toEqual([15]);
    expect(phone.status.queuedOperations).toEqual([]);
  });

  it('is repeated after a restart, and never shown twice', async () => {
    const { phone } = await queueCreates([1, 2, 4, 8]);
    await interruptBatch(phone);
    await restartOffline(phone);
    const shownQuantities = recordShownQuantities(phone);

    await reconnectPhone(phone);

    expect([...shownQuantities]).toEqual([15]);
    expect(phone.status.queuedOperations).toEqual([]);
  });

  it("is marked as possibly saved in a colleague's notices", async () => {
    const { server, phone, buildCreateTerm } = await queueCreates([1, 2, 4]);
    await interruptBatch(phone);
    await phone.engine.enqueue(buildCreateTerm());
    server.expireSessions();
    await syncPhone(phone);

    await phone.signIn(server.seedUser().email, SEEDED_PASSWORD);

    expect(phone.status.notices.map(({ reason }) => reason)).toEqual([
      'outcome_unknown',
      'outcome_unknown',
      'session_expired',
    ]);
  });
});
