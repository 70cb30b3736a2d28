import { canManageStore, getBarcodeKey } from '@shelfround/domain';
import { v4 as createUuid } from 'uuid';
import type { Card } from '../../src/api/types';
import type { CardFields } from '../../src/sync/types';
import { ProblemError, requireFound, type LookupProduct, type MemoryDatabase } from './database';
import type { RouteRequest, Routes, Tombstone, WriteInput } from './route-types';

function findCardByBarcode(database: MemoryDatabase, chainId: string, barcode?: string | null) {
  if (!barcode) return undefined;
  return [...database.cards.values()].find(
    (card) =>
      card.chainId === chainId &&
      !card.deleted &&
      getBarcodeKey(card.barcode ?? '') === getBarcodeKey(barcode),
  );
}

function saveCard(database: MemoryDatabase, card: Omit<Card, 'version' | 'updatedAt'>): Card {
  const sections = [...database.sections.values()].filter((row) => row.chainId === card.chainId);
  const section =
    sections.find(({ id, deleted }) => id === card.sectionId && !deleted) ??
    requireFound(sections.find(({ isFallback }) => isFallback));
  const updatedAt = database.getNow().toISOString();
  return database.saveRow(database.cards, { ...card, sectionId: section.id, updatedAt });
}

function createCard({
  database,
  input,
  getUser,
}: RouteRequest<WriteInput & CardFields>): Card | undefined {
  const user = getUser();
  const { clientOpId, ...fields } = input;
  const defaults = { photoUrl: null, shelfLife: null, variableMeasurePrefix: null };
  const resultId = database.writeOnce(user, clientOpId, () => {
    const existing = findCardByBarcode(database, user.chainId, fields.barcode);
    if (existing) return existing;
    if (database.cards.has(fields.id)) throw new ProblemError(409, 'id_in_use');
    return saveCard(database, {
      ...defaults,
      ...fields,
      chainId: user.chainId,
      createdBy: user.id,
    });
  });
  return database.cards.get(resultId);
}

function updateCard({
  database,
  input,
  getUser,
}: RouteRequest<WriteInput & Partial<CardFields>>): Card | undefined {
  const user = getUser();
  const { clientOpId, ...fields } = input;
  const resultId = database.writeOnce(user, clientOpId, () => {
    const card = database.requireCard(user, fields.id);
    const owner = findCardByBarcode(database, user.chainId, fields.barcode) ?? card;
    if (owner !== card) throw new ProblemError(409, 'barcode_in_use');
    return saveCard(database, { ...card, ...fields });
  });
  return database.cards.get(resultId);
}

function deleteCard({ database, input, getUser }: RouteRequest<WriteInput>): Tombstone {
  const user = getUser();
  const id = database.writeOnce(user, input.clientOpId, () => {
    const card = database.requireCard(user, input.id);
    if (!canManageStore(user.role)) throw new ProblemError(403, 'forbidden');
    if ([...database.terms.values()].some((term) => term.itemId === card.id && !term.deleted)) {
      throw new ProblemError(409, 'card_in_use');
    }
    return saveCard(database, { ...card, deleted: true });
  });
  return { id, version: database.cards.get(id)?.version ?? 0 };
}

/** The photo's bytes are not kept. */
function uploadPhoto({ database, input, getUser }: RouteRequest<{ clientOpId: string }>): {
  url: string;
} {
  const id = database.writeOnce(getUser(), input.clientOpId, () => ({ id: createUuid() }));
  return { url: `/media/${id}` };
}

function lookUpProduct({ database, input, getUser }: RouteRequest<{ id: string }>): LookupProduct {
  getUser();
  return requireFound(database.products.get(getBarcodeKey(input.id)));
}

export const CARD_ROUTES: Routes = {
  'POST /cards': createCard,
  'PATCH /cards/:id': updateCard,
  'DELETE /cards/:id': deleteCard,
  'POST /media': uploadPhoto,
  'GET /lookup/:id': lookUpProduct,
};
