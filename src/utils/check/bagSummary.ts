import { ticketKindMatters, ticketKindOf } from '../baggage/questions/ticketKind';
import { lastAirline, wasDamaged, type BaggageFacts } from '../baggage/rules/facts';
import type { CalendarDay } from '../calendar/days';
import { Words } from '../i18n/words';
import { present } from '../present';
import { tripSummary, type Answered } from './summary';

/** The answers that a bag's result rests on, in the wizard's order. */
export function bagSummaryOf(facts: BaggageFacts, flightNumber: string, words: Words): Answered[] {
  const { t } = words;
  const { harms, receivedOn, complainedOn, damageReportedOn, dueOn = facts.flightDate } = facts;
  const wasLate = harms.includes('LATE');
  const reported = (day: CalendarDay | null) => (day ? words.day(day) : t('bag.ask.report.NONE'));

  const aboutTheHarm = present([
    { label: t('bagCheck.harmTitle'), answer: whatHappened(facts, words) },
    wasLate && { label: t('bag.ask.bagDueOn.label'), answer: words.day(dueOn) },
    receivedOn !== null && { label: t('bag.ask.receivedOn'), answer: words.day(receivedOn) },
    ticketKindMatters(facts, lastAirline(facts)) && {
      label: t('bag.ask.ticketKind.label'),
      answer: t(`bag.ask.ticketKind.${ticketKindOf(facts)}`),
    },
  ]);
  const aboutTheReport = present([
    wasLate && { label: t('bag.ask.report.ofDelay'), answer: reported(complainedOn) },
    wasDamaged(facts) && {
      label: t('bag.ask.report.ofDamage'),
      answer: reported(wasLate ? (damageReportedOn ?? null) : complainedOn),
    },
    { label: t('check.summary.passengers'), answer: String(facts.passengers) },
  ]);
  return [
    ...tripSummary(facts, flightNumber, words),
    ...aboutTheHarm.map((one): Answered => ({ ...one, step: 'details' })),
    ...aboutTheReport.map((one): Answered => ({ ...one, step: 'reason' })),
  ];
}

function whatHappened({ harms, receivedOn, lossAdmitted }: BaggageFacts, { t }: Words): string {
  if (receivedOn) return harms.map(harm => t(`bag.ask.harms.${harm}`)).join(' · ');
  return t(lossAdmitted ? 'bag.ask.lossAdmitted' : 'bag.state.MISSING');
}
