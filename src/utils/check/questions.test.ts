import { answersWith, noticeOf, typedGap } from '../../../test/support/answers';
import { AMENDED } from '../../../test/support/flights';
import { questionsFor } from './questions';
import { delayEndsWhen, fareOf, noticeTurnsOnTheHour } from './readings';

const cancelled = days => ({ trouble: 'CANCEL', notice: noticeOf(days) });
const declined = (days, hours) => ({
  ...cancelled(days),
  replacement: 'DECLINED',
  replacementArrival: typedGap(hours),
  sameAirports: true,
});
const volunteered = { trouble: 'DENIED', denial: 'VOLUNTEERED' };
const bumped = { trouble: 'DENIED', denial: 'BUMPED' };
const inTheUs = { from: 'JFK', to: 'LAX' };
const connecting = { via: ['MUC'], oneBooking: true };
const movedEarlier = (days, hours) => ({
  ...cancelled(days),
  change: 'MOVED_EARLIER',
  replacementDeparture: typedGap(hours),
});

test.each([
  ['a delay', {}, 'travelled delay'],
  ['a delay of 3 h 19', { delay: typedGap('3', '19') }, 'travelled delay retimed'],
  ['a short flight 4 h late', { delay: typedGap('4') }, 'travelled delay'],
  ['a long flight 4 h late', { to: 'JFK', delay: typedGap('4') }, 'travelled delay retimed'],
  ['a delayed flight that was skipped', { travelled: 'GAVE_UP' }, 'travelled'],
  ['a replacement with 14 days of notice', declined('14', '1'), 'change notice replacement'],
  [
    'a replacement that lands far too late',
    declined('3', '3'),
    'change notice replacement replacementArrival',
  ],
  [
    'a declined replacement that would halve the sum',
    declined('3', '2'),
    'change notice replacement replacementArrival sameAirports',
  ],
  [
    'a declined replacement that left too early to count',
    { ...declined('7', '3'), leftEarlier: true, replacementDeparture: typedGap('3') },
    'change notice replacement replacementArrival leftEarlier replacementDeparture',
  ],
  [
    'an overbooking with a prompt offer',
    { ...declined('', '1'), ...bumped },
    'denial replacement replacementArrival sameAirports',
  ],
  [
    'a replacement that lands soon enough',
    declined('7', '2'),
    'change notice replacement replacementArrival leftEarlier sameAirports',
  ],
  [
    'a move that is too large for the notice',
    movedEarlier('3', '2'),
    'change notice replacementDeparture replacement',
  ],
  [
    'a move that the notice allows',
    movedEarlier('7', '2'),
    'change notice replacementDeparture replacementArrival replacement',
  ],
  ['a cancellation that no law covers', { ...cancelled('3'), ...inTheUs }, 'change notice'],
  ['an overbooking', bumped, 'denial replacement'],
  ['an overbooking that no law covers', { ...bumped, ...inTheUs }, 'denial'],
  ['a justified refusal', { trouble: 'DENIED', denial: 'JUSTIFIED' }, 'denial'],
  ['volunteering', volunteered, 'denial'],
  [
    'signing the sum away under the amended law',
    { ...volunteered, flightDate: AMENDED, waived: true },
    'denial waived',
  ],
  ['a diversion nearby', { trouble: 'DIVERTED', diversion: 'NEARBY' }, 'diversion delay'],
  ['turning back', { trouble: 'DIVERTED', diversion: 'TURNED_BACK' }, 'diversion replacement'],
  [
    'turning back on a connection',
    { trouble: 'DIVERTED', diversion: 'TURNED_BACK', ...connecting },
    'diversion troubleLeg replacement',
  ],
  ['a downgrade', { trouble: 'DOWNGRADE', paidWith: 'MONEY' }, 'paidWith fare'],
  [
    'a downgrade on a connection',
    { trouble: 'DOWNGRADE', paidWith: 'MILES', ...connecting },
    'troubleLeg paidWith miles',
  ],
])('after %s, only what can change the answer is asked', (_, changes, questions) => {
  expect(questionsFor(answersWith(changes)).join(' ')).toBe(questions);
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
  const answers = answersWith({ flightDate, trouble: 'CANCEL' });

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
