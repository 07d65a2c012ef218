import { airlineThatFlew, inYear, directionsOf, possibleYears } from './directions';

/** "LHR-LIS 20" leaves on 20 October. */
function routesOf(...flights) {
  const legs = flights.map(flight => {
    const [from, to, day] = flight.split(/[- ]/);
    return { from, to, date: `2026-10-${day}` };
  });
  return directionsOf(legs).map(journey =>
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
  expect(airlineThatFlew(leg)?.name).toBe(name);
});

test('a pass without a year takes that of its connection', () => {
  const [journey] = directionsOf([
    { from: 'LHR', to: 'LIS', date: '2026-10-20', yearAssumed: true },
    { from: 'LIS', to: 'FNC', date: '2023-10-20' },
  ]);
  expect(journey.map(leg => leg.date)).toEqual(['2023-10-20', '2023-10-20']);
});

test('no year is offered for a pass that gives its own', () => {
  expect(possibleYears([{ date: '2026-10-20', yearAssumed: false }])).toEqual([]);
});

test('a barcode’s day of the year is an earlier date in a leap year', () => {
  expect(inYear([{ date: '2026-10-20', dayOfYear: 293 }], 2024)[0].date).toBe('2024-10-19');
});

test('a printed day keeps its date in a leap year', () => {
  expect(inYear([{ date: '2026-10-20' }], 2024)[0].date).toBe('2024-10-20');
});
