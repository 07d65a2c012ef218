import { journeysOf, operatorOf } from './journeys';

/** "LHR-LIS 20" leaves on 20 October. */
function routesOf(...flights) {
  const legs = flights.map(flight => {
    const [from, to, day] = flight.split(/[- ]/);
    return { from, to, date: `2026-10-${day}` };
  });
  return journeysOf(legs).map(journey =>
    [journey[0].from, ...journey.map(leg => leg.to)].join('-'),
  );
}

test('a connection the next morning belongs to the journey', () => {
  expect(routesOf('LHR-LIS 20', 'LIS-FNC 21')).toEqual(['LHR-LIS-FNC']);
});

test('a stay of several days starts another journey', () => {
  expect(routesOf('LHR-LIS 20', 'LIS-FNC 24')).toEqual(['LHR-LIS', 'LIS-FNC']);
});

test('a day trip has two directions, even back to another airport of the city', () => {
  expect(routesOf('LHR-LIS 20', 'LIS-LGW 20')).toEqual(['LHR-LIS', 'LIS-LGW']);
});

test('a quick return through the same hub has two directions', () => {
  expect(routesOf('LHR-LIS 20', 'LIS-FNC 20', 'FNC-LIS 21', 'LIS-LHR 21')).toEqual([
    'LHR-LIS-FNC',
    'FNC-LIS-LHR',
  ]);
});

test('passes may be added in any order', () => {
  expect(routesOf('LIS-FNC 20', 'EDI-LHR 20', 'LHR-LIS 20')).toEqual(['EDI-LHR-LIS-FNC']);
});

test.each([
  ['a three-letter code', { airline: 'EJU' }, 'easyJet Europe'],
  ['a codeshare', { airline: 'DL', operatedBy: 'KLM Cityhopper' }, 'KLM Cityhopper'],
  ['a subsidiary under its brand', { airline: 'EJU', operatedBy: 'easyJet' }, 'easyJet Europe'],
  ['an operator that we do not list', { airline: 'LH', operatedBy: 'Nordic Wings' }, undefined],
])('who flew is worked out for %s', (_, leg, name) => {
  expect(operatorOf(leg)?.name).toBe(name);
});
