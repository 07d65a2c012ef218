import type { AirlineContact } from '../directory/airlineContact';
import type { CheckedFlight, Claim, Details } from './claim';
import type { Stamp } from './events';
import { placesOf } from '../directory/places';
import { record } from './transitions';

/** What the passenger has told us by the time they create a claim. */
export type ClaimDraft = {
  /** Chosen before saving, so that saving twice makes one claim. */
  id: string;
  flight: CheckedFlight;
  details: Details;
  contact: AirlineContact;
};

export function newClaim(draft: ClaimDraft, isFreeClaim: boolean, stamp: Stamp): Claim {
  const { id, flight, details, contact } = draft;
  const claim: Claim = {
    id,
    revisions: [stamp.id],
    createdOn: stamp.on,
    createdAt: stamp.at,
    updatedAt: stamp.at,
    isFreeClaim,
    ...flight,
    places: placesOf(flight.facts),
    details,
    contact,
    letterLanguage: null,
    costs: [],
    events: [],
    handedOut: [],
  };
  return record(claim, { type: 'CREATED' }, stamp);
}
