import type { FastifyInstance } from 'fastify';

const IDLE_CHECK_INTERVAL_MS = 50;

/**
 * Node closes idle connections only once, when closing starts. A connection that was busy at that
 * moment would then delay the shutdown until its keep-alive timeout.
 */
export function registerConnectionDraining(app: FastifyInstance): void {
  let timer: NodeJS.Timeout | undefined;
  app.addHook('preClose', async () => {
    timer = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  });
  app.addHook('onClose', async () => clearInterval(timer));
}
