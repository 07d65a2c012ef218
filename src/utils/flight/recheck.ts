import * as v from 'valibot';
import type { CalendarDay } from '../calendar/days';
import type { FlightMatter } from './flightMatter';
import { longestPossibleWait } from './rules/care';
import { checkFlight } from './rules/checkFlight';
import { flightFactsSchema, type FlightFacts } from './rules/facts';
import type { Verdict } from './rules/verdict';

/** The wizard's facts, plus the answers that the claim was given on its Result screen. */
export function withResultAnswers(facts: FlightFacts, { facts: saved }: FlightMatter): FlightFacts {
  const waitMinutes = saved.disruption.type === 'DELAY' ? saved.disruption.waitMinutes : undefined;
  const waitStillFits = (waitMinutes ?? 0) <= longestPossibleWait(facts);
  const disruption =
    facts.disruption.type === 'DELAY' && waitStillFits
      ? { ...facts.disruption, waitMinutes }
      : facts.disruption;
  const chosenLaw = facts.chosenLaw ?? saved.chosenLaw;
  return { ...facts, disruption, preferredLaw: saved.preferredLaw, chosenLaw };
}

/** The saved verdict stands unless the facts changed. Then it is as of the day the claim was made. */
export function verdictAfterEdit(
  saved: FlightMatter,
  facts: FlightFacts,
  madeOn: CalendarDay,
): Verdict {
  const isUnchanged = inSchemaOrder(facts) === inSchemaOrder(saved.facts);
  return isUnchanged ? saved.verdict : checkFlight(facts, madeOn);
}

function inSchemaOrder(facts: FlightFacts): string {
  return JSON.stringify(v.parse(flightFactsSchema, facts));
}
