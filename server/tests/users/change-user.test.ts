import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import type { User } from '../../src/schemas/entities';
import { MAX_FAILURES_PER_ACCOUNT } from '../../src/services/auth/login-throttle';
import { deactivateUser } from '../../src/services/users/user-commands';
import {
  createApiClient,
  createChainFixture,
  getProblem,
  TEST_PASSWORD,
  useTestApp,
  type ChainFixture,
} from '../support';

const NEW_PASSWORD = 'a new password';

const testApp = useTestApp();
let chain: ChainFixture;

beforeEach(async () => {
  chain = await createChainFixture(testApp);
});

function logIn({ email }: User, password: string) {
  return createApiClient(testApp.app).post('/auth/login', { email, password });
}

function refreshSession({ refreshToken }: { refreshToken: string }) {
  return createApiClient(testApp.app).post('/auth/refresh', { refreshToken });
}

function patchUser({ id }: User, change: Record<string, unknown>) {
  return chain.admin.patch(`/users/${id}`, change);
}

describe('PATCH /users/:id', () => {
  it('keeps the store when the role changes to manager', async () => {
    const response = await patchUser(chain.worker.user, { role: 'manager' });

    expect(response.json()).toEqual({ ...chain.worker.user, role: 'manager' });
  });

  it('clears the store when the role changes to admin', async () => {
    expect((await patchUser(chain.worker.user, { role: 'admin' })).json().storeId).toBeNull();
  });

  it('requires a store when an admin becomes a worker', async () => {
    const { user } = await chain.addUser('admin');

    expect(getProblem(await patchUser(user, { role: 'worker' }))).toEqual([
      400,
      'validation_failed',
    ]);
  });

  it('moves a worker to another store at once', async () => {
    const store = await chain.addStore();

    await patchUser(chain.worker.user, { storeId: store.id });

    expect((await chain.worker.sync()).storeId).toBe(store.id);
  });

  it('refuses to demote the last admin', async () => {
    const response = await patchUser(chain.admin.user, { role: 'manager', storeId: chain.storeId });

    expect(getProblem(response)).toEqual([409, 'last_admin']);
  });

  it('keeps one of two admins who step down at once', async () => {
    const admins = [chain.admin, await chain.addUser('admin')];

    const responses = await Promise.all(
      admins.map((admin) =>
        admin.patch(`/users/${admin.user.id}`, { role: 'worker', storeId: chain.storeId }),
      ),
    );

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 409]);
  });

  it('replaces the password', async () => {
    const { user } = chain.worker;

    await patchUser(user, { password: NEW_PASSWORD });

    expect((await logIn(user, TEST_PASSWORD)).statusCode).toBe(401);
    expect((await logIn(user, NEW_PASSWORD)).statusCode).toBe(200);
  });

  it('revokes refresh tokens with a new password', async () => {
    const session = (await logIn(chain.worker.user, TEST_PASSWORD)).json();

    await patchUser(chain.worker.user, { password: NEW_PASSWORD });

    expect(getProblem(await refreshSession(session))).toEqual([401, 'invalid_refresh_token']);
  });

  it('revokes access tokens with a new password', async () => {
    await patchUser(chain.worker.user, { password: NEW_PASSWORD });

    expect(getProblem(await chain.worker.get('/sync'))).toEqual([401, 'unauthorized']);
  });

  it('keeps the session of an admin who resets their own password', async () => {
    await patchUser(chain.admin.user, { password: NEW_PASSWORD });

    expect((await chain.admin.get('/sync')).statusCode).toBe(200);
  });

  it('lifts a lockout with a new password', async () => {
    const { user } = chain.worker;
    for (let index = 0; index < MAX_FAILURES_PER_ACCOUNT; index += 1)
      await logIn(user, 'wrong password');

    await patchUser(user, { password: NEW_PASSWORD });

    expect((await logIn(user, NEW_PASSWORD)).statusCode).toBe(200);
  });

  it('answers 404 for a deactivated user', async () => {
    await chain.admin.delete(`/users/${chain.worker.user.id}`);

    expect(getProblem(await patchUser(chain.worker.user, { role: 'manager' }))).toEqual([
      404,
      'not_found',
    ]);
  });
});

describe('DELETE /users/:id', () => {
  it('answers with the deactivated user', async () => {
    const { user } = chain.worker;

    expect((await chain.admin.delete(`/users/${user.id}`)).json()).toEqual({
      ...user,
      active: false,
    });
  });

  it("invalidates the user's tokens and password at once", async () => {
    const { user } = chain.worker;
    const session = (await logIn(user, TEST_PASSWORD)).json();

    await chain.admin.delete(`/users/${user.id}`);

    const responses = await Promise.all([
      chain.worker.get('/sync'),
      refreshSession(session),
      logIn(user, TEST_PASSWORD),
    ]);
    expect(responses.map(({ statusCode }) => statusCode)).toEqual([401, 401, 401]);
  });

  it("keeps the user's name for their terms", async () => {
    const { id, displayName } = chain.worker.user;

    await chain.admin.delete(`/users/${id}`);

    expect((await chain.manager.sync()).users).toContainEqual({ id, displayName });
  });

  it('refuses to delete the caller', async () => {
    await chain.addUser('admin');

    expect(getProblem(await chain.admin.delete(`/users/${chain.admin.user.id}`))).toEqual([
      409,
      'cannot_delete_self',
    ]);
  });

  it('keeps one of two authenticated admins who delete each other', async () => {
    const [first, second] = [chain.admin.user, (await chain.addUser('admin')).user];

    const results = await Promise.allSettled([
      deactivateUser(testApp.dependencies, first, second.id, randomUUID()),
      deactivateUser(testApp.dependencies, second, first.id, randomUUID()),
    ]);

    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { code: 'last_admin' } },
    ]);
  });
});
