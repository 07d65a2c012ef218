import type { CalendarDay } from '../calendar/days';
import { bagEvents, type BagEvent } from './bagClaim';
import type { Claim } from './claim';
import { inOrder, type ClaimEvent } from './events';
import { progressOf, type Move } from './progress';
import { chaseDay, timeRunsOutOn } from './status';

/** A saved event, or one that follows from the others: the claim's making and a chase falling due. */
export type TimelineEntry =
  | ClaimEvent
  | BagEvent
  | { type: 'CREATED'; id: string; on: CalendarDay }
  | { type: 'CHASE_DUE'; id: string; on: CalendarDay; after: string };

/** Everything up to today in the order it happened, removed steps included. */
export function timelineOf(claim: Claim, today: CalendarDay): TimelineEntry[] {
  const created: TimelineEntry = { type: 'CREATED', id: 'created', on: claim.createdOn };
  return inOrder([
    ...bagEvents(claim, today),
    created,
    ...chasesDue(claim, today),
    ...claim.events,
  ]);
}

export function isBagEvent(entry: TimelineEntry): entry is BagEvent {
  return (
    entry.type === 'BAG_REPORTED' || entry.type === 'BAG_RETURNED' || entry.type === 'BAG_LOST'
  );
}

/** A chase falls due when the airline's time runs out before anything but a hold has happened. */
function chasesDue(claim: Claim, today: CalendarDay): TimelineEntry[] {
  const moves = progressOf(claim).moves.filter(move => move.type !== 'ON_HOLD');
  const closedOn = (move: Move) =>
    inOrder(claim.events).find(
      ({ type, removed, on }) => type === 'CLOSED' && !removed && on >= move.on,
    )?.on;

  return moves.flatMap((move, index) => {
    const on = timeRunsOutOn(move, claim);
    const waitedUntil = moves[index + 1]?.on ?? (chaseDay(claim) ? today : closedOn(move));
    if (!on || !waitedUntil || waitedUntil < on) return [];
    return { type: 'CHASE_DUE', id: `chase-${move.id}`, on, after: move.id };
  });
}
