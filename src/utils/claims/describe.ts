import type { Words } from '../i18n/words';
import { headlineSums } from './balances';
import type { CheckedFlight, Claim } from './claim';
import type { ClaimEvent, Offer } from './events';
import type { Forum } from './forum';

/** "Aer Lingus EI 440 · 14 Nov 2026" */
export function describeFlight(words: Words, { verdict, flightNumber, facts }: CheckedFlight) {
  return `${verdict.airline.name} ${flightNumber} · ${words.day(facts.flightDate)}`;
}

/** One line for the timeline and the case file's chronology. */
export function describeEvent(words: Words, { what }: ClaimEvent): string {
  const { t } = words;
  switch (what.type) {
    case 'LETTER_SENT':
      return t(`letters.kinds.${what.kind}.sent`);
    case 'REFUSED':
      return t('claim.events.REFUSED', { ground: t(`grounds.${what.ground}.label`) });
    case 'OFFERED':
      return t(`claim.events.OFFERED.${what.offer.kind}`, { value: offerValue(words, what.offer) });
    case 'AGREED':
      return t('claim.events.AGREED', { sum: words.money(what.amount) });
    case 'PAYMENT':
      return t(`claim.events.PAYMENT.${what.towards}`, { sum: words.money(what.amount) });
    case 'DECIDED':
      return t(what.won ? 'claim.events.DECIDED.won' : 'claim.events.DECIDED.lost');
    default:
      return t(`claim.events.${what.type}`);
  }
}

/** The passenger's note on a reply. Empty for other events. */
export function noteOf({ what }: ClaimEvent): string {
  return 'note' in what ? what.note : '';
}

export function offerValue(words: Words, offer: Offer): string {
  return offer.kind === 'MILES' ? words.number(offer.miles) : words.money(offer.value);
}

export function forumName({ t }: Words, { verdict }: Claim, forum: Forum): string {
  switch (forum.kind) {
    case 'REGULATOR':
      return t(`regulators.${verdict.regulatorId}.name`);
    case 'SCHEME':
      return forum.name;
    case 'UNKNOWN_SCHEME':
      return t('forum.unknownScheme.name');
  }
}

export function describeSum(words: Words, claim: Claim): string {
  return words.sums(headlineSums(claim)) || words.t('claim.noSumYet');
}
