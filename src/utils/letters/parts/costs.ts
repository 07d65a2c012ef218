import { balanceOf } from '../../claims/balances';
import { CARE_KINDS, totalOf, type Cost } from '../../claims/costs';
import { list, paragraph, type TextBlock } from '../../documents/document';
import { present } from '../../present';
import type { Words } from '../../i18n/words';
import type { Point } from '../../law/points';
import type { Brief } from '../brief';

/** The costs, item by item, for as long as any are unpaid. A point already made is not repeated. */
export function unpaidCosts(brief: Brief, pointsMade: Point[] = []): TextBlock[] {
  const { claim, rules, t, article, point } = brief;
  if (balanceOf(claim, 'COSTS').open.length === 0) return [];

  const kinds = claim.costs.map(cost => cost.kind);
  const includesCare = kinds.some(kind => CARE_KINDS.includes(kind));
  return [
    ...paragraph(
      includesCare && t('letters.costs.care', { article: article(rules.care.article) }),
      includesCare &&
        !pointsMade.includes('CARE_WHATEVER_THE_CAUSE') &&
        point('CARE_WHATEVER_THE_CAUSE'),
      kinds.includes('REPLACEMENT') &&
        t('letters.costs.rerouting', { article: article(rules.rerouting.article) }),
      kinds.includes('REPLACEMENT') && point('EARLIEST_REROUTING'),
      kinds.includes('REFUND') &&
        t('letters.costs.refund', { article: article(rules.refund.article) }),
      t('letters.costs.intro'),
    ),
    ...itemisedCosts(brief),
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
