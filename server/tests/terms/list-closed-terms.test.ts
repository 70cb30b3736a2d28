import { sql } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { NEWEST_ROW_COUNT, type ClosedTermPage } from '../../src/services/terms/list-closed-terms';
import {
  createChainFixture,
  getProblem,
  getSuccessBody,
  useTestApp,
  type ChainFixture,
} from '../support';

const testApp = useTestApp();
let chain: ChainFixture;

beforeEach(async () => {
  chain = await createChainFixture(testApp);
});

async function createClosedTerm(fields = {}, action = 'remove'): Promise<string> {
  const { id } = await chain.createTerm(fields);
  await chain.worker.changeTerm(id, { action });
  return id;
}

async function getPage(query = {}): Promise<ClosedTermPage> {
  return getSuccessBody(await chain.worker.get('/terms', { storeId: chain.storeId, ...query }));
}

async function listIds(query = {}): Promise<string[]> {
  return (await getPage(query)).terms.map(({ id }) => id);
}

describe('GET /terms', () => {
  it('lists only closed terms, the most recently closed first', async () => {
    const older = await createClosedTerm();
    testApp.advanceTime(1000);
    const newer = await createClosedTerm();
    await chain.createTerm();

    expect(await listIds()).toEqual([newer, older]);
  });

  it('pages through terms that were closed at the same instant', async () => {
    const ids = [await createClosedTerm(), await createClosedTerm(), await createClosedTerm()];

    const first = await getPage({ limit: 2 });
    const second = await getPage({ limit: 2, cursor: first.nextCursor });

    expect([...first.terms, ...second.terms].map(({ id }) => id).sort()).toEqual(ids.sort());
    expect(second.nextCursor).toBeNull();
  });

  it.each(['itemId', 'sectionId', 'tagId', 'status', 'from'] as const)(
    'filters by %s',
    async (name) => {
      const { id: sectionId } = await chain.addSection();
      const { id: itemId } = await chain.addCard({ sectionId });
      const { id: tagId } = await chain.addTag();
      const filters = { itemId, sectionId, tagId, status: 'sold_out', from: '2027-05-01' };
      await createClosedTerm();
      const match = await createClosedTerm(
        { itemId, tagIds: [tagId], expiryDate: '2027-05-01' },
        'sold_out',
      );

      expect(await listIds({ [name]: filters[name] })).toEqual([match]);
    },
  );

  it('includes the expiry date `to`', async () => {
    const match = await createClosedTerm({ expiryDate: '2027-03-01' });
    await createClosedTerm({ expiryDate: '2027-03-02' });

    expect(await listIds({ to: '2027-03-01' })).toEqual([match]);
  });

  it('finds matches that are older than the newest rows', async () => {
    const oldMatch = await createClosedTerm({}, 'sold_out');
    testApp.advanceTime(1000);
    const removedId = await createClosedTerm();
    await testApp.db.execute(sql`
      insert into terms (id, client_op_id, chain_id, store_id, item_id, expiry_date, quantity,
        status, created_by, created_at, closed_by, closed_at, version)
      select gen_random_uuid(), gen_random_uuid(), chain_id, store_id, item_id, expiry_date, quantity,
        status, created_by, created_at, closed_by, closed_at, version
      from terms, generate_series(1, ${NEWEST_ROW_COUNT}) where id = ${removedId}`);
    testApp.advanceTime(1000);
    const newMatch = await createClosedTerm({}, 'sold_out');

    expect(await listIds({ status: 'sold_out' })).toEqual([newMatch, oldMatch]);
  });

  it('refuses a malformed cursor', async () => {
    const response = await chain.worker.get('/terms', { storeId: chain.storeId, cursor: 'x' });

    expect(getProblem(response)).toEqual([400, 'validation_failed']);
  });
});
