import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createChainFixture, getProblem, useTestApp, type ChainFixture } from '../support';

const DAY_MS = 86_400_000;

const testApp = useTestApp();
let chain: ChainFixture;

beforeEach(async () => {
  chain = await createChainFixture(testApp);
});

function postTag(fields = {}) {
  return chain.admin.post('/tags', {
    id: randomUUID(),
    storeId: chain.storeId,
    name: 'Promo',
    color: 'amber',
    ...fields,
  });
}

describe('POST /tags', () => {
  it('answers 201 with the tag that phones sync', async () => {
    const response = await postTag();

    expect(response.statusCode).toBe(201);
    expect((await chain.worker.sync()).tags).toEqual([response.json()]);
  });

  it('answers 200 with the existing tag for its name in another letter case', async () => {
    const existing = (await postTag()).json();

    const response = await postTag({ name: ' PROMO ', color: 'blue' });

    expect([response.statusCode, response.json()]).toEqual([200, existing]);
  });

  it('creates one tag for concurrent requests with one name', async () => {
    const responses = await Promise.all([postTag(), postTag(), postTag()]);

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 200, 201]);
  });

  it("accepts the name of another store's tag", async () => {
    await postTag({ storeId: (await chain.addStore()).id });

    expect((await postTag()).statusCode).toBe(201);
  });

  it('accepts the name of a deleted tag', async () => {
    await chain.addTag({ name: 'Promo', deletedAt: new Date() });

    expect((await postTag()).statusCode).toBe(201);
  });
});

describe('PATCH /tags/:id', () => {
  it('changes only the given field', async () => {
    const tag = await chain.addTag({ name: 'Promo' });

    const response = await chain.manager.patch(`/tags/${tag.id}`, { color: 'pink' });

    expect(response.json()).toMatchObject({ name: 'Promo', color: 'pink' });
  });

  it("refuses another tag's name", async () => {
    await chain.addTag({ name: 'Promo' });
    const tag = await chain.addTag();

    const response = await chain.manager.patch(`/tags/${tag.id}`, { name: 'promo' });

    expect(getProblem(response)).toEqual([409, 'name_in_use']);
  });

  it('answers 404 for a deleted tag', async () => {
    const tag = await chain.addTag({ deletedAt: new Date() });

    expect(getProblem(await chain.manager.patch(`/tags/${tag.id}`, { name: 'Promo' }))).toEqual([
      404,
      'not_found',
    ]);
  });
});

describe('DELETE /tags/:id', () => {
  async function createOldClosedTerm(tagId: string): Promise<void> {
    const term = await chain.createTerm({ tagIds: [tagId] });
    await chain.worker.changeTerm(term.id, { action: 'sold_out' });
    testApp.advanceTime(30 * DAY_MS);
  }

  it('syncs the tombstone and the terms without the tag', async () => {
    const [tag, keptTag] = [await chain.addTag(), await chain.addTag()];
    await chain.createTerm({ tagIds: [tag.id, keptTag.id] });
    const { cursor } = await chain.worker.sync();

    const response = await chain.manager.delete(`/tags/${tag.id}`);

    expect(await chain.worker.sync({ since: cursor })).toMatchObject({
      terms: [{ tagIds: [keptTag.id] }],
      deleted: { tags: [response.json()] },
    });
  });

  it('removes the tag from terms that were closed long ago', async () => {
    const tag = await chain.addTag();
    await createOldClosedTerm(tag.id);

    await chain.manager.delete(`/tags/${tag.id}`);

    const response = await chain.worker.get('/terms', { storeId: chain.storeId });
    expect(response.json().terms).toMatchObject([{ tagIds: [] }]);
  });

  it('leaves no term that matches the tag as a filter', async () => {
    const tag = await chain.addTag();
    await createOldClosedTerm(tag.id);

    await chain.manager.delete(`/tags/${tag.id}`);

    const response = await chain.worker.get('/terms', { storeId: chain.storeId, tagId: tag.id });
    expect(response.json().terms).toEqual([]);
  });

  it('does not sync terms that were closed long ago', async () => {
    const tag = await chain.addTag();
    await createOldClosedTerm(tag.id);
    const { cursor } = await chain.worker.sync();

    await chain.manager.delete(`/tags/${tag.id}`);

    expect((await chain.worker.sync({ since: cursor })).terms).toEqual([]);
  });

  it('answers a second deletion with the same tombstone', async () => {
    const tag = await chain.addTag();
    const first = await chain.manager.delete(`/tags/${tag.id}`);

    expect((await chain.admin.delete(`/tags/${tag.id}`)).json()).toEqual(first.json());
  });
});

describe('a manager who has been moved to another store', () => {
  async function moveManager() {
    const storeId = (await chain.addStore()).id;
    await chain.admin.patch(`/users/${chain.manager.user.id}`, { storeId });
  }

  it('gets the result of a repeated create', async () => {
    const ids = { clientOpId: randomUUID(), id: randomUUID() };
    const body = { ...ids, storeId: chain.storeId, name: 'Promo', color: 'amber' };
    const tag = (await chain.manager.post('/tags', body)).json();
    await moveManager();

    expect((await chain.manager.post('/tags', body)).json()).toEqual(tag);
  });

  it('gets the result of a repeated change', async () => {
    const { id } = await chain.addTag();
    const body = { clientOpId: randomUUID(), color: 'pink' };
    const tag = (await chain.manager.patch(`/tags/${id}`, body)).json();
    await moveManager();

    expect((await chain.manager.patch(`/tags/${id}`, body)).json()).toEqual(tag);
  });

  it('cannot make a new change', async () => {
    const { id } = await chain.addTag();
    await moveManager();

    const response = await chain.manager.patch(`/tags/${id}`, { color: 'pink' });

    expect(getProblem(response)).toEqual([404, 'not_found']);
  });
});
