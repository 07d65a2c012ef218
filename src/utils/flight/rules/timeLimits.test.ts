import { outcomeOf, verdictFor } from '../../../../test/support/flights';

test.each([
  ['MAD-FRA', {}, 'ES'],
  ['JFK-FRA', {}, 'DE'],
  ['MAD-LHR', { airline: 'BA' }, 'GB'],
  ['JFK-FRA', { airline: 'BA' }, 'GB'],
  ['LHR-FRA', { chosenLaw: 'EU' }, 'DE'],
  ['MHQ-ARN', {}, 'FI'],
  ['RUN-MRU', {}, 'FR'],
  ['JFK-PTP', {}, 'FR'],
  ['BSL-MAD', {}, 'FR'],
])('the regulator for %s with %j is %s', (route, changes, country) => {
  expect(verdictFor(route, changes).regulatorId).toBe(country);
});

describe('for a flight on 14 November 2026', () => {
  test.each([
    ['MAD-FRA', '2031-11-14'],
    ['FRA-MAD', '2029-12-31'],
    ['FCO-MAD', '2027-05-14'],
    ['LHR-EDI', '2032-11-14'],
    ['BFS-EDI', '2032-11-14'],
    ['EDI-LHR', '2031-11-14'],
    ['JFK-GLA', '2031-11-14'],
    ['JFK-LHR-GLA', '2032-11-14'],
  ])('the deadline on %s is %s', (route, deadline) => {
    expect(verdictFor(route).deadline).toBe(deadline);
  });

  test.each([
    ['2027-09-14', 'STRONG'],
    ['2027-09-15', 'MODERATE'],
    ['2027-11-14', 'MODERATE'],
    ['2027-11-15', 'WEAK'],
  ])('on %s a claim with a one-year deadline is %s', (today, strength) => {
    expect(verdictFor('WAW-MAD', { today }).strength).toBe(strength);
  });

  test.each([
    ['WAW-KRK', 'LO', '2027-11-14', '2027-11-15'],
    ['WAW-AMS', 'LO', '2028-11-14', '2028-11-15'],
    ['WAW-KRK', 'FR', '2032-11-14', '2032-11-15'],
    ['WAW-JFK', 'AA', '2027-11-14', '2027-11-15'],
    ['WAW-JFK', 'BA', '2027-11-14', '2027-11-15'],
    ['FRA-MUC', 'LH', '2029-12-31', '2030-01-01'],
    ['FCO-LIN', 'AZ', '2036-11-14', '2036-11-15'],
    ['EDI-JFK', 'BA', '2032-11-14', '2032-11-15'],
    ['WAW-LHR', 'LO', '2032-11-14', '2032-11-15'],
  ])('%s on %s is open on %s and blocked on %s', (route, airline, lastDay, dayAfter) => {
    expect(verdictFor(route, { airline, today: lastDay }).eligible).toBe(true);
    expect(outcomeOf(route, { airline, today: dayAfter })).toBe('TIME_LIMIT');
  });

  test('a country with no longest limit never blocks', () => {
    expect(verdictFor('MLA-WAW', { airline: 'LO', today: '2066-01-01' }).strength).toBe('WEAK');
  });

  test('past the deadline, the verdict names where the claim may still be open', () => {
    const { stillOpenIn } = verdictFor('WAW-MAD', { airline: 'FR', today: '2028-01-01' });

    expect(stillOpenIn).toEqual(['ES', 'IE']);
  });

  test.each([
    ['ARN-MAD', '2027-01-14'],
    ['PRG-MAD', '2027-05-14'],
    ['MAD-ARN', null],
  ])('on %s the day to notify the airline by is %s', (route, day) => {
    expect(verdictFor(route).notifyAirlineBy).toBe(day);
  });
});
