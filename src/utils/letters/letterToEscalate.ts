import type { CalendarDay } from '../calendar/days';
import type { Claim } from '../claims/claim';
import { forumOpensAfter, forumStillOpen } from '../claims/forum';
import type { LetterKind } from '../claims/letterKinds';
import { hasAskedToBePaid, sentLetters } from '../claims/moves';
import { nextStep } from '../claims/nextStep';
import { canWrite } from './availability';

type Rung = Extract<LetterKind, 'DEMAND' | 'FINAL_NOTICE' | 'COMPLAINT' | 'BEFORE_ACTION'>;

/** The letter that would take the claim one rung higher today, if any rung is left to a letter. */
export function letterToEscalate(claim: Claim, today: CalendarDay): Rung | null {
  const kind = nextRung(claim, today);
  return kind && canWrite(claim, kind) ? kind : null;
}

function nextRung(claim: Claim, today: CalendarDay): Rung | null {
  if (!hasAskedToBePaid(claim)) return 'DEMAND';
  if (nextStep(claim, today).kind === 'AWAIT_DECISION') return null;

  if (forumStillOpen(claim, today)) {
    const hasWarned = sentLetters(claim, 'FINAL_NOTICE', 'REBUTTAL', 'BEFORE_ACTION').length > 0;
    return forumOpensAfter(claim, today) && !hasWarned ? 'FINAL_NOTICE' : 'COMPLAINT';
  }
  return sentLetters(claim, 'BEFORE_ACTION').length > 0 ? null : 'BEFORE_ACTION';
}
