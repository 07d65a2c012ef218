import type { CalendarDay } from '../calendar/days';
import type { Claim } from './claim';
import { unsentCopies } from './copies';
import { inOrder, type ClaimEvent, type ClaimStep, type Stamp } from './events';

export function withStep(claim: Claim, step: ClaimStep, stamp: Stamp): Claim {
  const event: ClaimEvent = { ...stamp, brand: claim.brand, removed: false, ...step };
  const nowSent = step.type === 'LETTER_SENT' ? unsentCopies(claim, step.kind) : [];
  return {
    ...claim,
    events: [...claim.events, event],
    copies: claim.copies.map(copy =>
      nowSent.includes(copy) ? { ...copy, sentIn: stamp.id } : copy,
    ),
  };
}

/** A corrected step keeps its id, its airline and its place among the steps of its day. */
export function withCorrection(
  claim: Claim,
  eventId: string,
  step: ClaimStep,
  on: CalendarDay,
): Claim {
  return withChanged(claim, eventId, ({ id, at, brand, removed }) => ({
    ...step,
    id,
    at,
    on,
    brand,
    removed,
  }));
}

export function withRemoved(claim: Claim, eventId: string, removed: boolean): Claim {
  return withChanged(claim, eventId, event => ({ ...event, removed }));
}

/** The claim as a step on that day finds it. With `eventId`, that step is one on the claim already. */
export function claimBefore(claim: Claim, day: CalendarDay, eventId?: string): Claim {
  const place = claim.events.findIndex(({ id }) => id === eventId);
  const wasEnteredEarlier = (index: number) => place < 0 || index < place;
  const events = claim.events.filter(
    ({ id, on }, index) => id !== eventId && (on < day || (on === day && wasEnteredEarlier(index))),
  );
  return events.length === claim.events.length ? claim : { ...claim, events };
}

/**
 * The day for a step taken now. It is today, unless a flight west or a clock set back has put
 * today before a step already taken, which the new one must still follow.
 */
export function dayForNewStep(claim: Claim, today: CalendarDay): CalendarDay {
  const lastDay = inOrder(claim.events.filter(({ removed }) => !removed)).at(-1)?.on;
  return lastDay && lastDay > today ? lastDay : today;
}

function withChanged(
  claim: Claim,
  eventId: string,
  change: (event: ClaimEvent) => ClaimEvent,
): Claim {
  return {
    ...claim,
    events: claim.events.map(event => (event.id === eventId ? change(event) : event)),
  };
}
