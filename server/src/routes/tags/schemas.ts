import { LIMITS, TAG_COLORS } from '@shelfround/domain';
import { z } from 'zod';
import { createTextSchema, idSchema, operationSchema } from '../../schemas/fields';

const tagFieldsSchema = z.object({
  name: createTextSchema(LIMITS.tagNameLength),
  color: z.enum(TAG_COLORS),
});

export const createTagSchema = operationSchema.extend({
  id: idSchema,
  storeId: idSchema,
  ...tagFieldsSchema.shape,
});

export const updateTagSchema = operationSchema.extend(tagFieldsSchema.partial().shape);
