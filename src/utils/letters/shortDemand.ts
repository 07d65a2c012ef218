import { openCosts, outstanding, received } from '../claims/balances';
import { namesOnClaim } from '../claims/detailsForm';
import { lines, paragraph, type Letter, type TextBlock } from '../documents/document';
import { lengthInAForm } from '../documents/toText';
import { MILES } from '../money/money';
import { present } from '../present';
import { wordFor } from '../terms/costs';
import { journeyNames } from '../terms/journey';
import type { Brief } from './brief';
import { enclosuresInShort } from './enclosures';
import { references } from './parts/heading';
import { requestToPay } from './parts/payment';
import { ownWords, whereToPay } from './parts/personal';

/** Many airlines' web forms stop here. The short version of the demand stays under it. */
export const FORM_LIMIT = 1000;

/**
 * The fullest version that fits a web form. The list of enclosures goes first, then detail, then the
 * other passengers' names, then the bank account, and last the totals, which grow with every currency.
 * The passenger's own words always stay.
 */
export function shortDemand(brief: Brief, subject: string): Letter {
  const write = (
    names: string[],
    story: string[],
    request: string[],
    extras: TextBlock[] = [],
  ): Letter => ({
    language: brief.words.language,
    subject,
    blocks: [
      ...lines(journeyInShort(brief)),
      ...references(brief, names),
      ...paragraph(...story, ...brief.pleading.theSumInShort(), ...request),
      ...ownWords(brief),
      ...extras,
      { type: 'footnote', text: brief.t('letters.short.notice') },
    ],
  });

  const everyone = namesOnClaim(brief.claim);
  const claimant = everyone.slice(0, 1);
  const fullStory = brief.pleading.whatWentWrong();
  const outline = fullStory.slice(0, 2);
  const totals = requestWithTotals(brief);
  const account = whereToPay(brief);
  const fuller = [
    write(everyone, fullStory, totals, [...account, ...enclosuresInShort(brief)]),
    write(everyone, fullStory, totals, account),
    write(everyone, outline, totals, account),
    write(claimant, outline, totals, account),
    write(claimant, outline, totals),
  ];
  return fuller.find(fitsAForm) ?? write(claimant, fullStory.slice(0, 1), bareRequest(brief));
}

export function fitsAForm(letter: Letter): boolean {
  return lengthInAForm(letter) < FORM_LIMIT;
}

export function journeyInShort(brief: Brief): string {
  const via = brief.journey.via.map(place => place.iata).join(', ');
  return via
    ? brief.t('letters.short.flightVia', { ...journeyNames(brief), via })
    : brief.t('letters.short.flight', journeyNames(brief));
}

function requestWithTotals(brief: Brief): string[] {
  const { claim, pleading, words, t, replyBy } = brief;
  const paid = words.sums(received(claim));
  const open = outstanding(claim);
  const asksForMiles = open.some(({ currency }) => currency === MILES);
  return present([
    pleading.demandForProofInShort(),
    ...pleading.costsInShort(claim.costs),
    paid && t('letters.short.received', { sum: paid }),
    ...(asksForMiles
      ? [requestToPay(brief), pleading.moneyNotVouchers()]
      : [t('letters.short.pay', { sum: words.sums(open), date: words.longDay(replyBy) })]),
  ]);
}

function bareRequest(brief: Brief): string[] {
  const { claim, words, t, replyBy } = brief;
  const costs = openCosts(claim);
  return present([
    costs.length > 0 && t('letters.short.costsToFollow', { context: wordFor(costs) }),
    t('letters.short.payWhatIsOpen', { date: words.longDay(replyBy) }),
  ]);
}
