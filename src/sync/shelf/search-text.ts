import { normalizeSearchText } from '@shelfround/domain';
import type { Card } from '../../api/types';

/** The title comes first, so that the result is also the key that sorts cards by title. */
export function getSearchText({ title, plu, barcode }: Card): string {
  return normalizeSearchText(`${title} ${plu ?? ''} ${barcode ?? ''}`);
}

/** Keeps the entries that contain every token. The longest usually excludes the most, so it is first. */
export function filterBySearchTokens<Entry extends { searchText: string }>(
  entries: readonly Entry[],
  tokens: readonly string[],
): readonly Entry[] {
  return [...tokens]
    .sort((left, right) => right.length - left.length)
    .reduce(
      (matches, token) => matches.filter((entry) => entry.searchText.includes(token)),
      entries,
    );
}
