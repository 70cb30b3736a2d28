import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { chains, storeSubscriptions } from '../../src/db/schema';
import { createReceiptVerifiers } from '../../src/services/subscription/create-receipt-verifiers';
import type { ReceiptVerifiers } from '../../src/services/subscription/receipt-verifier';
import { recheckSubscriptions } from '../../src/services/subscription/recheck-subscriptions';
import { createChainFixture, getProblem, useTestApp, type ChainFixture } from '../support';
import { startMockAppStore } from './mock-app-store';
import { startMockGooglePlay, type GooglePurchase } from './mock-google-play';

const PAID = { plan: 'paid', subscriptionStatus: 'active' };

const receiptVerifiers: ReceiptVerifiers = {};
const testApp = useTestApp({ receiptVerifiers });
let chain: ChainFixture;
let appStore: Awaited<ReturnType<typeof startMockAppStore>>;
let googlePlay: Awaited<ReturnType<typeof startMockGooglePlay>>;

beforeEach(async () => {
  await testApp.db.delete(storeSubscriptions);
  chain = await createChainFixture(testApp);
  appStore = await startMockAppStore();
  googlePlay = await startMockGooglePlay();
  Object.assign(
    receiptVerifiers,
    createReceiptVerifiers({ ...appStore.env, ...googlePlay.env }, testApp.dependencies.clock),
  );
});

function setApplePurchase(status: number, appAccountToken = chain.chainId): void {
  appStore.subscriptionsByTransactionId.set('1000', [
    { status, originalTransactionId: '1000', appAccountToken },
  ]);
}

function addGooglePurchase(token: string, values: Partial<GooglePurchase> = {}): GooglePurchase {
  const purchase = { state: 'ACTIVE', accountId: chain.chainId, ...values };
  googlePlay.purchasesByToken.set(token, purchase);
  return purchase;
}

const submitApple = (fields = {}, client = chain.admin) =>
  client.post('/subscription/receipts', { platform: 'ios', receipt: '1000', ...fields });
const submitGoogle = (receipt: string) =>
  chain.admin.post('/subscription/receipts', { platform: 'android', receipt });
const getChain = async () => (await chain.worker.sync()).chain;
const grantPaidPlan = () =>
  testApp.db.update(chains).set({ plan: 'paid' }).where(eq(chains.id, chain.chainId));

async function runRecheck(elapsedHours = 24): Promise<void> {
  testApp.advanceTime(elapsedHours * 3_600_000);
  await recheckSubscriptions(testApp.dependencies);
}

describe('POST /subscription/receipts', () => {
  it('upgrades the chain', async () => {
    setApplePurchase(1);

    expect((await submitApple()).json()).toMatchObject({ id: chain.chainId, ...PAID });
  });

  it('acknowledges a Google Play purchase', async () => {
    const purchase = addGooglePurchase('token');

    await submitGoogle('token');

    expect(purchase.isAcknowledged).toBe(true);
  });

  it('answers a repeat without asking the store again', async () => {
    setApplePurchase(1);
    const clientOpId = randomUUID();
    await submitApple({ clientOpId });

    expect((await submitApple({ clientOpId })).json()).toMatchObject(PAID);
    expect(appStore.requestCount).toBe(1);
  });

  it('refuses a purchase made for another chain', async () => {
    setApplePurchase(1, randomUUID());

    expect(getProblem(await submitApple())).toEqual([409, 'receipt_in_use']);
  });

  it('refuses a purchase that another chain has registered', async () => {
    const otherChain = await createChainFixture(testApp);
    setApplePurchase(1, otherChain.chainId);
    await submitApple({}, otherChain.admin);
    setApplePurchase(1);

    expect(getProblem(await submitApple())).toEqual([409, 'receipt_in_use']);
  });

  it('refuses a purchase that names no chain', async () => {
    addGooglePurchase('token', { accountId: undefined });

    expect(getProblem(await submitGoogle('token'))).toEqual([422, 'receipt_invalid']);
  });

  it('answers 503 while the store is down', async () => {
    appStore.failure = { status: 500, errorCode: 5000001 };

    expect(getProblem(await submitApple())).toEqual([503, 'billing_unavailable']);
  });

  it('answers 503 for a platform that is not configured', async () => {
    delete receiptVerifiers.ios;

    expect(getProblem(await submitApple())).toEqual([503, 'billing_unavailable']);
  });

  it('keeps the paid plan when an old, ended purchase is restored beside an active one', async () => {
    addGooglePurchase('token');
    await submitGoogle('token');
    setApplePurchase(2);

    expect((await submitApple()).json()).toMatchObject(PAID);
  });

  it('stops counting a purchase that a later one has replaced', async () => {
    addGooglePurchase('first');
    await submitGoogle('first');
    addGooglePurchase('second', { state: 'ON_HOLD', linkedPurchaseToken: 'first' });

    expect((await submitGoogle('second')).json()).toMatchObject({
      plan: 'free',
      subscriptionStatus: 'past_due',
    });
  });
});

describe('daily recheck', () => {
  it.each([
    [1, 2, { plan: 'free', subscriptionStatus: 'canceled' }],
    [1, 4, { plan: 'paid', subscriptionStatus: 'past_due' }],
    [2, 1, PAID],
  ])('follows a change from App Store status %i to %i', async (before, after, expected) => {
    setApplePurchase(before);
    await submitApple();
    setApplePurchase(after);

    await runRecheck();

    expect(await getChain()).toMatchObject(expected);
  });

  it('asks the store once a day', async () => {
    setApplePurchase(1);
    await submitApple();

    await runRecheck(23);
    await runRecheck(1);
    await runRecheck(1);

    expect(appStore.requestCount).toBe(2);
  });

  it('ends a subscription that Google Play no longer keeps', async () => {
    addGooglePurchase('token');
    await submitGoogle('token');
    googlePlay.failureStatuses.GET = 410;

    await runRecheck();

    expect(await getChain()).toMatchObject({ plan: 'free', subscriptionStatus: 'canceled' });
  });

  it('keeps the plan while the store is down', async () => {
    setApplePurchase(1);
    await submitApple();
    appStore.failure = { status: 500, errorCode: 5000001 };

    await runRecheck();

    expect(await getChain()).toMatchObject(PAID);
  });

  it('repeats an acknowledgement that failed', async () => {
    const purchase = addGooglePurchase('token');
    googlePlay.failureStatuses.POST = 503;
    await submitGoogle('token');
    googlePlay.failureStatuses.POST = undefined;

    await runRecheck();

    expect(purchase.isAcknowledged).toBe(true);
  });

  it("keeps the operator's plan for a chain without a purchase", async () => {
    await grantPaidPlan();

    await runRecheck();

    expect(await getChain()).toMatchObject({ plan: 'paid' });
  });

  it("keeps the operator's plan when an unpaid purchase finally ends", async () => {
    setApplePurchase(3);
    await submitApple();
    await grantPaidPlan();
    setApplePurchase(2);

    await runRecheck();

    expect(await getChain()).toMatchObject({ plan: 'paid', subscriptionStatus: 'canceled' });
  });
});
