import { cancelled, denied, downgraded, euros, lateBy } from '../../../../dev/samples/buildClaim';
import { outcomeOf, replacement, ROUTES, verdictFor } from '../../../../test/support/flights';

const fiveHoursLate = { disruption: lateBy(300) };

describe('the bands', () => {
  test.each([
    ['BER-SKG', 1500, 'B1'],
    ['BER-CFU', 1501, 'B2'],
    ['KEF-RBA', 3500, 'B2'],
    ['DUS-GYD', 3501, 'B3'],
  ])('%s is %i km and in %s', (route, distanceKm, band) => {
    expect(verdictFor(route)).toMatchObject({ distanceKm, band });
  });

  test.each([
    [ROUTES.short, 'EUR 250'],
    [ROUTES.middle, 'EUR 400'],
    [ROUTES.long, 'EUR 600'],
    ['LHR-EDI', 'GBP 220'],
    ['LHR-IST', 'GBP 350'],
    ['LHR-JFK', 'GBP 520'],
  ])('%s pays %s', (route, sum) => {
    expect(outcomeOf(route, fiveHoursLate)).toBe(sum);
  });

  test.each(['HEL-LPA', 'CDG-RUN', 'OSL-LPA', 'KEF-TFS'])('%s is capped at €400', route => {
    expect(outcomeOf(route, fiveHoursLate)).toBe('EUR 400');
  });

  test('UK law has no cap', () => {
    const underUkLaw = { ...fiveHoursLate, airline: 'BA', chosenLaw: 'UK' };

    expect(outcomeOf('HEL-LPA', underUkLaw)).toBe('GBP 520');
  });

  test('the EU cap does not reach a flight to the UK', () => {
    expect(outcomeOf('LCA-GLA', fiveHoursLate)).toBe('EUR 600');
  });

  test('a stop on the way adds no distance', () => {
    expect(verdictFor('MAD-HEL-FRA').distanceKm).toBe(verdictFor('MAD-FRA').distanceKm);
  });

  test('the total counts every passenger', () => {
    expect(verdictFor(ROUTES.short, { passengers: 9 }).total.minorUnits).toBe(225000);
  });

  test.each([
    ['AMS-CAG', 1489, undefined],
    ['STR-MLA', 1490, 40000],
    ['PMI-LEJ', 1510, 25000],
    ['BER-SNN', 1511, undefined],
    ['KEF-RBA', 3500, 60000],
    ['DUS-GYD', 3501, 40000],
  ])('%s, at %i km, names the sum across the edge only within 10 km', (route, km, cents) => {
    const { distanceKm, acrossBandEdge } = verdictFor(route, fiveHoursLate);

    expect([distanceKm, acrossBandEdge?.minorUnits]).toEqual([km, cents]);
  });
});

describe('halving', () => {
  test.each([
    [ROUTES.middle, 180, 'EUR 400'],
    ['HEL-LPA', 180, 'EUR 400'],
    [ROUTES.long, 180, 'EUR 300'],
    [ROUTES.long, 239, 'EUR 300'],
    [ROUTES.long, 240, 'EUR 600'],
    ['LHR-JFK', 239, 'GBP 260'],
    ['LHR-JFK', 240, 'GBP 520'],
  ])('%s delayed by %i minutes pays %s', (route, minutes, sum) => {
    expect(outcomeOf(route, { disruption: lateBy(minutes) })).toBe(sum);
  });

  describe.each([
    ['a cancellation', reroute => cancelled({ noticeDays: 3, reroute })],
    ['denied boarding', reroute => denied({ reroute })],
  ])('after %s', (_, disruptionWith) => {
    test.each([
      [ROUTES.short, 120, 'EUR 125'],
      [ROUTES.short, 121, 'EUR 250'],
      [ROUTES.middle, 180, 'EUR 200'],
      [ROUTES.middle, 181, 'EUR 400'],
      ['HEL-LPA', 181, 'EUR 400'],
      [ROUTES.long, 240, 'EUR 300'],
      [ROUTES.long, 241, 'EUR 600'],
      ['LHR-IST', 180, 'GBP 175'],
    ])('%s with a replacement %i minutes late pays %s', (route, late, sum) => {
      expect(outcomeOf(route, { disruption: disruptionWith(replacement({ late })) })).toBe(sum);
    });

    test.each([
      [0, 'EUR 125'],
      [-1, 'EUR 250'],
    ])('an earlier replacement that lands %i minutes late pays %s', (late, sum) => {
      const disruption = disruptionWith(replacement({ early: 90, late }));

      expect(outcomeOf(ROUTES.short, { disruption })).toBe(sum);
    });
  });
});

describe('a downgrade', () => {
  test.each([
    [ROUTES.short, 'EUR 300'],
    [ROUTES.middle, 'EUR 500'],
    [ROUTES.long, 'EUR 750'],
    ['HEL-LPA', 'EUR 500'],
    ['CDG-RUN', 'EUR 750'],
    ['PTP-ORY', 'EUR 750'],
    ['PTP-FDF', 'EUR 300'],
    ['GLA-LCA', 'EUR 750'],
  ])('from a €1,000 fare on %s pays %s', (route, sum) => {
    expect(outcomeOf(route, { disruption: downgraded(euros(1000)) })).toBe(sum);
  });

  test('is measured by its own leg', () => {
    const disruption = downgraded(euros(200), { from: 'HAM', to: 'FRA' });

    expect(outcomeOf('HAM-FRA-JFK', { disruption })).toBe('EUR 60');
  });
});
