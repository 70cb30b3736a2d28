import { TestApi } from '../support/api';
import { captureState } from '../support/capture-state';
import { DEMO_LOGINS, test } from '../support/fixtures';

test('sign in', async ({ openPhone }) => {
  const page = await openPhone();
  await page.getByRole('button', { name: 'Sign in' }).waitFor();
  await captureState(page, 'sign-in');

  await page.getByRole('textbox', { name: 'Email' }).fill(DEMO_LOGINS.admin.email);
  await page.getByRole('textbox', { name: 'Password' }).fill('wrong-password');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByText('Wrong email or password.').waitFor();
  await captureState(page, 'sign-in-wrong-password');

  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await captureState(page, 'sign-in-unreachable');
});

test('sign in, in Russian', async ({ openPhone }) => {
  const page = await openPhone(undefined, { locale: 'ru-RU' });
  await page.getByRole('button', { name: 'Войти' }).waitFor();
  await captureState(page, 'sign-in-russian');
});

test('create chain', async ({ openPhone }) => {
  const page = await openPhone(undefined, { timezoneId: 'Europe/London' });
  await page.getByRole('button', { name: 'Create chain' }).click();
  await page.getByRole('textbox', { name: 'Chain name' }).fill('North Mart');
  await captureState(page, 'create-chain');

  await page.getByRole('button', { name: 'Create chain' }).click();
  await page.getByRole('alert').first().waitFor();
  await captureState(page, 'create-chain-invalid');

  await page.getByRole('button', { name: /^Time zone/ }).click();
  await page.getByRole('searchbox').waitFor();
  await captureState(page, 'time-zone');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByText('Leave without saving?').waitFor();
  await captureState(page, 'discard-question');
});

test('first load', async ({ openPhone }) => {
  const page = await openPhone();
  const syncRequest = new Promise((resolve) => void page.route('**/sync*', resolve, { times: 1 }));
  await page.getByRole('textbox', { name: 'Email' }).fill(DEMO_LOGINS.admin.email);
  await page.getByRole('textbox', { name: 'Password' }).fill(DEMO_LOGINS.admin.password);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByText('Getting your store ready').waitFor();
  await captureState(page, 'store-loading');

  await page.context().setOffline(true);
  await (await syncRequest).abort();
  await page.getByText('Couldn’t load your store').waitFor();
  await captureState(page, 'store-load-failed');
});

test('session expired', async ({ openPhone, server }) => {
  const page = await openPhone(DEMO_LOGINS.harbourWorker);
  const otherPhone = await TestApi.signIn(server.url, DEMO_LOGINS.harbourWorker);
  const { currentUser } = await otherPhone.getSnapshot();
  const admin = await TestApi.signIn(server.url, DEMO_LOGINS.admin);
  await admin.write('PATCH', `/users/${currentUser.id}`, { password: 'another-password' });
  await page.getByText(/^You were signed out/).waitFor();
  await captureState(page, 'sign-in-session-expired');
});

test('crash', async ({ openPhone }) => {
  const page = await openPhone(DEMO_LOGINS.harbourWorker);
  await page.evaluate(() => {
    Object.defineProperty(Intl.DateTimeFormat.prototype, 'format', {
      value: () => {
        throw new Error('Date formatting failed.');
      },
    });
  });
  await page.getByRole('tab', { name: 'Terms' }).click();
  await page.getByText('Something went wrong').waitFor();
  await captureState(page, 'crash');
});
