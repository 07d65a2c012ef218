import type { FlightMatter } from '../flight/flightMatter';
import type { FlightFacts } from '../flight/rules/facts';
import { statePoint } from '../law/cite';
import { LOSS_KINDS, lossesAmong } from '../terms/costs';
import type { Ground } from '../terms/grounds';
import type { Pleading, Writing } from '../terms/pleading';
import { earliestFirst, type Terms } from '../terms/terms';
import { delayLossMatter, type DelayLossMatter } from './matters';
import { onRefusals } from './montrealPleading';
import { returnOf, type TicketKind } from './questions/ticketKind';
import { minutesLate } from './rules/furtherLoss';
import { lastDayToSue } from './rules/limits';

/** A flight claim takes what arriving late cost as further kinds of expense, on their own two years. */
export function termsWithFurtherLoss(terms: Terms, { facts }: FlightMatter): Terms {
  if (minutesLate(facts) === null) return terms;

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

export function pleadingWithFurtherLoss(
  pleading: Pleading,
  flight: FlightMatter,
  writing: Writing,
): Pleading {
  const answering = (ground: Ground) =>
    ground === 'LOSS_EXCLUDED' ? onRefusals(furtherLossOn(flight.facts), writing) : pleading;
  return {
    ...pleading,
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
export function furtherLossOn(
  facts: FlightFacts,
  ticketKind: TicketKind | null = null,
): DelayLossMatter {
  return delayLossMatter({ ...facts, ...returnOf(ticketKind) });
}
