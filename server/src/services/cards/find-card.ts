import { and, eq, isNull, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { cards, type CardRow } from '../../db/schema';
import { requireFound } from '../../problem-error';
import type { BarcodeColumns } from './card-columns';

/** Also returns a deleted card. */
export async function requireCard(db: Queryable, chainId: string, id: string): Promise<CardRow> {
  const [card] = await db
    .select()
    .from(cards)
    .where(and(eq(cards.id, id), eq(cards.chainId, chainId)));
  return requireFound(card, `Card ${id}`);
}

async function findCardId(
  db: Queryable,
  chainId: string,
  condition: SQL,
): Promise<string | undefined> {
  const [card] = await db
    .select({ id: cards.id })
    .from(cards)
    .where(and(eq(cards.chainId, chainId), isNull(cards.deletedAt), condition))
    .limit(1);
  return card?.id;
}

export async function findCardIdByPrefix(
  db: Queryable,
  chainId: string,
  prefix: string | null,
): Promise<string | undefined> {
  return prefix ? findCardId(db, chainId, eq(cards.variableMeasurePrefix, prefix)) : undefined;
}

/** Finds the card with the same barcode, or else the one sold by weight under the same prefix. */
export async function findDuplicateCardId(
  db: Queryable,
  chainId: string,
  { barcodeKey, variableMeasurePrefix }: BarcodeColumns,
): Promise<string | undefined> {
  if (barcodeKey === null) return undefined;
  const exactId = await findCardId(db, chainId, eq(cards.barcodeKey, barcodeKey));
  return exactId ?? findCardIdByPrefix(db, chainId, variableMeasurePrefix);
}
