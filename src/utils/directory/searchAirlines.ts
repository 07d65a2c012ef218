import { createSearch, type Search } from '../search/createSearch';
import { allAirlines, findAirlineByCode, type Airline } from './airlines';

const FILLER_WORDS = ['airline', 'airlines', 'airways'];

/** An ICAO or IATA airline code and then a number: "EZY8901", "ba 117", "U2 8901A". */
const FLIGHT_NUMBER = /\b([A-Z]{3}|[A-Z0-9]{2})[\s-]*\d{1,4}[A-Z]?$/;

let search: Search<Airline> | undefined;

/** At most eight airlines, the best match first, by name, alias, code or flight number. */
export function searchAirlines(query: string): Airline[] {
  search ??= createSearch(
    allAirlines(),
    ({ iata, icao, name, aliases }) => ({
      codes: `${iata}|${icao}`,
      names: [name, ...aliases].join('|'),
    }),
    FILLER_WORDS,
  );
  const airline = airlineOfFlightNumber(query);
  return airline ? [airline] : search(query);
}

function airlineOfFlightNumber(query: string): Airline | undefined {
  const code = FLIGHT_NUMBER.exec(query.trim().toUpperCase())?.[1];
  return code ? findAirlineByCode(code) : undefined;
}
