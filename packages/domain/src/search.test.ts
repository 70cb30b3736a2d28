import { filterBySearch, searchItems } from '.';

function matchesQuery(title, query) {
  return searchItems([title], query, (text) => text).length === 1;
}

it.each([
  ['молоко', 'Молоко'],
  ['creme', 'Crème'],
  ['milk whole', 'Whole milk'],
  ['мед', 'Мёд'],
  ['weissbrot', 'Weißbrot'],
  ['maslo', 'Masło'],
  ['ΚΑΦΕΣ', 'καφές'],
  ['牛乳', 'おいしい牛乳'],
  ['baker’s', "Baker's dozen"],
])('finds "%s" in "%s"', (query, title) => {
  expect(matchesQuery(title, query)).toBe(true);
});

it('requires every word', () => {
  expect(matchesQuery('Whole milk', 'milk oat')).toBe(false);
});

it('follows a query as its words are typed and replaced', () => {
  const entries = ['whole milk', 'oat milk', 'oat bread'].map((searchText) => ({ searchText }));

  const results = ['milk', 'milk o', 'milk oa', 'milk w', 'bread o'].map((query) =>
    filterBySearch(entries, query).map(({ searchText }) => searchText),
  );

  expect(results).toEqual([
    ['whole milk', 'oat milk'],
    ['whole milk', 'oat milk'],
    ['oat milk'],
    ['whole milk'],
    ['oat bread'],
  ]);
});
