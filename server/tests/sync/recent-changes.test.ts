import { addDays } from '@shelfround/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { MAX_RECENT_ROW_COUNT } from '../../src/services/sync/read-head';
import { createChainFixture, TEST_TODAY, useTestApp, type ChainFixture } from '../support';

const testApp = useTestApp();
let chain: ChainFixture;
let since: string;

beforeEach(async () => {
  chain = await createChainFixture(testApp);
  since = (await chain.worker.sync()).cursor;
});

describe('a phone that was up to date', () => {
  it.each([0, 1, MAX_RECENT_ROW_COUNT, MAX_RECENT_ROW_COUNT + 1, MAX_RECENT_ROW_COUNT + 2])(
    'receives %i new terms in order, and only once',
    async (termCount) => {
      const terms = [];
      while (terms.length < termCount) {
        terms.push(await chain.createTerm({ expiryDate: addDays(TEST_TODAY, terms.length) }));
      }

      const page = await chain.worker.sync({ since });

      expect(page.terms).toEqual(terms);
      expect((await chain.worker.sync({ since: page.cursor })).terms).toEqual([]);
    },
  );

  it.each([MAX_RECENT_ROW_COUNT, MAX_RECENT_ROW_COUNT + 2])(
    'receives %i new cards in order, and only once',
    async (cardCount) => {
      const ids = [];
      while (ids.length < cardCount) ids.push((await chain.addCard()).id);

      const page = await chain.worker.sync({ since });

      expect(page.cards.map(({ id }) => id)).toEqual(ids);
      expect((await chain.worker.sync({ since: page.cursor })).cards).toEqual([]);
    },
  );

  it.each([
    ['sections', () => chain.addSection()],
    ['stores', () => chain.addStore()],
    ['users', () => chain.addUser('worker')],
  ] as const)('receives a change to %s together with a card', async (tableName, addRow) => {
    const { cursor } = await chain.admin.sync();
    await addRow();
    await chain.addCard();

    const page = await chain.admin.sync({ since: cursor });

    expect([page[tableName].length, page.cards.length]).toEqual([1, 1]);
  });

  it('receives a new tag together with a term', async () => {
    const { id } = await chain.addTag();
    const term = await chain.createTerm();

    expect(await chain.worker.sync({ since })).toMatchObject({ tags: [{ id }], terms: [term] });
  });

  it('receives a new card together with a term', async () => {
    const { id } = await chain.addCard();
    const term = await chain.createTerm();

    expect(await chain.worker.sync({ since })).toMatchObject({ cards: [{ id }], terms: [term] });
  });
});
