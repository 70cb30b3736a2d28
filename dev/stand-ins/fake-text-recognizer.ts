import type { TextRecognizer } from '../../src/platform';

export interface FakeTextRecognizer extends TextRecognizer {
  /** Sets the text of every following photo. Null makes recognition fail. */
  setText(text: string | null): void;
}

export function createFakeTextRecognizer(): FakeTextRecognizer {
  let recognizedText: string | null = '';
  return {
    async recognizeText(photoId) {
      if (recognizedText === null) throw new Error(`Text recognition failed for ${photoId}.`);
      return recognizedText;
    },
    setText(text) {
      recognizedText = text;
    },
  };
}
