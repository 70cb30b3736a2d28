import { randomUUID } from 'node:crypto';
import type { InjectOptions } from 'fastify';
import sharp from 'sharp';
import { createFakeProductLookup, FAKE_PRODUCTS } from '../../dev/fake-product-lookup';
import { createFakeReceiptVerifiers } from '../../dev/fake-receipt-verifier';
import { setPlan } from '../../src/services/plans';
import {
  createChainFixture,
  TEST_PASSWORD,
  TEST_TODAY,
  type ApiClient,
  type ApiResponse,
  type ChainFixture,
  type TestApp,
} from '../support';

type Fields = Record<string, unknown>;

export interface RouteRequest {
  path?: Fields;
  query?: Fields;
  body?: Fields;
  file?: Buffer;
}

export const FAKE_SERVICES = {
  productLookup: createFakeProductLookup(),
  receiptVerifiers: createFakeReceiptVerifiers(),
};

export const MULTIPART_TYPE = 'multipart/form-data; boundary=edge';
export const FILE_PART_HEADER =
  '--edge\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\n';

const PERIOD = { from: '2027-01-01', to: TEST_TODAY };
const PHOTO = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
  .jpeg()
  .toBuffer();

export async function createPaidChain(testApp: TestApp): Promise<ChainFixture> {
  const chain = await createChainFixture(testApp);
  await setPlan(testApp.db, chain.chainId, 'paid');
  return chain;
}

function buildCreation(fields: Fields): RouteRequest {
  return { body: { clientOpId: randomUUID(), id: randomUUID(), ...fields } };
}

function buildChange({ id }: { id: string }, fields: Fields): RouteRequest {
  return { path: { id }, body: { clientOpId: randomUUID(), ...fields } };
}

function buildDeletion({ id }: { id: string }): RouteRequest {
  return { path: { id }, query: { clientOpId: randomUUID() } };
}

function buildAccount(): Fields {
  return { displayName: 'New user', email: `${randomUUID()}@example.com`, password: TEST_PASSWORD };
}

function buildName(): string {
  return randomUUID().slice(0, 20);
}

async function createTerm(chain: ChainFixture): Promise<{ id: string }> {
  return chain.createTerm({ itemId: (await chain.addCard()).id });
}

async function buildRefreshTokenRequest({ worker }: ChainFixture): Promise<RouteRequest> {
  const login = await worker.post('/auth/login', {
    email: worker.user.email,
    password: TEST_PASSWORD,
  });
  return { body: { refreshToken: login.json().refreshToken } };
}

/** For each route, a request that the chain's admin may send. It addresses rows of its own. */
export const VALID_REQUESTS: Record<
  string,
  (chain: ChainFixture) => RouteRequest | Promise<RouteRequest>
> = {
  'POST /chains': () =>
    buildCreation({ ...buildAccount(), chainName: 'Chain', storeName: 'Store', timezone: 'UTC' }),
  'POST /auth/login': ({ worker }) => ({
    body: { email: worker.user.email, password: TEST_PASSWORD },
  }),
  'POST /auth/refresh': buildRefreshTokenRequest,
  'POST /auth/logout': buildRefreshTokenRequest,
  'POST /auth/password': () => ({
    body: { currentPassword: TEST_PASSWORD, newPassword: TEST_PASSWORD },
  }),
  'GET /health': () => ({}),
  'GET /sync': ({ storeId }) => ({ query: { storeId } }),

  'GET /users': () => ({}),
  'POST /users': ({ storeId }) => buildCreation({ ...buildAccount(), role: 'worker', storeId }),
  'PATCH /users/{id}': async (chain) =>
    buildChange((await chain.addUser('worker')).user, { role: 'manager' }),
  'DELETE /users/{id}': async (chain) => buildDeletion((await chain.addUser('worker')).user),

  'GET /stores/counters': () => ({}),
  'POST /stores': () => buildCreation({ name: buildName(), timezone: 'UTC' }),
  'PATCH /stores/{id}': ({ storeId }) => buildChange({ id: storeId }, { removalLeadDays: 1 }),

  'POST /sections': () => buildCreation({ name: buildName() }),
  'PUT /sections/order': ({ section }) => ({
    body: { clientOpId: randomUUID(), sectionIds: [section.id] },
  }),
  'PATCH /sections/{id}': async (chain) =>
    buildChange(await chain.addSection(), { discountDays: 2 }),
  'DELETE /sections/{id}': async (chain) => buildDeletion(await chain.addSection()),

  'POST /cards': ({ section }) => buildCreation({ title: 'Kefir', sectionId: section.id }),
  'PATCH /cards/{id}': async (chain) => buildChange(await chain.addCard(), { title: 'Kefir' }),
  'DELETE /cards/{id}': async (chain) => buildDeletion(await chain.addCard()),
  'POST /cards/import': () => ({
    query: { clientOpId: randomUUID() },
    file: Buffer.from('Title,PLU\nKefir,1\n'),
  }),
  'GET /cards/import/template': () => ({}),
  'GET /lookup/{barcode}': () => ({ path: { barcode: FAKE_PRODUCTS[0].barcode } }),

  'POST /media': () => ({ query: { clientOpId: randomUUID() }, file: PHOTO }),
  'GET /media/{id}': async ({ worker }) => {
    const { url } = (await worker.upload('/media', PHOTO, 'photo.jpg')).json();
    return { path: { id: url.split('/').at(-1) } };
  },

  'GET /terms': ({ storeId }) => ({ query: { storeId } }),
  'POST /terms': async (chain) => ({
    body: chain.buildTermBody({ itemId: (await chain.addCard()).id }),
  }),
  'POST /terms/batch': (chain) => ({
    body: { operations: [{ ...chain.buildTermBody(), action: 'create' }] },
  }),
  'PATCH /terms/{id}': async (chain) =>
    buildChange(await createTerm(chain), { action: 'edit', quantity: 2, discountPercent: 30 }),
  'DELETE /terms/{id}': async (chain) => buildDeletion(await createTerm(chain)),

  'POST /tags': ({ storeId }) => buildCreation({ storeId, name: buildName(), color: 'blue' }),
  'PATCH /tags/{id}': async (chain) => buildChange(await chain.addTag(), { color: 'pink' }),
  'DELETE /tags/{id}': async (chain) => buildDeletion(await chain.addTag()),

  'GET /reports': ({ storeId }) => ({ query: { ...PERIOD, storeId, type: 'expiring' } }),
  'GET /statistics': ({ storeId }) => ({ query: { ...PERIOD, storeId } }),
  'POST /subscription/receipts': ({ chainId }) => ({
    body: { clientOpId: randomUUID(), platform: 'ios', receipt: `fake:${chainId}:active` },
  }),
};

/** Sends `request` to `route`. `overrides` replaces parts of the HTTP request. */
export function sendRequest(
  client: ApiClient,
  route: string,
  { path = {}, query = {}, body, file }: RouteRequest,
  overrides: InjectOptions = {},
): Promise<ApiResponse> {
  const [method, template] = route.split(' ');
  const pathname = template.replace(/{(\w+)}/, (_match, name) =>
    encodeURIComponent(String(path[name]).toWellFormed()),
  );
  const search = new URLSearchParams(query as Record<string, string>);
  const form = file && new FormData();
  form?.append('file', new Blob([file]), 'upload');
  return client.inject({ method, url: `${pathname}?${search}`, body: form ?? body, ...overrides });
}
