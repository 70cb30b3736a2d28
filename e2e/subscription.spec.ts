import { TestApi } from './support/api';
import { expect, test } from './support/fixtures';
import { getButton, getRow, goBack, openMoreEntry } from './support/more-menu';
import { failRequests } from './support/server-states';

test('upgrading from the prompt allows a second store', async ({ openPhone, server }) => {
  const page = await openPhone(await TestApi.createChain(server.url));
  await openMoreEntry(page, 'Stores');
  await getButton(page, 'Add store').click();
  await getButton(page, 'See plans').click();

  await getButton(page, 'Upgrade').click();
  await page.getByText('The paid plan is on').waitFor();
  await goBack(page);
  await getButton(page, 'Add store').click();
  await page.getByRole('textbox', { name: 'Store name' }).fill('Store 2');
  await getButton(page, 'Save').click();

  await expect(getRow(page, 'Store 2')).toBeVisible();
});

test('a receipt that did not reach the server is sent after a restart', async ({
  openPhone,
  server,
}) => {
  const page = await openPhone(await TestApi.createChain(server.url));
  await openMoreEntry(page, 'Subscription');
  await failRequests(page, '**/subscription/receipts');
  await getButton(page, 'Upgrade').click();
  await page.getByText('Your purchase is safe on this phone').waitFor();

  await page.unrouteAll();
  await page.reload();

  await openMoreEntry(page);
  await expect(getRow(page, 'Subscription')).toContainText('Paid plan');
});
