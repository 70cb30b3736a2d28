import type { TFunction } from 'i18next';
import type { Tag } from '../../api/types';
import { joinDetails } from '../../i18n/format-text';
import type { ShelfTerm, TermList } from '../../sync/shelf';
import type { SyncData } from '../../sync/types';

export function getTotalsText(t: TFunction, totals: Omit<TermList, 'groups'>): string {
  return joinDetails([
    t('common.terms', { count: totals.termCount }),
    t('common.pieces', { count: totals.pieceCount }),
  ]);
}

export function getTermTags(data: SyncData, { term }: ShelfTerm): Tag[] {
  return term.tagIds.flatMap((tagId) => data.tags.get(tagId) ?? []);
}

/** Names who closed a closed term, and who added an open one. */
export function getAuthorText(t: TFunction, data: SyncData, { term }: ShelfTerm): string {
  const name = data.users.get(term.closedBy ?? term.createdBy)?.displayName;
  if (name === undefined) return '';
  return t(term.closedBy ? 'terms.closedBy' : 'terms.addedBy', { name });
}
