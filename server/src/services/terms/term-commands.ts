import type { CreateTermOperation, TermChange } from '@shelfround/domain';
import { ProblemError } from '../../problem-error';
import type { Term, User } from '../../schemas/entities';
import type { ServiceContext } from '../context';
import { requireSurvivingTerm } from './find-term';
import { writeTerm, type TermWriteResult } from './write-term';

export type NewTerm = Omit<CreateTermOperation, 'action' | 'occurredAt'> & { occurredAt?: string };

export type TermChangeRequest = TermChange & {
  clientOpId: string;
  baseQuantity?: number;
  occurredAt?: string;
};

export type BatchOperation =
  (NewTerm & { action: 'create' }) | (TermChangeRequest & { id: string });

/** A phone's clock may run ahead, so `occurredAt` is capped at the server's time. */
function capOccurredAt(occurredAt: string | undefined, now: Date): string {
  const requested = occurredAt === undefined ? now : new Date(occurredAt);
  return (requested < now ? requested : now).toISOString();
}

export function createTerm(
  { db, clock }: ServiceContext,
  user: User,
  input: NewTerm,
): Promise<TermWriteResult> {
  const now = clock();
  const occurredAt = capOccurredAt(input.occurredAt, now);
  const operation: CreateTermOperation = { action: 'create', ...input, occurredAt };
  return writeTerm(db, {
    user,
    operation,
    storeId: input.storeId,
    itemId: input.itemId,
    targetId: null,
    now,
  });
}

export async function changeTerm(
  { db, clock }: ServiceContext,
  user: User,
  termId: string,
  input: TermChangeRequest,
): Promise<Term> {
  const now = clock();
  const operation = { ...input, occurredAt: capOccurredAt(input.occurredAt, now) };
  const { id, storeId, itemId } = await requireSurvivingTerm(db, user.chainId, termId);
  const { term } = await writeTerm(db, { user, operation, storeId, itemId, targetId: id, now });
  return term;
}

/**
 * Commits each operation by itself, and stops at the first refused one, because the later ones may
 * depend on it. Throws the refusal only if no operation precedes it.
 */
export async function applyTermBatch(
  context: ServiceContext,
  user: User,
  operations: BatchOperation[],
): Promise<Term[]> {
  const terms: Term[] = [];
  try {
    for (const operation of operations) {
      terms.push(
        operation.action === 'create'
          ? (await createTerm(context, user, operation)).term
          : await changeTerm(context, user, operation.id, operation),
      );
    }
  } catch (error) {
    if (!(error instanceof ProblemError) || terms.length === 0) throw error;
  }
  return terms;
}
