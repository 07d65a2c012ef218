import type { CalendarDay } from '../calendar/days';
import type { Ground } from '../terms/grounds';
import { isCompensationOpen, outstanding, received } from './balances';
import type { Claim } from './claim';
import { chaseDay } from './dates';
import type { ClaimEvent, LetterKind } from './events';
import { forumFor, forumOpensOn, forumStillOpen } from './forum';
import { eventsOf, lastEventOf, movesOf, sentLetters, statusOf, wasReferred } from './history';

export type NextStep =
  | { kind: 'AWAIT_REPLY' | 'AWAIT_PAYMENT' | 'AWAIT_FORUM'; until: CalendarDay }
  | { kind: 'FINAL_NOTICE'; since: CalendarDay }
  | {
      kind:
        | 'ADD_COSTS'
        | 'SEND_DEMAND'
        | 'ANSWER_REFUSAL'
        | 'ANSWER_OFFER'
        | 'CHASE_AGREED'
        | 'CLAIM_BALANCE'
        | 'GO_TO_FORUM'
        | 'AWAIT_DECISION'
        | 'ENFORCE_DECISION'
        | 'WEIGH_LOSS'
        | 'BEFORE_ACTION'
        | 'COURT'
        | 'MARK_SETTLED'
        | 'PAID'
        | 'CLOSED';
    };

/** The steps that are done by sending a letter. */
export const LETTER_FOR_STEP: Partial<Record<NextStep['kind'], LetterKind>> = {
  SEND_DEMAND: 'DEMAND',
  FINAL_NOTICE: 'FINAL_NOTICE',
  ANSWER_REFUSAL: 'REBUTTAL',
  ANSWER_OFFER: 'DECLINE_OFFER',
  CHASE_AGREED: 'CHASE_AGREED',
  CLAIM_BALANCE: 'BALANCE',
  ENFORCE_DECISION: 'BEFORE_ACTION',
  WEIGH_LOSS: 'BEFORE_ACTION',
  BEFORE_ACTION: 'BEFORE_ACTION',
};

/** The one thing to do now. */
export function nextStep(claim: Claim, today: CalendarDay, intervalDays: number): NextStep {
  const status = statusOf(claim);
  if (status === 'PAID' || status === 'CLOSED') return { kind: status };
  if (outstanding(claim).length === 0) {
    return { kind: received(claim).length > 0 ? 'MARK_SETTLED' : 'ADD_COSTS' };
  }

  const move = moveToAnswer(claim);
  if (!move) return { kind: 'SEND_DEMAND' };

  const until = chaseDay(claim, intervalDays);
  if (until && today < until) {
    return { kind: move.what.type === 'LETTER_SENT' ? 'AWAIT_REPLY' : 'AWAIT_PAYMENT', until };
  }
  switch (move.what.type) {
    case 'REFUSED':
      return isWorthAnswering(claim, move.what.ground)
        ? { kind: 'ANSWER_REFUSAL' }
        : escalation(claim, move, today);
    case 'OFFERED':
      return { kind: 'ANSWER_OFFER' };
    case 'AGREED':
      return { kind: 'CHASE_AGREED' };
    case 'PAYMENT':
      return { kind: awaitsDecision(claim) ? 'AWAIT_DECISION' : 'CLAIM_BALANCE' };
    case 'DECIDED':
      return { kind: move.what.won ? 'ENFORCE_DECISION' : 'WEIGH_LOSS' };
    default:
      // The passenger moved last, with a letter or a referral.
      return escalation(claim, move, today);
  }
}

/** The latest move, except that repaid costs hide no refusal, offer or demand still to be sent. */
function moveToAnswer(claim: Claim): ClaimEvent | undefined {
  const moves = movesOf(claim);
  const earlier = moves
    .filter(({ what }) => what.type !== 'PAYMENT' || what.towards !== 'COSTS')
    .at(-1);
  if (!earlier && isCompensationOpen(claim)) return undefined;
  const needsAnswer = earlier?.what.type === 'REFUSED' || earlier?.what.type === 'OFFERED';
  return needsAnswer ? earlier : moves.at(-1);
}

/** Each ground is answered once, and none after the claim has gone beyond the airline. */
function isWorthAnswering(claim: Claim, ground: Ground): boolean {
  if (wasReferred(claim) || sentLetters(claim, 'BEFORE_ACTION').length > 0) return false;
  const rebuttal = sentLetters(claim, 'REBUTTAL').at(-1);
  if (!rebuttal) return true;
  const answered = eventsOf(claim, 'REFUSED')
    .filter(refusal => claim.events.indexOf(refusal) < claim.events.indexOf(rebuttal))
    .map(refusal => refusal.what.ground);
  return ground !== 'NONE' && !answered.includes(ground);
}

/** A report to a regulator that only fines leads to no decision. */
function awaitsDecision(claim: Claim): boolean {
  return wasReferred(claim) && forumFor(claim) !== null && !lastEventOf(claim, 'DECIDED');
}

/** The airline has had its turn. Each rung is tried once: final notice, forum, court. */
function escalation(claim: Claim, lastMove: ClaimEvent, today: CalendarDay): NextStep {
  const { what } = lastMove;
  if (what.type === 'LETTER_SENT' && what.kind === 'BEFORE_ACTION') return { kind: 'COURT' };
  if (awaitsDecision(claim)) return { kind: 'AWAIT_DECISION' };
  if (sentLetters(claim, 'BEFORE_ACTION').length > 0) return { kind: 'COURT' };
  if (wasReferred(claim)) return { kind: 'BEFORE_ACTION' };

  // A rebuttal already names the forum, so it does the work of a final notice.
  if (sentLetters(claim, 'FINAL_NOTICE', 'REBUTTAL').length === 0) {
    return { kind: 'FINAL_NOTICE', since: lastMove.on };
  }

  const forum = forumStillOpen(claim, today);
  if (!forum) return { kind: 'BEFORE_ACTION' };
  const until = forumOpensOn(claim, forum);
  return until && today < until ? { kind: 'AWAIT_FORUM', until } : { kind: 'GO_TO_FORUM' };
}
