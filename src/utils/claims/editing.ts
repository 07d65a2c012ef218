import * as v from 'valibot';
import { brandOf, contactFor } from '../directory/airlineContact';
import { placesOf } from '../directory/places';
import { longestPossibleWait } from '../flight/rules/care';
import { checkFlight } from '../flight/rules/checkFlight';
import { claimableKinds } from '../flight/rules/costKinds';
import { flightFactsSchema, type FlightFacts } from '../flight/rules/facts';
import type { Basis, Verdict } from '../flight/rules/verdict';
import type { CostKind } from '../terms/costs';
import { outstanding } from './balances';
import type { CheckedFlight, Claim } from './claim';
import type { Stamp } from './events';
import { movesOf, statusOf } from './history';
import { reopen, startOverWithNewAirline } from './transitions';

/** The wizard's facts, plus the answers that the claim was given on its Result screen. */
export function withResultAnswers(facts: FlightFacts, { facts: saved }: Claim): FlightFacts {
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
export function verdictAfterEdit(claim: Claim, facts: FlightFacts): Verdict {
  const isUnchanged = inSchemaOrder(facts) === inSchemaOrder(claim.facts);
  return isUnchanged ? claim.verdict : checkFlight(facts, claim.createdOn);
}

/** Letters to one airline say nothing about another, unless the two share a claims office. */
export function mustStartOver(claim: Claim, { airline }: Basis): boolean {
  return movesOf(claim).length > 0 && brandOf(airline) !== brandOf(claim.verdict.airline);
}

/** The kinds of cost on the claim that these facts would rule out. */
export function costsRuledOut(claim: Claim, facts: FlightFacts, basis: Basis): CostKind[] {
  const claimable = claimableKinds(facts, basis);
  return [...new Set(claim.costs.map(cost => cost.kind))].filter(kind => !claimable.includes(kind));
}

/** A corrected address and an unsent letter stay, unless the claim is now against another airline. */
export function withFlight(claim: Claim, flight: CheckedFlight, stamp: Stamp): Claim {
  const before = claim.verdict.airline;
  const after = flight.verdict.airline;
  const isSameAirline = before.iata === after.iata && before.name === after.name;
  const edited = {
    ...claim,
    ...flight,
    places: placesOf(flight.facts),
    contact: isSameAirline ? claim.contact : contactFor(after),
    handedOut: isSameAirline ? claim.handedOut : [],
  };

  if (mustStartOver(claim, flight.verdict)) return startOverWithNewAirline(edited, stamp);
  const isOwedMore = statusOf(claim) === 'PAID' && outstanding(edited).length > 0;
  return isOwedMore ? reopen(edited, stamp) : edited;
}

function inSchemaOrder(facts: FlightFacts): string {
  return JSON.stringify(v.parse(flightFactsSchema, facts));
}
