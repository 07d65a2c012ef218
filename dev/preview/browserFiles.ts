import type { PickedFile } from '../../src/api/files';
import type { PhotoOutcome } from '../../src/api/photos';
import { fromBase64 } from '../../src/utils/documents/fileType';
import { fileHolding } from '../standIns/bytes';
import type { SharedFile } from '../standIns/outbox';

export function chooseFile(): Promise<PickedFile | null> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.oncancel = () => resolve(null);
    input.onchange = async () => {
      const file = input.files?.[0];
      resolve(file ? fileHolding(new Uint8Array(await file.arrayBuffer())) : null);
    };
    input.click();
  });
}

export async function choosePhoto(): Promise<PhotoOutcome> {
  const file = await chooseFile();
  return file ? { status: 'PICKED', base64: await file.readBase64() } : { status: 'CANCELLED' };
}

/** Shows the HTML that a phone would print as the PDF. */
export function openPdfSource({ content }: SharedFile): void {
  window.open(addressOf(content, 'text/html'));
}

export function download({ name, mimeType, content, isBase64 }: SharedFile): void {
  const link = document.createElement('a');
  link.href = addressOf(isBase64 ? fromBase64(content).slice() : content, mimeType);
  link.download = name;
  link.click();
}

function addressOf(content: BlobPart, mimeType: string): string {
  return URL.createObjectURL(new Blob([content], { type: `${mimeType};charset=utf-8` }));
}
