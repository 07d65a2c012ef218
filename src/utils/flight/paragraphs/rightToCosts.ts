import type { Point } from '../../law/points';
import { present } from '../../present';
import { includesCare, totalOf, type Cost, type CostKind } from '../../terms/costs';
import type { Ground } from '../../terms/grounds';
import { assessRefusal } from '../refusals/assessRefusal';
import { isReroutingOwed } from '../rules/costKinds';
import { wasDivertedFar } from '../rules/replacement';
import type { FlightBrief } from './flightBrief';

/** Each kind of cost under its own article, with what the airline failed to do. */
export function rightToCosts(brief: FlightBrief, answered?: Ground): string[] {
  const { facts, openCosts, rules, t, article, point } = brief;
  const claims = (kind: CostKind) => openCosts.some(cost => cost.kind === kind);
  const pointsMade = answered ? assessRefusal(brief, answered).points : [];
  const newPoint = (one: Point) => !pointsMade.includes(one) && point(one);

  // From far away, the way on to the booked airport is the rerouting itself.
  const isTransfer = claims('TRANSFER') && !wasDivertedFar(facts.disruption);
  const isRerouting = claims('REPLACEMENT') || (claims('TRANSFER') && !isTransfer);
  const care = [
    t('letters.costs.care', { article: article(rules.care.article) }),
    t('letters.costs.careNotGiven'),
    newPoint('CARE_WHATEVER_THE_CAUSE'),
  ];
  const transfer = [
    t('letters.costs.transfer', { article: article(rules.rerouting.transferArticle) }),
    // While compensation is claimed, the paragraph on the delay cites this ruling.
    facts.disruption.type === 'DELAY' && !brief.isFixedSumOpen && newPoint('DIVERTED_NEARBY'),
  ];
  return present([
    ...(includesCare(openCosts) ? care : []),
    ...(isTransfer ? transfer : []),
    ...(isRerouting ? rightToReplacement(brief) : []),
    claims('REFUND') && t('letters.costs.refund', { article: article(rules.refund.article) }),
  ]);
}

export function costsInShort({ rules, words, t }: FlightBrief, costs: Cost[]): string[] {
  if (costs.length === 0) return [];
  const underLaw = t('law.under', { law: t(`law.shortNames.${rules.regime}`) });
  return [t('letters.short.costs', { sum: words.sums(totalOf(costs)), underLaw })];
}

function rightToReplacement({ facts, rules, t, article, point }: FlightBrief): string[] {
  if (!isReroutingOwed(facts, rules)) return [point('FURTHER_LOSS')];
  return [
    t('letters.costs.rerouting', { article: article(rules.rerouting.article) }),
    t('letters.costs.notRerouted'),
    point('EARLIEST_REROUTING'),
  ];
}
