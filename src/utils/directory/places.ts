import type { Place } from '../i18n/place';
import { airportOf } from './airports';
import type { Route } from './route';

export function placesOf({ from, via, to }: Route): { from: Place; via: Place[]; to: Place } {
  return { from: placeOf(from), via: via.map(placeOf), to: placeOf(to) };
}

function placeOf(code: string): Place {
  const { iata, city, cityNames } = airportOf(code);
  return { iata, city, cityNames };
}
