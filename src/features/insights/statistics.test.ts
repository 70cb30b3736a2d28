import { getPercent, getTrend, getWeeksPeriod } from './statistics';

it('covers full weeks that end today', () => {
  expect(getWeeksPeriod(6, '2027-01-10')).toEqual({ from: '2026-11-30', to: '2027-01-10' });
});

it('has no percent of a total of 0', () => {
  expect(getPercent(0, 0)).toBeNull();
});

it.each([
  [412, 502, { direction: 'fewer', percent: 18 }],
  [30, 10, { direction: 'more', percent: 200 }],
  [1001, 1000, { direction: 'same' }],
  [5, 0, { direction: 'unknown' }],
])('compares %d with a previous %d', (quantity, previousQuantity, expectedTrend) => {
  expect(getTrend(quantity, previousQuantity)).toEqual(expectedTrend);
});
