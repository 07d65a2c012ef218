import { airportOf, type Airport } from './airports';

const EARTH_RADIUS_KM = 6371;

/** Airports by their IATA codes. */
export type Leg = { from: string; to: string };
export type Route = Leg & { via: string[] };

export function stopsOf({ from, via, to }: Route): string[] {
  return [from, ...via, to];
}

export function legsOf({ from, via, to }: Route): Leg[] {
  return [from, ...via].map((start, index) => ({ from: start, to: via[index] ?? to }));
}

/** The two ends of a journey. Stops between them do not count towards the distance. */
export type Ends = { from: Airport; to: Airport; distanceKm: number };

export function endsOf(ends: Leg): Ends {
  const from = airportOf(ends.from);
  const to = airportOf(ends.to);
  return { from, to, distanceKm: Math.floor(greatCircleKm(from, to)) };
}

function greatCircleKm(from: Airport, to: Airport): number {
  const haversine =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) *
      Math.cos(radians(to.lat)) *
      Math.sin(radians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}

function radians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}
