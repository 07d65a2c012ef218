import { fileTypeOf } from '../../utils/documents/fileType';
import { blankSheet } from './canvas';
import { fileFault, type OpenFile } from './openFile';

export async function openPicture(base64: string): Promise<OpenFile> {
  const type = fileTypeOf(base64);
  const isKnown = type === 'JPEG' || type === 'PNG';
  const image = new Image();
  await new Promise((resolve, reject) => {
    image.onload = resolve;
    image.onerror = () => reject(fileFault(isKnown ? 'DAMAGED' : 'UNKNOWN_FORMAT'));
    // A picture is decoded by its content, whatever type is given here.
    image.src = `data:image/jpeg;base64,${base64}`;
  });

  return {
    pageCount: 1,
    textOf: async () => '',
    async draw(_pageNumber, mostPixels) {
      const scale = Math.min(1, Math.sqrt(mostPixels / (image.width * image.height)));
      const sheet = blankSheet(image.width * scale, image.height * scale);
      sheet.drawImage(image, 0, 0, sheet.canvas.width, sheet.canvas.height);
      return sheet.canvas;
    },
  };
}
