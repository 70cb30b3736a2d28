import { and, eq, isNull } from 'drizzle-orm';
import { readSnapshot, type Transaction } from '../../db/database';
import { cards, sections } from '../../db/schema';
import type { User } from '../../schemas/entities';
import { sortByRowNumber } from '../catalog-file/deduplicate-rows';
import { readCatalog } from '../catalog-file/read-catalog';
import type { Catalog, RowError, RowWarning } from '../catalog-file/types';
import type { ServiceContext } from '../context';
import { writeOnce } from '../operations';
import { enqueueRecomputation } from '../recomputation/enqueue-recomputation';
import { applyImport } from './apply-import';
import { planImport, type ImportPlan } from './plan-import';

export interface ImportInput {
  clientOpId: string;
  file: Buffer;
}

export interface ImportResult {
  createdCount: number;
  updatedCount: number;
  unchangedCount: number;
  createdSectionNames: string[];
  ignoredColumnNames: string[];
  rowErrors: RowError[];
  rowWarnings: RowWarning[];
}

async function planForChain(
  tx: Transaction,
  chainId: string,
  catalog: Catalog,
): Promise<ImportPlan> {
  const { id, barcode, barcodeKey, plu, title, sectionId, shelfLifeAmount, shelfLifeUnit } = cards;
  return planImport(catalog.rows, {
    cards: await tx
      .select({ id, barcode, barcodeKey, plu, title, sectionId, shelfLifeAmount, shelfLifeUnit })
      .from(cards)
      .where(and(eq(cards.chainId, chainId), isNull(cards.deletedAt)))
      .orderBy(cards.id),
    sections: await tx
      .select()
      .from(sections)
      .where(and(eq(sections.chainId, chainId), isNull(sections.deletedAt))),
  });
}

function summarizeImport(catalog: Catalog, plan: ImportPlan): ImportResult {
  const rejectedRowNumbers = new Set(plan.rowErrors.map(({ rowNumber }) => rowNumber));
  return {
    createdCount: plan.newCards.length,
    updatedCount: plan.updatedCards.length,
    unchangedCount: plan.unchangedCount,
    createdSectionNames: plan.newSections.map(({ name }) => name),
    ignoredColumnNames: catalog.ignoredColumnNames,
    rowErrors: sortByRowNumber([...catalog.rowErrors, ...plan.rowErrors]),
    rowWarnings: catalog.rowWarnings.filter(({ rowNumber }) => !rejectedRowNumbers.has(rowNumber)),
  };
}

/** Returns what `importCards` would do now, and changes nothing. */
export async function previewImport(
  { db }: ServiceContext,
  user: User,
  { file }: ImportInput,
): Promise<ImportResult> {
  const catalog = await readCatalog(file);
  return summarizeImport(
    catalog,
    await readSnapshot(db, (tx) => planForChain(tx, user.chainId, catalog)),
  );
}

/** Applies the file's valid rows in one transaction. A repeat returns the first result. */
export async function importCards(
  context: ServiceContext,
  user: User,
  { clientOpId, file }: ImportInput,
): Promise<ImportResult> {
  const { chainId } = user;
  const catalog = await readCatalog(file);
  const { summary } = await writeOnce<ImportResult>(
    context.db,
    { user, clientOpId, kind: 'import', scope: { type: 'chain', id: chainId } },
    async (tx, version) => {
      const plan = await planForChain(tx, chainId, catalog);
      await applyImport(tx, plan, { chainId, userId: user.id, version, now: context.clock() });
      if (plan.hasMovedCards) await enqueueRecomputation(tx, { chainId });
      return { resultId: chainId, summary: summarizeImport(catalog, plan) };
    },
  );
  if (!summary) throw new Error(`The import ${clientOpId} was recorded without its summary.`);
  return summary;
}
