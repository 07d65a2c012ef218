import {
  agreement,
  buildClaim,
  cost,
  decision,
  euros,
  lateBy,
  offer,
  payment,
  pounds,
  refusal,
  withHistory,
} from '../../../dev/samples/buildClaim';
import { FROM_LONDON, sentClaim, UNDER_2027_LAW } from '../../../test/support/correspondence';
import { nextStep } from './nextStep';

const DAY = '2026-12-01';
const REFERRED = { type: 'REFERRED' };
const VOUCHER = offer('VOUCHER', euros(100));
const HOTEL = cost('HOTEL', euros(80));
const HOTEL_REPAID = payment(euros(80), [HOTEL.id]);
const REBUTTED = ['DEMAND', refusal('CREW'), 'REBUTTAL'];

function stepOn(today, steps, facts = {}) {
  const claim = buildClaim(facts, { costs: [HOTEL] });
  return nextStep(withHistory(claim, ...steps.map(step => [DAY, step])), today).kind;
}

test.each([
  ['a new claim', 'SEND_DEMAND', []],
  ['a hotel repaid before any letter', 'SEND_DEMAND', [HOTEL_REPAID]],
  ['the demand', 'AWAIT_REPLY', ['DEMAND']],
  ['a refusal', 'ANSWER_REFUSAL', ['DEMAND', refusal('CREW')]],
  ['a refusal of a claim made elsewhere', 'ANSWER_REFUSAL', [refusal('CREW')]],
  ['a refusal and a repaid hotel', 'ANSWER_REFUSAL', ['DEMAND', refusal('CREW'), HOTEL_REPAID]],
  ['a second refusal on a new ground', 'ANSWER_REFUSAL', [...REBUTTED, refusal('WEATHER')]],
  ['a second refusal on the same ground', 'GO_TO_FORUM', [...REBUTTED, refusal('CREW')]],
  ['a second refusal with no reason', 'GO_TO_FORUM', [...REBUTTED, refusal('NONE')]],
  ['a refusal and a voucher', 'ANSWER_REFUSAL', ['DEMAND', refusal('CREW'), VOUCHER]],
  ['a payment in an unexplained currency', 'EXPLAIN_PAYMENT', ['DEMAND', payment(pounds(214))]],
  ['an offer', 'ANSWER_OFFER', ['DEMAND', VOUCHER]],
  ['an agreement', 'AWAIT_PAYMENT', ['DEMAND', agreement(euros(250))]],
  ['a part payment', 'CLAIM_BALANCE', ['DEMAND', payment(euros(250))]],
  ['a referral', 'AWAIT_DECISION', ['DEMAND', REFERRED]],
  ['a refusal during a referral', 'AWAIT_DECISION', ['DEMAND', REFERRED, refusal('CREW')]],
  ['a part payment during a referral', 'AWAIT_DECISION', ['DEMAND', REFERRED, HOTEL_REPAID]],
  ['an award', 'AWAIT_PAYMENT', ['DEMAND', REFERRED, decision(true)]],
  ['a lost case', 'WEIGH_LOSS', ['DEMAND', REFERRED, decision(false)]],
  ['a refusal of the letter before action', 'COURT', ['DEMAND', 'BEFORE_ACTION', refusal('CREW')]],
  ['payment of both balances', 'PAID', ['DEMAND', payment(euros(250)), HOTEL_REPAID]],
  ['closing', 'CLOSED', ['DEMAND', { type: 'CLOSED' }]],
])('straight after %s, the next step is %s', (_, kind, steps) => {
  expect(stepOn(DAY, steps)).toBe(kind);
});

test.each([
  ['the demand', 'FINAL_NOTICE', ['DEMAND']],
  ['a declined offer', 'FINAL_NOTICE', ['DEMAND', VOUCHER, 'DECLINE_OFFER']],
  ['a final notice', 'GO_TO_FORUM', ['DEMAND', 'FINAL_NOTICE']],
  ['a rebuttal', 'GO_TO_FORUM', REBUTTED],
  ['an agreement', 'CHASE_AGREED', ['DEMAND', agreement(euros(250))]],
  [
    'a part of the agreed sum',
    'CHASE_AGREED',
    ['DEMAND', agreement(euros(250)), payment(euros(50))],
  ],
  ['a part of the award', 'ENFORCE_AWARD', ['DEMAND', REFERRED, decision(true), HOTEL_REPAID]],
  ['a complaint', 'AWAIT_DECISION', ['DEMAND', 'COMPLAINT']],
  ['an award', 'ENFORCE_AWARD', ['DEMAND', REFERRED, decision(true)]],
  [
    'a notice of enforcement',
    'ENFORCE_AWARD',
    ['DEMAND', REFERRED, decision(true), 'ENFORCEMENT_NOTICE'],
  ],
])('after %s and months of silence, the next step is %s', (_, kind, steps) => {
  expect(stepOn('2027-03-01', steps)).toBe(kind);
});

test.each([
  ['nothing more', 'ENFORCE_DECISION', []],
  ['a part payment', 'ENFORCE_DECISION', [HOTEL_REPAID]],
  ['a letter before action', 'COURT', ['BEFORE_ACTION']],
])('after a British scheme’s award and %s, the next step is %s', (_, kind, steps) => {
  expect(stepOn('2027-03-01', ['DEMAND', REFERRED, decision(true), ...steps], FROM_LONDON)).toBe(
    kind,
  );
});

test('the airline has until the fourteenth day', () => {
  expect(stepOn('2026-12-14', ['DEMAND'])).toBe('AWAIT_REPLY');
  expect(stepOn('2026-12-15', ['DEMAND'])).toBe('FINAL_NOTICE');
});

test('under the 2027 law the airline has 30 days, whatever the reminder interval', () => {
  const claim = withHistory(buildClaim(UNDER_2027_LAW), ['2027-11-05', 'DEMAND']);

  expect(nextStep(claim, '2027-11-20')).toEqual({ kind: 'AWAIT_REPLY', until: '2027-12-05' });
});

test('a UK claim waits for its scheme until eight weeks after the demand', () => {
  const claim = withHistory(sentClaim(FROM_LONDON), [DAY, 'FINAL_NOTICE']);

  expect(nextStep(claim, '2026-12-20')).toEqual({ kind: 'AWAIT_FORUM', until: '2027-01-11' });
});

test.each([
  ['a final notice', ['DEMAND', 'FINAL_NOTICE']],
  ['a report to the regulator', ['DEMAND', 'FINAL_NOTICE', 'COMPLAINT']],
])('where no body takes the claim, %s leads to the letter before action', (_, steps) => {
  expect(stepOn('2027-03-01', steps, { from: 'AMS' })).toBe('BEFORE_ACTION');
});

test('once the forum’s window has closed, the letter before action is next', () => {
  expect(stepOn('2027-12-01', REBUTTED)).toBe('GO_TO_FORUM');
  expect(stepOn('2027-12-02', REBUTTED)).toBe('BEFORE_ACTION');
});

test('nobody is told to wait for a forum whose window closes before it opens', () => {
  const claim = withHistory(
    buildClaim({ from: 'OTP' }),
    ['2027-04-01', 'DEMAND'],
    ['2027-04-15', 'FINAL_NOTICE'],
  );

  expect(nextStep(claim, '2027-05-01').kind).toBe('BEFORE_ACTION');
});

test('a claim for expenses alone starts by listing them', () => {
  const claim = buildClaim({ disruption: { ...lateBy(150), waitMinutes: 120 } });

  expect(nextStep(claim, DAY).kind).toBe('ADD_COSTS');
});
