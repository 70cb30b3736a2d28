import type { Page } from '@playwright/test';
import type {} from '../dev/preview/preview-platform';
import { TestApi } from './support/api';
import { openTab } from './support/daily-round';
import { DEMO_LOGINS, DEMO_STORE_NAMES, expect, test } from './support/fixtures';
import { getButton, getOption, getRow, openMoreEntry } from './support/more-menu';

/** Shares the shown sign-in details, and returns the password in them. */
async function sharePassword(page: Page): Promise<string> {
  await getButton(page, 'Share sign-in details').click();
  const sharedText = await page.evaluate(() => window.shelfroundPreview.sharedTexts.at(-1)!);
  return /Password: (\S+)/.exec(sharedText)![1]!;
}

test('acceptance 2: an added worker signs in and sees only their store', async ({ openPhone }) => {
  const adminPage = await openPhone(DEMO_LOGINS.admin);
  await openMoreEntry(adminPage, 'Staff');
  await getButton(adminPage, 'Add person').click();
  await adminPage.getByRole('textbox', { name: 'Name' }).fill('w1');
  await adminPage.getByRole('textbox', { name: 'Email' }).fill('w1@northmart.example');
  await getButton(adminPage, /^Store:/).click();
  await getOption(adminPage, DEMO_STORE_NAMES.market).click();
  await getButton(adminPage, 'Create account').click();
  const password = await sharePassword(adminPage);

  const workerPage = await openPhone({ email: 'w1@northmart.example', password });

  await expect(workerPage.getByText(DEMO_STORE_NAMES.market)).toBeVisible();
  await expect(getButton(workerPage, 'To remove today: 4')).toBeVisible();
  await expect(getButton(workerPage, new RegExp(DEMO_STORE_NAMES.market))).toHaveCount(0);
  await openTab(workerPage, 'More');
  await expect(getRow(workerPage, 'Settings')).toBeVisible();
  await expect(getRow(workerPage, 'Stores')).toHaveCount(0);
  await expect(workerPage.getByText(DEMO_STORE_NAMES.harbour)).toHaveCount(0);
});

test('a deleted user is signed out at once', async ({ openPhone }) => {
  const workerPage = await openPhone(DEMO_LOGINS.harbourWorker);
  const adminPage = await openPhone(DEMO_LOGINS.admin);
  await openMoreEntry(adminPage, 'Staff');
  await getRow(adminPage, 'Harbour worker').click();

  await getRow(adminPage, 'Delete account').click();
  await getButton(adminPage, 'Delete').click();

  await expect(getButton(workerPage, 'Sign in')).toBeVisible();
});

test('a moved worker gets the new store without signing in again', async ({ openPhone }) => {
  const workerPage = await openPhone(DEMO_LOGINS.harbourWorker);
  const adminPage = await openPhone(DEMO_LOGINS.admin);
  await openMoreEntry(adminPage, 'Staff');
  await getRow(adminPage, 'Harbour worker').click();

  await getButton(adminPage, /^Store:/).click();
  await getOption(adminPage, DEMO_STORE_NAMES.market).click();
  await getButton(adminPage, 'Save').click();

  await expect(workerPage.getByText(DEMO_STORE_NAMES.market)).toBeVisible();
});

test('a reset password replaces the old one', async ({ openPhone, server }) => {
  const page = await openPhone(DEMO_LOGINS.admin);
  await openMoreEntry(page, 'Staff');
  await getRow(page, 'Harbour worker').click();

  await getRow(page, 'Reset password').click();
  await getButton(page, 'Create new password').click();
  const password = await sharePassword(page);

  const login = DEMO_LOGINS.harbourWorker;
  await expect(TestApi.signIn(server.url, { ...login, password })).resolves.toBeDefined();
  await expect(TestApi.signIn(server.url, login)).rejects.toThrow('invalid_credentials');
});

test('the only admin cannot give up the role', async ({ openPhone }) => {
  const page = await openPhone(DEMO_LOGINS.admin);
  await openMoreEntry(page, 'Staff');
  await getRow(page, 'Chain admin (you)').click();

  await getOption(page, 'Store manager').click();
  await getButton(page, 'Save').click();

  await expect(page.getByText('The chain needs at least one admin.')).toBeVisible();
});
