import { REASONS, type Ground, type Reason } from '../../terms/grounds';
import type { FlightClaim } from '../flightMatter';
import { rootCauseOf } from '../rules/facts';
import { secondTroubleOf } from '../rules/secondSum';

/** A different cause that the airline gave before this refusal: on the day, or in an earlier one. */
export function earlierStory(claim: FlightClaim, ground: Ground): Reason | undefined {
  if (!isSpecificCause(ground)) return undefined;
  // Two troubles have two causes, and a refusal may be about either.
  if (secondTroubleOf(claim.facts.disruption)?.sameAirline) return undefined;
  const stories = [rootCauseOf(claim.facts), ...claim.groundsGiven];
  return stories.filter(isSpecificCause).find(story => !isSameStory(story, ground));
}

/** A knock-on names no cause of its own, so it contradicts none. */
function isSpecificCause(ground: Ground): ground is Reason {
  const isReason = REASONS.some(reason => reason === ground);
  return isReason && ground !== 'NONE' && ground !== 'OTHER' && ground !== 'KNOCK_ON';
}

/** Pairs that are often two descriptions of one event, the one more exact than the other. */
const COMPATIBLE_CAUSES: Reason[][] = [
  ['ATC', 'WEATHER'],
  ['ATC', 'STRIKE_EXTERNAL'],
  ['LIGHTNING', 'WEATHER'],
  ['ATC', 'AIRPORT'],
  ['WEATHER', 'GROUND_HANDLING'],
  ['WEATHER', 'AIRPORT'],
  ['TECHNICAL', 'DESIGN_DEFECT'],
  ['TECHNICAL', 'AIRLINE_IT'],
  ['CREW', 'STRIKE_STAFF'],
  ['SECURITY', 'PASSENGER'],
  ['AIRPORT', 'STRIKE_EXTERNAL'],
  ['GROUND_HANDLING', 'STRIKE_EXTERNAL'],
];

function isSameStory(one: Reason, other: Reason): boolean {
  return (
    one === other || COMPATIBLE_CAUSES.some(pair => pair.includes(one) && pair.includes(other))
  );
}
