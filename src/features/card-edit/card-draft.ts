import { getVariableMeasurePrefix } from '@shelfround/domain';
import type { Card } from '../../api/types';
import { getChangedFields, isSameShelfLife } from '../../components';
import type { OpenStore } from '../../context';
import type { CardEditParams } from '../../navigation/entry-screens';
import type { Operation } from '../../sync/types';
import { toCardFields, toCardValues, type CardValues } from './card-values';

/** What is fixed when the form opens. The ids make a repeated save apply once. */
export interface CardDraft {
  cardId: string;
  /** Undefined for a new card. */
  original: Card | undefined;
  initialValues: CardValues;
  fieldsOpId: string;
  photoOpId: string;
}

/** Returns null when `params` name a card that no longer exists. */
export function createCardDraft(
  params: CardEditParams,
  { engine, shelf }: OpenStore,
  createId: () => string,
): CardDraft | null {
  const { barcode, title, plu, noticeId } = params;
  const refused = engine.status
    .getState()
    .notices.find(({ operation }) => operation.clientOpId === noticeId)?.operation;
  // A refused card keeps its id, because the terms that were refused with it refer to that id.
  const cardId = engine.resolveId(params.cardId ?? refused?.id ?? createId());
  const original = shelf.data.cards.get(cardId);
  if (params.cardId !== undefined && !original) return null;

  const sectionId = shelf.getSections().find(({ isFallback }) => isFallback)?.id;
  const hasRefusedFields = refused?.type === 'createCard' || refused?.type === 'updateCard';
  const initialValues = toCardValues({
    ...(original ?? { barcode, title, plu, sectionId }),
    ...(hasRefusedFields && refused.fields),
  });
  return { cardId, original, initialValues, fieldsOpId: createId(), photoOpId: createId() };
}

/** Returns another card that has the same barcode, or that claims the same scale labels. */
export function findDuplicateCard(
  { engine, shelf }: OpenStore,
  cardId: string,
  { barcode, prefixLength }: Pick<CardValues, 'barcode' | 'prefixLength'>,
): Card | undefined {
  if (barcode.trim() === '') return undefined;
  const prefix = prefixLength && getVariableMeasurePrefix(barcode, prefixLength);
  const prefixCards = prefix ? shelf.findCardsSharingPrefix(barcode) : [];
  return [
    shelf.findCardByExactBarcode(barcode),
    ...prefixCards.filter((card) => card.variableMeasurePrefix === prefix),
  ].find((card) => card && card.id !== engine.resolveId(cardId));
}

/** An update carries only the changed fields, which keeps a colleague's edit of the others. */
export function getCardOperations(draft: CardDraft, values: CardValues): Operation[] {
  const { cardId: id, original, fieldsOpId: clientOpId } = draft;
  const fields = toCardFields(values);
  const operations: Operation[] = [];

  if (original) {
    if (isSameShelfLife(fields.shelfLife, original.shelfLife)) delete fields.shelfLife;
    const changedFields = getChangedFields(fields, original);
    if (Object.keys(changedFields).length > 0) {
      operations.push({ type: 'updateCard', clientOpId, id, fields: changedFields });
    }
  } else {
    operations.push({ type: 'createCard', clientOpId, id, fields });
  }

  const { photoId } = values;
  if (photoId) operations.push({ type: 'setCardPhoto', clientOpId: draft.photoOpId, id, photoId });
  return operations;
}
