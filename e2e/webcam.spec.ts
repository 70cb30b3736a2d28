import { addDays } from '@shelfround/domain';
import { TestApi } from './support/api';
import { test } from './support/fake-webcam';
import { DEMO_LOGINS, expect } from './support/fixtures';
import { openScan, pressButton } from './support/scanning';

const BARCODE = '4044782317112';

test('the camera reads an EAN-13', async ({ openPhone, showToWebcam }) => {
  await showToWebcam({ bcid: 'ean13', text: '9520000104016' });
  const page = await openPhone(DEMO_LOGINS.harbourWorker);

  await openScan(page);

  await expect(page.getByRole('heading', { name: 'Whole milk 3.2%, 1 L' })).toBeVisible();
});

test('a GS1 DataMatrix with a date saves with one tap', async ({
  openPhone,
  server,
  showToWebcam,
}) => {
  const api = await TestApi.signIn(server.url, DEMO_LOGINS.harbourWorker);
  const card = await api.createCard({ title: 'Baked milk', barcode: BARCODE });
  const expiryDate = addDays((await api.getSnapshot()).today, 45);
  const yymmdd = expiryDate.slice(2).replaceAll('-', '');
  await showToWebcam({ bcid: 'gs1datamatrix', text: `(01)0${BARCODE}(10)A17(17)${yymmdd}` });
  const page = await openPhone(DEMO_LOGINS.harbourWorker);
  await openScan(page);
  await expect(page.getByText('Read from the barcode')).toBeVisible();

  await pressButton(page, 'Save');

  await expect
    .poll(async () => (await api.getSnapshot()).terms.filter(({ itemId }) => itemId === card.id))
    .toMatchObject([{ expiryDate, quantity: 1 }]);
});
