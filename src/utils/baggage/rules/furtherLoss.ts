import type { CalendarDay } from '../../calendar/days';
import { canClaimCostsOnly } from '../../flight/rules/care';
import { gotThere, type Disruption, type FlightFacts } from '../../flight/rules/facts';
import {
  isReplaceable,
  isStillToCome,
  wasFlown,
  type Replaceable,
} from '../../flight/rules/replacement';
import { RULE_SETS } from '../../flight/rules/ruleSets';
import type { Basis, Verdict } from '../../flight/rules/verdict';
import { remaining, type Money } from '../../money/money';
import { lossesAmong } from '../../terms/costs';
import type { Standing } from '../../terms/standing';
import type { DelayFacts } from './facts';
import { isWithinTwoYears } from './limits';

/** How late the passenger reached the end of the journey. Null if they were not late, or never went. */
export function minutesLate({
  disruption,
  arrivedLateMinutes,
}: Pick<DelayFacts, 'disruption' | 'arrivedLateMinutes'>): number | null {
  const minutes = arrivedLateMinutes ?? minutesAfterSchedule(disruption);
  return minutes > 0 ? minutes : null;
}

function minutesAfterSchedule(disruption: Disruption): number {
  switch (disruption.type) {
    case 'DELAY':
      return gotThere(disruption) ? disruption.delayMinutes : 0;
    case 'CANCEL':
    case 'DENIED':
      return wasTheAirlinesDoing(disruption) && wasFlown(disruption)
        ? (disruption.reroute?.arrivesLateMinutes ?? 0)
        : 0;
    case 'DOWNGRADE':
      return 0;
  }
}

/** The airline did not carry them, and the check does not ask whether they got there another way. */
export function wasLeftToFindAWay({ disruption }: FlightFacts): boolean {
  if (!isReplaceable(disruption) || isStillToCome(disruption)) return false;
  return wasTheAirlinesDoing(disruption) && !wasFlown(disruption);
}

export function mayHaveArrivedLate(facts: FlightFacts): boolean {
  return minutesLate(facts) !== null || wasLeftToFindAWay(facts);
}

function wasTheAirlinesDoing(disruption: Replaceable): boolean {
  return disruption.type === 'CANCEL' || (!disruption.justified && !disruption.volunteered);
}

export function isOnlyFurtherLossOpen({
  isFixedSumOpen,
  openCosts,
}: Pick<Standing, 'isFixedSumOpen' | 'openCosts'>): boolean {
  const losses = lossesAmong(openCosts);
  return !isFixedSumOpen && losses.length > 0 && losses.length === openCosts.length;
}

/** Whether a passenger who arrived late is still within the two years for what that cost them. */
export function canClaimFurtherLoss(facts: FlightFacts, today: CalendarDay): boolean {
  return minutesLate(facts) !== null && isWithinTwoYears(facts.flightDate, today);
}

/** Where the Regulation gives nothing, the loss is a claim of its own. */
export function canClaimLossAlone(
  facts: FlightFacts,
  verdict: Verdict,
  today: CalendarDay,
): boolean {
  if (verdict.eligible || canClaimCostsOnly(facts, verdict)) return false;
  const { flightDate } = facts;
  return mayHaveArrivedLate(facts) && flightDate <= today && isWithinTwoYears(flightDate, today);
}

/**
 * The least that these losses add once the fixed sum is set off against them (Article 12 of
 * Regulation 261/2004). Null where the currencies differ, since nothing is ever converted.
 */
export function leastAfterSetOff(losses: Money[], fixedSum: Money): Money | null {
  const { currency } = fixedSum;
  if (losses.some(loss => loss.currency !== currency)) return null;
  return remaining(losses, [fixedSum])[0] ?? { currency, minorUnits: 0 };
}

export function isSetOffCompulsory({ ruleSet }: Basis): boolean {
  return RULE_SETS[ruleSet].furtherLoss.isSetOffCompulsory;
}
