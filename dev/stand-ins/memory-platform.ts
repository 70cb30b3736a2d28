import type { DeviceLocale, PlatformServices } from '../../src/platform';
import { createFakeBilling, type FakeBilling } from './fake-billing';
import { createFakeCamera, type FakeCamera } from './fake-camera';
import { createFakeReminders, type FakeReminders } from './fake-reminders';
import { createFakeTextRecognizer, type FakeTextRecognizer } from './fake-text-recognizer';
import { createMemoryAppState, type MemoryAppState } from './memory-app-state';
import { createMemoryFiles, type MemoryFiles } from './memory-files';
import { createMemoryNetwork, type MemoryNetwork } from './memory-network';
import { createMemoryPhotos, type MemoryPhotos } from './memory-photos';
import { createMemoryStorage, type MemoryStorage } from './memory-storage';
import { createRecordingAppearance, type RecordingAppearance } from './recording-appearance';
import { createRecordingHaptics, type RecordingHaptics } from './recording-haptics';
import { createStorageKeychain } from './storage-keychain';
import { TextDateTimePicker } from './TextDateTimePicker';

/** The services whose controls are the same in component tests and in the browser preview. */
export interface ControllablePlatform extends PlatformServices {
  network: MemoryNetwork;
  appState: MemoryAppState;
  appearance: RecordingAppearance;
  camera: FakeCamera;
  textRecognizer: FakeTextRecognizer;
  haptics: RecordingHaptics;
  reminders: FakeReminders;
  billing: FakeBilling;
}

export interface MemoryPlatform extends ControllablePlatform {
  storage: MemoryStorage;
  photos: MemoryPhotos;
  files: MemoryFiles;
  recordedErrors: unknown[];
}

const DEFAULT_LOCALE: DeviceLocale = { languageTag: 'en-GB', dateOrder: 'DMY', timeZone: 'UTC' };

/** A complete phone in memory. Rendering the app again with the same instance is a restart. */
export function createMemoryPlatform(locale: Partial<DeviceLocale> = {}): MemoryPlatform {
  const photos = createMemoryPhotos();
  const recordedErrors: unknown[] = [];
  return {
    serverUrl: 'http://shelfround.test',
    storage: createMemoryStorage(),
    keychain: createStorageKeychain(),
    network: createMemoryNetwork(),
    appState: createMemoryAppState(),
    appearance: createRecordingAppearance(),
    camera: createFakeCamera({ takePhoto: async () => photos.addPhoto() }),
    photos,
    textRecognizer: createFakeTextRecognizer(),
    DateTimePicker: TextDateTimePicker,
    haptics: createRecordingHaptics(),
    reminders: createFakeReminders(),
    files: createMemoryFiles(),
    locale: { getDeviceLocale: () => ({ ...DEFAULT_LOCALE, ...locale }) },
    crashReporter: { recordError: (error) => recordedErrors.push(error) },
    billing: createFakeBilling(),
    recordedErrors,
  };
}
