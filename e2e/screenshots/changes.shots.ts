import { TestApi } from '../support/api';
import { captureState } from '../support/capture-state';
import { DEMO_LOGINS, test } from '../support/fixtures';

/** Marks every term on the removal list as sold out, as a colleague. */
async function sellOutRemovalList(serverUrl: string): Promise<void> {
  const colleague = await TestApi.signIn(serverUrl, DEMO_LOGINS.harbourManager);
  const { terms } = await colleague.getSnapshot();
  for (const { id } of terms.filter(({ status }) => status === 'to_remove')) {
    await colleague.write('PATCH', `/terms/${id}`, { action: 'sold_out' });
  }
}

test('unsent and refused changes', async ({ openPhone, server }) => {
  const page = await openPhone(DEMO_LOGINS.harbourWorker);
  await page.getByRole('button', { name: /^Sync status/ }).click();
  await page.getByText('Everything is sent').waitFor();
  await captureState(page, 'changes-empty');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.context().setOffline(true);
  await page.getByRole('tab', { name: 'Today' }).click();
  for (const changeCount of [1, 2, 3]) {
    await page.getByRole('checkbox').first().click();
    await page.getByText(`Offline. ${changeCount} change`).last().waitFor();
  }
  await page.getByRole('button', { name: /^Offline/ }).click();
  await page.getByText('Waiting to be sent').waitFor();
  await page.getByRole('button', { name: 'Undo' }).waitFor({ state: 'hidden' });
  await captureState(page, 'changes-unsent');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: /^Settings/ }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Stay signed in' }).waitFor();
  await captureState(page, 'sign-out-unsent');
  await page.getByRole('button', { name: 'Stay signed in' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await sellOutRemovalList(server.url);
  await page.context().setOffline(false);
  await page.getByRole('button', { name: /^3 changes weren’t saved/ }).click();
  await page.getByRole('button', { name: 'Dismiss' }).first().waitFor();
  await captureState(page, 'changes-refused');
});

test('a colleague closes the open term', async ({ openPhone, server }) => {
  const page = await openPhone(DEMO_LOGINS.harbourWorker);
  await page.getByRole('tab', { name: 'Today' }).click();

  await page.getByRole('button', { name: /^Greek yogurt/ }).click();
  await sellOutRemovalList(server.url);
  await page.getByText(/^A colleague has just/).waitFor();
  await captureState(page, 'today-term-closed');
});
