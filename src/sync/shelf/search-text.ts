import { getSearchTokens, matchesSearchTokens, normalizeSearchText } from '@shelfround/domain';
import type { Card } from '../../api/types';

/** The title comes first, so that the result is also the key that sorts cards by title. */
export function getSearchText({ title, plu, barcode }: Card): string {
  return normalizeSearchText(`${title} ${plu ?? ''} ${barcode ?? ''}`);
}

/** Keeps the entries that contain every word of `query`. */
export function filterBySearch<Entry extends { searchText: string }>(
  entries: readonly Entry[],
  query: string,
): readonly Entry[] {
  const tokens = getSearchTokens(query);
  if (tokens.length === 0) return entries;
  return entries.filter((entry) => matchesSearchTokens(entry.searchText, tokens));
}
