import { and, eq, isNull } from 'drizzle-orm';
import type { Transaction } from '../../db/database';
import { cards, terms, type CardRow } from '../../db/schema';
import { ProblemError } from '../../problem-error';
import type { Card, Tombstone, User } from '../../schemas/entities';
import { requireRole } from '../access';
import { writeChainOnce } from '../chain-write';
import type { ServiceContext } from '../context';
import { toCard, toTombstone } from '../entities';
import { recordPhotoChange } from '../media/photo-retention';
import { enqueueRecomputation } from '../recomputation/enqueue-recomputation';
import { requireSection, resolveCardSection } from '../sections/find-section';
import { getBarcodeColumns, getDetailColumns, type CardFields } from './card-columns';
import { findCardIdByPrefix, findDuplicateCardId, requireCard } from './find-card';

const OPERATION_KIND = 'card';

export interface CardChange extends CardFields {
  clientOpId: string;
}

export interface NewCard extends CardChange {
  id: string;
  title: string;
  sectionId: string;
}

/** Returns the chain's existing card if two phones created one for the same item. */
export async function createCard(
  { db, clock }: ServiceContext,
  user: User,
  input: NewCard,
): Promise<{ card: Card; isCreated: boolean }> {
  const { chainId } = user;
  const barcodeColumns = getBarcodeColumns(input);
  const operation = { user, clientOpId: input.clientOpId, kind: OPERATION_KIND };
  const { resultId, isRepeat } = await writeChainOnce(db, operation, async (tx, version) => {
    const section = await resolveCardSection(tx, chainId, input.sectionId);
    const duplicateId = await findDuplicateCardId(tx, chainId, barcodeColumns);
    if (duplicateId) return duplicateId;

    await tx.insert(cards).values({
      ...getDetailColumns(input),
      ...barcodeColumns,
      id: input.id,
      chainId,
      title: input.title,
      sectionId: section.id,
      createdBy: user.id,
      updatedAt: clock(),
      version,
    });
    await recordPhotoChange(tx, { chainId, nextUrl: input.photoUrl }, clock());
    return input.id;
  });
  const card = toCard(await requireCard(db, chainId, resultId));
  return { card, isCreated: !isRepeat && resultId === input.id };
}

/** Returns the id of the card's new section, and enqueues what the move means for its terms. */
async function prepareSectionChange(
  tx: Transaction,
  card: CardRow,
  sectionId: string,
): Promise<string> {
  const { chainId } = card;
  const previous = await requireSection(tx, chainId, card.sectionId);
  const next = await resolveCardSection(tx, chainId, sectionId);
  if (next.discountDays !== previous.discountDays) await enqueueRecomputation(tx, { chainId });
  return next.id;
}

export async function updateCard(
  { db, clock }: ServiceContext,
  user: User,
  id: string,
  change: CardChange,
): Promise<Card> {
  const { chainId } = user;
  const operation = { user, clientOpId: change.clientOpId, kind: OPERATION_KIND };
  const { resultId } = await writeChainOnce(db, operation, async (tx, version) => {
    const card = await requireCard(tx, chainId, id);
    if (card.deletedAt) throw new ProblemError('not_found', `Card ${id} was deleted`);

    const barcodeColumns = getBarcodeColumns(change, card);
    const prefix = barcodeColumns.variableMeasurePrefix;
    if (prefix !== card.variableMeasurePrefix && (await findCardIdByPrefix(tx, chainId, prefix))) {
      throw new ProblemError('barcode_in_use', `Another card has variableMeasurePrefix ${prefix}`);
    }

    const sectionId = change.sectionId && (await prepareSectionChange(tx, card, change.sectionId));
    await tx
      .update(cards)
      .set({
        ...getDetailColumns(change),
        ...barcodeColumns,
        sectionId,
        updatedAt: clock(),
        version,
      })
      .where(eq(cards.id, id));
    if (change.photoUrl !== undefined) {
      const photoChange = { chainId, previousUrl: card.photoUrl, nextUrl: change.photoUrl };
      await recordPhotoChange(tx, photoChange, clock());
    }
    return id;
  });
  return toCard(await requireCard(db, chainId, resultId));
}

export async function deleteCard(
  { db, clock }: ServiceContext,
  user: User,
  id: string,
  clientOpId: string,
): Promise<Tombstone> {
  const operation = { user, clientOpId, kind: OPERATION_KIND };
  const { resultId } = await writeChainOnce(db, operation, async (tx, version) => {
    const card = await requireCard(tx, user.chainId, id);
    requireRole(user, 'manager');
    if (card.deletedAt) return id;

    // Term writes hold a store's counter instead of the chain's, but they share-lock the card.
    await tx.select({ id: cards.id }).from(cards).where(eq(cards.id, id)).for('update');
    const [term] = await tx
      .select({ id: terms.id })
      .from(terms)
      .where(and(eq(terms.itemId, id), isNull(terms.deletedAt)))
      .limit(1);
    if (term) throw new ProblemError('card_in_use', `Terms reference card ${id}`);

    await tx.update(cards).set({ deletedAt: clock(), version }).where(eq(cards.id, id));
    await recordPhotoChange(tx, { chainId: card.chainId, previousUrl: card.photoUrl }, clock());
    return id;
  });
  return toTombstone(await requireCard(db, user.chainId, resultId));
}
