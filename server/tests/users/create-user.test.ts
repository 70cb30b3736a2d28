import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { setPlan } from '../../src/services/plans';
import {
  createApiClient,
  createChainFixture,
  getProblem,
  TEST_PASSWORD,
  useTestApp,
  type ChainFixture,
} from '../support';

const testApp = useTestApp();
let chain: ChainFixture;

beforeEach(async () => {
  chain = await createChainFixture(testApp);
});

function postUser(fields = {}) {
  return chain.admin.post('/users', {
    id: randomUUID(),
    displayName: 'New worker',
    email: `${randomUUID()}@example.com`,
    role: 'worker',
    storeId: chain.storeId,
    password: TEST_PASSWORD,
    ...fields,
  });
}

describe('POST /users', () => {
  it('creates a worker who signs in and sees only their store', async () => {
    await chain.addStore();
    const { email } = (await postUser()).json();

    const login = await createApiClient(testApp.app).post('/auth/login', {
      email,
      password: TEST_PASSWORD,
    });

    const page = await createApiClient(testApp.app, () => login.json().accessToken).sync();
    expect(page.stores).toMatchObject([{ id: chain.storeId }]);
  });

  it('gives an admin no store', async () => {
    expect((await postUser({ role: 'admin' })).json()).toMatchObject({
      role: 'admin',
      storeId: null,
    });
  });

  it('refuses a worker without a store', async () => {
    expect(getProblem(await postUser({ storeId: null }))).toEqual([400, 'validation_failed']);
  });

  it("refuses an active user's email in any letter case", async () => {
    const response = await postUser({ email: chain.worker.user.email.toUpperCase() });

    expect(getProblem(response)).toEqual([409, 'email_in_use']);
  });

  it("accepts a former employee's email", async () => {
    const { id, email } = chain.worker.user;
    await chain.admin.delete(`/users/${id}`);

    expect((await postUser({ email })).statusCode).toBe(201);
  });

  it('stops at 5 users on the free plan under concurrent requests', async () => {
    const responses = await Promise.all(Array.from({ length: 6 }, () => postUser()));

    const refusals = responses.filter(({ statusCode }) => statusCode !== 201).map(getProblem);
    expect(refusals).toEqual(Array(4).fill([403, 'plan_limit_reached']));
  });

  it('does not count deactivated users towards the limit', async () => {
    await Promise.all([postUser(), postUser()]);
    await chain.admin.delete(`/users/${chain.worker.user.id}`);

    expect((await postUser()).statusCode).toBe(201);
  });

  it('accepts a sixth user on the paid plan', async () => {
    await Promise.all([postUser(), postUser()]);
    await setPlan(testApp.db, chain.chainId, 'paid');

    expect((await postUser()).statusCode).toBe(201);
  });
});

describe('GET /users', () => {
  it("lists the chain's active users by name", async () => {
    await chain.admin.delete(`/users/${chain.worker.user.id}`);

    expect((await chain.admin.get('/users')).json()).toEqual({
      users: [chain.admin.user, chain.manager.user],
    });
  });
});
