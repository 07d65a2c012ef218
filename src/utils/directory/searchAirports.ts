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

/** It keeps a pasted paragraph from being searched again for every word. */
const MOST_WORDS_TO_RETRY = 4;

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
      plainWords(`${name} ${OTHER_COUNTRY_NAMES[code] ?? ''}`).join('|'),
    ]),
  );
  const searchEveryWord = createSearch(
    allAirports(),
    airport => ({
      codes: codesOf(airport),
      names: namesOf(airport),
      keywords: countryWords.get(airport.countryCode),
    }),
    FILLER_WORDS,
  );
  return query => droppingLastWords(searchEveryWord, query);
}

/** People add words that the table lacks: "heathrow terminal 5", "rom italien". */
function droppingLastWords(searchEveryWord: Search<Airport>, query: string): Airport[] {
  const found = searchEveryWord(query);
  if (found.length > 0) return found;
  const shorter = plainWords(query).slice(0, -1).slice(0, MOST_WORDS_TO_RETRY);
  return shorter.length > 0 ? droppingLastWords(searchEveryWord, shorter.join(' ')) : [];
}

function codesOf({ iata, icao, cityCode, formerCodes }: Airport): string {
  let codes = `${iata}|${icao}`;
  if (cityCode) codes += `|${cityCode}`;
  if (formerCodes) codes += `|${formerCodes.join('|')}`;
  return codes;
}

function namesOf({ city, name, cityNames, aliases }: Airport): string {
  let names = name === city ? city : `${city}|${name}`;
  if (cityNames) names += `|${Object.values(cityNames).join('|')}`;
  if (aliases) names += `|${aliases.join('|')}`;
  return names;
}
