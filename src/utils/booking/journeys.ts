import { daysBetween } from '../calendar/days';
import { findAirlineByCode, type Airline } from '../directory/airlines';
import { findAirport } from '../directory/airports';
import type { Leg } from './booking';
import { airlineNamed } from './text/airlineNames';

/** The flights of one direction, in the order flown. */
export type Journey = [Leg, ...Leg[]];

/** Splits a booking into its directions: a stay of more than a night, or turning back, starts a new one. */
export function journeysOf(legs: Leg[]): Journey[] {
  let journeys: Journey[] = [];
  for (const leg of inDateOrder(legs)) {
    const earlier = journeys.find(journey => isOneWay([...journey, leg]));
    const upToHere: Journey = earlier ? [...earlier, leg] : [leg];
    // The passes of one day can be added in any order.
    const later = journeys.find(journey => isOneWay([...upToHere, ...journey]));
    const others = journeys.filter(journey => journey !== earlier && journey !== later);
    journeys = [...others, [...upToHere, ...(later ?? [])]];
  }
  return journeys;
}

/** The airline that flew, which is the one that owes. Undefined when it is not in our table. */
export function operatorOf({ operatedBy, airline }: Leg): Airline | undefined {
  const numbered = airline ? findAirlineByCode(airline) : undefined;
  if (!operatedBy) return numbered;
  const named = airlineNamed(operatedBy);
  // "EJU4861, operated by easyJet" names the brand, and the number the company.
  return named && numbered?.claimsHandledBy === named.iata ? numbered : named;
}

function inDateOrder(legs: Leg[]): Leg[] {
  if (legs.some(leg => !leg.date)) return legs;
  return [...legs].sort((a, b) => daysBetween(b.date ?? '', a.date ?? ''));
}

function isOneWay(legs: Leg[]): boolean {
  const turnsBack = (leg: Leg, at: number) =>
    legs.slice(0, at).some(earlier => isSameCity(earlier.from, leg.to));
  const connects = (leg: Leg, previous?: Leg) =>
    !previous || (isSameCity(previous.to, leg.from) && isWithinANight(previous, leg));
  return legs.every((leg, at) => connects(leg, legs[at - 1]) && !turnsBack(leg, at));
}

function isWithinANight({ date: first }: Leg, { date: second }: Leg): boolean {
  return !first || !second || [0, 1].includes(daysBetween(first, second));
}

function isSameCity(one: string | undefined, other: string | undefined): boolean {
  const cityOf = (code: string) => findAirport(code)?.cityCode ?? code;
  return Boolean(one && other && cityOf(one) === cityOf(other));
}
