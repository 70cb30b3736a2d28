import {
  applyTermOperation,
  getStoreToday,
  isOpenStatus,
  type CreateTermOperation,
  type TermChange,
  type TermOperation,
  type TermRefusalCode,
} from '@shelfround/domain';
import type { Term, User } from '../../src/api/types';
import { followMerges } from '../../src/sync/view/predict-rows';
import { ProblemError, requireFound, type MemoryDatabase } from './database';
import type { RouteRequest, Routes, Tombstone, WriteInput } from './route-types';

type TermInput = WriteInput & { occurredAt?: string };
type ChangeInput = TermInput & TermChange & { baseQuantity?: number };
type CreateInput = TermInput & Omit<CreateTermOperation, 'action' | 'occurredAt'>;

type TermWriteInput = ChangeInput | (CreateInput & { action: 'create' });

interface ClosedTermQuery extends Partial<Pick<Term, 'itemId' | 'status'>> {
  storeId: string;
  sectionId?: string;
  tagId?: string;
  from?: string;
  to?: string;
  cursor?: string;
  limit?: string;
}

const STATUS_BY_REFUSAL: Record<TermRefusalCode, number> = {
  not_found: 404,
  term_closed: 409,
  expiry_too_far: 422,
  quantity_limit_exceeded: 422,
};

function findSurvivingTerm(database: MemoryDatabase, id: string): Term | undefined {
  return database.terms.get(followMerges(id, database.mergedTermIds));
}

function applyOperation(
  database: MemoryDatabase,
  user: User,
  operation: TermOperation & WriteInput,
): { id: string } {
  const isCreate = operation.action === 'create';
  const target = findSurvivingTerm(database, operation.id);
  if (operation.action === 'delete' && target?.deleted) {
    database.requireStore(user, target.storeId);
    return target;
  }

  const term = isCreate ? undefined : requireFound(target);
  const { storeId, itemId } = term ?? (operation as CreateTermOperation);
  const store = database.requireStore(user, storeId);
  const card = database.requireCard(user, itemId);
  if (isCreate && target) throw new ProblemError(409, 'id_in_use');

  const expiryDate = 'expiryDate' in operation ? operation.expiryDate : undefined;
  const result = applyTermOperation(operation, {
    userId: user.id,
    today: getStoreToday(database.getNow(), store.timezone),
    removalLeadDays: store.removalLeadDays,
    discountDays: database.sections.get(card.sectionId)?.discountDays ?? 0,
    term,
    openTermOnDate: [...database.terms.values()].find(
      (row) =>
        row.itemId === itemId &&
        row.storeId === storeId &&
        row.expiryDate === expiryDate &&
        isOpenStatus(row.status) &&
        !row.deleted,
    ),
  });
  if (result.outcome === 'refused')
    throw new ProblemError(STATUS_BY_REFUSAL[result.code], result.code);
  if (result.outcome === 'unchanged') return result.term;

  if (term && result.deletedTerm) {
    const { mergedIntoId } = result.deletedTerm;
    if (mergedIntoId) database.mergedTermIds.set(term.id, mergedIntoId);
    database.saveRow(database.terms, { ...term, deleted: true });
  }
  for (const saved of result.savedTerms) {
    const tagIds = saved.tagIds.filter((id) => {
      const tag = database.tags.get(id);
      return tag?.storeId === storeId && !tag.deleted;
    });
    database.saveRow(database.terms, { ...saved, tagIds });
  }
  return result.term;
}

function writeTerm({ database, input, getUser }: RouteRequest<TermWriteInput>): Term {
  const user = getUser();
  const now = database.getNow().toISOString();
  const occurredAt = input.occurredAt && input.occurredAt < now ? input.occurredAt : now;
  const resultId = database.writeOnce(user, input.clientOpId, () =>
    applyOperation(database, user, { ...input, occurredAt }),
  );
  return findSurvivingTerm(database, resultId) as Term;
}

function createTerm(request: RouteRequest<CreateInput>): Term {
  return writeTerm({ ...request, input: { ...request.input, action: 'create' } });
}

function deleteTerm(request: RouteRequest<TermInput & { baseQuantity?: string }>): Tombstone {
  const baseQuantity = Number(request.input.baseQuantity) || undefined;
  const input = { ...request.input, action: 'delete', baseQuantity } as const;
  const { id, version } = writeTerm({ ...request, input });
  return { id, version };
}

function writeBatch(request: RouteRequest<{ operations: TermWriteInput[] }>): { terms: Term[] } {
  const terms: Term[] = [];
  try {
    for (const input of request.input.operations) terms.push(writeTerm({ ...request, input }));
  } catch (error) {
    if (!(error instanceof ProblemError) || terms.length === 0) throw error;
  }
  return { terms };
}

function listClosedTerms({ database, input, getUser }: RouteRequest<ClosedTermQuery>): {
  terms: Term[];
  nextCursor: string | null;
} {
  const { storeId, itemId, status, sectionId, tagId, from, to } = input;
  database.requireStore(getUser(), storeId);
  const terms = [...database.terms.values()]
    .filter((term) => term.storeId === storeId && !isOpenStatus(term.status))
    .filter((term) => (!itemId || term.itemId === itemId) && (!status || term.status === status))
    .filter((term) => !sectionId || database.cards.get(term.itemId)?.sectionId === sectionId)
    .filter((term) => !tagId || term.tagIds.includes(tagId))
    .filter((term) => (!from || term.expiryDate >= from) && (!to || term.expiryDate <= to))
    .sort((left, right) => Date.parse(right.closedAt ?? '') - Date.parse(left.closedAt ?? ''));

  const startIndex = Number(input.cursor ?? 0);
  const endIndex = startIndex + Number(input.limit ?? 100);
  const nextCursor = endIndex < terms.length ? String(endIndex) : null;
  return { terms: terms.slice(startIndex, endIndex), nextCursor };
}

export const TERM_ROUTES: Routes = {
  'GET /terms': listClosedTerms,
  'POST /terms': createTerm,
  'POST /terms/batch': writeBatch,
  'PATCH /terms/:id': writeTerm,
  'DELETE /terms/:id': deleteTerm,
};
