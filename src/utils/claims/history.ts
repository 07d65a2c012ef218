import { dayOf, type CalendarDay } from '../calendar/days';
import type { Claim } from './claim';
import type { ClaimEvent, EventOf, Happening, LetterKind, Status } from './events';

type History = Pick<Claim, 'events'>;

export function statusOf({ events }: History): Status {
  return events.at(-1)?.to ?? 'DRAFT';
}

export function isOpenStatus(status: Status): boolean {
  return status !== 'PAID' && status !== 'CLOSED';
}

export function isOpen(claim: History): boolean {
  return isOpenStatus(statusOf(claim));
}

/** Every event in the order it was recorded, without the steps that were undone. */
export function standingEvents({ events }: History): ClaimEvent[] {
  const undone = events.flatMap(({ what }) => (what.type === 'UNDONE' ? what.eventIds : []));
  return events.filter(({ id, what }) => what.type !== 'UNDONE' && !undone.includes(id));
}

/** The dealings with the airline that the claim is now against, in the order they happened. */
function dealings(claim: History): ClaimEvent[] {
  let events: ClaimEvent[] = [];
  for (const event of standingEvents(claim)) {
    if (event.what.type === 'AIRLINE_CHANGED') events = [];
    const later = events.findIndex(other => isMove(other) && other.on > event.on);
    events.splice(later >= 0 && isBackdated(event) ? later : events.length, 0, event);
  }
  return events;
}

/** The passenger chose an earlier day. A clock that was set back must not reorder anything. */
function isBackdated({ on, at }: ClaimEvent): boolean {
  return on < dayOf(new Date(at));
}

/** Unlike `eventsOf`, it includes an airline that the claim used to be against. */
export function allEventsOf<Type extends Happening['type']>(
  claim: History,
  type: Type,
): EventOf<Type>[] {
  return standingEvents(claim).filter((event): event is EventOf<Type> => event.what.type === type);
}

export function eventsOf<Type extends Happening['type']>(
  claim: History,
  ...types: Type[]
): EventOf<Type>[] {
  return dealings(claim).filter((event): event is EventOf<Type> =>
    types.some(type => type === event.what.type),
  );
}

export function lastEventOf<Type extends Happening['type']>(
  claim: History,
  ...types: Type[]
): EventOf<Type> | undefined {
  return eventsOf(claim, ...types).at(-1);
}

export function sentLetters(claim: History, ...kinds: LetterKind[]): EventOf<'LETTER_SENT'>[] {
  return eventsOf(claim, 'LETTER_SENT').filter(({ what }) => kinds.includes(what.kind));
}

/** A letter dated before the claim was made went in the passenger's own words, not in ours. */
export function wasWrittenElsewhere(claim: Claim, letter: EventOf<'LETTER_SENT'>): boolean {
  return letter.on < claim.createdOn;
}

export function demandSentOn(claim: History): CalendarDay | undefined {
  return sentLetters(claim, 'DEMAND', 'SHORT_DEMAND')[0]?.on;
}

/** Any letter that asks for the money: the first may be the answer to an offer, not a demand. */
export function firstLetterOn(claim: History): CalendarDay | undefined {
  return movesOf(claim).find(({ what }) => what.type === 'LETTER_SENT')?.on;
}

export function repliesOf(claim: History) {
  return eventsOf(claim, 'REFUSED', 'OFFERED', 'AGREED', 'PAYMENT');
}

export function wasReferred(claim: History): boolean {
  return dealings(claim).some(event => event.to === 'REFERRED');
}

/** The turns taken by the passenger, the airline and whoever decides between them. */
export function movesOf(claim: History): ClaimEvent[] {
  return dealings(claim).filter(isMove);
}

function isMove({ what }: ClaimEvent): boolean {
  if (what.type === 'LETTER_SENT') return what.kind !== 'AUTHORISATION';
  return ['REFUSED', 'OFFERED', 'AGREED', 'PAYMENT', 'REFERRED', 'DECIDED'].includes(what.type);
}

/** The passenger's own latest step. A chase falling due is the calendar's doing, not theirs. */
export function undoableEvent(claim: History): ClaimEvent | undefined {
  const latest = standingEvents(claim)
    .filter(({ what }) => what.type !== 'CHASE_DUE')
    .at(-1);
  const isAStart = latest?.what.type === 'CREATED' || latest?.what.type === 'AIRLINE_CHANGED';
  return isAStart ? undefined : latest;
}
