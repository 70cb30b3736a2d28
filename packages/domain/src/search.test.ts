import { searchItems } from '.';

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
