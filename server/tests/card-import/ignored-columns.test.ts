import { expect, it } from 'vitest';
import { createChainFixture, useTestApp } from '../support';

const testApp = useTestApp();

it('imports a file that has NUL in the header of an ignored column', async () => {
  const { admin } = await createChainFixture(testApp);

  const response = await admin.upload('/cards/import', 'Title,Price\0\nKefir,2', 'catalog.csv');

  expect(response.json()).toMatchObject({ createdCount: 1, ignoredColumnNames: ['Price'] });
});
