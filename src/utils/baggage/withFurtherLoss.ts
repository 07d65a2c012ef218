import type { FlightMatter } from '../flight/flightMatter';
import type { FlightFacts } from '../flight/rules/facts';
import { statePoint } from '../law/cite';
import { LOSS_KINDS, lossesAmong } from '../terms/costs';
import type { Ground } from '../terms/grounds';
import type { Pleading, Writing } from '../terms/pleading';
import { earliestFirst, type Terms } from '../terms/terms';
import { delayLossMatter, type DelayLossMatter } from './matters';
import { delayLossPleading } from './montrealPleading';
import { returnOf } from './questions/ticketKind';
import { isOnlyFurtherLossOpen, mayHaveArrivedLate } from './rules/furtherLoss';
import { lastDayToSue } from './rules/limits';

/** A flight claim takes what arriving late cost as further kinds of expense, on their own two years. */
export function termsWithFurtherLoss(terms: Terms, { facts }: FlightMatter): Terms {
  if (!mayHaveArrivedLate(facts)) return terms;

  return {
    ...terms,
    costKinds: [...terms.costKinds, ...LOSS_KINDS],
    deadlines: earliestFirst([
      ...terms.deadlines,
      { kind: 'FURTHER_LOSS', day: lastDayToSue(facts.flightDate) },
    ]),
    grounds() {
      const { causes, objections } = terms.grounds();
      return { causes, objections: [...objections, 'LOSS_EXCLUDED'] };
    },
  };
}

/** Once all that Regulation 261/2004 gives is paid, the claim rests on the Convention alone. */
export function pleadingWithFurtherLoss(
  pleading: Pleading,
  flight: FlightMatter,
  writing: Writing,
): Pleading {
  const montreal = () => delayLossPleading(furtherLossOn(flight.facts), writing);
  const isAllMontreal = isOnlyFurtherLossOpen(writing);
  const { underLaw, whyItIsOwed, asComplaint } = isAllMontreal ? montreal() : pleading;
  const answering = (ground: Ground) =>
    isAllMontreal || ground === 'LOSS_EXCLUDED' ? montreal() : pleading;
  return {
    ...pleading,
    underLaw,
    whyItIsOwed,
    asComplaint,
    costsInShort: costs => {
      const losses = lossesAmong(costs);
      return [
        ...pleading.costsInShort(costs.filter(cost => !losses.includes(cost))),
        ...montreal().costsInShort(losses),
      ];
    },
    // A missed connection may have cited the same ruling.
    rightToCosts: answered => [
      ...new Set([...pleading.rightToCosts(answered), ...rightToFurtherLoss(flight, writing)]),
    ],
    adviceOnRefusal: ground => answering(ground).adviceOnRefusal(ground),
    answerToRefusal: ground => answering(ground).answerToRefusal(ground),
    rulingsAgainstRefusal: ground => answering(ground).rulingsAgainstRefusal(ground),
  };
}

function rightToFurtherLoss(
  { facts, verdict }: FlightMatter,
  { words, openCosts }: Writing,
): string[] {
  if (lossesAmong(openCosts).length === 0) return [];
  const { cover } = furtherLossOn(facts).limits;
  return [
    words.t(`montreal.costs.furtherLoss.${cover}`),
    statePoint(words, 'FURTHER_LOSS', verdict.regime),
  ];
}

/** A flight's check does not ask whether the ticket was a return, so it is judged as a single. */
export function furtherLossOn(facts: FlightFacts): DelayLossMatter {
  return delayLossMatter({ ...facts, ...returnOf(null) });
}
