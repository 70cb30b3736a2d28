import type {} from '../../dev/preview/preview-platform';
import { captureState } from '../support/capture-state';
import { DEMO_LOGINS, test } from '../support/fixtures';
import { getButton, getRow, goBack, openMoreEntry } from '../support/more-menu';

test('More, by role', async ({ openPhone }) => {
  const logins = {
    admin: DEMO_LOGINS.admin,
    manager: DEMO_LOGINS.harbourManager,
    worker: DEMO_LOGINS.harbourWorker,
  };
  for (const [role, login] of Object.entries(logins)) {
    const page = await openPhone(login);
    await openMoreEntry(page);
    await page.getByText(role === 'admin' ? '6 people' : '149 item cards').waitFor();
    await captureState(page, `more-${role}`);
  }
});

test('settings', async ({ openPhone }) => {
  const page = await openPhone(DEMO_LOGINS.harbourManager);
  await openMoreEntry(page, 'Settings');
  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  await page.getByText('Reminder time').waitFor();
  await captureState(page, 'settings');

  await getRow(page, 'Language').click();
  await captureState(page, 'settings-language');
  await getButton(page, 'Close').click();

  await getRow(page, 'Change password').click();
  await page.getByLabel('Current password').fill('wrong-password');
  await page.getByLabel('New password').fill('another-password');
  await getButton(page, 'Save').click();
  await page.getByText('That isn’t your current password.').waitFor();
  await captureState(page, 'settings-password-wrong');
  await goBack(page);
  await getButton(page, 'Leave').click();

  await getRow(page, 'Removal criteria').click();
  await getButton(page, /^Increase/).click();
  await captureState(page, 'settings-criteria');

  await page.context().setOffline(true);
  await getButton(page, 'Save').click();
  await page.getByText(/^Can’t reach the server/).waitFor();
  await captureState(page, 'settings-criteria-offline');
});

test('settings with notifications denied', async ({ openPhone }) => {
  const page = await openPhone(DEMO_LOGINS.harbourWorker);
  await page.evaluate(() => window.shelfroundPreview.reminders.permission.setStatus('blocked'));
  await openMoreEntry(page, 'Settings');
  await page.getByText('Open settings').waitFor();
  await captureState(page, 'settings-notifications-denied');
});

test('More and its screens, in Russian', async ({ openPhone }) => {
  const page = await openPhone(DEMO_LOGINS.admin, { locale: 'ru-RU' });
  await openMoreEntry(page);
  await page.getByText('6 человек').waitFor();
  await captureState(page, 'more-russian');

  const screens = [
    { name: 'settings', title: 'Настройки', text: 'Оформление' },
    { name: 'staff', title: 'Персонал', text: 'Harbour worker', form: 'Добавить сотрудника' },
    { name: 'stores', title: 'Магазины', text: 'Market Square', form: 'Добавить магазин' },
    { name: 'sections', title: 'Отделы и уценка', text: 'Порядок обхода', form: /Dairy/ },
    { name: 'subscription', title: 'Подписка', text: 'Используется' },
    { name: 'reports', title: 'Отчёты', text: 'Период' },
    { name: 'insights', title: 'Аналитика', text: 'Списано штук по неделям' },
    { name: 'import', title: 'Импорт каталога', text: 'Какие столбцы читаем' },
  ];
  for (const { name, title, text, form } of screens) {
    await openMoreEntry(page, title);
    await page.getByText(text).first().waitFor();
    await captureState(page, `${name}-russian`);
    if (form) {
      await getButton(page, form).click();
      await captureState(page, `${name}-form-russian`);
      await goBack(page);
    }
    await goBack(page);
  }
});
