import { LIMITS, ROLES } from '@shelfround/domain';
import { sql } from 'drizzle-orm';
import {
  boolean,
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
  type AnyPgColumn,
  type ForeignKeyBuilder,
} from 'drizzle-orm/pg-core';
import { hasLengthWithin, INSTANT, isWithin, versionColumns } from './columns';

export const planEnum = pgEnum('plan', ['free', 'paid']);
export const subscriptionStatusEnum = pgEnum('subscription_status', [
  'none',
  'active',
  'past_due',
  'canceled',
]);
export const roleEnum = pgEnum('user_role', ROLES);

export const chains = pgTable(
  'chains',
  {
    id: uuid().primaryKey(),
    name: text().notNull(),
    plan: planEnum().notNull().default('free'),
    subscriptionStatus: subscriptionStatusEnum().notNull().default('none'),
    createdAt: timestamp(INSTANT).notNull().defaultNow(),
    ...versionColumns,
  },
  (table) => [check('chains_name_check', hasLengthWithin(table.name, LIMITS.nameLength))],
);

export const chainColumns = {
  chainId: uuid()
    .notNull()
    .references(() => chains.id),
};

/** Builds a foreign key that includes the chain id, so that it cannot point into another chain. */
export function referenceWithinChain(
  name: string,
  columns: [chainId: AnyPgColumn, id: AnyPgColumn],
  target: { chainId: AnyPgColumn; id: AnyPgColumn },
): ForeignKeyBuilder {
  return foreignKey({ name, columns, foreignColumns: [target.chainId, target.id] });
}

export const stores = pgTable(
  'stores',
  {
    id: uuid().primaryKey(),
    ...chainColumns,
    name: text().notNull(),
    removalLeadDays: integer().notNull().default(0),
    timezone: text().notNull(),
    /** The store's calendar date at the last recomputation of its terms' status. */
    lastRecomputedDate: date(),
    createdAt: timestamp(INSTANT).notNull().defaultNow(),
    ...versionColumns,
  },
  (table) => [
    unique('stores_chain_id_key').on(table.chainId, table.id),
    index('stores_sync_index').on(table.chainId, table.version, table.id),
    check('stores_name_check', hasLengthWithin(table.name, LIMITS.nameLength)),
    check(
      'stores_removal_lead_days_check',
      isWithin(table.removalLeadDays, LIMITS.removalLeadDays),
    ),
  ],
);

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey(),
    ...chainColumns,
    storeId: uuid(),
    role: roleEnum().notNull(),
    displayName: text().notNull(),
    /** Trimmed and in lower case. */
    email: text().notNull(),
    passwordHash: text().notNull(),
    active: boolean().notNull().default(true),
    createdAt: timestamp(INSTANT).notNull().defaultNow(),
    ...versionColumns,
  },
  (table) => [
    unique('users_chain_id_key').on(table.chainId, table.id),
    uniqueIndex('users_email_key')
      .on(table.email)
      .where(sql`${table.active}`),
    index('users_sync_index').on(table.chainId, table.version, table.id),
    referenceWithinChain('users_store_fkey', [table.chainId, table.storeId], stores),
    check('users_store_check', sql`(${table.role} = 'admin') = (${table.storeId} is null)`),
    check('users_display_name_check', hasLengthWithin(table.displayName, LIMITS.nameLength)),
    check('users_email_check', sql`${table.email} = lower(${table.email})`),
  ],
);

export type ChainRow = typeof chains.$inferSelect;
export type StoreRow = typeof stores.$inferSelect;
export type UserRow = typeof users.$inferSelect;
