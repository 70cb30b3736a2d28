import type { ReactElement } from 'react';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import type { BarcodeScannerProps } from '..';
import { CameraView } from './CameraView';

// A new array would reconfigure the camera on every render.
const BARCODE_FORMATS: TargetBarcodeFormat[] = [
  'ean-13',
  'ean-8',
  'upc-a',
  'upc-e',
  'itf',
  'code-128',
  'code-39',
  'data-matrix',
  'qr-code',
];

export function BarcodeScanner({ onScan, ...viewProps }: BarcodeScannerProps): ReactElement {
  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned(barcodes) {
      for (const { rawValue } of barcodes) if (rawValue) onScan(rawValue);
    },
    // This reports a single frame that could not be analyzed. The next frame is the retry.
    onError: () => undefined,
  });
  return <CameraView {...viewProps} output={output} />;
}
