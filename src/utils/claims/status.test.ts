import {
  agreement,
  buildClaim,
  cancelled,
  cost,
  decision,
  euros,
  offer,
  payment,
  refusal,
  withHistory,
} from '../../../dev/samples/buildClaim';
import { outstanding } from './balances';
import { badgeOf, chaseDay, statusOf } from './status';
import { withRemoved } from './steps';
import { timelineOf } from './timeline';

const DAY = '2026-12-01';
const REFERRED = { type: 'REFERRED' };
const CLOSED = { type: 'CLOSED' };
const VOUCHER = offer('VOUCHER', euros(100));

const after = (...steps) => withHistory(buildClaim(), ...steps.map(step => [DAY, step]));

test.each([
  ['the demand', 'SENT', ['DEMAND']],
  ['the short version', 'SENT', ['SHORT_DEMAND']],
  ['a final notice', 'ESCALATED', ['DEMAND', 'FINAL_NOTICE']],
  ['an early final notice', 'ESCALATED', ['DEMAND', 'FINAL_NOTICE']],
  ['reopening', 'ESCALATED', ['DEMAND', 'FINAL_NOTICE', CLOSED, { type: 'REOPENED' }]],
  ['a refusal', 'REJECTED', ['DEMAND', refusal('CREW')]],
  ['a final notice after a refusal', 'ESCALATED', ['DEMAND', refusal('CREW'), 'FINAL_NOTICE']],
  ['a referral after a refusal', 'REFERRED', ['DEMAND', refusal('CREW'), REFERRED]],
  ['a complaint', 'REFERRED', ['DEMAND', 'FINAL_NOTICE', 'COMPLAINT']],
  ['an offer', 'SENT', ['DEMAND', VOUCHER]],
  ['an agreement', 'SENT', ['DEMAND', agreement(euros(250))]],
  ['a part payment', 'SENT', ['DEMAND', payment(euros(100))]],
  ['an award', 'REFERRED', ['DEMAND', REFERRED, decision(true)]],
  ['two payments that add up', 'PAID', ['DEMAND', payment(euros(100)), payment(euros(150))]],
  ['payment in full of a draft', 'PAID', [payment(euros(250))]],
  ['payment in full of a closed claim', 'PAID', [CLOSED, payment(euros(250))]],
  ['declining an offer on a draft', 'SENT', [VOUCHER, 'DECLINE_OFFER']],
  ['a complaint with no demand before it', 'REFERRED', [VOUCHER, 'DECLINE_OFFER', 'COMPLAINT']],
])('%s leaves the claim %s', (_, status, steps) => {
  expect(statusOf(after(...steps), DAY)).toBe(status);
});

test('paid compensation leaves the claim open while expenses are unpaid', () => {
  const claim = buildClaim({}, { costs: [cost('MEALS', euros(20))] });

  expect(statusOf(withHistory(claim, [DAY, 'DEMAND'], [DAY, payment(euros(270))]), DAY)).toBe(
    'SENT',
  );
});

test.each([
  ['the demand', 'CHASE_DUE', ['DEMAND']],
  ['an agreement', 'CHASE_DUE', [agreement(euros(250))]],
  ['a final notice', 'ESCALATED', ['DEMAND', 'FINAL_NOTICE']],
])('fourteen days after %s the claim is %s', (_, status, steps) => {
  expect(statusOf(after(...steps), '2026-12-15')).toBe(status);
});

test.each([
  ['a refusal and then an agreement', 'AGREED', ['DEMAND', refusal('CREW'), agreement(euros(250))]],
  ['a refusal that was answered', 'SENT', ['DEMAND', refusal('CREW'), 'REBUTTAL']],
  ['an offer', 'OFFERED', ['DEMAND', VOUCHER]],
  ['a part payment', 'PART_PAID', ['DEMAND', payment(euros(100))]],
  ['an award', 'WON', ['DEMAND', REFERRED, decision(true)]],
  ['a lost case', 'LOST', ['DEMAND', REFERRED, decision(false)]],
])('after %s the badge says %s', (_, badge, steps) => {
  expect(badgeOf(after(...steps), DAY)).toBe(badge);
});

test('removing a payment restores the state and the balance', () => {
  const paid = after('DEMAND', payment(euros(250)));

  const claim = withRemoved(paid, paid.events[1].id, true);

  expect([statusOf(claim, DAY), outstanding(claim)]).toEqual(['SENT', [euros(250)]]);
});

describe('the chase that fell due on 15 December', () => {
  const chasesOf = claim =>
    timelineOf(claim, '2027-01-08')
      .filter(({ type }) => type === 'CHASE_DUE')
      .map(({ on }) => on);
  const sent = after('DEMAND');

  test('stays on the timeline after a later refusal', () => {
    expect(chasesOf(withHistory(sent, ['2026-12-20', refusal('CREW')]))).toEqual(['2026-12-15']);
  });

  test('goes when an earlier refusal is entered', () => {
    expect(chasesOf(withHistory(sent, ['2026-12-10', refusal('CREW')]))).toEqual([]);
  });

  test('goes when its letter is removed', () => {
    expect(chasesOf(withRemoved(sent, sent.events[0].id, true))).toEqual([]);
  });
});

test('money does not end a claim that still wants another flight', () => {
  const hotel = cost('HOTEL', euros(80));
  const disruption = cancelled({ noticeDays: 30, wish: 'REBOOKING' });
  const claim = buildClaim({ flightDate: '2026-12-20', disruption }, { costs: [hotel] });

  const repaid = withHistory(claim, [DAY, 'REBOOKING'], [DAY, payment(euros(80), [hotel.id])]);

  expect(statusOf(repaid, DAY)).toBe('SENT');
});

test('a refusal to obey a binding decision leaves its day to pay standing', () => {
  const decided = after('DEMAND', REFERRED, decision(true));

  expect(chaseDay(withHistory(decided, ['2026-12-05', refusal('NONE')]))).toBe('2027-01-01');
});
