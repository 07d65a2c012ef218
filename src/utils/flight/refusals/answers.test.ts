import {
  cancelled,
  carrier,
  cost,
  denied,
  euros,
  lateBy,
  refusal,
  withHistory,
} from '../../../../dev/samples/buildClaim';
import { letterText, sentClaim } from '../../../../test/support/correspondence';
import { pleadingOf } from '../../claims/pleadingOf';
import { wordsFor } from '../../i18n/words';

const HOTEL = { costs: [cost('HOTEL', euros(300))] };
const SWISS = { airline: carrier('LX') };
const INBOUND = { from: 'JFK', to: 'MAD' };
const rerouted = (departsEarlyMinutes, arrivesLateMinutes, form) => ({
  disruption: cancelled({
    form,
    reroute: { departsEarlyMinutes, arrivesLateMinutes, taken: true },
  }),
});
const retimed = (laterByMinutes, noticeDays) => ({
  disruption: { ...lateBy(300), retimed: { laterByMinutes, noticeDays } },
});

const refused = (step, facts = {}, extras = {}) =>
  withHistory(sentClaim(facts, extras), ['2026-12-01', step]);
const adviceOn = (step, ...claim) =>
  pleadingOf(refused(step, ...claim), wordsFor('en'), '2027-01-08').adviceOnRefusal(step.ground);
const answerTo = (...claim) => letterText(refused(...claim), 'REBUTTAL');

describe.each([
  ['AIRCRAFT_DAMAGE', 'a delay', {}, {}, 'MAYBE', 'Siewert v Condor, C-394/14'],
  ['AIRCRAFT_DAMAGE', 'a denied boarding', { disruption: denied() }, {}, 'NO', 'no such defence'],
  ['PART_OF_DELAY', 'a delay', {}, {}, 'MAYBE', 'Pešková v Travel Service, C-315/15'],
  ['PART_OF_DELAY', 'five hours', { disruption: lateBy(300) }, {}, 'MAYBE', 'more than 2 hours.'],
  ['PART_OF_DELAY', 'a cancellation', { disruption: cancelled() }, {}, 'NO', 'C-130/18'],
  ['SCHEDULE_CHANGE', 'a delay', {}, {}, 'MAYBE', 'when and how I was told'],
  ['SCHEDULE_CHANGE', 'a small retiming', retimed(60, 20), {}, 'NO', 'Even measured against'],
  ['SCHEDULE_CHANGE', 'a large retiming', retimed(150, 1), {}, 'MAYBE', 'first booked'],
  ['SCHEDULE_CHANGE', 'a cancellation', { disruption: cancelled() }, {}, 'NO', 'Article 5(4)'],
  ['SCHEDULE_CHANGE', 'a flight a little later', rerouted(-150, 150), {}, 'MAYBE', 'no exception'],
  [
    'SCHEDULE_CHANGE',
    'an earlier flight',
    rerouted(180, -180, 'MOVED_EARLIER'),
    {},
    'NO',
    'Azurair',
  ],
  ['DID_NOT_TRAVEL', 'a delay', {}, {}, 'NO', 'C-756/18'],
  [
    'DID_NOT_TRAVEL',
    'a cancellation',
    { disruption: cancelled() },
    {},
    'NO',
    'does not depend on any flight',
  ],
  [
    'DID_NOT_TRAVEL',
    'an own way there',
    { disruption: { ...lateBy(300), travelled: false, madeOwnWay: true } },
    {},
    'MAYBE',
    'Check-in was completed',
  ],
  ['INFANT', 'a family', { passengers: 3 }, {}, 'MAYBE', 'no fare was paid'],
  ['PAID_ABROAD', 'a flight from Europe', {}, {}, 'NO', 'only journeys that start there'],
  [
    'PAID_ABROAD',
    'a flight to Europe',
    INBOUND,
    {},
    'MAYBE',
    'both benefits or compensation and assistance',
  ],
  ['SWISS_RULINGS', 'a flight from the EU', { ...SWISS, to: 'ZRH' }, {}, 'NO', 'courts for Madrid'],
  [
    'SWISS_RULINGS',
    'a flight to the EU',
    { ...SWISS, from: 'ZRH' },
    {},
    'MAYBE',
    'courts for Frankfurt',
  ],
  [
    'SWISS_RULINGS',
    'a flight to New York',
    { ...SWISS, from: 'ZRH', to: 'JFK' },
    {},
    'PROBABLY',
    'please name it',
  ],
  [
    'SWISS_RULINGS',
    'a cancellation',
    { ...SWISS, from: 'ZRH', disruption: cancelled() },
    {},
    'NO',
    'text of the Regulation',
  ],
  ['NO_RECEIPTS', 'a hotel', {}, HOTEL, 'MAYBE', 'card statement'],
  ['NO_RECEIPTS', 'the fixed sum', {}, {}, 'NO', 'not a claim for expenses'],
  ['TOO_EXPENSIVE', 'a hotel', {}, HOTEL, 'MAYBE', 'cheaper alternative'],
])('%s, said of %s', (ground, _of, facts, extras, holds, words) => {
  test(`is judged ${holds}`, () => {
    expect(adviceOn(refusal(ground), facts, extras).holds).toBe(holds);
  });

  test(`is answered with "${words}"`, () => {
    expect(answerTo(refusal(ground), facts, extras)).toContain(words);
  });
});

test('the ruling against a free infant is in our advice and not in the letter', () => {
  expect(adviceOn(refusal('INFANT')).source).toContain('C-686/20');
  expect(answerTo(refusal('INFANT'))).not.toContain('C-686/20');
});

describe('a reason that is not on the list', () => {
  const unlisted = refusal('OTHER', '"Your fare type\nis not eligible."');

  test.each(['REBUTTAL', 'COMPLAINT'])('is quoted in the %s', kind => {
    expect(letterText(refused(unlisted), kind)).toContain(
      'in these words: “Your fare type is not eligible.”',
    );
  });

  test('brings no lecture on a defence that the airline never raised', () => {
    expect(answerTo(unlisted)).not.toMatch(/extraordinary|defence/);
  });
});

test('"our position is unchanged" is answered by the reason given before it', () => {
  const claim = withHistory(refused(refusal('CREW')), ['2026-12-10', refusal('UNCHANGED')]);

  expect(letterText(claim, 'REBUTTAL')).toMatch(
    /lack of crew.*was unchanged.*absence of a crew member/s,
  );
});

describe.each([
  ['WEATHER', 'METAR and TAF'],
  ['ATC', 'slot messages'],
])('against %s', (reason, records) => {
  const seeing = (othersLeft, earlierSeat) => ({
    ...refusal(reason),
    seen: { othersLeft, earlierSeat },
  });

  test('the answer names the records to send', () => {
    expect(answerTo(refusal(reason), { reason })).toContain(records);
  });

  test.each([
    [true, null, 'MAYBE'],
    [false, true, 'MAYBE'],
    [false, null, 'PROBABLY'],
  ])('others leaving %s and an earlier seat %s make it %s', (othersLeft, earlierSeat, holds) => {
    expect(adviceOn(seeing(othersLeft, earlierSeat), { reason }).holds).toBe(holds);
  });

  test.each(['REBUTTAL', 'COMPLAINT'])('the %s states only what the passenger is sure of', kind => {
    const text = letterText(refused(seeing(true, null), { reason }), kind);

    expect(text).toContain('Other flights left');
    expect(text).not.toContain('on sale');
  });
});

test.each([
  ['TECHNICAL', 'DESIGN_DEFECT'],
  ['TECHNICAL', 'AIRCRAFT_DAMAGE'],
  ['CREW', 'STRIKE_STAFF'],
  ['WEATHER', 'GROUND_HANDLING'],
  ['SECURITY', 'PASSENGER'],
])('%s on the day and %s later is not a changed story', (reason, ground) => {
  expect(answerTo(refusal(ground), { reason })).not.toContain('account has changed');
});
