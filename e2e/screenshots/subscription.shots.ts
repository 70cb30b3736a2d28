import type {} from '../../dev/preview/preview-platform';
import { TestApi } from '../support/api';
import { captureState } from '../support/capture-state';
import { DEMO_LOGINS, signIn, test } from '../support/fixtures';
import { getButton, goBack, openMoreEntry } from '../support/more-menu';
import { failRequests } from '../support/server-states';

test('a purchase and its outcomes', async ({ openPhone, server }) => {
  const page = await openPhone(await TestApi.createChain(server.url));
  await openMoreEntry(page, 'Subscription');
  await page.getByText('1 of 5').waitFor();
  await captureState(page, 'subscription-free');

  const texts = {
    cancelled: 'Purchase cancelled',
    failed: 'didn’t go through',
    pending: 'waiting for approval',
  };
  for (const outcome of ['cancelled', 'failed', 'pending'] as const) {
    await page.evaluate(
      (value) => window.shelfroundPreview.billing.setPurchaseOutcome(value),
      outcome,
    );
    await getButton(page, 'Upgrade').click();
    await page.getByText(texts[outcome]).waitFor();
    await captureState(page, `subscription-purchase-${outcome}`);
  }

  await page.evaluate(() => window.shelfroundPreview.billing.setPurchaseOutcome('purchased'));
  await failRequests(page, '**/subscription/receipts');
  await getButton(page, 'Upgrade').click();
  await getButton(page, 'Confirm now').waitFor();
  await captureState(page, 'subscription-unconfirmed');

  await page.unrouteAll();
  await getButton(page, 'Confirm now').click();
  await page.getByText('The paid plan is on').waitFor();
  await captureState(page, 'subscription-upgraded');
});

test('the free plan without prices or billing', async ({ openPhone, server }) => {
  const page = await openPhone(await TestApi.createChain(server.url));
  await page.evaluate(() => window.shelfroundPreview.billing.setReachable(false));
  await openMoreEntry(page, 'Subscription');
  await page.getByText('The prices couldn’t be loaded').waitFor();
  await captureState(page, 'subscription-prices-error');
  await goBack(page);

  await page.evaluate(() => Object.assign(window.shelfroundPreview, { billing: null }) && null);
  await openMoreEntry(page, 'Subscription');
  await page.getByText('Purchases are unavailable').waitFor();
  await captureState(page, 'subscription-unavailable');
});

const CHAIN_STATES = {
  granted: { plan: 'paid', subscriptionStatus: 'none' },
  grace: { plan: 'paid', subscriptionStatus: 'past_due' },
  'on-hold': { plan: 'free', subscriptionStatus: 'past_due' },
  canceled: { plan: 'free', subscriptionStatus: 'canceled' },
};

test('each status', async ({ openPhone }) => {
  for (const [name, chainFields] of Object.entries(CHAIN_STATES)) {
    const page = await openPhone();
    await page.route('**/sync*', async (route) => {
      const response = await route.fetch();
      const syncPage = await response.json();
      await route.fulfill({
        response,
        json: { ...syncPage, chain: { ...syncPage.chain, ...chainFields } },
      });
    });
    await signIn(page, DEMO_LOGINS.admin);
    await openMoreEntry(page, 'Subscription');
    await page.getByText('In use').waitFor();
    await captureState(page, `subscription-${name}`);
    await page.unrouteAll({ behavior: 'wait' });
  }
});
