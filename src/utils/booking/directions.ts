import { compareDays, daysBetween } from '../calendar/days';
import { findAirlineByCode, type Airline } from '../directory/airlines';
import { findAirport } from '../directory/airports';
import type { Leg } from './booking';
import { airlineNamed } from './text/airlineNames';
import { dateIn, yearOf } from './years';

/** The flights of one direction, in the order flown. */
export type Direction = [Leg, ...Leg[]];

/** As far back as a claim reaches in England. An older day can be typed. */
const YEARS_TO_OFFER = 6;

/** Splits a booking into its directions: a stay of more than a night, or turning back, starts a new one. */
export function directionsOf(legs: Leg[]): Direction[] {
  let directions: Direction[] = [];
  for (const leg of inDateOrder(legs.map(one => withYearOfItsConnection(one, legs)))) {
    const earlier = directions.find(direction => isOneWay([...direction, leg]));
    const upToHere: Direction = earlier ? [...earlier, leg] : [leg];
    // The passes of one day can be added in any order.
    const later = directions.find(direction => isOneWay([...upToHere, ...direction]));
    const others = directions.filter(direction => direction !== earlier && direction !== later);
    directions = [...others, [...upToHere, ...(later ?? [])]];
  }
  return directions;
}

/** The flights as if they had begun in `year`. A 29 February that does not exist is left blank. */
export function inYear(direction: Direction, year: number): Direction {
  const [first, ...later] = direction;
  const shift = year - (firstYearOf(direction) ?? year);
  const moved = (leg: Leg) => ({ ...leg, date: leg.date && dateIn(yearOf(leg.date) + shift, leg) });
  return [moved(first), ...later.map(moved)];
}

/** The years to offer where the passes give none, the likeliest first. */
export function possibleYears(direction: Direction): number[] {
  const year = firstYearOf(direction);
  if (!year || direction.some(leg => leg.date && !leg.yearAssumed)) return [];
  return Array.from({ length: YEARS_TO_OFFER }, (_, back) => year - back);
}

/** The airline that flew, which is the one that owes. Undefined when it is not in our table. */
export function airlineThatFlew({ operatedBy, airline }: Leg): Airline | undefined {
  const numbered = airline ? findAirlineByCode(airline) : undefined;
  if (!operatedBy) return numbered;
  const named = airlineNamed(operatedBy);
  // "EJU4861, operated by easyJet" names the brand, and the number the company.
  return named && numbered?.claimsHandledBy === named.iata ? numbered : named;
}

/** Something was not read, or is not in our tables, and is left for the passenger to type. */
export function hasBlanks(direction: Direction): boolean {
  const isKnown = (code?: string) => code && findAirport(code);
  return !direction.every(
    leg => isKnown(leg.from) && isKnown(leg.to) && airlineThatFlew(leg) && leg.number && leg.date,
  );
}

function firstYearOf(direction: Direction): number | undefined {
  const date = direction.find(leg => leg.date)?.date;
  return date ? yearOf(date) : undefined;
}

function withYearOfItsConnection(leg: Leg, legs: Leg[]): Leg {
  if (!leg.yearAssumed) return leg;
  for (const other of legs) {
    const date = other.date && !other.yearAssumed && dateIn(yearOf(other.date), leg);
    const moved = date && { ...leg, date, yearAssumed: false };
    if (moved && (isOneWay([other, moved]) || isOneWay([moved, other]))) return moved;
  }
  return leg;
}

function inDateOrder(legs: Leg[]): Leg[] {
  if (legs.some(leg => !leg.date)) return legs;
  return [...legs].sort((a, b) => compareDays(a.date ?? '', b.date ?? ''));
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
