import { readFileSync } from 'node:fs';
import type { Browser } from 'playwright-core';
import { prepareZXingModule, writeBarcode, type WriterOptions } from 'zxing-wasm/writer';

const writer = readFileSync(require.resolve('zxing-wasm/writer/zxing_writer.wasm'));
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(writer).buffer } });

/** A barcode made of shapes, as HTML. */
export async function barcodeHtml(text: string, format: WriterOptions['format'], degrees = 0) {
  const { svg } = await writeBarcode(text, { format, scale: format === 'PDF417' ? 2 : 5 });
  return `<div style="margin: 80px 20px; width: fit-content; rotate: ${degrees}deg">${svg.slice(svg.indexOf('<svg'))}</div>`;
}

/** A real PDF or screenshot of this HTML. */
export async function fileOf(browser: Browser, kind: 'pdf' | 'screenshot', html: string) {
  const page = await browser.newPage({
    viewport: { width: 540, height: 960 },
    deviceScaleFactor: 2,
  });
  await page.setContent(html);
  const file = await (kind === 'pdf' ? page.pdf({ format: 'A4' }) : page.screenshot());
  await page.close();
  return file;
}

/** The least that a PDF needs in order to ask for a password. */
export const LOCKED_PDF = Buffer.from(`%PDF-1.4
1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj
2 0 obj <</Type/Pages/Kids[3 0 R]/Count 1>> endobj
3 0 obj <</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]>> endobj
4 0 obj <</Filter/Standard/V 1/R 2/P -4/O<${'ab'.repeat(32)}>/U<${'cd'.repeat(32)}>>> endobj
trailer <</Root 1 0 R/Encrypt 4 0 R/ID[<01><01>]>>
%%EOF`);
