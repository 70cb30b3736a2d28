import { addDays } from '@shelfround/domain';
import { TestApi } from '../support/api';
import { captureState } from '../support/capture-state';
import { DEMO_LOGINS, test } from '../support/fixtures';
import {
  openScan,
  pressButton,
  scanCode,
  typeDay,
  typeDigits,
  typeQuantity,
} from '../support/scanning';

const MILK_BARCODE = '9520000104016';
const LONG_TITLE =
  'Молоко питьевое пастеризованное отборное фермерское с массовой долей жира от 3,4 до 4,5 % в стеклянной бутылке, 0,93 литр';

test('term entry', async ({ openPhone, server }) => {
  const { today } = await (await TestApi.signIn(server.url, DEMO_LOGINS.admin)).getSnapshot();
  const page = await openPhone(DEMO_LOGINS.harbourWorker);
  await openScan(page);
  await scanCode(page, MILK_BARCODE);
  await captureState(page, 'term-entry-empty');

  await typeDigits(page, '3102');
  await captureState(page, 'term-entry-impossible');
  await pressButton(page, 'Clear');

  await typeDay(page, addDays(today, 3));
  await pressButton(page, 'Choose tags');
  await page.getByRole('checkbox', { name: 'Promo' }).click();
  await captureState(page, 'term-entry-tags');
  await pressButton(page, 'Done');
  for (let count = 1; count < 8; count += 1) await pressButton(page, 'Increase: Quantity');
  await captureState(page, 'term-entry');

  await pressButton(page, 'Add another');
  await typeDay(page, addDays(today, 16));
  await typeQuantity(page, 24);
  await captureState(page, 'term-entry-rows');

  await page
    .getByRole('checkbox', { name: /^Recount/ })
    .first()
    .click();
  await captureState(page, 'term-entry-recount');
  await pressButton(page, 'Cancel recount');

  await pressButton(page, 'Calculator');
  await page.getByRole('textbox', { name: 'Shelf life' }).fill('36');
  await page.getByRole('radio', { name: 'Hours' }).click();
  await captureState(page, 'term-entry-calculator');
  await pressButton(page, 'Close');

  await pressButton(page, 'Photo');
  await pressButton(page, 'Take photo');
  await page.getByText(/^No date found/).waitFor();
  await captureState(page, 'term-entry-photo-no-date');
  const printedText = `10/08/${Number(today.slice(0, 4)) + 1} 18:15 C22`;
  await page.evaluate((text) => window.shelfroundPreview.textRecognizer.setText(text), printedText);
  await pressButton(page, 'Take photo');
  await page.getByText(/^Tap the date/).waitFor();
  await captureState(page, 'term-entry-photo');
  await pressButton(page, 'Close');

  await pressButton(page, 'Back');
  await captureState(page, 'term-entry-discard');
});

test('term entry in Russian with a long title', async ({ openPhone, server }) => {
  const api = await TestApi.signIn(server.url, DEMO_LOGINS.harbourWorker);
  const title = LONG_TITLE.slice(0, 120);
  const card = await api.createCard({ title, barcode: '4044782317112', section: 'Dairy' });
  const term = await api.createTerm({ itemId: card.id, daysLeft: 2, quantity: 4 });
  const page = await openPhone(DEMO_LOGINS.harbourWorker, { locale: 'ru-RU' });
  await openScan(page);
  await scanCode(page, `(01)0${card.barcode}(17)${term.expiryDate.slice(2).replaceAll('-', '')}`);
  await captureState(page, 'term-entry-barcode-ru');

  await pressButton(page, 'Расчёт');
  await captureState(page, 'term-entry-calculator-ru');
  await pressButton(page, 'Закрыть');

  await pressButton(page, 'Сохранить');
  await page.getByText(/^Сохранено/).waitFor();
  await captureState(page, 'scan-saved-ru');
});

test('term entry for a deleted item', async ({ openPhone, server }) => {
  const api = await TestApi.signIn(server.url, DEMO_LOGINS.harbourManager);
  const card = await api.createCard({ title: 'Baked milk', barcode: '4044782317112' });
  const page = await openPhone(DEMO_LOGINS.harbourWorker);
  await openScan(page);
  await scanCode(page, '4044782317112');
  await api.write('DELETE', `/cards/${card.id}`);
  await page.getByText('This item isn’t in the catalog').waitFor();
  await captureState(page, 'term-entry-deleted-item');
});

test('edit term', async ({ openPhone }) => {
  const page = await openPhone(DEMO_LOGINS.harbourWorker, { locale: 'en-US' });
  await page.getByRole('tab', { name: 'Terms' }).click();
  await page
    .getByRole('button', { name: /\d pcs/ })
    .first()
    .click();
  await page.getByRole('dialog').getByRole('button', { name: /^Edit/ }).click();
  await captureState(page, 'term-edit');

  await pressButton(page, 'Delete term');
  await captureState(page, 'term-edit-delete');
});
