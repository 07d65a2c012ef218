import { object } from 'yup';
import type { CalendarDay } from '../../calendar/days';
import type { Trip } from '../../flight/rules/facts';
import { fieldRule, type Problem } from '../../forms/problems';
import { textUpTo } from '../../forms/text';
import { lastAirline } from '../rules/facts';
import {
  bagQuestions,
  dayDue,
  dayNoticed,
  dayReceived,
  type BagAnswers,
  type BagQuestions,
} from './bagAnswers';
import { ticketKindMatters } from './ticketKind';

const rule = fieldRule<BagAnswers>;

function whenAsked(
  question: keyof BagQuestions,
  findProblem: (answers: BagAnswers) => Problem | false,
) {
  return rule(answers => bagQuestions(answers)[question] && findProblem(answers));
}

/** For the questions on what happened to the bag. */
export function harmRules(trip: Trip, today: CalendarDay) {
  const { flightDate } = trip;
  return object({
    hasBag: rule(({ hasBag }) => hasBag === null && 'hasBagMissing'),
    harms: whenAsked('harms', ({ harms }) => harms.length === 0 && 'harmMissing'),
    bagDueOn: whenAsked('bagDueOn', ({ bagDueOn }) =>
      dayProblem(bagDueOn ?? flightDate, flightDate, today, 'beforeFlight'),
    ),
    receivedOn: whenAsked('receivedOn', answers => {
      const day = dayReceived(answers, flightDate);
      return day
        ? dayProblem(day, dayDue(answers, flightDate), today, 'receivedBeforeDue')
        : 'receivedOnMissing';
    }),
    ticketKind: rule(
      ({ ticketKind }) =>
        !ticketKind && ticketKindMatters(trip, lastAirline(trip)) && 'ticketKindMissing',
    ),
  });
}

/** For the questions on telling the airline. */
export function reportRules({ flightDate }: Trip, today: CalendarDay) {
  return object({
    report: rule(({ report }) => !report && 'reportMissing'),
    reportedOn: whenAsked('reportedOn', answers =>
      reportProblem(answers.reportedOn, dayNoticed(answers, flightDate), today),
    ),
    damageReported: whenAsked(
      'damageReported',
      ({ damageReported }) => damageReported === null && 'damageReportMissing',
    ),
    damageReportedOn: whenAsked('damageReportedOn', answers =>
      reportProblem(answers.damageReportedOn, answers.receivedOn ?? flightDate, today),
    ),
    reportNumber: textUpTo(30),
    bagTag: textUpTo(80),
  });
}

function reportProblem(
  day: CalendarDay | null,
  earliest: CalendarDay,
  today: CalendarDay,
): Problem | false {
  return day ? dayProblem(day, earliest, today, 'reportedTooEarly') : 'reportedOnMissing';
}

function dayProblem(
  day: CalendarDay,
  earliest: CalendarDay,
  today: CalendarDay,
  tooEarly: Problem,
): Problem | false {
  return day > today ? 'dayStillToCome' : day < earliest && tooEarly;
}
