import { present } from '../../present';
import { CARE_KINDS, type CostKind } from '../../terms/costs';
import { careOwed } from './care';
import type { FlightFacts } from './facts';
import { declinedOtherAirports, isReplaceable, offerOf, wasDivertedFar } from './replacement';
import { RULE_SETS, type RuleSet } from './ruleSets';
import type { Basis } from './verdict';

/** The kinds of cost that the airline owes after this disruption. */
export function claimableKinds(facts: FlightFacts, basis: Basis): CostKind[] {
  const { disruption } = facts;
  if (disruption.type === 'DOWNGRADE' || careOwed(facts, basis) === 'NO') return [];

  const transfer = isTransferOwed(facts) && 'TRANSFER';
  // Article 8(2): a flight in a package is refunded by the organiser.
  const refund = !facts.packageHoliday && 'REFUND';
  if (disruption.type === 'DELAY') {
    const waitedLongEnough =
      (disruption.waitMinutes ?? 0) >= RULE_SETS[basis.ruleSet].refund.fromWaitMinutes;
    return present<CostKind>([
      transfer,
      ...CARE_KINDS,
      (facts.via.length > 0 || disruption.madeOwnWay) && 'REPLACEMENT',
      !disruption.travelled && waitedLongEnough && refund,
    ]);
  }
  const volunteered = disruption.type === 'DENIED' && disruption.volunteered;
  const lostCare = volunteered && !RULE_SETS[basis.ruleSet].volunteers.keepTheSum;
  return present<CostKind>([
    transfer,
    ...(lostCare ? [] : CARE_KINDS),
    'REPLACEMENT',
    (offerOf(disruption) !== 'TAKEN' || Boolean(facts.stayedBehind)) && refund,
  ]);
}

/** Article 8: the airline pays to join another airport to the one booked. */
export function isTransferOwed({ disruption }: FlightFacts): boolean {
  if (disruption.type === 'DELAY') return disruption.divertedNearby === true;
  if (wasDivertedFar(disruption)) return true;
  if (!isReplaceable(disruption) || declinedOtherAirports(disruption)) return false;
  return disruption.replacementAirports !== undefined;
}

/** After a delay, only the amended EU text gives a right to be rerouted, and only on a connection. */
export function isReroutingOwed({ disruption, via }: FlightFacts, rules: RuleSet): boolean {
  return disruption.type !== 'DELAY' || (via.length > 0 && rules.delay.connectionArticle !== null);
}
