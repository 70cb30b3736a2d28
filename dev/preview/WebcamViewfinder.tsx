import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';
import { useEffect, useRef, type ReactElement } from 'react';
import zxingWasmUrl from 'zxing-wasm/reader/zxing_reader.wasm';

const DETECTION_INTERVAL_MS = 150;
const VIEWFINDER_CLASS = 'viewfinder';

// The default location of the decoder is a CDN.
prepareZXingModule({ overrides: { locateFile: () => zxingWasmUrl } });

function hasFrame(video: HTMLVideoElement | null): video is HTMLVideoElement {
  return video !== null && video.readyState >= HTMLMediaElement.HAVE_CURRENT_DATA;
}

/** Returns the webcam's current frame, or a plain gray picture when there is no webcam. */
export function getWebcamFrame(): ImageBitmapSource {
  const video = document.querySelector<HTMLVideoElement>(`video.${VIEWFINDER_CLASS}`);
  if (hasFrame(video)) return video;
  const frame = new ImageData(640, 640);
  frame.data.fill(200);
  return frame;
}

/** Without a webcam it stays dark, and codes come from the control panel. */
export function WebcamViewfinder({ onScan }: { onScan?(text: string): void }): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    const pendingStream = navigator.mediaDevices
      .getUserMedia({ video: { facingMode: 'environment', width: 1280 } })
      .catch(() => null);
    void pendingStream.then((stream) => {
      if (videoRef.current) videoRef.current.srcObject = stream;
    });
    return () => {
      void pendingStream.then((stream) => stream?.getTracks().forEach((track) => track.stop()));
    };
  }, []);

  useEffect(() => {
    if (!onScan) return;
    let detector: BarcodeDetector | undefined;
    const timer = setInterval(async () => {
      if (!hasFrame(videoRef.current)) return;
      detector ??= new BarcodeDetector();
      for (const { rawValue } of await detector.detect(videoRef.current)) onScan(rawValue);
    }, DETECTION_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [onScan]);

  return <video ref={videoRef} className={VIEWFINDER_CLASS} autoPlay muted playsInline />;
}
