import { data as currencies } from 'currency-codes';
import * as v from 'valibot';

const decimalsByCode = new Map(currencies.map(({ code, digits }) => [code, digits]));

/** ISO 4217's code for "no currency". Miles are counted like money, and like money never converted. */
export const MILES = 'XXX';

export function isCurrency(code: string): boolean {
  return decimalsByCode.has(code);
}

export const moneySchema = v.object({
  currency: v.pipe(v.string(), v.check(isCurrency)),
  minorUnits: v.pipe(v.number(), v.safeInteger(), v.minValue(0)),
});
export type Money = v.InferOutput<typeof moneySchema>;

export function decimalsOf(currency: string): number {
  const decimals = decimalsByCode.get(currency);
  if (decimals === undefined) throw new Error(`Unknown currency ${currency}`);
  return decimals;
}

export function moneyOf(majorUnits: number, currency: string): Money {
  return { currency, minorUnits: Math.round(majorUnits * 10 ** decimalsOf(currency)) };
}

export function majorUnitsOf({ currency, minorUnits }: Money): number {
  return minorUnits / 10 ** decimalsOf(currency);
}

export function isSameSum(one: Money, other: Money): boolean {
  return one.currency === other.currency && one.minorUnits === other.minorUnits;
}

export function times({ currency, minorUnits }: Money, count: number): Money {
  return { currency, minorUnits: minorUnits * count };
}

export function percentOf({ currency, minorUnits }: Money, percent: number): Money {
  return { currency, minorUnits: Math.round((minorUnits * percent) / 100) };
}

/** One total for each currency, in order of first appearance. Nothing is ever converted. */
export function totalByCurrency(amounts: Money[]): Money[] {
  const totals = new Map<string, number>();
  for (const { currency, minorUnits } of amounts) {
    totals.set(currency, (totals.get(currency) ?? 0) + minorUnits);
  }
  return [...totals].map(([currency, minorUnits]) => ({ currency, minorUnits }));
}

/** What is left in each currency. A payment reduces only the total in its own currency. */
export function remaining(owed: Money[], paid: Money[]): Money[] {
  const deductions = paid.map(amount => times(amount, -1));
  return totalByCurrency([...owed, ...deductions]).filter(total => total.minorUnits > 0);
}

export function totalIn(currency: string, amounts: Money[]): Money {
  const total = totalByCurrency(amounts).find(sum => sum.currency === currency);
  return total ?? { currency, minorUnits: 0 };
}
