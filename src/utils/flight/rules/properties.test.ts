import fc from 'fast-check';
import * as v from 'valibot';
import {
  cancelled,
  denied,
  downgraded,
  euros,
  flight,
  lateBy,
} from '../../../../dev/samples/buildClaim';
import { replacement } from '../../../../test/support/flights';
import { plusDays } from '../../calendar/days';
import { carrierOf } from '../../directory/airlineContact';
import { allAirlines } from '../../directory/airlines';
import { allAirports } from '../../directory/airports';
import { endsOf } from '../../directory/route';
import { REASONS } from '../../terms/grounds';
import { checkFlight } from './checkFlight';
import { coveredVerdictSchema, isCovered } from './verdict';

const RUNS = { seed: 261, numRuns: 1500 };
const TODAY = '2028-03-01';

const codes = allAirports().map(({ iata }) => iata);
const airport = fc.oneof(fc.constantFrom(...codes.slice(0, 200)), fc.constantFrom(...codes));
const minutes = fc.nat(400);
const offer = fc
  .record({
    early: fc.integer({ min: -300, max: 300 }),
    late: fc.integer({ min: -300, max: 400 }),
    taken: fc.boolean(),
  })
  .map(replacement);

const anyFlight = fc.record({
  from: airport,
  to: airport,
  via: fc.array(airport, { maxLength: 2 }),
  airline: fc.constantFrom(...allAirlines().map(carrierOf)),
  flightDate: fc.oneof(fc.nat(200), fc.nat(2500)).map(days => plusDays(TODAY, -days)),
  passengers: fc.integer({ min: 1, max: 9 }),
  reason: fc.constantFrom(...REASONS),
  disruption: fc.oneof(
    minutes.map(lateBy),
    fc
      .tuple(fc.nat(20), fc.option(offer))
      .map(([days, reroute]) => cancelled({ noticeDays: days, reroute })),
    fc.record({ volunteered: fc.boolean(), reroute: fc.option(offer) }).map(denied),
    fc.nat(5000).map(fare => downgraded(euros(fare))),
  ),
});
const anyLaw = fc.constantFrom('EU', 'UK');

/** Pounds and euros do not compare, so sums are compared under one law. */
function paidUnder(law, facts, disruption) {
  const verdict = checkFlight({ ...facts, disruption, chosenLaw: law }, TODAY);
  return verdict.eligible && verdict.regime === law ? verdict.perPassenger.minorUnits : 0;
}

test('a flight delayed longer never pays less', () => {
  fc.assert(
    fc.property(anyLaw, anyFlight, minutes, minutes, (law, facts, delay, extra) => {
      const paid = length => paidUnder(law, facts, lateBy(length));
      expect(paid(delay + extra)).toBeGreaterThanOrEqual(paid(delay));
    }),
    RUNS,
  );
});

test('more notice of a cancellation never pays more', () => {
  fc.assert(
    fc.property(anyLaw, anyFlight, offer, fc.nat(15), (law, facts, reroute, days) => {
      const paid = notice => paidUnder(law, facts, cancelled({ noticeDays: notice, reroute }));
      expect(paid(days + 1)).toBeLessThanOrEqual(paid(days));
    }),
    RUNS,
  );
});

test('the airline’s reason never changes the sum', () => {
  fc.assert(
    fc.property(anyFlight, facts => {
      const withoutReason = checkFlight({ ...facts, reason: 'NONE' }, TODAY);
      expect(checkFlight(facts, TODAY).total).toEqual(withoutReason.total);
    }),
    RUNS,
  );
});

test('any pair of airports gets a verdict that can be saved, or the rule that failed', () => {
  fc.assert(
    fc.property(anyFlight, facts => {
      const verdict = checkFlight(facts, TODAY);
      expect(
        isCovered(verdict) ? v.is(coveredVerdictSchema, verdict) : verdict.failed,
      ).toBeTruthy();
    }),
    RUNS,
  );
});

test('a delay from every airport to Madrid on Iberia pays', () => {
  const unpaid = codes.filter(from => !checkFlight(flight({ from, to: 'MAD' }), TODAY).eligible);

  expect(unpaid).toEqual([]);
});

test('the way back is as far as the way out', () => {
  fc.assert(
    fc.property(airport, airport, (from, to) => {
      expect(endsOf({ from, to }).distanceKm).toBe(endsOf({ from: to, to: from }).distanceKm);
    }),
    RUNS,
  );
});
