import { Platform } from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  type PermissionStatus as SystemStatus,
} from 'react-native-permissions';
import type { Permission, PermissionStatus } from '..';
import { rememberBlockedStatus } from './remember-blocked-status';

const STATUS_BY_SYSTEM_STATUS: Record<SystemStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'requestable',
  blocked: 'blocked',
  unavailable: 'unavailable',
};

export function createCameraPermission(): Permission {
  const permission = Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;
  return rememberBlockedStatus({
    getStatus: async () => STATUS_BY_SYSTEM_STATUS[await check(permission)],
    request: async () => STATUS_BY_SYSTEM_STATUS[await request(permission)],
    openSettings: () => openSettings('application'),
  });
}
