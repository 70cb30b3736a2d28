import { TestApi } from './support/api';
import { openTab } from './support/daily-round';
import { DEMO_LOGINS, expect, test } from './support/fixtures';
import { getButton, getOption, getRow, openMoreEntry } from './support/more-menu';

test('a discount rule reaches the list on a second phone', async ({ openPhone, server }) => {
  const api = await TestApi.signIn(server.url, DEMO_LOGINS.admin);
  const card = await api.createCard({ title: 'Cut flowers', section: 'Other' });
  await api.createTerm({ itemId: card.id, daysLeft: 5 });
  const workerPage = await openPhone(DEMO_LOGINS.harbourWorker);
  await openTab(workerPage, 'Terms');
  await workerPage.getByRole('searchbox').fill('Cut flowers');
  await expect(getRow(workerPage, 'Cut flowers')).not.toContainText('%');
  const adminPage = await openPhone(DEMO_LOGINS.admin);
  await openMoreEntry(adminPage, 'Sections & discounts');
  await getRow(adminPage, 'Other').click();

  await adminPage.getByRole('switch', { name: 'Discount before expiry' }).click();
  await adminPage.getByRole('textbox', { name: 'Days before expiry' }).fill('5');
  await adminPage.getByRole('textbox', { name: 'Discount, %' }).fill('45');
  await getButton(adminPage, 'Save').click();

  await expect(getRow(workerPage, 'Cut flowers')).toContainText('−45%');
});

test('a section moves to the start of the floor order', async ({ openPhone }) => {
  const page = await openPhone(DEMO_LOGINS.admin);
  await openMoreEntry(page, 'Sections & discounts');
  await getButton(page, 'Change the order').click();

  await getButton(page, /^Frozen, position/).click();
  await getOption(page, '1 · Dairy').click();
  await getButton(page, 'Save').click();

  await expect(getRow(page, 'Frozen')).toHaveText(/^1Frozen\d+ items/);
});

test('saving a section without a change succeeds', async ({ openPhone }) => {
  const page = await openPhone(DEMO_LOGINS.admin);
  await openMoreEntry(page, 'Sections & discounts');
  await getRow(page, 'Dairy').click();

  await getButton(page, 'Save').click();

  await expect(page.getByText('Dairy saved')).toBeVisible();
});

test('a section without items is deleted', async ({ openPhone }) => {
  const page = await openPhone(DEMO_LOGINS.admin);
  await openMoreEntry(page, 'Sections & discounts');
  await getButton(page, 'Add section').click();
  await page.getByRole('textbox', { name: 'Section name' }).fill('Flowers');
  await getButton(page, 'Save').click();
  await getRow(page, 'Flowers').click();

  await getRow(page, 'Delete section').click();
  await getButton(page, 'Delete').click();

  await expect(page.getByText('Flowers deleted')).toBeVisible();
  await expect(getRow(page, 'Flowers')).toHaveCount(0);
});

test('a manager’s removal criteria reach a worker’s Home', async ({ openPhone }) => {
  const workerPage = await openPhone(DEMO_LOGINS.harbourWorker);
  const managerPage = await openPhone(DEMO_LOGINS.harbourManager);
  await openMoreEntry(managerPage, 'Settings');
  await getRow(managerPage, 'Removal criteria').click();
  await managerPage.getByRole('textbox', { name: 'Days before expiry' }).fill('3');
  const expectedCount = parseInt(
    await managerPage.getByText(/^\d+ terms to remove today/).innerText(),
  );

  await getButton(managerPage, 'Save').click();

  await expect(getButton(workerPage, `To remove today: ${expectedCount}`)).toBeVisible();
});
