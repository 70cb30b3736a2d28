import type { Section } from '../../api/types';
import { useShelfQuery } from '../../context';
import type { ShelfIndex } from '../../sync/shelf';

function getSections(shelf: ShelfIndex): Section[] {
  return shelf.getSections();
}

function countCardsBySection(shelf: ShelfIndex): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { sectionId } of shelf.data.cards.values()) {
    counts.set(sectionId, (counts.get(sectionId) ?? 0) + 1);
  }
  return counts;
}

/** The chain's sections in floor order, without the system section. */
export function useSections(): Section[] {
  return useShelfQuery(getSections);
}

/** The number of cards by section id. An empty section has no entry. */
export function useCardCounts(): ReadonlyMap<string, number> {
  return useShelfQuery(countCardsBySection);
}
