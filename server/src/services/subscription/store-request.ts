const REQUEST_TIMEOUT_MS = 10_000;

export interface StoreResponse {
  status: number;
  /** Undefined when the response has no JSON body. */
  body: unknown;
}

export async function sendStoreRequest(url: string, init: RequestInit): Promise<StoreResponse> {
  const response = await fetch(url, {
    ...init,
    redirect: 'error',
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  const text = await response.text();
  const isJson = text !== '' && response.headers.get('content-type')?.includes('json');
  return { status: response.status, body: isJson ? JSON.parse(text) : undefined };
}

/** The message omits the URL, which holds the receipt. */
export function assertSuccess({ status }: StoreResponse, endpointName: string): void {
  if (status < 200 || status >= 300) throw new Error(`${endpointName} answered HTTP ${status}.`);
}
