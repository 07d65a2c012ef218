/** Prints the dates worked out for seeded flights, in whatever time zone this process runs. */
import fc from 'fast-check';
import { buildClaim, refusal, withHistory } from '../../dev/samples/buildClaim';
import { momentsShowing } from '../../src/utils/calendar/clockTimes';
import { dayOf, daysBetween, noonOn, plusDays } from '../../src/utils/calendar/days';
import { nextStep } from '../../src/utils/claims/nextStep';
import { withStep } from '../../src/utils/claims/steps';
import { wordsFor } from '../../src/utils/i18n/words';
import { verdictFor } from '../support/flights';

/** In Europe, the United States, Chile (which skips midnight) and Lord Howe Island. */
const CLOCK_CHANGES = ['2026-03-29', '2026-10-25', '2026-11-01', '2026-09-06', '2026-10-04'];

const anyDay = fc
  .date({ min: new Date('2022-01-01'), max: new Date('2029-12-31'), noInvalidDate: true })
  .map(date => date.toISOString().slice(0, 10));

const anyFlight = fc.record({
  route: fc.constantFrom('MAD-FRA', 'FRA-MAD', 'ARN-FCO', 'FCO-LHR', 'EDI-JFK'),
  flightDate: fc.oneof(anyDay, anyDay, fc.constantFrom(...CLOCK_CHANGES)),
  daysSince: fc.nat(400),
});

const flights = fc.sample(anyFlight, { seed: 261, numRuns: 300, unbiased: true });
const dates = flights.map(({ route, flightDate, daysSince }) => {
  const today = plusDays(flightDate, daysSince);
  const { deadline, courtDeadline, notifyAirlineBy } = verdictFor(route, { flightDate, today });
  return {
    today,
    deadline,
    courtDeadline,
    notifyAirlineBy,
    daysBetween: daysBetween(flightDate, today),
    throughTheDatePicker: dayOf(noonOn(flightDate)),
    inALetter: wordsFor('en').longDay(flightDate),
    inBerlin: momentsShowing(flightDate, '02:30', 'Europe/Berlin'),
  };
});

/** Yesterday's refusal, entered soon after midnight in Madrid, when Los Angeles is still on that day. */
const claim = withStep(withHistory(buildClaim(), ['2027-01-08', 'DEMAND']), refusal('CREW'), {
  id: 'refusal',
  on: '2027-01-07',
  at: '2027-01-08T00:30:00.000Z',
});
const step = nextStep(claim, '2027-01-08');

const minutesBehindUtc = new Date('2026-01-15').getTimezoneOffset();
console.log(JSON.stringify({ minutesBehindUtc, dates, step }));
