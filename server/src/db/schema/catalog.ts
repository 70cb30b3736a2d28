import { LIMITS, SHELF_LIFE_UNITS } from '@shelfround/domain';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  customType,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  timestamp,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { chainColumns, referenceWithinChain, users } from './chains';
import { hasLengthWithin, INSTANT, isWithin, tombstoneColumns, versionColumns } from './columns';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const shelfLifeUnitEnum = pgEnum('shelf_life_unit', SHELF_LIFE_UNITS);

export const sections = pgTable(
  'sections',
  {
    id: uuid().primaryKey(),
    ...chainColumns,
    name: text().notNull(),
    sortOrder: integer().notNull(),
    discountDays: integer().notNull().default(0),
    discountPercent: integer().notNull().default(0),
    /** Marks the virtual section "Discount". */
    isSystem: boolean().notNull().default(false),
    /** Marks the section "Other", which takes the cards that name no existing section. */
    isFallback: boolean().notNull().default(false),
    ...versionColumns,
    ...tombstoneColumns,
  },
  (table) => [
    unique('sections_chain_id_key').on(table.chainId, table.id),
    uniqueIndex('sections_name_key')
      .on(table.chainId, sql`lower(${table.name})`)
      .where(sql`${table.deletedAt} is null`),
    uniqueIndex('sections_system_key')
      .on(table.chainId)
      .where(sql`${table.isSystem}`),
    uniqueIndex('sections_fallback_key')
      .on(table.chainId)
      .where(sql`${table.isFallback}`),
    check('sections_name_check', hasLengthWithin(table.name, LIMITS.nameLength)),
    check('sections_discount_days_check', isWithin(table.discountDays, LIMITS.discountDays)),
    check(
      'sections_discount_percent_check',
      isWithin(table.discountPercent, LIMITS.discountPercent),
    ),
  ],
);

export const cards = pgTable(
  'cards',
  {
    id: uuid().primaryKey(),
    // The keys to the section and the creator cover it. A third check per row would slow imports.
    chainId: uuid().notNull(),
    barcode: text(),
    /** `getBarcodeKey(barcode)`. */
    barcodeKey: text(),
    plu: text(),
    title: text().notNull(),
    sectionId: uuid().notNull(),
    photoUrl: text(),
    shelfLifeAmount: integer(),
    shelfLifeUnit: shelfLifeUnitEnum(),
    variableMeasurePrefix: text(),
    createdBy: uuid().notNull(),
    updatedAt: timestamp(INSTANT).notNull().defaultNow(),
    ...versionColumns,
    ...tombstoneColumns,
  },
  (table) => [
    unique('cards_chain_id_key').on(table.chainId, table.id),
    uniqueIndex('cards_barcode_key')
      .on(table.chainId, table.barcodeKey)
      .where(sql`${table.deletedAt} is null`),
    index('cards_sync_index').on(table.chainId, table.version, table.id),
    referenceWithinChain('cards_section_fkey', [table.chainId, table.sectionId], sections),
    referenceWithinChain('cards_created_by_fkey', [table.chainId, table.createdBy], users),
    check('cards_title_check', hasLengthWithin(table.title, LIMITS.titleLength)),
    check('cards_barcode_check', hasLengthWithin(table.barcode, LIMITS.barcodeLength)),
    check(
      'cards_barcode_key_check',
      sql`(${table.barcode} is null) = (${table.barcodeKey} is null)`,
    ),
    check('cards_plu_check', hasLengthWithin(table.plu, LIMITS.pluLength)),
    check('cards_shelf_life_amount_check', isWithin(table.shelfLifeAmount, LIMITS.shelfLifeAmount)),
    check(
      'cards_shelf_life_unit_check',
      sql`(${table.shelfLifeAmount} is null) = (${table.shelfLifeUnit} is null)`,
    ),
    check('cards_prefix_check', sql`${table.variableMeasurePrefix} ~ '^[0-9]{6,8}$'`),
  ],
);

/** Item photos. The server generates `id` at random, because reading a photo needs no token. */
export const media = pgTable(
  'media',
  {
    id: uuid().primaryKey(),
    ...chainColumns,
    image: bytea().notNull(),
    thumbnail: bytea().notNull(),
    createdAt: timestamp(INSTANT).notNull().defaultNow(),
    /** The uploader, until a card first refers to the photo. */
    pendingUserId: uuid(),
    /** When the photo was uploaded or last left a card. Null once a card has taken it. */
    detachedAt: timestamp(INSTANT),
  },
  (table) => [
    index('media_detached_index')
      .on(table.detachedAt)
      .where(sql`${table.detachedAt} is not null`),
    referenceWithinChain('media_pending_user_fkey', [table.chainId, table.pendingUserId], users),
  ],
);

/** The operator's product list behind `GET /lookup/:barcode`. It holds no chain's data. */
export const referenceProducts = pgTable('reference_products', {
  barcodeKey: text().primaryKey(),
  title: text().notNull(),
  plu: text(),
  photoUrl: text(),
});

export type SectionRow = typeof sections.$inferSelect;
export type CardRow = typeof cards.$inferSelect;
