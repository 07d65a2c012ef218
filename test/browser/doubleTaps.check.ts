import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { startPreview, type Preview } from './preview';
import { TOUR_DAY } from './tour';
import { travellerOn, type Traveller } from './traveller';

let server: Preview;
let traveller: Traveller;

before(async () => {
  server = await startPreview();
});
after(() => server.stop());

beforeEach(async () => {
  traveller = travellerOn(await server.open({ now: TOUR_DAY }), 'en');
  await traveller.enterRoute('madrid', 'frankfurt');
  await traveller.next();
  await traveller.enterFlight('iberia', '1331', '2026-11-14');
});

const doubleTap = (name: string) => traveller.control(name).dblclick({ delay: 40 });

test('a double tap on Next goes one step on', async () => {
  await doubleTap('Next');

  assert.ok(await traveller.control('It was cancelled').isVisible());
});

test('a double tap on "See my result" stays on the result', async () => {
  await traveller.next();
  await traveller.type('Hours', '1');
  await traveller.tap('Next', 'Technical fault');

  await doubleTap('See my result');

  assert.ok(await traveller.control('Done').isVisible());
});
