import type { CalendarDay } from '../calendar/days';
import { wishOf } from '../flight/rules/replacement';
import type { Claim } from './claim';
import { lastMoveOf, sentLetters } from './moves';

export type StepBeforeTheDay =
  | { kind: 'DEMAND_REBOOKING' | 'BOOK_YOUR_OWN' | 'SAY_WHAT_HAPPENED' }
  | { kind: 'AWAIT_REBOOKING'; until: CalendarDay };

export function wantsRebooking({ matter }: Claim): boolean {
  return matter.kind === 'FLIGHT' && wishOf(matter.facts) === 'REBOOKING';
}

/** True until the passenger says how the trip turned out. Whoever chose a refund has no more to tell. */
export function awaitsOutcome({ matter }: Claim): boolean {
  const wish = matter.kind === 'FLIGHT' && wishOf(matter.facts);
  return wish === 'REBOOKING' || wish === 'ARRANGED';
}

/** The day by which the airline was asked to rebook. Null unless that is still wanted. */
export function rebookingDueOn(claim: Claim): CalendarDay | null {
  const letter = sentLetters(claim, 'REBOOKING').at(-1);
  return letter && wantsRebooking(claim) ? letter.replyBy : null;
}

/** Null where the claim goes on as any other. */
export function stepBeforeTheDay(claim: Claim, today: CalendarDay): StepBeforeTheDay | null {
  if (awaitsOutcome(claim) && today >= claim.journey.flightDate)
    return { kind: 'SAY_WHAT_HAPPENED' };
  if (!wantsRebooking(claim)) return null;

  const until = rebookingDueOn(claim);
  if (!until) return { kind: 'DEMAND_REBOOKING' };
  const wasRefused = lastMoveOf(claim, 'REFUSED', 'LETTER_SENT')?.type === 'REFUSED';
  return today < until && !wasRefused
    ? { kind: 'AWAIT_REBOOKING', until }
    : { kind: 'BOOK_YOUR_OWN' };
}
