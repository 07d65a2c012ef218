import { airportOf, type Airport } from '../directory/airports';
import type { Leg } from './facts';

const EARTH_RADIUS_KM = 6371;

/** The two ends of a journey. Stops between them do not count towards the distance. */
export type Journey = { from: Airport; to: Airport; distanceKm: number };

export function journeyOf(ends: Leg): Journey {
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
