import { ROLES } from '@shelfround/domain';
import { z } from 'zod';
import { dateSchema, idSchema, instantSchema } from '../../schemas/fields';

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
