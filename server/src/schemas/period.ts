import { z } from 'zod';
import { dateSchema } from './fields';

export const periodSchema = z
  .object({
    from: dateSchema.describe("The first day, in the store's time zone."),
    to: dateSchema.describe('The last day, inclusive.'),
  })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'Must not be before from' });
