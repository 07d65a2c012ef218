/** The first case follows a ruling of the German Federal Court. Its dates, and the rest, are model-labelled. */
import {
  buildClaim,
  cancelled,
  carrier,
  cost,
  denied,
  euros,
  flight,
  lateBy,
  payment,
  pounds,
  withHistory,
} from '../../dev/samples/buildClaim';
import { canClaimFurtherLoss, leastAfterSetOff } from '../../src/utils/baggage/rules/furtherLoss';
import { furtherLossOn } from '../../src/utils/baggage/withFurtherLoss';
import { deadlinesOf } from '../../src/utils/claims/deadlines';
import { forumFor } from '../../src/utils/claims/forum';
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

  test('is not sent to AESA once only the losses are open', () => {
    const claim = withHistory(buildClaim(facts, { costs }), ['2026-12-20', payment(euros(250))]);

    expect(forumFor(claim)).toBeNull();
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
