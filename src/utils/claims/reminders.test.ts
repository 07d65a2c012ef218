import {
  agreement,
  buildClaim,
  cancelled,
  cost,
  euros,
  offer,
  payment,
  refusal,
  withHistory,
} from '../../../dev/samples/buildClaim';
import { filed, inCourt } from '../../../dev/samples/courtSteps';
import { sentClaim, UNDER_2027_LAW } from '../../../test/support/correspondence';
import { dayOf } from '../calendar/days';
import { UNLISTED_COSTS } from './items';
import { remindersFor } from './reminders';
import { withStep } from './steps';

const HERE = Intl.DateTimeFormat().resolvedOptions().timeZone;

function daysOf(claim, now = new Date('2026-11-16T12:00')) {
  const days = {};
  for (const { about, comesOn } of remindersFor(claim, now, HERE))
    (days[about] ??= []).push(comesOn);
  return days;
}
const after = step => withHistory(sentClaim(), ['2026-12-01', step]);

test('a sent claim is chased, told when its forum opens, and warned 30, 7 and 1 days ahead', () => {
  expect(daysOf(sentClaim())).toEqual({
    CHASE: ['2026-11-30'],
    FORUM_OPENS: ['2026-12-16'],
    FORUM: ['2027-10-17', '2027-11-09', '2027-11-15'],
    COURT: ['2031-10-15', '2031-11-07', '2031-11-13'],
  });
});

test('a step recorded at 02:28 is still reminded of at ten in the morning', () => {
  const at = new Date('2026-12-01T02:28');
  const claim = withStep(sentClaim(), agreement(euros(250)), {
    id: 'late',
    on: dayOf(at),
    at: at.toISOString(),
  });

  expect(remindersFor(claim, at, HERE)[0].at).toEqual(new Date('2026-12-15T10:00'));
});

test('on the eve of a deadline, the warning comes on its last morning', () => {
  expect(daysOf(buildClaim(), new Date('2031-11-13T18:00'))).toEqual({ COURT: ['2031-11-14'] });
});

test('an agreement is chased after the interval that it was recorded with', () => {
  expect(daysOf(after({ ...agreement(euros(250)), daysToPay: 21 })).CHASE).toEqual(['2026-12-22']);
});

test('nobody is told to chase once nothing is owed', () => {
  const claim = sentClaim(
    { reason: 'WEATHER' },
    { costsOnly: true, costs: [cost('MEALS', euros(9))] },
  );

  expect(daysOf({ ...claim, costs: [] })).not.toHaveProperty('CHASE');
});

test('a refusal ends the chase', () => {
  expect(daysOf(after(refusal('CREW')))).not.toHaveProperty('CHASE');
});

test('a referred claim keeps only the warning about court', () => {
  expect(Object.keys(daysOf(after({ type: 'REFERRED' })))).toEqual(['COURT']);
});

test.each([
  ['paid', payment(euros(250))],
  ['closed', { type: 'CLOSED' }],
])('a %s claim has no reminders', (_, step) => {
  expect(daysOf(after(step))).toEqual({});
});

describe('the warning about the nine months to ask under the 2027 law', () => {
  const warningAfter = step =>
    daysOf(withHistory(buildClaim(UNDER_2027_LAW), ['2027-11-05', step])).ASK?.[0];

  test.each([
    ['a repaid hotel', payment(euros(80), [UNLISTED_COSTS])],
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

test('a hearing entered on its eve is reminded of on its day', () => {
  const hearing = inCourt({ kind: 'HEARING', day: '2027-01-09', fee: null });
  const claim = withHistory(after(filed()), ['2027-01-08', hearing]);

  expect(daysOf(claim, new Date('2027-01-08T18:00')).HEARING).toEqual(['2027-01-09']);
});

test('asking only for another flight leaves the day to ask for compensation still to meet', () => {
  const disruption = cancelled({ noticeDays: 10, wish: 'REBOOKING' });
  const asked = withHistory(buildClaim({ ...UNDER_2027_LAW, disruption }), [
    '2027-10-23',
    'REBOOKING',
  ]);
  const neverRebooked = buildClaim({
    ...UNDER_2027_LAW,
    disruption: cancelled({ noticeDays: 10 }),
  });

  const days = daysOf({ ...neverRebooked, events: asked.events }, new Date('2027-11-02T12:00'));

  expect(days.ASK).toEqual(['2028-07-02', '2028-07-25', '2028-07-31']);
});
