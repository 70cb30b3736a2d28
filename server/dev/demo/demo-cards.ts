import { randomUUID } from 'node:crypto';
import { getVariableMeasurePrefix, hasValidCheckDigit } from '@shelfround/domain';
import type { cards, sections } from '../../src/db/schema';
import { getBarcodeColumns } from '../../src/services/cards/card-columns';
import { DEMO_CATALOG, type CatalogItem } from './catalog';

/** GS1 reserves this prefix for examples, so no real product has these barcodes. */
const EXAMPLE_PREFIX = '952';
const FIRST_PLU = 10_401;
const MAX_CALCULATED_SHELF_LIFE_DAYS = 7;

export interface ChainStamp {
  chainId: string;
  version: number;
}

export type DemoSection = typeof sections.$inferInsert & {
  discountDays: number;
  discountPercent: number;
};

export interface DemoCard {
  row: Omit<typeof cards.$inferInsert, 'createdBy'>;
  section: DemoSection;
  shelfLifeDays: number;
  photo: CatalogItem[2];
}

function appendCheckDigit(digits: string): string {
  return [...'0123456789'].map((digit) => digits + digit).find(hasValidCheckDigit) ?? digits;
}

function buildCard(
  [title, shelfLifeDays, photo, label]: CatalogItem,
  section: DemoSection,
  plu: number,
): DemoCard {
  const isSoldByWeight = label === 'scale_label';
  const barcode = appendCheckDigit(
    isSoldByWeight ? `23${plu}00450` : `${EXAMPLE_PREFIX}0000${plu}`,
  );
  const hasShelfLife = shelfLifeDays <= MAX_CALCULATED_SHELF_LIFE_DAYS;
  const row: DemoCard['row'] = {
    ...getBarcodeColumns({
      barcode: label === 'no_barcode' ? null : barcode,
      variableMeasurePrefix: isSoldByWeight ? getVariableMeasurePrefix(barcode) : null,
    }),
    id: randomUUID(),
    chainId: section.chainId,
    title,
    plu: String(plu),
    sectionId: section.id,
    shelfLifeAmount: hasShelfLife ? shelfLifeDays : null,
    shelfLifeUnit: hasShelfLife ? 'days' : null,
    version: section.version,
  };
  return { row, section, shelfLifeDays, photo };
}

export function buildDemoCatalog(stamp: ChainStamp): {
  sectionRows: (typeof sections.$inferInsert)[];
  demoCards: DemoCard[];
} {
  const sectionRows: (typeof sections.$inferInsert)[] = [];
  const demoCards = DEMO_CATALOG.flatMap(({ items, ...rule }, sortOrder) => {
    const section = { ...stamp, ...rule, id: randomUUID(), sortOrder };
    sectionRows.push(section);
    return items.map((item, index) =>
      buildCard(item, section, FIRST_PLU + sortOrder * 1000 + index),
    );
  });
  const sortOrder = sectionRows.length;
  sectionRows.push(
    { ...stamp, id: randomUUID(), name: 'Other', sortOrder, isFallback: true },
    { ...stamp, id: randomUUID(), name: 'Discount', sortOrder: sortOrder + 1, isSystem: true },
  );
  return { sectionRows, demoCards };
}
