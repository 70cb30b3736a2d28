import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { beforeEach, expect, it } from 'vitest';
import {
  deleteUnusedPhotos,
  DETACHED_PHOTO_RETENTION_MS,
} from '../../src/services/media/photo-retention';
import { createChainFixture, getSuccessBody, useTestApp, type ChainFixture } from '../support';

const LONG_TIME_MS = 10 * DETACHED_PHOTO_RETENTION_MS;
const testApp = useTestApp();
let chain: ChainFixture;
let photoUrl: string;

beforeEach(async () => {
  chain = await createChainFixture(testApp);
  const image = sharp({ create: { width: 8, height: 8, channels: 3, background: 'white' } });
  const response = await chain.worker.upload('/media', await image.jpeg().toBuffer(), 'photo.jpg');
  photoUrl = getSuccessBody<{ url: string }>(response).url;
});

async function patchCard(fields: Record<string, unknown>): Promise<void> {
  getSuccessBody(await chain.manager.patch(`/cards/${chain.card.id}`, fields));
}

async function isPhotoKeptAfter(durationMs: number): Promise<boolean> {
  testApp.advanceTime(durationMs);
  await deleteUnusedPhotos(testApp.dependencies);
  return (await testApp.app.inject(photoUrl)).statusCode === 200;
}

it("keeps a card's photo after its uploader has left", async () => {
  await patchCard({ photoUrl });
  await chain.admin.delete(`/users/${chain.worker.user.id}`);

  expect(await isPhotoKeptAfter(LONG_TIME_MS)).toBe(true);
});

it('keeps an upload whose card write has not arrived', async () => {
  expect(await isPhotoKeptAfter(LONG_TIME_MS)).toBe(true);
});

it('deletes an unused upload of a deactivated user', async () => {
  await chain.admin.delete(`/users/${chain.worker.user.id}`);

  expect(await isPhotoKeptAfter(LONG_TIME_MS)).toBe(false);
});

it('keeps a removed photo for the retention period, counted from its removal', async () => {
  await patchCard({ photoUrl });
  testApp.advanceTime(LONG_TIME_MS);
  await patchCard({ photoUrl: null });

  expect(await isPhotoKeptAfter(DETACHED_PHOTO_RETENTION_MS)).toBe(true);
});

it('deletes a removed photo after the retention period', async () => {
  await patchCard({ photoUrl });
  await patchCard({ photoUrl: null });

  expect(await isPhotoKeptAfter(DETACHED_PHOTO_RETENTION_MS + 1)).toBe(false);
});

it('deletes the photo of a deleted card', async () => {
  const id = randomUUID();
  await chain.worker.post('/cards', { id, title: 'Kefir', sectionId: chain.section.id, photoUrl });
  await chain.manager.delete(`/cards/${id}`);

  expect(await isPhotoKeptAfter(LONG_TIME_MS)).toBe(false);
});

it('keeps a removed photo that another card shows', async () => {
  await chain.addCard({ photoUrl });
  await patchCard({ photoUrl });
  await patchCard({ photoUrl: null });

  expect(await isPhotoKeptAfter(LONG_TIME_MS)).toBe(true);
});
