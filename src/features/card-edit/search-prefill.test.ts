import { getSearchPrefill } from './search-prefill';

it.each([
  [' Cinnamon knot ', { title: 'Cinnamon knot' }],
  ['10432', { plu: '10432' }],
  ['4600000000017', { barcode: '4600000000017' }],
])('prefills a card from the search "%s"', (query, expected) => {
  expect(getSearchPrefill(query)).toEqual(expected);
});
