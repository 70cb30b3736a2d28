import type { Page } from '@playwright/test';
import { readSheet } from 'read-excel-file/node';
import { TestApi } from './support/api';
import { expect, test } from './support/fixtures';
import { getButton, getRow, openMoreEntry, pickCatalog } from './support/more-menu';

const CATALOG_LINES = [
  'Name;EAN;Department',
  'Crème fraîche 200 g;9521234511111;Dairy',
  'Apple juice 1 L;4.60703E+12;Drinks',
  'Tulips;9521234522222;Flowers',
];

test.describe('an owner with an empty catalog', () => {
  let page: Page;

  test.beforeEach(async ({ openPhone, server }) => {
    page = await openPhone(await TestApi.createChain(server.url));
    await openMoreEntry(page, 'Import catalog');
  });

  test('sees a problem row by number and cause', async () => {
    await pickCatalog(page, CATALOG_LINES);

    await expect(page.getByText('Row 3')).toBeVisible();
    await expect(page.getByText('saved as 4.60703E+12')).toBeVisible();
  });

  test('finds the imported items', async () => {
    await pickCatalog(page, CATALOG_LINES);

    await getButton(page, 'Import 2 items').click();
    await getButton(page, 'Done').click();

    await openMoreEntry(page, 'Items');
    await expect(getRow(page, 'Crème fraîche 200 g')).toContainText('Dairy');
    await expect(getRow(page, 'Tulips')).toContainText('Flowers');
  });

  test('has nothing to import from the same file again', async () => {
    await pickCatalog(page, CATALOG_LINES);
    await getButton(page, 'Import 2 items').click();
    await page.getByText('Import finished').waitFor();

    await pickCatalog(page, CATALOG_LINES);

    await expect(page.getByText('Nothing to import')).toBeVisible();
    await expect(page.getByLabel('Unchanged: 2')).toBeVisible();
  });

  test('gets a template with the columns', async () => {
    const download = page.waitForEvent('download');

    await getButton(page, 'Share a template').click();

    const [header] = await readSheet(await (await download).path());
    expect(header).toEqual(expect.arrayContaining(['Title', 'Barcode', 'PLU', 'Section']));
  });
});
