import { expect, it } from 'vitest';
import { createReceiptVerifiers } from '../../src/services/subscription/create-receipt-verifiers';
import { startMockGooglePlay, type GooglePurchase } from './mock-google-play';

const CHAIN_ID = '7e3fb20b-4cdb-47cc-936d-99d65f608138';
const FUTURE = '2027-02-01T00:00:00.123456789Z';
const PAST = '2027-01-01T00:00:00Z';

async function createFixture(purchase: Partial<GooglePurchase> = {}, env: NodeJS.ProcessEnv = {}) {
  const googlePlay = await startMockGooglePlay();
  googlePlay.purchasesByToken.set('token', { state: 'ACTIVE', accountId: CHAIN_ID, ...purchase });
  const now = new Date('2027-01-10T12:00:00Z');
  const verifier = createReceiptVerifiers({ ...googlePlay.env, ...env }, () => now).android!;
  return { googlePlay, verifier, now };
}

it.each([
  ['PENDING', undefined, 'none', 'free'],
  ['ACTIVE', FUTURE, 'active', 'paid'],
  ['CANCELED', FUTURE, 'active', 'paid'],
  ['CANCELED', PAST, 'canceled', 'free'],
  ['IN_GRACE_PERIOD', FUTURE, 'past_due', 'paid'],
  ['ON_HOLD', PAST, 'past_due', 'free'],
  ['EXPIRED', PAST, 'canceled', 'free'],
  ['PAUSED', PAST, 'canceled', 'free'],
])('maps %s until %s to %s on the %s plan', async (state, expiryTime, status, plan) => {
  const { verifier } = await createFixture({ state, expiryTime });

  expect(await verifier.verifyReceipt('token')).toMatchObject({
    purchaseId: 'token',
    chainId: CHAIN_ID,
    entitlement: { status, plan },
  });
});

it('rejects a subscription to another product', async () => {
  const { verifier } = await createFixture({ productId: 'coins' });

  expect(await verifier.verifyReceipt('token')).toBeNull();
});

it.each(['unknown', 'token?alt=json', '../tokens/token'])(
  'rejects the receipt %s',
  async (receipt) => {
    const { verifier } = await createFixture();

    expect(await verifier.verifyReceipt(receipt)).toBeNull();
  },
);

it('takes the chain of a resubscription from the purchase that it replaces', async () => {
  const { googlePlay, verifier } = await createFixture({ state: 'EXPIRED' });
  googlePlay.purchasesByToken.set('renewed', { state: 'ACTIVE', linkedPurchaseToken: 'token' });

  expect(await verifier.verifyReceipt('renewed')).toMatchObject({
    chainId: CHAIN_ID,
    replacedPurchaseId: 'token',
  });
});

it('does not replace a purchase with one that is not paid yet', async () => {
  const { verifier } = await createFixture({ state: 'PENDING', linkedPurchaseToken: 'earlier' });

  expect(await verifier.verifyReceipt('token')).toHaveProperty('replacedPurchaseId', undefined);
});

it.each([
  ['a pending purchase', { state: 'PENDING' }],
  ['an acknowledged purchase', { isAcknowledged: true }],
])('asks for no acknowledgement of %s', async (_, purchase) => {
  const { verifier } = await createFixture(purchase);

  expect(await verifier.verifyReceipt('token')).toHaveProperty('acknowledgePurchase', undefined);
});

it('reuses its access token until it expires', async () => {
  const { googlePlay, verifier, now } = await createFixture();
  await verifier.verifyReceipt('token');
  await verifier.verifyReceipt('token');
  now.setUTCHours(13);

  await verifier.verifyReceipt('token');

  expect(googlePlay.issuedTokenCount).toBe(2);
});

it.each([403, 429, 503])('throws on HTTP %i', async (status) => {
  const { googlePlay, verifier } = await createFixture();
  googlePlay.failureStatuses.GET = status;

  await expect(verifier.verifyReceipt('token')).rejects.toThrow(`HTTP ${status}`);
});

it('throws when Google refuses the service account', async () => {
  const { verifier } = await createFixture(
    {},
    { GOOGLE_PLAY_CLIENT_EMAIL: 'other@shelfround.test' },
  );

  await expect(verifier.verifyReceipt('token')).rejects.toThrow('token endpoint answered HTTP 400');
});
