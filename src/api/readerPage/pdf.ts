import {
  getDocument,
  Util,
  VerbosityLevel,
  type PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
// This sets `globalThis.pdfjsWorker`, so that pdf.js works in the page and loads no worker.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import dingbats from 'pdfjs-dist/standard_fonts/FoxitDingbats.pfb';
import symbol from 'pdfjs-dist/standard_fonts/FoxitSymbol.pfb';
import jbig2 from 'pdfjs-dist/wasm/jbig2.wasm';
import openjpeg from 'pdfjs-dist/wasm/openjpeg.wasm';
import { blankSheet } from './canvas';
import { linesOf } from './lines';
import { fileFault, type OpenFile } from './openFile';

/** What pdf.js would otherwise download. Without them, scans, ticks and some barcodes vanish. */
const PARTS: Record<string, string> = {
  'jbig2.wasm': jbig2,
  'openjpeg.wasm': openjpeg,
  'FoxitDingbats.pfb': dingbats,
  'FoxitSymbol.pfb': symbol,
};

class BinaryDataFactory {
  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    const part = PARTS[filename];
    if (!part) throw new Error(`${filename} is not part of the page.`);
    return Uint8Array.fromBase64(part);
  }
}

export async function openPdf(base64: string): Promise<OpenFile> {
  const pdf = await getDocument({
    data: atob(base64),
    BinaryDataFactory,
    verbosity: VerbosityLevel.ERRORS,
  }).promise.catch(blameTheFile);
  const pageAt = (pageNumber: number) => pdf.getPage(pageNumber).catch(blameTheFile);

  return {
    pageCount: pdf.numPages,
    draw: async (pageNumber, mostPixels) => draw(await pageAt(pageNumber), mostPixels),
    textOf: async pageNumber => textOf(await pageAt(pageNumber)),
  };
}

function blameTheFile(error: Error): never {
  throw fileFault(error.name === 'PasswordException' ? 'LOCKED' : 'DAMAGED');
}

async function draw(page: PDFPageProxy, pixels: number): Promise<HTMLCanvasElement> {
  const { width, height } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({ scale: Math.sqrt(pixels / (width * height)) });
  const { canvas } = blankSheet(viewport.width, viewport.height);
  // Drawing for the screen waits for animation frames, which a hidden page does not get.
  await page.render({ canvas, viewport, intent: 'print' }).promise.catch(blameTheFile);
  page.cleanup();
  return canvas;
}

async function textOf(page: PDFPageProxy): Promise<string> {
  const { items } = await page.getTextContent().catch(blameTheFile);
  const viewport = page.getViewport({ scale: 1 });
  const runs = items
    .filter(item => 'str' in item)
    .map(({ str, width, transform }) => {
      const [a, b, c, d, x, y] = Util.transform(viewport.transform, transform);
      return { text: str, x, y, width, size: Math.hypot(c, d), angle: Math.atan2(b, a) };
    });
  return linesOf(runs);
}
