import type { Page } from '@playwright/test';
import { addDays } from '@shelfround/domain';
import { TestApi } from './support/api';
import { DEMO_LOGINS, expect, test as base } from './support/fixtures';
import { openScan, pressButton, scanCode, typeDay, typeQuantity } from './support/scanning';

const BARCODE = '9529990000015';
const TITLE = 'Baked milk';

interface Shelf {
  today: string;
  /** The item's terms as the server has stored them. */
  getTerms(): Promise<{ expiryDate: string; quantity: number }[]>;
}

const test = base.extend<{ shelf: Shelf; phone: Page }>({
  shelf: [
    async ({ server }, use) => {
      const api = await TestApi.signIn(server.url, DEMO_LOGINS.harbourWorker);
      const card = await api.createCard({ title: TITLE, barcode: BARCODE });
      await use({
        today: (await api.getSnapshot()).today,
        getTerms: async () =>
          (await api.getSnapshot()).terms.filter(({ itemId }) => itemId === card.id),
      });
    },
    { auto: true },
  ],

  /** A phone on Term entry, just after scanning the item. */
  async phone({ openPhone }, use) {
    const page = await openPhone(DEMO_LOGINS.harbourWorker);
    await openScan(page);
    await scanCode(page, BARCODE);
    await use(page);
  },
});

async function searchTerms(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Terms' }).click();
  await page.getByRole('searchbox').fill(TITLE);
}

test('acceptance 4: a term appears on a second phone of its store, and in no other store', async ({
  phone,
  shelf,
  openPhone,
  server,
}) => {
  const colleaguePhone = await openPhone(DEMO_LOGINS.harbourManager);
  await searchTerms(colleaguePhone);
  const marketPhone = await openPhone(DEMO_LOGINS.marketWorker);
  await searchTerms(marketPhone);

  await typeDay(phone, addDays(shelf.today, 2));
  await typeQuantity(phone, 5);
  await pressButton(phone, 'Save');

  await expect(colleaguePhone.getByRole('button', { name: TITLE })).toContainText('5 pcs');

  // A later change of the other store shows that its phone has synced since the save.
  const marketApi = await TestApi.signIn(server.url, DEMO_LOGINS.marketWorker);
  const laterCard = await marketApi.createCard({ title: `${TITLE} light` });
  await marketApi.createTerm({ itemId: laterCard.id, daysLeft: 20 });
  await marketPhone.getByRole('button', { name: laterCard.title }).waitFor();
  await expect(marketPhone.getByRole('button', { name: TITLE })).toHaveCount(1);
});

test('acceptance 8: Save tapped twice offline gives one term with its quantity', async ({
  phone,
  shelf,
}) => {
  const expiryDate = addDays(shelf.today, 5);
  await phone.context().setOffline(true);
  await typeDay(phone, expiryDate);
  await typeQuantity(phone, 5);

  // Both taps land before the screen closes, which two separate clicks cannot guarantee.
  await phone.getByRole('button', { name: 'Save' }).evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });
  await expect(phone.getByRole('button', { name: /^Offline\. 1 change/ })).toBeVisible();
  await phone.context().setOffline(false);

  await expect.poll(shelf.getTerms).toMatchObject([{ expiryDate, quantity: 5 }]);
});

test('acceptance 11: the calculator adds 10 days to 2025-03-01', async ({ phone, shelf }) => {
  await pressButton(phone, 'Calculator');
  await pressButton(phone, /^Production date/);
  await phone.getByRole('dialog', { name: 'Production date' }).locator('input').fill('2025-03-01');
  await pressButton(phone, 'OK');
  await phone.getByRole('textbox', { name: 'Shelf life' }).fill('10');
  await pressButton(phone, 'Use this date');

  await expect(phone.getByText('11.03.2025')).toBeVisible();

  await pressButton(phone, 'Save');

  await expect.poll(shelf.getTerms).toMatchObject([{ expiryDate: '2025-03-11' }]);
});

test('a date within 20 days takes three taps from one scan to the next', async ({
  phone,
  shelf,
}) => {
  const expiryDate = addDays(shelf.today, 20);

  for (const key of [...expiryDate.slice(-2), 'Save']) await pressButton(phone, key);
  await scanCode(phone, '9520000104078');

  await expect(phone.getByRole('heading', { name: 'Greek yogurt' })).toBeVisible();
  await expect.poll(shelf.getTerms).toMatchObject([{ expiryDate, quantity: 1 }]);
});

test('the date, the quantity and the keypad fit a 360×640 screen together', async ({ phone }) => {
  await phone.setViewportSize({ width: 360, height: 640 });

  for (const name of ['Calendar', 'Quantity: 1 pc', '1', 'Save']) {
    await expect(phone.getByRole('button', { name, exact: true })).toBeInViewport({ ratio: 1 });
  }
});

test('a recount scrolls the quantity into view when the screen is too short', async ({
  openPhone,
}) => {
  const page = await openPhone(DEMO_LOGINS.harbourWorker, {
    viewport: { width: 360, height: 540 },
  });
  await openScan(page);
  await scanCode(page, '9520000104016');

  await page
    .getByRole('checkbox', { name: /^Recount/ })
    .first()
    .click();

  await expect(page.getByRole('button', { name: /^Quantity:/ })).toBeInViewport({ ratio: 0.95 });
});
