import { z } from 'zod';
import { idSchema } from '../../schemas/fields';
import { ROW_ERROR_CODES, ROW_WARNING_CODES } from '../../services/catalog-file/types';

export const importQuerySchema = z.object({
  clientOpId: idSchema,
  dryRun: z
    .enum(['true', 'false'])
    .default('false')
    .describe('Previews the result. Nothing is changed, and `clientOpId` is not recorded.'),
});

const rowFields = {
  rowNumber: z.int().describe('As a spreadsheet application numbers the row.'),
  value: z.string().describe('The cell; for `duplicate_row`, the number of the earlier row.'),
};

export const importResultSchema = z
  .object({
    createdCount: z.int(),
    updatedCount: z.int(),
    unchangedCount: z.int(),
    createdSectionNames: z.array(z.string()),
    ignoredColumnNames: z.array(z.string()).describe('Headers of the columns that were not read.'),
    rowErrors: z
      .array(z.object({ ...rowFields, code: z.enum(ROW_ERROR_CODES) }))
      .describe('Rows that are not imported.'),
    rowWarnings: z
      .array(z.object({ ...rowFields, code: z.enum(ROW_WARNING_CODES) }))
      .describe('Rows that are imported with a change.'),
  })
  .meta({ id: 'ImportResult' });
