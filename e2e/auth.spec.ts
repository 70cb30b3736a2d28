import { TestApi } from './support/api';
import { DEMO_LOGINS, expect, signIn, test } from './support/fixtures';

test('acceptance 1: a new chain has four zero counters and nothing to remove', async ({
  openPhone,
}) => {
  const page = await openPhone();
  await page.getByRole('button', { name: 'Create chain' }).click();
  await page.getByRole('textbox', { name: 'Chain name' }).fill('North Mart');
  await page.getByRole('textbox', { name: 'First store' }).fill('Store 1');
  await page.getByRole('textbox', { name: 'Your name' }).fill('Owner');
  await page.getByRole('textbox', { name: 'Email' }).fill('owner@example.com');
  await page.getByRole('textbox', { name: 'Password' }).fill('owner-password');
  await page.getByRole('button', { name: 'Create chain' }).click();

  for (const counter of ['Expired', 'To remove today', 'Discount', 'Expiring within 7 days']) {
    await expect(page.getByRole('button', { name: `${counter}: 0` })).toBeVisible();
  }
  await page.getByRole('tab', { name: 'Today' }).click();
  await expect(page.getByText('Nothing to remove today')).toBeVisible();
});

test('a signed-in user opens the app while the server is unreachable', async ({
  openPhone,
  server,
}) => {
  const page = await openPhone(DEMO_LOGINS.harbourWorker);
  await expect
    .poll(() => page.evaluate(() => window.shelfroundPreview.storage.getAllKeys()))
    .toContain('cache/manifest');
  await server.stop();

  await page.reload();

  await expect(page.getByRole('button', { name: 'Sync status: Offline' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^To remove today: [1-9]/ })).toBeVisible();
});

test('the next user of a shared phone sees none of the previous chain', async ({
  openPhone,
  server,
}) => {
  const otherOwner = await TestApi.createChain(server.url);
  const page = await openPhone(DEMO_LOGINS.harbourWorker);
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: /^Settings/ }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();

  await signIn(page, otherOwner);

  await expect(page.getByRole('button', { name: 'To remove today: 0' })).toBeVisible();
});
