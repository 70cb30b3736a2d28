import { createFormatter } from './formatter';

const TODAY = '2027-01-10';

it.each([
  ['en', 'DMY', 'Wednesday, 13 January'],
  ['en', 'MDY', 'Wednesday, January 13'],
  ['ru', 'DMY', 'Среда, 13 января'],
])('writes a long date in %s with the order %s', (language, dateOrder, expected) => {
  expect(createFormatter(language, dateOrder).formatLongDate('2027-01-13', TODAY)).toBe(expected);
});

it('adds the year to a date in another year', () => {
  expect(createFormatter('en', 'DMY').formatShortDate('2028-03-15', TODAY)).toBe('15 Mar 2028');
});

it('writes an instant in the given time zone', () => {
  const text = createFormatter('en', 'DMY').formatInstant('2027-01-10T14:30:00Z', 'Asia/Tokyo');

  expect(text).toBe('10 Jan, 23:30');
});

it('groups digits by language', () => {
  expect(createFormatter('ru', 'DMY').formatNumber(12345)).toBe('12\u00a0345');
});

it('formats an instant when the phone does not know the time zone', () => {
  const { formatInstant } = createFormatter('en', 'DMY');

  expect(formatInstant('2027-01-15T12:00:00Z', 'Europe/Unknown')).toMatch(/Jan/);
});
