import { daysBetween, type CalendarDay } from '../calendar/days';
import { earliestFirst, type Deadline } from '../terms/terms';
import type { FlightFacts } from './rules/facts';
import { RULE_SETS } from './rules/ruleSets';
import { isCautious } from './rules/timeLimits';
import type { CoveredVerdict, EligibleVerdict } from './rules/verdict';

const AMENDMENT_WARNING_DAYS = 180;

export function flightDeadlines({ flightDate }: FlightFacts, verdict: CoveredVerdict): Deadline[] {
  const court: Deadline = {
    kind: 'COURT',
    day: verdict.courtDeadline,
    isCautious: isCautious(verdict, flightDate),
  };
  if (!verdict.eligible) return [court];

  const { notifyAirlineBy, askBy } = verdict;
  return earliestFirst([
    notifyAirlineBy !== null && { kind: 'NOTIFY', day: notifyAirlineBy },
    askBy !== null && { kind: 'ASK', day: askBy },
    court,
  ]);
}

/** The amendment has no clause for older flights, so as its day nears we urge people to claim first. */
export function amendmentToBeat(verdict: EligibleVerdict, today: CalendarDay): CalendarDay | null {
  const { overtakenBy } = RULE_SETS[verdict.ruleSet];
  if (!overtakenBy) return null;

  const amendedOn = RULE_SETS[overtakenBy].appliesFrom;
  const daysLeft = daysBetween(today, amendedOn);
  const isNear = daysLeft > 0 && daysLeft <= AMENDMENT_WARNING_DAYS;
  return isNear && verdict.deadline > amendedOn ? amendedOn : null;
}
