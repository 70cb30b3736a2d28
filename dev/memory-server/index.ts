import { parse as parseQuery } from 'node:querystring';
import { v4 as createUuid } from 'uuid';
import type { Fetch } from '../../src/api/types';
import type { CreateHubConnection } from '../../src/sync/types';
import { AUTH_ROUTES } from './auth-routes';
import { CARD_ROUTES } from './card-routes';
import { MemoryDatabase, ProblemError, requireFound } from './database';
import { createMemoryHubConnection, type MemoryHubConnection } from './hub';
import type { RouteHandler, Routes } from './route-types';
import { createSeeder, type Seeder } from './seeder';
import { SYNC_ROUTES } from './sync-route';
import { TAG_ROUTES } from './tag-routes';
import { TERM_ROUTES } from './term-routes';

export { ProblemError } from './database';
export { SEEDED_PASSWORD } from './seeder';

export interface MemoryServer extends Seeder {
  readonly database: MemoryDatabase;
  /** Accepts any host. */
  readonly fetch: Fetch;
  readonly createHubConnection: CreateHubConnection;
  /** The route of each request received, such as `PATCH /terms/:id`. */
  readonly receivedRoutes: string[];
  /** Adds or replaces a route. Null restores the built-in one. */
  setRoute<Input>(route: string, handler: RouteHandler<Input> | null): void;
  /** While false, requests fail and hub connections are closed. */
  setReachable(isReachable: boolean): void;
  expireAccessTokens(): void;
  /** Expires the refresh tokens too, so every user has to sign in again. */
  expireSessions(): void;
  /** Invalidates all cursors, as the last step of a database restore does. */
  renewEpoch(): void;
}

const BUILT_IN_ROUTES: Routes = {
  ...AUTH_ROUTES,
  ...SYNC_ROUTES,
  ...TERM_ROUTES,
  ...CARD_ROUTES,
  ...TAG_ROUTES,
};

function createJsonResponse(body: unknown, status: number, contentType: string): Response {
  return new Response(JSON.stringify(body), { status, headers: { 'content-type': contentType } });
}

/** A stand-in for the server's sign-in, sync, term, card, tag, media and lookup routes. */
export function createMemoryServer(getNow: () => Date = () => new Date()): MemoryServer {
  const database = new MemoryDatabase(getNow);
  const routes = { ...BUILT_IN_ROUTES };
  const receivedRoutes: string[] = [];
  const hubConnections: MemoryHubConnection[] = [];
  let isReachable = true;

  function requireReachable(): void {
    if (!isReachable) throw new TypeError('The memory server is set to be unreachable.');
  }

  async function handleRequest(url: URL, { method = 'GET', headers, body }: RequestInit) {
    const [, resource, id] = url.pathname.split('/');
    const isLiteralRoute = id === undefined || `${method} ${url.pathname}` in routes;
    const route = isLiteralRoute ? `${method} ${url.pathname}` : `${method} /${resource}/:id`;
    receivedRoutes.push(route);

    const input = {
      ...parseQuery(url.searchParams.toString()),
      ...(typeof body === 'string' ? JSON.parse(body) : {}),
      ...(isLiteralRoute ? {} : { id: decodeURIComponent(id) }),
    };
    const accessToken = new Headers(headers).get('authorization')?.replace('Bearer ', '') ?? '';
    const getUser = () => database.authenticate(accessToken);
    return requireFound(routes[route])({ database, input: input as never, getUser });
  }

  return {
    ...createSeeder(database),
    database,
    receivedRoutes,

    async fetch(url, init) {
      requireReachable();
      try {
        const body = await handleRequest(new URL(url), init);
        if (body === undefined) return new Response(null, { status: 204 });
        return createJsonResponse(body, 200, 'application/json');
      } catch (error) {
        if (!(error instanceof ProblemError)) throw error;
        const { status, code, message: detail } = error;
        const problem = { type: 'about:blank', title: code, status, code, detail };
        return createJsonResponse(problem, status, 'application/problem+json');
      }
    },

    createHubConnection(_url, getAccessToken) {
      const connection = createMemoryHubConnection(database, () => {
        requireReachable();
        return getAccessToken();
      });
      hubConnections.push(connection);
      return connection;
    },

    setRoute(route, handler) {
      const nextHandler = handler ?? BUILT_IN_ROUTES[route];
      if (nextHandler) routes[route] = nextHandler;
      else delete routes[route];
    },

    setReachable(value) {
      isReachable = value;
      if (!isReachable) for (const connection of hubConnections.splice(0)) connection.drop();
    },

    expireAccessTokens: () => database.userIdsByAccessToken.clear(),

    expireSessions() {
      database.userIdsByAccessToken.clear();
      database.userIdsByRefreshToken.clear();
    },

    renewEpoch() {
      database.epoch = createUuid();
    },
  };
}
