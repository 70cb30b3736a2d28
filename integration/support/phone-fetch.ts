import { Agent, request, type IncomingMessage } from 'node:http';
import { gunzipSync } from 'node:zlib';
import { Headers, Request, Response } from 'whatwg-fetch';
import type { Fetch } from '../../src/api/types';

const agent = new Agent({ keepAlive: true });

const fetchOverHttp: Fetch = async (url, { method, body, signal, ...init }) => {
  const headers = { ...Object.fromEntries(new Headers(init.headers)), 'accept-encoding': 'gzip' };
  const message = await new Promise<IncomingMessage>((resolve, reject) => {
    request(url, { method, headers, agent, signal: signal ?? undefined }, resolve)
      .on('error', reject)
      .end(body);
  });

  const chunks: Buffer[] = [];
  for await (const chunk of message) chunks.push(chunk);
  const bytes = Buffer.concat(chunks);
  const content = message.headers['content-encoding'] === 'gzip' ? gunzipSync(bytes) : bytes;
  return new Response(content.toString(), {
    status: message.statusCode,
    headers: { 'content-type': message.headers['content-type'] ?? '' },
  });
};

/**
 * Replaces the global `Request`, `Response` and `Headers` by React Native's, and returns a `fetch`
 * for them that sends text bodies. Node's own are built on streams, which cost several times more
 * per request, and on WebAssembly, which `--jitless` disables.
 */
export function installPhoneFetch(): Fetch {
  Object.assign(globalThis, { Headers, Request, Response });
  return fetchOverHttp;
}
