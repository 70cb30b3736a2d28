import { eq } from 'drizzle-orm';
import { sections } from '../../db/schema';
import { requireFound } from '../../problem-error';
import type { Section, User } from '../../schemas/entities';
import { writeChainOnce } from '../chain-write';
import type { ServiceContext } from '../context';
import { toSection } from '../entities';
import { listSections } from './find-section';

/**
 * Another admin may have changed the sections since the list was loaded. Deleted ones are skipped,
 * and those missing from `sectionIds` follow the listed ones in their previous order.
 */
export async function reorderSections(
  { db }: ServiceContext,
  user: User,
  { clientOpId, sectionIds }: { clientOpId: string; sectionIds: string[] },
): Promise<Section[]> {
  const { chainId } = user;
  await writeChainOnce(db, { user, clientOpId, kind: 'section_order' }, async (tx, version) => {
    const rows = await tx
      .select()
      .from(sections)
      .where(eq(sections.chainId, chainId))
      .orderBy(sections.sortOrder, sections.name);
    const rowsById = new Map(rows.map((row) => [row.id, row]));
    const listedRows = sectionIds.map((id) => requireFound(rowsById.get(id), `Section ${id}`));
    const orderedRows = [...new Set([...listedRows, ...rows])].filter((row) => !row.deletedAt);

    for (const [sortOrder, row] of orderedRows.entries()) {
      if (row.sortOrder === sortOrder) continue;
      await tx.update(sections).set({ sortOrder, version }).where(eq(sections.id, row.id));
    }
    return chainId;
  });
  return (await listSections(db, chainId)).map(toSection);
}
