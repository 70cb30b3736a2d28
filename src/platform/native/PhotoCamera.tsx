import { useImperativeHandle, type ReactElement } from 'react';
import {
  CommonResolutions,
  usePhotoOutput,
  type CameraPhotoOutput,
} from 'react-native-vision-camera';
import type { PhotoCameraProps, PhotoId } from '..';
import { CameraView } from './CameraView';
import { storePhoto } from './photos';

const JPEG_QUALITY_PERCENT = 85;

async function takePhoto(output: CameraPhotoOutput): Promise<PhotoId> {
  const photo = await output.capturePhoto({ flashMode: 'off' }, {});
  try {
    const image = await photo.toImageAsync();
    // Redrawing rotates the pixels. The iOS text recognizer ignores the EXIF orientation.
    const uprightImage = await image.resizeAsync(image.width, image.height);
    const path = await uprightImage.saveToTemporaryFileAsync('jpg', JPEG_QUALITY_PERCENT);
    return await storePhoto(`file://${path}`);
  } finally {
    photo.dispose();
  }
}

export function PhotoCamera({ ref, ...viewProps }: PhotoCameraProps): ReactElement {
  const output = usePhotoOutput({
    targetResolution: CommonResolutions.FHD_4_3,
    containerFormat: 'jpeg',
  });
  useImperativeHandle(ref, () => ({ takePhoto: () => takePhoto(output) }), [output]);
  return <CameraView {...viewProps} output={output} />;
}
