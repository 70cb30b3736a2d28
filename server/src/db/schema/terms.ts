import { LIMITS, TAG_COLORS, TERM_STATUSES } from '@shelfround/domain';
import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
  date,
  foreignKey,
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
import { cards } from './catalog';
import { chainColumns, referenceWithinChain, stores, users } from './chains';
import { hasLengthWithin, INSTANT, isWithin, tombstoneColumns, versionColumns } from './columns';

export const tagColorEnum = pgEnum('tag_color', TAG_COLORS);
export const termStatusEnum = pgEnum('term_status', TERM_STATUSES);
export const termActionEnum = pgEnum('term_action', [
  'create',
  'edit',
  'remove',
  'sold_out',
  'discount_applied',
  'delete',
]);

export const tags = pgTable(
  'tags',
  {
    id: uuid().primaryKey(),
    ...chainColumns,
    storeId: uuid().notNull(),
    name: text().notNull(),
    color: tagColorEnum().notNull(),
    ...versionColumns,
    ...tombstoneColumns,
  },
  (table) => [
    uniqueIndex('tags_name_key')
      .on(table.storeId, sql`lower(${table.name})`)
      .where(sql`${table.deletedAt} is null`),
    index('tags_sync_index').on(table.storeId, table.version, table.id),
    referenceWithinChain('tags_store_fkey', [table.chainId, table.storeId], stores),
    check('tags_name_check', hasLengthWithin(table.name, LIMITS.tagNameLength)),
  ],
);

export const terms = pgTable(
  'terms',
  {
    id: uuid().primaryKey(),
    // The foreign keys below cover it, and a key of its own would lock the chain's row per write.
    chainId: uuid().notNull(),
    storeId: uuid().notNull(),
    itemId: uuid().notNull(),
    expiryDate: date().notNull(),
    quantity: integer().notNull(),
    status: termStatusEnum().notNull(),
    tagIds: uuid().array().notNull().default([]),
    clientOpId: uuid().notNull(),
    createdBy: uuid().notNull(),
    createdAt: timestamp(INSTANT).notNull(),
    closedBy: uuid(),
    closedAt: timestamp(INSTANT),
    discountAppliedAt: timestamp(INSTANT),
    /** The percent on the term's price tag. */
    discountPercent: integer(),
    /** On a tombstone, the term that took over the quantity. */
    mergedIntoId: uuid(),
    ...versionColumns,
    ...tombstoneColumns,
  },
  (table) => {
    const isOpen = sql`${table.closedAt} is null and ${table.deletedAt} is null`;
    return [
      unique('terms_store_id_key').on(table.storeId, table.id),
      unique('terms_client_op_id_key').on(table.createdBy, table.clientOpId),
      uniqueIndex('terms_open_key').on(table.storeId, table.expiryDate, table.itemId).where(isOpen),
      index('terms_closed_index')
        .on(table.storeId, table.closedAt, table.id)
        .where(sql`${table.closedAt} is not null`),
      index('terms_closed_expiry_index')
        .on(table.storeId, table.expiryDate, table.closedAt, table.id)
        .where(sql`${table.closedAt} is not null`),
      index('terms_closed_tags_index')
        .using('gin', table.tagIds)
        .where(sql`${table.closedAt} is not null`),
      index('terms_sync_index').on(table.storeId, table.version, table.id),
      index('terms_item_index').on(table.itemId, table.storeId),
      referenceWithinChain('terms_store_fkey', [table.chainId, table.storeId], stores),
      referenceWithinChain('terms_item_fkey', [table.chainId, table.itemId], cards),
      referenceWithinChain('terms_created_by_fkey', [table.chainId, table.createdBy], users),
      referenceWithinChain('terms_closed_by_fkey', [table.chainId, table.closedBy], users),
      foreignKey({
        name: 'terms_merged_into_fkey',
        columns: [table.storeId, table.mergedIntoId],
        foreignColumns: [table.storeId, table.id],
      }),
      check('terms_quantity_check', isWithin(table.quantity, LIMITS.quantity)),
      check(
        'terms_discount_percent_check',
        isWithin(table.discountPercent, LIMITS.discountPercent),
      ),
      check(
        'terms_closed_at_check',
        sql`(${table.status} in ('removed', 'sold_out')) = (${table.closedAt} is not null)`,
      ),
      check(
        'terms_closed_by_check',
        sql`(${table.closedBy} is null) = (${table.closedAt} is null)`,
      ),
    ];
  },
);

/** Matches the predicate of the partial indexes on open terms. */
export const isOpenTerm = sql`(${terms.closedAt} is null and ${terms.deletedAt} is null)`;

export const actionLogs = pgTable(
  'action_logs',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    chainId: uuid().notNull(),
    storeId: uuid().notNull(),
    userId: uuid().notNull(),
    termId: uuid().notNull(),
    action: termActionEnum().notNull(),
    /** The number of pieces that the user acted on. */
    quantity: integer().notNull(),
    /** When the user acted, which for an offline phone precedes the write. */
    at: timestamp(INSTANT).notNull(),
  },
  (table) => [
    index('action_logs_store_index').on(table.storeId, table.at),
    referenceWithinChain('action_logs_user_fkey', [table.chainId, table.userId], users),
    foreignKey({
      name: 'action_logs_term_fkey',
      columns: [table.storeId, table.termId],
      foreignColumns: [terms.storeId, terms.id],
    }),
  ],
);

export type TagRow = typeof tags.$inferSelect;
export type TermRow = typeof terms.$inferSelect;
