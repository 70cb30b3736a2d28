import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { sessions, users } from '../../src/db/schema';
import type { Session } from '../../src/schemas/entities';
import { ACCESS_TOKEN_LIFETIME_MS, SESSION_LIFETIME_MS } from '../../src/services/auth/sessions';
import { createTokenCodecs } from '../../src/services/auth/tokens';
import {
  createApiClient,
  createChainFixture,
  getProblem,
  getSuccessBody,
  TEST_PASSWORD,
  useTestApp,
  type ApiResponse,
} from '../support';

const testApp = useTestApp();
let email: string;
let session: Session;

function logIn(fields = {}): Promise<ApiResponse> {
  return createApiClient(testApp.app).post('/auth/login', {
    email,
    password: TEST_PASSWORD,
    ...fields,
  });
}

function postRefreshToken({ refreshToken }: Pick<Session, 'refreshToken'>): Promise<ApiResponse> {
  return createApiClient(testApp.app).post('/auth/refresh', { refreshToken });
}

async function rotateTokens(current: Session): Promise<Session> {
  return getSuccessBody(await postRefreshToken(current));
}

function requestSync(accessToken: string): Promise<ApiResponse> {
  return createApiClient(testApp.app, () => accessToken).get('/sync');
}

async function deactivateUser(): Promise<void> {
  await testApp.db.update(users).set({ active: false }).where(eq(users.id, session.user.id));
}

beforeEach(async () => {
  email = (await createChainFixture(testApp)).worker.user.email;
  session = getSuccessBody(await logIn());
});

describe('POST /auth/login', () => {
  it('ignores the case of the email and the spaces around it', async () => {
    expect((await logIn({ email: ` ${email.toUpperCase()} ` })).json().user).toEqual(session.user);
  });

  it.each([{ password: 'wrong' }, { email: 'unknown@example.com' }])(
    'refuses %j',
    async (fields) => {
      expect(getProblem(await logIn(fields))).toEqual([401, 'invalid_credentials']);
    },
  );

  it('refuses a deactivated user', async () => {
    await deactivateUser();

    expect(getProblem(await logIn())).toEqual([401, 'invalid_credentials']);
  });
});

describe('an access token', () => {
  it('expires', async () => {
    testApp.advanceTime(ACCESS_TOKEN_LIFETIME_MS);

    expect(getProblem(await requestSync(session.accessToken))).toEqual([401, 'unauthorized']);
  });

  it('stops working when its user is deactivated', async () => {
    await deactivateUser();

    expect(getProblem(await requestSync(session.accessToken))).toEqual([401, 'unauthorized']);
  });

  it.each([
    ['malformed', () => 'a.b.c'],
    ['a refresh token', () => session.refreshToken],
    [
      'signed with another secret',
      () =>
        createTokenCodecs(randomUUID()).access.sign({ sub: session.user.id, sid: '', exp: 2e9 }),
    ],
  ])('is refused when it is %s', async (_name, getToken) => {
    expect(getProblem(await requestSync(getToken()))).toEqual([401, 'unauthorized']);
  });

  it('is not read from the query string of a REST route', async () => {
    const response = await createApiClient(testApp.app).get('/sync', {
      access_token: session.accessToken,
    });

    expect(getProblem(response)).toEqual([401, 'unauthorized']);
  });
});

describe('POST /auth/refresh', () => {
  it('issues a working access token', async () => {
    testApp.advanceTime(ACCESS_TOKEN_LIFETIME_MS);

    expect((await requestSync((await rotateTokens(session)).accessToken)).statusCode).toBe(200);
  });

  it('answers a repeat with the same refresh token', async () => {
    const [first, second] = await Promise.all([rotateTokens(session), rotateTokens(session)]);

    expect(second.refreshToken).toBe(first.refreshToken);
  });

  it('refuses a token once its successor has been used', async () => {
    await rotateTokens(await rotateTokens(session));

    expect(getProblem(await postRefreshToken(session))).toEqual([401, 'invalid_refresh_token']);
  });

  it('accepts a token issued after the backup that the database was restored from', async () => {
    const newest = await rotateTokens(await rotateTokens(session));
    await testApp.db
      .update(sessions)
      .set({ generation: 0 })
      .where(eq(sessions.userId, session.user.id));

    expect((await postRefreshToken(newest)).statusCode).toBe(200);
  });

  it('extends the session', async () => {
    testApp.advanceTime(SESSION_LIFETIME_MS - 1);
    const next = await rotateTokens(session);
    testApp.advanceTime(SESSION_LIFETIME_MS - 1);

    expect((await postRefreshToken(next)).statusCode).toBe(200);
  });

  it.each([
    ['its lifetime', async () => testApp.advanceTime(SESSION_LIFETIME_MS)],
    ['deactivation', deactivateUser],
    ['logout', () => createApiClient(testApp.app).post('/auth/logout', session)],
  ])('refuses a token after %s', async (_name, revokeToken) => {
    await revokeToken();

    expect(getProblem(await postRefreshToken(session))).toEqual([401, 'invalid_refresh_token']);
  });
});

describe('POST /auth/password', () => {
  const newPassword = 'a new password';

  function changePassword(fields = {}): Promise<ApiResponse> {
    const body = { currentPassword: TEST_PASSWORD, newPassword, ...fields };
    return createApiClient(testApp.app, () => session.accessToken).post('/auth/password', body);
  }

  it('replaces the password', async () => {
    await changePassword();

    expect((await logIn()).statusCode).toBe(401);
    expect((await logIn({ password: newPassword })).statusCode).toBe(200);
  });

  it("revokes only the user's other sessions", async () => {
    const otherSession = getSuccessBody<Session>(await logIn());

    await changePassword();

    expect((await postRefreshToken(otherSession)).statusCode).toBe(401);
    expect((await postRefreshToken(session)).statusCode).toBe(200);
  });

  it('refuses a wrong current password', async () => {
    expect(getProblem(await changePassword({ currentPassword: 'wrong' }))).toEqual([
      403,
      'wrong_current_password',
    ]);
  });

  it('succeeds when it is repeated', async () => {
    const clientOpId = randomUUID();
    await changePassword({ clientOpId });

    expect((await changePassword({ clientOpId })).statusCode).toBe(204);
  });
});

it('authenticates each of several concurrent requests as its own user', async () => {
  const { admin, manager, worker } = await createChainFixture(testApp);
  await deactivateUser();
  const tokens = [
    session.accessToken,
    ...[admin, manager, worker].map((client) => client.getAccessToken()),
  ];

  const responses = await Promise.all(tokens.map(requestSync));

  expect(responses.map((response) => response.json().currentUser?.role)).toEqual([
    undefined,
    'admin',
    'manager',
    'worker',
  ]);
});
