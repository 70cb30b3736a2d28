import type { IsoDate } from './dates';
import type { ProblemCode } from './problem-codes';
import type { TermStatus } from './term-status';

/** A term without its sync version. Instants are ISO 8601 strings. */
export interface TermRecord {
  id: string;
  storeId: string;
  itemId: string;
  expiryDate: IsoDate;
  quantity: number;
  status: TermStatus;
  tagIds: string[];
  clientOpId: string;
  createdBy: string;
  createdAt: string;
  closedBy: string | null;
  closedAt: string | null;
  discountAppliedAt: string | null;
  discountPercent: number | null;
}

interface OperationBase {
  clientOpId: string;
  occurredAt: string;
}

export interface CreateTermOperation extends OperationBase {
  action: 'create';
  id: string;
  storeId: string;
  itemId: string;
  expiryDate: IsoDate;
  quantity: number;
  tagIds: string[];
}

export type TermChange =
  | { action: 'edit'; expiryDate?: IsoDate; quantity?: number; tagIds?: string[] }
  | { action: 'remove'; quantity?: number }
  | { action: 'sold_out' }
  | { action: 'discount_applied'; discountPercent: number }
  | { action: 'delete' };

export type ChangeTermOperation = OperationBase &
  TermChange & {
    /** The quantity that the user saw. Defaults to the term's current quantity. */
    baseQuantity?: number;
  };

export type TermOperation = CreateTermOperation | ChangeTermOperation;

export interface TermOperationContext {
  userId: string;
  today: IsoDate;
  removalLeadDays: number;
  /** The rule of the section that the term's card belongs to. */
  discountDays: number;
  /** The operation's target, after following `mergedIntoId`. Unused by `create`. */
  term?: TermRecord | undefined;
  /** The open term of the same store and item on the operation's `expiryDate`, if any. */
  openTermOnDate?: TermRecord | undefined;
}

export type TermRefusalCode = Extract<
  ProblemCode,
  'not_found' | 'term_closed' | 'expiry_too_far' | 'quantity_limit_exceeded'
>;

export interface AppliedTermOperation {
  outcome: 'applied';
  /** The resulting term. For `delete`, the deleted term's last state. */
  term: TermRecord;
  /** Write this tombstone first and then `savedTerms` in order, to keep one open term per date. */
  deletedTerm: { id: string; mergedIntoId: string | null } | null;
  savedTerms: TermRecord[];
  /** The number of pieces that the user acted on, for the action log. */
  affectedQuantity: number;
}

export type TermOperationResult =
  | AppliedTermOperation
  | { outcome: 'unchanged'; term: TermRecord }
  | { outcome: 'refused'; code: TermRefusalCode };
