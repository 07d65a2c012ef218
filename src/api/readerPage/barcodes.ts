import { prepareZXingModule, readBarcodes, type ReaderOptions } from 'zxing-wasm/reader';
import zxing from 'zxing-wasm/reader/zxing_reader.wasm';
import { blankSheet, release } from './canvas';

// Without its binary in hand, the library would download it.
prepareZXingModule({ overrides: { wasmBinary: Uint8Array.fromBase64(zxing).buffer } });

const OPTIONS: ReaderOptions = {
  formats: ['Aztec', 'PDF417', 'QRCode', 'DataMatrix'],
  textMode: 'Plain',
};

/** A PDF417 code is found only when it lies nearly level. */
const TILTS_IN_DEGREES = [0, 5, -5, 10, -10, 15, -15, 20, -20];

export async function barcodesOn(canvas: HTMLCanvasElement, isLevel: boolean): Promise<string[]> {
  const found: string[] = [];
  for (const degrees of isLevel ? [0] : TILTS_IN_DEGREES) {
    const barcodes = await readBarcodes(tilted(canvas, degrees), OPTIONS);
    found.push(...barcodes.map(barcode => barcode.text));
    // An advert's link is no reason to stop looking for the pass beside it.
    if (found.some(text => !/^https?:/i.test(text))) break;
  }
  return found;
}

function tilted(canvas: HTMLCanvasElement, degrees: number): ImageData {
  const angle = (degrees * Math.PI) / 180;
  const [sin, cos] = [Math.abs(Math.sin(angle)), Math.cos(angle)];
  const width = Math.ceil(canvas.width * cos + canvas.height * sin);
  const height = Math.ceil(canvas.width * sin + canvas.height * cos);

  const sheet = blankSheet(width, height);
  sheet.translate(width / 2, height / 2);
  sheet.rotate(angle);
  sheet.drawImage(canvas, -canvas.width / 2, -canvas.height / 2);
  const pixels = sheet.getImageData(0, 0, width, height);
  release(sheet.canvas);
  return pixels;
}
