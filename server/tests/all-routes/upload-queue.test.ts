import { randomUUID } from 'node:crypto';
import { request as sendHttpRequest, type ClientRequest } from 'node:http';
import { beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { MAX_BUFFERED_FILE_COUNT } from '../../src/routes/upload-queue';
import { createChainFixture, getProblem, useTestApp, type ChainFixture } from '../support';

const PART_HEADER =
  '--boundary\r\nContent-Disposition: form-data; name="file"; filename="file"\r\n\r\n';

const testApp = useTestApp();
let serverUrl: string;
let chain: ChainFixture;

beforeAll(async () => {
  serverUrl = await testApp.app.listen({ host: '127.0.0.1', port: 0 });
  chain = await createChainFixture(testApp);
});

/** Without a Content-Length, the upload reserves the route's maximum file size. */
function startEndlessUpload(path: string): ClientRequest {
  const request = sendHttpRequest(`${serverUrl}${path}?clientOpId=${randomUUID()}`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${chain.admin.getAccessToken()}`,
      'content-type': 'multipart/form-data; boundary=boundary',
    },
  });
  request.on('error', () => undefined).write(`${PART_HEADER}content`);
  onTestFinished(() => void request.destroy());
  return request;
}

/** Resolves when one more upload than the queue holds has been sent, and one is refused. */
async function fillQueue(path: string): Promise<ClientRequest[]> {
  const requests = Array.from({ length: MAX_BUFFERED_FILE_COUNT + 1 }, () =>
    startEndlessUpload(path),
  );
  await new Promise((resolve) => requests.forEach((request) => request.once('response', resolve)));
  return requests;
}

describe.each(['/media', '/cards/import'])('POST %s', (path) => {
  const uploadInvalidFile = () => chain.admin.upload(path, 'Invalid', 'file');

  it('answers 503 while its queue is full', async () => {
    await fillQueue(path);

    expect(getProblem(await uploadInvalidFile())).toEqual([503, 'service_unavailable']);
  });

  it('reads uploads again after the clients that filled its queue disconnect', async () => {
    for (const request of await fillQueue(path)) request.destroy();

    await vi.waitFor(async () => expect((await uploadInvalidFile()).statusCode).toBe(422), {
      timeout: 20_000,
    });
  });
});
