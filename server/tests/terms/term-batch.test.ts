import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createChainFixture, getProblem, useTestApp, type ChainFixture } from '../support';

const testApp = useTestApp();
let chain: ChainFixture;

beforeEach(async () => {
  chain = await createChainFixture(testApp);
});

function buildCreate(fields = {}) {
  return { ...chain.buildTermBody(fields), action: 'create' };
}

function buildChange(id: string, fields: object) {
  return { clientOpId: randomUUID(), id, ...fields };
}

function sendBatch(operations: object[]) {
  return chain.worker.post('/terms/batch', { operations });
}

async function listQuantities() {
  return (await chain.worker.sync()).terms.map(({ quantity }) => quantity);
}

describe('POST /terms/batch', () => {
  it('answers with the result of each operation, in order', async () => {
    const { id } = await chain.createTerm({ quantity: 1 });

    const response = await sendBatch([
      buildCreate({ quantity: 2 }),
      buildChange(id, { action: 'edit', quantity: 9 }),
      buildChange(id, { action: 'discount_applied', discountPercent: 30 }),
      buildChange(id, { action: 'remove', quantity: 7 }),
    ]);

    expect(response.json().terms).toMatchObject([
      { id, quantity: 3 },
      { id, quantity: 9 },
      { id, discountPercent: 30 },
      { id, quantity: 7, status: 'removed' },
    ]);
  });

  it('deletes a term', async () => {
    const { id } = await chain.createTerm();

    await sendBatch([buildChange(id, { action: 'delete' })]);

    expect(await listQuantities()).toEqual([]);
  });

  it('applies each operation once when the batch is sent twice at the same time', async () => {
    const operations = [1, 2, 4].map((quantity) => buildCreate({ quantity }));

    await Promise.all([sendBatch(operations), sendBatch(operations)]);

    expect(await listQuantities()).toEqual([7]);
  });

  it('recognizes an operation that was sent alone before', async () => {
    const operation = buildCreate({ quantity: 1 });
    await chain.worker.post('/terms', operation);

    await sendBatch([operation, buildCreate({ quantity: 2 })]);

    expect(await listQuantities()).toEqual([3]);
  });

  it("applies nothing from an operation in another chain's store onwards", async () => {
    const otherChain = await createChainFixture(testApp);

    await sendBatch([
      buildCreate({ quantity: 1 }),
      { ...otherChain.buildTermBody(), action: 'create' },
      buildCreate({ quantity: 4 }),
    ]);

    expect(await listQuantities()).toEqual([1]);
    expect((await otherChain.worker.sync()).terms).toEqual([]);
  });

  it('answers with the problem of a refused first operation', async () => {
    const response = await sendBatch([buildCreate({ itemId: randomUUID() }), buildCreate()]);

    expect(getProblem(response)).toEqual([404, 'not_found']);
  });

  it('applies nothing when an operation is malformed', async () => {
    const response = await sendBatch([buildCreate(), buildCreate({ expiryDate: '2027-02-30' })]);

    expect(getProblem(response)).toEqual([400, 'validation_failed']);
    expect(await listQuantities()).toEqual([]);
  });
});
