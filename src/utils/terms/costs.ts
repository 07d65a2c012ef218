import * as v from 'valibot';
import { calendarDaySchema } from '../calendar/days';
import { moneySchema, totalByCurrency, type Money } from '../money/money';

const BAG_KINDS = ['PURCHASES', 'REPAIR', 'CONTENTS', 'HIRE', 'BAG_FEE'] as const;
export type BagCostKind = (typeof BAG_KINDS)[number];

/** What arriving late cost, beyond the wait itself. */
export const LOSS_KINDS = ['LOST_BOOKING', 'ONWARD_TICKET', 'WAGES'] as const;

const COST_KINDS = [
  'MEALS',
  'HOTEL',
  'TRANSPORT',
  'TRANSFER',
  'REPLACEMENT',
  'REFUND',
  ...LOSS_KINDS,
  ...BAG_KINDS,
] as const;
export type CostKind = (typeof COST_KINDS)[number];

export const CARE_KINDS: CostKind[] = ['MEALS', 'HOTEL', 'TRANSPORT'];

export const costSchema = v.object({
  id: v.string(),
  kind: v.picklist(COST_KINDS),
  description: v.string(),
  amount: moneySchema,
  /** Null when the passenger did not say. */
  paidOn: v.nullable(calendarDaySchema),
});
export type Cost = v.InferOutput<typeof costSchema>;

export function totalOf(costs: Cost[]): Money[] {
  return totalByCurrency(costs.map(cost => cost.amount));
}

export function lossesAmong(costs: Cost[]): Cost[] {
  return costs.filter(cost => LOSS_KINDS.some(kind => kind === cost.kind));
}

/** A text's `context` for these costs, since lost wages or belongings are not "expenses". */
export function wordFor(costs: Cost[]): 'losses' | 'mixed' | undefined {
  const damages: CostKind[] = [...LOSS_KINDS, ...BAG_KINDS];
  const losses = costs.filter(({ kind }) => damages.includes(kind));
  if (losses.length === 0) return undefined;
  return losses.length === costs.length ? 'losses' : 'mixed';
}

export function costsCovered({ covers }: { covers: string[] }, costs: Cost[]): Cost[] {
  return costs.filter(({ id }) => covers.includes(id));
}

export function includesCare(costs: Cost[]): boolean {
  return costs.some(cost => CARE_KINDS.includes(cost.kind));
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
