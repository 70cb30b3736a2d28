import { CLOSED_TERM_RETENTION_DAYS, ROLES } from '@shelfround/domain';
import { z } from 'zod';
import { MS_PER_DAY } from '../../clock';
import { ProblemError } from '../../problem-error';
import type { User } from '../../schemas/entities';
import { dateSchema, idSchema, instantSchema } from '../../schemas/fields';
import { decodeCursor } from '../cursor-codec';
import type { SyncHead } from './read-head';

const versionSchema = z.int().min(0);
const utcInstantSchema = instantSchema.endsWith('Z');

/**
 * The sort key and id of the last row delivered from a stream. A null id means that every row with
 * that key is delivered.
 */
function createPositionSchema<Key>(keySchema: z.ZodType<Key>): z.ZodType<Position<Key>> {
  return z.tuple([keySchema, idSchema.nullable()]);
}

export type Position<Key = number | string> = [key: Key, id: string | null];

const versionPositionSchema = createPositionSchema(versionSchema);

export const cursorSchema = z.object({
  epoch: z.string(),
  storeId: idSchema,
  role: z.enum(ROLES),
  /** The counters at the first page. History up to them is left out, and no later change is. */
  baseline: z.object({ chain: versionSchema, store: versionSchema }),
  remainingRowCount: z.int().min(0),
  positions: z.object({
    stores: versionPositionSchema,
    sections: versionPositionSchema,
    users: versionPositionSchema,
    cards: versionPositionSchema,
    tags: versionPositionSchema,
    // These two list the terms of the baseline, and are null once they have been delivered.
    openTerms: createPositionSchema(dateSchema).nullable(),
    closedTerms: createPositionSchema(utcInstantSchema).nullable(),
    changedTerms: versionPositionSchema,
  }),
});

export type Cursor = z.infer<typeof cursorSchema>;
export type StreamName = keyof Cursor['positions'];

const EARLIEST_EXPIRY_DATE = '1900-01-01';
const NIL_UUID = '00000000-0000-0000-0000-000000000000';

export function createInitialCursor(
  user: User,
  { epoch, storeId, versions }: SyncHead,
  now: Date,
): Cursor {
  const closedSince = new Date(now.getTime() - CLOSED_TERM_RETENTION_DAYS * MS_PER_DAY);
  const start: Position<number> = [0, NIL_UUID];
  return {
    epoch,
    storeId,
    role: user.role,
    baseline: versions,
    remainingRowCount: 0,
    positions: {
      stores: start,
      sections: start,
      users: start,
      cards: start,
      tags: start,
      openTerms: [EARLIEST_EXPIRY_DATE, NIL_UUID],
      closedTerms: [closedSince.toISOString(), NIL_UUID],
      changedTerms: [versions.store, null],
    },
  };
}

export function isValidCursor(
  cursor: Cursor,
  user: User,
  { epoch, storeId, versions }: SyncHead,
): boolean {
  return (
    cursor.epoch === epoch &&
    cursor.storeId === storeId &&
    cursor.role === user.role &&
    cursor.positions.stores[0] <= versions.chain &&
    cursor.positions.changedTerms[0] <= versions.store
  );
}

export function parseCursor(text: string, user: User, head: SyncHead): Cursor {
  const cursor = decodeCursor(cursorSchema, text);
  if (!cursor || !isValidCursor(cursor, user, head)) {
    throw new ProblemError(
      'cursor_invalid',
      'since belongs to another store, role or database epoch; sync again without it',
    );
  }
  return cursor;
}

/** Returns the positions of a phone that has every row up to `versions`. */
export function getEndPositions(versions: SyncHead['versions']): Cursor['positions'] {
  const chainEnd: Position<number> = [versions.chain, null];
  const storeEnd: Position<number> = [versions.store, null];
  return {
    stores: chainEnd,
    sections: chainEnd,
    users: chainEnd,
    cards: chainEnd,
    tags: storeEnd,
    openTerms: null,
    closedTerms: null,
    changedTerms: storeEnd,
  };
}
