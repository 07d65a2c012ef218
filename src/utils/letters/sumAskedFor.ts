import { openItems } from '../claims/balances';
import type { Claim } from '../claims/claim';
import { itemsBeforeTheForum } from '../claims/forum';
import { openOn, type Item } from '../claims/items';
import { goesToTheAirline, isBagComplaint, type LetterKind } from '../claims/letterKinds';
import { progressOf } from '../claims/progress';
import { MILES, type Money } from '../money/money';

export function sumAskedFor(claim: Claim, kind: LetterKind): Money[] {
  if (kind === 'AUTHORISATION' || kind === 'REBOOKING' || isBagComplaint(kind)) return [];
  return kind === 'CHASE_AGREED'
    ? progressOf(claim).agreedAndUnpaid
    : openOn(itemsAskedFor(claim, kind));
}

/** Miles go back to their own account, so they need no bank's. */
export function itemsAskedFor(claim: Claim, kind: LetterKind): Item[] {
  const restsOnTheForum = kind === 'COMPLAINT' || kind === 'ENFORCEMENT_NOTICE';
  return restsOnTheForum ? itemsBeforeTheForum(claim) : openItems(claim);
}

export function asksTheAirlineToPay(claim: Claim, kind: LetterKind): boolean {
  return (
    goesToTheAirline(kind) && sumAskedFor(claim, kind).some(({ currency }) => currency !== MILES)
  );
}
