import { carrier } from '../../../dev/samples/buildClaim';
import { answersWith, noticeOf, typedGap } from '../../../test/support/answers';
import { AMENDED } from '../../../test/support/flights';
import { problemsIn } from '../forms/problems';
import { stepSchema } from './stepSchemas';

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
  ['details', 'amountMissing', { trouble: 'DOWNGRADE' }],
  ['reason', 'reasonMissing', { reason: null }],
])('the %s step stops at %s', (step, problem, changes) => {
  expect(problemsOn(step, changes)[0]).toBe(problem);
});

test.each([
  ['flight', 'a flight today', { flightDate: '2027-01-08' }],
  ['flight', 'another airline’s flight number', { flightNumber: 'AA 8701' }],
  ['details', 'no delay at all', { delay: typedGap('0') }],
  ['details', 'a delay of 72 hours', { delay: typedGap('72') }],
  [
    'details',
    'a bad answer that is no longer asked for',
    { ...cancelled, replacement: 'NONE', delay: typedGap('x') },
  ],
  ['reason', 'denied boarding with no reason', { trouble: 'DENIED', reason: null }],
])('the %s step accepts %s', (step, _, changes) => {
  expect(problemsOn(step, changes)).toEqual([]);
});

test('"nothing was offered" does not answer whether an earlier flight was taken', () => {
  const changes = { ...cancelled, replacement: 'NONE', movedEarlier: true };

  expect(problemsOn('details', changes)).toEqual(['replacementMissing']);
});

test('problems come in the order of the questions', () => {
  expect(problemsOn('flight', { airline: null, flightNumber: '', flightDate: null })).toEqual([
    'airlineMissing',
    'flightNumberMissing',
    'dateMissing',
  ]);
});
