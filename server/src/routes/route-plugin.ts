import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

/** Registers the routes of one resource. It finds its dependencies in `app.dependencies`. */
export type RoutePlugin = FastifyPluginAsyncZod;
