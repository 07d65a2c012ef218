import { totalByCurrency, type Money } from '../money/money';
import { present } from '../present';
import type { Cost } from '../terms/costs';
import type { Claim } from './claim';
import { termsOf } from './matter';

const COURT_BALANCES = ['INTEREST', 'JUDGMENT', 'COURT_FEES'] as const;
export type CourtBalance = (typeof COURT_BALANCES)[number];

export const BALANCE_KINDS = ['COMPENSATION', 'COSTS', ...COURT_BALANCES] as const;
export type BalanceKind = (typeof BALANCE_KINDS)[number];

/** The id of the fixed sum among a claim's items. A cost goes by its own id. */
export const FIXED_SUM = 'FIXED_SUM';
/** The part of it that is owed in miles. */
export const FIXED_MILES = 'FIXED_MILES';
/** What a payment covers when it repays costs that are not on the claim. */
export const UNLISTED_COSTS = 'UNLISTED_COSTS';

/** One thing that the airline is asked to pay. */
export type Item = { id: string; balance: BalanceKind; claimed: Money; open: Money; cost?: Cost };

/** Each is wholly open, as before any payment. */
export function itemsClaimed(claim: Claim): Item[] {
  const { fixedSum, miles } = termsOf(claim);
  const item = (id: string, balance: BalanceKind, claimed: Money) => ({
    id,
    balance,
    claimed,
    open: claimed,
  });
  return present<Item>([
    miles && item(FIXED_MILES, 'COMPENSATION', miles),
    fixedSum && item(FIXED_SUM, 'COMPENSATION', fixedSum),
    ...claim.costs.map(cost => ({ ...item(cost.id, 'COSTS', cost.amount), cost })),
  ]);
}

/** Its id names its kind and currency, so that a further fee joins the earlier ones. */
export function courtItem(balance: CourtBalance, amount: Money): Item {
  return { id: `${balance} ${amount.currency}`, balance, claimed: amount, open: amount };
}

export function courtBalanceOf(id: string): CourtBalance | undefined {
  return COURT_BALANCES.find(balance => id.startsWith(`${balance} `));
}

export function isCourtItem({ id }: Item): boolean {
  return courtBalanceOf(id) !== undefined;
}

export function isItemOpen(item: Item): boolean {
  return item.open.minorUnits > 0;
}

/** One total for each currency in which anything is open. */
export function openOn(items: Item[]): Money[] {
  return totalByCurrency(items.filter(isItemOpen).map(item => item.open));
}

export function claimedOn(items: Item[]): Money[] {
  return totalByCurrency(items.map(item => item.claimed));
}

export function isCompensation(id: string): boolean {
  return id === FIXED_SUM || id === FIXED_MILES;
}

export function whatWasPaid({
  covers,
}: {
  covers: string[];
}): 'COMPENSATION' | 'COSTS' | 'SEVERAL' {
  if (covers.some(courtBalanceOf)) return 'SEVERAL';
  if (!covers.some(isCompensation)) return 'COSTS';
  return covers.every(isCompensation) ? 'COMPENSATION' : 'SEVERAL';
}
