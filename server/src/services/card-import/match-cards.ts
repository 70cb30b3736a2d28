import type { CardRow } from '../../db/schema';
import { getBarcodeKey } from '@shelfround/domain';
import { forEachYielding } from '../batches';
import type { CatalogRow } from '../catalog-file/types';

/** The columns of a card that an import reads and writes. */
export type ImportedCard = Pick<
  CardRow,
  | 'id'
  | 'barcode'
  | 'barcodeKey'
  | 'plu'
  | 'title'
  | 'sectionId'
  | 'shelfLifeAmount'
  | 'shelfLifeUnit'
>;

/** Returns the cards that `row` may describe: none for a new item, several if it is ambiguous. */
export type CardMatcher = (row: CatalogRow) => ImportedCard[];

/** Spreadsheets drop the leading zeros of a PLU that they take for a number. */
export function getPluKey(plu: string): string {
  return plu.replace(/^0+(?=\d+$)/, '').toLowerCase();
}

/** An item is identified by its barcode, else by its PLU, else by its title. */
export function getItemKey({
  barcode,
  plu,
  title,
}: Pick<CatalogRow, 'barcode' | 'plu' | 'title'>): string {
  if (barcode !== null) return `barcode:${getBarcodeKey(barcode)}`;
  return plu !== null ? `plu:${getPluKey(plu)}` : `title:${title.toLowerCase()}`;
}

function addToGroup(groups: Map<string, ImportedCard[]>, key: string, card: ImportedCard): void {
  const group = groups.get(key);
  if (group) group.push(card);
  else groups.set(key, [card]);
}

/**
 * A row matches the cards with its item key. Failing that, a row with only a PLU matches a card
 * that also has a barcode, unless another of `rows` names that barcode. Without this exception two
 * rows could overwrite one card, and a second import would differ from the first.
 */
export async function createCardMatcher(
  cards: ImportedCard[],
  rows: CatalogRow[],
): Promise<CardMatcher> {
  const rowKeys = new Set<string>();
  await forEachYielding(rows, (row) => rowKeys.add(getItemKey(row)));

  const cardsByItemKey = new Map<string, ImportedCard[]>();
  const barcodeCardsByPlu = new Map<string, ImportedCard[]>();
  await forEachYielding(cards, (card) => {
    const itemKey = getItemKey(card);
    addToGroup(cardsByItemKey, itemKey, card);
    if (card.barcode !== null && card.plu !== null && !rowKeys.has(itemKey)) {
      addToGroup(barcodeCardsByPlu, getItemKey({ ...card, barcode: null }), card);
    }
  });

  return (row) => {
    const itemKey = getItemKey(row);
    const matches = cardsByItemKey.get(itemKey) ?? barcodeCardsByPlu.get(itemKey) ?? [];
    // Cards with nothing but the same title are interchangeable.
    return row.plu === null ? matches.slice(0, 1) : matches;
  };
}
