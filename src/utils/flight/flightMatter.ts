import * as v from 'valibot';
import { MILES, type Money } from '../money/money';
import type { Standing } from '../terms/standing';
import { flightFactsSchema } from './rules/facts';
import { wishOf } from './rules/replacement';
import { coveredVerdictSchema, sumsOwed } from './rules/verdict';

/** A claim under EU261 or UK261. */
export const flightMatterSchema = v.object({
  kind: v.literal('FLIGHT'),
  facts: flightFactsSchema,
  verdict: coveredVerdictSchema,
  /** The passenger claims their costs and no fixed sum. */
  costsOnly: v.boolean(),
});
export type FlightMatter = v.InferOutput<typeof flightMatterSchema>;

export type FlightClaim = FlightMatter & Standing;

export function fixedSumOf(matter: FlightMatter): Money | null {
  return fixedSumsOf(matter).find(({ currency }) => currency !== MILES) ?? null;
}

/** The fixed sum, and any miles beside it. While a rebooking is open, so is the sum that turns on it. */
export function fixedSumsOf({ facts, verdict, costsOnly }: FlightMatter): Money[] {
  const isClaimed = !costsOnly && wishOf(facts) !== 'REBOOKING';
  return verdict.eligible && isClaimed ? sumsOwed(verdict).total : [];
}
