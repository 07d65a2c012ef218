import type { Strength } from '../../law/strength';
import type { Delay, FlightFacts } from './facts';
import { arrivingLater } from './otherTimes';
import type { Band, RuleSet } from './ruleSets';
import { sumIfDue } from './sums';
import type { Finding } from './verdict';

/** The notice in Corendon, where the delay still ran from the time first booked. */
const NOTICE_RULED_ON_DAYS = 1;

/** Null unless counting from the changed timetable would leave the passenger with less. */
export function timetableFinding(facts: FlightFacts, band: Band, rules: RuleSet): Finding | null {
  const { disruption } = facts;
  if (disruption.type !== 'DELAY' || !disruption.retimed) return null;

  const { laterByMinutes, noticeDays } = disruption.retimed;
  const byTheNewTime = sumIfDue(arrivingLater(facts, -laterByMinutes), band, rules);
  if (byTheNewTime?.minorUnits === sumIfDue(facts, band, rules)?.minorUnits) return null;

  let rating: Strength = 'MODERATE';
  if (rules.regime === 'EU' && noticeDays <= NOTICE_RULED_ON_DAYS) rating = 'STRONG';
  if (!byTheNewTime && noticeDays >= rules.notice.enoughDays) rating = 'WEAK';
  return { code: 'TIMETABLE_CHANGED', rating, ruling: 'corendon-2025' };
}

export function delayByNewTimetable({ delayMinutes, retimed }: Delay): number {
  return Math.max(delayMinutes - (retimed?.laterByMinutes ?? 0), 0);
}
