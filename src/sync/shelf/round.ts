import { needsPriceTag } from '@shelfround/domain';
import type { Section } from '../../api/types';
import type { TermIndex } from './term-index';
import type { DiscountList, Round, ShelfTerm, TermGroup } from './types';

export function isPriceTagMissing({ term, section }: ShelfTerm): boolean {
  return needsPriceTag(term, section?.discountPercent ?? 0);
}

export function splitByPriceTag(discountTerms: readonly ShelfTerm[]): DiscountList {
  return {
    needsPriceTag: discountTerms.filter(isPriceTagMissing),
    hasPriceTag: discountTerms.filter((shelfTerm) => !isPriceTagMissing(shelfTerm)),
  };
}

/** Terms whose section is unknown form a last group, whose key is undefined. */
export function groupBySection(
  terms: readonly ShelfTerm[],
  sections: readonly Section[],
): TermGroup<Section | undefined>[] {
  const termsBySection = new Map<Section | undefined, ShelfTerm[]>(
    [...sections, undefined].map((section) => [section, []]),
  );
  for (const shelfTerm of terms) termsBySection.get(shelfTerm.section)?.push(shelfTerm);
  return [...termsBySection]
    .map(([key, sectionTerms]) => ({ key, terms: sectionTerms }))
    .filter((group) => group.terms.length > 0);
}

/** Counts the terms that were a task of today's round and no longer are. */
function countDoneTasks(termIndex: TermIndex, discountList: DiscountList): number {
  const isTaggedToday = ({ term }: ShelfTerm) =>
    termIndex.day.includesInstant(term.discountAppliedAt);

  function wasTask(closedTerm: ShelfTerm): boolean {
    const status = termIndex.getOpenStatus(closedTerm.daysLeft, closedTerm.section);
    if (status === 'discount') return isPriceTagMissing(closedTerm) || isTaggedToday(closedTerm);
    return status === 'to_remove';
  }

  return (
    [...termIndex.closedTodayTerms.values()].filter(wasTask).length +
    discountList.hasPriceTag.filter(isTaggedToday).length
  );
}

export function summarizeRound(termIndex: TermIndex): Round {
  const discountList = splitByPriceTag(termIndex.openTerms.getTerms('discount'));
  const toRemoveCount = termIndex.openTerms.getTerms('toRemove').length;
  const needsPriceTagCount = discountList.needsPriceTag.length;
  const remainingCount = toRemoveCount + needsPriceTagCount;
  const doneCount = countDoneTasks(termIndex, discountList);
  const taskCount = remainingCount + doneCount;
  return { toRemoveCount, needsPriceTagCount, remainingCount, doneCount, taskCount };
}
