import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  Camera,
  getDefaultCameraDevice,
  type CameraDevice,
  type CameraOutput,
  type CameraRef,
} from 'react-native-vision-camera';
import type { CameraViewProps } from '..';

/** `useCameraDevice` returns undefined both while it loads and when there is no camera. */
function useBackCamera(onError: CameraViewProps['onError']): CameraDevice | undefined {
  const [device, setDevice] = useState<CameraDevice>();
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    getDefaultCameraDevice('back').then(
      (backCamera) => (backCamera ? setDevice(backCamera) : reportError('no_camera')),
      () => reportError('camera_failed'),
    );
  }, []);

  return device;
}

/** The back camera's viewfinder, which feeds `output`. */
export function CameraView({
  output,
  isActive,
  isTorchOn,
  onError,
  style,
}: CameraViewProps & { output: CameraOutput }): ReactElement {
  const device = useBackCamera(onError);
  const cameraRef = useRef<CameraRef>(null);
  const [isStarted, setIsStarted] = useState(false);

  // Android rejects a torch change that is superseded or reaches a stopped camera. The `torchMode`
  // prop would pass that to `onError`, although the camera works.
  useEffect(() => {
    if (!isStarted || !device?.hasTorch) return;
    cameraRef.current?.controller?.setTorchMode(isTorchOn ? 'on' : 'off').catch(() => undefined);
  }, [device, isStarted, isTorchOn]);

  if (!device) return <View style={style} />;
  return (
    <Camera
      ref={cameraRef}
      style={style}
      device={device}
      outputs={[output]}
      isActive={isActive}
      // The device's own orientation is arbitrary while it points down at a package.
      orientationSource="interface"
      enableNativeTapToFocusGesture
      onStarted={() => setIsStarted(true)}
      onStopped={() => setIsStarted(false)}
      onError={() => onError('camera_failed')}
    />
  );
}
