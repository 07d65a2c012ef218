import table from '../../../assets/data/airports.json';
import type { Language } from '../i18n/languages';

export type Airport = {
  iata: string;
  icao: string;
  /** Without the word "Airport": "London Heathrow". For many airports it equals `city`. */
  name: string;
  /** The short English name that a passenger would say: "Frankfurt", "Gran Canaria". */
  city: string;
  /** The territory, which settles the law: AX for Åland, RE for Réunion, XN for northern Cyprus. */
  countryCode: string;
  lat: number;
  lon: number;
  timeZone: string;
  scottish?: true;
  /** The city in the other languages, where it differs from the English name. */
  cityNames?: Partial<Record<Exclude<Language, 'en'>, string>>;
  /** Shared by the airports of one city: LON, NYC. */
  cityCode?: string;
  /** Former or parallel IATA codes, which a ticket may still show. */
  formerCodes?: string[];
  /** What else people call it: local names, islands, resorts and regions. */
  aliases?: string[];
};

let airportsByCode: Map<string, Airport> | undefined;

/** Every airport, the likeliest for a European passenger first. */
export function allAirports(): Airport[] {
  return table as Airport[];
}

/** Looks up a current or former IATA code. */
export function findAirport(iata: string): Airport | undefined {
  airportsByCode ??= indexByCode();
  return airportsByCode.get(iata);
}

/** For a code that is known to be in the table. */
export function airportOf(iata: string): Airport {
  const airport = findAirport(iata);
  if (!airport) throw new Error(`Unknown airport: ${iata}`);
  return airport;
}

function indexByCode(): Map<string, Airport> {
  const index = new Map<string, Airport>();
  for (const airport of allAirports()) {
    index.set(airport.iata, airport);
    airport.formerCodes?.forEach(code => index.set(code, airport));
  }
  return index;
}
