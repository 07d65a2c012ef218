import { isUnsettledBy } from '../baggage/rules/unsettled';
import { daysBetween, plusDays, type CalendarDay } from '../calendar/days';
import { openItems } from './balances';
import type { Claim } from './claim';
import type { EventOf } from './events';
import { goesToTheAirline, isBagComplaint } from './letterKinds';
import { progressOf, type Course, type Move } from './progress';

export type Status = Course['stage'] | 'CHASE_DUE' | 'REJECTED' | 'PAID' | 'CLOSED';

export function statusOf(claim: Claim, today: CalendarDay): Status {
  const { stage, isClosed, refusalToAnswer } = progressOf(claim);
  if (isPaid(claim)) return 'PAID';
  if (isClosed) return 'CLOSED';
  if (refusalToAnswer && stage !== 'REFERRED') return 'REJECTED';

  const chaseOn = chaseDay(claim);
  return stage === 'SENT' && chaseOn && chaseOn <= today ? 'CHASE_DUE' : stage;
}

export function isOpen(claim: Claim): boolean {
  return !isPaid(claim) && !progressOf(claim).isClosed;
}

export function isPaid(claim: Claim): boolean {
  const { matter, costs } = claim;
  const payment = progressOf(claim).payments.at(-1);
  if (!payment || openItems(claim).length > 0) return false;
  return matter.kind !== 'BAGGAGE' || !isUnsettledBy(payment.on, matter.facts, costs);
}

/** The day the airline's time runs out. Null when the next move is not the airline's. */
export function chaseDay(claim: Claim): CalendarDay | null {
  const { turn } = progressOf(claim);
  return turn && isOpen(claim) && openItems(claim).length > 0 ? timeRunsOutOn(turn) : null;
}

export function timeRunsOutOn(move: Move): CalendarDay | null {
  switch (move.type) {
    case 'LETTER_SENT':
      return goesToTheAirline(move.kind) && !isBagComplaint(move.kind) ? replyDayOf(move) : null;
    case 'AGREED':
      return plusDays(move.on, move.daysToPay);
    case 'DECIDED':
      return move.won ? plusDays(move.on, move.daysToPay) : null;
    case 'REFUSED':
    case 'OFFERED':
    case 'PAYMENT':
    case 'REFERRED':
      return null;
  }
}

/**
 * The day that the letter names. One that lay unsent for most of its time, or that went before
 * our text was written, gives the airline the same time from the day it went.
 */
function replyDayOf({ on, writtenOn, replyBy }: EventOf<'LETTER_SENT'>): CalendarDay {
  const daysGiven = daysBetween(writtenOn, replyBy);
  const wentAsDated = on >= writtenOn && daysBetween(writtenOn, on) <= daysGiven / 2;
  return wentAsDated ? replyBy : plusDays(on, daysGiven);
}

/** The state, or where the latest reply says more than the state does, that reply. */
export type Badge = Status | 'OFFERED' | 'AGREED' | 'PART_PAID' | 'WON' | 'LOST';

export function badgeOf(claim: Claim, today: CalendarDay): Badge {
  const status = statusOf(claim, today);
  const { turn, stage, offerToAnswer } = progressOf(claim);
  if (status !== stage) return status;

  if (offerToAnswer) return 'OFFERED';
  if (turn?.type === 'AGREED') return 'AGREED';
  if (turn?.type === 'DECIDED') return turn.won ? 'WON' : 'LOST';
  return turn?.type === 'PAYMENT' && stage !== 'REFERRED' ? 'PART_PAID' : status;
}
