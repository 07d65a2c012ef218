import type { Money } from '../../money/money';
import { CAUSES } from './causes';
import type { Disruption, FlightFacts, SecondTrouble } from './facts';
import { failedRule } from './failedRule';
import { arrivingLater } from './otherTimes';
import { isReplaceable } from './replacement';
import type { Band, RuleSet } from './ruleSets';
import { sumPerPassenger } from './sums';
import type { Finding } from './verdict';

/**
 * Finnair, C-832/18: a replacement that goes wrong earns a sum of its own. The first trouble must
 * earn its sum by the replacement's timetable, or the same lost hours would be paid twice.
 */
export function secondSumOf(facts: FlightFacts, band: Band, rules: RuleSet): Money | undefined {
  const second = secondTroubleThatPays(facts, rules);
  if (!second || !firstPaysWithout(second, facts, rules)) return undefined;
  return sumPerPassenger(asDisruption(second), band, rules);
}

/** The replacement's own trouble, where the same airline would owe a sum for it alone. */
export function secondTroubleThatPays(
  facts: FlightFacts,
  rules: RuleSet,
): SecondTrouble | undefined {
  const second = secondTroubleOf(facts.disruption);
  if (!second?.sameAirline) return undefined;
  return failedRule({ ...facts, disruption: asDisruption(second) }, rules) ? undefined : second;
}

/** Where only the replacement's trouble cost enough time, its reason is the one that could excuse. */
export function withDecidingReason(facts: FlightFacts, rules: RuleSet): FlightFacts {
  const second = secondTroubleThatPays(facts, rules);
  if (!second || firstPaysWithout(second, facts, rules)) return facts;
  return { ...facts, reason: second.reason, earlierFlightReason: undefined };
}

function firstPaysWithout(second: SecondTrouble, facts: FlightFacts, rules: RuleSet): boolean {
  return !failedRule(arrivingLater(facts, -second.lateMinutes), rules);
}

/** A second sum goes only to those who went on, so after a split it is in the total alone. */
export function bothSums(facts: FlightFacts, band: Band, rules: RuleSet) {
  const { passengers, stayedBehind = 0 } = facts;
  const { currency, minorUnits: first } = sumPerPassenger(facts.disruption, band, rules);
  const second = secondSumOf(facts, band, rules)?.minorUnits ?? 0;
  return {
    perPassenger: { currency, minorUnits: stayedBehind > 0 ? first : first + second },
    total: { currency, minorUnits: first * passengers + second * (passengers - stayedBehind) },
  };
}

export function secondSumFinding(facts: FlightFacts, band: Band, rules: RuleSet): Finding | null {
  const trouble = secondTroubleOf(facts.disruption);
  if (!trouble || !secondSumOf(facts, band, rules)) return null;
  return { code: 'SECOND_SUM', rating: CAUSES[trouble.reason].rating, ruling: 'finnair-double' };
}

export function secondTroubleOf(disruption: Disruption): SecondTrouble | undefined {
  return isReplaceable(disruption) ? disruption.secondTrouble : undefined;
}

function asDisruption({ type, lateMinutes }: SecondTrouble): Disruption {
  const reroute = { departsEarlyMinutes: 0, arrivesLateMinutes: lateMinutes, taken: true };
  switch (type) {
    case 'DELAY':
      return { type, delayMinutes: lateMinutes, travelled: true };
    case 'CANCEL':
      return { type, noticeDays: 0, reroute };
    case 'DENIED':
      return { type, volunteered: false, justified: false, reroute };
  }
}
