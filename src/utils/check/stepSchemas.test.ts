import { carrier } from '../../../dev/samples/buildClaim';
import { answersWith, noticeOf, typedGap } from '../../../test/support/answers';
import { AMENDED } from '../../../test/support/flights';
import { problemsIn } from '../forms/problems';
import { withChoice } from './answers';
import { stepSchema, unlistedAirlineSchema } from './stepSchemas';

function problemsOn(step, changes) {
  return Object.values(problemsIn(stepSchema(step, '2027-01-08', 'en'), answersWith(changes)));
}

const twoAirlines = { via: ['MUC'], oneBooking: true, sameAirline: false };
const cancelled = { trouble: 'CANCEL', notice: noticeOf('3') };
const toldOn = day => ({ trouble: 'CANCEL', notice: { byDate: true, days: '', toldOn: day } });

test.each([
  ['route', 'sameAirport', { to: 'MAD' }],
  ['route', 'repeatedAirport', { via: ['FRA'], oneBooking: true }],
  ['route', 'bookingMissing', { via: ['MUC'] }],
  ['route', 'legMissing', { via: ['MUC'], oneBooking: false }],
  ['flight', 'legAirlineMissing', { ...twoAirlines, leg: 0 }],
  ['flight', 'legMissing', { ...twoAirlines, laterAirlines: [carrier('LH')] }],
  ['flight', 'dateInFuture', { flightDate: '2027-01-09' }],
  ['details', 'delayOver72Hours', { delay: typedGap('72', '1') }],
  ['details', 'noticeMissing', { ...cancelled, notice: noticeOf('a week') }],
  ['details', 'toldOnMissing', toldOn(null)],
  ['details', 'toldAfterFlight', toldOn('2026-11-15')],
  ['details', 'replacementMissing', cancelled],
  ['details', 'lengthMissing', { ...cancelled, replacement: 'TAKEN' }],
  ['details', 'denialMissing', { trouble: 'DENIED' }],
  ['details', 'waiverMissing', { trouble: 'DENIED', denial: 'VOLUNTEERED', flightDate: AMENDED }],
  ['details', 'diversionMissing', { trouble: 'DIVERTED' }],
  ['details', 'amountMissing', { trouble: 'DOWNGRADE', paidWith: 'MONEY' }],
  ['details', 'milesUnreadable', { trouble: 'DOWNGRADE', paidWith: 'MILES', miles: '62.5k' }],
  ['details', 'noticeStillToCome', { ...cancelled, flightDate: '2027-03-01', isAhead: true }],
  ['flight', 'operatorMissing', { flightNumber: 'AA 8701' }],
  ['flight', 'sameAirlineMissing', { via: ['MUC'], oneBooking: true }],
  ['reason', 'packageMissing', { ...cancelled, replacement: 'NONE' }],
  ['reason', 'reasonMissing', { reason: null }],
])('the %s step stops at %s', (step, problem, changes) => {
  expect(problemsOn(step, changes)[0]).toBe(problem);
});

test.each([
  ['flight', 'a flight today', { flightDate: '2027-01-08' }],
  ['flight', 'a flight cancelled ahead', { flightDate: '2027-01-09', isAhead: true }],
  ['details', 'no delay at all', { delay: typedGap('0') }],
  ['details', 'a delay of 72 hours', { delay: typedGap('72') }],
  [
    'details',
    'a bad answer that is no longer asked for',
    { ...cancelled, replacement: 'NONE', delay: typedGap('x') },
  ],
  [
    'reason',
    'denied boarding with no reason',
    { trouble: 'DENIED', replacement: 'TAKEN', reason: null },
  ],
])('the %s step accepts %s', (step, _, changes) => {
  expect(problemsOn(step, changes)).toEqual([]);
});

test('"nothing was offered" does not answer whether an earlier flight was taken', () => {
  const offeredNothing = answersWith({ ...cancelled, replacement: 'NONE' });
  const moved = withChoice(offeredNothing, 'change', 'MOVED_EARLIER');

  expect(problemsOn('details', { ...moved, replacementDeparture: typedGap('5') })).toEqual([
    'replacementMissing',
  ]);
});

test('problems come in the order of the questions', () => {
  expect(problemsOn('flight', { airline: null, flightNumber: '', flightDate: null })).toEqual([
    'airlineMissing',
    'flightNumberMissing',
    'dateMissing',
  ]);
});

test.each(['12', '440', 'W61'])('%s is no airline code, since no flight number starts so', code => {
  expect(problemsIn(unlistedAirlineSchema, { name: 'Nova Air', code, country: 'MT' })).toEqual({
    code: 'airlineCodeUnreadable',
  });
});
