import { randomUUID } from 'node:crypto';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createApiClient, getProblem, TEST_PASSWORD, useTestApp } from '../support';

const testApp = useTestApp();

function postLogin(body: string, contentType = 'application/json') {
  return testApp.app.inject({
    method: 'POST',
    url: '/auth/login',
    body,
    headers: { 'content-type': contentType },
  });
}

describe('an error response', () => {
  it('has RFC 9457 problem details', async () => {
    const response = await testApp.app.inject({ url: '/sync' });

    expect(response.headers['content-type']).toContain('application/problem+json');
    expect(response.json()).toEqual({
      type: 'about:blank',
      title: 'Unauthorized',
      status: 401,
      code: 'unauthorized',
      detail: expect.any(String),
    });
  });

  it('names the invalid field', async () => {
    expect((await postLogin('{"email":"owner@example.com"}')).json().detail).toContain('password');
  });

  it('names the limit on JSON bodies', async () => {
    const response = await postLogin(JSON.stringify({ email: 'x'.repeat(1024 * 1024) }));

    expect(response.json()).toMatchObject({
      status: 413,
      code: 'payload_too_large',
      detail: expect.stringContaining('1048576'),
    });
  });

  it.each([
    ['an unknown route', () => testApp.app.inject({ url: '/unknown' }), 404, 'not_found'],
    [
      'a malformed URL',
      () => testApp.app.inject({ method: 'PATCH', url: '/terms/%zz' }),
      400,
      'validation_failed',
    ],
    ['malformed JSON', () => postLogin('{'), 400, 'validation_failed'],
    ['an unknown content type', () => postLogin('<a/>', 'text/xml'), 415, 'unsupported_media_type'],
  ])('is sent for %s', async (_name, sendRequest, status, code) => {
    expect(getProblem(await sendRequest())).toEqual([status, code]);
  });
});

it('logs a failed query without its parameters or its row', async () => {
  const pool = testApp.db.$client;
  await pool.query('alter table users add constraint always_fails check (false) not valid');
  onTestFinished(
    async () => void (await pool.query('alter table users drop constraint always_fails')),
  );

  const response = await createApiClient(testApp.app).post('/chains', {
    chainName: 'North Mart',
    storeName: 'Store 1',
    timezone: 'UTC',
    displayName: 'Owner',
    email: `${randomUUID()}@example.com`,
    password: TEST_PASSWORD,
  });

  const log = testApp.logLines.join();
  expect(getProblem(response)).toEqual([500, 'internal_error']);
  expect(log).toContain('always_fails');
  expect(log).not.toMatch(new RegExp(`argon2|example.com|${TEST_PASSWORD}`));
});

it('sets the security headers on a refusal', async () => {
  const { headers } = await testApp.app.inject('/sync');

  expect(headers['x-content-type-options']).toBe('nosniff');
});
