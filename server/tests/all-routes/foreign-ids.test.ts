import { eq } from 'drizzle-orm';
import { beforeAll, describe, expect, it } from 'vitest';
import { versionCounters } from '../../src/db/schema';
import { getProblem, useTestApp, type ApiResponse, type ChainFixture } from '../support';
import { createPaidChain, FAKE_SERVICES, sendRequest, VALID_REQUESTS } from './valid-requests';

type RowKind = 'store' | 'section' | 'card' | 'user' | 'tag' | 'term';

const testApp = useTestApp(FAKE_SERVICES);
let chain: ChainFixture;
let otherChain: ChainFixture;
let foreignIds: Record<RowKind, string>;

beforeAll(async () => {
  [chain, otherChain] = [await createPaidChain(testApp), await createPaidChain(testApp)];
  const tag = await otherChain.addTag();
  const term = await otherChain.createTerm({ tagIds: [tag.id] });
  await otherChain.worker.changeTerm(term.id, { action: 'remove' });
  const { storeId, section, card, worker } = otherChain;
  foreignIds = {
    store: storeId,
    section: section.id,
    card: card.id,
    user: worker.user.id,
    tag: tag.id,
    term: term.id,
  };
});

async function sendWithFields(
  route: string,
  fields: Record<string, unknown>,
): Promise<ApiResponse> {
  const request = await VALID_REQUESTS[route](chain);
  const location = request.body ? 'body' : 'query';
  return sendRequest(chain.admin, route, {
    ...request,
    [location]: { ...request[location], ...fields },
  });
}

function readOtherChainVersions() {
  return testApp.db
    .select()
    .from(versionCounters)
    .where(eq(versionCounters.chainId, otherChain.chainId))
    .orderBy(versionCounters.scopeId);
}

describe("another chain's id in an admin's request", () => {
  it.each<[string, string, RowKind]>([
    ['POST /users', 'storeId', 'store'],
    ['PATCH /users/{id}', 'storeId', 'store'],
    ['POST /cards', 'sectionId', 'section'],
    ['PATCH /cards/{id}', 'sectionId', 'section'],
    ['POST /terms', 'storeId', 'store'],
    ['POST /terms', 'itemId', 'card'],
    ['POST /tags', 'storeId', 'store'],
  ])('makes %s answer 404 as %s', async (route, field, kind) => {
    expect(getProblem(await sendWithFields(route, { [field]: foreignIds[kind] }))).toEqual([
      404,
      'not_found',
    ]);
  });

  it('makes PUT /sections/order answer 404 among own sections', async () => {
    const sectionIds = [chain.section.id, foreignIds.section];

    expect(getProblem(await sendWithFields('PUT /sections/order', { sectionIds }))).toEqual([
      404,
      'not_found',
    ]);
  });

  it.each<[string, RowKind]>([
    ['POST /users', 'user'],
    ['POST /stores', 'store'],
    ['POST /sections', 'section'],
    ['POST /cards', 'card'],
    ['POST /terms', 'term'],
    ['POST /tags', 'tag'],
  ])('is refused by %s as the id of a new %s, and changes nothing there', async (route, kind) => {
    const versionsBefore = await readOtherChainVersions();

    const response = await sendWithFields(route, { id: foreignIds[kind] });

    expect(getProblem(response)).toEqual([409, 'id_in_use']);
    expect(await readOtherChainVersions()).toEqual(versionsBefore);
  });

  it.each(['POST /terms', 'PATCH /terms/{id}'])('is dropped by %s from tagIds', async (route) => {
    expect((await sendWithFields(route, { tagIds: [foreignIds.tag] })).json().tagIds).toEqual([]);
  });

  it.each([
    'POST /users',
    'POST /stores',
    'POST /sections',
    'POST /cards',
    'PATCH /cards/{id}',
    'PATCH /users/{id}',
  ])('is ignored by %s as chainId', async (route) => {
    const response = await sendWithFields(route, { chainId: otherChain.chainId });

    expect(response.json().chainId).toBe(chain.chainId);
  });

  it.each<[string, RowKind]>([
    ['itemId', 'card'],
    ['sectionId', 'section'],
    ['tagId', 'tag'],
  ])('matches nothing in GET /terms as %s', async (field, kind) => {
    expect(
      (await sendWithFields('GET /terms', { [field]: foreignIds[kind] })).json().terms,
    ).toEqual([]);
  });
});

describe("another store's tag", () => {
  it.each(['POST /terms', 'PATCH /terms/{id}'])('is dropped by %s from tagIds', async (route) => {
    const tag = await chain.addTag({ storeId: (await chain.addStore()).id });

    expect((await sendWithFields(route, { tagIds: [tag.id] })).json().tagIds).toEqual([]);
  });
});

describe("another chain's sync state", () => {
  it('is refused as a cursor', async () => {
    const { cursor } = await otherChain.admin.sync();

    expect(getProblem(await chain.admin.get('/sync', { since: cursor }))).toEqual([
      410,
      'cursor_invalid',
    ]);
  });

  it('is not found as a pending operation', async () => {
    const { clientOpId } = await otherChain.createTerm();

    expect((await chain.worker.sync({ pendingOpId: clientOpId })).pendingOpResultIds).toEqual({});
  });
});
