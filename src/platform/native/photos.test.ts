import { launchImageLibrary } from 'react-native-image-picker';
import { createNativePhotos, storePhoto } from './photos';

const mockFileUris = new Set<string>();
const mockPaths = { document: '' };

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('expo-file-system', () => ({
  get Paths() {
    return mockPaths;
  },
  Directory: class {
    create = jest.fn();
  },
  File: class {
    uri: string;
    constructor(...segments: string[]) {
      this.uri = segments.join('/');
    }
    get exists() {
      return mockFileUris.has(this.uri);
    }
    delete() {
      if (!mockFileUris.delete(this.uri)) throw new Error(`${this.uri} does not exist.`);
    }
    async move(destination: { uri: string }) {
      this.delete();
      mockFileUris.add(destination.uri);
    }
  },
}));

const TEMPORARY_URI = 'file:///tmp/picked.jpg';
const photos = createNativePhotos();

beforeEach(() => {
  mockPaths.document = 'file:///first-container/Documents';
  mockFileUris.clear();
  mockFileUris.add(TEMPORARY_URI);
});

it('moves a picked photo out of temporary storage', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [{ uri: TEMPORARY_URI }] });

  const photoId = await photos.pickFromGallery();

  expect([...mockFileUris]).toEqual([`file:///first-container/Documents/photos/${photoId}`]);
});

it('returns null when the picker is cancelled', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });

  expect(await photos.pickFromGallery()).toBeNull();
});

it('rejects when the picker fails', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ errorCode: 'others' });

  await expect(photos.pickFromGallery()).rejects.toThrow('"others"');
});

it("resolves a photo's URI in the current app container", async () => {
  const photoId = await storePhoto(TEMPORARY_URI);

  mockPaths.document = 'file:///second-container/Documents';

  expect(photos.getUri(photoId)).toBe(`file:///second-container/Documents/photos/${photoId}`);
});

it('creates an upload body with the part "file"', async () => {
  const body = await photos.createUploadBody(await storePhoto(TEMPORARY_URI));

  expect(body?.getAll('file')).toHaveLength(1);
});

it('creates no upload body for a deleted photo', async () => {
  const photoId = await storePhoto(TEMPORARY_URI);

  await photos.deletePhoto(photoId);

  expect(await photos.createUploadBody(photoId)).toBeNull();
});

it('ignores the deletion of a missing photo', async () => {
  await expect(photos.deletePhoto('missing.jpg')).resolves.toBeUndefined();
});
