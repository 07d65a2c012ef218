import * as v from 'valibot';
import type { Money } from '../money/money';
import type { Standing } from '../terms/standing';
import { flightFactsSchema } from './rules/facts';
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

export function fixedSumOf({ verdict, costsOnly }: FlightMatter): Money | null {
  return verdict.eligible && !costsOnly ? verdict.total : null;
}

export function fixedSumsOf({ verdict, costsOnly }: FlightMatter): Money[] {
  return verdict.eligible && !costsOnly ? sumsOwed(verdict).total : [];
}
