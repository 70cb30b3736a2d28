import { describe, expect, it } from 'vitest';
import { createFakeReceiptVerifiers } from '../../dev/fake-receipt-verifier';
import { createReceiptVerifiers } from '../../src/services/subscription/create-receipt-verifiers';
import { recheckSubscriptions } from '../../src/services/subscription/recheck-subscriptions';
import { createChainFixture, getProblem, useTestApp, type ChainFixture } from '../support';
import { startMockAppStore } from './mock-app-store';
import { startMockGooglePlay } from './mock-google-play';

function submitFakeReceipt({ admin, chainId }: ChainFixture, status: string, platform = 'ios') {
  return admin.post('/subscription/receipts', { platform, receipt: `fake:${chainId}:${status}` });
}

describe('production without store settings', () => {
  const testApp = useTestApp();

  it.each(['ios', 'android'])("refuses the fake's receipt on %s", async (platform) => {
    const response = await submitFakeReceipt(await createChainFixture(testApp), 'active', platform);

    expect(getProblem(response)).toEqual([503, 'billing_unavailable']);
  });
});

describe('production with both stores configured', () => {
  const receiptVerifiers = {};
  const testApp = useTestApp({ receiptVerifiers });

  it.each(['ios', 'android'])("refuses the fake's receipt on %s", async (platform) => {
    const env = { ...(await startMockAppStore()).env, ...(await startMockGooglePlay()).env };
    Object.assign(receiptVerifiers, createReceiptVerifiers(env, testApp.dependencies.clock));

    const response = await submitFakeReceipt(await createChainFixture(testApp), 'active', platform);

    expect(getProblem(response)).toEqual([422, 'receipt_invalid']);
  });
});

describe('development', () => {
  const testApp = useTestApp({ receiptVerifiers: createFakeReceiptVerifiers() });

  it("upgrades a chain with the fake's receipt", async () => {
    const response = await submitFakeReceipt(await createChainFixture(testApp), 'active');

    expect(response.json()).toMatchObject({ plan: 'paid', subscriptionStatus: 'active' });
  });

  it('keeps the state submitted last through a recheck', async () => {
    const chain = await createChainFixture(testApp);
    await submitFakeReceipt(chain, 'active');
    await submitFakeReceipt(chain, 'canceled');
    testApp.advanceTime(24 * 3_600_000);

    await recheckSubscriptions(testApp.dependencies);

    expect((await chain.admin.sync()).chain).toMatchObject({
      plan: 'free',
      subscriptionStatus: 'canceled',
    });
  });
});
