import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { attemptCounters } from '../../src/db/schema';
import { THROTTLE_WINDOW_MS } from '../../src/services/auth/attempt-counters';
import { getProblem, TEST_PASSWORD, useTestApp, type ApiResponse } from '../support';

const SIGN_UP_LIMIT = 2;
const STORE_ADDRESS = '192.0.2.1';
const testApp = useTestApp({ signUpLimit: SIGN_UP_LIMIT });

beforeEach(() => testApp.db.delete(attemptCounters));

function signUp(remoteAddress = STORE_ADDRESS): Promise<ApiResponse> {
  const body = {
    clientOpId: randomUUID(),
    chainName: 'North Mart',
    storeName: 'Store 1',
    timezone: 'UTC',
    displayName: 'Owner',
    email: `${randomUUID()}@example.com`,
    password: TEST_PASSWORD,
  };
  return testApp.app.inject({ method: 'POST', url: '/chains', body, remoteAddress });
}

function signUpConcurrently(requestCount: number): Promise<ApiResponse[]> {
  return Promise.all(Array.from({ length: requestCount }, () => signUp()));
}

it('refuses a sign-up over the limit, and says for how long', async () => {
  await signUpConcurrently(SIGN_UP_LIMIT);

  const response = await signUp();

  expect(getProblem(response)).toEqual([429, 'rate_limited']);
  expect(response.headers['retry-after']).toBe(String(THROTTLE_WINDOW_MS / 1000));
});

it('holds the limit under concurrent requests', async () => {
  const responses = await signUpConcurrently(SIGN_UP_LIMIT + 3);

  expect(responses.filter(({ statusCode }) => statusCode === 201)).toHaveLength(SIGN_UP_LIMIT);
});

it('accepts a sign-up from another address', async () => {
  await signUpConcurrently(SIGN_UP_LIMIT);

  expect((await signUp('192.0.2.2')).statusCode).toBe(201);
});

it('accepts a sign-up after the window', async () => {
  await signUpConcurrently(SIGN_UP_LIMIT);

  testApp.advanceTime(THROTTLE_WINDOW_MS);

  expect((await signUp()).statusCode).toBe(201);
});

it('lets users sign in from an address that is over the limit', async () => {
  const { email } = (await signUp()).json().user;
  await signUpConcurrently(SIGN_UP_LIMIT);

  const response = await testApp.app.inject({
    method: 'POST',
    url: '/auth/login',
    body: { email, password: TEST_PASSWORD },
    remoteAddress: STORE_ADDRESS,
  });

  expect(response.statusCode).toBe(200);
});
