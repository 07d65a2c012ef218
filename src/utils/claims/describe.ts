import { daysBetween, type CalendarDay } from '../calendar/days';
import { describeCourtStep } from '../court/courtSteps';
import { Words } from '../i18n/words';
import { present } from '../present';
import { costsCovered, wordFor } from '../terms/costs';
import type { Deadline, Forum } from '../terms/terms';
import { wantsRebooking } from './beforeTheDay';
import type { Claim } from './claim';
import type { ClaimEvent, Offer } from './events';
import { FIXED_MILES, whatWasPaid, type Item } from './items';
import { termsOf, type Matter } from './matter';
import { headlineSums } from './overview';
import type { TimelineEntry } from './timeline';

/** "Aer Lingus EI 440 · 14 Nov 2026". A bag's claim says so, since its flight may have one too. */
export function describeFlight(words: Words, { airline, journey, matter }: Claim): string {
  return present([
    `${airline.name} ${journey.flightNumber}`,
    words.day(journey.flightDate),
    matter.kind === 'BAGGAGE' && words.t('bag.label'),
  ]).join(' · ');
}

export function lawName({ t }: Words, matter: Matter): string {
  return matter.kind === 'FLIGHT'
    ? t(`law.regimes.${matter.verdict.regime}`)
    : t(`montreal.name.${matter.limits.cover}`);
}

/** One line for the timeline and the case file's chronology. */
export function describeEvent(words: Words, claim: Claim, event: TimelineEntry): string {
  const { t } = words;
  switch (event.type) {
    case 'LETTER_SENT':
      return t(`letters.kinds.${event.kind}.sent`);
    case 'REFUSED':
      return t('claim.events.REFUSED', { ground: t(`grounds.${event.ground}.label`) });
    case 'OFFERED':
      return t(`claim.events.OFFERED.${event.offer.kind}`, {
        value: offerValue(words, event.offer),
      });
    case 'AGREED':
      return t('claim.events.AGREED', { sum: words.money(event.amount) });
    case 'PAYMENT':
      return t(`claim.events.PAYMENT.${whatWasPaid(event)}`, {
        sum: words.money(event.amount),
        context: wordFor(costsCovered(event, claim.costs)),
      });
    case 'COURT':
      return describeCourtStep(words, event.step);
    case 'DECIDED':
      return t(event.won ? 'claim.events.DECIDED.won' : 'claim.events.DECIDED.lost');
    case 'BAG_REPORTED':
    case 'BAG_RETURNED':
    case 'BAG_LOST':
      return t(`bag.events.${event.type}`);
    default:
      return t(`claim.events.${event.type}`);
  }
}

/** The passenger's note on a reply. Empty for other events. */
export function noteOf(event: TimelineEntry): string {
  return 'note' in event ? event.note : '';
}

/** Null for a step with the airline that the claim is now against. */
export function formerAirlineOf({ t }: Words, claim: Claim, { brand }: ClaimEvent): string | null {
  if (brand === claim.brand) return null;
  const airline = claim.formerAirlines.find(former => former.brand === brand)?.airline.name;
  return airline ? t('timeline.withAirline', { airline }) : t('timeline.withEarlierAirline');
}

/** "Compensation", or "Hotel, one night in Faro". */
export function describeItem({ t }: Words, { id, balance, cost }: Item): string {
  if (id === FIXED_MILES) return t('common.milesUnit');
  if (!cost) return t(`claim.balances.${balance}`);
  return present([t(`costs.kinds.${cost.kind}`), cost.description]).join(', ');
}

export function offerValue(words: Words, offer: Offer): string {
  return offer.kind === 'MILES' ? words.number(offer.miles) : words.money(offer.value);
}

/** Empty where no country's bodies serve the claim. */
export function regulatorName({ t }: Words, claim: Claim): string {
  const { regulatorId } = termsOf(claim);
  return regulatorId ? t(`regulators.${regulatorId}.name`) : '';
}

export function forumName(words: Words, claim: Claim, forum: Forum): string {
  switch (forum.kind) {
    case 'REGULATOR':
      return regulatorName(words, claim);
    case 'SCHEME':
      return forum.name;
    case 'UNKNOWN_SCHEME':
      return words.t('forum.unknownScheme.name');
  }
}

export function describeSum(words: Words, claim: Claim): string {
  if (wantsRebooking(claim)) return words.t('result.anotherFlight');
  const noSumYet = claim.matter.kind === 'FLIGHT' ? 'claim.noSumYet' : 'bag.noSumYet';
  return words.sums(headlineSums(claim)) || words.t(noSumYet);
}

/** "9 days left to go to court" */
export function describeTimeLeft(
  { t }: Words,
  { kind, day }: Deadline,
  today: CalendarDay,
): string {
  const count = daysBetween(today, day);
  if (count < 0) return t(`deadlines.${kind}.over`);
  return count === 0 ? t(`deadlines.${kind}.lastDay`) : t(`deadlines.${kind}.left`, { count });
}

/** A sentence or two on what the deadline means, or on what follows now that it has passed. */
export function explainDeadline(words: Words, deadline: Deadline, today: CalendarDay): string {
  const { kind, day, isCautious } = deadline;
  return words.t(`deadlines.${kind}.${day < today ? 'passed' : 'ahead'}`, {
    date: words.day(day),
    context: isCautious ? 'cautious' : undefined,
  });
}
