import { randomUUID } from 'node:crypto';
import sharp, { type Sharp } from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createChainFixture,
  getProblem,
  getSuccessBody,
  useTestApp,
  type ChainFixture,
} from '../support';

const testApp = useTestApp();
let chain: ChainFixture;

beforeEach(async () => {
  chain = await createChainFixture(testApp);
});

function createImage(width: number, height: number, background = '#1C7455'): Sharp {
  return sharp({ create: { width, height, channels: 4, background } });
}

async function uploadImage(image: Sharp, query = {}): Promise<string> {
  const response = await chain.worker.upload('/media', await image.toBuffer(), 'photo.jpg', query);
  return getSuccessBody<{ url: string }>(response).url;
}

async function downloadImage(url: string): Promise<Sharp> {
  return sharp((await testApp.app.inject(url)).rawPayload);
}

async function getMetadata(url: string) {
  return (await downloadImage(url)).metadata();
}

describe('POST /media', () => {
  it.each(['jpeg', 'png', 'webp'] as const)(
    'stores a large %s as a JPEG of 1024 px',
    async (format) => {
      const url = await uploadImage(createImage(2000, 1000).toFormat(format));

      expect(await getMetadata(url)).toMatchObject({ format: 'jpeg', width: 1024, height: 512 });
    },
  );

  it('stores a thumbnail', async () => {
    const url = await uploadImage(createImage(800, 400).jpeg());

    expect(await getMetadata(`${url}?size=thumbnail`)).toMatchObject({ width: 192, height: 96 });
  });

  it('rotates a photo by its EXIF orientation', async () => {
    const url = await uploadImage(createImage(40, 20).withMetadata({ orientation: 6 }).jpeg());

    expect(await getMetadata(url)).toMatchObject({ width: 20, height: 40 });
  });

  it('strips the metadata', async () => {
    const url = await uploadImage(
      createImage(40, 20)
        .withExif({ IFD3: { GPSLatitudeRef: 'N' } })
        .jpeg(),
    );

    expect((await getMetadata(url)).exif).toBeUndefined();
  });

  it('makes transparent pixels white', async () => {
    const url = await uploadImage(createImage(1, 1, '#00000000').png());

    expect([...(await (await downloadImage(url)).raw().toBuffer())]).toEqual([255, 255, 255]);
  });

  it('answers a repeat with the same url', async () => {
    const query = { clientOpId: randomUUID() };
    const url = await uploadImage(createImage(40, 20).jpeg(), query);

    expect(await uploadImage(createImage(40, 20).jpeg(), query)).toBe(url);
  });

  it.each([
    ['an empty file', ''],
    ['text', 'not an image'],
    ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ])('refuses %s', async (_name, content) => {
    expect(getProblem(await chain.worker.upload('/media', content, 'photo.jpg'))).toEqual([
      422,
      'photo_invalid',
    ]);
  });

  it('refuses a truncated JPEG', async () => {
    const bytes = await createImage(800, 800).jpeg().toBuffer();

    const response = await chain.worker.upload(
      '/media',
      bytes.subarray(0, bytes.length / 2),
      'photo.jpg',
    );

    expect(getProblem(response)).toEqual([422, 'photo_invalid']);
  });
});

describe('GET /media/:id', () => {
  it('serves a photo as immutable', async () => {
    const response = await testApp.app.inject(await uploadImage(createImage(40, 20).jpeg()));

    expect(response.headers).toMatchObject({
      'content-type': 'image/jpeg',
      'cache-control': expect.stringContaining('immutable'),
    });
  });

  it('answers 404 for an unknown id', async () => {
    expect(getProblem(await testApp.app.inject(`/media/${randomUUID()}`))).toEqual([
      404,
      'not_found',
    ]);
  });
});
