import { carrierOf } from '../directory/airlineContact';
import { findAirline } from '../directory/airlines';
import { courtsOpenTo } from './openCourts';

/** "BER-MAD IB" */
function courts(journey, home, more = {}, today = '2027-01-08') {
  const [from, destination, code] = journey.split(/[- ]/);
  const airline = carrierOf(findAirline(code));
  const usual = {
    laws: ['EU'],
    flightDate: '2026-09-01',
    montrealDeadline: null,
    includesChild: false,
  };
  return courtsOpenTo({ ...usual, from, destination, airline, home, ...more }, today);
}

const venues = (...dispute) => courts(...dispute).map(court => court.venue);
const courtIn = (venue, ...dispute) => courts(...dispute).find(court => court.venue === venue);

const UK = { laws: ['UK'] };
const MONTREAL = { laws: ['MONTREAL'], montrealDeadline: '2028-09-01' };

describe('under EU261', () => {
  test('the courts are those of the airline’s home and of both ends', () => {
    expect(venues('BER-MAD FR', 'US').sort()).toEqual(['DE', 'ES', 'IE']);
  });

  test('living in a country does not open its courts', () => {
    expect(venues('BER-MAD IB', 'FR')).not.toContain('FR');
  });

  test.each(['DE', 'ES', 'IE'])('someone who lives in %s is offered that court first', home => {
    expect(venues('BER-MAD FR', home)[0]).toBe(home);
  });

  test('a court whose time has run out comes last, even at home', () => {
    expect(venues('FCO-MAD IB', 'IT', {}, '2027-03-02')).toEqual(['ES', 'IT']);
  });

  test('each court has its own last safe day', () => {
    expect(courts('BER-MAD IB', 'DE').map(court => court.lastSafeDay)).toEqual([
      '2029-12-31',
      '2031-09-01',
    ]);
  });

  test('no court outside Europe is offered', () => {
    expect(venues('FRA-JFK DL', 'US')).toEqual(['DE']);
  });

  test.each([
    ['FRA', true],
    ['VIE', true],
    ['MAD', false],
  ])('against an American airline, the court for %s is sure: %s', (from, isSure) => {
    expect(courts(`${from}-JFK DL`, 'US')[0].isSure).toBe(isSure);
  });

  test('Réunion’s court is a French one', () => {
    expect(venues('RUN-CDG AF', 'FR')).toEqual(['FR']);
  });
});

describe('the European procedure', () => {
  const isOffered = (...dispute) => courtIn(...dispute).procedures.includes('EUROPEAN');

  test('takes a British resident against Ryanair in Spain, but not in Ireland', () => {
    expect(isOffered('ES', 'MAD-STN FR', 'GB-EAW')).toBe(true);
    expect(isOffered('IE', 'MAD-STN FR', 'GB-EAW')).toBe(false);
  });

  test('is closed where both sides live in the court’s state', () => {
    expect(isOffered('ES', 'BER-MAD IB', 'ES')).toBe(false);
  });

  test('is closed in a Danish court', () => {
    expect(isOffered('DK', 'CPH-MAD IB', 'ES')).toBe(false);
  });

  test('is not opened by living in Denmark', () => {
    expect(isOffered('ES', 'CPH-MAD IB', 'DK')).toBe(false);
  });

  test('is offered in a member state whose own procedure we do not know', () => {
    expect(courtIn('PT', 'LIS-BER TP', 'DE').procedures).toEqual(['EUROPEAN']);
  });
});

describe('national procedures', () => {
  test.each([
    ['DE', 'FRA-MAD LH', 'DE', ['MAHNVERFAHREN', 'GERMAN_ONLINE_ACTION', 'AMTSGERICHT']],
    ['DE', 'BER-MAD IB', 'DE', ['EUROPEAN', 'GERMAN_ONLINE_ACTION', 'AMTSGERICHT']],
    ['AT', 'VIE-MAD OS', 'AT', ['MAHNKLAGE']],
    ['AT', 'VIE-LHR BA', 'AT', ['BEZIRKSGERICHT']],
    ['IE', 'DUB-MAD FR', 'IE', ['IRISH_SMALL_CLAIM']],
    ['IE', 'DUB-MAD IB', 'IE', ['EUROPEAN']],
    ['FR', 'CDG-MAD AF', 'FR', ['ASSIGNATION']],
    ['IT', 'FCO-MAD AZ', 'IT', ['GIUDICE_DI_PACE']],
  ])('in %s, %s from a home in %s goes by %j', (venue, journey, home, procedures) => {
    expect(courtIn(venue, journey, home).procedures).toEqual(procedures);
  });
});

describe('under UK law', () => {
  test('a child cannot use Money Claim Online', () => {
    expect(courts('LGW-FAO U2', 'GB-EAW', { ...UK, includesChild: true })[0].procedures).toEqual([
      'COUNTY_COURT',
    ]);
  });

  test.each([
    ['EDI', 'GB-SCT'],
    ['BFS', 'GB-NIR'],
  ])('a flight from %s opens %s as well as the airline’s England', (from, home) => {
    expect(venues(`${from}-FAO U2`, home, UK)).toEqual([home, 'GB-EAW']);
  });

  test('Scotland allows five years and England six', () => {
    expect(courts('EDI-FAO U2', 'GB-SCT', UK).map(court => court.lastSafeDay)).toEqual([
      '2031-09-01',
      '2032-09-01',
    ]);
  });

  test('Loganair is at home in Scotland', () => {
    expect(courtIn('GB-SCT', 'MAN-NQY LM', 'GB-EAW', UK).grounds).toEqual(['AIRLINE_HOME']);
  });

  test('England is not sure for a foreign airline, which may have no address there', () => {
    expect(courtIn('GB-EAW', 'LHR-JFK DL', 'GB-EAW', UK).isSure).toBe(false);
  });

  test('where both laws apply, each court applies its own', () => {
    const found = courts('MAD-LHR IB', 'GB-EAW', { laws: ['EU', 'UK'] });

    expect(found.map(({ venue, law }) => `${venue} ${law}`)).toEqual(['GB-EAW UK', 'ES EU']);
  });
});

describe('under the Montreal Convention', () => {
  test('the place of departure opens no court', () => {
    expect(venues('BER-MAD FR', 'DE', MONTREAL).sort()).toEqual(['ES', 'IE']);
  });

  test('every court has the same two years', () => {
    expect(courts('BER-MAD FR', 'DE', MONTREAL).map(court => court.lastSafeDay)).toEqual([
      '2028-09-01',
      '2028-09-01',
    ]);
  });

  test('France takes a simple application after conciliation', () => {
    expect(courtIn('FR', 'MAD-CDG AF', 'FR', MONTREAL)).toMatchObject({
      procedures: ['REQUETE'],
      first: 'CONCILIATION',
    });
  });

  test('a court that we know nothing about is named last', () => {
    expect(venues('YUL-LHR AC', 'CA', MONTREAL)).toEqual(['GB-EAW', 'CA']);
  });

  test('a loss claimed beside the fixed sum brings the last safe day forward', () => {
    expect(courtIn('ES', 'BER-MAD IB', 'DE', { montrealDeadline: '2028-09-01' }).lastSafeDay).toBe(
      '2028-09-01',
    );
  });
});

test('the Montreal Convention opens no court in a state that is not known to be a party', () => {
  expect(venues('CDG-CDG AH', 'FR', MONTREAL)).toEqual(['FR']);
});

test('the fixed sum keeps its own last safe day once the two years for a loss are over', () => {
  expect(
    courtIn('ES', 'BER-MAD IB', 'DE', { montrealDeadline: '2028-09-01' }, '2028-09-02').lastSafeDay,
  ).toBe('2031-09-01');
});
