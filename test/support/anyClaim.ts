import { codes as currencyCodes } from 'currency-codes';
import fc from 'fast-check';
import {
  agreement,
  buildClaim,
  cancelled,
  carrier,
  cost,
  decision,
  denied,
  downgraded,
  offer,
  payment,
  refusal,
  withHistory,
} from '../../dev/samples/buildClaim';
import { canBeReferred } from '../../src/utils/claims/forum';
import { FIXED_SUM, UNLISTED_COSTS } from '../../src/utils/claims/items';
import { LETTER_KINDS } from '../../src/utils/claims/letterKinds';
import { wasReferred } from '../../src/utils/claims/moves';
import { availableLetters } from '../../src/utils/letters/availability';
import { GROUNDS, REASONS } from '../../src/utils/terms/grounds';
import { FROM_LONDON } from './correspondence';

/** As long as the details form allows. */
export const LONGEST_DETAILS = {
  passengerNames: Array.from({ length: 9 }, () => 'N'.repeat(80)),
  bookingRef: 'B'.repeat(30),
  caseNumber: 'C'.repeat(30),
};

const { boolean, constant, constantFrom, integer, oneof, record } = fc;
const maybe = arbitrary => fc.option(arbitrary, { nil: undefined, freq: 2 });

const journey = constantFrom(
  {},
  FROM_LONDON,
  { from: 'AMS' },
  { ...FROM_LONDON, to: 'JFK', airline: carrier('AA') },
  {
    from: 'JFK',
    via: ['AMS'],
    to: 'HAM',
    airline: carrier('KL'),
    legAirlines: [carrier('DL'), carrier('KL')],
    disruptedLeg: 1,
  },
  // The longest names and the most connections.
  { from: 'SCQ', via: ['MAD', 'YYZ', 'YQT'], to: 'YTL' },
);

const money = record({
  currency: oneof(constantFrom('EUR', 'GBP'), constantFrom(...currencyCodes())),
  minorUnits: oneof(integer({ min: 1, max: 20000 }), constant(99_999_999_999)),
});

const times = maybe(
  constant({
    due: { day: '2026-09-29', time: '21:25' },
    actual: { day: '2026-09-30', time: '00:36' },
  }),
);

const reroute = fc.option(
  record({
    departsEarlyMinutes: integer({ min: 0, max: 300 }),
    arrivesLateMinutes: integer({ min: -300, max: 1500 }),
    taken: boolean(),
    departureTimes: times,
    arrivalTimes: times,
  }),
);

const disruption = oneof(
  record({
    type: constant('DELAY'),
    delayMinutes: integer({ min: 0, max: 4320 }),
    travelled: constantFrom(true, true, false),
    divertedNearby: boolean(),
    arrivalTimes: times,
    waitMinutes: maybe(constantFrom(0, 120, 300)),
  }),
  record({
    noticeDays: integer({ min: 0, max: 15 }),
    toldOn: maybe(constant('2026-09-28')),
    form: maybe(constantFrom('MOVED_EARLIER', 'DIVERTED', 'TURNED_BACK')),
    reroute,
  }).map(cancelled),
  record({ volunteered: boolean(), documentsWereValid: boolean(), reroute }).map(denied),
  money.map(downgraded),
);

const facts = record({
  flightDate: constantFrom('2023-09-30', '2026-09-30', '2027-11-01'),
  passengers: integer({ min: 1, max: 9 }),
  reason: constantFrom(...REASONS),
  earlierFlightReason: maybe(constantFrom(...REASONS)),
  disruption,
});

const expense = fc
  .tuple(constantFrom('MEALS', 'HOTEL', 'TRANSPORT', 'REPLACEMENT', 'REFUND'), money)
  .map(([kind, amount]) => cost(kind, amount));

const step = oneof(
  { arbitrary: constantFrom(...LETTER_KINDS), weight: 3 },
  { arbitrary: constantFrom(...GROUNDS).map(ground => refusal(ground)), weight: 3 },
  fc.tuple(constantFrom('VOUCHER', 'LOWER_SUM'), money).map(([kind, value]) => offer(kind, value)),
  fc
    .tuple(money, constantFrom(FIXED_SUM, UNLISTED_COSTS))
    .map(([sum, item]) => payment(sum, [item])),
  money.map(sum => agreement(sum)),
  constantFrom({ type: 'REFERRED' }, decision(true), decision(false)),
);

/** Any covered flight, with any expenses and any history. */
export function anyClaim({ details = {}, mostCosts = 3 } = {}) {
  const expenses = fc.array(expense, { maxLength: mostCosts, size: 'max' });
  return fc
    .tuple(journey, facts, expenses, fc.array(step, { maxLength: 6 }))
    .map(([route, rest, costs, steps]) =>
      steps.reduce(withStep, buildClaim({ ...route, ...rest }, { details, costs })),
    );
}

function withStep(claim, next) {
  return isOffered(claim, next) ? withHistory(claim, [claim.createdOn, next]) : claim;
}

function isOffered(claim, next) {
  if (typeof next === 'string') return availableLetters(claim).includes(next);
  if (next.type === 'REFERRED') return canBeReferred(claim);
  return next.type !== 'DECIDED' || wasReferred(claim);
}
