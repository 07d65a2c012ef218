import type { CalendarDay } from '../calendar/days';
import type { CourtCase } from '../court/courtCase';
import { nextInCourt, type NextInCourt } from '../court/nextInCourt';
import { bagStep, type BagStep } from './bagClaim';
import { coversTheFixedSum, openItems } from './balances';
import { stepBeforeTheDay, type StepBeforeTheDay } from './beforeTheDay';
import type { Claim } from './claim';
import { decisionToEnforce } from './court/decision';
import type { EventOf } from './events';
import { forumFor, forumOpensAfter, forumStillOpen } from './forum';
import { holdInForce, lastMoveOf, sentLetters, wasReferred } from './moves';
import { progressOf, type Move } from './progress';
import { isSameReason } from './refusals';
import { chaseDay, isPaid, timeRunsOutOn } from './status';

export type NextStep =
  | NextInCourt
  | BagStep
  | StepBeforeTheDay
  | { kind: 'AWAIT_REPLY' | 'SIT_OUT_HOLD' | 'AWAIT_PAYMENT' | 'AWAIT_FORUM'; until: CalendarDay }
  | { kind: 'FINAL_NOTICE'; since: CalendarDay }
  | { kind: 'EXPLAIN_PAYMENT'; eventId: string }
  | {
      kind:
        | 'ADD_COSTS'
        | 'LIST_LOSSES'
        | 'SEND_DEMAND'
        | 'ANSWER_REFUSAL'
        | 'ANSWER_OFFER'
        | 'ACCEPT_FIXED_SUM'
        | 'SEND_DOCUMENTS'
        | 'END_HOLD'
        | 'CHASE_AGREED'
        | 'CLAIM_BALANCE'
        | 'GO_TO_FORUM'
        | 'AWAIT_DECISION'
        | 'ENFORCE_DECISION'
        | 'ENFORCE_AWARD'
        | 'WEIGH_LOSS'
        | 'BEFORE_ACTION'
        | 'COURT'
        | 'PAID'
        | 'CLOSED';
    };

/** The one thing to do now. */
export function nextStep(claim: Claim, today: CalendarDay): NextStep {
  const {
    turn,
    isClosed,
    paymentInDoubt,
    refusalToAnswer,
    requestToAnswer,
    offerToAnswer,
    courtCase,
  } = progressOf(claim);
  if (isPaid(claim)) return { kind: 'PAID' };
  if (isClosed) return { kind: 'CLOSED' };

  const opening = bagStep(claim, today) ?? stepBeforeTheDay(claim, today);
  if (opening) return opening;
  if (openItems(claim).length === 0) {
    return { kind: claim.matter.kind === 'FLIGHT' ? 'ADD_COSTS' : 'LIST_LOSSES' };
  }
  if (paymentInDoubt) return { kind: 'EXPLAIN_PAYMENT', eventId: paymentInDoubt.id };
  if (courtCase) return stepInCourt(courtCase, claim, today);
  if (requestToAnswer) return { kind: 'SEND_DOCUMENTS' };
  if (refusalToAnswer && isWorthAnswering(claim, refusalToAnswer))
    return { kind: 'ANSWER_REFUSAL' };
  if (offerToAnswer) return stepForOffer(claim, offerToAnswer);

  const decision = decisionToEnforce(claim);
  if (decision) {
    const until = chaseDay(claim) ?? decision.payBy;
    return today < until ? { kind: 'AWAIT_PAYMENT', until } : { kind: 'ENFORCE_AWARD' };
  }
  return turn ? stepAfter(turn, claim, today) : { kind: 'SEND_DEMAND' };
}

/** True while the passenger can only wait. */
export function isWaiting(step: NextStep): boolean {
  return 'until' in step || step.kind.startsWith('AWAIT_');
}

/** An offer or a promise to pay is dealt with only while the court needs nothing. */
function stepInCourt(courtCase: CourtCase, claim: Claim, today: CalendarDay): NextStep {
  const { turn, offerToAnswer, agreedAndUnpaid } = progressOf(claim);
  const step = nextInCourt(courtCase, today);
  if (!step.kind.startsWith('AWAIT_')) return step;
  if (offerToAnswer) return stepForOffer(claim, offerToAnswer);
  return turn?.type === 'AGREED' && agreedAndUnpaid.length > 0
    ? stepAfter(turn, claim, today)
    : step;
}

function stepForOffer(claim: Claim, { offer }: EventOf<'OFFERED'>): NextStep {
  return { kind: coversTheFixedSum(claim, offer) ? 'ACCEPT_FIXED_SUM' : 'ANSWER_OFFER' };
}

function stepAfter(turn: Move, claim: Claim, today: CalendarDay): NextStep {
  const until = timeRunsOutOn(turn, claim);
  if (until && today < until) {
    if (turn.type !== 'LETTER_SENT') return { kind: 'AWAIT_PAYMENT', until };
    return { kind: holdInForce(claim) ? 'SIT_OUT_HOLD' : 'AWAIT_REPLY', until };
  }
  switch (turn.type) {
    case 'OFFERED':
      return { kind: 'ANSWER_OFFER' };
    case 'DOCUMENTS_ASKED':
      return { kind: 'SEND_DOCUMENTS' };
    case 'AGREED':
      return {
        kind: progressOf(claim).agreedAndUnpaid.length > 0 ? 'CHASE_AGREED' : 'CLAIM_BALANCE',
      };
    case 'PAYMENT':
      return { kind: awaitsDecision(claim) ? 'AWAIT_DECISION' : 'CLAIM_BALANCE' };
    case 'COURT':
      return { kind: 'COURT' };
    case 'DECIDED':
      return { kind: turn.won ? 'ENFORCE_DECISION' : 'WEIGH_LOSS' };
    case 'LETTER_SENT':
    case 'REFUSED':
    case 'ON_HOLD':
    case 'REFERRED':
      return escalation(turn, claim, today);
  }
}

/** Each ground is answered once, and none after the claim has gone beyond the airline. */
function isWorthAnswering(claim: Claim, refusal: EventOf<'REFUSED'>): boolean {
  if (wasReferred(claim) || sentLetters(claim, 'BEFORE_ACTION').length > 0) return false;
  const rebuttal = sentLetters(claim, 'REBUTTAL').at(-1);
  if (!rebuttal) return true;

  const { moves } = progressOf(claim);
  const wasAnswered = moves
    .slice(0, moves.indexOf(rebuttal))
    .some(move => move.type === 'REFUSED' && isSameReason(move, refusal));
  return refusal.ground !== 'NONE' && refusal.ground !== 'UNCHANGED' && !wasAnswered;
}

/** A report to a regulator that only fines leads to no decision. */
function awaitsDecision(claim: Claim): boolean {
  return wasReferred(claim) && forumFor(claim) !== null && !lastMoveOf(claim, 'DECIDED');
}

/** The airline has had its turn. Each rung is tried once: final notice, forum, court. */
function escalation(turn: Move, claim: Claim, today: CalendarDay): NextStep {
  if (turn.type === 'LETTER_SENT' && turn.kind === 'BEFORE_ACTION') return { kind: 'COURT' };
  if (awaitsDecision(claim)) return { kind: 'AWAIT_DECISION' };
  if (sentLetters(claim, 'BEFORE_ACTION').length > 0) return { kind: 'COURT' };
  if (wasReferred(claim)) return { kind: 'BEFORE_ACTION' };

  // A rebuttal already names the forum, so it does the work of a final notice.
  if (sentLetters(claim, 'FINAL_NOTICE', 'REBUTTAL').length === 0) {
    return holdInForce(claim) ? { kind: 'END_HOLD' } : { kind: 'FINAL_NOTICE', since: turn.on };
  }

  if (!forumStillOpen(claim, today)) return { kind: 'BEFORE_ACTION' };
  const until = forumOpensAfter(claim, today);
  return until ? { kind: 'AWAIT_FORUM', until } : { kind: 'GO_TO_FORUM' };
}
