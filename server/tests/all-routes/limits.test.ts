import { Readable } from 'node:stream';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { crc32 } from 'node:zlib';
import { LIMITS } from '@shelfround/domain';
import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';
import { getProblem, useTestApp, type ChainFixture } from '../support';
import {
  createPaidChain,
  FAKE_SERVICES,
  FILE_PART_HEADER,
  MULTIPART_TYPE,
  sendRequest,
  VALID_REQUESTS,
} from './valid-requests';

const testApp = useTestApp(FAKE_SERVICES);
let chain: ChainFixture;

beforeAll(async () => {
  chain = await createPaidChain(testApp);
});

async function sendFields(route: string, fields: Record<string, unknown>) {
  const request = await VALID_REQUESTS[route](chain);
  return sendRequest(chain.admin, route, { ...request, body: { ...request.body, ...fields } });
}

async function sendFile(route: string, file: Buffer) {
  return sendRequest(chain.admin, route, { ...(await VALID_REQUESTS[route](chain)), file });
}

/** Returns a PNG of one pixel whose header claims the given size, so decoding it would fail. */
async function createPngHeader(width: number, height: number): Promise<Buffer> {
  const png = await sharp({ create: { width: 1, height: 1, channels: 3, background: 'red' } })
    .png()
    .toBuffer();
  png.writeUInt32BE(width, 16);
  png.writeUInt32BE(height, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

function expectLimitProblem(problem: unknown, code: string, limit: number): void {
  expect(problem).toMatchObject({ code, detail: expect.stringContaining(String(limit)) });
}

describe('a text field', () => {
  const cases: [string, string, number][] = [
    ['POST /cards', 'barcode', LIMITS.barcodeLength.max],
    ['POST /cards', 'plu', LIMITS.pluLength.max],
    ['POST /cards', 'title', LIMITS.titleLength.max],
    ['POST /tags', 'name', LIMITS.tagNameLength.max],
    ['POST /users', 'password', LIMITS.passwordLength.max],
  ];

  it.each(cases)('of %s accepts a %s of %i characters', async (route, field, maxLength) => {
    expect((await sendFields(route, { [field]: 'я'.repeat(maxLength) })).statusCode).toBe(201);
  });

  it.each(cases)('of %s refuses a %s over %i characters', async (route, field, maxLength) => {
    const response = await sendFields(route, { [field]: 'я'.repeat(maxLength + 1) });

    expectLimitProblem(response.json(), 'validation_failed', maxLength);
  });
});

describe('the refusal names the limit for', () => {
  it('a password that is too short', async () => {
    const response = await sendFields('POST /users', { password: '1234567' });

    expectLimitProblem(response.json(), 'validation_failed', LIMITS.passwordLength.min);
  });

  it('a quantity', async () => {
    const response = await sendFields('POST /terms', { quantity: LIMITS.quantity.max + 1 });

    expectLimitProblem(response.json(), 'validation_failed', LIMITS.quantity.max);
  });

  it('a quantity after a merge', async () => {
    await chain.createTerm({ quantity: LIMITS.quantity.max });

    const response = await chain.worker.post('/terms', chain.buildTermBody({ quantity: 1 }));

    expectLimitProblem(response.json(), 'quantity_limit_exceeded', LIMITS.quantity.max);
  });

  it("a batch's operations", async () => {
    const { max } = LIMITS.operationsPerBatch;
    const operations = Array(max + 1).fill({ ...chain.buildTermBody(), action: 'create' });

    const response = await sendFields('POST /terms/batch', { operations });

    expectLimitProblem(response.json(), 'validation_failed', max);
  });

  it('a JSON body', async () => {
    const response = await sendFields('POST /cards', { padding: 'x'.repeat(2 ** 20) });

    expectLimitProblem(response.json(), 'payload_too_large', 2 ** 20);
  });

  it("a photo's bytes", async () => {
    const response = await sendFile('POST /media', Buffer.alloc(LIMITS.photoBytes + 1));

    expectLimitProblem(response.json(), 'photo_too_large', LIMITS.photoBytes);
  });

  it("a photo's pixels, without decoding them", async () => {
    const response = await sendFile('POST /media', await createPngHeader(10_000, 6_001));

    expectLimitProblem(response.json(), 'photo_too_large', LIMITS.photoPixels);
  });

  it("an import's bytes", async () => {
    const response = await sendFile('POST /cards/import', Buffer.alloc(LIMITS.importBytes + 1));

    expectLimitProblem(response.json(), 'import_too_large', LIMITS.importBytes);
  });

  it("an import's rows", async () => {
    const file = Buffer.from(`Title\n${'Kefir\n'.repeat(LIMITS.importRows + 1)}`);

    const response = await sendFile('POST /cards/import', file);

    expectLimitProblem(response.json(), 'import_too_many_rows', LIMITS.importRows);
  });
});

describe.each([
  ['POST /media', LIMITS.photoBytes, 'photo_too_large'],
  ['POST /cards/import', LIMITS.importBytes, 'import_too_large'],
])('an upload to %s over %i bytes', (route, maxBytes, code) => {
  async function sendStream(body: Readable, headers = {}) {
    const request = await VALID_REQUESTS[route](chain);
    return sendRequest(chain.admin, route, request, {
      body,
      headers: { 'content-type': MULTIPART_TYPE, ...headers },
    });
  }

  it('is refused by its Content-Length alone', async () => {
    const response = await sendStream(Readable.from([FILE_PART_HEADER]), {
      'content-length': 10 * maxBytes,
    });

    expect(getProblem(response)).toEqual([413, code]);
  });

  it('is refused when a chunk ends exactly at the limit', async () => {
    async function* generateChunks() {
      yield FILE_PART_HEADER;
      for (let byteCount = 0; byteCount <= maxBytes; byteCount += 2 ** 20) {
        yield Buffer.alloc(2 ** 20, 'a');
        await yieldToEventLoop();
      }
      yield '\r\n--edge--\r\n';
    }

    expect(getProblem(await sendStream(Readable.from(generateChunks())))).toEqual([413, code]);
  });
});
