import { airportOf } from '../directory/airports';
import { legsOf, stopsOf, type Route } from '../directory/route';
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
  return isConnecting(answers) && answers.sameAirline === false;
}

/** Which flight went wrong decides whom to claim from, and whether it was one inside Greenland. */
export function legMatters(answers: Answers): boolean {
  if (!isConnecting(answers)) return false;
  const stops = stopsOf(routeEntered(answers));
  const inGreenland = stops.filter(iata => airportOf(iata).countryCode === 'GL');
  return hasSeveralAirlines(answers) || inGreenland.length > 1;
}
