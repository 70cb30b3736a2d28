import { once } from 'node:events';
import { beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';
import { MAX_HUB_MESSAGE_BYTES } from '../../src/realtime/protocol';
import { ACCESS_TOKEN_LIFETIME_MS } from '../../src/services/auth/sessions';
import { createChainFixture, useTestApp, type ChainFixture } from '../support';

const HANDSHAKE = '{"protocol":"json","version":1}\u001e';
const POLL_OPTIONS = { timeout: 10_000 };
const testApp = useTestApp();
let hubUrl: string;
let chain: ChainFixture;

beforeAll(async () => {
  hubUrl = `${await testApp.app.listen({ host: '127.0.0.1', port: 0 })}/hub`.replace('http', 'ws');
  chain = await createChainFixture(testApp);
});

/** Authenticates through the query string, as a browser does. */
async function openSocket(): Promise<{ socket: WebSocket; records: unknown[] }> {
  const socket = new WebSocket(`${hubUrl}?access_token=${chain.worker.getAccessToken()}`);
  const records: unknown[] = [];
  socket.on('message', (data) => records.push(JSON.parse(String(data).slice(0, -1))));
  onTestFinished(() => socket.terminate());
  await once(socket, 'open');
  return { socket, records };
}

function encodeInvocation(fields: object): string {
  return `${JSON.stringify({ type: 1, target: 'JoinGroup', arguments: [`store:${chain.storeId}`], ...fields })}\u001e`;
}

describe('the hub protocol', () => {
  it('handles the records of a frame in order, and completes only those with an id', async () => {
    const { socket, records } = await openSocket();

    socket.send(HANDSHAKE + encodeInvocation({}) + encodeInvocation({ invocationId: '7' }));

    await expect.poll(() => records, POLL_OPTIONS).toEqual([{}, { type: 3, invocationId: '7' }]);
  });

  it.each([
    [{ target: 'Unknown' }, 'not_found'],
    [{ arguments: ['store:\u0000'] }, 'validation_failed'],
    [{ arguments: [] }, 'validation_failed'],
  ])('completes the invocation %j with the error %s', async (fields, error) => {
    const { socket, records } = await openSocket();

    socket.send(HANDSHAKE + encodeInvocation({ invocationId: '1', ...fields }));

    await expect
      .poll(() => records[1], POLL_OPTIONS)
      .toEqual({ type: 3, invocationId: '1', error });
  });

  it.each([
    ['another protocol', '{"protocol":"messagepack","version":1}\u001e'],
    ['a record without separator', `${HANDSHAKE}{"type":6}`],
    ['invalid JSON', `${HANDSHAKE}{\u001e`],
    ['a null record', `${HANDSHAKE}null\u001e`],
    ['an unknown type', `${HANDSHAKE}{"type":1e400}\u001e`],
    ['a binary frame', Buffer.from(HANDSHAKE)],
  ])('reports an error and closes on %s', async (_name, frame) => {
    const { socket, records } = await openSocket();

    socket.send(frame);

    await once(socket, 'close');
    expect(records.at(-1)).toHaveProperty('error');
  });

  it('closes with status 1009 on a message over the limit', async () => {
    const { socket } = await openSocket();

    socket.send('x'.repeat(MAX_HUB_MESSAGE_BYTES + 1));

    expect((await once(socket, 'close'))[0]).toBe(1009);
  });

  it('closes without a record if the client has not sent its handshake', async () => {
    const { socket, records } = await openSocket();

    testApp.advanceTime(ACCESS_TOKEN_LIFETIME_MS);

    await once(socket, 'close');
    expect(records).toEqual([]);
  });

  it('pings a client after 15 s without a message', async () => {
    const { socket, records } = await openSocket();
    socket.send(HANDSHAKE);
    await once(socket, 'message');

    const spy = vi.spyOn(performance, 'now').mockReturnValue(performance.now() + 15_000);
    onTestFinished(() => spy.mockRestore());

    await expect.poll(() => records, POLL_OPTIONS).toEqual([{}, { type: 6 }]);
  });

  it('keeps the access token out of the log', async () => {
    await testApp.app.inject({ url: '/hub?access_token=refused-token' });

    expect(testApp.logLines.join()).toContain('/hub');
    expect(testApp.logLines.join()).not.toContain('refused-token');
  });
});
