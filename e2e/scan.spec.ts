import sharp from 'sharp';
import { TestApi } from './support/api';
import { DEMO_LOGINS, expect, test } from './support/fixtures';
import { openScan, pressButton, scanCode } from './support/scanning';

const UNKNOWN_BARCODE = '4600000000017';
const MILK = { barcode: '9520000104016', title: 'Whole milk 3.2%, 1 L' };

test('acceptance 3: an unknown barcode opens a blank card, and then Term entry', async ({
  openPhone,
}) => {
  const page = await openPhone(DEMO_LOGINS.harbourWorker);
  await openScan(page);

  await scanCode(page, UNKNOWN_BARCODE);

  await expect(page.getByText(/^New barcode/)).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Barcode' })).toHaveValue(UNKNOWN_BARCODE);
  await expect(page.getByRole('textbox', { name: 'Title' })).toBeEmpty();

  await page.getByRole('textbox', { name: 'Title' }).fill('Baked milk');
  await pressButton(page, 'Save');
  await page.getByRole('heading', { name: 'Add term' }).waitFor();
  await pressButton(page, 'Back');
  // Reopening Scan starts afresh. Otherwise it takes the code for the package still in view.
  await pressButton(page, 'Close');
  await openScan(page);
  await scanCode(page, UNKNOWN_BARCODE);

  await expect(page.getByRole('heading', { name: 'Add term' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Baked milk' })).toBeVisible();
});

test('acceptance 5: a card created in one store opens in another', async ({
  openPhone,
  server,
}) => {
  const harbourPhone = await openPhone(DEMO_LOGINS.harbourWorker);
  await openScan(harbourPhone);
  await scanCode(harbourPhone, UNKNOWN_BARCODE);
  await harbourPhone.getByRole('textbox', { name: 'Title' }).fill('Baked milk');
  await pressButton(harbourPhone, 'Save');
  const api = await TestApi.signIn(server.url, DEMO_LOGINS.marketWorker);
  await expect
    .poll(async () => (await api.getSnapshot()).cards.map(({ barcode }) => barcode))
    .toContain(UNKNOWN_BARCODE);

  const marketPhone = await openPhone(DEMO_LOGINS.marketWorker);
  await openScan(marketPhone);
  await scanCode(marketPhone, UNKNOWN_BARCODE);

  await expect(marketPhone.getByRole('heading', { name: 'Baked milk' })).toBeVisible();
});

test('acceptance 12: without camera permission, Scan explains and takes a typed code', async ({
  openPhone,
}) => {
  const page = await openPhone(DEMO_LOGINS.harbourWorker);
  await page.evaluate(() => window.shelfroundPreview.camera.permission.setStatus('blocked'));

  await openScan(page);

  await expect(page.getByRole('heading', { name: 'Camera access is off' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();

  await pressButton(page, 'Enter manually');
  await page.getByRole('textbox', { name: 'Barcode' }).fill(MILK.barcode);
  await pressButton(page, 'Continue');

  await expect(page.getByRole('heading', { name: MILK.title })).toBeVisible();
});

test('the product lookup prefills a new card', async ({ openPhone }) => {
  const page = await openPhone(DEMO_LOGINS.harbourWorker);
  await openScan(page);

  await scanCode(page, '9521234500018');

  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Goat milk 1 L');
  await expect(page.getByRole('textbox', { name: 'PLU' })).toHaveValue('20101');
});

test('a hardware scanner works on arrival and again after a return to Scan', async ({
  openPhone,
}) => {
  const page = await openPhone(DEMO_LOGINS.harbourWorker);
  await openScan(page);

  for (const { barcode, title } of [MILK, { barcode: '9520000104078', title: 'Greek yogurt' }]) {
    await expect(page.getByLabel('Hardware scanner input')).toBeFocused();
    await page.keyboard.type(`${barcode}\n`);
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await pressButton(page, 'Back');
  }
});

test('a card saves when its photo upload fails, and the photo follows after a restart', async ({
  openPhone,
  server,
}) => {
  const api = await TestApi.signIn(server.url, DEMO_LOGINS.harbourWorker);
  const getCard = async () =>
    (await api.getSnapshot()).cards.find(({ barcode }) => barcode === UNKNOWN_BARCODE);
  const picture = sharp({ create: { width: 64, height: 64, channels: 3, background: 'teal' } });
  const page = await openPhone(DEMO_LOGINS.harbourWorker);
  await page.route('**/media?*', (route) => route.abort());
  await openScan(page);
  await scanCode(page, UNKNOWN_BARCODE);
  await page.getByRole('textbox', { name: 'Title' }).fill('Baked milk');
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Gallery'),
  ]);
  const buffer = await picture.jpeg().toBuffer();
  await fileChooser.setFiles({ name: 'milk.jpg', mimeType: 'image/jpeg', buffer });
  await page.getByRole('button', { name: 'Remove photo' }).waitFor();

  await Promise.all([
    page.waitForEvent('requestfailed', (request) => request.url().includes('/media?')),
    pressButton(page, 'Save'),
  ]);

  await expect.poll(getCard).toMatchObject({ title: 'Baked milk', photoUrl: null });

  const appUrl = page.url();
  await page.goto('about:blank');
  await page.unrouteAll();
  await page.goto(appUrl);

  await expect.poll(getCard).toMatchObject({ photoUrl: expect.stringMatching(/^\/media\//) });
});
