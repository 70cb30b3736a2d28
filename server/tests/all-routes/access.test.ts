import { beforeAll, describe, expect, it } from 'vitest';
import { createApiClient, useTestApp, type ApiClient, type ChainFixture } from '../support';
import { ROUTES } from './openapi-routes';
import { createPaidChain, FAKE_SERVICES, sendRequest, VALID_REQUESTS } from './valid-requests';

const CALLERS = [
  'a worker',
  'a manager',
  'an admin',
  "another store's manager",
  "another chain's admin",
  'a deactivated admin',
  'no token',
] as const;

// The columns follow CALLERS. Every request addresses the first three callers' chain and store;
// where it addresses no row, a caller from elsewhere acts on their own chain.
// prettier-ignore
const EXPECTED_STATUSES: Record<string, number[]> = {
  //                              worker manager admin other  other deacti-  no
  //                                                   store  chain vated    token
  'POST /chains':                [201,   201,    201,  201,   201,  201,     201],
  'POST /auth/login':            [200,   200,    200,  200,   200,  200,     200],
  'POST /auth/refresh':          [200,   200,    200,  200,   200,  200,     200],
  'POST /auth/logout':           [204,   204,    204,  204,   204,  204,     204],
  'POST /auth/password':         [204,   204,    204,  204,   204,  401,     401],
  'GET /health':                 [200,   200,    200,  200,   200,  200,     200],
  'GET /sync':                   [200,   200,    200,  404,   404,  401,     401],
  'GET /users':                  [403,   403,    200,  403,   200,  401,     401],
  'POST /users':                 [403,   403,    201,  403,   404,  401,     401],
  'PATCH /users/{id}':           [403,   403,    200,  403,   404,  401,     401],
  'DELETE /users/{id}':          [403,   403,    200,  403,   404,  401,     401],
  'GET /stores/counters':        [403,   403,    200,  403,   200,  401,     401],
  'POST /stores':                [403,   403,    201,  403,   201,  401,     401],
  'PATCH /stores/{id}':          [403,   200,    200,  404,   404,  401,     401],
  'POST /sections':              [403,   403,    201,  403,   201,  401,     401],
  'PUT /sections/order':         [403,   403,    200,  403,   404,  401,     401],
  'PATCH /sections/{id}':        [403,   403,    200,  403,   404,  401,     401],
  'DELETE /sections/{id}':       [403,   403,    200,  403,   404,  401,     401],
  'POST /cards':                 [201,   201,    201,  201,   404,  401,     401],
  'PATCH /cards/{id}':           [200,   200,    200,  200,   404,  401,     401],
  'DELETE /cards/{id}':          [403,   200,    200,  200,   404,  401,     401],
  'POST /cards/import':          [403,   403,    200,  403,   200,  401,     401],
  'GET /cards/import/template':  [403,   403,    200,  403,   200,  401,     401],
  'GET /lookup/{barcode}':       [200,   200,    200,  200,   200,  401,     401],
  'POST /media':                 [201,   201,    201,  201,   201,  401,     401],
  'GET /media/{id}':             [200,   200,    200,  200,   200,  200,     200],
  'GET /terms':                  [200,   200,    200,  404,   404,  401,     401],
  'POST /terms':                 [201,   201,    201,  404,   404,  401,     401],
  'POST /terms/batch':           [200,   200,    200,  404,   404,  401,     401],
  'PATCH /terms/{id}':           [200,   200,    200,  404,   404,  401,     401],
  'DELETE /terms/{id}':          [200,   200,    200,  404,   404,  401,     401],
  'POST /tags':                  [403,   201,    201,  404,   404,  401,     401],
  'PATCH /tags/{id}':            [403,   200,    200,  404,   404,  401,     401],
  'DELETE /tags/{id}':           [403,   200,    200,  404,   404,  401,     401],
  'GET /reports':                [403,   200,    200,  404,   404,  401,     401],
  'GET /statistics':             [403,   200,    200,  404,   404,  401,     401],
  'POST /subscription/receipts': [403,   403,    200,  403,   409,  401,     401],
};

const testApp = useTestApp(FAKE_SERVICES);
let chain: ChainFixture;
let clients: Record<(typeof CALLERS)[number], ApiClient>;

beforeAll(async () => {
  chain = await createPaidChain(testApp);
  const deactivatedAdmin = await chain.addUser('admin');
  await chain.admin.delete(`/users/${deactivatedAdmin.user.id}`);
  clients = {
    'a worker': chain.worker,
    'a manager': chain.manager,
    'an admin': chain.admin,
    "another store's manager": await chain.addUser('manager', (await chain.addStore()).id),
    "another chain's admin": (await createPaidChain(testApp)).admin,
    'a deactivated admin': deactivatedAdmin,
    'no token': createApiClient(testApp.app),
  };
});

describe('the access table', () => {
  it('has a row for every route in openapi.json', () => {
    expect(Object.keys(EXPECTED_STATUSES).sort()).toEqual([...ROUTES].sort());
  });

  describe.each(Object.entries(EXPECTED_STATUSES))('%s', (route, statuses) => {
    it.each(CALLERS.map((caller, index) => [caller, statuses[index]] as const))(
      'answers %s with %i',
      async (caller, expectedStatus) => {
        const request = await VALID_REQUESTS[route](chain);

        const response = await sendRequest(clients[caller], route, request);

        expect(response.statusCode, response.body).toBe(expectedStatus);
      },
    );
  });
});

describe('a request that names no store', () => {
  it.each(['GET /users', 'GET /stores/counters', 'GET /sync'])(
    "to %s shows another chain's admin nothing of this chain",
    async (route) => {
      const response = await sendRequest(clients["another chain's admin"], route, {});

      expect(response.statusCode).toBe(200);
      expect(response.body).not.toMatch(new RegExp(`${chain.chainId}|${chain.storeId}`));
    },
  );

  it.each(["another store's manager", "another chain's admin"] as const)(
    "to GET /statistics shows %s none of this store's write-offs",
    async (caller) => {
      await chain.worker.changeTerm((await chain.createTerm()).id, { action: 'remove' });

      const response = await clients[caller].get('/statistics', {
        from: '2027-01-01',
        to: '2027-01-31',
      });

      expect(response.json()).toMatchObject({
        writtenOffQuantity: 0,
        topItems: [],
        topSections: [],
      });
    },
  );
});
