import { and, eq, isNull } from 'drizzle-orm';
import { getOnlyRow, type Queryable } from '../../db/database';
import { sections, type SectionRow } from '../../db/schema';
import { ProblemError, requireFound } from '../../problem-error';

/** Also returns a deleted section. */
export async function requireSection(
  db: Queryable,
  chainId: string,
  id: string,
): Promise<SectionRow> {
  const [section] = await db
    .select()
    .from(sections)
    .where(and(eq(sections.id, id), eq(sections.chainId, chainId)));
  return requireFound(section, `Section ${id}`);
}

export function listSections(db: Queryable, chainId: string): Promise<SectionRow[]> {
  return db
    .select()
    .from(sections)
    .where(and(eq(sections.chainId, chainId), isNull(sections.deletedAt)))
    .orderBy(sections.sortOrder, sections.name);
}

/** An offline phone may name a section that has since been deleted. Its card goes to "Other". */
export async function resolveCardSection(
  db: Queryable,
  chainId: string,
  id: string,
): Promise<SectionRow> {
  const section = await requireSection(db, chainId, id);
  if (section.isSystem) {
    throw new ProblemError(
      'section_protected',
      `No card can be assigned to the system section ${id}`,
    );
  }
  if (!section.deletedAt) return section;
  return getOnlyRow(
    await db
      .select()
      .from(sections)
      .where(and(eq(sections.chainId, chainId), eq(sections.isFallback, true))),
  );
}
