import { normalizeSearchText } from '@shelfround/domain';
import type { Card } from '../../api/types';

/** The title comes first, so that the result is also the key that sorts cards by title. */
export function getSearchText({ title, plu, barcode }: Card): string {
  return normalizeSearchText(`${title} ${plu ?? ''} ${barcode ?? ''}`);
}
