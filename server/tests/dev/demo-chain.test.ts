import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { TERM_STATUSES } from '@shelfround/domain';
import { beforeAll, describe, expect, it } from 'vitest';
import { DEMO_LOGINS, type DemoLogin } from '../../dev/demo-logins';
import { seedDemoChain } from '../../dev/demo/seed-demo-chain';
import { createFakeProductLookup } from '../../dev/fake-product-lookup';
import { createApiClient, getProblem, useTestApp, type ApiClient } from '../support';
import { runScript } from '../support/run-script';

const testApp = useTestApp({ productLookup: createFakeProductLookup() });

beforeAll(() => seedDemoChain(testApp.dependencies));

async function logIn({ email, password }: DemoLogin): Promise<ApiClient> {
  const response = await createApiClient(testApp.app).post('/auth/login', { email, password });
  return createApiClient(testApp.app, () => response.json().accessToken);
}

describe('the demo chain', () => {
  it('is seeded only once', async () => {
    expect(await seedDemoChain(testApp.dependencies)).toBe(false);
  });

  it.each(Object.values(DEMO_LOGINS))('shows $displayName terms in every status', async (login) => {
    const { terms } = await (await logIn(login)).sync();

    expect(new Set(terms.map(({ status }) => status))).toEqual(new Set(TERM_STATUSES));
  });

  it("has a morning's round at Harbour Street", async () => {
    const response = await (await logIn(DEMO_LOGINS.admin)).get('/stores/counters');

    expect(response.json().stores[0]).toMatchObject({
      expiredCount: 3,
      toRemoveCount: 7,
      discountCount: 11,
    });
  });
});

describe('the fake product lookup', () => {
  it('returns a product whose photo the server has', async () => {
    const client = await logIn(DEMO_LOGINS.harbourWorker);

    const { photoUrl } = (await client.get('/lookup/9521234500018')).json();

    expect((await client.get(photoUrl)).statusCode).toBe(200);
  });

  it('answers 404 for any other barcode', async () => {
    const client = await logIn(DEMO_LOGINS.harbourWorker);

    expect(getProblem(await client.get('/lookup/4600000000017'))).toEqual([404, 'not_found']);
  });
});

describe('the dev entry point', () => {
  it('prints one line when PostgreSQL is unreachable', async () => {
    const server = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
    await once(server, 'listening');
    const host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

    const result = await runScript(`postgres://${host}/shelfround`, 'dev/main.ts');

    server.close();
    expect(result).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(`^Cannot use PostgreSQL at ${host} .*\n$`),
    });
  });
});
