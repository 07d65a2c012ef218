import { mixed, number, object, string, type Schema } from 'yup';
import { harmRules, reportRules } from '../baggage/questions/bagRules';
import type { CalendarDay } from '../calendar/days';
import { causeMatters } from '../flight/rules/causes';
import { MOST_PASSENGERS, type Trip } from '../flight/rules/facts';
import { fieldRule, type Problem } from '../forms/problems';
import { oneLine, textUpTo } from '../forms/text';
import type { Language } from '../i18n/languages';
import type { Answers, Step } from './answers';
import { hasSeparateTickets, isConnecting, legMatters } from './connections';
import { readFlightNumberParts } from './flightNumber';
import { firstOpenQuestion } from './openQuestion';
import { airlinesNamed, operatorOf, operatorQuestion } from './operator';
import { mayWantARefund } from './questions';
import { disruptionType, tripOf } from './trip';

const rule = fieldRule<Answers>;

/** Each step's schema takes the earlier steps as complete. `claimedOn` is set when editing a claim. */
export function stepSchema(
  step: Step,
  today: CalendarDay,
  language: Language,
  claimedOn = today,
): Schema {
  switch (step) {
    case 'route':
      return routeSchema;
    case 'flight':
      return flightSchema(today, claimedOn);
    case 'trouble':
      return troubleSchema;
    case 'details':
      return unlessAboutBag(detailsSchema(today, language), trip => harmRules(trip, today));
    case 'reason':
      return unlessAboutBag(reasonSchema, trip => reportRules(trip, today));
  }
}

function unlessAboutBag(forFlight: Schema, forBag: (trip: Trip) => Schema): Schema {
  return mixed().when('.', ([answers]: Answers[]) =>
    answers?.isAboutBag ? forBag(tripOf(answers)) : forFlight,
  );
}

const routeSchema = object({
  from: string().required('fromMissing' satisfies Problem),
  to: rule(({ from, to }) => (to ? from === to && 'sameAirport' : 'toMissing')),
  via: rule(({ from, via, to }) => {
    const repeats = via.some((stop, index) => [from, to, ...via.slice(0, index)].includes(stop));
    return repeats && 'repeatedAirport';
  }),
  isAddingConnection: rule(({ isAddingConnection }) => isAddingConnection && 'connectionMissing'),
  oneBooking: rule(
    ({ via, oneBooking }) => via.length > 0 && oneBooking === null && 'bookingMissing',
  ),
  leg: rule(answers => hasSeparateTickets(answers) && legProblem(answers)),
});

function flightSchema(today: CalendarDay, claimedOn: CalendarDay) {
  return object({
    sameAirline: rule(
      answers => isConnecting(answers) && answers.sameAirline === null && 'sameAirlineMissing',
    ),
    airline: mixed().required('airlineMissing' satisfies Problem),
    laterAirlines: rule(
      answers => airlinesNamed(answers).slice(1).includes(null) && 'legAirlineMissing',
    ),
    leg: rule(answers => legMatters(answers) && legProblem(answers)),
    flightNumber: rule(({ flightNumber }) => readFlightNumberParts(flightNumber).problem),
    operator: rule(
      answers => operatorQuestion(answers) !== null && !operatorOf(answers) && 'operatorMissing',
    ),
    flightDate: rule(({ flightDate, isAhead, trouble }) => {
      if (!flightDate) return 'dateMissing';
      if (flightDate > today) return !isAhead && 'dateInFuture';
      return flightDate > claimedOn && trouble !== 'CANCEL' && 'dateAfterClaim';
    }),
  });
}

const troubleSchema = object({
  trouble: rule(
    ({ isAhead, isAboutBag, trouble }) =>
      isAhead === true && (isAboutBag || trouble !== 'CANCEL') && 'dateInFuture',
  ),
});

function detailsSchema(today: CalendarDay, language: Language) {
  return mixed<Answers>()
    .defined()
    .test((answers, context) => {
      const open = firstOpenQuestion(answers, { today, language });
      return open ? context.createError({ path: open.question, message: open.problem }) : true;
    });
}

const reasonSchema = object({
  packageHoliday: rule(
    answers => mayWantARefund(answers) && answers.packageHoliday === null && 'packageMissing',
  ),
  reason: rule(
    answers => causeMatters(disruptionType(answers)) && !answers.reason && 'reasonMissing',
  ),
  passengers: number().integer().min(1).max(MOST_PASSENGERS),
});

export const unlistedAirlineSchema = object({
  name: textUpTo(80).test({
    message: 'airlineNameMissing' satisfies Problem,
    test: name => oneLine(name) !== '',
  }),
  code: string().matches(
    /^\s*([a-z]{2,3}|[a-z]\d|\d[a-z])\s*$/i,
    'airlineCodeUnreadable' satisfies Problem,
  ),
  country: string().required('countryMissing' satisfies Problem),
});

function legProblem({ leg }: Answers): Problem | false {
  return leg === null && 'legMissing';
}
