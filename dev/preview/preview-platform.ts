import type { DeviceLocale } from '../../src/platform';
import { getDateOrder } from '../../src/platform/locale';
import { createFakeBilling } from '../stand-ins/fake-billing';
import { createFakeCamera } from '../stand-ins/fake-camera';
import { createFakeReminders } from '../stand-ins/fake-reminders';
import { createFakeTextRecognizer } from '../stand-ins/fake-text-recognizer';
import { createMemoryAppState, type MemoryAppState } from '../stand-ins/memory-app-state';
import { createMemoryNetwork, type MemoryNetwork } from '../stand-ins/memory-network';
import type { ControllablePlatform } from '../stand-ins/memory-platform';
import { createRecordingAppearance } from '../stand-ins/recording-appearance';
import { createRecordingHaptics } from '../stand-ins/recording-haptics';
import { createStorageKeychain } from '../stand-ins/storage-keychain';
import { createBrowserFiles } from './browser-files';
import { createBrowserPhotos } from './browser-photos';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { createIndexedDbStorage } from './indexed-db-storage';
import { getWebcamFrame, WebcamViewfinder } from './WebcamViewfinder';

export interface PreviewPlatform extends ControllablePlatform {
  sharedTexts: string[];
}

declare global {
  interface Window {
    /** Lets browser tests drive the stand-ins. It is set before the app renders. */
    shelfroundPreview: PreviewPlatform;
  }
}

function createBrowserNetwork(): MemoryNetwork {
  const network = createMemoryNetwork();
  network.setConnected(navigator.onLine);
  window.addEventListener('online', () => network.setConnected(true));
  window.addEventListener('offline', () => network.setConnected(false));
  return network;
}

function createBrowserAppState(): MemoryAppState {
  const appState = createMemoryAppState();
  document.addEventListener('visibilitychange', () => appState.setForeground(!document.hidden));
  return appState;
}

function getDeviceLocale(): DeviceLocale {
  return {
    languageTag: navigator.language,
    dateOrder: getDateOrder(new Intl.Locale(navigator.language).region ?? null),
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  };
}

export async function createPreviewPlatform(serverUrl: string): Promise<PreviewPlatform> {
  const photos = await createBrowserPhotos();
  const sharedTexts: string[] = [];
  return {
    serverUrl,
    storage: createIndexedDbStorage('shelfround-storage'),
    keychain: createStorageKeychain(createIndexedDbStorage('shelfround-keychain')),
    network: createBrowserNetwork(),
    appState: createBrowserAppState(),
    camera: createFakeCamera({
      takePhoto: () => photos.addPhoto(getWebcamFrame()),
      Viewfinder: WebcamViewfinder,
    }),
    photos,
    textRecognizer: createFakeTextRecognizer(),
    DateTimePicker: BrowserDateTimePicker,
    appearance: createRecordingAppearance(),
    haptics: createRecordingHaptics(),
    reminders: createFakeReminders(),
    files: createBrowserFiles((text) => {
      sharedTexts.push(text);
      if (!navigator.webdriver) window.prompt('Shared text', text);
    }),
    locale: { getDeviceLocale },
    crashReporter: { recordError: (error) => console.error(error) },
    billing: createFakeBilling(),
    sharedTexts,
  };
}
