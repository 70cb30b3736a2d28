import { z } from 'zod';
import { ProblemError } from '../../problem-error';
import { checkDatabase } from '../../services/health';
import type { RoutePlugin } from '../route-plugin';

export const healthRoutes: RoutePlugin = async (app) => {
  app.get(
    '/health',
    {
      config: { access: 'public' },
      logLevel: 'warn',
      schema: {
        summary: 'Answers 200 when the database answers',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      await checkDatabase(app.dependencies.db).catch((err: unknown) => {
        app.log.warn({ err }, 'Health check failed');
        throw new ProblemError('service_unavailable', 'The database is unavailable');
      });
      return { status: 'ok' as const };
    },
  );
};
