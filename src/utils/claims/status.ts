import { isUnsettledBy } from '../baggage/rules/unsettled';
import { daysBetween, laterOf, plusDays, type CalendarDay } from '../calendar/days';
import { outcomeOf } from '../court/courtCase';
import { openItems } from './balances';
import { wantsRebooking } from './beforeTheDay';
import type { Claim } from './claim';
import { decisionToEnforce } from './court/decision';
import type { EventOf } from './events';
import { namesAReplyDay } from './letterKinds';
import { holdInForce } from './moves';
import { progressOf, type Course, type Move } from './progress';

export type Status = Course['stage'] | 'CHASE_DUE' | 'REJECTED' | 'PAID' | 'CLOSED';

export function statusOf(claim: Claim, today: CalendarDay): Status {
  const { stage, isClosed, refusalToAnswer, courtCase } = progressOf(claim);
  if (isPaid(claim)) return 'PAID';
  if (isClosed) return 'CLOSED';
  if (refusalToAnswer && stage !== 'REFERRED' && !courtCase) return 'REJECTED';

  const chaseOn = chaseDay(claim);
  return stage === 'SENT' && chaseOn && chaseOn <= today ? 'CHASE_DUE' : stage;
}

export function isOpen(claim: Claim): boolean {
  return !isPaid(claim) && !progressOf(claim).isClosed;
}

export function isPaid(claim: Claim): boolean {
  const { matter, costs } = claim;
  const payment = progressOf(claim).payments.at(-1);
  if (!payment || openItems(claim).length > 0 || wantsRebooking(claim)) return false;
  return matter.kind !== 'BAGGAGE' || !isUnsettledBy(payment.on, matter.facts, costs);
}

/** The day the airline's time runs out. Null when the next move is not the airline's. */
export function chaseDay(claim: Claim): CalendarDay | null {
  const { turn, courtCase } = progressOf(claim);
  // A court keeps the time itself, except for a promise to pay.
  if (courtCase && turn?.type !== 'AGREED') return null;
  if (!turn || !isOpen(claim) || openItems(claim).length === 0) return null;
  return timeRunsOutOn(turn, claim) ?? decisionToEnforce(claim)?.payBy ?? null;
}

/** Nothing shortens the time that the law gives an airline to obey a decision. */
export function timeRunsOutOn(move: Move, claim: Claim): CalendarDay | null {
  const day = lastDayGivenBy(move);
  const decision = decisionToEnforce(claim);
  return day && decision && move.on >= decision.on ? laterOf(day, decision.payBy) : day;
}

function lastDayGivenBy(move: Move): CalendarDay | null {
  switch (move.type) {
    case 'LETTER_SENT':
      return namesAReplyDay(move.kind) ? replyDayOf(move) : null;
    case 'AGREED':
      return plusDays(move.on, move.daysToPay);
    case 'DECIDED':
      return move.won ? plusDays(move.on, move.daysToPay) : null;
    case 'REFUSED':
    case 'OFFERED':
    case 'DOCUMENTS_ASKED':
    case 'ON_HOLD':
    case 'PAYMENT':
    case 'REFERRED':
    case 'COURT':
      return null;
  }
}

/**
 * The day that the letter names. One that lay unsent for most of its time, or that went before
 * our text was written, gives the airline the same time from the day it went.
 */
export function replyDayOf({ on, writtenOn, replyBy }: EventOf<'LETTER_SENT'>): CalendarDay {
  const daysGiven = daysBetween(writtenOn, replyBy);
  const wentAsDated = on >= writtenOn && daysBetween(writtenOn, on) <= daysGiven / 2;
  return wentAsDated ? replyBy : plusDays(on, daysGiven);
}

/** The state, or where the latest reply says more than the state does, that reply. */
export type Badge =
  | Status
  | 'OFFERED'
  | 'DOCUMENTS_ASKED'
  | 'ON_HOLD'
  | 'AGREED'
  | 'PART_PAID'
  | 'IN_COURT'
  | 'WON'
  | 'LOST';

export function badgeOf(claim: Claim, today: CalendarDay): Badge {
  const status = statusOf(claim, today);
  const { turn, stage, requestToAnswer, offerToAnswer, courtCase } = progressOf(claim);
  if (status !== stage) return status;

  if (offerToAnswer) return 'OFFERED';
  if (requestToAnswer) return 'DOCUMENTS_ASKED';
  if (stage === 'SENT' && holdInForce(claim)) return 'ON_HOLD';
  if (turn?.type === 'AGREED') return 'AGREED';
  if (courtCase) return outcomeOf(courtCase) ?? 'IN_COURT';
  if (turn?.type === 'DECIDED') return turn.won ? 'WON' : 'LOST';
  return turn?.type === 'PAYMENT' && stage !== 'REFERRED' ? 'PART_PAID' : status;
}
