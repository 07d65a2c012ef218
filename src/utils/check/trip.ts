import type { Carrier } from '../directory/carrier';
import { endsOf } from '../directory/route';
import { coversOf } from '../flight/rules/cover';
import type { Disruption, Trip } from '../flight/rules/facts';
import type { RuleSet } from '../flight/rules/ruleSets';
import { answered } from '../forms/reading';
import type { Answers } from './answers';
import { hasSeveralAirlines, isConnecting, legMatters, routeToCheck } from './connections';
import { airlinesNamed, operatorOf } from './operator';

/** The first two steps must be complete. */
export function tripOf(answers: Answers): Trip {
  const operator = answered(operatorOf(answers));
  const legAirlines = hasSeveralAirlines(answers)
    ? airlinesNamed(answers).map((named, leg) => (leg === answers.leg ? operator : answered(named)))
    : undefined;
  return {
    ...routeToCheck(answers),
    airline: legAirlines?.[0] ?? operator,
    legAirlines,
    disruptedLeg: disruptedLegOf(answers),
    flightDate: answered(answers.flightDate),
  };
}

function disruptedLegOf(answers: Answers): number | undefined {
  if (!isConnecting(answers)) return undefined;
  return (legMatters(answers) ? answers.leg : answers.troubleLeg) ?? undefined;
}

/** The rule sets that reach a trip, the default first, before we know what went wrong. */
export function rulesInPlay(trip: Trip): RuleSet[] {
  return coversOf(trip, endsOf(trip)).map(cover => cover.rules);
}

/** How the law classes what went wrong. A diversion is a delay or a cancellation. */
export function disruptionType({ trouble, diversion }: Answers): Disruption['type'] {
  if (trouble !== 'DIVERTED') return trouble;
  return diversion === 'NEARBY' ? 'DELAY' : 'CANCEL';
}

/** The airline that would answer for another's flight, if the two shared it. */
export function partnerThatAnswers(answers: Answers): Carrier | undefined {
  const trip = { ...tripOf(answers), disruption: { type: disruptionType(answers) } };
  return coversOf(trip, endsOf(trip)).find(cover => cover.answersForPartner)?.airline;
}
