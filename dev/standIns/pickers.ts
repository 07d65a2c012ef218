import type { PickedFile } from '../../src/api/files';
import type { PhotoOutcome } from '../../src/api/photos';
import sampleReceipt from './sampleReceipt.json';

/** `bytes` lets a short text pose as a huge file. */
type NextFile = { text: string; bytes?: number };

const SAMPLE_PHOTO: PhotoOutcome = { status: 'PICKED', base64: sampleReceipt.pngBase64 };

/** A choice serves one pick. With none, the photo is a sample receipt and no document is chosen. */
export function createFakePickers() {
  let nextPhoto = SAMPLE_PHOTO;
  let nextFile: NextFile | null = null;

  return {
    setNextPhoto(outcome: PhotoOutcome): void {
      nextPhoto = outcome;
    },
    async pickPhoto(): Promise<PhotoOutcome> {
      const outcome = nextPhoto;
      nextPhoto = SAMPLE_PHOTO;
      return outcome;
    },
    setNextFile(document: NextFile | null): void {
      nextFile = document;
    },
    async pickFile(): Promise<PickedFile | null> {
      if (!nextFile) {
        return null;
      }
      const { text, bytes = new TextEncoder().encode(text).length } = nextFile;
      nextFile = null;
      return { bytes, readText: async () => text };
    },
  };
}
