import { readFlightNumber } from './flightNumber';

test.each([
  ['BA117', 'BA 117'],
  ['ba 117', 'BA 117'],
  ['  Ba - 0117\n', 'BA 117'],
  ['\u200eBA\u00a0117', 'BA 117'],
  ['u28901', 'U2 8901'],
  ['4u 12', '4U 12'],
  ['EZY8901', 'EZY 8901'],
  ['BA–117', 'BA 117'],
  ['ba117a', 'BA 117A'],
  ['B A 1 17', 'BA 117'],
  ['BA O117', 'BA 117'],
  ['BAO117', 'BA 117'],
  ['BA1O7', 'BA 107'],
  ['IGO117', 'IGO 117'],
])('%j is flight %s', (typed, value) => {
  expect(readFlightNumber(typed)).toEqual({ value });
});

test('spaces alone are a missing flight number', () => {
  expect(readFlightNumber('  ').problem).toBe('flightNumberMissing');
});

test.each(['117', 'BA', 'BA11700', 'K7XQ2M', 'BA117/118', 'U 8901', 'BA11O'])(
  '"%s" is not a flight number',
  typed => {
    expect(readFlightNumber(typed).problem).toBe('flightNumberUnreadable');
  },
);

test.each([
  ['1331', 'IB 1331'],
  [' 07 ', 'IB 7'],
  ['117a', 'IB 117A'],
  ['6E 12', '6E 12'],
])('with Iberia chosen, "%s" is flight %s', (typed, value) => {
  expect(readFlightNumber(typed, 'IB')).toEqual({ value });
});
