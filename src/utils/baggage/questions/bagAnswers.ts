import * as v from 'valibot';
import { calendarDaySchema, type CalendarDay } from '../../calendar/days';
import { HARMS, wasDamaged } from '../rules/facts';
import { TICKET_KINDS } from './ticketKind';

export const REPORTS = ['AIRPORT', 'LATER', 'NONE'] as const;

const day = v.nullable(calendarDaySchema);

/** The form about a bag. It keeps every answer, also those that a later choice makes irrelevant. */
export const bagAnswersSchema = v.object({
  hasBag: v.nullable(v.boolean()),
  harms: v.array(v.picklist(HARMS)),
  /** Null stands for the day of the flight. */
  bagDueOn: day,
  receivedOn: day,
  lossAdmitted: v.boolean(),
  mobilityAid: v.boolean(),
  ticketKind: v.nullable(v.picklist(TICKET_KINDS)),
  report: v.nullable(v.picklist(REPORTS)),
  reportedOn: day,
  damageReported: v.nullable(v.boolean()),
  damageReportedOn: day,
  reportNumber: v.string(),
  bagTag: v.string(),
});
export type BagAnswers = v.InferOutput<typeof bagAnswersSchema>;

export const NO_BAG_ANSWERS: BagAnswers = {
  hasBag: null,
  harms: [],
  bagDueOn: null,
  receivedOn: null,
  lossAdmitted: false,
  mobilityAid: false,
  ticketKind: null,
  report: null,
  reportedOn: null,
  damageReported: null,
  damageReportedOn: null,
  reportNumber: '',
  bagTag: '',
};

/** Which questions can change the result. The others are not asked. */
export function bagQuestions(answers: BagAnswers) {
  const { hasBag, harms, report, damageReported } = answers;
  const wasLate = hasBag === false || (hasBag === true && harms.includes('LATE'));
  const hasTwoHarms = hasBag === true && wasLate && wasDamaged(answers);
  return {
    harms: hasBag === true,
    bagDueOn: wasLate,
    receivedOn: hasBag === true && harms.length > 0,
    lossAdmitted: hasBag === false,
    reportedOn: report === 'LATER',
    damageReported: hasTwoHarms,
    damageReportedOn: hasTwoHarms && damageReported === true,
  };
}
export type BagQuestions = ReturnType<typeof bagQuestions>;

/** Until the passenger says otherwise, a bag that was not late came on the day of the flight. */
export function dayReceived(
  { receivedOn, harms }: BagAnswers,
  flightDate: CalendarDay,
): CalendarDay | null {
  return receivedOn ?? (harms.includes('LATE') ? null : flightDate);
}

export function dayDue(answers: BagAnswers, flightDate: CalendarDay): CalendarDay {
  return (bagQuestions(answers).bagDueOn && answers.bagDueOn) || flightDate;
}

/** The day the passenger stood at the belt, with no bag or a damaged one. */
export function dayNoticed(answers: BagAnswers, flightDate: CalendarDay): CalendarDay {
  const day = bagQuestions(answers).bagDueOn ? answers.bagDueOn : answers.receivedOn;
  return day ?? flightDate;
}
