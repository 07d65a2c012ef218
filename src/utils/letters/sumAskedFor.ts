import { outstanding } from '../claims/balances';
import type { Claim } from '../claims/claim';
import { sumBeforeTheForum } from '../claims/forum';
import { goesToTheAirline, isBagComplaint, type LetterKind } from '../claims/letterKinds';
import { progressOf } from '../claims/progress';
import { MILES, type Money } from '../money/money';

export function sumAskedFor(claim: Claim, kind: LetterKind): Money[] {
  if (kind === 'AUTHORISATION' || kind === 'REBOOKING' || isBagComplaint(kind)) return [];
  if (kind === 'COMPLAINT' || kind === 'ENFORCEMENT_NOTICE') return sumBeforeTheForum(claim);
  return kind === 'CHASE_AGREED' ? progressOf(claim).agreedAndUnpaid : outstanding(claim);
}

/** Miles go back to their own account, so they need no bank's. */
export function asksTheAirlineToPay(claim: Claim, kind: LetterKind): boolean {
  return (
    goesToTheAirline(kind) && sumAskedFor(claim, kind).some(({ currency }) => currency !== MILES)
  );
}
