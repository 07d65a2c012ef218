import type { CalendarDay } from '../../calendar/days';
import { gotThere, type Disruption, type FlightFacts } from '../../flight/rules/facts';
import type { Basis } from '../../flight/rules/verdict';
import { remaining, type Money } from '../../money/money';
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
      return disruption.reroute?.taken ? disruption.reroute.arrivesLateMinutes : 0;
    case 'DENIED': {
      const wasNotTheirDoing = !disruption.justified && !disruption.volunteered;
      return wasNotTheirDoing && disruption.reroute?.taken
        ? disruption.reroute.arrivesLateMinutes
        : 0;
    }
    case 'DOWNGRADE':
      return 0;
  }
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
