import type { IsoDate, ProblemCode, ShelfLife, TagColor } from '@shelfround/domain';
import type { PhotoId } from '../platform';

export interface CardFields {
  title: string;
  barcode: string | null;
  plu: string | null;
  sectionId: string;
  /** A server path from the product lookup, or null. A local photo needs `setCardPhoto`. */
  photoUrl?: string | null;
  shelfLife?: ShelfLife | null;
  variableMeasurePrefix?: string | null;
}

export interface TagFields {
  name: string;
  color: TagColor;
}

interface OperationBase {
  /** Generate it when the form opens, so that a double tap repeats it. */
  clientOpId: string;
  /** The id of the term, card or tag that the operation creates or changes. */
  id: string;
}

interface TermChangeBase extends OperationBase {
  /** The term's quantity as the user saw it. */
  baseQuantity: number;
}

export type TermWrite =
  | (OperationBase & {
      type: 'createTerm';
      itemId: string;
      expiryDate: IsoDate;
      quantity: number;
      tagIds: string[];
    })
  | (TermChangeBase & {
      type: 'editTerm';
      expiryDate?: IsoDate;
      quantity?: number;
      tagIds?: string[];
    })
  | (TermChangeBase & { type: 'removeTerm'; quantity?: number })
  | (TermChangeBase & { type: 'markSoldOut' })
  | (TermChangeBase & { type: 'applyDiscount'; discountPercent: number })
  | (TermChangeBase & { type: 'deleteTerm' });

export type CardWrite =
  | (OperationBase & { type: 'createCard'; fields: CardFields })
  | (OperationBase & { type: 'updateCard'; fields: Partial<CardFields> })
  /** The queue takes over the file and deletes it after the upload. */
  | (OperationBase & { type: 'setCardPhoto'; photoId: PhotoId })
  | (OperationBase & { type: 'deleteCard' });

export type TagWrite =
  | (OperationBase & { type: 'createTag'; fields: TagFields })
  | (OperationBase & { type: 'updateTag'; fields: Partial<TagFields> })
  | (OperationBase & { type: 'deleteTag' });

export type Operation = TermWrite | CardWrite | TagWrite;

export interface QueuedOperation {
  operation: Operation;
  /** The store that was open when the user acted. */
  storeId: string;
  occurredAt: string;
  /** The card that a term or card operation concerns. Null for a tag. */
  itemId: string | null;
  /** The card's title or the tag's name when the user acted. */
  title: string;
  /** Null unless the operation concerns a term. */
  expiryDate: IsoDate | null;
}

/**
 * - `session_expired`: a colleague's session ended before the operation was sent.
 * - `outcome_unknown`: the same, but the server may have applied it, so check before resending.
 * - `photo_missing`: the photo's file no longer exists.
 */
export type NoticeReason = ProblemCode | 'session_expired' | 'outcome_unknown' | 'photo_missing';

/** An operation that left the queue unapplied. `operation.clientOpId` identifies the notice. */
export interface Notice extends QueuedOperation {
  reason: NoticeReason;
}
