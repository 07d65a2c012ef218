import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { clippedTexts, faultyControls } from './inspect';
import { startPreview, type Preview } from './preview';
import { takeTour, TOUR_DAY } from './tour';
import { travellerOn } from './traveller';

describe('the preview', () => {
  let preview: Preview;
  before(async () => {
    preview = await startPreview();
  });
  after(() => preview.stop());

  test('a claim made from a check survives a reload, with its letter', async () => {
    const phone = await preview.open({ now: TOUR_DAY, width: 1200, height: 900 });
    const { tap, type, see, next, enterRoute, enterFlight } = travellerOn(phone, 'en');
    await enterRoute('madrid', 'frankfurt');
    await next();
    await enterFlight('iberia', 'ib 1331', '2026-11-14');
    await next();
    await next();
    await type('Hours', '3');
    await type('Minutes', '20');
    await tap('Next', 'Technical fault', 'See my result');
    await see('Strong claim');
    await tap('Create claim');
    await type('Your full name', 'Ana Ruiz');
    await type('Booking reference', 'k7xq2m');
    await tap('No', 'Save claim');
    await see('Send your letter');

    await phone.reload();
    await tap('Madrid to Frankfurt', 'Read the letter');

    await see('Dear Sir or Madam');
    assert.match(await phone.app.innerText(), /Please pay €250 by 22 January 2027/);
  });

  describe('every screen in German on a phone 320 points wide', () => {
    const clipped: string[] = [];
    const faulty: string[] = [];
    let errors: string[];

    before(async () => {
      const phone = await preview.open({ now: TOUR_DAY, locale: 'de', width: 320, height: 640 });
      errors = phone.errors;
      await takeTour(phone, 'de', async screen => {
        clipped.push(...(await clippedTexts(phone.page)).map(word => `${screen}: ${word}`));
        faulty.push(...(await faultyControls(phone.page)).map(name => `${screen}: ${name}`));
      });
    });

    test('clips no text', () => assert.deepEqual(clipped, []));
    test('gives each control a role, a name and 48 points', () => assert.deepEqual(faulty, []));
    test('logs no error', () => assert.deepEqual(errors, []));
  });
});
