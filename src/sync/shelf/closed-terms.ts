import { isOpenStatus } from '@shelfround/domain';
import type { Term } from '../../api/types';
import type { SyncData } from '../types';
import type { ClosedTermFilter } from './types';

export function findClosedTerms(data: SyncData, filter: ClosedTermFilter): Term[] {
  const { status, itemId, sectionId, tagId, from, to } = filter;
  return [...data.terms.values()].filter(
    (term) =>
      (status ? term.status === status : !isOpenStatus(term.status)) &&
      (!itemId || term.itemId === itemId) &&
      (!sectionId || data.cards.get(term.itemId)?.sectionId === sectionId) &&
      (!tagId || term.tagIds.includes(tagId)) &&
      (!from || term.expiryDate >= from) &&
      (!to || term.expiryDate <= to),
  );
}
