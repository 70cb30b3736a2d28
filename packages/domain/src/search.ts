const NON_ASCII_PATTERN = /[^ -~]/;

// Latin, Greek and Cyrillic accents, Hebrew points and Arabic vowel marks.
const OPTIONAL_MARKS_PATTERN = /[\u0300-\u036f]|[\u0591-\u05c7]|[\u064b-\u065f]/g;

// Characters that Unicode decomposition leaves unchanged.
const CHARACTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};
const REPLACED_CHARACTERS_PATTERN = new RegExp(
  `[${Object.keys(CHARACTER_REPLACEMENTS).join('')}]`,
  'g',
);

/** Removes differences of case and accents from `text`. */
export function normalizeSearchText(text: string): string {
  if (!NON_ASCII_PATTERN.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS_PATTERN, '')
    .replace(REPLACED_CHARACTERS_PATTERN, (match) => CHARACTER_REPLACEMENTS[match] ?? match);
}

interface SearchEntry {
  searchText: string;
}

// A keystroke changes only the last word, so the passes for the earlier words are reused.
const lastPassByList = new WeakMap<object, { word: string; matches: readonly SearchEntry[] }>();

function filterByWord<Entry extends SearchEntry>(
  entries: readonly Entry[],
  word: string,
): readonly Entry[] {
  const lastPass = lastPassByList.get(entries);
  if (lastPass?.word === word) return lastPass.matches as readonly Entry[];

  const matches = entries.filter((entry) => entry.searchText.includes(word));
  lastPassByList.set(entries, { word, matches });
  return matches;
}

/**
 * Keeps the entries whose `searchText`, from `normalizeSearchText`, contains every word of `query`
 * in any order. `entries` must not be modified afterwards.
 */
export function filterBySearch<Entry extends SearchEntry>(
  entries: readonly Entry[],
  query: string,
): readonly Entry[] {
  const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  return words.reduce(filterByWord, entries);
}

/** `filterBySearch` for a list that is short enough to normalize on every call. */
export function searchItems<Item>(
  items: readonly Item[],
  query: string,
  getText: (item: Item) => string,
): Item[] {
  const entries = items.map((item) => ({ item, searchText: normalizeSearchText(getText(item)) }));
  return filterBySearch(entries, query).map(({ item }) => item);
}
