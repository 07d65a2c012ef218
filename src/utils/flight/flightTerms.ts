import { plusDays } from '../calendar/days';
import { findAirport } from '../directory/airports';
import { stopsOf } from '../directory/route';
import { MILES } from '../money/money';
import { OBJECTIONS, REASONS, VAGUE_GROUNDS, type Ground } from '../terms/grounds';
import type { Terms } from '../terms/terms';
import { flightDeadlines } from './flightDeadlines';
import { flightForum } from './flightForum';
import { fixedSumOf, fixedSumsOf, type FlightMatter } from './flightMatter';
import { claimableKinds } from './rules/costKinds';
import { RULE_SETS } from './rules/ruleSets';

export function flightTerms(matter: FlightMatter): Terms {
  const { facts, verdict } = matter;
  const noticeDays = facts.disruption.type === 'CANCEL' ? facts.disruption.noticeDays : 0;
  return {
    fixedSum: fixedSumOf(matter),
    miles: fixedSumsOf(matter).find(({ currency }) => currency === MILES),
    currency: RULE_SETS[verdict.ruleSet].sums.currency,
    language: verdict.regime === 'UK' ? 'en' : null,
    courtDeadline: verdict.courtDeadline,
    deadlines: flightDeadlines(facts, verdict),
    daysToReply: daysAllowedByLaw(matter),
    costKinds: claimableKinds(facts, verdict),
    isPartySplit: Boolean(facts.stayedBehind),
    troubleBeganOn: plusDays(facts.flightDate, -noticeDays),
    grounds: () => ({ causes: [...VAGUE_GROUNDS, ...REASONS], objections: objectionsTo(matter) }),
    regulatorId: verdict.regulatorId,
    regulatorTakesReports: true,
    forumFor: open => flightForum(matter, open),
  };
}

function objectionsTo({ facts, verdict }: FlightMatter): Ground[] {
  const countries = stopsOf(facts).map(iata => findAirport(iata)?.countryCode);
  const isSwiss = [...countries, verdict.airline.licenceCountry].includes('CH');
  return OBJECTIONS.filter(ground => isSwiss || ground !== 'SWISS_RULINGS');
}

function daysAllowedByLaw({ facts, verdict, costsOnly }: FlightMatter): number {
  const { downgrade, request } = RULE_SETS[verdict.ruleSet];
  if (facts.disruption.type === 'DOWNGRADE') return downgrade.payWithinDays;
  if (!request) return 0;
  return costsOnly ? request.repayCostsWithinDays : request.answerWithinDays;
}
