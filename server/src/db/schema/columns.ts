import { sql, type SQL } from 'drizzle-orm';
import { bigint, timestamp, type AnyPgColumn } from 'drizzle-orm/pg-core';

/** Inclusive. `min` defaults to 1. */
export interface Bounds {
  min?: number;
  max: number;
}

/** Millisecond precision equals that of `Date`, so a value read back compares as equal. */
export const INSTANT = { withTimezone: true, precision: 3 } as const;

/** The value of the row's version counter in the transaction that last changed the row. */
export const versionColumns = { version: bigint({ mode: 'number' }).notNull() };

/** A deleted row stays as a tombstone, which `/sync` reports and every other query excludes. */
export const tombstoneColumns = { deletedAt: timestamp(INSTANT) };

export function isWithin(value: AnyPgColumn | SQL, { min = 1, max }: Bounds): SQL {
  return sql`${value} between ${sql.raw(String(min))} and ${sql.raw(String(max))}`;
}

export function hasLengthWithin(column: AnyPgColumn, bounds: Bounds): SQL {
  return isWithin(sql`char_length(${column})`, bounds);
}
