import {
  applyTermOperation,
  isOpenStatus,
  type TermOperationContext,
  type TermOperationResult,
} from '@shelfround/domain';
import type { Card, Tag, Term, User } from '../../api/types';
import type { PhotoId } from '../../platform';
import { isTermWrite, toTermRequest } from '../queue/operation-kinds';
import type { QueuedOperation } from '../types';

export type TermRules = Omit<TermOperationContext, 'term' | 'openTermOnDate'>;

export interface TermPrediction {
  /** The terms that the operations changed. A deleted one maps to undefined. */
  changedTerms: Map<string, Term | undefined>;
  /** The ids of terms that the operations merged into others. */
  mergedIds: Map<string, string>;
  /** By `clientOpId`. */
  results: Map<string, TermOperationResult>;
}

export function followMerges(id: string, mergedIds: ReadonlyMap<string, string>): string {
  const mergedIntoId = mergedIds.get(id);
  return mergedIntoId === undefined ? id : followMerges(mergedIntoId, mergedIds);
}

/** Applies `entries` to `serverTerms`. Both belong to one item, since items never interact. */
export function predictTerms(
  serverTerms: ReadonlyMap<string, Term>,
  entries: readonly QueuedOperation[],
  rules: TermRules,
): TermPrediction {
  const terms = new Map(serverTerms);
  const { changedTerms, mergedIds, results }: TermPrediction = {
    changedTerms: new Map(),
    mergedIds: new Map(),
    results: new Map(),
  };

  for (const entry of entries) {
    const { operation } = entry;
    if (!isTermWrite(operation)) continue;
    const id = followMerges(operation.id, mergedIds);
    const expiryDate = 'expiryDate' in operation ? operation.expiryDate : undefined;
    const result = applyTermOperation(toTermRequest(operation, entry), {
      ...rules,
      term: terms.get(id),
      openTermOnDate: [...terms.values()].find(
        (term) => term.expiryDate === expiryDate && isOpenStatus(term.status),
      ),
    });
    results.set(operation.clientOpId, result);
    if (result.outcome !== 'applied') continue;

    if (result.term.id !== id) {
      mergedIds.delete(result.term.id);
      mergedIds.set(id, result.term.id);
    }
    if (result.deletedTerm) {
      terms.delete(result.deletedTerm.id);
      changedTerms.set(result.deletedTerm.id, undefined);
    }
    for (const saved of result.savedTerms) {
      const term = { ...saved, version: serverTerms.get(saved.id)?.version ?? 0 };
      terms.set(term.id, term);
      changedTerms.set(term.id, term);
    }
  }
  return { changedTerms, mergedIds, results };
}

/** JSON leaves out an undefined field, so it must not overwrite a value here either. */
function omitUndefined<Fields extends object>(fields: Fields): Fields {
  const entries = Object.entries(fields).filter(([, value]) => value !== undefined);
  return Object.fromEntries(entries) as Fields;
}

export function predictCard(
  serverCard: Card | undefined,
  entries: readonly QueuedOperation[],
  user: User,
  getPhotoUri: (photoId: PhotoId) => string,
): Card | undefined {
  let card = serverCard;
  for (const { operation, occurredAt } of entries) {
    if (operation.type === 'createCard') {
      card ??= {
        id: operation.id,
        chainId: user.chainId,
        photoUrl: null,
        shelfLife: null,
        variableMeasurePrefix: null,
        ...omitUndefined(operation.fields),
        createdBy: user.id,
        updatedAt: occurredAt,
        version: 0,
      };
    } else if (operation.type === 'updateCard') {
      card &&= { ...card, ...omitUndefined(operation.fields), updatedAt: occurredAt };
    } else if (operation.type === 'setCardPhoto') {
      card &&= { ...card, photoUrl: getPhotoUri(operation.photoId) };
    } else if (operation.type === 'deleteCard') {
      card = undefined;
    }
  }
  return card;
}

export function predictTag(
  serverTag: Tag | undefined,
  entries: readonly QueuedOperation[],
): Tag | undefined {
  let tag = serverTag;
  for (const { operation, storeId } of entries) {
    if (operation.type === 'createTag') {
      tag ??= { id: operation.id, storeId, ...operation.fields, version: 0 };
    } else if (operation.type === 'updateTag') {
      tag &&= { ...tag, ...omitUndefined(operation.fields) };
    } else if (operation.type === 'deleteTag') {
      tag = undefined;
    }
  }
  return tag;
}
