import { openOn } from '../../claims/items';
import { list, paragraph, type TextBlock } from '../../documents/document';
import { Words } from '../../i18n/words';
import type { Money } from '../../money/money';
import { present } from '../../present';
import { totalOf, type Cost } from '../../terms/costs';
import type { Ground } from '../../terms/grounds';
import type { Brief } from '../brief';

/** The costs that are unpaid, item by item. `answered` is a refusal that the letter has just met. */
export function unpaidCosts(brief: Brief, answered?: Ground): TextBlock[] {
  const { items, pleading, words, t } = brief;
  const unpaid = items.flatMap(({ cost, open }) => {
    if (!cost) return [];
    const item = describeCost(words, cost);
    const isPartPaid = open.minorUnits < cost.amount.minorUnits;
    return isPartPaid ? t('letters.costs.partPaid', { item, sum: words.money(open) }) : item;
  });
  if (unpaid.length === 0) return [];
  return [
    ...paragraph(...pleading.rightToCosts(answered), t('letters.costs.intro')),
    ...withTotal(brief, unpaid, openOn(items.filter(item => item.cost))),
  ];
}

/** Every cost, paid or not. */
export function itemisedCosts(brief: Brief): TextBlock[] {
  const { claim, words } = brief;
  const items = claim.costs.map(cost => describeCost(words, cost));
  return withTotal(brief, items, totalOf(claim.costs));
}

function withTotal({ words, t }: Brief, items: string[], total: Money[]): TextBlock[] {
  return [
    ...list(...items),
    ...paragraph(items.length > 1 && t('letters.costs.total', { sum: words.sums(total) })),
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
