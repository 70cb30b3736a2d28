import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { buildApp } from '../../src/app';
import { attemptCounters } from '../../src/db/schema';
import { THROTTLE_WINDOW_MS } from '../../src/services/auth/attempt-counters';
import {
  MAX_FAILURES_PER_ACCOUNT,
  MAX_FAILURES_PER_ADDRESS,
} from '../../src/services/auth/login-throttle';
import {
  createChainFixture,
  getProblem,
  TEST_PASSWORD,
  useTestApp,
  type ApiResponse,
  type ChainFixture,
} from '../support';

const PROXY_ADDRESS = '127.0.0.1';
const STORE_ADDRESS = '192.0.2.1';
const testApp = useTestApp({}, { trustedProxies: PROXY_ADDRESS });
let chain: ChainFixture;

beforeEach(async () => {
  await testApp.db.delete(attemptCounters);
  chain = await createChainFixture(testApp);
});

function logIn({
  email = chain.worker.user.email,
  password = TEST_PASSWORD,
  address = STORE_ADDRESS,
  remoteAddress = PROXY_ADDRESS,
  app = testApp.app,
} = {}): Promise<ApiResponse> {
  const headers = { 'x-forwarded-for': address };
  return app.inject({
    method: 'POST',
    url: '/auth/login',
    body: { email, password },
    headers,
    remoteAddress,
  });
}

async function failLogins(attemptCount: number): Promise<void> {
  for (let index = 0; index < attemptCount; index += 1) await logIn({ password: 'wrong' });
}

async function exhaustStoreAddress(): Promise<void> {
  await failLogins(1);
  await testApp.db
    .update(attemptCounters)
    .set({ attemptCount: MAX_FAILURES_PER_ADDRESS })
    .where(eq(attemptCounters.key, `address:${STORE_ADDRESS}`));
}

describe('failed logins of one account', () => {
  it('block it from any address, and say for how long', async () => {
    await failLogins(MAX_FAILURES_PER_ACCOUNT);

    const response = await logIn({ address: '192.0.2.2' });

    expect([...getProblem(response), response.headers['retry-after']]).toEqual([
      429,
      'rate_limited',
      '900',
    ]);
  });

  it('block it in another app on the same database', async () => {
    await failLogins(MAX_FAILURES_PER_ACCOUNT);

    expect((await logIn({ app: await buildApp(testApp.dependencies) })).statusCode).toBe(429);
  });

  it('do not block a colleague at the same address', async () => {
    await failLogins(MAX_FAILURES_PER_ACCOUNT);

    expect((await logIn({ email: chain.manager.user.email })).statusCode).toBe(200);
  });

  it('stop counting after the window', async () => {
    await failLogins(MAX_FAILURES_PER_ACCOUNT);
    testApp.advanceTime(THROTTLE_WINDOW_MS);
    await failLogins(1);

    expect((await logIn()).statusCode).toBe(200);
  });

  it('stop counting after a successful login', async () => {
    await failLogins(MAX_FAILURES_PER_ACCOUNT - 1);
    await logIn();
    await failLogins(1);

    expect((await logIn()).statusCode).toBe(200);
  });
});

describe('failed logins from one address', () => {
  it('block every account at that address', async () => {
    await exhaustStoreAddress();

    expect((await logIn({ email: chain.manager.user.email })).statusCode).toBe(429);
  });

  it('do not block another address behind the same proxy', async () => {
    await exhaustStoreAddress();

    expect((await logIn({ address: '192.0.2.2' })).statusCode).toBe(200);
  });

  it('ignore X-Forwarded-For from a peer that is not a trusted proxy', async () => {
    await exhaustStoreAddress();

    expect((await logIn({ address: '192.0.2.2', remoteAddress: STORE_ADDRESS })).statusCode).toBe(
      429,
    );
  });
});

it('lets 50 phones behind one address sign in at once', async () => {
  const responses = await Promise.all(Array.from({ length: 50 }, () => logIn()));

  expect(new Set(responses.map(({ statusCode }) => statusCode))).toEqual(new Set([200]));
});
