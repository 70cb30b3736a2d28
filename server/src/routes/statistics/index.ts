import { idSchema } from '../../schemas/fields';
import { periodSchema } from '../../schemas/period';
import { statisticsSchema } from '../../schemas/statistics';
import { getDayCount } from '../../services/period';
import { getStatistics } from '../../services/statistics/get-statistics';
import type { RoutePlugin } from '../route-plugin';

const MAX_DAY_COUNT = 731;

const statisticsQuerySchema = periodSchema
  .safeExtend({
    storeId: idSchema.optional().describe('Defaults to every store that the caller may see.'),
  })
  .refine((period) => getDayCount(period) <= MAX_DAY_COUNT, {
    path: ['to'],
    error: `The period must not exceed ${MAX_DAY_COUNT} days`,
  });

export const statisticsRoutes: RoutePlugin = async (app) => {
  app.get(
    '/statistics',
    {
      schema: {
        summary: 'Summarizes the terms closed in a period',
        querystring: statisticsQuerySchema,
        response: { 200: statisticsSchema },
      },
    },
    (request) => getStatistics(app.dependencies.db, request.user, request.query),
  );
};
