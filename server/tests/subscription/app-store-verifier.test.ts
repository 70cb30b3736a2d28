import { expect, it } from 'vitest';
import { systemClock } from '../../src/clock';
import { createReceiptVerifiers } from '../../src/services/subscription/create-receipt-verifiers';
import { startMockAppStore, type AppleSubscription } from './mock-app-store';

const CHAIN_ID = '7e3fb20b-4cdb-47cc-936d-99d65f608138';
const ACTIVE = { status: 1, originalTransactionId: '1000', appAccountToken: CHAIN_ID };

async function createFixture(subscriptions: AppleSubscription[], env: NodeJS.ProcessEnv = {}) {
  const appStore = await startMockAppStore();
  appStore.subscriptionsByTransactionId.set('1001', subscriptions);
  const verifier = createReceiptVerifiers({ ...appStore.env, ...env }, systemClock).ios!;
  return { appStore, verifier };
}

it.each([
  [1, 'active', 'paid'],
  [4, 'past_due', 'paid'],
  [3, 'past_due', 'free'],
  [2, 'canceled', 'free'],
  [5, 'canceled', 'free'],
])('maps status %i to %s on the %s plan', async (appleStatus, status, plan) => {
  const { verifier } = await createFixture([{ ...ACTIVE, status: appleStatus }]);

  expect(await verifier.verifyReceipt('1001')).toEqual({
    purchaseId: '1000',
    chainId: CHAIN_ID,
    entitlement: { status, plan },
  });
});

it.each([
  ['another app', { bundleId: 'test.other' }],
  ['another product', { productId: 'coins' }],
])('rejects a subscription to %s', async (_, overrides) => {
  const { verifier } = await createFixture([{ ...ACTIVE, ...overrides }]);

  expect(await verifier.verifyReceipt('1001')).toBeNull();
});

it("picks the paid one among a customer's subscriptions", async () => {
  const { verifier } = await createFixture([
    { ...ACTIVE, originalTransactionId: '900', status: 2 },
    ACTIVE,
  ]);

  expect(await verifier.verifyReceipt('1001')).toMatchObject({ purchaseId: '1000' });
});

it('rejects an unknown transaction', async () => {
  const { verifier } = await createFixture([ACTIVE]);

  expect(await verifier.verifyReceipt('2002')).toBeNull();
});

it('sends no request for a receipt that is not a transaction id', async () => {
  const { appStore, verifier } = await createFixture([ACTIVE]);

  await verifier.verifyReceipt('1001?status=1');

  expect(appStore.requestCount).toBe(0);
});

it('asks a configured sandbox about a transaction that production does not know', async () => {
  const sandbox = await startMockAppStore();
  sandbox.subscriptionsByTransactionId.set('2002', [ACTIVE]);
  const { verifier } = await createFixture([], { APP_STORE_SANDBOX_API_URL: sandbox.url });

  expect(await verifier.verifyReceipt('2002')).toMatchObject({ purchaseId: '1000' });
});

it.each([
  { status: 404, errorCode: 4040006 },
  { status: 429, errorCode: 4290000 },
  { status: 500, errorCode: 5000001 },
])('throws on the retryable error $errorCode', async (failure) => {
  const { appStore, verifier } = await createFixture([ACTIVE]);
  appStore.failure = failure;

  await expect(verifier.verifyReceipt('1001')).rejects.toThrow(`HTTP ${failure.status}`);
});

it('throws when the App Store refuses the API key', async () => {
  const { verifier } = await createFixture([ACTIVE], { APP_STORE_KEY_ID: 'REVOKED' });

  await expect(verifier.verifyReceipt('1001')).rejects.toThrow('HTTP 401');
});
