import type { CardEditParams } from '../../navigation/entry-screens';

const MIN_BARCODE_LENGTH = 8;

/** Puts a search text that found no card into the field that it looks like. */
export function getSearchPrefill(query: string): CardEditParams {
  const text = query.trim();
  if (!/^\d+$/.test(text)) return { title: text };
  return text.length >= MIN_BARCODE_LENGTH ? { barcode: text } : { plu: text };
}
