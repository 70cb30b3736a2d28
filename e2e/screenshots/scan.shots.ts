import { addDays } from '@shelfround/domain';
import { TestApi } from '../support/api';
import { captureState } from '../support/capture-state';
import { test } from '../support/fake-webcam';
import { DEMO_LOGINS } from '../support/fixtures';
import { openScan, pressButton, scanCode, typeDay, typeQuantity } from '../support/scanning';

const MILK_BARCODE = '9520000104016';

test('scan with a camera', async ({ openPhone, server, showToWebcam }) => {
  // A label that identifies no item, so that the scanner stays open.
  await showToWebcam({ bcid: 'code128', text: 'www.a.example' });
  const { today } = await (await TestApi.signIn(server.url, DEMO_LOGINS.admin)).getSnapshot();
  const page = await openPhone(DEMO_LOGINS.harbourWorker);
  await openScan(page);
  await page.waitForFunction(() => document.querySelector('video')?.currentTime);
  await captureState(page, 'scan');

  await scanCode(page, MILK_BARCODE);
  await typeDay(page, addDays(today, 18));
  await typeQuantity(page, 6);
  await pressButton(page, 'Save');
  await page.waitForFunction(() => document.querySelector('video')?.currentTime);
  await captureState(page, 'scan-saved');

  await page.clock.setFixedTime(new Date());
  await page.context().setOffline(true);
  await pressButton(page, 'Turn the torch on');
  await scanCode(page, '9520000104078');
  await pressButton(page, 'Back');
  await scanCode(page, '9520000104078');
  await page.getByRole('button', { name: 'Scan this item again' }).waitFor();
  await captureState(page, 'scan-repeat-offline');

  await pressButton(page, 'Enter manually');
  await page.getByRole('textbox', { name: 'Barcode' }).fill('www.example.com');
  await pressButton(page, 'Continue');
  await captureState(page, 'scan-manual-invalid');
});

test('scan without a camera', async ({ openPhone }) => {
  const page = await openPhone(DEMO_LOGINS.harbourWorker);
  for (const status of ['requestable', 'blocked', 'unavailable'] as const) {
    await page.evaluate((value) => {
      window.shelfroundPreview.camera.permission.setStatus(value);
    }, status);
    await openScan(page);
    await captureState(page, `scan-permission-${status}`);
    await pressButton(page, 'Close');
  }

  await page.evaluate(() => {
    window.shelfroundPreview.camera.permission.setStatus('granted');
    window.shelfroundPreview.camera.setError('camera_failed');
  });
  await openScan(page);
  await captureState(page, 'scan-camera-failed');

  await pressButton(page, 'Find item');
  await page.getByRole('searchbox').fill('milk');
  await captureState(page, 'scan-find-item');
  await page.getByRole('searchbox').fill('Cinnamon knot');
  await captureState(page, 'scan-find-item-no-match');
});

test('item card', async ({ openPhone, server, showToWebcam }) => {
  await showToWebcam(null);
  const api = await TestApi.signIn(server.url, DEMO_LOGINS.admin);
  await api.createCard({ title: 'Smoked brisket', barcode: '2702148210869', plu: '2148' });
  const page = await openPhone(DEMO_LOGINS.harbourWorker);
  await openScan(page);

  await scanCode(page, '9521234500018');
  await page.getByText(/^Filled in from/).waitFor();
  await captureState(page, 'card-lookup');
  await pressButton(page, 'Back');

  await scanCode(page, '2702148200006');
  await captureState(page, 'scan-scale-label');
  await pressButton(page, 'No, it’s a new item');
  await page.getByText(/^New barcode/).waitFor();
  await captureState(page, 'card-blank');

  await page.getByRole('switch', { name: 'Sold by weight' }).click();
  await page.getByRole('textbox', { name: 'Shelf life' }).fill('0');
  await pressButton(page, 'Save');
  await captureState(page, 'card-invalid');
  await page.getByRole('textbox', { name: 'Title' }).fill('Smoked turkey');
  await page.getByRole('textbox', { name: 'Shelf life' }).fill('5');
  await page.getByRole('radio', { name: 'Days' }).click();
  await captureState(page, 'card-sold-by-weight');

  await pressButton(page, /^Section/);
  await captureState(page, 'card-section');
  await page.getByRole('radio', { name: /^Dairy/ }).click();

  await pressButton(page, 'Camera');
  await captureState(page, 'card-camera');
  await pressButton(page, 'Take photo');

  await page.getByRole('textbox', { name: 'Barcode' }).fill(MILK_BARCODE);
  await pressButton(page, 'Save');
  await captureState(page, 'card-duplicate');
});

test('scan and item card in Russian', async ({ openPhone, showToWebcam }) => {
  await showToWebcam(null);
  const page = await openPhone(DEMO_LOGINS.harbourWorker, { locale: 'ru-RU' });
  await page.evaluate(() => window.shelfroundPreview.camera.permission.setStatus('requestable'));
  await openScan(page);
  await captureState(page, 'scan-permission-ru');

  await pressButton(page, 'Продолжить');
  await scanCode(page, '2702148200006');
  await page.getByRole('switch').click();
  await captureState(page, 'card-ru');
});
