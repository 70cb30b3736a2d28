import { TestApi } from '../support/api';
import { captureState } from '../support/capture-state';
import { openTab, swipeLeft } from '../support/daily-round';
import { DEMO_LOGINS, expect, test } from '../support/fixtures';
import { getRow, openMoreEntry } from '../support/more-menu';
import { pressButton } from '../support/scanning';
import { failRequests, holdRequests } from '../support/server-states';

const MILK = 'Whole milk 3.2%, 1 L';
const LONG_TITLE =
  'Award-winning farmhouse cave-aged extra mature cheddar with caramelised red onion, cracked pepper and sea salt, 2× 350 g';

test('home', async ({ openPhone }) => {
  const page = await openPhone(DEMO_LOGINS.admin);
  await captureState(page, 'home');

  await pressButton(page, /Switch store/);
  await expect(page.getByRole('radio', { name: /Market Square \d/ })).toBeVisible();
  await captureState(page, 'home-stores');

  await page.context().setOffline(true);
  await page.getByRole('radio', { name: /Market Square/ }).click();
  await page.getByRole('alert').waitFor();
  await captureState(page, 'home-stores-offline');

  await pressButton(page, 'Back');
  await captureState(page, 'home-offline');
});

test('a finished round', async ({ openPhone, server }) => {
  const owner = await TestApi.createChain(server.url);
  const api = await TestApi.signIn(server.url, owner);
  const card = await api.createCard({ title: 'Rye sourdough 600 g' });
  const term = await api.createTerm({ itemId: card.id, daysLeft: 0 });
  await api.write('PATCH', `/terms/${term.id}`, { action: 'remove' });
  const page = await openPhone(owner);
  await captureState(page, 'home-round-complete');
});

test('store counters that fail to load', async ({ openPhone }) => {
  const page = await openPhone(DEMO_LOGINS.admin);
  await failRequests(page, '**/stores/counters');
  await pressButton(page, /Switch store/);
  await page.getByText('Tap to try again').waitFor();
  await captureState(page, 'home-stores-failed');
});

test('a new chain', async ({ openPhone, server }) => {
  const page = await openPhone(await TestApi.createChain(server.url));
  await captureState(page, 'home-first-steps');
  await openTab(page, 'Terms');
  await captureState(page, 'terms-empty');
  await openTab(page, 'Today');
  await captureState(page, 'today-removal-empty');
  await page.getByRole('radio', { name: /Discount/ }).click();
  await captureState(page, 'today-discount-empty');
  await openMoreEntry(page, 'Items');
  await captureState(page, 'items-empty');
  await pressButton(page, 'Back');
  await pressButton(page, /^Tags/);
  await captureState(page, 'tags-empty');
});

test('term list', async ({ openPhone }) => {
  const page = await openPhone(DEMO_LOGINS.harbourWorker);
  await openTab(page, 'Terms');
  await captureState(page, 'terms');

  await pressButton(page, 'Discount');
  await swipeLeft(page, getRow(page, MILK).first());
  await captureState(page, 'terms-swipe');

  await pressButton(page, 'Filters');
  await page.getByRole('checkbox', { name: 'Promo' }).click();
  await captureState(page, 'terms-filter');
  await pressButton(page, /^Show \d/);
  await captureState(page, 'terms-filtered');

  await page.getByRole('searchbox').fill('durian');
  await captureState(page, 'terms-no-match');
});

test('closed terms', async ({ openPhone }) => {
  const page = await openPhone(DEMO_LOGINS.harbourWorker);
  await openTab(page, 'Terms');
  await pressButton(page, 'Filters');
  await page.getByRole('checkbox', { name: 'Removed' }).click();
  const releaseRequests = await holdRequests(page, '**/terms?*');
  await pressButton(page, 'Show terms');
  await page.getByRole('searchbox').fill('durian');
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await captureState(page, 'terms-removed-loading');

  releaseRequests();
  await pressButton(page, 'Clear search');
  await page.getByRole('heading', { name: /removed/i }).waitFor();
  await captureState(page, 'terms-removed');

  await page.context().setOffline(true);
  await pressButton(page, 'Bakery');
  await page.getByRole('searchbox').fill('durian');
  await page.getByText('Older terms need the server').waitFor();
  await captureState(page, 'terms-removed-offline');
});

test('today', async ({ openPhone }) => {
  const page = await openPhone(DEMO_LOGINS.harbourWorker);
  await openTab(page, 'Today');
  await captureState(page, 'today-removal');

  await getRow(page, 'Greek yogurt 150 g').click();
  await captureState(page, 'today-term-actions');
  await page.context().setOffline(true);
  await pressButton(page, /^Remove \d/);
  await page.getByRole('button', { name: 'Undo' }).waitFor();
  // The toast does not last long enough for every variant.
  await page.screenshot({ path: 'screenshots/light-390/today-undo.png' });
  await page.getByRole('button', { name: 'Undo' }).waitFor({ state: 'hidden' });

  await page.getByRole('radio', { name: /Discount/ }).click();
  await captureState(page, 'today-discount-offline');
});

test('items', async ({ openPhone, server }) => {
  const api = await TestApi.signIn(server.url, DEMO_LOGINS.harbourManager);
  await api.createCard({ title: 'Advent calendar' });
  const page = await openPhone(DEMO_LOGINS.harbourManager);
  await openMoreEntry(page, 'Items');
  await captureState(page, 'items');

  await getRow(page, 'Advent calendar').click();
  await captureState(page, 'item-without-terms');
  await pressButton(page, 'Delete item');
  await captureState(page, 'item-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');

  await page.getByRole('searchbox').fill('durian');
  await captureState(page, 'items-no-match');
  await page.getByRole('searchbox').fill('milk whole');
  await getRow(page, MILK).click();
  await captureState(page, 'item');
  await page.getByText('This item can’t be deleted').scrollIntoViewIfNeeded();
  await captureState(page, 'item-history');

  await pressButton(page, 'Recount');
  await page
    .getByRole('button', { name: /^Increase/ })
    .first()
    .click();
  await captureState(page, 'item-recount');
});

test('tags', async ({ openPhone }) => {
  const page = await openPhone(DEMO_LOGINS.harbourManager);
  await openMoreEntry(page, 'Tags');
  await captureState(page, 'tags');

  await pressButton(page, 'Edit Promo');
  await page.getByRole('textbox', { name: 'Name' }).fill('Shelf B');
  await pressButton(page, 'Save');
  await page.getByRole('alert').waitFor();
  await captureState(page, 'tag-edit-invalid');

  await pressButton(page, 'Delete tag');
  await captureState(page, 'tag-delete');
});

test('in Russian, with a title of 120 characters', async ({ openPhone, server }) => {
  const api = await TestApi.signIn(server.url, DEMO_LOGINS.admin);
  const { tags } = await api.getSnapshot();
  const card = await api.createCard({ title: LONG_TITLE, section: 'Dairy', plu: '1234567890' });
  const tagIds = tags.map(({ id }) => id);
  await api.createTerm({ itemId: card.id, daysLeft: -30, quantity: 12_500, tagIds });
  await api.createTerm({ itemId: card.id, daysLeft: 1, quantity: 8 });
  const page = await openPhone(DEMO_LOGINS.admin, { locale: 'ru-RU' });
  await captureState(page, 'home-russian');
  await pressButton(page, /Сменить магазин/);
  await captureState(page, 'home-stores-russian');
  await pressButton(page, 'Назад');

  await openTab(page, 'Сегодня');
  await captureState(page, 'today-removal-russian');
  await page.getByRole('radio', { name: /Уценить/ }).click();
  await captureState(page, 'today-discount-russian');

  await openTab(page, 'Сроки');
  await captureState(page, 'terms-russian');
  await pressButton(page, 'Фильтры');
  await captureState(page, 'terms-filter-russian');
  await pressButton(page, 'Закрыть');

  await getRow(page, LONG_TITLE).first().click();
  await captureState(page, 'today-term-actions-russian');
  await pressButton(page, 'Все сроки товара');
  await captureState(page, 'item-russian');
});
