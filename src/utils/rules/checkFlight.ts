import type { CalendarDay } from '../calendar/days';
import { times } from '../money/money';
import { coversOf, whyNotCovered, type Cover } from './cover';
import { failedRule } from './entitlement';
import type { FlightFacts } from './facts';
import { findingsOf, lowestRating } from './findings';
import { journeyOf, type Journey } from './journey';
import { bandOf, reductionOf, sumAcrossBandEdge, sumPerPassenger } from './sums';
import { timeLimitsOf } from './timeLimits';
import { isCovered, type Basis, type Verdict } from './verdict';

/** What the airline owes for this journey as of `today`, under the law that serves it best. */
export function checkFlight(facts: FlightFacts, today: CalendarDay): Verdict {
  const journey = journeyOf(facts);
  const verdicts = coversOf(facts, journey).map(cover => checkUnder(cover, facts, journey, today));
  const paying = verdicts.filter(verdict => verdict.eligible);

  const best =
    paying.find(verdict => verdict.regime === facts.chosenLaw) ??
    paying.find(verdict => today <= verdict.deadline) ??
    paying[0];
  if (best) {
    const other = paying.find(verdict => verdict !== best);
    return { ...best, otherLaw: other ? { regime: other.regime, total: other.total } : null };
  }

  const covered = verdicts.filter(isCovered);
  const inTimeForCosts = covered.find(verdict => today <= verdict.courtDeadline);
  return inTimeForCosts ?? covered[0] ?? verdicts[0] ?? whyNotCovered(journey);
}

function checkUnder(
  cover: Cover,
  facts: FlightFacts,
  journey: Journey,
  today: CalendarDay,
): Verdict {
  const { rules, ...respondent } = cover;
  const { disruption } = facts;

  const limits = timeLimitsOf(facts, journey, cover, today);
  if (limits.stillOpenIn.length === 0) return { eligible: false, failed: 'TIME_LIMIT' };

  const measured =
    disruption.type === 'DOWNGRADE' && disruption.leg ? journeyOf(disruption.leg) : journey;
  const band = bandOf(disruption, measured, rules);
  const basis: Basis = {
    ...respondent,
    regime: rules.regime,
    ruleSet: rules.id,
    distanceKm: measured.distanceKm,
    band,
    regulatorId: limits.regulatorId,
    courtDeadline: limits.courtDeadline,
  };

  const failure = failedRule(facts, rules);
  if (failure) return { ...basis, ...failure, eligible: false };
  if (limits.requestDeadline && today > limits.requestDeadline) {
    return { ...basis, eligible: false, failed: 'ASKED_TOO_LATE', article: rules.request?.article };
  }

  const perPassenger = sumPerPassenger(disruption, band, rules);
  const deadline = limits.requestDeadline ?? limits.courtDeadline;
  const reasons = findingsOf(facts, journey, cover, { today, deadline });
  return {
    ...basis,
    eligible: true,
    perPassenger,
    total: times(perPassenger, facts.passengers),
    reduction: reductionOf(disruption, band, rules),
    strength: lowestRating(reasons),
    reasons,
    deadline,
    notifyAirlineBy: limits.notifyAirlineBy,
    stillOpenIn: limits.stillOpenIn,
    acrossBandEdge: sumAcrossBandEdge(disruption, measured, rules),
    otherLaw: null,
  };
}
