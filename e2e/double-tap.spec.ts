import { openTab } from './support/daily-round';
import { DEMO_LOGINS, expect, test } from './support/fixtures';
import { getButton } from './support/more-menu';
import { openScan, scanCode } from './support/scanning';

const MILK_BARCODE = '9520000104016';

test('a double tap on Undo does not check the row below the toast', async ({ openPhone }) => {
  const page = await openPhone(DEMO_LOGINS.harbourWorker, {
    viewport: { width: 360, height: 640 },
  });
  await openTab(page, 'Today');
  await page.getByRole('checkbox').first().click();

  await getButton(page, 'Undo').dblclick();

  await expect(page.getByText('Undone')).toBeVisible();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(0);
  await expect(page.getByRole('radio', { name: 'Remove · 7' })).toBeVisible();
});

test('a double tap on Scan does not open manual entry', async ({ openPhone }) => {
  const page = await openPhone(DEMO_LOGINS.harbourWorker);

  await getButton(page, 'Scan').dblclick();

  await expect(page.getByText('Point the camera at a barcode')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a double tap on a key types the digit twice', async ({ openPhone }) => {
  const page = await openPhone(DEMO_LOGINS.harbourWorker);
  await openScan(page);
  await scanCode(page, MILK_BARCODE);

  await getButton(page, '2').dblclick();

  await expect(page.getByText(/^22\.\d\d\./)).toBeVisible();
});
