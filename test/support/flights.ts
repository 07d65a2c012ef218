import { cancelled, carrier, flight } from '../../dev/samples/buildClaim';
import { plusDays } from '../../src/utils/calendar/days';
import { checkFlight } from '../../src/utils/flight/rules/checkFlight';

/** A flight date under the amended EU regulation. */
export const AMENDED = '2027-11-02';

/** A route from Spain in each distance band. */
export const ROUTES = { short: 'MAD-FRA', middle: 'MAD-ATH', long: 'MAD-JFK' };

/** The facts for a route written as "MAD-FRA" or "LCY-LIS-GIG", with airlines by their codes. */
export function factsFor(route, { airline = 'IB', legAirlines, ...facts } = {}) {
  const [from, ...via] = route.split('-');
  const to = via.pop();
  return flight({
    from,
    via,
    to,
    airline: carrier(legAirlines?.[0] ?? airline),
    legAirlines: legAirlines?.map(carrier),
    ...facts,
  });
}

/** The verdict on the day after the flight, unless `today` is given. */
export function verdictFor(route, { today, ...changes } = {}) {
  const facts = factsFor(route, changes);
  return checkFlight(facts, today ?? plusDays(facts.flightDate, 1));
}

/** What one passenger gets, as "EUR 250", or else the rule that failed. */
export function outcomeOf(route, changes = {}) {
  const { eligible, perPassenger, failed } = verdictFor(route, changes);
  return eligible ? `${perPassenger.currency} ${perPassenger.minorUnits / 100}` : failed;
}

export function replacement({ early = 0, late, taken = true }) {
  return { departsEarlyMinutes: early, arrivesLateMinutes: late, taken };
}

export function movedEarlier(early, late = -early) {
  return cancelled({ noticeDays: 3, reroute: replacement({ early, late }), form: 'MOVED_EARLIER' });
}
