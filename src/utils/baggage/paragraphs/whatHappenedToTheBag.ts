import type { CalendarDay } from '../../calendar/days';
import { present } from '../../present';
import type { Writing } from '../../terms/pleading';
import type { BaggageMatter } from '../matters';

export type BagBrief = BaggageMatter & Writing;

/** Each harm is followed by the report of it, using only what the passenger told us. */
export function whatHappenedToTheBag(brief: BagBrief): string[] {
  const { facts, words } = brief;
  const { t } = words;
  const { harms, receivedOn, complainedOn, damageReportedOn } = facts;
  const reported = (day: CalendarDay, atAirport = false) =>
    t(`montreal.facts.${atAirport ? 'reportedAtAirport' : 'reported'}`, {
      date: words.longDay(day),
    });

  const wasLate = !receivedOn || harms.includes('LATE');
  const firstReport = complainedOn && reported(complainedOn, facts.complainedAtAirport);
  return present([
    arrival(brief),
    wasLate && firstReport,
    !receivedOn && facts.lossAdmitted && t('montreal.facts.lossAdmitted'),
    harms.includes('DAMAGED') && t('montreal.facts.DAMAGED'),
    harms.includes('ITEMS_MISSING') && t('montreal.facts.ITEMS_MISSING'),
    wasLate ? damageReportedOn && reported(damageReportedOn) : firstReport,
    facts.mobilityAid && t('montreal.facts.mobilityAid'),
  ]);
}

function arrival({ facts, words }: BagBrief): string {
  const { t } = words;
  const { receivedOn, dueOn = facts.flightDate } = facts;
  if (!receivedOn) return t('montreal.facts.missing', { date: words.longDay(dueOn) });

  const date = words.longDay(receivedOn);
  if (!facts.harms.includes('LATE')) return t('montreal.facts.received', { date });
  return receivedOn === dueOn
    ? t('montreal.facts.lateSameDay', { date })
    : t('montreal.facts.late', { due: words.longDay(dueOn), date });
}

export function bagReferences({ facts, words: { t } }: BagBrief): string[] {
  return present([
    facts.reportNumber && t('montreal.references.reportNumber', { reference: facts.reportNumber }),
    facts.bagTag && t('montreal.references.bagTag', { reference: facts.bagTag }),
  ]);
}
