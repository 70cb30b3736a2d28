import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { chains } from '../../src/db/schema';
import type { Session, SyncPage } from '../../src/schemas/entities';
import {
  createApiClient,
  getProblem,
  getSuccessBody,
  TEST_PASSWORD,
  useTestApp,
  type ApiResponse,
} from '../support';

const testApp = useTestApp();

function buildBody(fields = {}) {
  return {
    clientOpId: randomUUID(),
    chainName: 'North Mart',
    storeName: 'Store 1',
    timezone: 'Europe/Berlin',
    displayName: 'Owner',
    email: `${randomUUID()}@example.com`,
    password: TEST_PASSWORD,
    ...fields,
  };
}

function signUp(body: object, headers = {}): Promise<ApiResponse> {
  return testApp.app.inject({ method: 'POST', url: '/chains', body, headers });
}

function readSyncPage(response: ApiResponse): Promise<SyncPage> {
  const { accessToken } = getSuccessBody<Session>(response);
  return createApiClient(testApp.app, () => accessToken).sync();
}

describe('POST /chains', () => {
  it('signs the owner in to an empty chain on the free plan', async () => {
    expect(await readSyncPage(await signUp(buildBody()))).toMatchObject({
      currentUser: { role: 'admin', storeId: null },
      chain: { name: 'North Mart', plan: 'free', subscriptionStatus: 'none' },
      stores: [{ name: 'Store 1', timezone: 'Europe/Berlin', removalLeadDays: 0 }],
      cards: [],
      terms: [],
    });
  });

  it.each([
    ['de-DE', 'Other', 'Discount'],
    ['de, ru-RU;q=0.9, en;q=0.8', 'Прочее', 'Уценка'],
  ])(
    'for Accept-Language %s creates the sections %s and %s',
    async (language, fallbackName, systemName) => {
      const { sections } = await readSyncPage(
        await signUp(buildBody(), { 'accept-language': language }),
      );

      expect(sections.filter(({ isFallback }) => isFallback)).toMatchObject([
        { name: fallbackName },
      ]);
      expect(sections.filter(({ isSystem }) => isSystem)).toMatchObject([{ name: systemName }]);
    },
  );

  it('creates one chain for concurrent repeats', async () => {
    const body = buildBody({ chainName: randomUUID() });

    const responses = await Promise.all([signUp(body), signUp(body), signUp(body)]);

    expect(responses.map(({ statusCode }) => statusCode)).toEqual([201, 201, 201]);
    expect(await testApp.db.$count(chains, eq(chains.name, body.chainName))).toBe(1);
  });

  it('checks the password of a repeat', async () => {
    const body = buildBody();
    await signUp(body);

    expect(getProblem(await signUp({ ...body, password: 'another password' }))).toEqual([
      401,
      'invalid_credentials',
    ]);
  });

  it('refuses an email that is in use, in any letter case', async () => {
    const body = buildBody();
    await signUp(body);

    expect(getProblem(await signUp(buildBody({ email: body.email.toUpperCase() })))).toEqual([
      409,
      'email_in_use',
    ]);
  });

  it.each([
    { timezone: 'Mars/Olympus' },
    { password: '1234567' },
    { email: 'owner' },
    { chainName: '  ' },
    { storeName: 'Store\u00001' },
    { displayName: '\ud83d' },
  ])('refuses %j', async (fields) => {
    expect(getProblem(await signUp(buildBody(fields)))).toEqual([400, 'validation_failed']);
  });
});
