import { createShelfFixture, TODAY } from '../../../dev/testing/shelf-fixture';

const THIS_MORNING = `${TODAY}T07:00:00.000Z`;

function createDairyFixture() {
  const fixture = createShelfFixture();
  const card = fixture.addCard({ sectionId: fixture.dairy.id });
  return { ...fixture, card };
}

describe('the removal list', () => {
  it('follows the floor order of the sections', () => {
    const { shelf, data, dairy, card, addTerm } = createDairyFixture();
    addTerm({ card, daysLeft: -5 });
    addTerm({ daysLeft: 0 });

    data.saveRows('sections', [{ ...dairy, sortOrder: 99 }]);

    expect(shelf.getRemovalList().map(({ key }) => key.name)).toEqual(['Bakery', 'Dairy']);
  });

  it("follows the store's removal criteria", () => {
    const { shelf, data, addTerm } = createShelfFixture();
    const term = addTerm({ daysLeft: 2 });

    data.saveRows('stores', [{ ...data.store, removalLeadDays: 2 }]);

    expect(shelf.getRemovalList()).toMatchObject([{ terms: [{ term }] }]);
  });

  it('keeps a term whose section was deleted', () => {
    const { shelf, data, bakery, addTerm } = createShelfFixture();
    const term = addTerm({ daysLeft: 0 });

    data.deleteRow('sections', bakery.id);

    expect(shelf.getRemovalList()).toMatchObject([{ key: undefined, terms: [{ term }] }]);
  });
});

describe('the discount list', () => {
  it('separates the terms that need a price tag', () => {
    const { shelf, card, addTerm } = createDairyFixture();
    const tagged = addTerm({
      card,
      daysLeft: 1,
      discountAppliedAt: THIS_MORNING,
      discountPercent: 30,
    });
    const untagged = addTerm({ card, daysLeft: 2 });

    expect(shelf.getDiscountList()).toMatchObject({
      needsPriceTag: [{ term: untagged }],
      hasPriceTag: [{ term: tagged }],
    });
  });

  it("asks for a new price tag when the section's percent changes", () => {
    const { shelf, data, dairy, card, addTerm } = createDairyFixture();
    addTerm({ card, daysLeft: 1, discountAppliedAt: THIS_MORNING, discountPercent: 30 });

    data.saveRows('sections', [{ ...dairy, discountPercent: 50 }]);

    expect(shelf.getDiscountList().needsPriceTag).toHaveLength(1);
  });
});

describe("today's round", () => {
  it.each([
    ['removed', { daysLeft: 0, status: 'removed' }],
    ['sold out in place of a price tag', { daysLeft: 2, status: 'sold_out' }],
    ['given a price tag', { daysLeft: 2, discountAppliedAt: THIS_MORNING, discountPercent: 30 }],
  ])('counts a term that was %s as done', (_description, fields) => {
    const { shelf, card, addTerm } = createDairyFixture();
    addTerm({ card, ...fields });

    expect(shelf.getRound()).toMatchObject({ remainingCount: 0, doneCount: 1 });
  });

  it('ignores a closed term that was not a task', () => {
    const { shelf, addTerm } = createShelfFixture();
    addTerm({ daysLeft: 30, status: 'sold_out' });

    expect(shelf.getRound().taskCount).toBe(0);
  });

  it.each([
    ['Pacific/Kiritimati', '2027-01-09T09:59:59.999Z', '2027-01-09T10:00:00.000Z'],
    ['Asia/Kathmandu', '2027-01-09T18:14:59.999Z', '2027-01-09T18:15:00.000Z'],
    ['America/Los_Angeles', '2027-01-10T07:59:59.999Z', '2027-01-10T08:00:00.000Z'],
  ])('starts at midnight in %s', (timezone, beforeMidnight, atMidnight) => {
    const { shelf, addTerm } = createShelfFixture({ timezone });
    addTerm({ daysLeft: 0, status: 'removed', closedAt: beforeMidnight });
    addTerm({ daysLeft: 0, status: 'removed', closedAt: atMidnight });

    expect(shelf.getRound().doneCount).toBe(1);
  });
});

describe('the calendar', () => {
  it('moves terms to the new day with no change of data', () => {
    const { shelf, card, addTerm } = createDairyFixture();
    for (const daysLeft of [0, 1, 4, 8]) addTerm({ card, daysLeft });

    shelf.setToday('2027-01-11');

    expect(shelf.getCounters()).toEqual({
      expiredCount: 1,
      toRemoveCount: 2,
      discountCount: 1,
      expiringSoonCount: 3,
    });
  });

  it('starts a new round on the new day', () => {
    const { shelf, addTerm } = createShelfFixture();
    addTerm({ daysLeft: 0, status: 'removed' });

    shelf.setToday('2027-01-11');

    expect(shelf.getRound().doneCount).toBe(0);
  });

  it('notifies subscribers only when the day differs', () => {
    const { shelf } = createShelfFixture();
    const listener = jest.fn();
    shelf.subscribe(listener);

    shelf.setToday(TODAY);
    shelf.setToday('2027-01-11');

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('counts a day of 23 hours as one day', () => {
    const { shelf, addTerm } = createShelfFixture({
      today: '2027-03-28',
      timezone: 'Europe/Berlin',
    });

    expect(shelf.evaluateTerm(addTerm({ expiryDate: '2027-03-29' })).daysLeft).toBe(1);
  });
});
