import { z } from 'zod';

const lossFields = { quantity: z.int().describe('Pieces written off.'), termCount: z.int() };

const itemLossSchema = z.object({
  itemId: z.guid(),
  title: z.string(),
  sectionId: z.guid(),
  photoUrl: z.string().nullable(),
  ...lossFields,
});

const sectionLossSchema = z.object({ sectionId: z.guid(), name: z.string(), ...lossFields });

export const statisticsSchema = z
  .object({
    writtenOffQuantity: z.int(),
    previousWrittenOffQuantity: z.int().describe('In as many days directly before the period.'),
    weeks: z
      .array(
        z.object({
          startDate: z.string().meta({ format: 'date' }),
          quantity: z.int(),
          previousQuantity: z.int(),
        }),
      )
      .describe('Spans of 7 days from `from`. The last one ends with the period.'),
    topItems: z.array(itemLossSchema),
    topSections: z.array(sectionLossSchema),
    discountedTermCount: z.int().describe('Terms closed in the period that had a price tag.'),
    discountedSoldOutCount: z.int(),
    removedTermCount: z.int(),
    removedAfterExpiryCount: z.int().describe('Terms removed on a day after their expiry date.'),
  })
  .meta({ id: 'Statistics' });

export type Statistics = z.infer<typeof statisticsSchema>;
