import { LIMITS } from '@shelfround/domain';
import { z } from 'zod';
import { sectionSchema } from '../../schemas/entities';
import { createIntegerSchema, idSchema, nameSchema, operationSchema } from '../../schemas/fields';

const MAX_SORT_ORDER = 10_000;

export const updateSectionSchema = operationSchema.extend({
  name: nameSchema.optional(),
  sortOrder: createIntegerSchema({ min: 0, max: MAX_SORT_ORDER }).optional(),
  discountDays: createIntegerSchema(LIMITS.discountDays).optional(),
  discountPercent: createIntegerSchema(LIMITS.discountPercent).optional(),
});

export const createSectionSchema = updateSectionSchema.extend({ id: idSchema, name: nameSchema });

export const sectionOrderSchema = operationSchema.extend({
  sectionIds: z.array(idSchema).max(MAX_SORT_ORDER).describe('Sections left out follow these.'),
});

export const sectionListSchema = z.object({ sections: z.array(sectionSchema) });
