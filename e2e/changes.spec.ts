import { TestApi } from './support/api';
import { openTab } from './support/daily-round';
import { DEMO_LOGINS, expect, test } from './support/fixtures';
import { getButton, getRow } from './support/more-menu';
import { pressButton, typeQuantity } from './support/scanning';

test('a refused edit is saved as a new term through Edit', async ({ openPhone, server }) => {
  const colleague = await TestApi.signIn(server.url, DEMO_LOGINS.harbourManager);
  const card = await colleague.createCard({ title: 'Quince paste' });
  const term = await colleague.createTerm({ itemId: card.id, daysLeft: 0, quantity: 4 });
  const page = await openPhone(DEMO_LOGINS.harbourWorker);
  await page.context().setOffline(true);
  await openTab(page, 'Terms');
  await page.getByRole('searchbox').fill('quince');
  await getRow(page, 'Quince paste').click();
  await pressButton(page, 'Edit term');
  await typeQuantity(page, 9);
  await pressButton(page, 'Save');
  await colleague.write('PATCH', `/terms/${term.id}`, { action: 'sold_out' });
  await page.context().setOffline(false);

  await getButton(page, /^1 change wasn’t saved/).click();
  await pressButton(page, 'Edit');
  await pressButton(page, 'Save');

  await expect(page.getByText('Everything is sent')).toBeVisible();
  const { terms } = await colleague.getSnapshot();
  expect(terms.filter(({ itemId, closedAt }) => itemId === card.id && !closedAt)).toMatchObject([
    { expiryDate: term.expiryDate, quantity: 9 },
  ]);
});
