import { extractTextFromImage } from 'expo-text-extractor';
import type { TextRecognizer } from '..';
import { getPhotoFile } from './photos';

export function createNativeTextRecognizer(): TextRecognizer {
  return {
    async recognizeText(photoId) {
      const textBlocks = await extractTextFromImage(getPhotoFile(photoId).uri);
      return textBlocks.join('\n');
    },
  };
}
