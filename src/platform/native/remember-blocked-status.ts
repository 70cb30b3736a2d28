import type { Permission } from '..';

/**
 * Android reveals a blocked permission only in the result of a request. Its prompt also sends the
 * app to the background and back, so a screen that checks again would lose that result.
 */
export function rememberBlockedStatus(permission: Permission): Permission {
  let wasBlocked = false;
  return {
    async getStatus() {
      const status = await permission.getStatus();
      return status === 'requestable' && wasBlocked ? 'blocked' : status;
    },
    async request() {
      const status = await permission.request();
      wasBlocked = status === 'blocked';
      return status;
    },
    openSettings() {
      // The user may reset the permission there to "Ask every time".
      wasBlocked = false;
      return permission.openSettings();
    },
  };
}
