import { present } from '../../present';
import { CARE_KINDS, type CostKind } from '../../terms/costs';
import { careOwed } from './care';
import type { FlightFacts } from './facts';
import { RULE_SETS } from './ruleSets';
import type { Basis } from './verdict';

/** The kinds of cost that the airline owes after this disruption. */
export function claimableKinds(facts: FlightFacts, basis: Basis): CostKind[] {
  const { disruption } = facts;
  if (disruption.type === 'DOWNGRADE' || careOwed(facts, basis) === 'NO') return [];

  if (disruption.type === 'DELAY') {
    const waitedLongEnough =
      (disruption.waitMinutes ?? 0) >= RULE_SETS[basis.ruleSet].refund.fromWaitMinutes;
    return present<CostKind>([
      ...CARE_KINDS,
      facts.via.length > 0 && 'REPLACEMENT',
      !disruption.travelled && waitedLongEnough && 'REFUND',
    ]);
  }
  const volunteered = disruption.type === 'DENIED' && disruption.volunteered;
  const lostCare = volunteered && !RULE_SETS[basis.ruleSet].volunteers.keepTheSum;
  return present<CostKind>([
    ...(lostCare ? [] : CARE_KINDS),
    'REPLACEMENT',
    !disruption.reroute?.taken && 'REFUND',
  ]);
}
