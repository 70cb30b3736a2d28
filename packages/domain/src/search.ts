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

/** Splits `query` into normalized words. An empty result matches everything. */
export function getSearchTokens(query: string): string[] {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}

/** True when `normalizedText` contains every token, in any order. */
export function matchesSearchTokens(normalizedText: string, tokens: readonly string[]): boolean {
  return tokens.every((token) => normalizedText.includes(token));
}
