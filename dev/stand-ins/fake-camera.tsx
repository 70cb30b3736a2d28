import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useSyncExternalStore,
  type ComponentType,
} from 'react';
import { View } from 'react-native';
import type {
  BarcodeScannerProps,
  Camera,
  CameraErrorCode,
  CameraViewProps,
  PhotoCameraProps,
  PhotoId,
} from '../../src/platform';
import { createEmitter, createObservableValue } from '../../src/platform/listeners';
import { createFakePermission, type FakePermission } from './fake-permission';

export interface FakeCamera extends Camera {
  permission: FakePermission;
  /** Delivers `text` to the active scanner. Without one, the scan is lost, as on a phone. */
  emitScan(text: string): void;
  isScanning(): boolean;
  isTorchOn(): boolean;
  /** Makes every camera view report `code`, until it is reset with null. */
  setError(code: CameraErrorCode | null): void;
}

interface FakeCameraOptions {
  takePhoto(): Promise<PhotoId>;
  /** Draws the picture of an active camera. `onScan` is present in the barcode scanner only. */
  Viewfinder?: ComponentType<{ onScan?(text: string): void }>;
}

export function createFakeCamera({ takePhoto, Viewfinder }: FakeCameraOptions): FakeCamera {
  const scans = createEmitter<string>();
  const error = createObservableValue<CameraErrorCode | null>(null);
  const isScanning = createObservableValue(false);
  const isTorchLit = createObservableValue(false);

  /** Returns whether the camera runs. */
  function useCameraSession({ isActive, isTorchOn, onError }: CameraViewProps): boolean {
    const errorCode = useSyncExternalStore(error.subscribe, error.getValue);
    const reportError = useEffectEvent(onError);
    const isRunning = isActive && errorCode === null;

    useEffect(() => {
      if (errorCode) reportError(errorCode);
    }, [errorCode]);

    useEffect(() => {
      if (!isRunning) return;
      isTorchLit.setValue(isTorchOn);
      return () => isTorchLit.setValue(false);
    }, [isRunning, isTorchOn]);

    return isRunning;
  }

  function BarcodeScanner(props: BarcodeScannerProps) {
    const isRunning = useCameraSession(props);
    const reportScan = useEffectEvent(props.onScan);

    useEffect(() => {
      if (!isRunning) return;
      const unsubscribe = scans.subscribe((text) => reportScan(text));
      isScanning.setValue(true);
      return () => {
        unsubscribe();
        isScanning.setValue(false);
      };
    }, [isRunning]);

    return (
      <View style={props.style} testID="barcode-scanner">
        {isRunning && Viewfinder && <Viewfinder onScan={scans.emit} />}
      </View>
    );
  }

  function PhotoCamera({ ref, ...props }: PhotoCameraProps) {
    const isRunning = useCameraSession(props);
    useImperativeHandle(ref, () => ({ takePhoto }), []);
    return (
      <View style={props.style} testID="photo-camera">
        {isRunning && Viewfinder && <Viewfinder />}
      </View>
    );
  }

  return {
    permission: createFakePermission('granted'),
    BarcodeScanner,
    PhotoCamera,
    emitScan: scans.emit,
    isScanning: isScanning.getValue,
    isTorchOn: isTorchLit.getValue,
    setError: error.setValue,
  };
}
