import type { CalendarDay } from '../../calendar/days';
import { gotThere, type Disruption, type FlightFacts } from '../../flight/rules/facts';
import {
  isReplaceable,
  isStillToCome,
  wasFlown,
  type Replaceable,
} from '../../flight/rules/replacement';
import type { Basis } from '../../flight/rules/verdict';
import { remaining, type Money } from '../../money/money';
import { lossesAmong } from '../../terms/costs';
import type { Standing } from '../../terms/standing';
import { isWithinTwoYears } from './limits';

/** How late the passenger reached the end of the journey. Null if they were not late, or never went. */
export function minutesLate({ disruption }: FlightFacts): number | null {
  const minutes = minutesAfterSchedule(disruption);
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

/**
 * The least that these losses add once the fixed sum is set off against them (Article 12 of
 * Regulation 261/2004). Null where the currencies differ, since nothing is ever converted.
 */
export function leastAfterSetOff(losses: Money[], fixedSum: Money): Money | null {
  const { currency } = fixedSum;
  if (losses.some(loss => loss.currency !== currency)) return null;
  return remaining(losses, [fixedSum])[0] ?? { currency, minorUnits: 0 };
}

/** Until the amended regulation, a court may set the fixed sum off but need not. */
export function isSetOffCompulsory({ ruleSet }: Basis): boolean {
  return ruleSet === 'EU_2027';
}
