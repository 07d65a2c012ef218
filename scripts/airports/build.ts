/** Builds assets/data/airports.json: one airport a line, the likeliest first. */
import { writeFileSync } from 'node:fs';
import type { Airport } from '../../src/utils/directory/airports';
import { CITY_CODES, OVERRIDES, SCOTTISH } from './corrections';
import { readServedAirports, type SourceAirport } from './sources';
import { readCityNames, readNames, readRanking } from './tables';

const OUTPUT = 'assets/data/airports.json';

/** The order of the airports that ranking.txt leaves out. */
const UNRANKED_ORDER = [
  'Europe large_airport',
  'Europe medium_airport',
  'elsewhere large_airport',
  'Europe small_airport',
  'elsewhere medium_airport',
];

const names = readNames();
const cityNames = readCityNames();
const ranking = readRanking();

function rankOf({ airport, size }: SourceAirport): number {
  if (ranking.includes(airport.iata)) return ranking.indexOf(airport.iata);
  const inEurope = /^(Europe|Atlantic)\//.test(airport.timeZone) && airport.countryCode !== 'RU';
  const group = UNRANKED_ORDER.indexOf(`${inEurope ? 'Europe' : 'elsewhere'} ${size}`);
  return ranking.length + (group === -1 ? UNRANKED_ORDER.length : group);
}

function corrected(airport: Airport): Airport {
  const { iata, countryCode } = airport;
  const { city = airport.city, name = airport.name, aliases } = names.get(iata) ?? {};
  return {
    ...airport,
    name,
    city,
    scottish: SCOTTISH.has(iata) || undefined,
    cityNames: cityNames.get(`${countryCode} ${city}`),
    cityCode: Object.keys(CITY_CODES).find(code => CITY_CODES[code]?.has(iata)),
    aliases,
    ...OVERRIDES[iata],
  };
}

/** A package update can drop a code or rename a city. A correction must not lapse unnoticed. */
function checkCorrectionsApply(airports: Airport[]): void {
  const known = new Set(
    airports.flatMap(({ iata, countryCode, city }) => [iata, `${countryCode} ${city}`]),
  );
  const unknown = [
    ...names.keys(),
    ...cityNames.keys(),
    ...ranking,
    ...SCOTTISH,
    ...Object.keys(OVERRIDES),
  ].filter(key => !known.has(key));
  if (unknown.length > 0) throw new Error(`Corrections match no airport: ${unknown.join(', ')}`);
}

async function build(): Promise<void> {
  const formerCodes = Object.values(OVERRIDES).flatMap(override => override.formerCodes ?? []);
  const airports = (await readServedAirports())
    .filter(({ airport }) => !formerCodes.includes(airport.iata))
    .sort((a, b) => rankOf(a) - rankOf(b) || a.airport.iata.localeCompare(b.airport.iata, 'en'))
    .map(({ airport }) => corrected(airport));
  checkCorrectionsApply(airports);

  writeFileSync(OUTPUT, `[\n${airports.map(airport => JSON.stringify(airport)).join(',\n')}\n]\n`);
  console.log(`Wrote ${airports.length} airports to ${OUTPUT}.`);
}

build();
