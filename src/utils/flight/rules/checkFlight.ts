import { earlierOf, type CalendarDay } from '../../calendar/days';
import { endsOf, type Ends } from '../../directory/route';
import { coversOf, whyNotCovered, type Cover } from './cover';
import type { FlightFacts } from './facts';
import { failedRule } from './failedRule';
import { findingsOf, overallRating } from './findings';
import { RULE_SETS } from './ruleSets';
import { bothSums, secondSumOf } from './secondSum';
import { bandAcrossTheEdge, bandOf, milesOwed, reductionOf } from './sums';
import { timeLimitsOf } from './timeLimits';
import { isCovered, type Basis, type Verdict } from './verdict';

/** What the airline owes for this journey as of `today`, under the law that serves it best. */
export function checkFlight(facts: FlightFacts, today: CalendarDay): Verdict {
  if (facts.flightDate < RULE_SETS.EU_2004.appliesFrom) {
    return { eligible: false, failed: 'BEFORE_REGULATION' };
  }
  const ends = endsOf(facts);
  const verdicts = coversOf(facts, ends).map(cover => checkUnder(cover, facts, ends, today));
  const paying = verdicts.filter(verdict => verdict.eligible);

  const best =
    paying.find(verdict => verdict.regime === facts.chosenLaw) ??
    paying.find(verdict => today <= verdict.deadline) ??
    paying[0];
  if (best) {
    const other = paying.find(verdict => verdict !== best);
    if (!other) return best;
    const { regime, total, miles } = other;
    return { ...best, otherLaw: { regime, total, miles: miles?.total } };
  }

  const covered = verdicts.filter(isCovered);
  const inTimeForCosts = covered.find(verdict => today <= verdict.courtDeadline);
  const chosen = covered.find(verdict => verdict.regime === facts.chosenLaw);
  return chosen ?? inTimeForCosts ?? covered[0] ?? verdicts[0] ?? whyNotCovered(ends);
}

function checkUnder(cover: Cover, facts: FlightFacts, ends: Ends, today: CalendarDay): Verdict {
  const { rules, ...respondent } = cover;
  const { disruption } = facts;

  const limits = timeLimitsOf(facts, ends, cover, today);
  if (limits.stillOpenIn.length === 0) return { eligible: false, failed: 'TIME_LIMIT' };

  const measured =
    disruption.type === 'DOWNGRADE' && disruption.leg ? endsOf(disruption.leg) : ends;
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
  if (limits.askBy && today > limits.askBy) {
    return { ...basis, eligible: false, failed: 'ASKED_TOO_LATE', article: rules.request?.article };
  }

  const { perPassenger, total } = bothSums(facts, band, rules);
  const otherBand = bandAcrossTheEdge(disruption, measured, rules);
  const deadline = earlierOf(limits.askBy ?? limits.courtDeadline, limits.courtDeadline);
  const reasons = findingsOf(facts, ends, cover, { band, today, deadline });
  return {
    ...basis,
    eligible: true,
    perPassenger,
    total,
    secondSum: secondSumOf(facts, band, rules),
    miles: milesOwed(facts, band),
    reduction: reductionOf(disruption, band, rules),
    strength: overallRating(reasons),
    reasons,
    deadline,
    askBy: limits.askBy,
    notifyAirlineBy: limits.notifyAirlineBy,
    stillOpenIn: limits.stillOpenIn,
    acrossBandEdge:
      otherBand && perPassenger.minorUnits > 0
        ? bothSums(facts, otherBand, rules).perPassenger
        : null,
    otherLaw: null,
  };
}
