import createClient from 'openapi-fetch';
import type { Clock } from './clock';
import { ApiError, createResponseError, NetworkError } from './errors';
import type { paths } from './schema';
import type { ApiClient, Fetch } from './types';

export const REQUEST_TIMEOUT_MS = 20_000;

/** Resolves to the JSON text of a 2xx response, or rejects with an `ApiError` or `NetworkError`. */
export type Transport = (url: string, request: TransportRequest) => Promise<string>;

export interface TransportRequest {
  method: string;
  headers: Record<string, string>;
  body?: string | FormData;
  timeoutMs?: number;
}

export interface TokenSource {
  readonly accessToken: string;
  /** Returns a token other than `rejectedToken`. */
  refreshAccessToken(rejectedToken: string): Promise<string>;
}

export function createTransport(fetch: Fetch, clock: Clock): Transport {
  async function fetchText(url: string, { timeoutMs, ...init }: TransportRequest) {
    const controller = new AbortController();
    const cancelTimer = clock.startTimer(() => controller.abort(), timeoutMs ?? REQUEST_TIMEOUT_MS);
    try {
      const response = await fetch(url, { ...init, signal: controller.signal });
      return { response, text: await response.text() };
    } catch (error) {
      throw new NetworkError(`The ${init.method} request got no response.`, { cause: error });
    } finally {
      cancelTimer();
    }
  }

  return async (url, request) => {
    const { response, text } = await fetchText(url, request);
    if (!response.ok) throw createResponseError(response.status, text);

    const contentType = response.headers.get('content-type') ?? '';
    if (response.status !== 204 && !contentType.startsWith('application/json')) {
      throw new NetworkError(`The response has the content type "${contentType}", not JSON.`);
    }
    // On Android, Expo's `text()` resolves with the bytes so far when the connection drops.
    if (response.status !== 204 && text === '')
      throw new NetworkError('The response body is empty.');
    return text;
  };
}

/** Adds the access token, and repeats a request once after refreshing a rejected token. */
export function authorizeTransport(transport: Transport, tokens: TokenSource): Transport {
  return async (url, request) => {
    const sendWithToken = (token: string) =>
      transport(url, {
        ...request,
        headers: { ...request.headers, authorization: `Bearer ${token}` },
      });

    const { accessToken } = tokens;
    try {
      return await sendWithToken(accessToken);
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'unauthorized')) throw error;
      return sendWithToken(await tokens.refreshAccessToken(accessToken));
    }
  };
}

/** Creates a typed client for the API's JSON routes. */
export function createApiClient(serverUrl: string, transport: Transport): ApiClient {
  return createClient<paths>({
    baseUrl: serverUrl,
    async fetch(request) {
      const { url, method } = request;
      const headers = Object.fromEntries(request.headers.entries());
      const body = (await request.text()) || undefined;
      return new Response(await transport(url, { method, headers, body }));
    },
  });
}
