import type { PhotoId, Photos } from '../../src/platform';

export interface MemoryPhotos extends Photos {
  /** The stored photos. Pass them to another instance to simulate a restart. */
  blobs: Map<PhotoId, Blob>;
  /** Stores `content`, which need not be a real image. */
  addPhoto(content?: Blob): PhotoId;
  /** Decides what the following gallery picks do. */
  setGalleryOutcome(outcome: 'picked' | 'cancelled' | 'failed'): void;
}

export function createMemoryPhotos(blobs = new Map<PhotoId, Blob>()): MemoryPhotos {
  let galleryOutcome = 'picked';
  let photoCount = 0;

  function addPhoto(content = new Blob(['photo'], { type: 'image/jpeg' })): PhotoId {
    do photoCount += 1;
    while (blobs.has(`photo-${photoCount}.jpg`));
    const photoId = `photo-${photoCount}.jpg`;
    blobs.set(photoId, content);
    return photoId;
  }

  return {
    blobs,
    addPhoto,
    async pickFromGallery() {
      if (galleryOutcome === 'failed') throw new Error('The gallery outcome is set to "failed".');
      return galleryOutcome === 'picked' ? addPhoto() : null;
    },
    getUri: (photoId) => `memory://photos/${photoId}`,
    async createUploadBody(photoId) {
      const blob = blobs.get(photoId);
      if (!blob) return null;
      const body = new FormData();
      body.append('file', blob, photoId);
      return body;
    },
    async deletePhoto(photoId) {
      blobs.delete(photoId);
    },
    setGalleryOutcome(outcome) {
      galleryOutcome = outcome;
    },
  };
}
