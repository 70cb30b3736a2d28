import { SHELF_LIFE_UNITS, TAG_COLORS } from '@shelfround/domain';
import { z } from 'zod';
import type { NoticeReason, Operation } from '../types';
import type { JournalEntry, QueueState } from './queue-state';

/** A new version needs a migration here: unlike the cache, the queue cannot be reloaded. */
const FORMAT_VERSION = 1;

// The schemas check structure only. The server judges the values, and a refusal becomes a notice.
const base = z.object({ clientOpId: z.string(), id: z.string() });
const termChange = base.extend({ baseQuantity: z.number() });
const termFields = z.object({
  expiryDate: z.string(),
  quantity: z.number(),
  tagIds: z.array(z.string()),
});
const cardFields = z.object({
  title: z.string(),
  barcode: z.string().nullable(),
  plu: z.string().nullable(),
  sectionId: z.string(),
  photoUrl: z.string().nullish(),
  shelfLife: z.object({ amount: z.number(), unit: z.enum(SHELF_LIFE_UNITS) }).nullish(),
  variableMeasurePrefix: z.string().nullish(),
});
const tagFields = z.object({ name: z.string(), color: z.enum(TAG_COLORS) });

const operationSchema: z.ZodType<Operation> = z.discriminatedUnion('type', [
  base.extend({ type: z.literal('createTerm'), itemId: z.string(), ...termFields.shape }),
  termChange.extend({ type: z.literal('editTerm'), ...termFields.partial().shape }),
  termChange.extend({ type: z.literal('removeTerm'), quantity: z.number().optional() }),
  termChange.extend({ type: z.literal('markSoldOut') }),
  termChange.extend({ type: z.literal('applyDiscount'), discountPercent: z.number() }),
  termChange.extend({ type: z.literal('deleteTerm') }),
  base.extend({ type: z.literal('createCard'), fields: cardFields }),
  base.extend({ type: z.literal('updateCard'), fields: cardFields.partial() }),
  base.extend({ type: z.literal('setCardPhoto'), photoId: z.string() }),
  base.extend({ type: z.literal('deleteCard') }),
  base.extend({ type: z.literal('createTag'), fields: tagFields }),
  base.extend({ type: z.literal('updateTag'), fields: tagFields.partial() }),
  base.extend({ type: z.literal('deleteTag') }),
]);

const entrySchema = z.object({
  operation: operationSchema,
  storeId: z.string(),
  occurredAt: z.string(),
  itemId: z.string().nullable(),
  title: z.string(),
  expiryDate: z.string().nullable(),
});

const noticeSchema = entrySchema.extend({
  reason: z.custom<NoticeReason>((value) => typeof value === 'string'),
});

const journalEntrySchema: z.ZodType<JournalEntry> = z.object({
  table: z.enum(['terms', 'cards', 'tags']),
  id: z.string(),
  row: z.custom<JournalEntry['row']>((value) => typeof value === 'object'),
});

const recordSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  chainId: z.string(),
  operations: z.array(z.unknown()),
  notices: z.array(z.unknown()),
  journal: z.array(z.unknown()),
  batchOpIds: z.array(z.string()).catch([]),
});

export interface ParsedQueue {
  chainId: string;
  state: QueueState;
  /** False when malformed entries were left out. */
  isComplete: boolean;
}

export function serializeQueue(chainId: string, state: QueueState): string {
  const { heldOpIds, ...storedState } = state;
  return JSON.stringify({ formatVersion: FORMAT_VERSION, chainId, ...storedState });
}

function parseEntries<Entry>(schema: z.ZodType<Entry>, values: unknown[]): Entry[] {
  return values.flatMap((value) => schema.safeParse(value).data ?? []);
}

function parseRecord(text: string): z.infer<typeof recordSchema> | null {
  try {
    return recordSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/** Returns null when `text` is not a queue of this format. A malformed entry costs only itself. */
export function parseQueue(text: string): ParsedQueue | null {
  const record = parseRecord(text);
  if (!record) return null;

  const operations = parseEntries(entrySchema, record.operations);
  const notices = parseEntries(noticeSchema, record.notices);
  const journal = parseEntries(journalEntrySchema, record.journal);
  return {
    chainId: record.chainId,
    state: { operations, notices, journal, batchOpIds: record.batchOpIds, heldOpIds: [] },
    isComplete:
      operations.length === record.operations.length && notices.length === record.notices.length,
  };
}
