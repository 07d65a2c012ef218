import countries from '../../../assets/locales/en/countries.json';
import { airportOf, allAirports, findAirport } from './airports';

const codesWhere = isWrong =>
  allAirports()
    .filter(isWrong)
    .map(airport => airport.iata);

describe('the airport table', () => {
  it('has well-formed IATA and ICAO codes', () => {
    expect(codesWhere(({ iata, icao }) => !/^[A-Z]{3} [A-Z]{4}$/.test(`${iata} ${icao}`))).toEqual(
      [],
    );
  });

  it('gives each current or former code to one airport', () => {
    const codes = allAirports().flatMap(({ iata, formerCodes = [] }) => [iata, ...formerCodes]);
    expect(new Set(codes).size).toBe(codes.length);
  });

  it('names every airport and its city', () => {
    expect(codesWhere(({ name, city }) => !name || !city)).toEqual([]);
  });

  it('places every airport on the globe', () => {
    expect(codesWhere(({ lat, lon }) => !(Math.abs(lat) <= 90 && Math.abs(lon) <= 180))).toEqual(
      [],
    );
  });

  it('has a country name for every territory but northern Cyprus', () => {
    expect(codesWhere(({ countryCode }) => !(countryCode in countries))).toEqual(['ECN']);
  });

  it('marks as Scottish exactly the UK airports north of Newcastle and Derry', () => {
    const northern = codesWhere(({ countryCode, lat }) => countryCode === 'GB' && lat > 55.2);
    expect(codesWhere(airport => airport.scottish)).toEqual(northern);
  });

  it.each([
    ['LPA', 'ES'],
    ['MLN', 'ES'],
    ['FNC', 'PT'],
    ['PDL', 'PT'],
    ['BSL', 'FR'],
    ['MHQ', 'AX'],
    ['LYR', 'SJ'],
    ['PTP', 'GP'],
    ['FDF', 'MQ'],
    ['CAY', 'GF'],
    ['RUN', 'RE'],
    ['DZA', 'YT'],
    ['SFG', 'MF'],
    ['SBH', 'BL'],
    ['SXM', 'SX'],
    ['GIB', 'GI'],
    ['JER', 'JE'],
    ['GCI', 'GG'],
    ['IOM', 'IM'],
    ['FAE', 'FO'],
    ['GOH', 'GL'],
    ['ECN', 'XN'],
  ])('puts %s in the territory %s', (iata, territory) => {
    expect(airportOf(iata).countryCode).toBe(territory);
  });

  it.each(['DSA', 'KBP'])('keeps %s, whose last flights can still be claimed for', iata => {
    expect(findAirport(iata)).toBeDefined();
  });

  it('follows a code that has moved to another airport', () => {
    expect(airportOf('BSZ')).toMatchObject({ city: 'Bishkek', timeZone: 'Asia/Bishkek' });
  });
});

describe('looking up an airport', () => {
  it.each([
    ['KIV', 'RMO'],
    ['MLH', 'BSL'],
    ['EAP', 'BSL'],
  ])('reads %s as %s', (former, current) => {
    expect(findAirport(former)?.iata).toBe(current);
  });

  it('finds nothing for an unknown code', () => {
    expect(findAirport('QQQ')).toBeUndefined();
  });

  it('throws when a code that should be known is not', () => {
    expect(() => airportOf('QQQ')).toThrow('Unknown airport: QQQ');
  });
});
