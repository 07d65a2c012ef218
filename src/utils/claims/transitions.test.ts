import {
  agreement,
  buildClaim,
  cost,
  decision,
  euros,
  offer,
  payment,
  refusal,
  stampOn,
  withHistory,
} from '../../../dev/samples/buildClaim';
import { outstanding } from './balances';
import { standingEvents, statusOf } from './history';
import { reopen, undo } from './transitions';

const DAY = '2026-12-01';
const CHASE_DUE = { type: 'CHASE_DUE' };
const REFERRED = { type: 'REFERRED' };
const CLOSED = { type: 'CLOSED' };
const VOUCHER = offer('VOUCHER', euros(100));

const after = (...steps) => withHistory(buildClaim(), ...steps.map(step => [DAY, step]));

test.each([
  ['the demand', 'SENT', ['DEMAND']],
  ['the short version', 'SENT', ['SHORT_DEMAND']],
  ['a due reminder', 'CHASE_DUE', ['DEMAND', CHASE_DUE]],
  ['a final notice', 'ESCALATED', ['DEMAND', CHASE_DUE, 'FINAL_NOTICE']],
  ['an early final notice', 'ESCALATED', ['DEMAND', 'FINAL_NOTICE']],
  ['a reminder due after escalation', 'ESCALATED', ['DEMAND', 'FINAL_NOTICE', CHASE_DUE]],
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
  expect(statusOf(after(...steps))).toBe(status);
});

test('paid compensation leaves the claim open while expenses are unpaid', () => {
  const claim = buildClaim({}, { costs: [cost('MEALS', euros(20))] });

  expect(statusOf(withHistory(claim, [DAY, 'DEMAND'], [DAY, payment(euros(270))]))).toBe('SENT');
});

test('an event notes the state before and after it', () => {
  expect(after('DEMAND').events.at(-1)).toMatchObject({ from: 'DRAFT', to: 'SENT', on: DAY });
});

test.each([
  ['closed', [CLOSED]],
  ['paid', [payment(euros(250))]],
  ['paid and closed', [payment(euros(250)), CLOSED]],
])('reopening a %s claim restores its last open state and adds an event', (_, steps) => {
  const claim = reopen(after('DEMAND', 'FINAL_NOTICE', ...steps), stampOn(DAY));

  expect(claim.events.at(-1)).toMatchObject({ what: { type: 'REOPENED' }, to: 'ESCALATED' });
});

test('undoing a payment restores the state and the balance', () => {
  const claim = undo(after('DEMAND', payment(euros(250))), stampOn(DAY));

  expect(claim.events.at(-1)).toMatchObject({ what: { type: 'UNDONE' }, to: 'SENT' });
  expect(outstanding(claim)).toEqual([euros(250)]);
});

test('undoing a letter takes back the chase that fell due after it', () => {
  const claim = undo(after('DEMAND', CHASE_DUE), stampOn(DAY));

  expect(statusOf(claim)).toBe('DRAFT');
  expect(standingEvents(claim).map(event => event.what.type)).toEqual(['CREATED']);
});

test('undoing twice goes back two steps', () => {
  const once = undo(after('DEMAND', refusal('CREW'), 'FINAL_NOTICE'), stampOn(DAY));

  expect(statusOf(undo(once, stampOn(DAY)))).toBe('SENT');
});

test('the creation of a claim cannot be undone', () => {
  const draft = buildClaim();

  expect(undo(draft, stampOn(DAY))).toEqual(draft);
});
