import type { PassThrough } from 'node:stream';
import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { createReport } from '../../src/services/reports/create-report';
import { REPORT_BATCH_SIZE } from '../../src/services/reports/report-query';
import { createChainFixture, TEST_START_TIME, useTestApp, type ChainFixture } from '../support';
import { readReport } from './report-support';

const TERM_COUNT = 2 * REPORT_BATCH_SIZE + 1;
const QUANTITIES = Array.from({ length: TERM_COUNT }, (_, index) => index + 1);

const testApp = useTestApp();

/** The terms share their title, date and time, so only their ids can tell the pages apart. */
async function createTiedTerms(status: 'active' | 'removed'): Promise<ChainFixture> {
  const chain = await createChainFixture(testApp);
  const userId = chain.worker.user.id;
  const [closedBy, closedAt] = status === 'removed' ? [userId, TEST_START_TIME] : [null, null];
  await testApp.db.execute(sql`
    with new_cards as (
      insert into cards (id, chain_id, title, section_id, created_by, version)
      select gen_random_uuid(), ${chain.chainId}, 'Milk', ${chain.section.id}, ${userId}, 1
      from generate_series(1, ${TERM_COUNT})
      returning id
    ), new_terms as (
      insert into terms (id, chain_id, store_id, item_id, expiry_date, quantity, status,
        client_op_id, created_by, created_at, closed_by, closed_at, version)
      select id, ${chain.chainId}, ${chain.storeId}, id, '2027-01-12', row_number() over (),
        ${status}, id, ${userId}, ${TEST_START_TIME}, ${closedBy}, ${closedAt}, 1
      from new_cards
      returning *
    )
    insert into action_logs (chain_id, store_id, user_id, term_id, action, quantity, at)
    select chain_id, store_id, created_by, id, 'create', quantity, created_at from new_terms
  `);
  await testApp.db.execute(sql`analyze`);
  return chain;
}

it.each([
  ['expiring', 'active'],
  ['write_off', 'removed'],
  ['employee', 'active'],
] as const)('writes each row of a multi-page %s report once', async (type, status) => {
  const chain = await createTiedTerms(status);

  const sheets = await readReport(chain.manager, { type, storeId: chain.storeId });

  const quantities = sheets.at(-1)!.map((row) => row.Qty as number);
  expect(quantities.toSorted((left, right) => left - right)).toEqual(QUANTITIES);
});

it('holds no database connection while the client does not read', async () => {
  const chain = await createTiedTerms('active');
  const pool = testApp.db.$client;
  const parameters = { storeId: chain.storeId, from: '2027-01-10', to: '2027-01-17' };

  const workbook = await createReport(testApp.db, chain.manager.user, {
    ...parameters,
    type: 'expiring',
    language: 'en',
  });
  await expect
    .poll(() => (workbook as PassThrough).writableNeedDrain, { timeout: 10_000 })
    .toBe(true);

  await expect.poll(() => pool.totalCount - pool.idleCount, { timeout: 10_000 }).toBe(0);
  workbook.destroy();
});
