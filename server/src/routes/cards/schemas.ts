import { LIMITS, SHELF_LIFE_UNITS } from '@shelfround/domain';
import { z } from 'zod';
import {
  createIntegerSchema,
  createTextSchema,
  idSchema,
  operationSchema,
} from '../../schemas/fields';

const titleSchema = createTextSchema(LIMITS.titleLength);

export const updateCardSchema = operationSchema.extend({
  title: titleSchema.optional(),
  barcode: createTextSchema(LIMITS.barcodeLength).nullish(),
  plu: createTextSchema(LIMITS.pluLength).nullish(),
  sectionId: idSchema.optional(),
  photoUrl: z
    .string()
    .regex(/^\/media\/[0-9a-f-]{36}$/)
    .nullish()
    .describe('A `url` from `POST /media`.'),
  shelfLife: z
    .object({ amount: createIntegerSchema(LIMITS.shelfLifeAmount), unit: z.enum(SHELF_LIFE_UNITS) })
    .nullish(),
  variableMeasurePrefix: z
    .string()
    .regex(/^[0-9]{6,8}$/)
    .nullish()
    .describe("For an item sold by weight, the first digits of the barcode's 13-digit form."),
});

export const createCardSchema = updateCardSchema.extend({
  id: idSchema,
  title: titleSchema,
  sectionId: idSchema,
});
