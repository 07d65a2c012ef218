import type { AttachmentKind } from '../terms/attachmentKinds';
import type { Disruption, FlightFacts } from './rules/facts';

/** The documents that back up a passenger's account of this flight. */
export function flightEvidence({ disruption }: FlightFacts): AttachmentKind[] {
  return hadBoardingPass(disruption)
    ? ['BOOKING', 'BOARDING_PASS', 'NOTICE']
    : ['BOOKING', 'NOTICE'];
}

function hadBoardingPass(disruption: Disruption): boolean {
  if (disruption.type !== 'CANCEL') return true;
  return disruption.noticeDays === 0 || disruption.reroute?.taken === true;
}
