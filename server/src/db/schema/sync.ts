import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { chainColumns, referenceWithinChain, users } from './chains';
import { INSTANT, versionColumns } from './columns';

/**
 * One counter per chain (stores, sections, users, cards) and one per store (terms, tags). A write
 * holds its counter's row lock until it commits, so versions become visible in ascending order.
 */
export const versionCounters = pgTable('version_counters', {
  /** A chain id or a store id. */
  scopeId: uuid().primaryKey(),
  ...chainColumns,
  ...versionColumns,
});

/** One record per applied write, committed together with it. Records never expire. */
export const operations = pgTable(
  'operations',
  {
    userId: uuid().notNull(),
    clientOpId: uuid().notNull(),
    chainId: uuid().notNull(),
    /** The kind of resource that `resultId` refers to. */
    kind: text().notNull(),
    /** Null only inside the transaction that inserts the record. */
    resultId: uuid(),
    /** The response of a write that has no single resulting row. */
    summary: jsonb(),
    createdAt: timestamp(INSTANT).notNull().defaultNow(),
  },
  (table) => [
    primaryKey({ name: 'operations_pkey', columns: [table.userId, table.clientOpId] }),
    referenceWithinChain('operations_user_fkey', [table.chainId, table.userId], users),
  ],
);

/** A single row. Sync cursors are valid only for the `epoch` in which they were issued. */
export const databaseEpoch = pgTable(
  'database_epoch',
  {
    isSingleton: boolean().primaryKey().default(true),
    epoch: uuid().notNull().defaultRandom(),
  },
  (table) => [check('database_epoch_singleton_check', sql`${table.isSingleton}`)],
);
