import { Directory, File, Paths } from 'expo-file-system';
import { launchImageLibrary } from 'react-native-image-picker';
import { v4 as createUuid } from 'uuid';
import type { PhotoId, Photos } from '..';

const PHOTO_DIRECTORY_NAME = 'photos';
const MAX_GALLERY_PHOTO_PIXELS = 1920;

export function getPhotoFile(photoId: PhotoId): File {
  return new File(Paths.document, PHOTO_DIRECTORY_NAME, photoId);
}

/** Moves a file out of temporary storage, which the system may clear before the upload. */
export async function storePhoto(temporaryUri: string): Promise<PhotoId> {
  const photoId = `${createUuid()}.jpg`;
  new Directory(Paths.document, PHOTO_DIRECTORY_NAME).create({ idempotent: true });
  await new File(temporaryUri).move(getPhotoFile(photoId));
  return photoId;
}

async function pickFromGallery(): Promise<PhotoId | null> {
  const { assets, errorCode } = await launchImageLibrary({
    mediaType: 'photo',
    maxWidth: MAX_GALLERY_PHOTO_PIXELS,
    maxHeight: MAX_GALLERY_PHOTO_PIXELS,
    // A quality below 1 makes the picker convert HEIC, which the server cannot read, to JPEG.
    quality: 0.8,
  });
  if (errorCode) throw new Error(`The gallery picker failed with errorCode "${errorCode}".`);
  const uri = assets?.[0]?.uri;
  return uri ? storePhoto(uri) : null;
}

export function createNativePhotos(): Photos {
  return {
    pickFromGallery,
    getUri: (photoId) => getPhotoFile(photoId).uri,
    async createUploadBody(photoId) {
      const file = getPhotoFile(photoId);
      if (!file.exists) return null;
      const body = new FormData();
      // Expo's `fetch` accepts this File, and rejects React Native's `{ uri, name, type }` part.
      body.append('file', file);
      return body;
    },
    async deletePhoto(photoId) {
      const file = getPhotoFile(photoId);
      if (file.exists) file.delete();
    },
  };
}
