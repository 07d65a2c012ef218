import type { Point } from '../../law/points';
import type { DeniedBoarding, Disruption, FlightFacts } from './facts';
import type { Basis } from './verdict';

/** Why this airline answers for every leg. Empty where that needs no ruling. */
export function connectionPoints(
  { via, codeShare }: FlightFacts,
  { coveredBy, answersForPartner }: Basis,
): Point[] {
  const isOutbound = coveredBy === 'DEPARTURE';
  if (answersForPartner && codeShare === false) return ['ONE_TICKET'];
  if (answersForPartner) return [isOutbound ? 'PARTNER_OUTBOUND' : 'PARTNER_INBOUND'];
  return isOutbound && via.length > 0 ? ['WHOLE_BOOKING_COVERED'] : [];
}

export function denialPoint({ documentsWereValid }: DeniedBoarding): Point {
  return documentsWereValid ? 'DOCUMENTS' : 'NO_EXCUSE_FOR_DENIAL';
}

/** The point by which something else counts as a delay or a cancellation. */
export function classingPoint(disruption: Disruption): Point | undefined {
  if (disruption.type === 'CANCEL')
    return disruption.form === 'MOVED_LATER' ? undefined : disruption.form;
  return disruption.type === 'DELAY' && disruption.divertedNearby ? 'DIVERTED_NEARBY' : undefined;
}
