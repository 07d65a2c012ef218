import { carrier } from '../../../dev/samples/buildClaim';
import { answersWith, noticeOf } from '../../../test/support/answers';
import { AMENDED } from '../../../test/support/flights';
import { delayEndsWhen, fareOf, noticeTurnsOnTheHour, questionsFor } from './questions';
import { sisterAirlines } from './trip';

function asked(changes) {
  const questions = questionsFor(answersWith(changes));
  return Object.keys(questions).filter(name => questions[name]);
}

const cancelled = days => ({ trouble: 'CANCEL', notice: noticeOf(days) });
const volunteered = { trouble: 'DENIED', denial: 'VOLUNTEERED' };
const inTheUs = { from: 'JFK', to: 'LAX' };

test.each([
  ['a delay', {}, ['travelled', 'delay']],
  ['a delayed flight that was skipped', { travelled: false }, ['travelled']],
  ['13 days of notice', cancelled('13'), ['notice', 'replacement']],
  ['14 days of notice', cancelled('14'), ['notice']],
  ['a cancellation that no law covers', { ...cancelled('3'), ...inTheUs }, ['notice']],
  ['an overbooking', { trouble: 'DENIED', denial: 'BUMPED' }, ['denial', 'replacement']],
  [
    'an overbooking that no law covers',
    { trouble: 'DENIED', denial: 'BUMPED', ...inTheUs },
    ['denial'],
  ],
  ['a justified refusal', { trouble: 'DENIED', denial: 'JUSTIFIED' }, ['denial']],
  ['volunteering', volunteered, ['denial']],
  [
    'volunteering under the amended law',
    { ...volunteered, flightDate: AMENDED },
    ['denial', 'waived'],
  ],
  ['a diversion nearby', { trouble: 'DIVERTED', diversion: 'NEARBY' }, ['diversion', 'delay']],
  ['turning back', { trouble: 'DIVERTED', diversion: 'TURNED_BACK' }, ['diversion', 'replacement']],
  ['a downgrade', { trouble: 'DOWNGRADE' }, ['fare']],
  [
    'a downgrade on a connection',
    { trouble: 'DOWNGRADE', via: ['MUC'], oneBooking: true },
    ['downgradedLeg', 'fare'],
  ],
])('after %s, only what can change the answer is asked', (_, changes, questions) => {
  expect(asked(changes)).toEqual(questions);
});

test.each([
  ['MAD', '2027-10-22', 'DOORS_OPEN'],
  ['MAD', '2027-10-23', 'PARKED'],
  ['LHR', '2027-10-23', 'DOORS_OPEN'],
  ['ZRH', '2027-10-23', 'DOORS_OPEN'],
])('a delay from %s to New York on %s ends at %s', (from, flightDate, moment) => {
  expect(delayEndsWhen(answersWith({ from, to: 'JFK', flightDate }))).toBe(moment);
});

test.each([
  ['2026-11-14', [7, 14]],
  [AMENDED, []],
])('for a flight on %s, the hour of the notice matters at %j days', (flightDate, days) => {
  const answers = answersWith({ flightDate });

  expect([0, 6, 7, 8, 13, 14, 15].filter(count => noticeTurnsOnTheHour(answers, count))).toEqual(
    days,
  );
});

test.each([
  ['MAD', 'EUR'],
  ['LHR', 'GBP'],
])('a fare from %s starts in %s', (from, currency) => {
  expect(fareOf(answersWith({ from })).currency).toBe(currency);
});

test.each([
  ['U2', 'FAO', 'LPL', ['DS', 'EC', 'U2']],
  ['W6', 'BUD', 'LTN', ['W4', 'W6', 'W9']],
  ['RK', 'ALC', 'STN', ['AL', 'FR', 'LW', 'RK', 'RR']],
  ['U2', 'LPL', 'FAO', []],
  ['FR', 'DUB', 'MAD', []],
  ['LH', 'FRA', 'LHR', []],
])('%s from %s to %s calls for a choice among %j', (airline, from, to, codes) => {
  const sisters = sisterAirlines(carrier(airline), { from, via: [], to }, '2026-11-14');

  expect(sisters.map(({ iata }) => iata).sort()).toEqual(codes);
});
