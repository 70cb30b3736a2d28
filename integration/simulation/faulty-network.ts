import { waitForAbort } from '../../dev/testing/test-phone';
import type { Random } from '../../benchmarks/support/random';
import type { Fetch } from '../../src/api/types';

const FAULTS = [
  'lostRequest',
  'lostResponse',
  'lateRequest',
  'stalledResponse',
  'concurrentRepeat',
  'lateRepeat',
  'loginPage',
  'serverError',
] as const;

/** Injects faults between the phones and the server. */
export class FaultyNetwork {
  /** The share of requests that meet a fault. */
  faultPercent = 0;
  faultCount = 0;
  requestCount = 0;
  batchCount = 0;
  /** The routes for which the server itself answered 5xx. */
  readonly serverErrors: string[] = [];
  private readonly random: Random;
  private readonly fetchServer: Fetch;
  private readonly seenAuthorizations = new Set<string>();
  private readonly lateRepeats: (() => Promise<Response>)[] = [];
  private readonly pendingRequests = new Set<Promise<unknown>>();
  private expiredAuthorizations = new Set<string>();

  constructor(random: Random, fetchServer: Fetch) {
    this.random = random;
    this.fetchServer = fetchServer;
  }

  readonly fetch: Fetch = async (url, init) => {
    const send = () => this.send(url, init);
    if (this.random.getInteger(1, 100) > this.faultPercent) return send();

    this.faultCount += 1;
    const connectionError = new TypeError('The simulated connection failed.');
    switch (this.random.pickItem(FAULTS)) {
      case 'lostRequest':
        throw connectionError;
      case 'lostResponse':
        await send();
        throw connectionError;
      case 'lateRequest':
        void send();
        throw connectionError;
      case 'stalledResponse':
        return (await Promise.all([waitForAbort(init.signal), send()]))[0];
      case 'concurrentRepeat':
        return (await Promise.all([send(), send()]))[1];
      case 'lateRepeat': {
        const response = await send();
        if (response.ok) this.lateRepeats.push(send);
        return response;
      }
      case 'loginPage':
        return new Response('<h1>Wi-Fi</h1>', { headers: { 'content-type': 'text/html' } });
      case 'serverError':
        await send();
        return new Response('{"title":"Failure","code":"internal_error"}', { status: 500 });
    }
  };

  /** Makes the server reject every access token used so far. */
  expireAccessTokens(): void {
    this.expiredAuthorizations = new Set(this.seenAuthorizations);
  }

  deliverLateRepeats(): void {
    for (const send of this.lateRepeats.splice(0)) void send();
  }

  /** Resolves when no request is at the server, and no response has caused another. */
  async waitUntilIdle(): Promise<void> {
    do {
      await Promise.allSettled(this.pendingRequests);
      await new Promise((resolve) => setImmediate(resolve));
    } while (this.pendingRequests.size > 0);
  }

  private send(url: string, init: RequestInit): Promise<Response> {
    const request = this.forward(url, init);
    const removeRequest = () => this.pendingRequests.delete(request);
    this.pendingRequests.add(request);
    request.then(removeRequest, removeRequest);
    return request;
  }

  /** A request that has left the phone reaches the server even if the phone aborts it. */
  private async forward(url: string, { signal, ...init }: RequestInit): Promise<Response> {
    const headers = { ...init.headers } as Record<string, string>;
    const { authorization } = headers;
    if (authorization) this.seenAuthorizations.add(authorization);
    if (this.expiredAuthorizations.has(authorization ?? ''))
      headers.authorization = 'Bearer expired';

    this.requestCount += 1;
    if (url.endsWith('/terms/batch')) this.batchCount += 1;
    const response = await this.fetchServer(url, { ...init, headers });
    if (response.status >= 500) this.serverErrors.push(`${init.method} ${new URL(url).pathname}`);
    const body = (await response.text()) || null;
    return new Response(body, { status: response.status, headers: [...response.headers] });
  }
}
