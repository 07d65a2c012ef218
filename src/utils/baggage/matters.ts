import * as v from 'valibot';
import { airportOf } from '../directory/airports';
import type { Carrier } from '../directory/carrier';
import { airlineAtFault } from '../flight/rules/facts';
import { REGIMES } from '../law/regime';
import {
  baggageFactsSchema,
  delayFactsSchema,
  lastAirline,
  type BaggageFacts,
  type DelayFacts,
  type Ticket,
} from './rules/facts';
import { FORUM_STATES, forumStateOf } from './rules/forum';
import { limitsForBags, limitsForDelay, limitsSchema } from './rules/limits';

/** What the route settles. It is saved, so that showing a claim never loads the airport table. */
const routeEntries = {
  limits: limitsSchema,
  /** Whose rulings to cite and whose currency to count in. */
  regime: v.picklist(REGIMES),
  forumState: v.nullable(v.picklist(FORUM_STATES)),
};

/** A claim for a checked bag that was late, lost or damaged. */
export const baggageMatterSchema = v.object({
  kind: v.literal('BAGGAGE'),
  facts: baggageFactsSchema,
  ...routeEntries,
});
export type BaggageMatter = v.InferOutput<typeof baggageMatterSchema>;

/** A claim for what arriving late cost, where EU and UK law give no fixed sum. */
export const delayLossMatterSchema = v.object({
  kind: v.literal('DELAY_LOSS'),
  facts: delayFactsSchema,
  ...routeEntries,
});
export type DelayLossMatter = v.InferOutput<typeof delayLossMatterSchema>;

export type MontrealMatter = BaggageMatter | DelayLossMatter;

export function baggageMatter(facts: BaggageFacts): BaggageMatter {
  return {
    kind: 'BAGGAGE',
    facts,
    limits: limitsForBags(facts),
    ...regimeAndForumOf(facts, lastAirline(facts)),
  };
}

export function delayLossMatter(facts: DelayFacts): DelayLossMatter {
  return {
    kind: 'DELAY_LOSS',
    facts,
    limits: limitsForDelay(facts),
    ...regimeAndForumOf(facts, airlineAtFault(facts)),
  };
}

export function airlineLiable(matter: MontrealMatter): Carrier {
  return matter.kind === 'BAGGAGE' ? lastAirline(matter.facts) : airlineAtFault(matter.facts);
}

export function currencyOf({ regime }: MontrealMatter): 'GBP' | 'EUR' {
  return regime === 'UK' ? 'GBP' : 'EUR';
}

function regimeAndForumOf(
  ticket: Ticket,
  airline: Carrier,
): Pick<MontrealMatter, 'regime' | 'forumState'> {
  const touchesTheUk = [ticket.from, ticket.to].some(iata => airportOf(iata).countryCode === 'GB');
  return { regime: touchesTheUk ? 'UK' : 'EU', forumState: forumStateOf(ticket, airline) };
}
