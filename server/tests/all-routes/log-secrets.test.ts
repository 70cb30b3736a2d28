import { sql } from 'drizzle-orm';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { createLogger } from '../../src/logger';
import { TEST_PASSWORD, useTestApp, type ChainFixture } from '../support';
import { ROUTES } from './openapi-routes';
import { createPaidChain, FAKE_SERVICES, sendRequest, VALID_REQUESTS } from './valid-requests';

// The password, any Argon2 hash, and any JSON Web Token.
const SECRET_PATTERN = new RegExp(`${TEST_PASSWORD}|\\$argon2|eyJ`);
const SECRET_ROUTES = [
  'POST /chains',
  'POST /auth/login',
  'POST /auth/refresh',
  'POST /auth/password',
  'POST /users',
];

let log = '';
const testApp = useTestApp({
  ...FAKE_SERVICES,
  logger: createLogger('debug', { write: (line) => void (log += line) }),
});
let chain: ChainFixture;

beforeEach(async () => {
  chain = await createPaidChain(testApp);
  log = '';
});

/** PostgreSQL reports a violated check together with all values of the row. */
async function rejectAccountWrites(): Promise<void> {
  for (const table of [sql`users`, sql`sessions`]) {
    await testApp.db.execute(
      sql`alter table ${table} add constraint reject_all check (false) not valid`,
    );
    onTestFinished(async () => {
      await testApp.db.execute(sql`alter table ${table} drop constraint reject_all`);
    });
  }
}

describe('the log holds no password, hash or token', () => {
  it('after a request to every route', async () => {
    for (const route of ROUTES)
      await sendRequest(chain.admin, route, await VALID_REQUESTS[route](chain));

    expect(log).toContain('/auth/login');
    expect(log).not.toMatch(SECRET_PATTERN);
  });

  it.each(SECRET_ROUTES)('after truncated JSON for %s', async (route) => {
    const request = await VALID_REQUESTS[route](chain);
    const body = JSON.stringify(request.body).slice(0, -1);

    await sendRequest(chain.admin, route, request, {
      body,
      headers: { 'content-type': 'application/json' },
    });

    expect(log).toContain('400');
    expect(log).not.toMatch(SECRET_PATTERN);
  });

  it.each(SECRET_ROUTES)('after a database error in %s', async (route) => {
    const request = await VALID_REQUESTS[route](chain);
    await rejectAccountWrites();

    await sendRequest(chain.admin, route, request);

    expect(log).toContain('reject_all');
    expect(log).not.toMatch(SECRET_PATTERN);
  });

  it.each(['/hub', '/unknown', '/%ff'])('after a token in the query of %s', async (path) => {
    await testApp.app.inject(`${path}?access_token=${chain.worker.getAccessToken()}`);

    expect(log).not.toMatch(SECRET_PATTERN);
  });
});
