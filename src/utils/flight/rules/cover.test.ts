import { cancelled, denied, lateBy } from '../../../../dev/samples/buildClaim';
import { outcomeOf, verdictFor } from '../../../../test/support/flights';

/** The default law, then the other one. */
function lawsFor(route, airline) {
  const { regime, otherLaw } = verdictFor(route, { airline });
  return [regime, otherLaw?.regime].filter(Boolean).join(' or ') || 'none';
}

describe('which law applies', () => {
  test.each([
    ['LHR-EDI', 'UK', 'UK', 'UK'],
    ['LHR-JFK', 'UK', 'UK', 'UK'],
    ['LHR-MAD', 'UK or EU', 'UK', 'UK'],
    ['MAD-LHR', 'EU or UK', 'UK or EU', 'EU'],
    ['MAD-FRA', 'EU', 'EU or UK', 'EU'],
    ['MAD-JFK', 'EU', 'EU', 'EU'],
    ['JFK-LHR', 'UK', 'UK', 'none'],
    ['JFK-MAD', 'EU', 'UK', 'none'],
    ['JFK-MAD-DXB', 'none', 'none', 'none'],
    ['JFK-LHR-DXB', 'none', 'none', 'none'],
  ])('%s is %s on an EU airline, %s on a UK one and %s on any other', (route, ...laws) => {
    expect(['IB', 'BA', 'EK'].map(airline => lawsFor(route, airline))).toEqual(laws);
  });

  test.each([
    ['JFK-LAX', 'US_DOMESTIC'],
    ['JFK-DXB', 'OUTSIDE_EUROPE'],
    ['JFK-MAD', 'FOREIGN_AIRLINE_INBOUND'],
    ['JFK-LHR', 'FOREIGN_AIRLINE_INBOUND'],
  ])('%s on an American airline fails as %s', (route, failure) => {
    expect(outcomeOf(route, { airline: 'AA' })).toBe(failure);
  });

  test.each(['DY', 'FI', 'LX'])('%s counts as an EU airline', airline => {
    expect(lawsFor('JFK-MAD', airline)).toBe('EU');
  });
});

describe('territories', () => {
  const inside = 'OSL KEF ZRH LPA PDL FNC PTP FDF CAY RUN DZA SFG SBH MHQ MLN BSL MLH EAP';
  const outside = 'SXM AUA CUR BON SAB EUX PPT NOU WLS FSP FAE GOH LYR GIB JER GCI IOM ECN';

  test.each(inside.split(' '))('EU law covers any airline leaving %s', airport => {
    expect(lawsFor(`${airport}-JFK`, 'AA')).toBe('EU');
  });

  test.each(outside.split(' '))('no law covers a foreign airline leaving %s', airport => {
    expect(lawsFor(`${airport}-MAD`, 'AA')).toBe('none');
  });

  test.each([
    ['LYR-OSL', 'SK', 'EU'],
    ['GIB-LHR', 'BA', 'UK'],
  ])('%s on %s is covered as an arrival under %s law', (route, airline, regime) => {
    expect(verdictFor(route, { airline })).toMatchObject({ regime, coveredBy: 'ARRIVAL' });
  });
});

describe('where both laws apply', () => {
  const pastPolishCaution = { airline: 'FR', flightDate: '2025-06-01', today: '2027-01-07' };

  test('the other law comes with its total', () => {
    expect(verdictFor('MAD-LHR', { passengers: 2 }).otherLaw).toEqual({
      regime: 'UK',
      total: { currency: 'GBP', minorUnits: 44000 },
    });
  });

  test('the preferred law replaces the default', () => {
    expect(outcomeOf('MAD-LHR', { preferredLaw: 'UK' })).toBe('GBP 220');
  });

  test('the preferred law gives way when only the other deadline is ahead', () => {
    expect(verdictFor('KRK-STN', { ...pastPolishCaution, preferredLaw: 'EU' }).regime).toBe('UK');
  });

  test('a law that the passenger chose holds even past its deadline', () => {
    expect(verdictFor('KRK-STN', { ...pastPolishCaution, chosenLaw: 'EU' }).regime).toBe('EU');
  });

  test('a choice of a law that does not apply is ignored', () => {
    expect(outcomeOf('MAD-FRA', { preferredLaw: 'UK', chosenLaw: 'UK' })).toBe('EUR 250');
  });
});

describe('on one booking with two airlines', () => {
  test.each([
    ['JFK-AMS-HAM', ['DL', 'KL'], 0, 'KL', 'klm-2020'],
    ['AMS-ATL-LAX', ['KL', 'DL'], 1, 'KL', 'ceske-aerolinie'],
  ])(
    'the EU airline answers for its partner on %s',
    (route, legAirlines, disruptedLeg, iata, ruling) => {
      const verdict = verdictFor(route, { legAirlines, disruptedLeg, disruption: lateBy(300) });

      expect(verdict.airline.iata).toBe(iata);
      expect(verdict.reasons).toContainEqual(expect.objectContaining({ ruling, rating: 'STRONG' }));
    },
  );

  test('of two EU airlines, the one whose flight went wrong answers', () => {
    const verdict = verdictFor('MAD-FRA-HEL', { legAirlines: ['IB', 'AY'], disruptedLeg: 1 });

    expect(verdict.airline.iata).toBe('AY');
  });

  test('a partner’s cancellation is at best Moderate, as the rulings concern delays', () => {
    const trip = { legAirlines: ['DL', 'KL'], disruptedLeg: 0, disruption: cancelled() };

    expect(verdictFor('JFK-AMS-HAM', trip).strength).toBe('MODERATE');
  });

  test('no airline answers for a partner that denied boarding', () => {
    const trip = { legAirlines: ['DL', 'KL'], disruptedLeg: 0, disruption: denied() };

    expect(outcomeOf('JFK-AMS-HAM', trip)).toBe('FOREIGN_AIRLINE_INBOUND');
  });

  test('trouble abroad is covered after an EU start, with foreign airlines all the way', () => {
    const trip = { legAirlines: ['UA', 'AC'], disruptedLeg: 1, disruption: lateBy(300) };

    expect(outcomeOf('BRU-EWR-YVR', trip)).toBe('EUR 600');
  });
});
