import type { Point } from '../../law/points';
import type { Strength } from '../../law/strength';
import { includesCare } from '../../terms/costs';
import { isMontrealGround, type Ground, type Reason } from '../../terms/grounds';
import type { Holds } from '../../terms/pleading';
import type { FlightClaim } from '../flightMatter';
import { causeMatters, CAUSES, pointsAgainst, pointsOnTheCause } from '../rules/causes';
import { rootCauseOf, type DeniedBoarding, type Disruption } from '../rules/facts';
import { denialPoint } from '../rules/points';
import { doesNotHold, mayHold, type Answer, type Assessment } from './assessment';
import { earlierStory } from './changedStory';
import { outsideEurope, paidAbroad, swissRulings, tooLate, wrongAirline } from './onTheCover';
import { partOfTheDelay, scheduleChange, underThreeHours } from './onTheTimes';
import { needsASecondExcuse } from './secondExcuse';
import { whatWasSeen } from './whatWasSeen';

const HOLDS_BY_RATING: Record<Strength, Holds> = {
  STRONG: 'NO',
  MODERATE: 'MAYBE',
  WEAK: 'PROBABLY',
};

/** Grounds on which boarding can be refused without any liability, if the airline proves them. */
const MAY_JUSTIFY_DENIAL: Ground[] = ['SECURITY', 'PASSENGER'];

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
    case 'PAID_ABROAD':
      return paidAbroad(claim);
    case 'SWISS_RULINGS':
      return swissRulings(claim);
    case 'INFANT':
      return { holds: 'MAYBE', answer: 'INFANT_FARE', points: [], against: 'vueling-infant' };
    case 'NO_RECEIPTS':
    case 'TOO_EXPENSIVE':
      return disputedCosts(claim, ground);
    case 'DID_NOT_TRAVEL':
      return didNotTravel(disruption);
    case 'NO_BOARDING_PASS':
      return disruption.type === 'DELAY' && disruption.travelled
        ? doesNotHold('BOOKING_IS_ENOUGH', 'NO_BOARDING_PASS')
        : doesNotHold('BOOKING_IS_ENOUGH');
  }

  if (ground === 'OTHER') return unlisted(claim);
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
    case 'PART_OF_DELAY':
      return partOfTheDelay(claim);
    case 'SCHEDULE_CHANGE':
      return scheduleChange(claim);
    case 'AIRCRAFT_DAMAGE':
      return mayHold('DAMAGE', 'GROUND_DAMAGE');
    case 'TOLD_AGENT':
      return disruption.type === 'CANCEL'
        ? doesNotHold('NOTICE_MUST_ARRIVE', 'NOTICE_TO_PASSENGER')
        : { holds: 'MAYBE', answer: 'BOOKED_TIME', points: ['BOOKED_TIME_COUNTS'] };
    case 'EXTRAORDINARY':
    case 'OPERATIONAL':
    case 'NONE':
    case 'UNCHANGED':
      return unexplained(claim, ground);
    default:
      return namedCause(claim, ground);
  }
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

  // We cannot trust a good excuse that replaces a bad one.
  const before = earlierStory(claim, ground);
  if (rating === 'WEAK' && before && CAUSES[before].rating === 'STRONG') {
    const onBoth = new Set([...points, ...CAUSES[before].points]);
    return { holds: 'MAYBE', answer: 'CAUSE', cause, points: [...onBoth] };
  }
  const isShaken = whatWasSeen(claim, cause).length > 0;
  const excusesOnlyPart = rating === 'WEAK' && needsASecondExcuse(claim);
  const holds = isShaken || excusesOnlyPart ? 'MAYBE' : HOLDS_BY_RATING[rating];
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

/** After a denied boarding, a reason that is not on our list may be the ground for the denial. */
function unlisted({ facts: { disruption }, isFixedSumOpen }: FlightClaim): Assessment {
  if (disruption.type !== 'DENIED' || disruption.volunteered || !isFixedSumOpen)
    return mayHold('UNLISTED');
  const points: Point[] = disruption.documentsWereValid ? ['DOCUMENTS'] : [];
  return mayHold('REASONABLE_GROUNDS', ...points);
}

function denial(denied: DeniedBoarding, ground: Ground): Assessment {
  if (MAY_JUSTIFY_DENIAL.includes(ground)) {
    return { holds: 'MAYBE', answer: 'REASONABLE_GROUNDS', points: [denialPoint(denied)] };
  }
  const isAboutTime = ground === 'UNDER_THREE_HOURS' || ground === 'TOLD_AGENT';
  return noCauseExcuses(ground, 'NO_DEFENCE', isAboutTime ? [] : [denialPoint(denied)]);
}

function noCauseExcuses(ground: Ground, answer: Answer, points: Point[]): Assessment {
  const givesNoReason = ground === 'NONE' || ground === 'UNCHANGED';
  return doesNotHold(givesNoReason ? 'NAME_THE_PROVISION' : answer, ...points);
}

function didNotTravel(disruption: Disruption): Assessment {
  if (disruption.type === 'CANCEL' || disruption.type === 'DENIED')
    return doesNotHold('NO_NEED_TO_TRAVEL');
  if (disruption.type === 'DOWNGRADE') return doesNotHold('WAS_ON_BOARD');
  if (disruption.travelled) return doesNotHold('WAS_ON_BOARD', 'NO_BOARDING_PASS');
  return disruption.madeOwnWay ? mayHold('CHECKED_IN') : doesNotHold('COSTS_STAND_ALONE');
}

function disputedCosts({ openCosts }: FlightClaim, ground: Ground): Assessment {
  if (openCosts.length === 0) return doesNotHold('NOT_AN_EXPENSE');
  const points: Point[] = includesCare(openCosts) ? ['CARE_WHATEVER_THE_CAUSE'] : [];
  return mayHold(ground === 'NO_RECEIPTS' ? 'OTHER_PROOF' : 'REASONABLE_COSTS', ...points);
}
