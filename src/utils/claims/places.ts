import { airportOf } from '../directory/airports';
import type { Route } from '../rules/facts';
import type { Claim, Place } from './claim';

export function placesOf({ from, via, to }: Route): Claim['places'] {
  return { from: placeOf(from), via: via.map(placeOf), to: placeOf(to) };
}

function placeOf(code: string): Place {
  const { iata, city, cityNames } = airportOf(code);
  return { iata, city, cityNames };
}
