import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

/** Sets Helmet's default headers. `@fastify/helmet` would parse its options on every request. */
export function registerSecurityHeaders(app: FastifyInstance): void {
  const setHeaders = helmet();
  app.addHook('onRequest', (request, reply, done) => {
    setHeaders(request.raw, reply.raw, (error) => done(error as Error | undefined));
  });
}
