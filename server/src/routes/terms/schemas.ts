import { CLOSED_STATUSES, LIMITS } from '@shelfround/domain';
import { z } from 'zod';
import { termSchema } from '../../schemas/entities';
import {
  createIntegerSchema,
  dateSchema,
  idSchema,
  instantSchema,
  operationSchema,
} from '../../schemas/fields';

const { min: minQuantity, max: maxQuantity } = LIMITS.quantity;
const quantitySchema = createIntegerSchema(LIMITS.quantity);
const tagIdsSchema = z.array(idSchema).max(LIMITS.tagsPerTerm.max);

const termOperationSchema = operationSchema.extend({
  occurredAt: instantSchema
    .optional()
    .describe("When the user acted. Capped at the server's time."),
});

const BASE_QUANTITY_DESCRIPTION = 'The quantity that the user saw. Pieces beyond it stay open.';
const changeSchema = termOperationSchema.extend({
  baseQuantity: quantitySchema.optional().describe(BASE_QUANTITY_DESCRIPTION),
});

export const createTermSchema = termOperationSchema.extend({
  id: idSchema,
  storeId: idSchema,
  itemId: idSchema,
  expiryDate: dateSchema,
  quantity: quantitySchema,
  tagIds: tagIdsSchema.default([]),
});

const editSchema = changeSchema.extend({
  action: z.literal('edit'),
  expiryDate: dateSchema.optional(),
  quantity: quantitySchema.optional(),
  tagIds: tagIdsSchema.optional(),
});
const removeSchema = changeSchema.extend({
  action: z.literal('remove'),
  quantity: quantitySchema.optional().describe('The pieces found on the shelf.'),
});
const soldOutSchema = changeSchema.extend({ action: z.literal('sold_out') });
const discountSchema = changeSchema.extend({
  action: z.literal('discount_applied'),
  discountPercent: createIntegerSchema(LIMITS.discountPercent),
});

export const changeTermSchema = z.discriminatedUnion('action', [
  editSchema,
  removeSchema,
  soldOutSchema,
  discountSchema,
]);

export const deleteTermSchema = termOperationSchema.extend({
  baseQuantity: z.coerce
    .number()
    .int()
    .min(minQuantity)
    .max(maxQuantity)
    .optional()
    .describe(BASE_QUANTITY_DESCRIPTION),
});

const batchOperationSchema = z.discriminatedUnion('action', [
  createTermSchema.extend({ action: z.literal('create') }),
  editSchema.extend({ id: idSchema }),
  removeSchema.extend({ id: idSchema }),
  soldOutSchema.extend({ id: idSchema }),
  discountSchema.extend({ id: idSchema }),
  changeSchema.extend({ action: z.literal('delete'), id: idSchema }),
]);

export const termBatchSchema = z.object({
  operations: z.array(batchOperationSchema).min(1).max(LIMITS.operationsPerBatch.max),
});

export const termBatchResultSchema = z.object({
  terms: z
    .array(termSchema)
    .describe(
      "Each applied operation's term, in order. For `delete`, it is the term's last state.",
    ),
});

export const closedTermQuerySchema = z.object({
  storeId: idSchema,
  itemId: idSchema.optional(),
  status: z.enum(CLOSED_STATUSES).optional(),
  sectionId: idSchema.optional(),
  tagId: idSchema.optional(),
  from: dateSchema.optional().describe('The earliest expiry date, inclusive.'),
  to: dateSchema.optional().describe('The latest expiry date, inclusive.'),
  cursor: z.string().max(512).optional().describe('The `nextCursor` of the previous page.'),
  limit: z.coerce.number().int().min(1).max(500).default(100),
});

export const closedTermPageSchema = z.object({
  terms: z.array(termSchema),
  nextCursor: z.string().nullable(),
});
