import type { FlightFacts } from './facts';
import { isReplaceable } from './replacement';

/** The same journey, had it ended this much later. A replacement's own delay ends at the same moment. */
export function arrivingLater(facts: FlightFacts, minutes: number): FlightFacts {
  const { disruption } = facts;
  if (disruption.type === 'DELAY') {
    const delayMinutes = disruption.delayMinutes + minutes;
    return { ...facts, disruption: { ...disruption, delayMinutes } };
  }
  if (!isReplaceable(disruption) || !disruption.reroute) return facts;
  const { reroute, secondTrouble: second } = disruption;
  return {
    ...facts,
    disruption: {
      ...disruption,
      reroute: { ...reroute, arrivesLateMinutes: reroute.arrivesLateMinutes + minutes },
      secondTrouble: second && { ...second, lateMinutes: second.lateMinutes + minutes },
    },
  };
}

export function leavingLater(facts: FlightFacts, minutes: number): FlightFacts {
  const { disruption } = facts;
  if (!isReplaceable(disruption) || !disruption.reroute) return facts;
  const departsEarlyMinutes = disruption.reroute.departsEarlyMinutes - minutes;
  const reroute = { ...disruption.reroute, departsEarlyMinutes };
  return { ...facts, disruption: { ...disruption, reroute } };
}
