import {
  applyTermOperation,
  getStoreToday,
  LIMITS,
  type AppliedTermOperation,
  type TermOperation,
  type TermRefusalCode,
} from '@shelfround/domain';
import { eq } from 'drizzle-orm';
import { runTransaction, type Database, type Queryable, type Transaction } from '../../db/database';
import { runSequentially } from '../../db/run-sequentially';
import { cards, operations, type TermRow } from '../../db/schema';
import { ProblemError, requireFound } from '../../problem-error';
import type { Term, User } from '../../schemas/entities';
import { canAccessStore } from '../access';
import { toTerm } from '../entities';
import { findOperationResult } from '../operations';
import { incrementVersion } from '../versions';
import { requireSurvivingTerm } from './find-term';
import { notifyTermChange } from './notify-term-change';
import { readTermState, type TermState, type TermStateKey } from './read-term-state';
import { saveTermChange, TERM_OPERATION_KIND, type SavedTerm } from './save-term-change';

export interface TermWrite {
  user: User;
  operation: TermOperation;
  storeId: string;
  itemId: string;
  /** The term to change, or null for a create. */
  targetId: string | null;
  now: Date;
}

export interface TermWriteResult {
  term: Term;
  isRepeat: boolean;
}

const REFUSAL_DETAILS: Record<TermRefusalCode, string> = {
  not_found: 'The term was deleted',
  term_closed: 'The term is closed and cannot be changed',
  expiry_too_far: `expiryDate is more than ${LIMITS.expiryYearsAhead} years ahead`,
  quantity_limit_exceeded: `The term's quantity would exceed ${LIMITS.quantity.max}`,
};

function getStateKey({ user, operation, storeId, itemId, targetId }: TermWrite): TermStateKey {
  return {
    userId: user.id,
    clientOpId: operation.clientOpId,
    storeId,
    itemId,
    targetId,
    newTermId: operation.action === 'create' ? operation.id : operation.clientOpId,
    expiryDate: ('expiryDate' in operation ? operation.expiryDate : undefined) ?? null,
    tagIds: ('tagIds' in operation ? operation.tagIds : undefined) ?? [],
  };
}

function omitUnknownTags(operation: TermOperation, existingTagIds: string[]): TermOperation {
  if (!('tagIds' in operation) || !operation.tagIds) return operation;
  return { ...operation, tagIds: operation.tagIds.filter((id) => existingTagIds.includes(id)) };
}

function getChangedRows(
  applied: AppliedTermOperation,
  { target }: TermState,
  now: Date,
): SavedTerm[] {
  if (!applied.deletedTerm || !target) return applied.savedTerms;
  const tombstone = { ...toTerm(target), ...applied.deletedTerm, deletedAt: now.toISOString() };
  return [tombstone, ...applied.savedTerms];
}

async function answerRepeat(
  db: Queryable,
  { user, operation }: TermWrite,
): Promise<TermWriteResult> {
  const { clientOpId } = operation;
  const record = await findOperationResult(db, { user, clientOpId, kind: TERM_OPERATION_KIND });
  const { resultId } = requireFound(record, `Operation ${clientOpId}`);
  return { term: toTerm(await requireSurvivingTerm(db, user.chainId, resultId)), isRepeat: true };
}

/** Records an operation that changes nothing, so that a later repeat changes nothing either. */
async function recordNoOp(
  db: Queryable,
  { user, operation }: TermWrite,
  term: TermRow,
): Promise<TermWriteResult> {
  await db
    .insert(operations)
    .values({
      userId: user.id,
      chainId: user.chainId,
      clientOpId: operation.clientOpId,
      kind: TERM_OPERATION_KIND,
      resultId: term.id,
    })
    .onConflictDoNothing();
  return { term: toTerm(term), isRepeat: false };
}

/** Returns undefined if the store or the card changed between the read and the write. */
async function attemptWrite(
  db: Database | Transaction,
  write: TermWrite,
): Promise<TermWriteResult | undefined> {
  const { user, operation, storeId, itemId, targetId, now } = write;
  const key = getStateKey(write);
  const state = await readTermState(db, key);
  // This precedes the scope check: the user may have been moved since the first attempt.
  if (state?.isRecorded) return answerRepeat(db, write);
  if (!state || !canAccessStore(user, { chainId: state.chainId, storeId })) {
    throw new ProblemError(
      'not_found',
      `${targetId ? `Term ${targetId}` : `Store ${storeId}`} was not found`,
    );
  }

  const { target, openTermOnDate, storeVersion } = state;
  if (target?.deletedAt && operation.action === 'delete') return recordNoOp(db, write, target);

  const result = applyTermOperation(omitUnknownTags(operation, state.existingTagIds), {
    userId: user.id,
    today: getStoreToday(now, state.timezone),
    removalLeadDays: state.removalLeadDays,
    discountDays: requireFound(state.discountDays, `Card ${itemId}`),
    term: target && !target.deletedAt ? toTerm(target) : undefined,
    openTermOnDate: openTermOnDate ? toTerm(openTermOnDate) : undefined,
  });
  if (result.outcome === 'refused')
    throw new ProblemError(result.code, REFUSAL_DETAILS[result.code]);
  if (result.outcome === 'unchanged')
    return recordNoOp(db, write, requireFound(target, `Term ${targetId}`));

  const isInserting =
    operation.action === 'create' || result.savedTerms.some(({ id }) => id === key.newTermId);
  if (isInserting && state.isNewTermIdInUse) {
    throw new ProblemError('id_in_use', `A term with the id ${key.newTermId} already exists`);
  }

  const isSaved = await saveTermChange(db, {
    user,
    operation,
    baseVersion: storeVersion,
    result: result.term,
    affectedQuantity: result.affectedQuantity,
    rows: getChangedRows(result, state, now),
  });
  return isSaved
    ? { term: { ...result.term, version: storeVersion + 1 }, isRepeat: false }
    : undefined;
}

function writeUnderLock(db: Database, write: TermWrite): Promise<TermWriteResult> {
  return runTransaction(db, async (tx) => {
    await incrementVersion(tx, { type: 'store', id: write.storeId });
    await tx
      .select({ id: cards.id })
      .from(cards)
      .where(eq(cards.id, write.itemId))
      .for('key share');
    // With the counter and the card locked, only a deleted card can prevent the write.
    return requireFound(await attemptWrite(tx, write), `Card ${write.itemId}`);
  });
}

/**
 * Applies a term operation exactly once. The first attempt reads without a lock, and so needs only
 * two round trips. If another process or a job wrote between them, the second attempt locks the
 * counter first.
 */
export async function writeTerm(db: Database, write: TermWrite): Promise<TermWriteResult> {
  const result = await runSequentially(
    db,
    `${write.user.chainId}/${write.storeId}`,
    async () => (await attemptWrite(db, write)) ?? writeUnderLock(db, write),
  );
  const { storeId, version } = result.term;
  if (!result.isRepeat) await notifyTermChange(db, { type: 'store', id: storeId, version });
  return result;
}
