import { allAirlines } from './airlines';
import { searchAirlines } from './searchAirlines';

jest.mock('../../../assets/data/airports.json', () => {
  throw new Error('Searching airlines must not load the airport table.');
});

const namesFor = query => searchAirlines(query).map(airline => airline.name);

it.each([
  ['the start of a name', 'luft', 'Lufthansa'],
  ['an alias', 'thomson', 'TUI Airways'],
  ['a name split in two', 'easy jet', 'easyJet'],
  ['a name run together', 'britishairways', 'British Airways'],
  ['a name with the wrong ending', 'Qatar Airlines', 'Qatar Airways'],
  ['a name that looks like a flight number', 'jet 2', 'Jet2'],
  ['a typo', 'lufthanza', 'Lufthansa'],
  ['a flight number', 'ba 117', 'British Airways'],
  ['a flight number whose code has a digit', 'W61234', 'Wizz Air'],
  ['a flight number with a three-letter code', 'EZY8901', 'easyJet'],
])('finds an airline by %s', (_, query, name) => {
  expect(namesFor(query)[0]).toBe(name);
});

it.each(['iata', 'icao', 'name'])('finds every airline by its %s', field => {
  const lost = allAirlines().filter(airline => !namesFor(airline[field]).includes(airline.name));
  expect(lost).toEqual([]);
});

it('puts a brand before its subsidiaries', () => {
  expect(namesFor('wizzair')).toEqual(['Wizz Air', 'Wizz Air Malta', 'Wizz Air UK']);
});

it('finds nothing for an airline that is not listed', () => {
  expect(namesFor('Air Bagan')).toEqual([]);
});
