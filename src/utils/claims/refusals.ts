import type { CalendarDay } from '../calendar/days';
import { present } from '../present';
import { causeMatters, CAUSES } from '../law/causes';
import type { Point } from '../law/points';
import { REASONS, rootCauseOf, type Reason } from '../rules/facts';
import { RULE_SETS } from '../rules/ruleSets';
import type { Finding, Strength } from '../rules/verdict';
import { isCompensationOpen } from './balances';
import type { Claim } from './claim';
import type { Ground } from './events';
import { demandSentOn, eventsOf, repliesOf } from './history';

/** Taxiing can take this long, so a nearer call turns on the airline's own records. */
const CLOSE_CALL_MINUTES = 15;

/** Whether the airline is right. */
export type Holds = 'NO' | 'MAYBE' | 'PROBABLY';

const HOLDS_BY_RATING: Record<Strength, Holds> = {
  STRONG: 'NO',
  MODERATE: 'MAYBE',
  WEAK: 'PROBABLY',
};

/** Each has a line of advice and a paragraph for the rebuttal, under `refusal.answers`. */
type Answer =
  | 'UNEXPLAINED'
  | 'COSTS_STAND_ALONE'
  | 'NO_DEFENCE'
  | 'REASONABLE_GROUNDS'
  | 'DOORS_OPEN'
  | 'PARKED'
  | 'NOT_A_DELAY'
  | 'NOTICE_MUST_ARRIVE'
  | 'BOOKED_TIME'
  | 'PARTNER'
  | 'OPERATOR'
  | 'WHOLE_JOURNEY'
  | 'IN_TIME'
  | 'TOLD_LATE'
  | 'OUT_OF_TIME'
  | 'BOOKING_IS_ENOUGH';

export type Assessment = { holds: Holds; points: Point[] } & (
  { answer: Answer } | { answer: 'CAUSE'; cause: Reason }
);

export function assessRefusal(claim: Claim, ground: Ground, today: CalendarDay): Assessment {
  const { type } = claim.facts.disruption;
  switch (ground) {
    case 'OTHER_AIRLINE':
      return wrongAirline(claim);
    case 'OUTSIDE_EUROPE':
      return outsideEurope(claim);
    case 'TOO_LATE':
      return tooLate(claim, today);
    case 'NO_BOARDING_PASS':
      return type === 'DELAY'
        ? fails('BOOKING_IS_ENOUGH', 'NO_BOARDING_PASS')
        : fails('BOOKING_IS_ENOUGH');
  }

  // The remaining grounds can only ever defeat the fixed sum.
  if (!isCompensationOpen(claim)) return fails('COSTS_STAND_ALONE', 'CARE_WHATEVER_THE_CAUSE');
  if (!causeMatters(type)) return noDefence(claim, ground);
  switch (ground) {
    case 'UNDER_THREE_HOURS':
      return underThreeHours(claim);
    case 'TOLD_AGENT':
      return type === 'CANCEL'
        ? fails('NOTICE_MUST_ARRIVE', 'NOTICE_TO_PASSENGER')
        : { holds: 'MAYBE', answer: 'BOOKED_TIME', points: ['BOOKED_TIME_COUNTS'] };
    case 'EXTRAORDINARY':
    case 'OPERATIONAL':
    case 'NONE':
      return unexplained(claim, ground);
    default:
      return namedCause(claim, ground);
  }
}

/** A different cause that the airline gave before this refusal: on the day, or in an earlier one. */
export function earlierStory(claim: Claim, ground: Ground): Reason | undefined {
  if (!isSpecificCause(ground)) return undefined;
  const stories = [rootCauseOf(claim.facts), ...eventsOf(claim, 'REFUSED').map(e => e.what.ground)];
  return stories.filter(isSpecificCause).find(story => !isSameStory(story, ground));
}

/** A knock-on names no cause of its own, so it contradicts none. */
function isSpecificCause(ground: Ground): ground is Reason {
  const isReason = REASONS.some(reason => reason === ground);
  return isReason && ground !== 'NONE' && ground !== 'OTHER' && ground !== 'KNOCK_ON';
}

/** Pairs that are often two descriptions of one event. */
const COMPATIBLE_CAUSES: Reason[][] = [
  ['ATC', 'WEATHER'],
  ['ATC', 'STRIKE_EXTERNAL'],
  ['LIGHTNING', 'WEATHER'],
];

function isSameStory(one: Reason, other: Reason): boolean {
  return (
    one === other || COMPATIBLE_CAUSES.some(pair => pair.includes(one) && pair.includes(other))
  );
}

function fails(answer: Answer, ...points: Point[]): Assessment {
  return { holds: 'NO', answer, points };
}

function isDoubtful({ verdict }: Claim, ...codes: Finding['code'][]): boolean {
  const findings = verdict.eligible ? verdict.reasons : [];
  return findings.some(({ code, rating }) => codes.includes(code) && rating !== 'STRONG');
}

function namedCause(claim: Claim, ground: Reason): Assessment {
  const { facts } = claim;
  const repeatsKnockOn = ground === 'KNOCK_ON' && facts.reason === 'KNOCK_ON';
  const cause = repeatsKnockOn ? rootCauseOf(facts) : ground;
  const { rating, points } = CAUSES[cause];

  // We cannot judge an unlisted reason, nor trust a good excuse that replaces a bad one.
  const before = earlierStory(claim, ground);
  const cameLate = rating === 'WEAK' && before && CAUSES[before].rating === 'STRONG';
  const holds = ground === 'OTHER' || cameLate ? 'MAYBE' : HOLDS_BY_RATING[rating];
  return { holds, answer: 'CAUSE', cause, points };
}

function unexplained({ facts }: Claim, ground: Ground): Assessment {
  const hadAnExcuse = ground !== 'OPERATIONAL' && CAUSES[rootCauseOf(facts)].rating !== 'STRONG';
  return { ...fails('UNEXPLAINED', ...CAUSES.NONE.points), holds: hadAnExcuse ? 'MAYBE' : 'NO' };
}

function noDefence({ facts }: Claim, ground: Ground): Assessment {
  if (facts.disruption.type !== 'DENIED') return fails('NO_DEFENCE');
  return ground === 'SECURITY' || ground === 'PASSENGER' || ground === 'OTHER'
    ? { holds: 'MAYBE', answer: 'REASONABLE_GROUNDS', points: ['NO_EXCUSE_FOR_DENIAL'] }
    : fails('NO_DEFENCE', 'NO_EXCUSE_FOR_DENIAL');
}

function underThreeHours({ facts, verdict }: Claim): Assessment {
  const { disruption, via } = facts;
  if (disruption.type !== 'DELAY') return fails('NOT_A_DELAY', 'THREE_HOURS_IS_FOR_DELAYS');

  const { fromMinutes, endsWhen } = RULE_SETS[verdict.ruleSet].delay;
  return {
    holds: disruption.delayMinutes < fromMinutes + CLOSE_CALL_MINUTES ? 'MAYBE' : 'NO',
    answer: endsWhen,
    points: present<Point>([
      endsWhen === 'DOORS_OPEN' && !disruption.divertedNearby && 'ARRIVAL_IS_DOORS_OPEN',
      disruption.divertedNearby && 'DIVERTED_NEARBY',
      via.length > 0 && 'LAST_STOP_COUNTS',
    ]),
  };
}

function wrongAirline(claim: Claim): Assessment {
  const { answersForPartner, coveredBy } = claim.verdict;
  if (!answersForPartner) return fails('OPERATOR', 'HIRED_AIRCRAFT');
  return {
    holds: isDoubtful(claim, 'ANSWERS_FOR_PARTNER') ? 'MAYBE' : 'NO',
    answer: 'PARTNER',
    points: [coveredBy === 'DEPARTURE' ? 'PARTNER_OUTBOUND' : 'PARTNER_INBOUND'],
  };
}

function outsideEurope(claim: Claim): Assessment {
  const connectsAbroad = claim.verdict.coveredBy === 'DEPARTURE' && claim.facts.via.length > 0;
  return {
    holds: isDoubtful(claim, 'UK_COVER_DOUBTFUL', 'SAINT_BARTHELEMY', 'SWISS_DELAY')
      ? 'MAYBE'
      : 'NO',
    answer: 'WHOLE_JOURNEY',
    points: connectsAbroad ? ['WHOLE_BOOKING_COVERED'] : [],
  };
}

function tooLate(claim: Claim, today: CalendarDay): Assessment {
  const { verdict } = claim;
  const askedOn = demandSentOn(claim) ?? repliesOf(claim)[0]?.on ?? today;
  const points: Point[] = ['NATIONAL_TIME_LIMIT'];

  const askedTooLate = verdict.eligible && !claim.costsOnly && askedOn > verdict.deadline;
  if (askedTooLate || today > verdict.courtDeadline) {
    return { holds: 'PROBABLY', answer: 'OUT_OF_TIME', points };
  }
  if (verdict.eligible && verdict.notifyAirlineBy && askedOn > verdict.notifyAirlineBy) {
    return { holds: 'MAYBE', answer: 'TOLD_LATE', points };
  }
  return { holds: 'NO', answer: 'IN_TIME', points };
}
