import { act, render, screen, waitFor } from '@testing-library/react-native';
import { createRef, useImperativeHandle, type Ref } from 'react';
import { View } from 'react-native';
import { Camera, getDefaultCameraDevice, usePhotoOutput } from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import type { BarcodeScannerProps, PhotoCameraHandle } from '..';
import { BarcodeScanner } from './BarcodeScanner';
import { PhotoCamera } from './PhotoCamera';
import { storePhoto } from './photos';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(),
  CommonResolutions: {},
  getDefaultCameraDevice: jest.fn(),
  usePhotoOutput: jest.fn(),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));
jest.mock('./photos', () => ({ storePhoto: jest.fn() }));

const setTorchMode = jest.fn();
const onError = jest.fn();
const onScan = jest.fn();

function MockCamera({ ref, ...props }: { ref: Ref<unknown> }) {
  useImperativeHandle(ref, () => ({ controller: { setTorchMode } }));
  return <View {...props} testID="camera" />;
}

function renderScanner(props: Partial<BarcodeScannerProps> = {}): void {
  render(<BarcodeScanner isActive isTorchOn={false} {...{ onScan, onError }} {...props} />);
}

async function emitCameraEvent(handlerName: 'onStarted' | 'onError'): Promise<void> {
  const camera = await screen.findByTestId('camera');
  await act(async () => camera.props[handlerName]());
}

beforeEach(() => {
  jest.clearAllMocks();
  setTorchMode.mockResolvedValue(undefined);
  (Camera as unknown as jest.Mock).mockImplementation(MockCamera);
  (getDefaultCameraDevice as jest.Mock).mockResolvedValue({ hasTorch: true });
});

describe('BarcodeScanner', () => {
  it('passes on the raw text of each barcode that has one', async () => {
    renderScanner();
    await screen.findByTestId('camera');
    const [options] = (useBarcodeScannerOutput as jest.Mock).mock.lastCall;

    options.onBarcodeScanned([{ rawValue: undefined }, { rawValue: ']C10104044782317112' }]);

    expect(onScan.mock.calls).toEqual([[']C10104044782317112']]);
  });

  it('reports a device without a camera', async () => {
    jest.mocked(getDefaultCameraDevice).mockResolvedValue(undefined);

    renderScanner();

    await waitFor(() => expect(onError).toHaveBeenCalledWith('no_camera'));
  });

  it('reports a failed camera session', async () => {
    renderScanner();

    await emitCameraEvent('onError');

    expect(onError).toHaveBeenCalledWith('camera_failed');
  });

  it('turns the torch on once the camera has started', async () => {
    renderScanner({ isTorchOn: true });

    await emitCameraEvent('onStarted');

    expect(setTorchMode.mock.calls).toEqual([['on']]);
  });

  it('ignores isTorchOn when the camera has no torch', async () => {
    (getDefaultCameraDevice as jest.Mock).mockResolvedValue({ hasTorch: false });
    renderScanner({ isTorchOn: true });

    await emitCameraEvent('onStarted');

    expect(setTorchMode).not.toHaveBeenCalled();
  });

  it('keeps scanning when a torch change is rejected', async () => {
    setTorchMode.mockRejectedValue(new Error('Camera is not active.'));
    renderScanner({ isTorchOn: true });

    await emitCameraEvent('onStarted');

    expect(onError).not.toHaveBeenCalled();
  });
});

describe('PhotoCamera', () => {
  async function takePhoto(photo: object): Promise<unknown> {
    (usePhotoOutput as jest.Mock).mockReturnValue({ capturePhoto: async () => photo });
    const ref = createRef<PhotoCameraHandle>();
    render(<PhotoCamera ref={ref} isActive isTorchOn={false} onError={onError} />);
    await screen.findByTestId('camera');
    return ref.current?.takePhoto();
  }

  it('stores the redrawn image', async () => {
    const uprightImage = { saveToTemporaryFileAsync: async () => '/tmp/upright.jpg' };
    const image = { resizeAsync: async () => uprightImage };

    await takePhoto({ toImageAsync: async () => image, dispose: jest.fn() });

    expect(storePhoto).toHaveBeenCalledWith('file:///tmp/upright.jpg');
  });

  it("releases the camera's buffer when the conversion fails", async () => {
    const photo = { toImageAsync: () => Promise.reject(new Error('failure')), dispose: jest.fn() };

    await expect(takePhoto(photo)).rejects.toThrow('failure');

    expect(photo.dispose).toHaveBeenCalled();
  });
});
