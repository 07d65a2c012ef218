import { cancelled, denied, downgraded, euros, lateBy } from '../../../../dev/samples/buildClaim';
import {
  AMENDED,
  factsFor,
  movedEarlier,
  ROUTES,
  verdictFor,
} from '../../../../test/support/flights';
import { canClaimCostsOnly, careOwed } from './care';

const careFor = (route, changes) => careOwed(factsFor(route, changes), verdictFor(route, changes));
const waited = waitMinutes => ({ ...lateBy(100), waitMinutes });

test.each([
  [ROUTES.short, '2026-11-14', 120],
  [ROUTES.middle, '2026-11-14', 180],
  [ROUTES.long, '2026-11-14', 240],
  [ROUTES.long, AMENDED, 120],
])('care on %s on %s starts at a wait of %i minutes', (route, flightDate, minutes) => {
  expect(careFor(route, { flightDate, disruption: waited(minutes - 1) })).toBe('NO');
  expect(careFor(route, { flightDate, disruption: waited(minutes) })).toBe('YES');
});

test.each([
  ['a delay with an unknown wait', 'ASK_WAIT', lateBy(100)],
  ['a cancellation', 'YES', cancelled()],
  ['a move of one hour', 'NO', movedEarlier(60)],
  ['denied boarding', 'YES', denied()],
  ['a justified refusal', 'NO', denied({ justified: true })],
  ['a downgrade', 'NO', downgraded(euros(100))],
])('whether care is owed after %s is %s', (_, expected, disruption) => {
  expect(careFor(ROUTES.short, { disruption })).toBe(expected);
});

test.each([
  ['a Weak claim', true, ROUTES.short, { reason: 'WEATHER' }],
  ['a sum asked for too late', true, ROUTES.short, { flightDate: AMENDED, today: '2028-09-01' }],
  ['a Strong claim', false, ROUTES.short, {}],
  ['a flight that no law covers', false, 'JFK-LAX', {}],
  ['a flight past every time limit', false, ROUTES.short, { today: '2040-01-01' }],
])('whether %s can be for costs alone is %s', (_, expected, route, changes) => {
  const cancellation = { ...changes, disruption: cancelled() };

  expect(canClaimCostsOnly(factsFor(route, cancellation), verdictFor(route, cancellation))).toBe(
    expected,
  );
});
