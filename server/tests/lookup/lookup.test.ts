import { getBarcodeKey } from '@shelfround/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { referenceProducts } from '../../src/db/schema';
import { createChainFixture, getProblem, useTestApp, type ChainFixture } from '../support';

const testApp = useTestApp();
let chain: ChainFixture;

beforeEach(async () => {
  chain = await createChainFixture(testApp);
});

describe('GET /lookup/:barcode', () => {
  it.each([
    ['050000463916', '0050000463916'],
    ['A/B?C#1', 'A/B?C#1'],
  ])('finds the reference product %s by the barcode %s', async (storedBarcode, barcode) => {
    const product = { title: 'Oat drink', plu: '42', photoUrl: null };
    await testApp.db
      .insert(referenceProducts)
      .values({ ...product, barcodeKey: getBarcodeKey(storedBarcode) });

    expect((await chain.worker.get(`/lookup/${encodeURIComponent(barcode)}`)).json()).toEqual(
      product,
    );
  });

  it("answers 404 for a barcode that only another chain's card has", async () => {
    await (await createChainFixture(testApp)).addCard({ barcode: '4600000000017' });

    expect(getProblem(await chain.worker.get('/lookup/4600000000017'))).toEqual([404, 'not_found']);
  });
});
