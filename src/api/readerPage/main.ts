import { fileTypeOf } from '../../utils/documents/fileType';
import type { ReaderMessage, ReaderRequest, Scan } from '../readerMessages';
import { barcodesOn } from './barcodes';
import { release } from './canvas';
import type { FileFault, OpenFile } from './openFile';
import { openPicture } from './picture';

declare const ReactNativeWebView: { postMessage(json: string): void };

/** A script of its own, so that a web view too old for pdf.js still reads pictures. */
declare const pdfScript: typeof import('./pdf');

/** About 215 and 150 dots an inch on A4. */
const PIXELS_TO_SCAN = 4_500_000;
const PIXELS_TO_PRINT = 2_200_000;
const JPEG_QUALITY = 0.75;

function send(message: ReaderMessage): void {
  ReactNativeWebView.postMessage(JSON.stringify(message));
}

async function scan(file: OpenFile, pageNumber: number): Promise<Scan> {
  const text = await file.textOf(pageNumber);
  // The whole page is drawn, because a barcode in a PDF can be made of shapes.
  const canvas = await file.draw(pageNumber, PIXELS_TO_SCAN);
  const isTypeset = text !== '';
  const barcodes = await barcodesOn(canvas, isTypeset);
  release(canvas);
  return { barcodes, text };
}

async function draw(file: OpenFile, pageNumber: number): Promise<string> {
  const canvas = await file.draw(pageNumber, PIXELS_TO_PRINT);
  const address = canvas.toDataURL('image/jpeg', JPEG_QUALITY);
  release(canvas);
  return address.slice(address.indexOf(',') + 1);
}

async function answer({ task, base64, mostPages }: ReaderRequest): Promise<void> {
  const open = fileTypeOf(base64) === 'PDF' ? pdfScript.openPdf : openPicture;
  const readPage = task === 'SCAN' ? scan : draw;

  const file = await open(base64);
  for (let pageNumber = 1; pageNumber <= Math.min(file.pageCount, mostPages); pageNumber++) {
    send({ type: 'PAGE', result: await readPage(file, pageNumber) });
  }
  send({ type: 'DONE', pageCount: file.pageCount });
}

function onRequest({ data }: MessageEvent<string>): void {
  answer(JSON.parse(data)).catch((error: Partial<FileFault>) =>
    send({ type: 'FAILED', problem: error.problem ?? 'NO_ANSWER' }),
  );
}

// iOS sends the request to the window and Android to the document. Capturing hears both.
window.addEventListener('message', onRequest, { capture: true, once: true });
window.addEventListener('load', () => send({ type: 'READY' }));
