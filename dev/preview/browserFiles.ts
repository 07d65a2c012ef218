import type { PickedFile } from '../../src/api/files';
import type { SharedFile } from '../standIns/outbox';

export function chooseFile(): Promise<PickedFile | null> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? { bytes: file.size, readText: () => file.text() } : null);
    };
    input.click();
  });
}

/** Shows the HTML that a phone would print as the PDF. */
export function openPdfSource({ content }: SharedFile): void {
  window.open(addressOf(content, 'text/html'));
}

export function download({ name, mimeType, content }: SharedFile): void {
  const link = document.createElement('a');
  link.href = addressOf(content, mimeType);
  link.download = name;
  link.click();
}

function addressOf(text: string, mimeType: string): string {
  return URL.createObjectURL(new Blob([text], { type: `${mimeType};charset=utf-8` }));
}
