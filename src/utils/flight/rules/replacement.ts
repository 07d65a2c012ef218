import { stopsOf, type Leg, type Route } from '../../directory/route';
import type {
  Cancellation,
  DeniedBoarding,
  Disruption,
  FlightFacts,
  ReplacementOffer,
  Trip,
} from './facts';
import { ENOUGH_NOTICE_DAYS } from './ruleSets';

/** After these, the airline owes another way to travel. */
export type Replaceable = Cancellation | DeniedBoarding;

export function isReplaceable(disruption: Disruption): disruption is Replaceable {
  return disruption.type === 'CANCEL' || disruption.type === 'DENIED';
}

/** What the airline offered. Undefined where the passenger was never asked. */
export function offerOf(disruption: Replaceable): ReplacementOffer | undefined {
  if (disruption.offer) return disruption.offer;
  if (disruption.reroute) return disruption.reroute.taken ? 'TAKEN' : 'DECLINED';
  return timesCanMatter(disruption) ? 'NONE' : undefined;
}

function timesCanMatter(disruption: Replaceable): boolean {
  if (disruption.type === 'CANCEL') return disruption.noticeDays < ENOUGH_NOTICE_DAYS;
  return disruption.volunteered ? disruption.waivedInWriting === false : !disruption.justified;
}

/** The airports between which a replacement had to carry the passenger. */
export function stretchToReplace(trip: Route & Pick<Trip, 'disruptedLeg'>): Leg {
  return { from: stopsOf(trip)[trip.disruptedLeg ?? 0] ?? trip.from, to: trip.to };
}

/** True while we know only how things stood before the day of the flight. */
export function isStillToCome(disruption: Disruption): boolean {
  return disruption.type === 'CANCEL' && disruption.wish !== undefined;
}

export function wishOf({ disruption }: FlightFacts): Cancellation['wish'] {
  return disruption.type === 'CANCEL' ? disruption.wish : undefined;
}

export function wasFlown(disruption: Replaceable): boolean {
  return offerOf(disruption) === 'TAKEN' && !isStillToCome(disruption);
}

/** The passenger turned down a replacement from or to another airport. Its times do not count. */
export function declinedOtherAirports(disruption: Replaceable): boolean {
  return offerOf(disruption) === 'DECLINED' && disruption.replacementAirports !== undefined;
}

/** There is no notice of a diversion or a return. */
export function endedInTheAir({ form }: Cancellation): boolean {
  return form === 'DIVERTED' || form === 'TURNED_BACK';
}

export function wasDivertedFar(disruption: Disruption): boolean {
  return disruption.type === 'CANCEL' && disruption.form === 'DIVERTED';
}
