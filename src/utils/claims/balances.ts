import { remaining, totalByCurrency, type Money } from '../money/money';
import type { CheckedFlight, Claim } from './claim';
import { totalOf } from '../terms/costs';
import { BALANCE_KINDS, type BalanceKind } from './events';
import { allEventsOf, isOpen, lastEventOf } from './history';

/** Each list holds one total for each currency. */
export type Balance = { claimed: Money[]; received: Money[]; open: Money[] };

export function compensationOf({ verdict, costsOnly }: CheckedFlight): Money[] {
  return verdict.eligible && !costsOnly ? [verdict.total] : [];
}

export function balanceOf(claim: Claim, kind: BalanceKind): Balance {
  const claimed = kind === 'COMPENSATION' ? compensationOf(claim) : totalOf(claim.costs);
  const payments = allEventsOf(claim, 'PAYMENT')
    .map(event => event.what)
    .filter(payment => payment.towards === kind);
  const cleared = payments.flatMap(payment => payment.clears);
  return {
    claimed,
    received: totalByCurrency(payments.map(payment => payment.amount)),
    open: remaining(claimed, cleared),
  };
}

export function outstanding(claim: Claim): Money[] {
  return totalByCurrency(BALANCE_KINDS.flatMap(kind => balanceOf(claim, kind).open));
}

export function received(claim: Claim): Money[] {
  return totalByCurrency(allEventsOf(claim, 'PAYMENT').map(event => event.what.amount));
}

/** The figure that stands for a claim: what is waiting, or once it has ended, what came of it. */
export function headlineSums(claim: Claim): Money[] {
  const waiting = outstanding(claim);
  const paid = received(claim);
  const hasEnded = !isOpen(claim) || waiting.length === 0;
  return hasEnded && paid.length > 0 ? paid : waiting;
}

export function isCompensationOpen(claim: Claim): boolean {
  return balanceOf(claim, 'COMPENSATION').open.length > 0;
}

export function overallTotals(claims: Claim[]): { waiting: Money[]; paid: Money[] } {
  return {
    waiting: totalByCurrency(claims.filter(isOpen).flatMap(outstanding)),
    paid: totalByCurrency(claims.flatMap(received)),
  };
}

/** The sum that the airline last agreed to, less what it has paid of that since. */
export function agreedAndUnpaid(claim: Claim): Money[] {
  const agreement = lastEventOf(claim, 'AGREED');
  if (!agreement) return [];

  const agreed = agreement.what.amount;
  const isTheCompensation = compensationOf(claim).some(
    sum => sum.currency === agreed.currency && sum.minorUnits === agreed.minorUnits,
  );
  const paidSince = allEventsOf(claim, 'PAYMENT')
    .filter(payment => claim.events.indexOf(payment) > claim.events.indexOf(agreement))
    .filter(({ what }) => !isTheCompensation || what.towards === 'COMPENSATION')
    .map(({ what }) => what.clears.find(sum => sum.currency === agreed.currency) ?? what.amount);
  return remaining([agreed], paidSince);
}
