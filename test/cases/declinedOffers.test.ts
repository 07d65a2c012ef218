import { buildClaim, cancelled, denied } from '../../dev/samples/buildClaim';
import { isTransferOwed } from '../../src/utils/flight/rules/costKinds';
import { letterText } from '../support/correspondence';
import { factsFor, outcomeOf, replacement, verdictFor } from '../support/flights';

const ROUTE = 'MAD-FRA';
const toCologne = (times = {}) => ({
  reroute: replacement({ late: 60, taken: false, ...times }),
  replacementAirports: { from: 'MAD', to: 'CGN' },
});

describe('a declined offer of a flight to another airport', () => {
  const disruption = cancelled(toCologne());
  const demand = () => letterText(buildClaim({ disruption }), 'DEMAND');

  test('does not spare the airline the sum', () => {
    expect(outcomeOf(ROUTE, { disruption })).toBe('EUR 250');
  });

  test('does not halve the sum', () => {
    expect(outcomeOf(ROUTE, { disruption: denied(toCologne()) })).toBe('EUR 250');
  });

  test('makes the claim Moderate where its times would have cut the sum', () => {
    expect(verdictFor(ROUTE, { disruption }).strength).toBe('MODERATE');
  });

  test('leaves the claim Strong where it came too late anyway', () => {
    expect(verdictFor(ROUTE, { disruption: cancelled(toCologne({ late: 300 })) }).strength).toBe(
      'STRONG',
    );
  });

  test('earns no transfer', () => {
    expect(isTransferOwed(factsFor(ROUTE, { disruption }))).toBe(false);
  });

  test('is told as declined', () => {
    expect(demand()).toContain('Cologne (CGN), not between the booked airports, and was declined');
  });

  test('is answered in the demand', () => {
    expect(demand()).toContain('neither exempts the carrier nor reduces the compensation');
  });

  test('is not said to have been due at the booked airport', () => {
    expect(demand()).not.toContain('due to reach Frankfurt');
  });
});

test('a flight to another airport that was taken is judged by its times', () => {
  expect(outcomeOf(ROUTE, { disruption: cancelled(toCologne({ taken: true })) })).toBe(
    'CLOSE_REPLACEMENT',
  );
});
