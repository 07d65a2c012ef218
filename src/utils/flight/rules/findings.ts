import { daysBetween, type CalendarDay } from '../../calendar/days';
import { contactFor } from '../../directory/airlineContact';
import type { Ends } from '../../directory/route';
import { regionOf, SAINT_BARTHELEMY } from '../../directory/territories';
import { POINTS } from '../../law/points';
import { bindsUnder } from '../../law/regime';
import { STRENGTHS, type Strength } from '../../law/strength';
import { causeAuthority, causeMatters, CAUSES } from './causes';
import type { Cover } from './cover';
import {
  isAlsoADelay,
  rootCauseOf,
  type Cancellation,
  type Disruption,
  type FlightFacts,
} from './facts';
import { delayAuthority, replacementWasClose } from './failedRule';
import { classingPoint } from './points';
import { declinedOtherAirports, isReplaceable } from './replacement';
import { DEADLINE_IS_NEAR_DAYS, type Band, type RuleSet } from './ruleSets';
import { secondSumFinding, withDecidingReason } from './secondSum';
import { timesCutTheSum } from './sums';
import { timetableFinding } from './timetable';
import type { Finding } from './verdict';

/** Everything that speaks for or against a claim that is owed on its face. */
export function findingsOf(
  facts: FlightFacts,
  ends: Ends,
  cover: Cover,
  { band, today, deadline }: { band: Band; today: CalendarDay; deadline: CalendarDay },
): Finding[] {
  return [
    entitlementFinding(facts.disruption, cover.rules),
    ownWayFinding(facts.disruption),
    otherAirportsFinding(facts.disruption, band, cover.rules),
    timetableFinding(facts, band, cover.rules),
    lateRulingFinding(facts.disruption, cover.rules),
    causeFinding(withDecidingReason(facts, cover.rules), cover.rules),
    secondSumFinding(facts, band, cover.rules),
    partnerFinding(facts, cover),
    doubtFinding(facts, ends, cover),
    deadlineFinding(daysBetween(today, deadline)),
    contactFinding(cover),
  ].filter(finding => finding !== null);
}

/** The lowest rating wins, but an excuse for one of two sums leaves the other standing. */
export function overallRating(findings: Finding[]): Strength {
  const hasASumWithoutExcuse = findings.filter(ratesACause).some(({ rating }) => rating !== 'WEAK');
  const ratings = findings.map(finding =>
    hasASumWithoutExcuse && ratesACause(finding) && finding.rating === 'WEAK'
      ? 'MODERATE'
      : finding.rating,
  );
  return STRENGTHS.find(rating => ratings.includes(rating)) ?? 'STRONG';
}

function ratesACause({ code }: Finding): boolean {
  return code === 'CAUSE' || code === 'CAUSE_IRRELEVANT' || code === 'SECOND_SUM';
}

function entitlementFinding(disruption: Disruption, rules: RuleSet): Finding {
  const rating = 'STRONG';
  switch (disruption.type) {
    case 'DELAY':
      return { code: 'LONG_DELAY', rating, ...delayAuthority(rules) };
    case 'CANCEL':
      if (disruption.form === 'MOVED_LATER') return putBackFinding(disruption, rules);
      return { code: 'SHORT_NOTICE', rating, article: rules.cancellation.article };
    case 'DENIED':
      return disruption.volunteered
        ? { code: 'VOLUNTEER_KEPT_RIGHT', rating, article: rules.volunteers.article }
        : { code: 'DENIED_AGAINST_WILL', rating, article: rules.deniedBoarding.article };
    case 'DOWNGRADE':
      return { code: 'DOWNGRADED', rating, article: rules.downgrade.article };
  }
}

/** No ruling says whether such a move is a delay or a cancellation. It is safe where both pay. */
function putBackFinding(cancellation: Cancellation, rules: RuleSet): Finding {
  const bothPay = isAlsoADelay(cancellation) && !replacementWasClose(cancellation, rules);
  return {
    code: 'PUT_BACK',
    rating: bothPay ? 'STRONG' : 'MODERATE',
    article: rules.cancellation.article,
  };
}

/** The courts have refused only those who never checked in, or arrived under three hours late. */
function ownWayFinding(disruption: Disruption): Finding | null {
  if (disruption.type !== 'DELAY' || !disruption.madeOwnWay) return null;
  return { code: 'OWN_WAY', rating: 'MODERATE', ruling: 'laudamotion-self-rebook' };
}

/** The airline may offer another airport if it pays the transfer, so it can argue that the offer counts. */
function otherAirportsFinding(disruption: Disruption, band: Band, rules: RuleSet): Finding | null {
  if (!isReplaceable(disruption) || !declinedOtherAirports(disruption)) return null;
  return timesCutTheSum(disruption, band, rules)
    ? { code: 'OTHER_AIRPORTS', rating: 'MODERATE' }
    : null;
}

/** A UK court may take an EU ruling from 2021 on into account, but need not follow it. */
function lateRulingFinding(disruption: Disruption, { regime }: RuleSet): Finding | null {
  const point = classingPoint(disruption);
  if (!point || bindsUnder(regime, POINTS[point])) return null;
  return { code: 'RULING_DOES_NOT_BIND', rating: 'MODERATE', ruling: POINTS[point][0] };
}

function causeFinding(facts: FlightFacts, rules: RuleSet): Finding {
  if (!causeMatters(facts.disruption.type)) return { code: 'CAUSE_IRRELEVANT', rating: 'STRONG' };
  const cause = rootCauseOf(facts);
  const authority = causeAuthority(cause, facts.disruption, rules);
  return { code: 'CAUSE', rating: CAUSES[cause].rating, ...authority };
}

/** Both rulings concern delays, so a cancellation rests on them only by analogy. */
function partnerFinding({ disruption, codeShare }: FlightFacts, cover: Cover): Finding | null {
  if (!cover.answersForPartner) return null;
  if (codeShare === false) {
    return { code: 'NO_CODE_SHARE', rating: 'MODERATE', ruling: 'flightright-2022' };
  }
  return {
    code: 'ANSWERS_FOR_PARTNER',
    rating: disruption.type === 'DELAY' ? 'STRONG' : 'MODERATE',
    ruling: cover.coveredBy === 'DEPARTURE' ? 'ceske-aerolinie' : 'klm-2020',
  };
}

function doubtFinding(facts: FlightFacts, { from, to }: Ends, cover: Cover): Finding | null {
  const rating = 'MODERATE';
  const isInbound = cover.coveredBy === 'ARRIVAL';
  const isUk = cover.rules.regime === 'UK';
  if (isUk && !isInbound) return null;

  if ([from.countryCode, to.countryCode].includes(SAINT_BARTHELEMY)) {
    return { code: 'SAINT_BARTHELEMY', rating };
  }
  if (isUk) {
    const regions = [to.countryCode, cover.airline.licenceCountry].map(regionOf);
    const namedInTheText = regions.every(region => region === 'UK' || region === 'EU');
    const { article } = cover.rules.scope;
    return namedInTheText ? null : { code: 'UK_COVER_DOUBTFUL', rating, article };
  }
  const isSwiss = (isInbound ? to : from).countryCode === 'CH';
  return isSwiss && facts.disruption.type === 'DELAY' ? { code: 'SWISS_DELAY', rating } : null;
}

function deadlineFinding(daysLeft: number): Finding | null {
  if (daysLeft < 0) return { code: 'DEADLINE_PASSED', rating: 'WEAK' };
  return daysLeft <= DEADLINE_IS_NEAR_DAYS ? { code: 'DEADLINE_NEAR', rating: 'MODERATE' } : null;
}

function contactFinding({ airline }: Cover): Finding | null {
  const { link, email } = contactFor(airline);
  return link || email ? null : { code: 'NO_CONTACT', rating: 'MODERATE' };
}
