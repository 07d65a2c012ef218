import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { addHours } from 'date-fns/addHours';
import { startPreview, type Preview, type PreviewPage } from './preview';
import { TOUR_DAY } from './tour';
import { travellerOn, type Traveller } from './traveller';

let server: Preview;
let phone: PreviewPage;
let traveller: Traveller;

before(async () => {
  server = await startPreview();
});
after(() => server.stop());

beforeEach(async () => {
  phone = await server.open({ now: TOUR_DAY });
  traveller = travellerOn(phone, 'en');
  await traveller.enterRoute('madrid', 'frankfurt');
  await traveller.next();
  await traveller.enterFlight('iberia', '1331', '2026-11-14');
});

/** The page's clock stands still between the two taps, however slow the machine is. */
async function doubleTap(name: string, opens: string) {
  const { clock, mouse } = phone.page;
  await traveller.control(name).hover();
  await clock.pauseAt(addHours(TOUR_DAY, 1));
  for (let taps = 0; taps < 2; taps++) {
    await mouse.down();
    await mouse.up();
    await traveller.control(opens).waitFor();
  }
  await clock.runFor(1000);
}

test('a double tap on Next goes one step on', async () => {
  await doubleTap('Next', 'It was cancelled');

  assert.ok(await traveller.control('It was cancelled').isVisible());
});

test('a double tap on "See my result" stays on the result', async () => {
  await traveller.tap('Next', 'Next');
  await traveller.type('Hours', '1');
  await traveller.tap('Next', 'Technical fault');

  await doubleTap('See my result', 'Done');

  assert.ok(await traveller.control('Done').isVisible());
});
