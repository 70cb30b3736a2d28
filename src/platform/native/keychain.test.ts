import { getGenericPassword, setGenericPassword, STORAGE_TYPE } from 'react-native-keychain';
import { createNativeKeychain } from './keychain';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only' },
  STORAGE_TYPE: {},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const keychain = createNativeKeychain();

it('returns null for a missing secret', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue(false);

  expect(await keychain.getSecret('session')).toBeNull();
});

it('binds a secret to this device', async () => {
  jest
    .mocked(setGenericPassword)
    .mockResolvedValue({ service: 'session', storage: STORAGE_TYPE.AES_GCM_NO_AUTH });

  await keychain.setSecret('session', 'token');

  expect(setGenericPassword).toHaveBeenCalledWith(
    'session',
    'token',
    expect.objectContaining({ service: 'session', accessible: 'this-device-only' }),
  );
});

it('rejects when the keychain refuses a write', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue(false);

  await expect(keychain.setSecret('session', 'token')).rejects.toThrow('"session"');
});
