import { randomUUID } from 'node:crypto';
import { TestApi } from '../support/api';
import { captureState } from '../support/capture-state';
import { DEMO_LOGINS, test } from '../support/fixtures';
import { getButton, getRow, goBack, openMoreEntry } from '../support/more-menu';
import { failRequests, holdRequests } from '../support/server-states';

const LONG_NAME = 'North Ring Road retail park, lower ground floor, by the east car park entrance';

test('staff', async ({ openPhone }) => {
  const page = await openPhone(DEMO_LOGINS.admin);
  await openMoreEntry(page, 'Staff');
  await getRow(page, 'Harbour worker').waitFor();
  await captureState(page, 'staff');

  await page.getByRole('searchbox').fill('night shift');
  await captureState(page, 'staff-no-match');
  await getButton(page, 'Clear search').click();

  await getButton(page, 'Add person').click();
  await captureState(page, 'staff-new');

  await page.getByRole('textbox', { name: 'Name' }).fill('Weekend worker');
  await page.getByRole('textbox', { name: 'Email' }).fill(DEMO_LOGINS.harbourWorker.email);
  await getButton(page, 'Create account').click();
  await page.getByText('Someone already uses this email.').waitFor();
  await captureState(page, 'staff-email-in-use');

  await page.getByRole('textbox', { name: 'Email' }).fill('weekend.worker@northmart.example');
  await getButton(page, 'Create account').click();
  await page.getByText('Weekend worker can sign in').waitFor();
  await captureState(page, 'staff-created');
  await getButton(page, 'Done').click();

  await getRow(page, 'Harbour worker').click();
  await captureState(page, 'staff-edit');

  await getRow(page, 'Reset password').click();
  await captureState(page, 'staff-reset-question');
  await getButton(page, 'Create new password').click();
  await getButton(page, 'Share sign-in details').waitFor();
  await captureState(page, 'staff-reset-done');
  await getButton(page, 'Done').click();

  await getRow(page, 'Delete account').click();
  await captureState(page, 'staff-delete-question');
});

test('staff that does not load', async ({ openPhone }) => {
  const page = await openPhone(DEMO_LOGINS.admin);
  await failRequests(page, '**/users');
  const releaseRequests = await holdRequests(page, '**/users');
  await openMoreEntry(page, 'Staff');
  await captureState(page, 'staff-loading');

  releaseRequests();
  await page.getByText('Couldn’t load this').waitFor();
  await captureState(page, 'staff-error');

  await page.unrouteAll();
  await page.context().setOffline(true);
  await getButton(page, 'Try again').click();
  await page.getByText('You’re offline').waitFor();
  await captureState(page, 'staff-offline');
});

test('a new chain on the free plan', async ({ openPhone, server }) => {
  const page = await openPhone(await TestApi.createChain(server.url));
  await openMoreEntry(page, 'Staff');
  await page.getByText('It’s only you so far').waitFor();
  await captureState(page, 'staff-empty');
  await goBack(page);

  await openMoreEntry(page, 'Stores');
  await captureState(page, 'stores-free-plan');
  await getButton(page, 'Add store').click();
  await captureState(page, 'stores-upgrade-prompt');
});

test('stores', async ({ openPhone }) => {
  const page = await openPhone(DEMO_LOGINS.admin);
  await openMoreEntry(page, 'Stores');
  await captureState(page, 'stores');

  await getRow(page, 'Market Square').click();
  await captureState(page, 'stores-edit');
});

test('sections', async ({ openPhone }) => {
  const page = await openPhone(DEMO_LOGINS.admin);
  await openMoreEntry(page, 'Sections & discounts');
  await captureState(page, 'sections');

  await getRow(page, 'Dairy').click();
  await captureState(page, 'sections-edit');
  await goBack(page);

  await getButton(page, 'Add section').click();
  await getButton(page, 'Save').click();
  await page.getByText('Fill this in.').waitFor();
  await captureState(page, 'sections-new-invalid');
  await goBack(page);

  await getButton(page, 'Change the order').click();
  await captureState(page, 'sections-order');

  await getButton(page, /^Dairy, position/).click();
  await captureState(page, 'sections-order-position');
});

test('a large chain with long names', async ({ openPhone, server }) => {
  const api = await TestApi.signIn(server.url, DEMO_LOGINS.admin);
  const timezone = 'America/Argentina/Buenos_Aires';
  const storeId = randomUUID();
  await api.write('POST', '/stores', {
    id: storeId,
    name: LONG_NAME,
    timezone,
    removalLeadDays: 14,
  });
  for (let number = 1; number <= 12; number += 1) {
    await api.write('POST', '/stores', { id: randomUUID(), name: `Store ${number}`, timezone });
  }
  await api.write('POST', '/sections', {
    id: randomUUID(),
    name: LONG_NAME,
    discountDays: 10,
    discountPercent: 90,
  });
  const login = {
    email: 'deputy.manager.of.the.north.ring.road.store@northmart.example',
    password: 'manager-password',
  };
  await api.write('POST', '/users', {
    ...login,
    id: randomUUID(),
    displayName: LONG_NAME,
    role: 'manager',
    storeId,
  });

  const managerPage = await openPhone(login);
  await openMoreEntry(managerPage);
  await captureState(managerPage, 'more-long-names');

  const page = await openPhone(DEMO_LOGINS.admin);
  await openMoreEntry(page, 'Stores');
  await captureState(page, 'stores-long-names');
  await goBack(page);

  await openMoreEntry(page, 'Staff');
  await page.getByRole('searchbox').fill('manager');
  await captureState(page, 'staff-long-names');
  await getRow(page, LONG_NAME).click();
  await captureState(page, 'staff-edit-long-names');
  await goBack(page);
  await goBack(page);

  await openMoreEntry(page, 'Sections & discounts');
  await getRow(page, LONG_NAME).scrollIntoViewIfNeeded();
  await captureState(page, 'sections-long-names');
  await getRow(page, LONG_NAME).click();
  await captureState(page, 'sections-edit-long-names');
});
