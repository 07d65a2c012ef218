import { POINTS, type Point } from '../../law/points';
import { bindsUnder, type Regime } from '../../law/regime';
import { present } from '../../present';
import type { FlightClaim } from '../flightMatter';
import { wasMovedTooLittle, type Cancellation } from '../rules/facts';
import { ENOUGH_NOTICE_DAYS, RULE_SETS } from '../rules/ruleSets';
import { delayByNewTimetable } from '../rules/timetable';
import { doesNotHold, mayHold, type Assessment } from './assessment';
/** Taxiing can take this long, so a nearer call turns on the airline's own records. */
const LONGEST_TAXI_MINUTES = 15;

export function underThreeHours({ facts, verdict }: FlightClaim): Assessment {
  const { disruption, via } = facts;
  // A flight put back by under three hours is no cancellation, so here the figure does matter.
  if (disruption.type === 'CANCEL' && disruption.form === 'MOVED_LATER')
    return mayHold('HOW_FAR_MOVED');
  if (disruption.type !== 'DELAY') return doesNotHold('NOT_A_DELAY', 'THREE_HOURS_IS_FOR_DELAYS');

  const { fromMinutes, endsWhen } = RULE_SETS[verdict.ruleSet].delay;
  const byTheTimetable = delayByNewTimetable(disruption);
  if (disruption.retimed && byTheTimetable < fromMinutes) {
    const hadEnoughNotice = disruption.retimed.noticeDays >= ENOUGH_NOTICE_DAYS;
    return {
      holds: hadEnoughNotice ? 'PROBABLY' : 'MAYBE',
      answer: 'TIMETABLE',
      points: ['BOOKED_TIME_COUNTS'],
    };
  }

  if (disruption.madeOwnWay) return { holds: 'MAYBE', answer: 'OWN_ARRIVAL', points: [] };
  return {
    holds: byTheTimetable < fromMinutes + LONGEST_TAXI_MINUTES ? 'MAYBE' : 'NO',
    answer: disruption.divertedNearby ? 'TRANSFER' : endsWhen,
    points: present<Point>([
      endsWhen === 'DOORS_OPEN' && !disruption.divertedNearby && 'ARRIVAL_IS_DOORS_OPEN',
      disruption.divertedNearby && 'DIVERTED_NEARBY',
      via.length > 0 && 'LAST_STOP_COUNTS',
    ]),
  };
}

export function partOfTheDelay({ facts }: FlightClaim): Assessment {
  return facts.disruption.type === 'DELAY'
    ? mayHold('MIXED_CAUSES', 'ONLY_EXCUSED_TIME')
    : doesNotHold('NOT_A_DELAY', 'THREE_HOURS_IS_FOR_DELAYS');
}

/** How much of a delay could be excused with the fixed sum still owed. */
export function minutesToSpare({ facts: { disruption }, verdict }: FlightClaim): number {
  if (disruption.type !== 'DELAY') return 0;
  return Math.max(0, disruption.delayMinutes - RULE_SETS[verdict.ruleSet].delay.fromMinutes);
}

export function scheduleChange(claim: FlightClaim): Assessment {
  const { disruption } = claim.facts;
  if (disruption.type === 'CANCEL') return renamedCancellation(disruption, claim.verdict.regime);
  if (disruption.type !== 'DELAY' || !disruption.retimed)
    return mayHold('WHEN_WAS_IT_CHANGED', 'BOOKED_TIME_COUNTS');

  const { fromMinutes } = RULE_SETS[claim.verdict.ruleSet].delay;
  return delayByNewTimetable(disruption) < fromMinutes
    ? underThreeHours(claim)
    : doesNotHold('LATE_EITHER_WAY');
}

function renamedCancellation(cancellation: Cancellation, regime: Regime): Assessment {
  const { form, reroute } = cancellation;
  const answer = 'STILL_A_CANCELLATION';
  if (form === 'MOVED_LATER') return mayHold(answer);
  if (form)
    return { holds: bindsUnder(regime, POINTS[form]) ? 'NO' : 'MAYBE', answer, points: [form] };

  // What the passenger took for a replacement may be their own flight, put back a little.
  const mayBeTheSameFlight =
    reroute !== null &&
    reroute.departsEarlyMinutes <= 0 &&
    wasMovedTooLittle({ ...cancellation, form: 'MOVED_LATER' });
  return mayBeTheSameFlight ? mayHold(answer) : doesNotHold(answer);
}
