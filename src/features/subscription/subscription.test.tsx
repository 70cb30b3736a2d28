import { act, screen, waitFor } from '@testing-library/react-native';
import { ProblemError } from '../../../dev/memory-server';
import { createAdminFixture } from '../../../dev/testing/more-menu';
import { pressControl } from '../../../dev/testing/render-app';

const RECEIPT_ROUTE = 'POST /subscription/receipts';

function createFreeFixture() {
  const fixture = createAdminFixture({ plan: 'free' });
  const { server } = fixture;
  const acceptReceipts = () =>
    server.setRoute(RECEIPT_ROUTE, () =>
      server.updateChain({ plan: 'paid', subscriptionStatus: 'active' }),
    );
  const refuseReceipts = (status, code) =>
    server.setRoute(RECEIPT_ROUTE, () => {
      throw new ProblemError(status, code);
    });
  const getPlan = () => server.database.chains.get(fixture.chain.id).plan;
  acceptReceipts();
  return { ...fixture, billing: fixture.platform.billing, acceptReceipts, refuseReceipts, getPlan };
}

async function returnToApp({ appState }) {
  await act(async () => appState.setForeground(false));
  await act(async () => appState.setForeground(true));
}

it.each([
  ['free', 'none', 'Free plan', true],
  ['paid', 'active', 'Paid plan', false],
  ['paid', 'none', 'Paid plan', false],
  ['paid', 'past_due', 'Payment overdue', false],
  ['free', 'past_due', 'Subscription on hold', false],
  ['free', 'canceled', 'Subscription ended', true],
])('shows plan %s with status %s as "%s"', async (plan, subscriptionStatus, title, isOffered) => {
  const { server, renderEntry } = createFreeFixture();
  server.updateChain({ plan, subscriptionStatus });

  await renderEntry('Subscription');

  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText('Upgrade') !== null).toBe(isOffered));
});

it('says that purchases are unavailable in a build without billing', async () => {
  const { platform, renderEntry } = createFreeFixture();
  platform.billing = null;

  await renderEntry('Subscription');

  expect(screen.getByText(/^Purchases are unavailable/)).toBeOnTheScreen();
  expect(screen.queryByText('Restore purchases')).toBeNull();
});

it('loads the prices on a retry', async () => {
  const { billing, renderEntry } = createFreeFixture();
  billing.setReachable(false);
  await renderEntry('Subscription');
  await screen.findByText(/^The prices couldn’t be loaded/);
  billing.setReachable(true);

  await pressControl(/^Try again/);

  expect(await screen.findByText('€19.99 a month')).toBeOnTheScreen();
});

describe('a purchase', () => {
  it.each([
    ['purchased', /^The paid plan is on/],
    ['cancelled', /^Purchase cancelled/],
    ['failed', /^The purchase didn’t go through/],
    ['pending', /^The payment is waiting for approval/],
  ])('reports the outcome %s', async (outcome, message) => {
    const { billing, renderEntry } = createFreeFixture();
    billing.setPurchaseOutcome(outcome);
    await renderEntry('Subscription');

    await pressControl('Upgrade');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('is for the selected plan and this chain', async () => {
    const { billing, chain, renderEntry } = createFreeFixture();
    const purchasePlan = jest.spyOn(billing, 'purchasePlan');
    await renderEntry('Subscription');
    await pressControl(/a year/, 'radio');

    await pressControl('Upgrade');

    await screen.findByText(/^The paid plan is on/);
    expect(purchasePlan).toHaveBeenCalledWith('shelfround.paid.yearly', chain.id);
  });

  it('cannot start offline', async () => {
    const { platform, renderEntry } = createFreeFixture();
    await renderEntry('Subscription');

    await act(async () => platform.network.setConnected(false));

    expect(await screen.findByRole('button', { name: 'Upgrade' })).toBeDisabled();
  });

  it('reaches the server when the storage is full', async () => {
    const { platform, getPlan, renderEntry } = createFreeFixture();
    await renderEntry('Subscription');
    platform.storage.setCapacity(0);

    await pressControl('Upgrade');

    await waitFor(() => expect(getPlan()).toBe('paid'));
  });

  it('that was pending is completed once the app store approves it', async () => {
    const { billing, chain, platform, renderEntry } = createFreeFixture();
    billing.setPurchaseOutcome('pending');
    await renderEntry('Subscription');
    await pressControl('Upgrade');
    await screen.findByText(/^The payment is waiting/);

    billing.setPurchase({ chainId: chain.id, status: 'active' });
    await returnToApp(platform);

    expect(await screen.findByText(/^The paid plan is on/)).toBeOnTheScreen();
  });
});

describe('a receipt that the server did not confirm', () => {
  async function purchaseUnconfirmed() {
    const fixture = createFreeFixture();
    fixture.refuseReceipts(503, 'billing_unavailable');
    await fixture.renderEntry('Subscription');
    await pressControl('Upgrade');
    await screen.findByText(/^Your purchase is safe on this phone/);
    return fixture;
  }

  it('replaces the offer, so that it is not bought twice', async () => {
    await purchaseUnconfirmed();

    expect(screen.queryByText('Upgrade')).toBeNull();
  });

  it('is sent again on request', async () => {
    const { acceptReceipts } = await purchaseUnconfirmed();
    acceptReceipts();

    await pressControl('Confirm now');

    expect(await screen.findByText(/^The paid plan is on/)).toBeOnTheScreen();
  });

  it('is sent after a restart, without the app store', async () => {
    const { acceptReceipts, billing, getPlan, renderApp } = await purchaseUnconfirmed();
    await screen.unmountAsync();
    acceptReceipts();
    billing.setReachable(false);

    await renderApp();

    await waitFor(() => expect(getPlan()).toBe('paid'));
  });

  it('is dropped when the server refuses it', async () => {
    const { refuseReceipts } = await purchaseUnconfirmed();
    refuseReceipts(409, 'receipt_in_use');

    await pressControl('Confirm now');

    expect(await screen.findByText('This purchase belongs to another chain.')).toBeOnTheScreen();
    expect(screen.queryByText('Confirm now')).toBeNull();
  });
});

describe('restoring', () => {
  it('switches on the paid plan', async () => {
    const { billing, chain, renderEntry } = createFreeFixture();
    billing.setPurchase({ chainId: chain.id, status: 'active' });
    await renderEntry('Subscription');

    await pressControl('Restore purchases');

    expect(await screen.findByRole('heading', { name: 'Paid plan' })).toBeOnTheScreen();
  });

  it('says when the store account has no subscription', async () => {
    await createFreeFixture().renderEntry('Subscription');

    await pressControl('Restore purchases');

    expect(await screen.findByText(/has no subscription/)).toBeOnTheScreen();
  });
});
