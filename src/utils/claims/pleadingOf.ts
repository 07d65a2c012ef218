import type { CalendarDay } from '../calendar/days';
import { Words } from '../i18n/words';
import type { Pleading, Writing } from '../terms/pleading';
import { complaintsSent } from './bagClaim';
import { isFixedSumOpen, openCosts } from './balances';
import type { Claim } from './claim';
import { pleadingFor } from './matter';
import { movesOf, reachedAirlineOn } from './moves';
import { seenOnTheDayOf } from './refusals';

/** The law of this claim as it stands on that day, in words. */
export function pleadingOf(claim: Claim, words: Words, today: CalendarDay): Pleading {
  return pleadingFor(claim.matter, writingFor(claim, words, today));
}

export function writingFor(claim: Claim, words: Words, today: CalendarDay): Writing {
  return {
    words,
    today,
    journey: claim.journey,
    context: contextOf(claim),
    isFixedSumOpen: isFixedSumOpen(claim),
    openCosts: openCosts(claim),
    askedOn: reachedAirlineOn(claim),
    groundsGiven: movesOf(claim, 'REFUSED').map(refusal => refusal.ground),
    seenOnTheDay: seenOnTheDayOf(claim),
    complaintsSent: complaintsSent(claim),
  };
}

export function contextOf({ details }: Claim): Writing['context'] {
  return details.parent ? 'child' : undefined;
}
