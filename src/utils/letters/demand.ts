import { compensationOf, outstanding } from '../claims/balances';
import { totalOf } from '../claims/costs';
import { namesOnClaim } from '../claims/details';
import { eventsOf } from '../claims/history';
import { lines, paragraph, type Letter, type TextBlock } from '../documents/document';
import { lengthInAForm } from '../documents/toText';
import { causeMatters } from '../law/causes';
import type { Brief } from './brief';
import { unpaidCosts } from './parts/costs';
import { entitlement, sumArticle } from './parts/entitlement';
import { answerToTheExcuse } from './parts/excuse';
import { disruption, whatHappened } from './parts/facts';
import { journeyNames, references } from './parts/heading';
import { account, moneyNotVouchers, requestToPay, whatComesNext } from './parts/payment';

/** Many airlines' web forms stop here. */
export const FORM_LIMIT = 1000;

export function demand(brief: Brief): TextBlock[] {
  const { claim, rules, t, count, article } = brief;
  const isPartPaid = eventsOf(claim, 'PAYMENT').length > 0;
  const asksForTheFixedSum = !claim.costsOnly && claim.facts.disruption.type !== 'DOWNGRADE';
  return [
    ...paragraph(t('letters.demand.opening', { law: t(`law.names.${rules.id}`), count })),
    ...whatHappened(brief),
    ...entitlement(brief),
    ...answerToTheExcuse(brief),
    ...unpaidCosts(brief),
    ...(isPartPaid ? account(brief) : []),
    ...paragraph(
      requestToPay(brief),
      asksForTheFixedSum &&
        rules.request &&
        t('letters.payment.timeToAnswer', {
          article: article(rules.request.article),
          days: rules.request.answerWithinDays,
        }),
      moneyNotVouchers(brief),
      t('letters.payment.bankDetails'),
      whatComesNext(brief),
    ),
  ];
}

/** The fullest version that fits a web form: detail goes first, then the other passengers' names. */
export function shortDemand(brief: Brief, subject: string): Letter {
  const names = namesOnClaim(brief.claim);
  const story = disruption(brief);
  const write = (someNames: string[], someStory: string[]): Letter => ({
    language: brief.words.language,
    subject,
    blocks: shortBlocks(brief, someNames, someStory),
  });

  const fuller = [write(names, story), write(names, story.slice(0, 2))];
  return (
    fuller.find(letter => lengthInAForm(letter) < FORM_LIMIT) ??
    write(names.slice(0, 1), story.slice(0, 2))
  );
}

function shortBlocks(brief: Brief, names: string[], story: string[]): TextBlock[] {
  const { claim, rules, words, t, replyBy } = brief;
  const law = t(`law.shortNames.${rules.regime}`);
  const compensation = words.sums(compensationOf(claim));
  const costs = words.sums(totalOf(claim.costs));
  return [
    ...lines(t('letters.short.flight', journeyNames(brief))),
    ...references(brief, names),
    ...paragraph(
      ...story,
      compensation &&
        t('letters.short.compensation', {
          sum: compensation,
          article: sumArticle(brief),
          law,
          km: words.number(claim.verdict.distanceKm),
        }),
      costs && t('letters.short.costs', { sum: costs, law }),
      compensation && causeMatters(claim.facts.disruption.type) && t('letters.short.proveIt'),
      t('letters.short.pay', { sum: words.sums(outstanding(claim)), date: words.longDay(replyBy) }),
    ),
    { type: 'footnote', text: t('letters.short.notice') },
  ];
}
