import type { PickedDocument } from '../../src/api/documents';
import type { PhotoOutcome } from '../../src/api/photos';
import sampleReceipt from './sampleReceipt.json';

/** `bytes` lets a short text pose as a huge file. */
type NextDocument = { text: string; bytes?: number };

const SAMPLE_PHOTO: PhotoOutcome = { status: 'PICKED', base64: sampleReceipt.pngBase64 };

/** A choice serves one pick. With none, the photo is a sample receipt and no document is chosen. */
export function createFakePickers() {
  let nextPhoto = SAMPLE_PHOTO;
  let nextDocument: NextDocument | null = null;

  return {
    setNextPhoto(outcome: PhotoOutcome): void {
      nextPhoto = outcome;
    },
    async pickPhoto(): Promise<PhotoOutcome> {
      const outcome = nextPhoto;
      nextPhoto = SAMPLE_PHOTO;
      return outcome;
    },
    setNextDocument(document: NextDocument | null): void {
      nextDocument = document;
    },
    async pickDocument(): Promise<PickedDocument | null> {
      if (!nextDocument) {
        return null;
      }
      const { text, bytes = new TextEncoder().encode(text).length } = nextDocument;
      nextDocument = null;
      return { bytes, readText: async () => text };
    },
  };
}
