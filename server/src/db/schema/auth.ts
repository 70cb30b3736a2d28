import { index, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { chainColumns, referenceWithinChain, users } from './chains';
import { INSTANT } from './columns';

/** One row per sign-in. Deleting the row revokes its access and refresh tokens. */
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

/** Counts failed password checks and sign-ups per account or client address, in fixed windows. */
export const attemptCounters = pgTable(
  'attempt_counters',
  {
    key: text().primaryKey(),
    attemptCount: integer().notNull(),
    expiresAt: timestamp(INSTANT).notNull(),
  },
  (table) => [index('attempt_counters_expiry_index').on(table.expiresAt)],
);
