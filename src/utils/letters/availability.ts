import type { CalendarDay } from '../calendar/days';
import { bagOf, complaintFor } from '../claims/bagClaim';
import { openIn, openItems } from '../claims/balances';
import { wantsRebooking } from '../claims/beforeTheDay';
import type { Claim } from '../claims/claim';
import { decisionToEnforce } from '../claims/court/decision';
import { hasBodyToComplainTo } from '../claims/forum';
import { LETTER_FOR_STEP } from '../claims/letterForStep';
import {
  goesToTheAirline,
  isBagComplaint,
  LETTER_KINDS,
  type LetterKind,
} from '../claims/letterKinds';
import { termsOf } from '../claims/matter';
import {
  hasAskedToBePaid,
  hasReachedAirline,
  lastMoveOf,
  movesOf,
  sentLetters,
} from '../claims/moves';
import { nextStep } from '../claims/nextStep';
import { progressOf } from '../claims/progress';
import { isOpen } from '../claims/status';
import type { Language } from '../i18n/languages';
import { present } from '../present';

/** The others ask for what the court is now asked for, or threaten a step that has been taken. */
const WHILE_IN_COURT: LetterKind[] = ['DECLINE_OFFER', 'CHASE_AGREED', 'AUTHORISATION'];

/** Whether this letter would be true if written now. */
export function canWrite(claim: Claim, kind: LetterKind): boolean {
  const { payments, paymentInDoubt, agreedAndUnpaid, courtCase } = progressOf(claim);
  const bag = bagOf(claim);
  if (kind === 'REBOOKING') return isOpen(claim) && wantsRebooking(claim);
  if (isBagComplaint(kind)) return isOpen(claim) && bag !== null && kind === complaintFor(bag);
  if (!isOpen(claim) || openItems(claim).length === 0 || paymentInDoubt) return false;
  if (courtCase && !WHILE_IN_COURT.includes(kind)) return false;

  switch (kind) {
    case 'DEMAND':
    case 'SHORT_DEMAND':
      return true;
    case 'REBUTTAL':
      return lastMoveOf(claim, 'REFUSED') !== undefined;
    case 'DECLINE_OFFER':
      return lastMoveOf(claim, 'OFFERED') !== undefined;
    case 'DOCUMENTS':
      return lastMoveOf(claim, 'DOCUMENTS_ASKED') !== undefined;
    case 'CHASE_AGREED':
      return agreedAndUnpaid.length > 0;
    case 'BALANCE':
      return payments.length > 0 || (hasAskedToBePaid(claim) && claim.costs.length > 0);
    case 'COMPLAINT':
      return hasAskedToBePaid(claim) && hasBodyToComplainTo(claim);
    case 'FINAL_NOTICE':
    case 'BEFORE_ACTION':
      return hasAskedToBePaid(claim) && !decisionToEnforce(claim);
    case 'ENFORCEMENT_NOTICE':
      return decisionToEnforce(claim) !== null;
    case 'AUTHORISATION':
      return claim.journey.passengers > 1 && !claim.details.parent;
  }
}

/** The letters to choose from. A demand that has gone is among those sent. */
export function availableLetters(claim: Claim): LetterKind[] {
  const hasDemanded = sentLetters(claim, 'DEMAND', 'SHORT_DEMAND').length > 0;
  return LETTER_KINDS.filter(kind => canWrite(claim, kind) && !(kind === 'DEMAND' && hasDemanded));
}

/** What to write to the airline today, the best first: the next step's letter, or the last again. */
export function lettersForToday(claim: Claim, today: CalendarDay): LetterKind[] {
  const lastSent = movesOf(claim, 'LETTER_SENT')
    .map(({ kind }) => kind)
    .filter(goesToTheAirline)
    .at(-1);
  return present<LetterKind>([
    LETTER_FOR_STEP[nextStep(claim, today).kind],
    lastSent,
    'DEMAND',
  ]).filter(kind => canWrite(claim, kind));
}

/** Once a letter has gone, the correspondence stays in its language whatever the default becomes. */
export function letterLanguageOf(claim: Claim, byDefault: Language): Language {
  const lastSent = lastMoveOf(claim, 'LETTER_SENT');
  return claim.letterLanguage ?? lastSent?.letter.language ?? termsOf(claim).language ?? byDefault;
}

/** The claim has gone already, so its unpaid costs need a letter of their own. */
export function canSendCostsLater(claim: Claim): boolean {
  return (
    hasReachedAirline(claim) && canWrite(claim, 'BALANCE') && openIn(claim, 'COSTS').length > 0
  );
}
