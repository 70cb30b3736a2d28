// Hermes has no `crypto.getRandomValues`, which `uuid` needs.
import 'react-native-get-random-values';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { PlatformServices } from '..';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { createNativeAppState } from './app-state';
import { createNativeAppearance } from './appearance';
import { BarcodeScanner } from './BarcodeScanner';
import { createCameraPermission } from './camera-permission';
import { createNativeFiles } from './files';
import { createNativeHaptics } from './haptics';
import { IosDateTimePicker } from './IosDateTimePicker';
import { createNativeKeychain } from './keychain';
import { createNativeLocale } from './locale';
import { createNativeNetwork } from './network';
import { PhotoCamera } from './PhotoCamera';
import { createNativePhotos } from './photos';
import { createNativeReminders } from './reminders';
import { createNativeTextRecognizer } from './text-recognizer';

/** The services in which release and debug builds differ. */
type BuildServices = Pick<PlatformServices, 'serverUrl' | 'crashReporter' | 'billing'>;

export function createNativePlatform(buildServices: BuildServices): PlatformServices {
  const appState = createNativeAppState();
  return {
    ...buildServices,
    storage: createAsyncStorage('shelfround'),
    keychain: createNativeKeychain(),
    network: createNativeNetwork(appState),
    appState,
    appearance: createNativeAppearance(),
    camera: { permission: createCameraPermission(), BarcodeScanner, PhotoCamera },
    photos: createNativePhotos(),
    textRecognizer: createNativeTextRecognizer(),
    DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
    haptics: createNativeHaptics(),
    reminders: createNativeReminders(() => new Date()),
    files: createNativeFiles(),
    locale: createNativeLocale(),
  };
}
