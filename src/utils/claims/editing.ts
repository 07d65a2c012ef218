import * as v from 'valibot';
import { checkFlight } from '../rules/checkFlight';
import { flightFactsSchema, type FlightFacts } from '../rules/facts';
import type { Verdict } from '../rules/verdict';
import type { Claim } from './claim';

/** The wizard's facts, plus the answers that the claim was given on its Result screen. */
export function withResultAnswers(facts: FlightFacts, { facts: saved }: Claim): FlightFacts {
  const { preferredLaw, chosenLaw } = saved;
  const disruption =
    facts.disruption.type === 'DELAY' && saved.disruption.type === 'DELAY'
      ? { ...facts.disruption, waitMinutes: saved.disruption.waitMinutes }
      : facts.disruption;
  return { ...facts, disruption, preferredLaw, chosenLaw };
}

/** The saved verdict stands unless the facts changed. Then it is as of the day the claim was made. */
export function verdictAfterEdit(claim: Claim, facts: FlightFacts): Verdict {
  const isUnchanged = inSchemaOrder(facts) === inSchemaOrder(claim.facts);
  return isUnchanged ? claim.verdict : checkFlight(facts, claim.createdOn);
}

function inSchemaOrder(facts: FlightFacts): string {
  return JSON.stringify(v.parse(flightFactsSchema, facts));
}
