import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Permission } from './permission';
import type { PhotoId } from './photos';

export type CameraErrorCode = 'no_camera' | 'camera_failed';

export interface CameraViewProps {
  /** False stops the camera, for example while the screen is not focused. */
  isActive: boolean;
  /** Ignored when the camera has no torch. */
  isTorchOn: boolean;
  onError(code: CameraErrorCode): void;
  style?: StyleProp<ViewStyle>;
}

export interface BarcodeScannerProps extends CameraViewProps {
  /**
   * Receives the raw text, which may start with a symbology identifier or GS. It is called for
   * every code in every frame, so the caller deduplicates.
   */
  onScan(text: string): void;
}

export interface PhotoCameraHandle {
  /** Captures a JPEG into `Photos`. The caller deletes it when it is no longer needed. */
  takePhoto(): Promise<PhotoId>;
}

export interface PhotoCameraProps extends CameraViewProps {
  ref: Ref<PhotoCameraHandle>;
}

/** Both views are bare viewfinders with no controls. Mount them only with `permission` granted. */
export interface Camera {
  permission: Permission;
  BarcodeScanner: ComponentType<BarcodeScannerProps>;
  PhotoCamera: ComponentType<PhotoCameraProps>;
}
