import { randomUUID } from 'node:crypto';
import { LIMITS } from '@shelfround/domain';
import type { SectionRow } from '../../db/schema';
import { ProblemError, requireFound } from '../../problem-error';

export type NewSection = Pick<SectionRow, 'id' | 'name' | 'sortOrder'>;

export interface SectionResolver {
  fallbackSectionId: string;
  /** The sections that `getSectionId` has created, in floor order after the existing ones. */
  newSections: NewSection[];
  isReservedName(name: string): boolean;
  getSectionId(name: string): string;
}

/** Equates every pair of names that the unique index on `lower(name)` does. */
function getNameKey(name: string): string {
  return name.replaceAll('İ', 'i').toLowerCase().replaceAll('ς', 'σ');
}

export function createSectionResolver(sections: SectionRow[]): SectionResolver {
  const idsByName = new Map(sections.map(({ id, name }) => [getNameKey(name), id]));
  const systemNames = sections
    .filter(({ isSystem }) => isSystem)
    .map(({ name }) => getNameKey(name));
  const fallbackSection = sections.find(({ isFallback }) => isFallback);
  const firstSortOrder = Math.max(...sections.map(({ sortOrder }) => sortOrder)) + 1;
  const newSections: NewSection[] = [];

  function addSection(name: string): string {
    if (newSections.length === LIMITS.importNewSections) {
      throw new ProblemError(
        'import_too_many_sections',
        `The file names more than ${LIMITS.importNewSections} new sections.`,
      );
    }
    const id = randomUUID();
    newSections.push({ id, name, sortOrder: firstSortOrder + newSections.length });
    idsByName.set(getNameKey(name), id);
    return id;
  }

  return {
    fallbackSectionId: requireFound(fallbackSection, 'The fallback section').id,
    newSections,
    isReservedName: (name) => systemNames.includes(getNameKey(name)),
    getSectionId: (name) => idsByName.get(getNameKey(name)) ?? addSection(name),
  };
}
