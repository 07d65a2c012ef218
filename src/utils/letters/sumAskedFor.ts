import { outstanding } from '../claims/balances';
import type { Claim } from '../claims/claim';
import { sumBeforeTheForum } from '../claims/forum';
import { goesToTheAirline, isBagComplaint, type LetterKind } from '../claims/letterKinds';
import { progressOf } from '../claims/progress';
import type { Money } from '../money/money';

export function sumAskedFor(claim: Claim, kind: LetterKind): Money[] {
  if (kind === 'AUTHORISATION' || kind === 'REBOOKING' || isBagComplaint(kind)) return [];
  if (kind === 'COMPLAINT' || kind === 'ENFORCEMENT_NOTICE') return sumBeforeTheForum(claim);
  return kind === 'CHASE_AGREED' ? progressOf(claim).agreedAndUnpaid : outstanding(claim);
}

export function asksTheAirlineToPay(claim: Claim, kind: LetterKind): boolean {
  return goesToTheAirline(kind) && sumAskedFor(claim, kind).length > 0;
}
