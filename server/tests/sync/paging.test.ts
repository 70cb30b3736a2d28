import { gunzipSync } from 'node:zlib';
import { beforeEach, describe, expect, it } from 'vitest';
import { runTransaction } from '../../src/db/database';
import type { SyncPage } from '../../src/schemas/entities';
import { SYNC_PAGE_SIZE } from '../../src/services/sync/read-sync-page';
import { writeVersioned } from '../../src/services/versions';
import { createChainFixture, useTestApp, type ChainFixture } from '../support';

const testApp = useTestApp();
let chain: ChainFixture;

beforeEach(async () => {
  chain = await createChainFixture(testApp);
});

/** Inserts `rowCount` terms that share one version, as a recomputation leaves them. */
async function insertTerms(rowCount: number, closedAt: string | null = null): Promise<void> {
  const { chainId, storeId, card, worker } = chain;
  await runTransaction(testApp.db, (tx) =>
    writeVersioned(tx, { type: 'store', id: storeId }, (version) =>
      tx.$client.query(
        `insert into terms (id, chain_id, store_id, item_id, expiry_date, quantity, status,
           client_op_id, created_by, created_at, closed_by, closed_at, version)
         select gen_random_uuid(), $1, $2, $3, date '2027-01-01' + day_index, 1, $4,
           gen_random_uuid(), $5, now(), $6, $7, $8
         from generate_series(1, $9) as day_index`,
        [
          chainId,
          storeId,
          card.id,
          closedAt ? 'removed' : 'active',
          worker.user.id,
          closedAt && worker.user.id,
          closedAt,
          version,
          rowCount,
        ],
      ),
    ),
  );
}

async function readPages(since?: string): Promise<SyncPage[]> {
  const page = await chain.worker.sync({ since });
  return page.hasMore ? [page, ...(await readPages(page.cursor))] : [page];
}

function listTermIds(pages: SyncPage[]): string[] {
  return pages.flatMap(({ terms }) => terms.map(({ id }) => id));
}

describe('a paged sync', () => {
  it('delivers each open and recently closed term once, and no older one', async () => {
    await insertTerms(2500, '2026-12-01T00:00:00Z');
    await insertTerms(2500, '2027-01-09T00:00:00Z');
    await insertTerms(2500);

    const termIds = listTermIds(await readPages());

    expect([termIds.length, new Set(termIds).size]).toEqual([5000, 5000]);
  });

  it('splits the rows of one version into bounded pages', async () => {
    const { cursor } = await chain.worker.sync();
    await insertTerms(2 * SYNC_PAGE_SIZE + 1);

    const pages = await readPages(cursor);

    expect(pages.map(({ terms }) => terms.length)).toEqual([SYNC_PAGE_SIZE, SYNC_PAGE_SIZE, 1]);
  });

  it('counts the remaining rows down', async () => {
    const { cursor } = await chain.worker.sync();
    await insertTerms(4500);

    expect((await readPages(cursor)).map((page) => page.remainingRowCount)).toEqual([2500, 500, 0]);
  });

  it('delivers the changes to rows of an earlier page', async () => {
    await insertTerms(2500);
    const firstPage = await chain.worker.sync();
    const [removed, deleted] = firstPage.terms;
    await chain.manager.changeTerm(removed.id, {
      action: 'remove',
      occurredAt: '2026-01-01T00:00:00Z',
    });
    await chain.manager.delete(`/terms/${deleted.id}`);

    const [lastPage] = await readPages(firstPage.cursor);

    expect(lastPage.terms).toContainEqual(
      expect.objectContaining({ id: removed.id, status: 'removed' }),
    );
    expect(lastPage.deleted.terms).toMatchObject([{ id: deleted.id }]);
  });

  it('delivers a card created between pages no later than its term', async () => {
    await insertTerms(2500);
    const { cursor } = await chain.worker.sync();
    const card = await chain.addCard();
    await chain.createTerm({ itemId: card.id });

    expect((await chain.worker.sync({ since: cursor })).cards).toMatchObject([{ id: card.id }]);
  });

  it('is compressed', async () => {
    await insertTerms(100);

    const response = await chain.worker.inject({
      url: '/sync',
      headers: { 'accept-encoding': 'br, gzip' },
    });

    expect(JSON.parse(gunzipSync(response.rawPayload).toString()).terms).toHaveLength(100);
  });
});
