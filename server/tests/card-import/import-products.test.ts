import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, it, onTestFinished } from 'vitest';
import { importReferenceProducts } from '../../src/services/reference-products/import-reference-products';
import { createChainFixture, useTestApp } from '../support';

const testApp = useTestApp();

const importText = (text: string) => importReferenceProducts(testApp.db, Buffer.from(text));

async function lookUpBarcode(barcode: string) {
  const { worker } = await createChainFixture(testApp);
  return worker.get(`/lookup/${barcode}`);
}

it('makes a product of a public export available under any form of its barcode', async () => {
  await importText('code\tproduct_name\n0050000463916\tCreamer');

  expect((await lookUpBarcode('050000463916')).json()).toMatchObject({ title: 'Creamer' });
});

it('updates a known product, and keeps its PLU when the cell is empty', async () => {
  await importText('Title,Barcode,PLU\nTea,111,42');

  await importText('Title,Barcode,PLU\nGreen tea,111,');

  expect((await lookUpBarcode('111')).json()).toMatchObject({ title: 'Green tea', plu: '42' });
});

it("does not put a chain's imported cards into the lookup", async () => {
  const { admin } = await createChainFixture(testApp);

  await admin.upload('/cards/import', 'Title,Barcode\nHouse salad,222', 'catalog.csv');

  expect((await lookUpBarcode('222')).statusCode).toBe(404);
});

it('prints each skipped row and the totals when run as a command', async () => {
  const directory = await mkdtemp(join(tmpdir(), 'shelfround-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const filePath = join(directory, 'products.csv');
  await writeFile(filePath, 'Title,Barcode\nCoffee,333\nLoose apples,');

  const { stdout } = await promisify(execFile)(
    'npm',
    ['run', '--silent', 'import-products', '--', filePath],
    {
      env: { ...process.env, DATABASE_URL: testApp.database.url },
    },
  );

  expect(stdout).toBe(
    'Row 3 skipped, barcode_missing: Loose apples\nProducts imported: 1. Rows skipped: 1.\n',
  );
});
