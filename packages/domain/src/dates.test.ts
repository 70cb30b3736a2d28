import fc from 'fast-check';
import { addDays, getDaysLeft, getMaxExpiryDate, getStoreToday, isIsoDate, isTimeZone } from '.';

describe('getStoreToday', () => {
  it.each([
    ['Pacific/Auckland', '2027-01-11'],
    ['Europe/Berlin', '2027-01-10'],
    ['Pacific/Pago_Pago', '2027-01-10'],
  ])('gives the date in %s', (timezone, expected) => {
    expect(getStoreToday(new Date('2027-01-10T11:30:00Z'), timezone)).toBe(expected);
  });

  it('changes at local midnight', () => {
    const instants = ['2027-01-10T22:59:59Z', '2027-01-10T23:00:00Z'];

    const dates = instants.map((instant) => getStoreToday(new Date(instant), 'Europe/Berlin'));

    expect(dates).toEqual(['2027-01-10', '2027-01-11']);
  });

  it("uses the device's zone when the device does not know the store's", () => {
    const localEvening = new Date(2027, 0, 10, 23, 30);

    expect(getStoreToday(localEvening, 'Europe/Atlantis')).toBe('2027-01-10');
  });
});

describe('getDaysLeft', () => {
  it('counts a day of 23 hours as one day', () => {
    const today = getStoreToday(new Date('2027-03-28T12:00:00Z'), 'Europe/Berlin');

    expect(getDaysLeft('2027-03-29', today)).toBe(1);
  });

  it('is the inverse of addDays', () => {
    fc.assert(
      fc.property(fc.integer({ min: -5000, max: 5000 }), (dayCount) => {
        expect(getDaysLeft(addDays('2027-01-10', dayCount), '2027-01-10')).toBe(dayCount);
      }),
      { seed: 1 },
    );
  });
});

it('caps the expiry date at ten years, also from a leap day', () => {
  expect(getMaxExpiryDate('2028-02-29')).toBe('2038-02-28');
});

it.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2027-13-01', false],
  ['2027-1-1', false],
  ['0001-01-01', false],
])('isIsoDate(%s) is %s', (text, expected) => {
  expect(isIsoDate(text)).toBe(expected);
});

it.each([
  ['Europe/Berlin', true],
  ['UTC', true],
  ['Europe/Atlantis', false],
  ['+02:00', false],
  ['', false],
])('isTimeZone(%s) is %s', (timezone, expected) => {
  expect(isTimeZone(timezone)).toBe(expected);
});
