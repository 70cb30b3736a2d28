import { z } from 'zod';
import { selectLanguage } from '../../language';
import { idSchema } from '../../schemas/fields';
import { periodSchema } from '../../schemas/period';
import { createReport, REPORT_TYPES } from '../../services/reports/create-report';
import type { RoutePlugin } from '../route-plugin';
import { sendWorkbook, WORKBOOK_RESPONSE } from '../send-workbook';

const reportQuerySchema = periodSchema.safeExtend({
  type: z.enum(REPORT_TYPES),
  storeId: idSchema,
});

export const reportRoutes: RoutePlugin = async (app) => {
  app.get(
    '/reports',
    {
      // Fastify would answer HEAD by generating the whole workbook and discarding it.
      exposeHeadRoute: false,
      schema: {
        summary: "Streams a store's report for a period",
        querystring: reportQuerySchema,
        response: { 200: WORKBOOK_RESPONSE },
      },
    },
    async (request, reply) => {
      const { query, user } = request;
      const language = selectLanguage(request.headers['accept-language']);
      const workbook = await createReport(app.dependencies.db, user, { ...query, language });
      return sendWorkbook(reply, `${query.type}_${query.from}_${query.to}`, workbook);
    },
  );
};
