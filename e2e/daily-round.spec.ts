import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { addDays } from '@shelfround/domain';
import { getLoggedActions } from './support/action-log';
import { TestApi } from './support/api';
import { openTab, swipeLeft } from './support/daily-round';
import { DEMO_LOGINS, expect, test } from './support/fixtures';
import { getRow, openMoreEntry } from './support/more-menu';
import { pressButton, typeDay } from './support/scanning';

const TITLE = 'Baked milk';

/** Adds a Dairy term that heads the removal list and the Term list. */
async function createExpiredTerm(serverUrl: string) {
  const api = await TestApi.signIn(serverUrl, DEMO_LOGINS.harbourManager);
  const card = await api.createCard({ title: TITLE, section: 'Dairy' });
  const term = await api.createTerm({ itemId: card.id, daysLeft: -20, quantity: 3 });
  const getStatus = async () =>
    (await api.getSnapshot()).terms.find(({ id }) => id === term.id)?.status;
  return { term, getStatus };
}

function getCheckbox(page: Page) {
  return page.getByRole('checkbox', { name: `Remove ${TITLE}` });
}

async function waitUntilSynced(page: Page): Promise<void> {
  await openTab(page, 'Home');
  await expect(page.getByRole('button', { name: /Synced/ })).toBeVisible();
}

/** Types the date `daysLeft` days from the store's today in Term entry, and saves it. */
async function addTermInApp(page: Page, api: TestApi, daysLeft: number): Promise<void> {
  const { today } = await api.getSnapshot();
  await openMoreEntry(page, 'Items');
  await page.getByRole('searchbox').fill(TITLE);
  await getRow(page, TITLE).click();
  await pressButton(page, 'Add term');
  await typeDay(page, addDays(today, daysLeft));
  await pressButton(page, 'Save');
  await page.getByText('1 pc on the shelf').waitFor();
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
}

test("acceptance 6: a term in its section's discount window is listed in Discount", async ({
  openPhone,
  server,
}) => {
  const api = await TestApi.signIn(server.url, DEMO_LOGINS.harbourManager);
  const { sections } = await api.getSnapshot();
  expect(sections.find(({ name }) => name === 'Dairy')).toMatchObject({
    discountDays: 3,
    discountPercent: 30,
  });
  await api.createCard({ title: TITLE, section: 'Dairy' });
  const page = await openPhone(DEMO_LOGINS.harbourWorker, {
    viewport: { width: 390, height: 1400 },
  });

  await addTermInApp(page, api, 2);
  await openTab(page, 'Today');
  await page.getByRole('radio', { name: /^Discount/ }).click();

  await expect(getRow(page, TITLE)).toContainText('−30%');
});

test('acceptance 7: checking a term that expired yesterday removes it and logs the action', async ({
  openPhone,
  server,
}) => {
  const api = await TestApi.signIn(server.url, DEMO_LOGINS.harbourManager);
  const card = await api.createCard({ title: TITLE, section: 'Dairy' });
  const getTerm = async () =>
    (await api.getSnapshot()).terms.find(({ itemId }) => itemId === card.id);
  const page = await openPhone(DEMO_LOGINS.harbourWorker);
  await addTermInApp(page, api, -1);
  await openTab(page, 'Today');

  await getCheckbox(page).click();

  await expect(getCheckbox(page)).toBeHidden();
  await expect.poll(async () => (await getTerm())?.status).toBe('removed');
  expect(await getLoggedActions(server.databaseUrl, (await getTerm())!.id)).toEqual([
    'create',
    'remove',
  ]);
});

test('acceptance 9: filtering by a tag shows only its terms', async ({ openPhone, server }) => {
  const owner = await TestApi.createChain(server.url);
  const api = await TestApi.signIn(server.url, owner);
  const { storeId } = await api.getSnapshot();
  for (const name of ['Promo', 'Shelf B']) {
    const tagId = randomUUID();
    await api.write('POST', '/tags', { id: tagId, storeId, name, color: 'green' });
    const card = await api.createCard({ title: `${name} item` });
    await api.createTerm({ itemId: card.id, daysLeft: 10, tagIds: [tagId] });
  }
  const page = await openPhone(owner);
  await openTab(page, 'Terms');
  await expect(getRow(page, 'Shelf B item')).toBeVisible();

  await pressButton(page, 'Filters');
  await page.getByRole('checkbox', { name: 'Promo' }).click();
  await pressButton(page, 'Show 1 term');

  await expect(getRow(page, 'Promo item')).toBeVisible();
  await expect(getRow(page, 'Shelf B item')).toBeHidden();
});

test('two phones that remove the same term log it once, with no error', async ({
  openPhone,
  server,
}) => {
  const { term } = await createExpiredTerm(server.url);
  const phones = [
    await openPhone(DEMO_LOGINS.harbourWorker),
    await openPhone(DEMO_LOGINS.harbourEveningWorker),
  ];
  for (const phone of phones) {
    await phone.context().setOffline(true);
    await openTab(phone, 'Today');
    await getCheckbox(phone).click();
    await phone.getByRole('button', { name: /1 change will be sent/ }).waitFor();
  }

  await Promise.all(phones.map((phone) => phone.context().setOffline(false)));

  // The indicator reads "Synced" only when nothing is queued and nothing was refused.
  for (const phone of phones) await waitUntilSynced(phone);
  expect(await getLoggedActions(server.databaseUrl, term.id)).toEqual(['create', 'remove']);
});

test('Undo keeps a removal from reaching the server', async ({ openPhone, server }) => {
  const { term } = await createExpiredTerm(server.url);
  const page = await openPhone(DEMO_LOGINS.harbourWorker);
  await openTab(page, 'Today');
  await getCheckbox(page).click();

  await pressButton(page, 'Undo');

  await expect(getCheckbox(page)).toBeVisible();
  await waitUntilSynced(page);
  expect(await getLoggedActions(server.databaseUrl, term.id)).toEqual(['create']);
});

test('a swipe reveals Sold out, and does not count as a tap', async ({ openPhone, server }) => {
  const { getStatus } = await createExpiredTerm(server.url);
  const page = await openPhone(DEMO_LOGINS.harbourWorker);
  await openTab(page, 'Terms');

  await swipeLeft(page, getRow(page, TITLE));

  await expect(page.getByRole('dialog')).toBeHidden();
  await pressButton(page, 'Sold out');
  await expect.poll(getStatus).toBe('sold_out');
});

test('a row that is reused for another term is closed', async ({ openPhone, server }) => {
  await createExpiredTerm(server.url);
  const page = await openPhone(DEMO_LOGINS.harbourWorker);
  await openTab(page, 'Terms');
  await swipeLeft(page, getRow(page, TITLE));
  await page.getByRole('button', { name: 'Sold out' }).waitFor();

  await page.getByRole('searchbox').fill('greek yogurt 150');

  await expect(getRow(page, 'Greek yogurt 150 g').first()).toBeInViewport({ ratio: 0.99 });
  await expect(page.getByRole('button', { name: 'Sold out' })).toBeHidden();
});

test('the Term list scrolls past its first page to the last term', async ({
  openPhone,
  server,
}) => {
  const owner = await TestApi.createChain(server.url);
  const api = await TestApi.signIn(server.url, owner);
  const { storeId, today } = await api.getSnapshot();
  const card = await api.createCard({ title: TITLE });
  for (let dayCount = 1; dayCount <= 250; dayCount += 1) {
    const term = { id: randomUUID(), storeId, itemId: card.id, quantity: 1, tagIds: [] };
    await api.write('POST', '/terms', { ...term, expiryDate: addDays(today, dayCount) });
  }
  const page = await openPhone(owner);
  await openTab(page, 'Terms');
  await getRow(page, TITLE).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    await expect(page.getByText('250 days')).toBeInViewport({ timeout: 1_000 });
  }).toPass();
});
