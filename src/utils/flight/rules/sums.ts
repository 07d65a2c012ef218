import type { Ends } from '../../directory/route';
import {
  FRENCH_OVERSEAS_DEPARTMENTS,
  isFrenchOverseas,
  isInEurope,
} from '../../directory/territories';
import { MILES, moneyOf, percentOf, times, type Money } from '../../money/money';
import { present } from '../../present';
import type { Disruption, DisruptionKind, Downgrade, FlightFacts, Reroute } from './facts';
import { failedRule, replacementWasClose } from './failedRule';
import { declinedOtherAirports, type Replaceable } from './replacement';
import { BAND_ENDS_KM, DOWNGRADE_PERCENT, type Band, type RuleSet } from './ruleSets';
import type { Reduction } from './verdict';

/** Airlines use other coordinates than ours, so a distance this near an edge may be disputed. */
const BAND_EDGE_MARGIN_KM = 10;

export function bandOf(disruption: DisruptionKind, ends: Ends, rules: RuleSet): Band {
  if (ends.distanceKm <= BAND_ENDS_KM.B1) return 'B1';
  if (ends.distanceKm <= BAND_ENDS_KM.B2) return 'B2';
  return isCapped(disruption, ends, rules) ? 'B2' : 'B3';
}

export function fullSum(band: Band, { sums }: RuleSet): Money {
  return moneyOf(sums.byBand[band], sums.currency);
}

export function sumPerPassenger(disruption: Disruption, band: Band, rules: RuleSet): Money {
  if (disruption.type === 'DOWNGRADE') return percentOf(disruption.fare, DOWNGRADE_PERCENT[band]);
  const percentOff = reductionOf(disruption, band, rules)?.percent ?? 0;
  return percentOf(fullSum(band, rules), 100 - percentOff);
}

/** What one passenger would get on these facts. Null where a rule stands in the way. */
export function sumIfDue(facts: FlightFacts, band: Band, rules: RuleSet): Money | null {
  return failedRule(facts, rules) ? null : sumPerPassenger(facts.disruption, band, rules);
}

export function milesOwed({ disruption, passengers }: FlightFacts, band: Band) {
  if (disruption.type !== 'DOWNGRADE' || !disruption.miles) return undefined;
  const perPassenger = percentOf(moneyOf(disruption.miles, MILES), DOWNGRADE_PERCENT[band]);
  return { perPassenger, total: times(perPassenger, passengers) };
}

export function pricePaid({ miles, fare }: Downgrade): Money[] {
  if (!miles) return [fare];
  return present([moneyOf(miles, MILES), fare.minorUnits > 0 && fare]);
}

/** The band next door, where the distance is close to its edge. */
export function bandAcrossTheEdge(disruption: Disruption, ends: Ends, rules: RuleSet): Band | null {
  const edge = Object.values(BAND_ENDS_KM).find(
    end => Math.abs(ends.distanceKm - end) <= BAND_EDGE_MARGIN_KM,
  );
  if (edge === undefined) return null;

  const distanceKm = ends.distanceKm <= edge ? edge + 1 : edge;
  const otherBand = bandOf(disruption, { ...ends, distanceKm }, rules);
  return otherBand === bandOf(disruption, ends, rules) ? null : otherBand;
}

export function reductionOf(disruption: Disruption, band: Band, rules: RuleSet): Reduction | null {
  if (disruption.type === 'DOWNGRADE') return null;
  if (disruption.type === 'DELAY') return cutForAShortDelay(disruption.delayMinutes, band, rules);

  const { reroute } = disruption;
  if (!reroute || declinedOtherAirports(disruption)) return null;
  if (disruption.type === 'DENIED') return cutForArrivingPromptly(reroute, band, rules);

  if (disruption.form === 'MOVED_LATER')
    return cutForAShortDelay(reroute.arrivesLateMinutes, band, rules);

  const earlierCut = cutForLeavingEarlier(reroute, rules);
  // Azurair: a flight that was only brought forward is not halved for when it lands.
  if (disruption.form === 'MOVED_EARLIER') return earlierCut;
  return earlierCut ?? cutForArrivingPromptly(reroute, band, rules);
}

/** Whether a replacement at these times, between the booked airports, costs all or part of the sum. */
export function timesCutTheSum(disruption: Replaceable, band: Band, rules: RuleSet): boolean {
  if (disruption.type === 'CANCEL' && replacementWasClose(disruption, rules)) return true;
  return reductionOf({ ...disruption, replacementAirports: undefined }, band, rules) !== null;
}

function isCapped(disruption: DisruptionKind, { from, to }: Ends, rules: RuleSet): boolean {
  const territories = [from.countryCode, to.countryCode];
  const linksEuropeToOverseasFrance =
    territories.some(one => FRENCH_OVERSEAS_DEPARTMENTS.includes(one)) &&
    !territories.every(isFrenchOverseas);
  if (disruption.type === 'DOWNGRADE' && linksEuropeToOverseasFrance) return false;
  return rules.sums.capInEurope && territories.every(isInEurope);
}

function halving(code: Reduction['code'], rules: RuleSet): Reduction {
  return { code, percent: 50, article: rules.halving.article };
}

function cutForAShortDelay(minutes: number, band: Band, rules: RuleSet): Reduction | null {
  const isShort = band === 'B3' && minutes <= rules.delay.topBandHalvedUpToMinutes;
  return isShort ? halving('SHORT_DELAY', rules) : null;
}

function cutForLeavingEarlier(reroute: Reroute, rules: RuleSet): Reduction | null {
  const rule = rules.earlierReplacement;
  if (!rule || !reroute.taken || reroute.departsEarlyMinutes <= rule.overMinutes) return null;
  const cut = rule.cuts.find(({ underMinutes }) => reroute.departsEarlyMinutes < underMinutes);
  return cut ? { code: 'EARLIER_REPLACEMENT', percent: cut.percent, article: rule.article } : null;
}

/** Azurair: a replacement that lands before the booked time is never a ground for halving. */
function cutForArrivingPromptly(reroute: Reroute, band: Band, rules: RuleSet): Reduction | null {
  const limit = rules.halving.replacementLateUpToMinutes[band];
  const late = reroute.arrivesLateMinutes;
  const isPrompt = limit !== undefined && late >= 0 && late <= limit;
  return isPrompt ? halving('PROMPT_REPLACEMENT', rules) : null;
}
