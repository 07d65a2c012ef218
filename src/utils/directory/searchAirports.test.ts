import { allAirports } from './airports';
import { searchAirports } from './searchAirports';

const codesFor = query => searchAirports(query).map(airport => airport.iata);

describe.each([
  ['a code', { MAD: 'MAD', man: 'MAN', eddf: 'FRA', KIV: 'RMO', mlh: 'BSL', NYC: 'JFK' }],
  ['the airport name', { heathrow: 'LHR', schiphol: 'AMS', 'charles de gaulle': 'CDG' }],
  ['a city with namesakes', { london: 'LHR', birmingham: 'BHX', valencia: 'VLC', palma: 'PMI' }],
  ['a name that is also a code elsewhere', { kos: 'KGS', sylt: 'GWT' }],
  ['the first letters', { fran: 'FRA', barc: 'BCN', ven: 'VCE', gat: 'LGW' }],
  ['a local name', { München: 'MUC', Wien: 'VIE', Milano: 'MXP', København: 'CPH' }],
  ['a translated name', { Londres: 'LHR', Mailand: 'MXP', 'Nueva York': 'JFK' }],
  ['plain letters', { munchen: 'MUC', lodz: 'LCJ', tromso: 'TOS', strassburg: 'SXB' }],
  ['another spelling', { Muenchen: 'MUC', koeln: 'CGN', 'saint lucia': 'UVF', ohare: 'ORD' }],
  ['an island or resort', { Majorca: 'PMI', Crete: 'HER', Benidorm: 'ALC', Algarve: 'FAO' }],
  ['words in any order', { 'gatwick london': 'LGW', 'south tenerife': 'TFS' }],
  ['a city and its country', { 'london uk': 'LHR', 'london canada': 'YXU' }],
  ['stray spaces and punctuation', { '  köln/bonn ': 'CGN', 'London (STN)': 'STN' }],
  ['a word for airport', { 'luton airport': 'LTN', 'luton airp': 'LTN', 'Flughafen Wien': 'VIE' }],
  ['a terminal', { 'heathrow terminal 5': 'LHR', 'london gatwick south': 'LGW', 'CDG T2': 'CDG' }],
  ['a country in another language', { 'malaga españa': 'AGP', 'rom italien': 'FCO' }],
  ['a typo', { frankfrut: 'FRA', barcelna: 'BCN', amsterdamm: 'AMS', nadrid: 'MAD' }],
  ['a typo among several words', { 'london gatwik': 'LGW', 'nwe york': 'JFK' }],
  ['a typo that starts an unlikely name', { bangok: 'BKK', colone: 'CGN' }],
])('searching by %s', (_, cases) => {
  it.each(Object.entries(cases))('"%s" gives %s first', (query, iata) => {
    expect(codesFor(query)[0]).toBe(iata);
  });
});

it('lists all the airports of a city code ahead of other matches', () => {
  expect(codesFor('LON').slice(0, 6)).toEqual(['LHR', 'LGW', 'STN', 'LTN', 'LCY', 'SEN']);
});

it('finds nothing for a word that is like no airport', () => {
  expect(codesFor('xyzzy')).toEqual([]);
});

it.each(['iata', 'icao', 'name'])('finds every airport by its %s', field => {
  const lost = allAirports().filter(airport => !searchAirports(airport[field]).includes(airport));
  expect(lost).toEqual([]);
});
