import { carrier } from '../../../dev/samples/buildClaim';
import { answersWith } from '../../../test/support/answers';
import { flightNumberOf, operatorOf, operatorQuestion, withOperator } from './operator';

const entered = (airline, flightNumber) => answersWith({ airline: carrier(airline), flightNumber });

test.each([
  ['U2', 'EJU3571', 'EC'],
  ['U2', 'EZS 1234', 'DS'],
  ['EC', 'U2 3571', 'EC'],
  ['W6', 'W9 4471', 'W9'],
  ['W9', 'W6 2201', 'W6'],
  ['FR', 'RK 8294', 'RK'],
  ['AL', 'FR 8294', 'AL'],
  ['DY', 'D8 4401', 'D8'],
  ['HV', 'TO 3000', 'TO'],
  ['X3', 'TOM4234', 'BY'],
  ['N0', 'Z0 701', 'Z0'],
  ['XC', 'CND 511', 'CD'],
  ['CJ', 'BA 8701', 'CJ'],
  ['IB', '1331', 'IB'],
])('%s with flight %s was flown by %s', (airline, number, company) => {
  expect(operatorOf(entered(airline, number)).iata).toBe(company);
});

test.each([
  ['U2', 'U2 3571', 'U2 EC DS'],
  ['FR', 'FR 8294', 'FR AL RR LW RK'],
  ['W6', '4471', 'W6 W4 W9'],
  ['BA', 'AA100', 'BA AA'],
  ['BA', 'U2 100', 'BA U2 EC DS'],
  ['VY', 'U8901', 'VY'],
])('%s with flight %s waits for a choice among %s', (airline, number, companies) => {
  const answers = entered(airline, number);

  expect(operatorOf(answers)).toBeNull();
  expect(
    operatorQuestion(answers)
      .companies.map(({ iata }) => iata)
      .join(' '),
  ).toBe(companies);
});

test('a choice of company lapses when the flight code changes', () => {
  const chosen = withOperator(entered('BA', 'AA100'), carrier('AA'));

  expect(operatorOf({ ...chosen, flightNumber: 'BA100' }).iata).toBe('BA');
});

test.each([
  ['IB', 'IB 1331'],
  ['CJ', 'BA 1331'],
  ['EC', 'U2 1331'],
  ['W9', 'W9 1331'],
])('a number alone on %s becomes %s', (airline, flightNumber) => {
  expect(flightNumberOf(entered(airline, '1331'))).toBe(flightNumber);
});

test.each([
  ['RK', 'RK 8294'],
  ['AL', 'FR 8294'],
])('a number alone on %s becomes %s', (airline, number) => {
  expect(flightNumberOf(entered(airline, '8294'))).toBe(number);
});

describe('on a connection said to be British Airways all the way, with flight AA 1234', () => {
  const answers = {
    ...entered('BA', 'AA 1234'),
    via: ['JFK'],
    oneBooking: true,
    sameAirline: true,
  };

  test('choosing American asks again whether one airline flew it all', () => {
    expect(withOperator(answers, carrier('AA')).sameAirline).toBeNull();
  });

  test('choosing British Airways keeps that answer', () => {
    expect(withOperator(answers, carrier('BA')).sameAirline).toBe(true);
  });
});
