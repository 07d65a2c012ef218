import type { CalendarDay } from '../calendar/days';
import { brandOf, carrierOf } from '../directory/airlineContact';
import { allAirlines, type Airline } from '../directory/airlines';
import { airportOf } from '../directory/airports';
import type { Carrier } from '../directory/carrier';
import { endsOf, legsOf, stopsOf, type Route } from '../directory/route';
import { coversOf } from '../flight/rules/cover';
import type { Trip } from '../flight/rules/facts';
import type { RuleSet } from '../flight/rules/ruleSets';
import { answered } from '../forms/reading';
import type { Answers } from './answers';

/** The airports as entered. */
export function routeEntered({ from, via, to }: Answers): Route {
  return { from: answered(from), via, to: answered(to) };
}

/** What the law looks at: the whole booking, or on separate tickets the one flight. */
export function routeToCheck(answers: Answers): Route {
  const route = routeEntered(answers);
  const leg = legsOf(route)[answers.leg ?? 0];
  return hasSeparateTickets(answers) && leg ? { ...leg, via: [] } : route;
}

export function hasSeparateTickets({ via, oneBooking }: Answers): boolean {
  return via.length > 0 && oneBooking === false;
}

export function isConnecting({ via, oneBooking }: Answers): boolean {
  return via.length > 0 && oneBooking === true;
}

export function hasSeveralAirlines(answers: Answers): boolean {
  return isConnecting(answers) && !answers.sameAirline;
}

/** Which flight went wrong decides whom to claim from, and whether it was one inside Greenland. */
export function legMatters(answers: Answers): boolean {
  if (!isConnecting(answers)) return false;
  const stops = stopsOf(routeEntered(answers));
  const inGreenland = stops.filter(iata => airportOf(iata).countryCode === 'GL');
  return hasSeveralAirlines(answers) || inGreenland.length > 1;
}

/** The first two steps must be complete. */
export function tripOf(answers: Answers): Trip {
  const airline = answered(answers.airline);
  const laterAirlines = () => answers.via.map((_, index) => answered(answers.laterAirlines[index]));
  return {
    ...routeToCheck(answers),
    airline,
    legAirlines: hasSeveralAirlines(answers) ? [airline, ...laterAirlines()] : undefined,
    disruptedLeg: legMatters(answers) ? answered(answers.leg) : undefined,
    flightDate: answered(answers.flightDate),
  };
}

/** The rule sets that reach a trip, the default first, before we know what went wrong. */
export function rulesInPlay(trip: Trip): RuleSet[] {
  return coversOf(trip, endsOf(trip)).map(cover => cover.rules);
}

/** The airlines behind one brand, where the choice among them changes the law on this route. */
export function sisterAirlines(carrier: Carrier, route: Route, flightDate: CalendarDay): Airline[] {
  if (carrier.unlisted) return [];

  const brand = brandOf(carrier);
  const sisters = allAirlines().filter(other =>
    [other.iata, other.claimsHandledBy].includes(brand),
  );
  const laws = sisters.map(
    sister => rulesInPlay({ ...route, flightDate, airline: carrierOf(sister) })[0],
  );
  return new Set(laws).size > 1 ? sisters : [];
}
