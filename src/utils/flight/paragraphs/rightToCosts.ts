import type { Point } from '../../law/points';
import { present } from '../../present';
import { includesCare } from '../../terms/costs';
import type { Ground } from '../../terms/grounds';
import { assessRefusal } from '../refusals/assessRefusal';
import type { FlightBrief } from './flightBrief';

export function rightToCosts(brief: FlightBrief, answered?: Ground): string[] {
  const { facts, openCosts, isFixedSumOpen, rules, t, article, point } = brief;
  const kinds = openCosts.map(cost => cost.kind);
  const pointsMade = answered ? assessRefusal(brief, answered).points : [];
  const newPoint = (one: Point) => !pointsMade.includes(one) && point(one);
  // While compensation is claimed, the paragraph on the delay cites the ruling on transfers.
  const isTransferAlone =
    facts.disruption.type === 'DELAY' && facts.disruption.divertedNearby && !isFixedSumOpen;
  return present([
    includesCare(openCosts) && t('letters.costs.care', { article: article(rules.care.article) }),
    includesCare(openCosts) && newPoint('CARE_WHATEVER_THE_CAUSE'),
    isTransferAlone && kinds.includes('TRANSPORT') && newPoint('DIVERTED_NEARBY'),
    ...(kinds.includes('REPLACEMENT') ? rightToReplacement(brief) : []),
    kinds.includes('REFUND') &&
      t('letters.costs.refund', { article: article(rules.refund.article) }),
  ]);
}

/** Only the amended EU text gives a right to be rerouted after a missed connection. */
function rightToReplacement({ facts, rules, t, article, point }: FlightBrief): string[] {
  if (facts.disruption.type === 'DELAY' && !rules.delay.connectionArticle) {
    return [point('FURTHER_LOSS')];
  }
  return [
    t('letters.costs.rerouting', { article: article(rules.rerouting.article) }),
    point('EARLIEST_REROUTING'),
  ];
}
