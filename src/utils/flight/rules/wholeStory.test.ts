import { cancelled, euros, lateBy } from '../../../../dev/samples/buildClaim';
import {
  factsFor,
  movedEarlier,
  outcomeOf,
  replacement,
  ROUTES,
  verdictFor,
} from '../../../../test/support/flights';
import { closeCallOf } from './closeCall';

const strengthOn = (route, disruption) => verdictFor(route, { disruption }).strength;

test.each([
  [ROUTES.short, 196, 1, 'STRONG'],
  ['LGW-AGP', 196, 1, 'MODERATE'],
  [ROUTES.short, 196, 13, 'MODERATE'],
  [ROUTES.short, 196, 14, 'WEAK'],
  [ROUTES.short, 215, 14, 'STRONG'],
  [ROUTES.long, 250, 14, 'MODERATE'],
])(
  'on %s, %i minutes late with 35 announced %i days ahead is %s',
  (route, minutes, noticeDays, strength) => {
    expect(
      strengthOn(route, { ...lateBy(minutes), retimed: { laterByMinutes: 35, noticeDays } }),
    ).toBe(strength);
  },
);

test.each([
  [179, 'DELAY_TOO_SHORT'],
  [180, 'EUR 250'],
])('making one’s own way and arriving %i minutes late gives %s', (minutes, outcome) => {
  const disruption = { ...lateBy(minutes), travelled: false, madeOwnWay: true };

  expect(outcomeOf(ROUTES.short, { disruption })).toBe(outcome);
});

describe('a flight moved later', () => {
  const movedLater = (noticeDays, late, taken) =>
    cancelled({ form: 'MOVED_LATER', noticeDays, reroute: replacement({ late, taken }) });

  test.each([
    [3, 179, true, 'MOVED_TOO_LITTLE'],
    [3, 180, true, 'EUR 400'],
    [10, 200, true, 'EUR 400'],
    [10, 200, false, 'CLOSE_REPLACEMENT'],
    [3, 5 * 1440, false, 'EUR 400'],
    [14, 1440, true, 'ENOUGH_NOTICE'],
  ])('%i days ahead by %i minutes (taken: %s) gives %s', (days, late, taken, outcome) => {
    expect(outcomeOf(ROUTES.middle, { disruption: movedLater(days, late, taken) })).toBe(outcome);
  });

  test('is Moderate where it would not pay as a cancellation', () => {
    expect(strengthOn(ROUTES.middle, movedLater(10, 200, true))).toBe('MODERATE');
  });
});

test.each([
  ['ran three hours late', { type: 'DELAY', lateMinutes: 180 }, 'EUR 500'],
  ['ran under three hours late', { type: 'DELAY', lateMinutes: 179 }, 'EUR 250'],
  ['was cancelled', { type: 'CANCEL', lateMinutes: 300 }, 'EUR 500'],
  ['was overbooked, at the cost of an hour', { type: 'DENIED', lateMinutes: 60 }, 'EUR 375'],
  ['was timed close to the booking', { type: 'DELAY', lateMinutes: 540 }, 'EUR 250'],
  ['was another airline’s', { type: 'DELAY', lateMinutes: 300, sameAirline: false }, 'EUR 250'],
])('ten hours late on a replacement that %s', (_, trouble, outcome) => {
  const secondTrouble = { sameAirline: true, reason: 'NONE', ...trouble };
  const disruption = cancelled({ reroute: replacement({ late: 600 }), secondTrouble });

  expect(outcomeOf(ROUTES.short, { disruption })).toBe(outcome);
});

test('only those who went on earn a second sum', () => {
  const secondTrouble = { type: 'DELAY', lateMinutes: 300, sameAirline: true, reason: 'NONE' };
  const disruption = cancelled({ reroute: replacement({ late: 600 }), secondTrouble });

  expect(verdictFor(ROUTES.short, { disruption, passengers: 3, stayedBehind: 1 }).total).toEqual(
    euros(1250),
  );
});

test('a UK claim that rests only on an EU ruling from after Brexit is Moderate', () => {
  expect(strengthOn('LGW-FAO', movedEarlier(180))).toBe('MODERATE');
});

describe('two airlines without a code-share', () => {
  test('leave an outbound claim with the one that ran late', () => {
    const facts = { legAirlines: ['LH', 'AA'], disruptedLeg: 1, codeShare: false };

    expect(verdictFor('FRA-JFK-MIA', facts).airline.iata).toBe('AA');
  });

  test('make an inbound claim at best Moderate', () => {
    const facts = { legAirlines: ['UA', 'KL'], disruptedLeg: 0, codeShare: false };

    expect(verdictFor('JFK-AMS-HAM', facts).strength).toBe('MODERATE');
  });
});

test.each([
  ['2005-02-16', 'BEFORE_REGULATION'],
  ['2005-02-17', 'EUR 400'],
])('a flight from Malta on %s gives %s', (flightDate, outcome) => {
  expect(outcomeOf('MLA-FRA', { flightDate })).toBe(outcome);
});

test.each([
  [lateBy(159), undefined],
  [lateBy(160), 20],
  [lateBy(199), -20],
  [lateBy(200), undefined],
  [movedEarlier(70), 10],
  [cancelled({ reroute: replacement({ late: 110 }) }), 10],
])('the nearest threshold to %j is %s minutes off', (disruption, minutes) => {
  const call = closeCallOf(
    factsFor(ROUTES.short, { disruption }),
    verdictFor(ROUTES.short, { disruption }),
  );

  expect(call?.minutesLater).toBe(minutes);
});
