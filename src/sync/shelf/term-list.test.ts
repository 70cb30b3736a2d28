import { addDays } from '@shelfround/domain';
import fc from 'fast-check';
import { createShelfFixture, TODAY } from '../../../dev/testing/shelf-fixture';
import { COUNTER_FILTERS, ShelfIndex } from '.';

function getTermIds(shelf, filter = {}, query = '') {
  const { groups } = shelf.getTermList(filter, query);
  return groups.flatMap(({ terms }) => terms.map(({ term }) => term.id));
}

describe('grouping', () => {
  it('groups terms by urgency', () => {
    const { shelf, dairy, addCard, addTerm } = createShelfFixture();
    for (const daysLeft of [8, 7, 0]) addTerm({ daysLeft });
    addTerm({ daysLeft: 3, card: addCard({ sectionId: dairy.id }) });

    const groups = shelf.getTermList({}).groups.map(({ key, terms }) => [key, terms[0].daysLeft]);

    expect(groups).toEqual([
      ['toRemove', 0],
      ['discount', 3],
      ['expiringSoon', 7],
      ['later', 8],
    ]);
  });

  it('sorts a group by date, then by title in any letter case', () => {
    const { shelf, addCard, addTerm } = createShelfFixture();
    const third = addTerm({ daysLeft: 21, card: addCard({ title: 'Apple' }) });
    const second = addTerm({ daysLeft: 20, card: addCard({ title: 'Cherry' }) });
    const first = addTerm({ daysLeft: 20, card: addCard({ title: 'banana' }) });

    expect(getTermIds(shelf)).toEqual([first.id, second.id, third.id]);
  });

  it('totals the open terms and their pieces', () => {
    const { shelf, addTerm } = createShelfFixture();
    addTerm({ quantity: 4, daysLeft: 0 });
    addTerm({ quantity: 5 });
    addTerm({ quantity: 100, status: 'removed' });

    expect(shelf.getTermList({})).toMatchObject({ termCount: 2, pieceCount: 9 });
  });
});

describe('filters', () => {
  it('requires every condition', () => {
    const { shelf, dairy, addCard, addTerm } = createShelfFixture();
    const card = addCard({ sectionId: dairy.id });
    const expected = addTerm({ card, daysLeft: 1, tagIds: ['promo'] });
    addTerm({ card, daysLeft: 2 });
    addTerm({ card, daysLeft: 9, tagIds: ['promo'] });
    addTerm({ daysLeft: 1, tagIds: ['promo'] });

    const filter = { sectionId: dairy.id, status: 'discount', tagId: 'promo' };

    expect(getTermIds(shelf, filter)).toEqual([expected.id]);
  });

  it('includes both bounds of a date range', () => {
    const { shelf, addTerm } = createShelfFixture();
    const terms = [6, 7, 8, 9].map((daysLeft) => addTerm({ daysLeft }));

    const period = { from: addDays(TODAY, 7), to: addDays(TODAY, 8) };

    expect(getTermIds(shelf, { period })).toEqual([terms[1].id, terms[2].id]);
  });

  it('finds cached closed terms by status', () => {
    const { shelf, addTerm } = createShelfFixture();
    const [, removed] = ['active', 'removed', 'sold_out'].map((status) => addTerm({ status }));

    expect(shelf.getClosedTerms({ status: 'removed' })).toMatchObject([{ term: removed }]);
  });
});

describe('search', () => {
  it.each([
    ['молоко', { title: 'Молоко' }],
    ['creme', { title: 'Crème' }],
    ['milk whole', { title: 'Whole milk' }],
    ['0042', { plu: '0042' }],
    ['4600000000017', { barcode: '4600000000017' }],
  ])('finds "%s" in %j', (query, fields) => {
    const { shelf, addCard, addTerm } = createShelfFixture();
    const term = addTerm({ card: addCard(fields) });
    addTerm({ card: addCard({ title: 'Oat milk' }) });

    expect(getTermIds(shelf, {}, query)).toEqual([term.id]);
  });

  it('follows a renamed card', () => {
    const { shelf, data, addCard, addTerm } = createShelfFixture();
    const card = addCard({ title: 'Milk' });
    const term = addTerm({ card });

    data.saveRows('cards', [{ ...card, title: 'Kefir' }]);

    expect(getTermIds(shelf, {}, 'kefir')).toEqual([term.id]);
  });
});

describe('changes', () => {
  it('lists a term once its card arrives', () => {
    const { shelf, addCard, addTerm } = createShelfFixture();
    const term = addTerm({ card: { id: 'late-card' } });
    expect(getTermIds(shelf)).toEqual([]);

    addCard({ id: 'late-card' });

    expect(getTermIds(shelf)).toEqual([term.id]);
  });

  it('forgets the previous store after a reset', () => {
    const { shelf, data, addTerm } = createShelfFixture();
    const term = addTerm();

    data.resetTerms([{ ...term, id: 'other-store-term' }]);

    expect(getTermIds(shelf)).toEqual(['other-store-term']);
  });

  it('gives the same results after any changes as a new index does', () => {
    const change = fc.record({
      termIndex: fc.nat(7),
      cardIndex: fc.nat(2),
      daysLeft: fc.integer({ min: -2, max: 9 }),
      action: fc.constantFrom('active', 'active', 'removed', 'delete', 'rename'),
    });
    const property = fc.property(fc.array(change, { maxLength: 40 }), (changes) => {
      const { shelf, data, dairy, addCard, addTerm } = createShelfFixture();
      const cards = [addCard(), addCard(), addCard({ sectionId: dairy.id })];
      for (const { termIndex, cardIndex, daysLeft, action } of changes) {
        const [id, card] = [`term-${termIndex}`, cards[cardIndex]];
        if (action === 'delete') data.deleteRow('terms', id);
        else if (action === 'rename') data.saveRows('cards', [{ ...card, title: `${daysLeft}` }]);
        else addTerm({ id, card, daysLeft, status: action });
      }

      const getResults = (index) => [
        index.getTermList({}),
        index.getRound(),
        index.getOpenTermsOfCard(cards[0].id),
      ];
      expect(getResults(shelf)).toEqual(getResults(new ShelfIndex(data, TODAY, () => () => {})));
    });

    fc.assert(property, { seed: 1, numRuns: 60 });
  });

  it('gives the same results after new rules and dates as a new index does', () => {
    const rules = fc.record({
      discountDays: fc.nat(9),
      removalLeadDays: fc.nat(4),
      dayOffset: fc.integer({ min: -1, max: 3 }),
    });
    const property = fc.property(fc.array(rules, { maxLength: 5 }), (ruleChanges) => {
      const { shelf, data, dairy, addCard, addTerm } = createShelfFixture();
      const cards = [addCard({ title: 'Bread' }), addCard({ title: 'Milk', sectionId: dairy.id })];
      for (let daysLeft = -1; daysLeft <= 10; daysLeft += 1) {
        for (const card of cards) addTerm({ card, daysLeft });
      }
      addTerm({ daysLeft: 0, status: 'removed', closedAt: `${TODAY}T07:00:00.000Z` });

      for (const { discountDays, removalLeadDays, dayOffset } of ruleChanges) {
        data.saveRows('sections', [{ ...dairy, discountDays }]);
        data.saveRows('stores', [{ ...data.store, removalLeadDays }]);
        shelf.setToday(addDays(TODAY, dayOffset));
      }

      const getResults = (index) => [
        index.getTermList({}),
        index.getRound(),
        index.getRemovalList(),
        index.getOpenTermsOfCard(cards[1].id),
      ];
      const newIndex = new ShelfIndex(data, shelf.today, () => () => {});
      expect(getResults(shelf)).toEqual(getResults(newIndex));
    });

    fc.assert(property, { seed: 1, numRuns: 40 });
  });
});

describe("Home's counters", () => {
  function createStockedShelf() {
    const { shelf, dairy, addCard, addTerm } = createShelfFixture();
    const card = addCard({ sectionId: dairy.id });
    for (const daysLeft of [-1, 0, 1, 2, 3, 4, 7, 8]) addTerm({ card, daysLeft });
    return shelf;
  }

  it('counts by days left and status', () => {
    expect(createStockedShelf().getCounters()).toEqual({
      expiredCount: 1,
      toRemoveCount: 2,
      discountCount: 3,
      expiringSoonCount: 6,
    });
  });

  it.each(Object.keys(COUNTER_FILTERS))('makes %s equal the rows of its list', (name) => {
    const shelf = createStockedShelf();

    expect(getTermIds(shelf, COUNTER_FILTERS[name])).toHaveLength(shelf.getCounters()[name]);
  });

  it('counts the terms of today and each of the next 7 days', () => {
    const termCounts = createStockedShelf()
      .getDayCounts()
      .map(({ termCount }) => termCount);

    expect(termCounts).toEqual([1, 1, 1, 1, 1, 0, 0, 1]);
  });
});

it('lists a new term for a filter object that was used before the change', () => {
  const { shelf, addTerm } = createShelfFixture();
  const filter = { period: 'expiringSoon' };
  getTermIds(shelf, filter);

  const term = addTerm({ daysLeft: 3 });

  expect(getTermIds(shelf, filter)).toEqual([term.id]);
});
