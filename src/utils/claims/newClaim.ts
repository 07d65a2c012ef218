import { compareDays } from '../calendar/days';
import { NO_COURT_ANSWERS } from '../court/courtAnswers';
import { brandOf, type AirlineContact } from '../directory/airlineContact';
import { journeyOf } from '../terms/journey';
import type { Attachment } from './attachments';
import type { Claim, Details } from './claim';
import { claimantOf } from './detailsForm';
import type { Stamp } from './events';
import { respondentOf, termsOf, type Checked } from './matter';

/** What the passenger has told us by the time they create a claim. */
export type ClaimDraft = {
  /** Chosen before saving, so that saving twice makes one claim. */
  id: string;
  checked: Checked;
  details: Details;
  contact: AirlineContact;
  attachments?: Attachment[];
};

export function newClaim(draft: ClaimDraft, isFreeClaim: boolean, stamp: Stamp): Claim {
  const { id, checked, details, contact, attachments = [] } = draft;
  return {
    id,
    revisions: [stamp.id],
    createdOn: stamp.on,
    createdAt: stamp.at,
    updatedAt: stamp.at,
    isFreeClaim,
    ...fieldsFrom(checked),
    contact,
    formerAirlines: [],
    details,
    letterLanguage: null,
    ownWords: [],
    courtAnswers: NO_COURT_ANSWERS,
    costs: [],
    attachments,
    events: [],
    copies: [],
  };
}

/** The parts of a claim that follow from its check. */
export function fieldsFrom({ flightNumber, matter }: Checked) {
  const airline = respondentOf(matter);
  return {
    journey: journeyOf(matter.facts, flightNumber),
    matter,
    airline,
    brand: brandOf(airline),
  };
}

/** The same kind of claim, for the same flight and booking. */
export function isClaimedAlready({ id, checked, details }: ClaimDraft, claims: Claim[]): boolean {
  const { kind, facts } = checked.matter;
  return claims.some(
    claim =>
      claim.id !== id &&
      claim.matter.kind === kind &&
      claim.journey.flightDate === facts.flightDate &&
      claim.journey.from.iata === facts.from &&
      claim.details.bookingRef === details.bookingRef,
  );
}

/** The names and booking on another kind of claim for the same flight. The airline's case is its own. */
export function detailsKnownFor(
  { flightNumber, matter }: Checked,
  claims: Claim[],
): Details | undefined {
  const sibling = claims.find(
    ({ journey, matter: { kind } }) =>
      kind !== matter.kind &&
      journey.flightNumber === flightNumber &&
      journey.flightDate === matter.facts.flightDate,
  );
  return sibling && { ...sibling.details, caseNumber: '' };
}

/** Who the passenger is, from their latest claim. Nothing of it outlives their claims. */
export function rememberedDetails(claims: Claim[]) {
  const [latest] = [...claims].sort((one, other) => compareDays(other.createdAt, one.createdAt));
  if (!latest) return undefined;
  const { address, email, phone, account } = latest.details;
  return { passengerNames: [claimantOf(latest)], address, email, phone, account };
}

/** Where a letter would be ready with the fixed sum alone, and costs could be forgotten. */
export function mayHaveCostsOnTop(checked: Checked): boolean {
  const { fixedSum, costKinds } = termsOf(checked);
  return fixedSum !== null && costKinds.length > 0;
}
