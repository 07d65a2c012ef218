import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { after, before, describe, test } from 'node:test';
import { startPreview, type Preview } from './preview';
import { askReaderPage } from './readerPage';
import { barcodeHtml, fileOf } from './sampleFiles';
import { TOUR_DAY } from './tour';
import { BOOKING_HTML, chooseFile } from './tourOfDocuments';
import { travellerOn } from './traveller';

const PASS = 'M1OKAFOR/SAM          EK7XQ2M FAOLPLEZY3366 313Y012C0042 100';

describe('a real PDF, through the real reader page, into a case file', () => {
  let preview: Preview;
  let pages: { barcodes: string[]; text: string }[];
  const requests: string[] = [];

  before(async () => {
    preview = await startPreview();
    const phone = await preview.open({ now: TOUR_DAY, width: 1200, height: 900 });
    const browser = phone.page.context().browser();
    const traveller = { ...travellerOn(phone, 'en'), preview: phone };
    const { tap, see, pressControl } = traveller;
    const booking = await fileOf(browser, 'pdf', BOOKING_HTML + (await barcodeHtml(PASS, 'Aztec')));

    await pressControl('Load sample claims');
    await tap('Faro to Liverpool', 'Documents', 'Booking confirmation');
    phone.page.on('request', request => requests.push(request.url()));
    await chooseFile(traveller, booking);
    await see('PDF · 2 pages');
    await tap('Back', 'Case file');

    const opened = phone.page.waitForEvent('popup');
    await phone.controls.getByRole('button', { name: /^Open Case-file/ }).click();
    const source = await opened;
    await source.waitForLoadState();
    const caseFile = await source.pdf({ preferCSSPageSize: true });
    writeFileSync('build/case-file.pdf', caseFile);
    ({ pages } = await askReaderPage(browser, {
      task: 'SCAN',
      base64: caseFile.toString('base64'),
      mostPages: 20,
    }));
  });
  after(() => preview.stop());

  test('its last page is printed under its number, sharp enough to scan', () => {
    assert.deepEqual(pages.at(-1), {
      barcodes: [PASS],
      text: 'Exhibit 2 – Booking confirmation (page 2 of 2)',
    });
  });

  test('no page of the case file is blank', () => {
    assert.ok(pages.every(page => page.text !== ''));
  });

  test('nothing is requested', () => assert.deepEqual(requests, []));
});
