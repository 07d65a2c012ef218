import type { CalendarDay } from '../calendar/days';
import { Words } from '../i18n/words';
import { present } from '../present';
import type { Pleading } from '../terms/pleading';
import { isFixedSumOpen, openItems } from './balances';
import type { Claim } from './claim';
import { pleadingFor } from './matter';
import { movesOf, reachedAirlineOn } from './moves';

/** The law of this claim as it stands on that day, in words. */
export function pleadingOf(claim: Claim, words: Words, today: CalendarDay): Pleading {
  return pleadingFor(claim.matter, {
    words,
    today,
    journey: claim.journey,
    isFixedSumOpen: isFixedSumOpen(claim),
    openCosts: present(openItems(claim).map(item => item.cost)),
    askedOn: reachedAirlineOn(claim),
    groundsGiven: movesOf(claim, 'REFUSED').map(refusal => refusal.ground),
  });
}
