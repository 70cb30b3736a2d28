import { useEffect, useState, useSyncExternalStore } from 'react';
import { usePlatform } from '../../context';
import type { CameraErrorCode, PermissionStatus } from '../../platform';

export type CameraProblem = 'requestable' | 'denied' | CameraErrorCode;

export interface CameraAccess {
  status: 'checking' | 'granted' | CameraProblem;
  /** True while the system still shows its prompt on request. */
  canRequest: boolean;
  isForeground: boolean;
  requestPermission(): void;
  openSettings(): void;
  /** Null clears the error, so that the camera mounts again. */
  setError(code: CameraErrorCode | null): void;
}

function getAccessStatus(
  permissionStatus: PermissionStatus | null,
  wasRequested: boolean,
): CameraAccess['status'] {
  switch (permissionStatus) {
    case null:
      return 'checking';
    case 'granted':
      return 'granted';
    case 'unavailable':
      return 'no_camera';
    case 'blocked':
      return 'denied';
    case 'requestable':
      return wasRequested ? 'denied' : 'requestable';
  }
}

/** Tracks the camera permission, and checks it again on return from the system settings. */
export function useCameraAccess(): CameraAccess {
  const { camera, appState, crashReporter } = usePlatform();
  const isForeground = useSyncExternalStore(appState.subscribe, appState.isForeground);
  const [permissionStatus, setPermissionStatus] = useState<PermissionStatus | null>(null);
  const [wasRequested, setWasRequested] = useState(false);
  const [error, setError] = useState<CameraErrorCode | null>(null);

  useEffect(() => {
    if (!isForeground) return;
    // After a failed check, the explanation offers a request, which reports the real status.
    camera.permission
      .getStatus()
      .then(setPermissionStatus, () => setPermissionStatus('requestable'));
  }, [camera, isForeground]);

  async function requestPermission(): Promise<void> {
    setPermissionStatus(await camera.permission.request());
    setWasRequested(true);
  }

  return {
    status: error ?? getAccessStatus(permissionStatus, wasRequested),
    canRequest: permissionStatus === 'requestable',
    isForeground,
    requestPermission: () => void requestPermission().catch(() => setError('camera_failed')),
    openSettings: () => void camera.permission.openSettings().catch(crashReporter.recordError),
    setError,
  };
}
