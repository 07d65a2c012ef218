import * as v from 'valibot';
import type { CalendarDay } from '../calendar/days';
import type { FlightMatter } from './flightMatter';
import { withWait } from './rules/care';
import { checkFlight } from './rules/checkFlight';
import { flightFactsSchema, type FlightFacts } from './rules/facts';
import type { Verdict } from './rules/verdict';

/** What the passenger answers on the result, and not in the wizard. */
export const resultAnswersSchema = v.object({
  chosenLaw: flightFactsSchema.entries.chosenLaw,
  waitMinutes: v.optional(v.pipe(v.number(), v.integer())),
});
export type ResultAnswers = v.InferOutput<typeof resultAnswersSchema>;

export function withResultAnswers(
  facts: FlightFacts,
  { chosenLaw, waitMinutes }: ResultAnswers,
): FlightFacts {
  const withLaw = { ...facts, chosenLaw: chosenLaw ?? facts.chosenLaw };
  return waitMinutes === undefined ? withLaw : withWait(withLaw, waitMinutes);
}

/** The wizard's facts, plus what the saved claim was given outside the wizard. */
export function withSavedAnswers(facts: FlightFacts, { facts: saved }: FlightMatter): FlightFacts {
  const { preferredLaw, disruption } = saved;
  const chosenLaw = facts.chosenLaw ?? saved.chosenLaw;
  const waitMinutes = disruption.type === 'DELAY' ? disruption.waitMinutes : undefined;
  return withResultAnswers({ ...facts, preferredLaw }, { chosenLaw, waitMinutes });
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
