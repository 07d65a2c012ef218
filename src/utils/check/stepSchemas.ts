import { mixed, number, object, string, type Schema } from 'yup';
import type { CalendarDay } from '../calendar/days';
import { fieldRule, type Problem } from '../forms/problems';
import { oneLine, textUpTo } from '../forms/text';
import type { Language } from '../i18n/languages';
import { causeMatters } from '../flight/rules/causes';
import { readMoney } from '../forms/readMoney';
import { LONGEST_DELAY_MINUTES, MOST_PASSENGERS } from '../flight/rules/facts';
import type { Answers } from './answers';
import { readFlightNumber } from './flightNumber';
import { readGap } from './gap';
import {
  disruptionType,
  fareOf,
  gapSetting,
  questionsFor,
  readNotice,
  type GapName,
  type Questions,
} from './questions';
import { hasSeparateTickets, hasSeveralAirlines, legMatters } from './trip';

export const STEPS = ['route', 'flight', 'trouble', 'details', 'reason'] as const;
export type Step = (typeof STEPS)[number];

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
      return object({ trouble: string().required() });
    case 'details':
      return detailsSchema(language);
    case 'reason':
      return reasonSchema;
  }
}

const routeSchema = object({
  from: string().required('fromMissing' satisfies Problem),
  to: rule(({ from, to }) => (to ? from === to && 'sameAirport' : 'toMissing')),
  via: rule(({ from, via, to }) => {
    const repeats = via.some((stop, index) => [from, to, ...via.slice(0, index)].includes(stop));
    return repeats && 'repeatedAirport';
  }),
  oneBooking: rule(
    ({ via, oneBooking }) => via.length > 0 && oneBooking === null && 'bookingMissing',
  ),
  leg: rule(answers => hasSeparateTickets(answers) && legProblem(answers)),
});

function flightSchema(today: CalendarDay, claimedOn: CalendarDay) {
  return object({
    airline: mixed().required('airlineMissing' satisfies Problem),
    laterAirlines: rule(
      answers =>
        hasSeveralAirlines(answers) &&
        answers.via.some((_, index) => !answers.laterAirlines[index]) &&
        'legAirlineMissing',
    ),
    leg: rule(answers => legMatters(answers) && legProblem(answers)),
    flightNumber: rule(({ flightNumber }) => readFlightNumber(flightNumber).problem),
    flightDate: rule(({ flightDate }) => {
      if (!flightDate) return 'dateMissing';
      return flightDate > today ? 'dateInFuture' : flightDate > claimedOn && 'dateAfterClaim';
    }),
  });
}

function detailsSchema(language: Language) {
  const whenAsked = (
    question: keyof Questions,
    findProblem: (answers: Answers) => Problem | false | undefined,
  ) => rule(answers => questionsFor(answers)[question] && findProblem(answers));

  return object({
    diversion: whenAsked('diversion', ({ diversion }) => !diversion && 'diversionMissing'),
    delay: whenAsked('delay', delayProblem),
    notice: whenAsked('notice', answers => readNotice(answers).problem),
    denial: whenAsked('denial', ({ denial }) => !denial && 'denialMissing'),
    waived: whenAsked('waived', ({ waived }) => waived === null && 'waiverMissing'),
    replacement: whenAsked('replacement', replacementProblem),
    replacementDeparture: whenAsked('replacementDeparture', gapProblem('replacementDeparture')),
    replacementArrival: whenAsked('replacementArrival', gapProblem('replacementArrival')),
    leg: whenAsked('downgradedLeg', legProblem),
    fare: whenAsked('fare', answers => readMoney(fareOf(answers), language).problem),
  });
}

const reasonSchema = object({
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
  code: string().matches(/^\s*[a-z\d]{2,3}\s*$/i, 'airlineCodeUnreadable' satisfies Problem),
  country: string().required('countryMissing' satisfies Problem),
});

function legProblem({ leg }: Answers): Problem | false {
  return leg === null && 'legMissing';
}

function gapProblem(name: GapName) {
  return (answers: Answers) => readGap(answers[name], gapSetting(answers, name)).problem;
}

function delayProblem(answers: Answers): Problem | false | undefined {
  const { value, problem } = readGap(answers.delay, gapSetting(answers, 'delay'));
  if (problem) return problem;
  return !answers.delay.byClock && value.minutesLater > LONGEST_DELAY_MINUTES && 'delayOver72Hours';
}

function replacementProblem(answers: Answers): Problem | false {
  const isLeftOver = answers.replacement === 'NONE' && questionsFor(answers).wasMovedEarlier;
  return (!answers.replacement || isLeftOver) && 'replacementMissing';
}
