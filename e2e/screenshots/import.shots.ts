import { captureState } from '../support/capture-state';
import { DEMO_LOGINS, test } from '../support/fixtures';
import { getButton, openMoreEntry, pickCatalog } from '../support/more-menu';
import { holdRequests } from '../support/server-states';

const CATALOG_LINES = [
  'Name;EAN;PLU;Department;Price',
  ...Array.from(
    { length: 1200 },
    (_, index) => `Preserve no. ${index};;${50_000 + index};Preserves;2.10`,
  ),
  'Whole milk 3.5%, 1 L;9520000104016;;;1.20',
  'Greek yogurt 150 g;9520000104078;;;0.80',
  'Apple juice 1 L;4.60703E+12;;Drinks;1.50',
  ';9521234599999;;Drinks;1.50',
  `${'Hand-made orchard fruit selection '.repeat(5)};;70001;Preserves;9.90`,
];

test('import', async ({ openPhone }) => {
  const page = await openPhone(DEMO_LOGINS.admin);
  await openMoreEntry(page, 'Import catalog');
  await captureState(page, 'import');

  await pickCatalog(page, ['Price;Stock', '1.20;14']);
  await page.getByText('No Title column was found').waitFor();
  await captureState(page, 'import-refused');

  const releasePreview = await holdRequests(page, '**/cards/import*');
  await pickCatalog(page, CATALOG_LINES);
  await page.getByText('Checking the file').waitFor();
  await captureState(page, 'import-checking');

  releasePreview();
  await page.getByText('Preview: nothing is saved yet').waitFor();
  await captureState(page, 'import-preview');

  await page.getByText('Skipped rows').evaluate((header) => header.scrollIntoView());
  await captureState(page, 'import-problems');

  const releaseImport = await holdRequests(page, '**/cards/import*');
  await getButton(page, /^Import [\d,]+ items$/).click();
  await captureState(page, 'import-importing');

  releaseImport();
  await page.getByText('Import finished').waitFor();
  await captureState(page, 'import-finished');

  await pickCatalog(page, CATALOG_LINES.slice(0, 4));
  await page.getByText('Nothing to import').waitFor();
  await captureState(page, 'import-unchanged');
});

test('import preview, in Russian', async ({ openPhone }) => {
  const page = await openPhone(DEMO_LOGINS.admin, { locale: 'ru-RU' });
  await openMoreEntry(page, 'Импорт каталога');
  await page.getByText('Какие столбцы читаем').waitFor();
  await captureState(page, 'import-russian');
  await pickCatalog(page, CATALOG_LINES, 'Выгрузка номенклатуры из кассовой системы за январь.csv');
  await page.getByText('пока ничего не сохранено').waitFor();
  await captureState(page, 'import-preview-russian');
});
