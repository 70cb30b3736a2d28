import type { Permission, PermissionStatus } from '../../src/platform';

export interface FakePermission extends Permission {
  setStatus(status: PermissionStatus): void;
  /** Sets the user's answer to the following prompts. The default is `granted`. */
  setPromptResult(status: PermissionStatus): void;
  getOpenSettingsCount(): number;
}

export function createFakePermission(initialStatus: PermissionStatus): FakePermission {
  let status = initialStatus;
  let promptResult: PermissionStatus = 'granted';
  let openSettingsCount = 0;
  return {
    getStatus: async () => status,
    async request() {
      if (status === 'requestable') status = promptResult;
      return status;
    },
    async openSettings() {
      openSettingsCount += 1;
    },
    setStatus(nextStatus) {
      status = nextStatus;
    },
    setPromptResult(nextResult) {
      promptResult = nextResult;
    },
    getOpenSettingsCount: () => openSettingsCount,
  };
}
