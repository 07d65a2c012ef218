import { createSearch, type Search } from '../search/createSearch';
import { allAirlines, type Airline } from './airlines';

let search: Search<Airline> | undefined;

export function searchAirlines(query: string): Airline[] {
  search ??= createSearch(allAirlines(), ({ iata, icao, name, aliases }) => ({
    codes: [iata, icao],
    names: [name, ...aliases],
  }));
  return search(query);
}
