import type { Readable } from 'node:stream';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';

const XLSX_CONTENT_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export const WORKBOOK_RESPONSE = {
  description: 'An .xlsx workbook in English, or in Russian if `Accept-Language` prefers it',
  content: { [XLSX_CONTENT_TYPE]: { schema: z.string().meta({ format: 'binary' }) } },
};

/** `baseName` goes into a header unescaped, so it must not contain text that users entered. */
export function sendWorkbook(
  reply: FastifyReply,
  baseName: string,
  workbook: Readable,
): FastifyReply {
  return reply
    .type(XLSX_CONTENT_TYPE)
    .header('content-disposition', `attachment; filename="${baseName}.xlsx"`)
    .header('cache-control', 'no-store')
    .send(workbook);
}
