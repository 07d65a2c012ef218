import type { CalendarDay } from '../../calendar/days';
import { present, type Optional } from '../../present';
import type { Writing } from '../../terms/pleading';
import type { BaggageMatter } from '../matters';

export type BagBrief = BaggageMatter & Writing;

/** In the order it happened, using only what the passenger told us. */
export function whatHappenedToTheBag(brief: BagBrief): string[] {
  const { facts, words, context } = brief;
  const { t } = words;
  const { harms, damageReportedOn } = facts;
  const wasLate = harms.includes('LATE');
  return present([
    ...arrival(brief),
    harms.includes('DAMAGED') && t('montreal.facts.DAMAGED'),
    harms.includes('ITEMS_MISSING') && t('montreal.facts.ITEMS_MISSING'),
    !wasLate && firstReport(brief),
    damageReportedOn &&
      t('montreal.facts.reported', { date: words.longDay(damageReportedOn), context }),
    facts.mobilityAid && t('montreal.facts.mobilityAid'),
  ]);
}

function arrival(brief: BagBrief): Optional<string>[] {
  const { facts, words } = brief;
  const { receivedOn, complainedOn, dueOn = facts.flightDate } = facts;
  const dated = (sentence: 'missing' | 'received' | 'late' | 'deliveredLate', day: CalendarDay) =>
    words.t(`montreal.facts.${sentence}`, { date: words.longDay(day) });

  if (!receivedOn) {
    return [
      dated('missing', dueOn),
      firstReport(brief),
      facts.lossAdmitted && words.t('montreal.facts.lossAdmitted'),
    ];
  }
  if (!facts.harms.includes('LATE')) return [dated('received', receivedOn)];
  return complainedOn && complainedOn > receivedOn
    ? [dated('late', dueOn), dated('deliveredLate', receivedOn), firstReport(brief)]
    : [dated('late', dueOn), firstReport(brief), dated('deliveredLate', receivedOn)];
}

function firstReport({ facts, words, context }: BagBrief): Optional<string> {
  const sentence = facts.complainedAtAirport ? 'reportedAtAirport' : 'reported';
  return (
    facts.complainedOn &&
    words.t(`montreal.facts.${sentence}`, { date: words.longDay(facts.complainedOn), context })
  );
}

export function bagReferences({ facts, words: { t } }: BagBrief): string[] {
  return present([
    facts.reportNumber && t('montreal.references.reportNumber', { reference: facts.reportNumber }),
    facts.bagTag && t('montreal.references.bagTag', { reference: facts.bagTag }),
  ]);
}
