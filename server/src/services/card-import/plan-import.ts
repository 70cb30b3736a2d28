import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { getBarcodeKey } from '@shelfround/domain';
import type { SectionRow } from '../../db/schema';
import { forEachYielding } from '../batches';
import { deduplicateRows } from '../catalog-file/deduplicate-rows';
import type { CatalogRow, RowError } from '../catalog-file/types';
import { createCardMatcher, getItemKey, getPluKey, type ImportedCard } from './match-cards';
import { createSectionResolver, type NewSection, type SectionResolver } from './section-resolver';

export interface ImportPlan {
  newSections: NewSection[];
  newCards: ImportedCard[];
  updatedCards: ImportedCard[];
  unchangedCount: number;
  /** The stored status of terms depends on their card's section. */
  hasMovedCards: boolean;
  rowErrors: RowError[];
}

function createCard({ barcode, title }: CatalogRow, sectionId: string): ImportedCard {
  return {
    id: randomUUID(),
    barcode,
    barcodeKey: barcode === null ? null : getBarcodeKey(barcode),
    plu: null,
    title,
    sectionId,
    shelfLifeAmount: null,
    shelfLifeUnit: null,
  };
}

/** An empty cell keeps the card's value, and so does another spelling of its barcode or PLU. */
function applyRow(card: ImportedCard, row: CatalogRow, sections: SectionResolver): ImportedCard {
  const hasOtherPlu = row.plu !== null && getPluKey(row.plu) !== getPluKey(card.plu ?? '');
  return {
    ...card,
    title: row.title,
    plu: hasOtherPlu ? row.plu : card.plu,
    sectionId: row.section === null ? card.sectionId : sections.getSectionId(row.section),
    shelfLifeAmount: row.shelfLifeDays ?? card.shelfLifeAmount,
    shelfLifeUnit: row.shelfLifeDays === null ? card.shelfLifeUnit : 'days',
  };
}

/** Decides what each row does to a chain that has the given cards and sections. */
export async function planImport(
  rows: CatalogRow[],
  chain: { cards: ImportedCard[]; sections: SectionRow[] },
): Promise<ImportPlan> {
  const { uniqueRows, duplicateErrors } = await deduplicateRows(rows, getItemKey);
  const findCards = await createCardMatcher(chain.cards, uniqueRows);
  const sections = createSectionResolver(chain.sections);
  const plan: ImportPlan = {
    newSections: sections.newSections,
    newCards: [],
    updatedCards: [],
    unchangedCount: 0,
    hasMovedCards: false,
    rowErrors: duplicateErrors,
  };

  await forEachYielding(uniqueRows, (row) => {
    const { rowNumber, section, plu } = row;
    const [card, secondMatch] = findCards(row);
    if (section !== null && sections.isReservedName(section)) {
      plan.rowErrors.push({ rowNumber, code: 'section_reserved', value: section });
    } else if (secondMatch) {
      plan.rowErrors.push({ rowNumber, code: 'plu_ambiguous', value: plu ?? '' });
    } else if (!card) {
      plan.newCards.push(applyRow(createCard(row, sections.fallbackSectionId), row, sections));
    } else {
      const updatedCard = applyRow(card, row, sections);
      if (isDeepStrictEqual(updatedCard, card)) plan.unchangedCount += 1;
      else plan.updatedCards.push(updatedCard);
      plan.hasMovedCards ||= updatedCard.sectionId !== card.sectionId;
    }
  });
  return plan;
}
