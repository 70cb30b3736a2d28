import { getDaysLeft, getMaxExpiryDate } from './dates';
import { LIMITS } from './limits';
import { getTermStatus, isOpenStatus, needsPriceTag, type ClosedStatus } from './term-status';
import type {
  AppliedTermOperation,
  ChangeTermOperation,
  CreateTermOperation,
  TermOperation,
  TermOperationContext,
  TermOperationResult,
  TermRecord,
} from './term-types';

type Change<Action> = Extract<ChangeTermOperation, { action: Action }>;
type Effect = Omit<AppliedTermOperation, 'outcome'>;

const NO_PRICE_TAG = { discountAppliedAt: null, discountPercent: null };
const STATUS_BY_CLOSING_ACTION: Partial<Record<TermOperation['action'], ClosedStatus>> = {
  remove: 'removed',
  sold_out: 'sold_out',
};

/** The added pieces carry no price tag, so the merged term needs one again. */
function mergeTerms(target: TermRecord, added: TermRecord): TermRecord {
  const tagIds = [...new Set([...target.tagIds, ...added.tagIds])].slice(0, LIMITS.tagsPerTerm.max);
  return { ...target, ...NO_PRICE_TAG, quantity: target.quantity + added.quantity, tagIds };
}

/** Returns the number of pieces that a colleague added after the user last saw `term`. */
function getUnseenQuantity(term: TermRecord, operation: ChangeTermOperation): number {
  return Math.max(0, term.quantity - (operation.baseQuantity ?? term.quantity));
}

/**
 * Returns the open term that keeps the unseen pieces, if there are any. Its id is the operation's
 * `clientOpId`, so that the app and the server compute the same id.
 */
function splitUnseenPieces(term: TermRecord, operation: ChangeTermOperation): TermRecord[] {
  const quantity = getUnseenQuantity(term, operation);
  if (quantity === 0) return [];
  const { clientOpId } = operation;
  return [{ ...term, ...NO_PRICE_TAG, id: clientOpId, clientOpId, quantity }];
}

function createTerm(operation: CreateTermOperation, context: TermOperationContext): Effect {
  const created: TermRecord = {
    id: operation.id,
    storeId: operation.storeId,
    itemId: operation.itemId,
    expiryDate: operation.expiryDate,
    quantity: operation.quantity,
    status: 'active',
    tagIds: [...new Set(operation.tagIds)],
    clientOpId: operation.clientOpId,
    createdBy: context.userId,
    createdAt: operation.occurredAt,
    closedBy: null,
    closedAt: null,
    ...NO_PRICE_TAG,
  };
  const term = context.openTermOnDate ? mergeTerms(context.openTermOnDate, created) : created;
  return { term, deletedTerm: null, savedTerms: [term], affectedQuantity: operation.quantity };
}

function editTerm(term: TermRecord, operation: Change<'edit'>, occupant?: TermRecord): Effect {
  const unseenQuantity = getUnseenQuantity(term, operation);
  const quantity = operation.quantity ?? term.quantity - unseenQuantity;
  const tagIds = [...new Set(operation.tagIds ?? term.tagIds)];
  const expiryDate = operation.expiryDate ?? term.expiryDate;

  if (expiryDate === term.expiryDate) {
    const edited = { ...term, tagIds, quantity: quantity + unseenQuantity };
    return { term: edited, deletedTerm: null, savedTerms: [edited], affectedQuantity: quantity };
  }

  const moved = { ...term, tagIds, quantity, expiryDate };
  const result = occupant ? mergeTerms(occupant, moved) : moved;
  return {
    term: result,
    deletedTerm: occupant ? { id: term.id, mergedIntoId: occupant.id } : null,
    savedTerms: [result, ...splitUnseenPieces(term, operation)],
    affectedQuantity: quantity,
  };
}

function closeTerm(
  term: TermRecord,
  operation: Change<'remove' | 'sold_out'>,
  userId: string,
): Effect {
  const foundQuantity = operation.action === 'remove' ? operation.quantity : undefined;
  const closed: TermRecord = {
    ...term,
    status: operation.action === 'remove' ? 'removed' : 'sold_out',
    quantity: foundQuantity ?? term.quantity - getUnseenQuantity(term, operation),
    closedBy: userId,
    closedAt: operation.occurredAt,
  };
  const savedTerms = [closed, ...splitUnseenPieces(term, operation)];
  return { term: closed, deletedTerm: null, savedTerms, affectedQuantity: closed.quantity };
}

function deleteTerm(term: TermRecord, operation: Change<'delete'>): Effect {
  return {
    term,
    deletedTerm: { id: term.id, mergedIntoId: null },
    savedTerms: splitUnseenPieces(term, operation),
    affectedQuantity: term.quantity - getUnseenQuantity(term, operation),
  };
}

/** Unseen pieces got no price tag, so a term that has some keeps needing one. */
function applyPriceTag(term: TermRecord, operation: Change<'discount_applied'>): Effect {
  const unseenQuantity = getUnseenQuantity(term, operation);
  const tagged = {
    ...term,
    discountPercent: operation.discountPercent,
    discountAppliedAt: unseenQuantity === 0 ? operation.occurredAt : null,
  };
  const affectedQuantity = term.quantity - unseenQuantity;
  return { term: tagged, deletedTerm: null, savedTerms: [tagged], affectedQuantity };
}

function changeOpenTerm(
  term: TermRecord,
  operation: ChangeTermOperation,
  context: TermOperationContext,
): Effect {
  switch (operation.action) {
    case 'edit':
      return editTerm(term, operation, context.openTermOnDate);
    case 'remove':
    case 'sold_out':
      return closeTerm(term, operation, context.userId);
    case 'delete':
      return deleteTerm(term, operation);
    case 'discount_applied':
      return applyPriceTag(term, operation);
  }
}

function recomputeStatus(term: TermRecord, context: TermOperationContext): TermRecord {
  if (!isOpenStatus(term.status)) return term;
  const { today, removalLeadDays, discountDays } = context;
  const daysLeft = getDaysLeft(term.expiryDate, today);
  return { ...term, status: getTermStatus({ daysLeft, removalLeadDays, discountDays }) };
}

function finishEffect(effect: Effect, context: TermOperationContext): TermOperationResult {
  if (effect.term.quantity > LIMITS.quantity.max) {
    return { outcome: 'refused', code: 'quantity_limit_exceeded' };
  }
  return {
    ...effect,
    outcome: 'applied',
    term: recomputeStatus(effect.term, context),
    savedTerms: effect.savedTerms.map((term) => recomputeStatus(term, context)),
  };
}

/**
 * Computes what `operation` does to a store's terms, without changing anything. The server
 * persists the result, and the app shows it until the server has answered. The caller removes the
 * ids of deleted tags from `operation.tagIds`.
 */
export function applyTermOperation(
  operation: TermOperation,
  context: TermOperationContext,
): TermOperationResult {
  const expiryDate = 'expiryDate' in operation ? operation.expiryDate : undefined;
  if (expiryDate !== undefined && expiryDate > getMaxExpiryDate(context.today)) {
    return { outcome: 'refused', code: 'expiry_too_far' };
  }
  if (operation.action === 'create') return finishEffect(createTerm(operation, context), context);

  const { term } = context;
  if (!term) return { outcome: 'refused', code: 'not_found' };
  if (term.status === STATUS_BY_CLOSING_ACTION[operation.action]) {
    return { outcome: 'unchanged', term };
  }
  if (!isOpenStatus(term.status)) return { outcome: 'refused', code: 'term_closed' };
  if (operation.action === 'discount_applied' && !needsPriceTag(term, operation.discountPercent)) {
    return { outcome: 'unchanged', term };
  }
  return finishEffect(changeOpenTerm(term, operation, context), context);
}
