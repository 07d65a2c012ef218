import { compensationOf, outstanding, received } from '../claims/balances';
import { totalOf } from '../terms/costs';
import { namesOnClaim } from '../claims/details';
import { lines, paragraph, type Letter } from '../documents/document';
import { lengthInAForm } from '../documents/toText';
import { present } from '../present';
import type { Brief } from './brief';
import { sumArticle } from './parts/entitlement';
import { pointsOnTheExcuse } from './parts/excuse';
import { disruption } from './parts/facts';
import { journeyNames, references } from './parts/heading';

/** Many airlines' web forms stop here. The short version of the demand stays under it. */
export const FORM_LIMIT = 1000;

/**
 * The fullest version that fits a web form. Detail goes first, then the other passengers' names,
 * and last the totals, which grow with every currency.
 */
export function shortDemand(brief: Brief, subject: string): Letter {
  const write = (names: string[], story: string[], request: string[]): Letter => ({
    language: brief.words.language,
    subject,
    blocks: [
      ...lines(journey(brief)),
      ...references(brief, names),
      ...paragraph(...story, ...compensation(brief), ...request),
      { type: 'footnote', text: brief.t('letters.short.notice') },
    ],
  });

  const everyone = namesOnClaim(brief.claim);
  const claimant = everyone.slice(0, 1);
  const fullStory = disruption(brief);
  const outline = fullStory.slice(0, 2);
  const totals = requestWithTotals(brief);
  const fuller = [
    write(everyone, fullStory, totals),
    write(everyone, outline, totals),
    write(claimant, outline, totals),
  ];
  return (
    fuller.find(letter => lengthInAForm(letter) < FORM_LIMIT) ??
    write(claimant, fullStory.slice(0, 1), bareRequest(brief))
  );
}

function journey(brief: Brief): string {
  const via = brief.claim.facts.via.join(', ');
  return via
    ? brief.t('letters.short.flightVia', { ...journeyNames(brief), via })
    : brief.t('letters.short.flight', journeyNames(brief));
}

function compensation(brief: Brief): string[] {
  const { claim, words, t } = brief;
  return compensationOf(claim).map(sum =>
    t('letters.short.compensation', {
      sum: words.money(sum),
      article: sumArticle(brief),
      law: lawName(brief),
      km: words.number(claim.verdict.distanceKm),
    }),
  );
}

function requestWithTotals(brief: Brief): string[] {
  const { claim, words, t, replyBy } = brief;
  const costs = words.sums(totalOf(claim.costs));
  const paid = words.sums(received(claim));
  return present([
    pointsOnTheExcuse(brief).length > 0 && t('letters.short.proveIt'),
    costs && t('letters.short.costs', { sum: costs, law: lawName(brief) }),
    paid && t('letters.short.received', { sum: paid }),
    t('letters.short.pay', { sum: words.sums(outstanding(claim)), date: words.longDay(replyBy) }),
  ]);
}

function bareRequest(brief: Brief): string[] {
  const { claim, words, t, replyBy } = brief;
  return present([
    claim.costs.length > 0 && t('letters.short.costsToFollow'),
    t('letters.short.payWhatIsOpen', { date: words.longDay(replyBy) }),
  ]);
}

function lawName({ rules, t }: Brief): string {
  return t(`law.shortNames.${rules.regime}`);
}
