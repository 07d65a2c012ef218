import { createSearch, type Search } from '../search/createSearch';
import { allAirports, type Airport } from './airports';

let search: Search<Airport> | undefined;

export function searchAirports(query: string): Airport[] {
  search ??= createSearch(allAirports(), ({ iata, icao, city, name }) => ({
    codes: [iata, icao],
    names: [city, name],
  }));
  return search(query);
}
