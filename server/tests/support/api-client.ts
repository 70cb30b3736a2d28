import { randomUUID } from 'node:crypto';
import type { FastifyInstance, InjectOptions, LightMyRequestResponse } from 'fastify';
import type { Term, SyncPage } from '../../src/schemas/entities';

type Fields = Record<string, unknown>;
export type ApiResponse = LightMyRequestResponse;

/** `post`, `put`, `patch` and `delete` add a new `clientOpId` unless the fields have one. */
export interface ApiClient {
  inject(options: InjectOptions): Promise<ApiResponse>;
  get(url: string, query?: Fields): Promise<ApiResponse>;
  post(url: string, body?: Fields): Promise<ApiResponse>;
  put(url: string, body?: Fields): Promise<ApiResponse>;
  patch(url: string, body?: Fields): Promise<ApiResponse>;
  delete(url: string, query?: Fields): Promise<ApiResponse>;
  /** Sends `content` as the multipart field `file`. */
  upload(
    url: string,
    content: Buffer | string,
    fileName: string,
    query?: Fields,
  ): Promise<ApiResponse>;
  sync(query?: Fields): Promise<SyncPage>;
  changeTerm(id: string, change: Fields): Promise<Term>;
}

/** Returns the JSON body, and fails the test with the problem if the status is not 2xx. */
export function getSuccessBody<Body>(response: ApiResponse): Body {
  if (response.statusCode >= 300) {
    throw new Error(`Expected a 2xx status, received ${response.statusCode}: ${response.body}`);
  }
  return response.json();
}

/** Returns the status and the problem's code, such as `[404, 'not_found']`. */
export function getProblem(response: ApiResponse): [number, string] {
  return [response.statusCode, response.json().code];
}

function toQuery(fields: Fields = {}): Record<string, string> {
  const entries = Object.entries(fields).filter(([, value]) => value !== undefined);
  return Object.fromEntries(entries.map(([name, value]) => [name, String(value)]));
}

function addClientOpId(fields?: Fields): Fields {
  return { clientOpId: randomUUID(), ...fields };
}

export function createApiClient(app: FastifyInstance, getAccessToken?: () => string): ApiClient {
  function inject(options: InjectOptions): Promise<ApiResponse> {
    const authorization = getAccessToken ? { authorization: `Bearer ${getAccessToken()}` } : {};
    return app.inject({ ...options, headers: { ...authorization, ...options.headers } });
  }

  const client: ApiClient = {
    inject,
    get: (url, query) => inject({ method: 'GET', url, query: toQuery(query) }),
    post: (url, body) => inject({ method: 'POST', url, body: addClientOpId(body) }),
    put: (url, body) => inject({ method: 'PUT', url, body: addClientOpId(body) }),
    patch: (url, body) => inject({ method: 'PATCH', url, body: addClientOpId(body) }),
    delete: (url, query) => inject({ method: 'DELETE', url, query: toQuery(addClientOpId(query)) }),
    upload(url, content, fileName, query) {
      const body = new FormData();
      body.append('file', new Blob([content]), fileName);
      return inject({ method: 'POST', url, query: toQuery(addClientOpId(query)), body });
    },
    sync: async (query) => getSuccessBody(await client.get('/sync', query)),
    changeTerm: async (id, change) => getSuccessBody(await client.patch(`/terms/${id}`, change)),
  };
  return client;
}
