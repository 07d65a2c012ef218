import { balanceOf, isCompensationOpen } from '../../claims/balances';
import { includesCare, totalOf, type Cost } from '../../terms/costs';
import { list, paragraph, type TextBlock } from '../../documents/document';
import { present } from '../../present';
import type { Words } from '../../i18n/words';
import type { Point } from '../../law/points';
import type { Brief } from '../brief';

/** The costs, item by item, for as long as any are unpaid. A point already made is not repeated. */
export function unpaidCosts(brief: Brief, pointsMade: Point[] = []): TextBlock[] {
  const { claim, rules, t, article, point } = brief;
  if (balanceOf(claim, 'COSTS').open.length === 0) return [];

  const { costs, facts } = claim;
  const kinds = costs.map(cost => cost.kind);
  const newPoint = (one: Point) => !pointsMade.includes(one) && point(one);
  // While compensation is claimed, the paragraph on the delay cites the ruling on transfers.
  const isTransferAlone =
    facts.disruption.type === 'DELAY' &&
    facts.disruption.divertedNearby &&
    !isCompensationOpen(claim);
  return [
    ...paragraph(
      includesCare(costs) && t('letters.costs.care', { article: article(rules.care.article) }),
      includesCare(costs) && newPoint('CARE_WHATEVER_THE_CAUSE'),
      isTransferAlone && kinds.includes('TRANSPORT') && newPoint('DIVERTED_NEARBY'),
      ...(kinds.includes('REPLACEMENT') ? rightToReplacement(brief) : []),
      kinds.includes('REFUND') &&
        t('letters.costs.refund', { article: article(rules.refund.article) }),
      t('letters.costs.intro'),
    ),
    ...itemisedCosts(brief),
  ];
}

/** Only the amended EU text gives a right to be rerouted after a missed connection. */
function rightToReplacement({ claim, rules, t, article, point }: Brief): string[] {
  if (claim.facts.disruption.type === 'DELAY' && !rules.delay.connectionArticle) {
    return [point('FURTHER_LOSS')];
  }
  return [
    t('letters.costs.rerouting', { article: article(rules.rerouting.article) }),
    point('EARLIEST_REROUTING'),
  ];
}

export function itemisedCosts({ claim: { costs }, words, t }: Brief): TextBlock[] {
  return [
    ...list(...costs.map(cost => describeCost(words, cost))),
    ...paragraph(costs.length > 1 && t('letters.costs.total', { sum: words.sums(totalOf(costs)) })),
  ];
}

export function describeCost(words: Words, { kind, description, paidOn, amount }: Cost): string {
  const item = present([
    words.t(`costs.kinds.${kind}`),
    description,
    paidOn && words.longDay(paidOn),
  ]).join(', ');
  return words.t('letters.costs.item', { item, sum: words.money(amount) });
}
