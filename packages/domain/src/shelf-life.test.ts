import { addShelfLife } from '.';

it('adds days', () => {
  expect(addShelfLife('2025-03-01', { amount: 10, unit: 'days' })).toBe('2025-03-11');
});

it('ends on the last day of a shorter month', () => {
  expect(addShelfLife('2026-01-31', { amount: 1, unit: 'months' })).toBe('2026-02-28');
});

it('adds months across a year', () => {
  expect(addShelfLife('2026-11-15', { amount: 14, unit: 'months' })).toBe('2028-01-15');
});

it('counts hours from the production time', () => {
  expect(addShelfLife('2027-01-09', { amount: 36, unit: 'hours' }, '20:00')).toBe('2027-01-11');
});

it('counts hours from 00:00 when no time is given', () => {
  expect(addShelfLife('2027-01-09', { amount: 36, unit: 'hours' })).toBe('2027-01-10');
});
