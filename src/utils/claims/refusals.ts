import { causeMatters } from '../flight/rules/causes';
import { oneLine } from '../forms/text';
import { present } from '../present';
import { isTestedOnTheDay, type Ground, type SeenOnTheDay } from '../terms/grounds';
import { isFixedSumOpen } from './balances';
import type { Claim } from './claim';
import type { EventOf } from './events';
import { movesOf } from './moves';

type Refusal = EventOf<'REFUSED'>;

/** "Our position is unchanged" stands for the reason given before it, where we have that. */
export function refusalInForce(claim: Claim): Refusal | undefined {
  const refusals = movesOf(claim, 'REFUSED');
  return refusals.filter(({ ground }) => ground !== 'UNCHANGED').at(-1) ?? refusals.at(-1);
}

/** The airline's own words, for a reason that is not on our list. Empty for any other. */
export function quoteOf({ ground, note }: Refusal): string {
  return ground === 'OTHER' ? oneLine(note).replace(/^["“„«] ?([^"“”«»]*?) ?["”“»]$/, '$1') : '';
}

export function isSameReason(one: Refusal, other: Refusal): boolean {
  return one.ground === other.ground && quoteOf(one) === quoteOf(other);
}

/** What the passenger saw counts only while a cause could defeat the fixed sum. */
export function asksWhatWasSeen(claim: Claim, ground: Ground | null): boolean {
  const { matter } = claim;
  const causeCounts = matter.kind === 'FLIGHT' && causeMatters(matter.facts.disruption.type);
  return isTestedOnTheDay(ground) && causeCounts && isFixedSumOpen(claim);
}

export function seenOnTheDayOf(claim: Claim): SeenOnTheDay | undefined {
  return present(movesOf(claim, 'REFUSED').map(refusal => refusal.seen)).at(-1);
}
