import { buildBagClaim, buildDelayLossClaim } from '../../../dev/samples/bags';
import { carrier, withHistory } from '../../../dev/samples/buildClaim';
import { pleadingOf } from '../claims/pleadingOf';
import { wordsFor } from '../i18n/words';

const adviceOn = (claim, ground, today = '2027-01-08') =>
  pleadingOf(claim, wordsFor('en'), today).adviceOnRefusal(ground);

// The sample flight is on 1 December 2026.
const atTheAirport = { complainedOn: '2026-12-01', complainedAtAirport: true };
const damaged = facts => buildBagClaim({ harms: ['DAMAGED'], receivedOn: '2026-12-01', ...facts });
const late = facts => buildBagClaim({ receivedOn: '2026-12-10', ...facts });

test.each([
  ['NO_AIRPORT_REPORT', 'NO'],
  ['TOO_LATE', 'NO'],
  ['NO_RECEIPTS', 'NO'],
  ['OWN_LIMIT', 'NO'],
  ['HANDLER', 'NO'],
  ['OTHER_AIRLINE', 'NO'],
  ['EXTRAORDINARY', 'NO'],
  ['ASK_INSURER', 'NO'],
  ['VALUABLES_EXCLUDED', 'MAYBE'],
  ['WEAR_AND_TEAR', 'MAYBE'],
])('against damage reported at the airport, whether %s holds: %s', (ground, holds) => {
  expect(adviceOn(damaged(atTheAirport), ground).holds).toBe(holds);
});

test('damage first reported from home has a presumption to rebut', () => {
  expect(adviceOn(damaged({ complainedOn: '2026-12-03' }), 'NO_AIRPORT_REPORT').holds).toBe(
    'MAYBE',
  );
});

test('the airline is probably right about a complaint on the eighth day', () => {
  expect(adviceOn(damaged({ complainedOn: '2026-12-09' }), 'TOO_LATE').holds).toBe('PROBABLY');
});

test('the 21 days count from the bag’s return, and a letter from the app meets them', () => {
  expect(adviceOn(withHistory(late(), ['2026-12-31', 'BAG_LATE']), 'TOO_LATE').holds).toBe('NO');
});

test('a lost bag cannot have been complained of too late', () => {
  expect(adviceOn(buildBagClaim(), 'TOO_LATE').text).toContain('For a lost bag there is none');
});

test('after two years even a lost bag is too late', () => {
  expect(adviceOn(buildBagClaim(), 'TOO_LATE', '2028-12-02').holds).toBe('PROBABLY');
});

test('for a late bag, a cause may excuse the airline if it proves its measures', () => {
  expect(adviceOn(late(atTheAirport), 'EXTRAORDINARY').holds).toBe('MAYBE');
});

test('a late passenger’s claim does not fail for being outside Europe', () => {
  expect(adviceOn(buildDelayLossClaim(), 'OUTSIDE_EUROPE').holds).toBe('NO');
});

test('no refusal is waved away where the Convention is not confirmed', () => {
  const domestic = damaged({ from: 'JFK', to: 'LAX', airline: carrier('DL') });

  expect(adviceOn(domestic, 'OWN_LIMIT').holds).toBe('MAYBE');
});
