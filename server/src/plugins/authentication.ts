import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { User } from '../schemas/entities';
import { requireRole, type RequiredRole } from '../services/access';
import { authenticate, type Authentication } from '../services/auth/authenticate';

declare module 'fastify' {
  interface FastifyContextConfig {
    /**
     * Defaults to any active user. A route that addresses a row leaves it out and calls
     * `requireRole` after loading the row, so that a row outside the user's scope answers 404.
     */
    access?: 'public' | RequiredRole;
    /** Also accepts the token as `?access_token=`, because browsers set no WebSocket headers. */
    acceptsQueryToken?: boolean;
  }

  interface FastifyRequest {
    /** Not set on public routes. */
    authentication: Authentication;
    /** Not set on public routes. */
    user: User;
  }
}

function getAccessToken(request: FastifyRequest): string | undefined {
  const headerToken = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
  if (headerToken || !request.routeOptions.config.acceptsQueryToken) return headerToken;
  const { access_token: queryToken } = request.query as Record<string, unknown>;
  return typeof queryToken === 'string' ? queryToken : undefined;
}

/** Requires an access token on every route that does not declare itself public. */
export function registerAuthentication(app: FastifyInstance): void {
  app.decorateRequest('authentication');
  app.decorateRequest('user');

  app.addHook('onRequest', async (request) => {
    const { access } = request.routeOptions.config;
    if (access === 'public' || request.is404) return;

    request.authentication = await authenticate(app.dependencies, getAccessToken(request));
    request.user = request.authentication.user;
    if (access) requireRole(request.user, access);
  });
}
