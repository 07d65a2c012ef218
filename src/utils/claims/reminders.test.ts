import {
  agreement,
  buildClaim,
  euros,
  offer,
  payment,
  refusal,
  withHistory,
} from '../../../dev/samples/buildClaim';
import { sentClaim, UNDER_2027_LAW } from '../../../test/support/correspondence';
import { dayOf } from '../calendar/days';
import { remindersFor } from './reminders';

const daysOf = (claim, intervalDays = 14) =>
  Object.fromEntries(remindersFor(claim, intervalDays).map(({ kind, at }) => [kind, dayOf(at)]));
const after = step => withHistory(sentClaim(), ['2026-12-01', step]);

test('a sent claim is chased, and warned 30 days before the forum and the court close', () => {
  expect(daysOf(sentClaim())).toEqual({
    CHASE: '2026-11-30',
    FORUM_WINDOW: '2027-10-17',
    COURT_DEADLINE: '2031-10-15',
  });
});

test.each([
  ['a final notice', '2026-12-22', 'FINAL_NOTICE'],
  ['an agreement to pay', '2026-12-22', agreement(euros(250))],
  ['a letter before action', '2026-12-15', 'BEFORE_ACTION'],
])('with an interval of 21 days, %s of 1 December is chased on %s', (_, day, step) => {
  expect(daysOf(after(step), 21).CHASE).toBe(day);
});

test('a refusal ends the chase', () => {
  expect(daysOf(after(refusal('CREW')))).not.toHaveProperty('CHASE');
});

test('a referred claim keeps only the warning about court', () => {
  expect(Object.keys(daysOf(after({ type: 'REFERRED' })))).toEqual(['COURT_DEADLINE']);
});

test.each([
  ['paid', payment(euros(250))],
  ['closed', { type: 'CLOSED' }],
])('a %s claim has no reminders', (_, step) => {
  expect(daysOf(after(step))).toEqual({});
});

describe('the warning about the nine months to ask under the 2027 law', () => {
  const warningAfter = step =>
    daysOf(withHistory(buildClaim(UNDER_2027_LAW), ['2027-11-05', step])).DEADLINE;

  test.each([
    ['a repaid hotel', payment(euros(80), 'COSTS')],
    ['a voucher that came unasked', offer('VOUCHER', euros(50))],
  ])('stays after %s', (_, step) => {
    expect(warningAfter(step)).toBe('2028-07-02');
  });

  test.each([
    ['the demand', 'DEMAND'],
    ['a refusal', refusal('CREW')],
  ])('goes after %s', (_, step) => {
    expect(warningAfter(step)).toBeUndefined();
  });
});
