import { getTermStatus, needsPriceTag } from '.';

it.each([
  { daysLeft: -1, removalLeadDays: 0, discountDays: 3, expected: 'to_remove' },
  { daysLeft: 0, removalLeadDays: 0, discountDays: 3, expected: 'to_remove' },
  { daysLeft: 2, removalLeadDays: 2, discountDays: 3, expected: 'to_remove' },
  { daysLeft: 3, removalLeadDays: 0, discountDays: 3, expected: 'discount' },
  { daysLeft: 4, removalLeadDays: 0, discountDays: 3, expected: 'active' },
  { daysLeft: 1, removalLeadDays: 0, discountDays: 0, expected: 'active' },
])(
  'is $expected with $daysLeft days left, lead $removalLeadDays and window $discountDays',
  ({ expected, ...input }) => {
    expect(getTermStatus(input)).toBe(expected);
  },
);

describe('needsPriceTag', () => {
  const tagged = { discountAppliedAt: '2027-01-10T08:00:00Z', discountPercent: 30 };

  it('is false while the price tag matches the section', () => {
    expect(needsPriceTag(tagged, 30)).toBe(false);
  });

  it('is true after the section changed its percent', () => {
    expect(needsPriceTag(tagged, 40)).toBe(true);
  });
});
