import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import type { Browser } from 'playwright-core';
import { launchChromium } from '../../scripts/chromium';
import { askReaderPage } from './readerPage';
import { barcodeHtml, fileOf, LOCKED_PDF } from './sampleFiles';

const PASS = 'M1RUIZ/ANA            EK7XQ2M MADFRAIB 1331 318Y012C0042 100';
const THREE_PAGES = '<h1 style="break-before: page">Booking</h1>'.repeat(3);

describe('the reader page', () => {
  let browser: Browser;
  before(async () => {
    const { buildReaderPage } = await import('../../scripts/readerPage.mjs');
    buildReaderPage();
    browser = await launchChromium();
  });
  after(() => browser.close());

  const ask = (task, file: Buffer, { mostPages = 10, setUp = '' } = {}) =>
    askReaderPage(browser, { task, base64: file.toString('base64'), mostPages }, setUp);
  const pdfOf = (html: string) => fileOf(browser, 'pdf', html);
  const screenshotOf = (html: string) => fileOf(browser, 'screenshot', html);

  for (const format of ['Aztec', 'PDF417', 'QRCode', 'DataMatrix'] as const) {
    test(`reads ${format} in a screenshot`, async () => {
      const { pages } = await ask('SCAN', await screenshotOf(await barcodeHtml(PASS, format)));
      assert.deepEqual(pages, [{ barcodes: [PASS], text: '' }]);
    });
  }

  test('reads a tilted PDF417 beside an advert that it found at once', async () => {
    const advert = await barcodeHtml('https://airline.example/app', 'QRCode');
    const photo = await screenshotOf(advert + (await barcodeHtml(PASS, 'PDF417', 14)));
    const { pages } = await ask('SCAN', photo);
    assert.ok(pages[0].barcodes.includes(PASS));
  });

  test("reads a PDF's barcode and table without a request", async () => {
    const table =
      '<table width="100%"><tr><td>Flight<td>Zürich to Málaga<tr><td>Seat<td>12C</table>';
    const pdf = await pdfOf(table + (await barcodeHtml(PASS, 'Aztec')));
    const { pages, requests } = await ask('SCAN', pdf);
    assert.deepEqual(pages, [{ barcodes: [PASS], text: 'Flight\tZürich to Málaga\nSeat\t12C' }]);
    assert.deepEqual(requests, []);
  });

  test('draws only the pages asked for, and counts them all', async () => {
    const { pages, ending } = await ask('DRAW', await pdfOf(THREE_PAGES), { mostPages: 2 });
    assert.deepEqual(
      pages.map(jpeg => jpeg.slice(0, 4)),
      ['/9j/', '/9j/'],
    );
    assert.equal(ending.pageCount, 3);
  });

  test('reads a PDF without what iOS 15 lacks', async () => {
    const setUp = `delete window.structuredClone; delete window.OffscreenCanvas; delete window.Iterator;
      delete window.DecompressionStream; delete window.ImageDecoder; delete window.Float16Array;
      delete Promise.withResolvers; delete Promise.try; delete Object.hasOwn; delete URL.parse;
      delete Array.prototype.at; delete Array.prototype.findLast; delete AbortSignal.any;
      delete ReadableStream.prototype[Symbol.asyncIterator]; delete Uint8Array.fromBase64;`;
    const { pages } = await ask('SCAN', await pdfOf('Booking K7XQ2M'), { setUp });
    assert.equal(pages[0].text, 'Booking K7XQ2M');
  });

  test('does not blame the file when Lockdown Mode has removed WebAssembly', async () => {
    const setUp = 'delete window.WebAssembly;';
    const { ending } = await ask('SCAN', await screenshotOf('Pass'), { setUp });
    assert.equal(ending.problem, 'NO_ANSWER');
  });

  test('calls a PDF with a password locked', async () => {
    assert.equal((await ask('DRAW', LOCKED_PDF)).ending.problem, 'LOCKED');
  });

  test('calls half a PDF damaged', async () => {
    const pdf = await pdfOf(THREE_PAGES);
    assert.equal((await ask('DRAW', pdf.subarray(0, pdf.length / 2))).ending.problem, 'DAMAGED');
  });

  test('does not know a text file', async () => {
    assert.equal((await ask('DRAW', Buffer.from('Dear Ana'))).ending.problem, 'UNKNOWN_FORMAT');
  });
});
