import { index, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { chainColumns, referenceWithinChain, users } from './chains';
import { INSTANT } from './columns';

/** One row per sign-in. Deleting the row revokes its refresh tokens. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey(),
    ...chainColumns,
    userId: uuid().notNull(),
    /** SHA-256 of the random secret that the session's refresh tokens carry. */
    secretHash: text().notNull().unique('sessions_secret_hash_key'),
    /** The number of rotations up to the newest refresh token. */
    generation: integer().notNull(),
    expiresAt: timestamp(INSTANT).notNull(),
  },
  (table) => [
    index('sessions_user_index').on(table.userId),
    referenceWithinChain('sessions_user_fkey', [table.chainId, table.userId], users),
  ],
);

/** Counts failed password checks per account and per client address, in fixed windows. */
export const loginFailures = pgTable(
  'login_failures',
  {
    key: text().primaryKey(),
    failureCount: integer().notNull(),
    expiresAt: timestamp(INSTANT).notNull(),
  },
  (table) => [index('login_failures_expiry_index').on(table.expiresAt)],
);
