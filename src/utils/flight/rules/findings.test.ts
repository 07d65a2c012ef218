import { cancelled, denied, downgraded, euros, flight } from '../../../../dev/samples/buildClaim';
import { ROUTES, verdictFor } from '../../../../test/support/flights';
import { checkFlight } from './checkFlight';

const strengthOf = changes => verdictFor(ROUTES.short, changes).strength;

const doubtsAbout = (route, changes) =>
  verdictFor(route, changes)
    .reasons.filter(({ rating }) => rating === 'MODERATE')
    .map(({ code }) => code);

describe.each([
  ['STRONG', 'TECHNICAL CREW STRIKE_STAFF KNOCK_ON NONE OTHER AIRLINE_IT'],
  ['MODERATE', 'GROUND_HANDLING'],
  [
    'WEAK',
    'WEATHER ATC SECURITY STRIKE_EXTERNAL BIRD_STRIKE LIGHTNING DESIGN_DEFECT PASSENGER AIRPORT',
  ],
])('a claim is %s', (strength, reasons) => {
  test.each(reasons.split(' '))('for %s', reason => {
    expect(strengthOf({ reason })).toBe(strength);
  });
});

test.each([
  ['TECHNICAL', 'STRONG'],
  ['GROUND_HANDLING', 'MODERATE'],
  ['WEATHER', 'WEAK'],
])('a knock-on from %s is %s', (earlierFlightReason, strength) => {
  expect(strengthOf({ reason: 'KNOCK_ON', earlierFlightReason })).toBe(strength);
});

test('an earlier cause counts only after a knock-on', () => {
  expect(strengthOf({ reason: 'CREW', earlierFlightReason: 'WEATHER' })).toBe('STRONG');
});

test.each([denied(), downgraded(euros(300))])(
  'bad weather does not weaken a $type claim',
  disruption => {
    expect(strengthOf({ reason: 'WEATHER', disruption })).toBe('STRONG');
  },
);

test('the lowest of several ratings wins', () => {
  expect(verdictFor('ZRH-JFK', { reason: 'WEATHER' }).strength).toBe('WEAK');
});

test.each([
  ['MAD-FRA', 'wallentin-hermann'],
  ['LHR-EDI', 'huzar'],
])('a technical fault on %s is answered with %s', (route, ruling) => {
  expect(verdictFor(route).reasons).toContainEqual({ code: 'CAUSE', rating: 'STRONG', ruling });
});

describe('doubtful cover', () => {
  test.each([
    ['ZRH-JFK', 'LX', 'SWISS_DELAY'],
    ['JFK-GVA', 'LX', 'SWISS_DELAY'],
    ['SBH-PTP', 'AF', 'SAINT_BARTHELEMY'],
    ['JFK-LGW', 'DY', 'UK_COVER_DOUBTFUL'],
    ['JFK-LHR', 'LX', 'UK_COVER_DOUBTFUL'],
    ['JFK-OSL', 'BA', 'UK_COVER_DOUBTFUL'],
    ['GCI-LGW', 'GR', 'UK_COVER_DOUBTFUL'],
  ])('%s on %s is at best Moderate: %s', (route, airline, doubt) => {
    expect(doubtsAbout(route, { airline })).toContain(doubt);
  });

  test.each([
    ['FRA-ZRH', 'LX'],
    ['BSL-JFK', 'LX'],
    ['LHR-ZRH', 'LX'],
    ['OSL-LGW', 'DY'],
  ])('a delay from %s on %s raises no doubt', (route, airline) => {
    expect(doubtsAbout(route, { airline })).toEqual([]);
  });

  test('a Swiss cancellation raises no doubt', () => {
    expect(doubtsAbout('ZRH-JFK', { airline: 'LX', disruption: cancelled() })).toEqual([]);
  });
});

describe('a way to reach the airline', () => {
  test('with neither link nor email the claim is Moderate', () => {
    const airline = { iata: 'ZZ', name: 'Zed Air', licenceCountry: 'ES' };

    expect(checkFlight(flight({ airline }), '2027-01-07').strength).toBe('MODERATE');
  });

  test('the link of the airline that handles its claims counts', () => {
    expect(strengthOf({ airline: 'AL' })).toBe('STRONG');
  });
});
