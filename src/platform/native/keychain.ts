import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { Keychain } from '..';

export function createNativeKeychain(): Keychain {
  return {
    async getSecret(key) {
      const credentials = await getGenericPassword({ service: key });
      return credentials ? credentials.password : null;
    },
    async setSecret(key, value) {
      const result = await setGenericPassword(key, value, {
        service: key,
        // A token refresh may finish after the screen locks. The item stays out of backups.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) throw new Error(`The keychain did not store key "${key}".`);
    },
    async removeSecret(key) {
      await resetGenericPassword({ service: key });
    },
  };
}
