/** The first case follows a ruling of the German Federal Court. Its dates, and the rest, are model-labelled. */
import {
  buildClaim,
  cancelled,
  carrier,
  cost,
  decision,
  denied,
  euros,
  flight,
  lateBy,
  payment,
  pounds,
  receipt,
  refusal,
  withHistory,
} from '../../dev/samples/buildClaim';
import { livingIn } from '../../dev/samples/courtSteps';
import { canClaimFurtherLoss, leastAfterSetOff } from '../../src/utils/baggage/rules/furtherLoss';
import { furtherLossOn } from '../../src/utils/baggage/withFurtherLoss';
import { costKindsOn } from '../../src/utils/claims/costKinds';
import { courtsFor } from '../../src/utils/claims/court/dispute';
import { deadlinesOf } from '../../src/utils/claims/deadlines';
import { forumFor } from '../../src/utils/claims/forum';
import { canWrite } from '../../src/utils/letters/availability';
import { letterText } from '../support/correspondence';
import { replacement } from '../support/flights';

describe('a day late to Windhoek, with €600 paid and a smaller hotel bill', () => {
  test('has the cap of its day, and two years', () => {
    const facts = flight({ from: 'FRA', to: 'WDH', flightDate: '2016-09-15' });

    expect(furtherLossOn(facts).limits).toMatchObject({ capSdr: 4694, sueBy: '2018-09-15' });
  });

  test('may get nothing more', () => {
    expect(leastAfterSetOff([euros(340)], euros(600))).toEqual(euros(0));
  });
});

describe('a day late to Rome, with €380 of losses', () => {
  const facts = {
    from: 'BCN',
    to: 'FCO',
    airline: carrier('VY'),
    flightDate: '2026-12-14',
    disruption: lateBy(900),
  };
  const costs = [
    cost('LOST_BOOKING', euros(140)),
    cost('ONWARD_TICKET', euros(60)),
    cost('WAGES', euros(180)),
  ];
  const dayOf = (claim, kind) => deadlinesOf(claim).find(deadline => deadline.kind === kind)?.day;

  test('adds at least €130 to the fixed sum', () => {
    expect(leastAfterSetOff([euros(380)], euros(250))).toEqual(euros(130));
  });

  test('has two years for the losses beside Spain’s five for the fixed sum', () => {
    const claim = buildClaim(facts, { costs });

    expect([dayOf(claim, 'FURTHER_LOSS'), dayOf(claim, 'COURT')]).toEqual([
      '2028-12-14',
      '2031-12-14',
    ]);
  });

  test('has no second deadline until a loss is listed', () => {
    expect(dayOf(buildClaim(facts), 'FURTHER_LOSS')).toBeUndefined();
  });

  test('has each cost claimed under its own law in the short demand', () => {
    const claim = buildClaim(facts, { costs: [...costs, cost('MEALS', euros(20))] });

    expect(letterText(claim, 'SHORT_DEMAND')).toMatch(
      /expenses of €20 under Regulation.* damages of €380 under the Montreal Convention/,
    );
  });

  test.each([
    ['COMPLAINT', 'the airline must pay €250.'],
    ['ENFORCEMENT_NOTICE', 'Please pay €250 by'],
  ])('has its %s ask only for what AESA can award', (kind, request) => {
    const claim = withHistory(
      buildClaim(facts, { costs }),
      ['2026-12-16', 'DEMAND'],
      ['2027-01-05', decision(true)],
    );

    expect(letterText(claim, kind)).toContain(request);
  });

  describe.each(['COMPLAINT', 'ENFORCEMENT_NOTICE'])('with a meal too, its %s', kind => {
    const claim = withHistory(
      buildClaim(facts, {
        costs: [...costs, cost('MEALS', euros(20))],
        attachments: [receipt('payslip.jpg', costs[2])],
      }),
      ['2026-12-16', 'DEMAND'],
      ['2027-01-05', decision(true)],
    );

    test('has an account that adds up to what it asks', () => {
      expect(letterText(claim, kind)).toMatch(/€250 and expenses of €20 remain unpaid.*pay €270/s);
    });

    test('neither argues, lists nor encloses the losses', () => {
      expect(letterText(claim, kind)).not.toMatch(/Article 19|Lost wages/);
    });

    test('reserves the claim to them', () => {
      expect(letterText(claim, kind)).toContain('I reserve my claim for that');
    });
  });

  describe('once only the losses are open', () => {
    const claim = withHistory(
      buildClaim({ ...facts, airline: carrier('FR') }, { costs, ...livingIn('ES') }),
      ['2026-12-16', 'DEMAND'],
      ['2026-12-20', payment(euros(250))],
    );

    test('is not sent to AESA', () => {
      expect(forumFor(claim)).toBeNull();
    });

    test('is not reported to AESA either', () => {
      expect(canWrite(claim, 'COMPLAINT')).toBe(false);
    });

    test('warns of proceedings under the Convention', () => {
      expect(letterText(claim, 'BEFORE_ACTION')).toContain(
        'proceedings against you under the Montreal Convention',
      );
    });

    test('answers an excuse from Article 19', () => {
      const refused = withHistory(claim, ['2026-12-21', refusal('WEATHER')]);

      expect(letterText(refused, 'REBUTTAL')).toContain('the burden of proof in Article 19');
    });

    test('cannot be sued for at the place of departure', () => {
      expect(courtsFor(claim, '2027-01-08').map(({ venue }) => venue)).toEqual(['IE', 'IT']);
    });
  });
});

test('losses in another currency are not set off by us', () => {
  expect(leastAfterSetOff([pounds(380)], euros(250))).toBeNull();
});

test.each([
  [
    'took a later flight after a cancellation',
    cancelled({ reroute: replacement({ late: 300 }) }),
    true,
  ],
  ['gave up the trip', { ...lateBy(300), travelled: false }, false],
  [
    'volunteered for a later flight',
    denied({ volunteered: true, reroute: replacement({ late: 300 }) }),
    false,
  ],
])('further loss for a passenger who %s', (_, disruption, isOpen) => {
  expect(canClaimFurtherLoss(flight({ disruption }), '2027-01-08')).toBe(isOpen);
});

describe('after a cancellation with no replacement', () => {
  const kindsBeside = kind =>
    costKindsOn(
      buildClaim({ disruption: cancelled() }, { costs: [cost(kind, euros(200))] }),
      '2027-01-08',
    );

  test('a passenger who bought other tickets can add what arriving late cost', () => {
    expect(kindsBeside('REPLACEMENT')).toContain('WAGES');
  });

  test('a passenger who only wants the fare back cannot', () => {
    expect(kindsBeside('REFUND')).not.toContain('WAGES');
  });
});
