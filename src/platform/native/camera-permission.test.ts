import { check, request } from 'react-native-permissions';
import { createCameraPermission } from './camera-permission';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

it.each([
  ['granted', 'granted'],
  ['denied', 'requestable'],
  ['blocked', 'blocked'],
  ['unavailable', 'unavailable'],
] as const)('reports the system status %s as %s', async (systemStatus, expectedStatus) => {
  jest.mocked(check).mockResolvedValue(systemStatus);

  expect(await createCameraPermission().getStatus()).toBe(expectedStatus);
});

describe('after a blocked request, while Android still reports "denied"', () => {
  async function createBlockedPermission() {
    jest.mocked(check).mockResolvedValue('denied');
    jest.mocked(request).mockResolvedValue('blocked');
    const permission = createCameraPermission();
    await permission.request();
    return permission;
  }

  it('stays blocked', async () => {
    const permission = await createBlockedPermission();

    expect(await permission.getStatus()).toBe('blocked');
  });

  it('notices that the permission was granted', async () => {
    const permission = await createBlockedPermission();

    jest.mocked(check).mockResolvedValue('granted');

    expect(await permission.getStatus()).toBe('granted');
  });

  it('can be requested again after a visit to the settings', async () => {
    const permission = await createBlockedPermission();

    await permission.openSettings();

    expect(await permission.getStatus()).toBe('requestable');
  });
});
