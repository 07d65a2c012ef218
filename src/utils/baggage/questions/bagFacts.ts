import type { CalendarDay } from '../../calendar/days';
import type { Trip } from '../../flight/rules/facts';
import { answered } from '../../forms/reading';
import { oneLine } from '../../forms/text';
import { HARMS, type BaggageFacts } from '../rules/facts';
import { bagQuestions, dayDue, dayNoticed, dayReceived, type BagAnswers } from './bagAnswers';
import { returnOf, ticketKindOf } from './ticketKind';

/** The answers must have passed their rules. */
export function bagFactsFrom(answers: BagAnswers, trip: Trip, passengers: number): BaggageFacts {
  const { from, via, to, airline, legAirlines, flightDate } = trip;
  const asks = bagQuestions(answers);
  const damageReportedOn = asks.damageReportedOn ? answers.damageReportedOn : null;
  return {
    from,
    via,
    to,
    airline,
    legAirlines,
    flightDate,
    passengers,
    ...returnOf(answers.ticketKind),
    harms: asks.harms ? HARMS.filter(harm => answers.harms.includes(harm)) : ['LATE'],
    dueOn: dayDue(answers, flightDate),
    receivedOn: asks.receivedOn ? answered(dayReceived(answers, flightDate)) : null,
    lossAdmitted: asks.lossAdmitted && answers.lossAdmitted,
    complainedOn: dayReported(answers, flightDate),
    complainedAtAirport: answers.report === 'AIRPORT',
    damageReportedOn: asks.damageReported ? damageReportedOn : undefined,
    mobilityAid: answers.mobilityAid,
    reportNumber: oneLine(answers.reportNumber).toUpperCase(),
    bagTag: oneLine(answers.bagTag).toUpperCase(),
  };
}

function dayReported(answers: BagAnswers, flightDate: CalendarDay): CalendarDay | null {
  switch (answered(answers.report)) {
    case 'AIRPORT':
      return dayNoticed(answers, flightDate);
    case 'LATER':
      return answers.reportedOn;
    case 'NONE':
      return null;
  }
}

export function bagAnswersFrom(facts: BaggageFacts): BagAnswers {
  const { harms, receivedOn, lossAdmitted, damageReportedOn } = facts;
  const report = reportOf(facts);
  return {
    hasBag: receivedOn !== null,
    harms,
    bagDueOn: facts.dueOn === facts.flightDate ? null : (facts.dueOn ?? null),
    receivedOn,
    lossAdmitted,
    mobilityAid: facts.mobilityAid ?? false,
    ticketKind: ticketKindOf(facts),
    report,
    reportedOn: report === 'LATER' ? facts.complainedOn : null,
    damageReported: damageReportedOn === undefined ? null : damageReportedOn !== null,
    damageReportedOn: damageReportedOn ?? null,
    reportNumber: facts.reportNumber ?? '',
    bagTag: facts.bagTag ?? '',
  };
}

function reportOf(facts: BaggageFacts): BagAnswers['report'] {
  if (!facts.complainedOn) return 'NONE';
  return facts.complainedAtAirport ? 'AIRPORT' : 'LATER';
}
