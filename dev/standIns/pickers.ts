import sampleReceipt from './sampleReceipt.json';
import type { PickedFile } from '../../src/api/files';
import type { PhotoOutcome } from '../../src/api/photos';
import { fromBase64 } from '../../src/utils/documents/fileType';
import { fileHolding } from './bytes';

/** `bytes` lets a small file pose as a huge file. */
type NextFile = ({ text: string } | { base64: string }) & { bytes?: number };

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
      const file = nextFile;
      nextFile = null;
      const content =
        'text' in file ? new TextEncoder().encode(file.text) : fromBase64(file.base64);
      return fileHolding(content, file.bytes);
    },
  };
}
