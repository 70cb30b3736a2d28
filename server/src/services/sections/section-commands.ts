import { and, eq, isNull } from 'drizzle-orm';
import { cards, sections } from '../../db/schema';
import { ProblemError } from '../../problem-error';
import type { Section, Tombstone, User } from '../../schemas/entities';
import { requireRole } from '../access';
import { writeChainOnce } from '../chain-write';
import type { ServiceContext } from '../context';
import { toSection, toTombstone } from '../entities';
import { enqueueRecomputation } from '../recomputation/enqueue-recomputation';
import { listSections, requireSection } from './find-section';

const OPERATION_KIND = 'section';

export interface SectionChange {
  clientOpId: string;
  name?: string;
  sortOrder?: number;
  discountDays?: number;
  discountPercent?: number;
}

export interface NewSection extends SectionChange {
  id: string;
  name: string;
}

export async function createSection(
  { db }: ServiceContext,
  user: User,
  { clientOpId, ...fields }: NewSection,
): Promise<{ section: Section; isCreated: boolean }> {
  const { chainId } = user;
  const operation = { user, clientOpId, kind: OPERATION_KIND };
  const { resultId, isRepeat } = await writeChainOnce(db, operation, async (tx, version) => {
    const lastSortOrder = (await listSections(tx, chainId)).at(-1)?.sortOrder ?? 0;
    const sortOrder = fields.sortOrder ?? lastSortOrder + 1;
    await tx.insert(sections).values({ ...fields, chainId, sortOrder, version });
    return fields.id;
  });
  return { section: toSection(await requireSection(db, chainId, resultId)), isCreated: !isRepeat };
}

export async function updateSection(
  { db }: ServiceContext,
  user: User,
  id: string,
  { clientOpId, ...fields }: SectionChange,
): Promise<Section> {
  const { chainId } = user;
  const operation = { user, clientOpId, kind: OPERATION_KIND };
  const { resultId } = await writeChainOnce(db, operation, async (tx, version) => {
    const section = await requireSection(tx, chainId, id);
    requireRole(user, 'admin');
    if (section.deletedAt) throw new ProblemError('not_found', `Section ${id} was deleted`);
    if (section.isSystem) {
      throw new ProblemError('section_protected', `The system section ${id} cannot be changed`);
    }

    await tx
      .update(sections)
      .set({ ...fields, version })
      .where(eq(sections.id, id));
    const discountDays = fields.discountDays ?? section.discountDays;
    if (discountDays !== section.discountDays) await enqueueRecomputation(tx, { chainId });
    return id;
  });
  return toSection(await requireSection(db, chainId, resultId));
}

export async function deleteSection(
  { db, clock }: ServiceContext,
  user: User,
  id: string,
  clientOpId: string,
): Promise<Tombstone> {
  const { chainId } = user;
  const operation = { user, clientOpId, kind: OPERATION_KIND };
  const { resultId } = await writeChainOnce(db, operation, async (tx, version) => {
    const section = await requireSection(tx, chainId, id);
    requireRole(user, 'admin');
    if (section.deletedAt) return id;
    if (section.isSystem || section.isFallback) {
      throw new ProblemError('section_protected', `Section ${id} cannot be deleted`);
    }

    const cardCount = await tx.$count(
      cards,
      and(eq(cards.chainId, chainId), eq(cards.sectionId, id), isNull(cards.deletedAt)),
    );
    if (cardCount > 0) {
      throw new ProblemError('section_in_use', `Section ${id} is used by ${cardCount} card(s)`);
    }
    await tx.update(sections).set({ deletedAt: clock(), version }).where(eq(sections.id, id));
    return id;
  });
  return toTombstone(await requireSection(db, chainId, resultId));
}
