import { baggageMatter } from '../../src/utils/baggage/matters';
import type { BaggageFacts } from '../../src/utils/baggage/rules/facts';
import { furtherLossOn } from '../../src/utils/baggage/withFurtherLoss';
import { plusDays } from '../../src/utils/calendar/days';
import type { Claim } from '../../src/utils/claims/claim';
import type { FlightFacts } from '../../src/utils/flight/rules/facts';
import { carrier, claimFor, flight, lateBy, type Extras } from './buildClaim';

/** A bag that did not come off a Lufthansa flight from Munich to Lisbon, unless told otherwise. */
export function bag(facts: Partial<BaggageFacts> = {}): BaggageFacts {
  return {
    from: 'MUC',
    to: 'LIS',
    via: [],
    airline: carrier('LH'),
    flightDate: '2026-12-01',
    passengers: 1,
    returnTicket: false,
    harms: ['LATE'],
    receivedOn: null,
    lossAdmitted: false,
    complainedOn: null,
    ...facts,
  };
}

/** A draft made on the day the bag came back, or while it is missing, on the day of the flight. */
export function buildBagClaim(changes: Partial<BaggageFacts> = {}, extras: Extras = {}): Claim {
  const facts = bag(changes);
  return claimFor(baggageMatter(facts), facts.receivedOn ?? facts.flightDate, extras);
}

/** New York to Paris on Delta, seven hours late, unless told otherwise. */
export function buildDelayLossClaim(
  changes: Partial<FlightFacts> = {},
  extras: Extras = {},
): Claim {
  const facts = flight({
    from: 'JFK',
    to: 'CDG',
    airline: carrier('DL'),
    disruption: lateBy(420),
    ...changes,
  });
  return claimFor(furtherLossOn(facts), plusDays(facts.flightDate, 1), extras);
}
