import type { Point } from '../../law/points';
import type { Strength } from '../../law/strength';
import { present } from '../../present';
import { includesCare } from '../../terms/costs';
import { isMontrealGround, type Ground, type Reason } from '../../terms/grounds';
import type { Holds } from '../../terms/pleading';
import type { FlightClaim } from '../flightMatter';
import { causeMatters, CAUSES, pointsAgainst, pointsOnTheCause } from '../rules/causes';
import { rootCauseOf, type DeniedBoarding } from '../rules/facts';
import { connectionPoints, denialPoint } from '../rules/points';
import { ENOUGH_NOTICE_DAYS, RULE_SETS } from '../rules/ruleSets';
import { delayByNewTimetable } from '../rules/timetable';
import type { Finding } from '../rules/verdict';
import { earlierStory } from './changedStory';

/** Taxiing can take this long, so a nearer call turns on the airline's own records. */
const CLOSE_CALL_MINUTES = 15;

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
  | 'NAME_THE_PROVISION'
  | 'REASONABLE_GROUNDS'
  | 'DOORS_OPEN'
  | 'PARKED'
  | 'TRANSFER'
  | 'OWN_ARRIVAL'
  | 'TIMETABLE'
  | 'NOT_A_DELAY'
  | 'NOTICE_MUST_ARRIVE'
  | 'BOOKED_TIME'
  | 'PARTNER'
  | 'ONE_TICKET'
  | 'OPERATOR'
  | 'WHOLE_JOURNEY'
  | 'IN_TIME'
  | 'ASKED_IN_TIME'
  | 'TOLD_LATE'
  | 'OUT_OF_TIME'
  | 'BOOKING_IS_ENOUGH';

export type Assessment = { holds: Holds; points: Point[] } & (
  { answer: Answer } | { answer: 'CAUSE'; cause: Reason }
);

/** Grounds on which boarding can be refused without any liability, if the airline proves them. */
const MAY_JUSTIFY_DENIAL: Ground[] = ['SECURITY', 'PASSENGER', 'OTHER'];

export function assessRefusal(claim: FlightClaim, ground: Ground): Assessment {
  const { disruption } = claim.facts;
  if (isMontrealGround(ground)) return { holds: 'NO', answer: 'UNEXPLAINED', points: [] };

  // These objections can be raised against any claim.
  switch (ground) {
    case 'OTHER_AIRLINE':
      return wrongAirline(claim);
    case 'OUTSIDE_EUROPE':
      return outsideEurope(claim);
    case 'TOO_LATE':
      return tooLate(claim);
    case 'NO_BOARDING_PASS':
      return disruption.type === 'DELAY' && disruption.travelled
        ? doesNotHold('BOOKING_IS_ENOUGH', 'NO_BOARDING_PASS')
        : doesNotHold('BOOKING_IS_ENOUGH');
  }

  if (disruption.type === 'DENIED' && !disruption.volunteered) return denial(disruption, ground);
  if (!claim.isFixedSumOpen) {
    const points: Point[] = includesCare(claim.openCosts) ? ['CARE_WHATEVER_THE_CAUSE'] : [];
    return noCauseExcuses(ground, 'COSTS_STAND_ALONE', points);
  }
  if (!causeMatters(disruption.type)) return noCauseExcuses(ground, 'NO_DEFENCE', []);

  // What is left is the fixed sum for a delay or a cancellation, where the cause counts.
  switch (ground) {
    case 'UNDER_THREE_HOURS':
      return underThreeHours(claim);
    case 'TOLD_AGENT':
      return disruption.type === 'CANCEL'
        ? doesNotHold('NOTICE_MUST_ARRIVE', 'NOTICE_TO_PASSENGER')
        : { holds: 'MAYBE', answer: 'BOOKED_TIME', points: ['BOOKED_TIME_COUNTS'] };
    case 'EXTRAORDINARY':
    case 'OPERATIONAL':
    case 'NONE':
      return unexplained(claim, ground);
    default:
      return namedCause(claim, ground);
  }
}

function doesNotHold(answer: Answer, ...points: Point[]): Assessment {
  return { holds: 'NO', answer, points };
}

function isDoubtful({ verdict }: FlightClaim, ...codes: Finding['code'][]): boolean {
  const findings = verdict.eligible ? verdict.reasons : [];
  return findings.some(({ code, rating }) => codes.includes(code) && rating !== 'STRONG');
}

function namedCause(claim: FlightClaim, ground: Reason): Assessment {
  const {
    facts,
    verdict: { regime },
  } = claim;
  const repeatsKnockOn = ground === 'KNOCK_ON' && facts.reason === 'KNOCK_ON';
  const cause = repeatsKnockOn ? rootCauseOf(facts) : ground;
  const { rating } = CAUSES[cause];
  const points = repeatsKnockOn ? pointsOnTheCause(facts, regime) : pointsAgainst(cause, regime);

  // We cannot trust a good excuse that replaces a bad one, nor judge an unlisted reason.
  const before = earlierStory(claim, ground);
  if (rating === 'WEAK' && before && CAUSES[before].rating === 'STRONG') {
    const onBoth = new Set([...points, ...CAUSES[before].points]);
    return { holds: 'MAYBE', answer: 'CAUSE', cause, points: [...onBoth] };
  }
  const holds = ground === 'OTHER' ? 'MAYBE' : HOLDS_BY_RATING[rating];
  return { holds, answer: 'CAUSE', cause, points };
}

/** With no cause in the refusal, the one given on the day is the one to answer. */
function unexplained({ facts, verdict }: FlightClaim, ground: Ground): Assessment {
  const { rating } = CAUSES[rootCauseOf(facts)];
  const hadAnExcuse = ground !== 'OPERATIONAL' && rating !== 'STRONG';
  return {
    holds: hadAnExcuse ? 'MAYBE' : 'NO',
    answer: 'UNEXPLAINED',
    points: pointsOnTheCause(facts, verdict.regime),
  };
}

function denial(denied: DeniedBoarding, ground: Ground): Assessment {
  if (MAY_JUSTIFY_DENIAL.includes(ground)) {
    return { holds: 'MAYBE', answer: 'REASONABLE_GROUNDS', points: [denialPoint(denied)] };
  }
  const isAboutTime = ground === 'UNDER_THREE_HOURS' || ground === 'TOLD_AGENT';
  return noCauseExcuses(ground, 'NO_DEFENCE', isAboutTime ? [] : [denialPoint(denied)]);
}

/** A reason that we have not seen may not be a cause at all, so it cannot be waved away. */
function noCauseExcuses(ground: Ground, answer: Answer, points: Point[]): Assessment {
  if (ground === 'OTHER') return { holds: 'MAYBE', answer: 'NAME_THE_PROVISION', points };
  return doesNotHold(ground === 'NONE' ? 'NAME_THE_PROVISION' : answer, ...points);
}

function underThreeHours({ facts, verdict }: FlightClaim): Assessment {
  const { disruption, via } = facts;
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
    holds: byTheTimetable < fromMinutes + CLOSE_CALL_MINUTES ? 'MAYBE' : 'NO',
    answer: disruption.divertedNearby ? 'TRANSFER' : endsWhen,
    points: present<Point>([
      endsWhen === 'DOORS_OPEN' && !disruption.divertedNearby && 'ARRIVAL_IS_DOORS_OPEN',
      disruption.divertedNearby && 'DIVERTED_NEARBY',
      via.length > 0 && 'LAST_STOP_COUNTS',
    ]),
  };
}

function wrongAirline(claim: FlightClaim): Assessment {
  if (!claim.verdict.answersForPartner) return doesNotHold('OPERATOR', 'HIRED_AIRCRAFT');
  if (claim.facts.codeShare === false)
    return { holds: 'MAYBE', answer: 'ONE_TICKET', points: ['ONE_TICKET'] };
  return {
    holds: isDoubtful(claim, 'ANSWERS_FOR_PARTNER') ? 'MAYBE' : 'NO',
    answer: 'PARTNER',
    points: connectionPoints(claim.facts, claim.verdict),
  };
}

function outsideEurope(claim: FlightClaim): Assessment {
  return {
    holds: isDoubtful(claim, 'UK_COVER_DOUBTFUL', 'SAINT_BARTHELEMY', 'SWISS_DELAY')
      ? 'MAYBE'
      : 'NO',
    answer: 'WHOLE_JOURNEY',
    points: connectionPoints(claim.facts, claim.verdict),
  };
}

function tooLate(claim: FlightClaim): Assessment {
  const { verdict, today, askedOn = today } = claim;
  const points: Point[] = ['NATIONAL_TIME_LIMIT'];

  const askBy = verdict.eligible && claim.isFixedSumOpen ? verdict.askBy : null;
  if ((askBy && askedOn > askBy) || today > verdict.courtDeadline) {
    return { holds: 'PROBABLY', answer: 'OUT_OF_TIME', points };
  }
  if (verdict.eligible && verdict.notifyAirlineBy && askedOn > verdict.notifyAirlineBy) {
    return { holds: 'MAYBE', answer: 'TOLD_LATE', points };
  }
  const hadToAskSooner = askBy && askBy < verdict.courtDeadline;
  return doesNotHold(hadToAskSooner ? 'ASKED_IN_TIME' : 'IN_TIME', ...points);
}
