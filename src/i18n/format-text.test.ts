import { insertNoBreakSpaces, truncateText } from './format-text';

it.each([
  ['Smoked salmon 100 g', 'Smoked salmon 100\u00A0g'],
  ['Молоко 950 мл', 'Молоко 950\u00A0мл'],
  ['Dairy · Promo', 'Dairy\u00A0· Promo'],
  ['PLU 10401', 'PLU\u00A010401'],
  ['12 croissants', '12 croissants'],
])('sets the line break opportunities of "%s"', (text, expected) => {
  expect(insertNoBreakSpaces(text)).toBe(expected);
});

it('truncates between code points', () => {
  expect(truncateText('🧀🧀🧀', 2)).toBe('🧀🧀…');
});
