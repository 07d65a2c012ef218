import fc from 'fast-check';
import * as v from 'valibot';
import { buildBagClaim } from '../../../dev/samples/bags';
import {
  carrier,
  cost,
  euros,
  payment,
  refusal,
  withHistory,
} from '../../../dev/samples/buildClaim';
import { filed, inCourt } from '../../../dev/samples/courtSteps';
import { baggageMatter } from '../baggage/matters';
import { plusDays } from '../calendar/days';
import { canWrite } from '../letters/availability';
import { openItems } from './balances';
import { claimSchema } from './claim';
import { costKindsOn } from './costKinds';
import { pressingDeadlines } from './deadlines';
import { withBag } from './editing';
import { LETTER_FOR_STEP } from './letterForStep';
import { nextStep } from './nextStep';
import { remindersFor } from './reminders';
import { statusOf } from './status';

const HERE = Intl.DateTimeFormat().resolvedOptions().timeZone;

// The sample flight is on 1 December 2026.
const clothes = cost('PURCHASES', euros(80));
const contents = cost('CONTENTS', euros(500));
const complained = (costs = []) =>
  withHistory(buildBagClaim({}, { costs }), ['2026-12-01', 'BAG_MISSING']);
const damaged = (facts = {}, extras = {}) =>
  buildBagClaim({ harms: ['DAMAGED'], receivedOn: '2026-12-01', ...facts }, extras);
const back = (claim, receivedOn, harms = ['LATE']) =>
  withBag(claim, baggageMatter({ ...claim.matter.facts, receivedOn, harms }));

function reminderDays(claim, about, now = new Date('2026-12-01T12:00')) {
  return remindersFor(claim, now, HERE)
    .filter(one => one.about === about)
    .map(one => one.comesOn);
}

describe('the next step', () => {
  test('is the complaint, even when the amounts are already known', () => {
    expect(nextStep(buildBagClaim({}, { costs: [clothes] }), '2026-12-02').kind).toBe(
      'REPORT_MISSING_BAG',
    );
  });

  test('after the complaint is to wait until the bag counts as lost', () => {
    expect(nextStep(complained(), '2026-12-22')).toEqual({
      kind: 'AWAIT_BAG',
      until: '2026-12-23',
    });
  });

  test('is to list the contents as soon as the airline admits the loss', () => {
    const claim = withHistory(buildBagClaim({ lossAdmitted: true }), ['2026-12-03', 'BAG_MISSING']);

    expect(nextStep(claim, '2026-12-03').kind).toBe('LIST_CONTENTS');
  });

  test('is a second complaint when the bag comes back damaged on the day of the first', () => {
    const claim = back(complained(), '2026-12-01', ['LATE', 'DAMAGED']);

    expect(nextStep(claim, '2026-12-01')).toEqual({ kind: 'COMPLAIN_OF_DAMAGE', by: '2026-12-08' });
  });

  test('does not give the day for the delay as the day for the damage', () => {
    const claim = back(complained(), '2026-12-03', ['LATE', 'DAMAGED']);

    expect(nextStep(claim, '2026-12-11')).toEqual({
      kind: 'COMPLAIN_WHILE_DELAY_IS_OPEN',
      by: '2026-12-24',
    });
  });

  test('is to list the losses once the complaint has gone', () => {
    expect(nextStep(withHistory(damaged(), ['2026-12-02', 'BAG_DAMAGED']), '2026-12-02').kind).toBe(
      'LIST_LOSSES',
    );
  });

  test('is a complaint with no day where the Convention is not confirmed', () => {
    const claim = damaged({ from: 'JFK', to: 'LAX', airline: carrier('DL') });

    expect(nextStep(claim, '2027-01-08')).toEqual({ kind: 'COMPLAIN_OF_DAMAGE', by: null });
  });

  test('is no complaint when the airline has already answered the airport’s report', () => {
    const reported = damaged({ complainedOn: '2026-12-01' }, { costs: [contents] });

    expect(
      nextStep(withHistory(reported, ['2026-12-03', refusal('HANDLER')]), '2026-12-03').kind,
    ).toBe('ANSWER_REFUSAL');
  });

  test('is a new demand, not a final notice, when contents join the purchases asked for', () => {
    const asked = withHistory(complained([clothes]), ['2026-12-03', 'DEMAND']);

    expect(nextStep({ ...asked, costs: [clothes, contents] }, '2026-12-24').kind).toBe(
      'SEND_DEMAND',
    );
  });
});

describe('the state', () => {
  test('calls for no chase after a complaint, which asked for no money', () => {
    expect(statusOf(complained([clothes]), '2026-12-20')).toBe('SENT');
  });

  const repaid = () =>
    withHistory(complained([clothes]), ['2026-12-05', payment(euros(80), [clothes.id])]);

  test('is not paid by money for the wait while the bag is missing', () => {
    expect(statusOf(repaid(), '2026-12-06')).toBe('SENT');
  });

  test('is paid once that bag is back whole', () => {
    expect(statusOf(back(repaid(), '2026-12-07'), '2026-12-07')).toBe('PAID');
  });

  test('stays open if that bag comes back damaged', () => {
    expect(statusOf(back(repaid(), '2026-12-07', ['LATE', 'DAMAGED']), '2026-12-07')).toBe('SENT');
  });
});

describe('reminders', () => {
  test('fit the seven days for damage', () => {
    expect(reminderDays(damaged(), 'BAG_DAMAGE')).toEqual([
      '2026-12-05',
      '2026-12-07',
      '2026-12-08',
    ]);
  });

  test('stop once the complaint has gone', () => {
    expect(
      reminderDays(withHistory(damaged(), ['2026-12-01', 'BAG_DAMAGED']), 'BAG_DAMAGE'),
    ).toEqual([]);
  });

  test('ask after a missing bag often enough to catch the seven days', () => {
    expect(reminderDays(complained(), 'BAG_BACK')).toEqual([
      '2026-12-05',
      '2026-12-11',
      '2026-12-17',
    ]);
  });

  test('mark the day a missing bag counts as lost', () => {
    expect(reminderDays(complained(), 'BAG_LOST')).toEqual(['2026-12-23']);
  });

  test('call for a letter after delivery, though one went while the bag was missing', () => {
    expect(reminderDays(back(complained(), '2026-12-04'), 'BAG_DELAY').at(-1)).toBe('2026-12-25');
  });
});

describe('a notice period that has passed', () => {
  const warnings = claim => pressingDeadlines(claim, '2027-01-08').map(({ kind }) => kind);

  test('is warned of when nothing was reported', () => {
    expect(warnings(damaged())).toEqual(['BAG_DAMAGE']);
  });

  test('raises no alarm after a report at the airport', () => {
    expect(warnings(damaged({ complainedOn: '2026-12-01' }))).toEqual([]);
  });

  test('raises no alarm after a letter sent while the bag was missing', () => {
    expect(warnings(back(complained(), '2026-12-04'))).toEqual([]);
  });
});

test('contents can be listed only from the day the bag counts as lost', () => {
  expect(costKindsOn(complained(), '2026-12-22')).toEqual(['PURCHASES', 'BAG_FEE']);
  expect(costKindsOn(complained(), '2026-12-23')).toContain('CONTENTS');
});

test('a lost bag that comes back whole leaves the purchases to claim, not the contents', () => {
  expect(back(complained([clothes, contents]), '2027-01-03').costs).toEqual([clothes]);
});

test('a baggage claim is the same after it is saved and read back', () => {
  const claim = back(complained([clothes]), '2026-12-04', ['LATE', 'DAMAGED']);

  expect(v.parse(claimSchema, JSON.parse(JSON.stringify(claim)))).toEqual(claim);
});

test('whatever befalls a bag and its claim, the letter that the next step calls for can be written', () => {
  const letterDue = (claim, day) => LETTER_FOR_STEP[nextStep(claim, day).kind];
  const turns = fc.constantFrom(
    (claim, day) =>
      letterDue(claim, day) ? withHistory(claim, [day, letterDue(claim, day)]) : claim,
    (claim, day) => ({
      ...claim,
      costs: [...claim.costs, cost(costKindsOn(claim, day)[0], euros(40))],
    }),
    (claim, day) => withHistory(claim, [day, refusal('TOO_LATE')]),
    (claim, day) =>
      withHistory(claim, [
        day,
        payment(
          euros(40),
          claim.costs.map(({ id }) => id),
        ),
      ]),
    (claim, day) => back(claim, day),
    (claim, day) => back(claim, day, ['LATE', 'DAMAGED']),
  );

  fc.assert(
    fc.property(fc.array(fc.tuple(turns, fc.nat(20)), { maxLength: 10 }), history => {
      let claim = buildBagClaim();
      let day = claim.createdOn;
      for (const [turn, daysLater] of history) {
        claim = turn(claim, day);
        day = plusDays(day, daysLater);
        const letter = letterDue(claim, day);
        expect(letter === null || canWrite(claim, letter)).toBe(true);
      }
    }),
    { seed: 1999, numRuns: 300 },
  );
});

test('a paid judgment is not chased while the bag is still missing', () => {
  const won = withHistory(
    complained([clothes]),
    ['2026-12-02', filed()],
    ['2026-12-20', inCourt({ kind: 'WON', sum: euros(80), payBy: '2027-01-03' })],
  );
  const [judgment] = openItems(won);

  const paid = withHistory(won, ['2026-12-21', payment(euros(80), [judgment.id])]);

  expect(reminderDays(paid, 'JUDGMENT_UNPAID')).toEqual([]);
});
