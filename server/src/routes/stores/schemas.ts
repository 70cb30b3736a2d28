import { LIMITS } from '@shelfround/domain';
import { z } from 'zod';
import {
  createIntegerSchema,
  idSchema,
  nameSchema,
  operationSchema,
  timezoneSchema,
} from '../../schemas/fields';

export const updateStoreSchema = operationSchema.extend({
  name: nameSchema.optional(),
  timezone: timezoneSchema.optional(),
  removalLeadDays: createIntegerSchema(LIMITS.removalLeadDays).optional(),
});

export const createStoreSchema = updateStoreSchema.extend({
  id: idSchema,
  name: nameSchema,
  timezone: timezoneSchema,
});

const storeCountersSchema = z
  .object({
    storeId: z.guid(),
    expiredCount: z.int(),
    toRemoveCount: z.int(),
    discountCount: z.int(),
    expiringSoonCount: z.int(),
  })
  .meta({ id: 'StoreCounters' });

export const storeCountersListSchema = z.object({ stores: z.array(storeCountersSchema) });
