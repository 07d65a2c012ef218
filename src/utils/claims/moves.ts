import type { CalendarDay } from '../calendar/days';
import type { Claim } from './claim';
import { inOrder, REPLY_KINDS, type ClaimEvent, type EventOf } from './events';
import { goesToTheAirline, isBagComplaint, type LetterKind } from './letterKinds';
import { progressOf, type Move } from './progress';

/** With the airline that the claim is now against, in the order they happened. */
export function movesOf<Type extends Move['type']>(
  claim: Claim,
  ...types: Type[]
): EventOf<Type>[] {
  const moves: ClaimEvent[] = progressOf(claim).moves;
  return moves.filter((move): move is EventOf<Type> => types.some(type => type === move.type));
}

export function lastMoveOf<Type extends Move['type']>(
  claim: Claim,
  ...types: Type[]
): EventOf<Type> | undefined {
  return movesOf(claim, ...types).at(-1);
}

export function sentLetters(claim: Claim, ...kinds: LetterKind[]): EventOf<'LETTER_SENT'>[] {
  return movesOf(claim, 'LETTER_SENT').filter(({ kind }) => kinds.includes(kind));
}

/** To anyone, an airline that the claim used to be against included. */
export function everyLetterSent({ events }: Claim): EventOf<'LETTER_SENT'>[] {
  return inOrder(
    events.filter(event => !event.removed).filter(event => event.type === 'LETTER_SENT'),
  );
}

/** A letter that went before the claim or this text existed went in the passenger's own words. */
export function wasWrittenElsewhere(
  claim: Claim,
  { on, writtenOn }: EventOf<'LETTER_SENT'>,
): boolean {
  return on < claim.createdOn || on < writtenOn;
}

/** The first may be the answer to an offer, not a demand. */
export function firstLetterOn(claim: Claim): CalendarDay | undefined {
  return movesOf(claim, 'LETTER_SENT').find(({ kind }) => goesToTheAirline(kind))?.on;
}

/**
 * Most replies show that the airline has the claim, even if it was made outside the
 * app. An offer or a payment does not, since either can come unasked.
 */
export function reachedAirlineOn(claim: Claim): CalendarDay | undefined {
  return movesOf(claim, 'LETTER_SENT', 'REFUSED', 'AGREED', 'DOCUMENTS_ASKED', 'ON_HOLD')[0]?.on;
}

export function hasReachedAirline(claim: Claim): boolean {
  return progressOf(claim).stage !== 'DRAFT';
}

/** A letter about a bag or for another flight reaches the airline, but leaves no sum to chase. */
export function hasAskedToBePaid(claim: Claim): boolean {
  const isAboutMoney = (move: Move) =>
    move.type !== 'LETTER_SENT' || !(isBagComplaint(move.kind) || move.kind === 'REBOOKING');
  return hasReachedAirline(claim) && progressOf(claim).moves.some(isAboutMoney);
}

export function repliesOf(claim: Claim) {
  return movesOf(claim, 'REFUSED', 'OFFERED', 'AGREED', 'PAYMENT');
}

/** A hold lasts until the airline says something else. */
export function holdInForce(claim: Claim): EventOf<'ON_HOLD'> | undefined {
  const reply = lastMoveOf(claim, ...REPLY_KINDS);
  return reply?.type === 'ON_HOLD' ? reply : undefined;
}

export function wasReferred(claim: Claim): boolean {
  return progressOf(claim).wasReferred;
}
