import { MOST_MINUTES_MADE_UP, wasMovedTooLittle, type Delay, type FlightFacts } from './facts';
import { wishOf } from './replacement';
import { RULE_SETS } from './ruleSets';
import { isCovered, type Basis, type CoveredVerdict, type Verdict } from './verdict';

/**
 * Whether the airline had to look after, reroute or refund the passenger. It does whatever the
 * cause. After a delay it depends on the wait to leave, which only the passenger can tell us.
 */
export function careOwed({ disruption }: FlightFacts, basis: Basis): 'YES' | 'NO' | 'ASK_WAIT' {
  switch (disruption.type) {
    case 'CANCEL':
      return wasMovedTooLittle(disruption) ? 'NO' : 'YES';
    case 'DENIED':
      return disruption.justified ? 'NO' : 'YES';
    case 'DOWNGRADE':
      return 'NO';
    case 'DELAY':
      if (disruption.divertedNearby) return 'YES';
      if (disruption.waitMinutes === undefined) return 'ASK_WAIT';
      return disruption.waitMinutes >= careStartsAtMinutes(basis) ? 'YES' : 'NO';
  }
}

export function careStartsAtMinutes({ ruleSet, band }: Basis): number {
  return RULE_SETS[ruleSet].care.fromWaitMinutes[band];
}

export function longestPossibleWait({ disruption, via }: FlightFacts): number {
  const flewDirect =
    disruption.type === 'DELAY' &&
    disruption.travelled &&
    !disruption.divertedNearby &&
    via.length === 0;
  return flewDirect ? disruption.delayMinutes + MOST_MINUTES_MADE_UP : Infinity;
}

/** Claiming costs alone is worth offering when the fixed sum is not due, or is a long shot. */
function suitsCostsOnly(verdict: CoveredVerdict): boolean {
  return !verdict.eligible || verdict.strength === 'WEAK';
}

export function canClaimCostsOnly(facts: FlightFacts, verdict: Verdict): boolean {
  // A demand for a rebooking leaves the fixed sum open, so there is nothing to give up yet.
  if (verdict.eligible && wishOf(facts) === 'REBOOKING') return false;
  // The refund is all that they want, and it is the organiser who owes it.
  if (wishOf(facts) === 'REFUND' && facts.packageHoliday) return false;
  return isCovered(verdict) && suitsCostsOnly(verdict) && careOwed(facts, verdict) === 'YES';
}

/** The wait is worth a question where costs may be the whole claim, or a refund turns on it. */
export function waitDecides(delay: Delay, verdict: CoveredVerdict): boolean {
  return suitsCostsOnly(verdict) || !delay.travelled;
}

/** A wait that these facts rule out is dropped. */
export function withWait(facts: FlightFacts, waitMinutes: number | undefined): FlightFacts {
  const { disruption } = facts;
  const fits = disruption.type === 'DELAY' && (waitMinutes ?? 0) <= longestPossibleWait(facts);
  return fits ? { ...facts, disruption: { ...disruption, waitMinutes } } : facts;
}
