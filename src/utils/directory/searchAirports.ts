import countries from '../../../assets/locales/en/countries.json';
import { createSearch, type Search } from '../search/createSearch';
import { plainWords } from '../search/spelling';
import { allAirports, type Airport } from './airports';

const FILLER_WORDS = plainWords(
  'airport flughafen aéroport aeropuerto aeroporto international intl island of the de di',
);

const OTHER_COUNTRY_NAMES: Record<string, string> = {
  AE: 'UAE',
  CZ: 'Czech Republic',
  GB: 'UK Great Britain England Scotland Wales',
  TR: 'Turkey',
  US: 'USA',
};

let search: Search<Airport> | undefined;

/** At most eight airports, the best match first. */
export function searchAirports(query: string): Airport[] {
  search ??= createAirportSearch();
  return search(query);
}

/** A search with an index of its own, so that the benchmark can time the set-up. */
export function createAirportSearch(): Search<Airport> {
  const countryWords = new Map(
    Object.entries(countries).map(([code, name]) => [
      code,
      plainWords(`${name} ${OTHER_COUNTRY_NAMES[code] ?? ''}`),
    ]),
  );
  return createSearch(
    allAirports(),
    airport => ({
      codes: codesOf(airport),
      names: namesOf(airport),
      keywords: countryWords.get(airport.countryCode),
    }),
    FILLER_WORDS,
  );
}

function codesOf({ iata, icao, cityCode, formerCodes }: Airport): string[] {
  const codes = [iata, icao];
  if (cityCode) codes.push(cityCode);
  if (formerCodes) codes.push(...formerCodes);
  return codes;
}

function namesOf({ city, name, cityNames, aliases }: Airport): string[] {
  const names = name === city ? [city] : [city, name];
  if (cityNames) names.push(...new Set(Object.values(cityNames)));
  if (aliases) names.push(...aliases);
  return names;
}
