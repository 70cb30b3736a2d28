import type { PhotoId } from './photos';

export interface TextRecognizer {
  /** Recognizes text on the device. Lines are separated by `\n`; no text gives an empty string. */
  recognizeText(photoId: PhotoId): Promise<string>;
}
