import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { barcodeOf } from '../../dev/samples/passes';
import { startPreview, type Preview } from './preview';
import { barcodeHtml, fileOf } from './sampleFiles';
import { TOUR_DAY } from './tour';
import { travellerOn } from './traveller';

describe('from a picture of a boarding pass, through the real reader, with only the delay typed', () => {
  let preview: Preview;
  let result: string;
  let taps = 0;
  const requests: string[] = [];

  before(async () => {
    preview = await startPreview();
    const phone = await preview.open({ now: TOUR_DAY });
    const { page } = phone;
    const traveller = travellerOn(phone, 'en');
    const html = `<h1>Boarding pass</h1>${await barcodeHtml(barcodeOf(), 'Aztec')}`;
    const buffer = await fileOf(page.context().browser(), 'screenshot', html);

    async function tap(...names: string[]) {
      taps += names.length;
      await traveller.tap(...names);
    }

    await traveller.control('Check a flight').waitFor();
    page.on('request', request => requests.push(request.url()));
    page.on('filechooser', chooser => {
      taps += 1;
      chooser.setFiles({ name: 'pass.png', mimeType: 'image/png', buffer });
    });

    await tap('Check a flight', 'Use my boarding pass or booking', 'Choose a picture');
    await tap('Yes, in 2026', 'Next');
    await page.locator('[aria-label="Hours"]:focus').waitFor();
    await page.keyboard.type('5');
    await tap('Next', 'Technical fault', 'See my result');
    await traveller.see('You can claim');
    result = await phone.app.innerText();
  });
  after(() => preview.stop());

  test('the Result is the sum for London to Lisbon', () => assert.match(result, /£350/));

  test('it takes at most 10 taps, the picker included', () =>
    assert.ok(taps <= 10, `${taps} taps`));

  test('neither the app nor the reader page makes a request', () => {
    // These two kinds of address name something in the page's own memory.
    assert.deepEqual(
      requests.filter(url => !/^(blob|data):/.test(url)),
      [],
    );
  });
});
