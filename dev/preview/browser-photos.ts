import { createStore, del, entries, get, set } from 'idb-keyval';
import { v4 as createUuid } from 'uuid';
import type { PhotoId, Photos } from '../../src/platform';
import { pickBrowserFile } from './pick-browser-file';

export interface BrowserPhotos extends Photos {
  /** Encodes `source` as a JPEG and stores it. */
  addPhoto(source: ImageBitmapSource): Promise<PhotoId>;
}

async function encodeJpeg(source: ImageBitmapSource): Promise<Blob> {
  const bitmap = await createImageBitmap(source);
  const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 });
}

/** Keeps photos in IndexedDB, so that a pending upload survives a reload. */
export async function createBrowserPhotos(): Promise<BrowserPhotos> {
  const store = createStore('shelfround-photos', 'values');
  const storedPhotos = await entries<PhotoId, Blob>(store);
  const urls = new Map(storedPhotos.map(([photoId, blob]) => [photoId, URL.createObjectURL(blob)]));

  async function addPhoto(source: ImageBitmapSource): Promise<PhotoId> {
    const photoId = `${createUuid()}.jpg`;
    const blob = await encodeJpeg(source);
    await set(photoId, blob, store);
    urls.set(photoId, URL.createObjectURL(blob));
    return photoId;
  }

  return {
    addPhoto,
    async pickFromGallery() {
      const file = await pickBrowserFile('image/*');
      return file && addPhoto(file);
    },
    getUri: (photoId) => urls.get(photoId) ?? '',
    async createUploadBody(photoId) {
      const blob = await get<Blob>(photoId, store);
      if (!blob) return null;
      const body = new FormData();
      body.append('file', blob, photoId);
      return body;
    },
    deletePhoto: (photoId) => del(photoId, store),
  };
}
