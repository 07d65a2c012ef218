import { findAirport } from '../directory/airports';
import type { Place } from '../i18n/place';
import type { Words } from '../i18n/words';
import { present } from '../present';
import type { Leg } from './booking';
import { airlineThatFlew, type Direction } from './directions';

export function placesOn(flights: Direction): { from: Place; via: Place[]; to: Place } {
  const placeOf = (code = '?') => findAirport(code) ?? { iata: code, city: code };
  return {
    from: placeOf(flights[0].from),
    via: flights.slice(1).map(leg => placeOf(leg.from)),
    to: placeOf(flights.at(-1)?.to),
  };
}

export function describeRoute(flights: Direction, words: Words): string {
  return words.route(placesOn(flights));
}

/** "TAP Air Portugal · TP 1363 · 20 Oct 2026", or as much of that as was read. */
export function describeLeg(leg: Leg, words: Words): string {
  return present([
    airlineThatFlew(leg)?.name ?? leg.operatedBy,
    leg.number && `${leg.airline} ${leg.number}`,
    leg.date && words.day(leg.date).replaceAll(' ', '\u00a0'),
  ]).join(' · ');
}
