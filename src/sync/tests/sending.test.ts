import { ProblemError } from '../../../dev/memory-server';
import {
  buildOperation,
  createSyncFixture,
  EXPIRY_DATE,
  failRequests,
  flushPromises,
  getOpenQuantities,
  loseResponses,
  reconnectPhone,
  stallRequests,
} from '../../../dev/testing/sync-fixture';
import { waitUntil } from '../../../dev/testing/wait-until';
import { REQUEST_TIMEOUT_MS } from '../../api/transport';
import { MAX_BACKOFF_MS } from '../network/backoff';

function createProblemResponse(status: number): Response {
  return new Response(JSON.stringify({ title: 'Failure', code: 'internal_error' }), { status });
}

function createPage(status: number, contentType: string, body: string): Response {
  return new Response(body, { status, headers: { 'content-type': contentType } });
}

it.each([
  ['a 500', () => createProblemResponse(500)],
  ['a 408', () => createProblemResponse(408)],
  ['a 429', () => createProblemResponse(429)],
  ['a Wi-Fi login page', () => createPage(200, 'text/html', '<h1>Sign in</h1>')],
  ["a proxy's 403", () => createPage(403, 'text/html', '<h1>Blocked</h1>')],
  ["another host's JSON", () => createPage(200, 'application/json', '{"captive":true}')],
  ['truncated JSON', () => createPage(200, 'application/json', '{"id":')],
])('retries after %s once the backoff has elapsed', async (_name, createResponse) => {
  const { phone, buildCreateTerm, getServerTerms } = await createSyncFixture();
  phone.interceptor = async () => createResponse();
  await phone.engine.enqueue(buildCreateTerm({ quantity: 5 }));
  await phone.engine.syncNow();
  phone.interceptor = null;

  phone.clock.advanceTime(MAX_BACKOFF_MS);
  await waitUntil(() => phone.status.queuedOperations.length === 0);

  expect(getOpenQuantities(getServerTerms())).toEqual([5]);
});

it('reports being offline after a request times out, and keeps the operation', async () => {
  const { phone, buildCreateTerm } = await createSyncFixture();
  phone.interceptor = (request) => stallRequests('POST /terms')(request, () => Promise.reject());
  await phone.engine.enqueue(buildCreateTerm());
  await flushPromises();

  phone.clock.advanceTime(REQUEST_TIMEOUT_MS);
  await waitUntil(() => !phone.status.isSyncing);

  expect(phone.status).toMatchObject({ isOnline: false, queuedOperations: [expect.anything()] });
});

it('does not send an operation before the one ahead of it', async () => {
  const { server, phone, buildCreateCard, buildCreateTerm } = await createSyncFixture();
  phone.interceptor = failRequests('POST /cards');

  await phone.engine.enqueue([buildCreateCard(), buildCreateTerm()]);
  await phone.engine.syncNow();

  expect(server.receivedRoutes).not.toContain('POST /terms');
});

it("receives colleagues' changes while its own operation keeps failing", async () => {
  const { phone, buildCreateCard, seedSyncedTerm } = await createSyncFixture();
  phone.interceptor = failRequests('POST /cards');
  await phone.engine.enqueue(buildCreateCard());

  await seedSyncedTerm({ quantity: 4 });

  expect(getOpenQuantities(phone)).toEqual([4]);
});

it('never shows an operation twice when its response is lost', async () => {
  const { phone, seedSyncedTerm, buildCreateTerm } = await createSyncFixture();
  await seedSyncedTerm({ quantity: 4 });
  const shownQuantities = new Set<number>();
  phone.engine.data.subscribe(() =>
    getOpenQuantities(phone).forEach((quantity) => shownQuantities.add(quantity)),
  );
  phone.interceptor = loseResponses('POST /terms');

  await phone.engine.enqueue(buildCreateTerm({ quantity: 5 }));
  await phone.engine.syncNow();

  expect([...shownQuantities]).toEqual([9]);
  expect(phone.status.queuedOperations).toEqual([]);
});

describe('notices', () => {
  async function refuseCreate() {
    const fixture = await createSyncFixture();
    const { server, phone } = fixture;
    const operation = fixture.buildCreateTerm({ quantity: 5 });
    server.setRoute('POST /terms', () => {
      throw new ProblemError(403, 'forbidden');
    });
    await phone.engine.enqueue(operation);
    await phone.engine.syncNow();
    server.setRoute('POST /terms', null);
    return { ...fixture, operation };
  }

  it('replaces a refused operation by a notice that survives a restart', async () => {
    const { phone } = await refuseCreate();

    await phone.restart();

    expect(phone.status).toMatchObject({
      queuedOperations: [],
      notices: [{ title: 'Whole milk', expiryDate: EXPIRY_DATE, reason: 'forbidden' }],
    });
  });

  it('sends the operations behind a refused one', async () => {
    const { server, phone, seedSyncedTerm, buildCreateTerm, getServerTerms } =
      await createSyncFixture();
    const term = await seedSyncedTerm();
    phone.network.setConnected(false);
    await phone.engine.enqueue([
      buildOperation('editTerm', { id: term.id, baseQuantity: 4, quantity: 3 }),
      buildCreateTerm({ expiryDate: '2027-03-01', quantity: 5 }),
    ]);

    server.seedTerm({ ...term, status: 'sold_out' });
    await reconnectPhone(phone);

    expect(phone.status.notices).toMatchObject([{ reason: 'term_closed' }]);
    expect(getOpenQuantities(getServerTerms())).toEqual([5]);
  });

  it('resends a notice once when Resend is tapped twice', async () => {
    const { phone, operation, getServerTerms } = await refuseCreate();
    const { resendNotice, syncNow } = phone.engine;

    await Promise.all([resendNotice(operation.clientOpId), resendNotice(operation.clientOpId)]);
    await syncNow();

    expect(getOpenQuantities(getServerTerms())).toEqual([5]);
  });

  it('removes a notice together with saving its correction', async () => {
    const { phone, operation, buildCreateTerm } = await refuseCreate();

    await phone.engine.enqueue(buildCreateTerm(), { replacesNotice: operation.clientOpId });

    expect(phone.status.notices).toEqual([]);
  });

  it('does not bring back a dismissed notice on restart', async () => {
    const { phone, operation } = await refuseCreate();

    await phone.engine.dismissNotice(operation.clientOpId);
    await phone.restart();

    expect(phone.status.notices).toEqual([]);
  });
});
