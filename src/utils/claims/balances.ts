import { remaining, totalByCurrency, type Money } from '../money/money';
import { present } from '../present';
import type { Cost } from '../terms/costs';
import type { Claim } from './claim';
import type { EventOf, Offer } from './events';
import {
  claimedOn,
  isItemOpen,
  openOn,
  UNLISTED_COSTS,
  type BalanceKind,
  type Item,
} from './items';
import { progressOf } from './progress';

export function openItems(claim: Claim): Item[] {
  return progressOf(claim).items.filter(isItemOpen);
}

export function openCosts(claim: Claim): Cost[] {
  return present(openItems(claim).map(item => item.cost));
}

/** One total for each currency, as in every list of sums here. */
export function outstanding(claim: Claim): Money[] {
  return openOn(progressOf(claim).items);
}

export function openIn(claim: Claim, kind: BalanceKind): Money[] {
  return openOn(itemsIn(claim, kind));
}

export function claimedIn(claim: Claim, kind: BalanceKind): Money[] {
  return claimedOn(itemsIn(claim, kind));
}

export function received(claim: Claim): Money[] {
  return totalByCurrency(progressOf(claim).payments.map(payment => payment.amount));
}

export function isFixedSumOpen(claim: Claim): boolean {
  return openIn(claim, 'COMPENSATION').length > 0;
}

export function paymentsForUnlistedCosts(claim: Claim): EventOf<'PAYMENT'>[] {
  return progressOf(claim).payments.filter(({ covers }) => covers.includes(UNLISTED_COSTS));
}

function itemsIn(claim: Claim, kind: BalanceKind): Item[] {
  return progressOf(claim).items.filter(item => item.balance === kind);
}

export function coversTheFixedSum(claim: Claim, offer: Offer): boolean {
  const fixedSum = openIn(claim, 'COMPENSATION');
  return (
    offer.kind === 'LOWER_SUM' &&
    fixedSum.length > 0 &&
    remaining(fixedSum, [offer.value]).length === 0
  );
}
