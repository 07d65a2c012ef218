import * as v from 'valibot';
import { calendarDaySchema } from '../calendar/days';
import { present } from '../present';
import { moneySchema, totalByCurrency, type Money } from '../money/money';
import { careOwed } from '../rules/care';
import type { FlightFacts } from '../rules/facts';
import { RULE_SETS } from '../rules/ruleSets';
import type { Basis } from '../rules/verdict';

const COST_KINDS = ['MEALS', 'HOTEL', 'TRANSPORT', 'REPLACEMENT', 'REFUND'] as const;
export type CostKind = (typeof COST_KINDS)[number];

const CARE_KINDS: CostKind[] = ['MEALS', 'HOTEL', 'TRANSPORT'];

/** A bare name, so that no saved or imported claim can point outside the receipts folder. */
export const receiptNameSchema = v.pipe(v.string(), v.regex(/^[\w-]{1,64}\.jpg$/));

export const costSchema = v.object({
  id: v.string(),
  kind: v.picklist(COST_KINDS),
  description: v.string(),
  amount: moneySchema,
  /** Null when the passenger did not say. */
  paidOn: v.nullable(calendarDaySchema),
  receipts: v.array(receiptNameSchema),
});
export type Cost = v.InferOutput<typeof costSchema>;

export function totalOf(costs: Cost[]): Money[] {
  return totalByCurrency(costs.map(cost => cost.amount));
}

export function includesCare(costs: Cost[]): boolean {
  return costs.some(cost => CARE_KINDS.includes(cost.kind));
}

export function receiptsOf(costs: Cost[]): string[] {
  return costs.flatMap(cost => cost.receipts);
}

/** The kinds of cost that the airline owes after this disruption. */
export function claimableKinds(facts: FlightFacts, basis: Basis): CostKind[] {
  const { disruption } = facts;
  if (disruption.type === 'DOWNGRADE' || careOwed(facts, basis) === 'NO') return [];

  if (disruption.type === 'DELAY') {
    const waitedLongEnough =
      (disruption.waitMinutes ?? 0) >= RULE_SETS[basis.ruleSet].refund.fromWaitMinutes;
    return present<CostKind>([
      ...CARE_KINDS,
      facts.via.length > 0 && 'REPLACEMENT',
      !disruption.travelled && waitedLongEnough && 'REFUND',
    ]);
  }
  const volunteered = disruption.type === 'DENIED' && disruption.volunteered;
  const lostCare = volunteered && !RULE_SETS[basis.ruleSet].volunteers.keepTheSum;
  return present<CostKind>([
    ...(lostCare ? [] : CARE_KINDS),
    'REPLACEMENT',
    !disruption.reroute?.taken && 'REFUND',
  ]);
}

/** Article 8 gives a refund or another way to travel, never both. */
export function clashesWith(kind: CostKind, others: Cost[]): boolean {
  const kinds = [kind, ...others.map(cost => cost.kind)];
  return kinds.includes('REFUND') && kinds.includes('REPLACEMENT');
}

export function withCost(costs: Cost[], cost: Cost): Cost[] {
  const isNew = costs.every(({ id }) => id !== cost.id);
  return isNew ? [...costs, cost] : costs.map(other => (other.id === cost.id ? cost : other));
}
