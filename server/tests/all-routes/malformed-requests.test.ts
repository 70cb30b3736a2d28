import { once } from 'node:events';
import { request as createHttpRequest } from 'node:http';
import fc from 'fast-check';
import { beforeAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { getProblem, useTestApp, type ChainFixture } from '../support';
import { connectHubClient } from '../support/hub-client';
import { listMutations } from './malformed-values';
import { OPERATIONS, ROUTES } from './openapi-routes';
import {
  createPaidChain,
  FAKE_SERVICES,
  FILE_PART_HEADER,
  MULTIPART_TYPE,
  sendRequest,
  VALID_REQUESTS,
} from './valid-requests';

const FILE_PART = `${FILE_PART_HEADER}abc`;
const UPLOAD_ROUTES = ['POST /media', 'POST /cards/import'];
const HUB_HANDSHAKE = '{"protocol":"json","version":1}\u001e';

const MALFORMED_BODIES: [contentType: string, body: string | Buffer][] = [
  ['application/json', ''],
  ['application/json', '{"id":'],
  ['application/json', 'null'],
  ['application/json', '[]'],
  ['application/json', '{"__proto__":{"role":"admin"}}'],
  ['application/json', '['.repeat(50_000) + ']'.repeat(50_000)],
  ['application/json', Buffer.from([0xff, 0xfe, 0x00])],
  ['text/plain', 'text'],
  ['application/xml', '<id/>'],
  ['multipart/form-data', FILE_PART],
  [MULTIPART_TYPE, ''],
  [MULTIPART_TYPE, '--edge--'],
  [MULTIPART_TYPE, FILE_PART],
  [MULTIPART_TYPE, FILE_PART.slice(0, 30)],
];

const testApp = useTestApp(FAKE_SERVICES);
let serverUrl: string;
let chain: ChainFixture;

beforeAll(async () => {
  serverUrl = await testApp.app.listen({ host: '127.0.0.1', port: 0 });
});

beforeEach(async () => {
  chain = await createPaidChain(testApp);
});

function listLoggedErrors(): string[] {
  return testApp.logLines.filter((line) => JSON.parse(line).level >= 50);
}

describe('a malformed field', () => {
  const routes = ROUTES.filter((route) => listMutations(OPERATIONS[route]).length > 0);

  it.each(routes)('never makes %s fail', { timeout: 120_000 }, async (route) => {
    const failures: unknown[] = [];
    let request = await VALID_REQUESTS[route](chain);

    for (const { location, fields } of listMutations(OPERATIONS[route])) {
      const mutated = { ...request, [location]: { ...request[location], ...fields } };
      const { statusCode } = await sendRequest(chain.admin, route, mutated);
      if (statusCode >= 500) failures.push(fields);
      // An accepted request has used up its ids and its row.
      if (statusCode < 300) request = await VALID_REQUESTS[route](chain);
    }

    expect(failures, listLoggedErrors().join()).toEqual([]);
  });
});

describe('a malformed body', () => {
  it.each(ROUTES.filter((route) => /^(POST|PUT|PATCH)/.test(route)))(
    'is refused by %s',
    async (route) => {
      const request = await VALID_REQUESTS[route](chain);

      for (const [contentType, body] of MALFORMED_BODIES) {
        const response = await sendRequest(chain.admin, route, request, {
          body,
          headers: { 'content-type': contentType },
        });

        expect([400, 415], `${contentType}: ${body.slice(0, 40)}`).toContain(response.statusCode);
      }
    },
  );
});

describe('a malformed header or path', () => {
  it.each(['Bearer', 'Bearer a.b.c', 'Bearer bnVsbA.bnVsbA.', 'Basic YTpi'])(
    'answers 401 for the authorization "%s"',
    async (authorization) => {
      expect(
        getProblem(await chain.admin.inject({ url: '/sync', headers: { authorization } })),
      ).toEqual([401, 'unauthorized']);
    },
  );

  it.each(['/lookup/%ff', '/lookup/%', '/media/%00', '/sync?storeId=a&storeId=b'])(
    'answers 400 for %s',
    async (url) => {
      expect(getProblem(await chain.admin.inject({ url }))).toEqual([400, 'validation_failed']);
    },
  );
});

describe('an upload whose connection breaks', () => {
  it.each(UPLOAD_ROUTES)('leaves %s working for the retry', async (route) => {
    const request = await VALID_REQUESTS[route](chain);
    const upload = createHttpRequest(
      `${serverUrl}${route.split(' ')[1]}?clientOpId=${request.query?.clientOpId}`,
      {
        method: 'POST',
        headers: {
          authorization: `Bearer ${chain.admin.getAccessToken()}`,
          'content-type': MULTIPART_TYPE,
          'content-length': 1_000_000,
        },
      },
    );
    const received = once(testApp.app.server, 'request');
    upload.write(FILE_PART);
    const [incoming] = await received;
    await once(incoming, 'resume');

    await Promise.all([once(upload, 'error'), upload.destroy()]);

    expect((await sendRequest(chain.admin, route, request)).statusCode).toBeLessThan(300);
    expect(listLoggedErrors()).toEqual([]);
  });
});

describe('malformed hub frames', () => {
  const recordArbitrary = fc.record(
    {
      type: fc.oneof(fc.integer({ min: 0, max: 9 }), fc.constant(1), fc.jsonValue()),
      invocationId: fc.oneof(fc.string(), fc.jsonValue()),
      target: fc.constantFrom('JoinGroup', 'LeaveGroup', '__proto__', 'constructor', '\0'),
      arguments: fc.array(
        fc.oneof(
          fc.jsonValue(),
          fc.string({ unit: 'binary' }).map((id) => `store:${id}`),
        ),
      ),
    },
    { requiredKeys: ['type', 'target'] },
  );
  const frameArbitrary = fc.oneof(
    {
      weight: 4,
      arbitrary: recordArbitrary.map((record) => `${HUB_HANDSHAKE}${JSON.stringify(record)}\u001e`),
    },
    fc.json().map((json) => `${json}\u001e`),
    fc.uint8Array(),
  );

  it("do not disturb another client's events", async () => {
    const listener = await connectHubClient(
      serverUrl,
      chain.manager.getAccessToken(),
      chain.storeId,
    );

    for (const frame of fc.sample(frameArbitrary, { seed: 1, numRuns: 150 })) {
      const socket = new WebSocket(
        `${serverUrl}/hub?access_token=${chain.worker.getAccessToken()}`,
      );
      onTestFinished(() => socket.terminate());
      await once(socket, 'open');
      // Random bytes in a text frame are mostly invalid UTF-8.
      socket.send(frame, { binary: false });
      socket.close();
      await once(socket, 'close');
    }
    await chain.createTerm();

    await expect.poll(() => listener.events, { timeout: 10_000 }).toContain('termChanged');
    expect(listLoggedErrors()).toEqual([]);
  });
});
