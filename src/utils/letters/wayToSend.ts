import type { Claim } from '../claims/claim';
import { forumFor } from '../claims/forum';
import { goesToTheAirline, isBagComplaint, type LetterKind } from '../claims/letterKinds';
import { termsOf } from '../claims/matter';
import type { AirlineContact } from '../directory/airlineContact';
import { regulatorOf } from '../directory/regulators';

/** The one way that a letter is most likely to be read. */
export type WayToSend =
  | { kind: 'FORM' | 'CONTACT_PAGE' | 'HELP_PAGE' | 'EMAIL' | 'POST' | 'SEARCH' | 'SIGN' }
  | { kind: 'FORUM'; url: string };

export function bestWayToSend(claim: Claim, kind: LetterKind): WayToSend {
  if (kind === 'AUTHORISATION') return { kind: 'SIGN' };
  if (!goesToTheAirline(kind)) {
    const url = complaintUrlOf(claim);
    return url ? { kind: 'FORUM', url } : { kind: 'POST' };
  }

  const { link, address } = claim.contact;
  if (link?.kind === 'CLAIM_FORM' || link?.kind === 'BAGGAGE_FORM') return { kind: 'FORM' };
  if (takesEmail(claim.contact)) return { kind: 'EMAIL' };
  if (link) return { kind: link.kind === 'CONTACT_PAGE' ? link.kind : 'HELP_PAGE' };
  // A bag's complaint has days to go in, and its writer is often far from a printer.
  return { kind: address && !isBagComplaint(kind) ? 'POST' : 'SEARCH' };
}

export function takesEmail({ email, emailRefused }: AirlineContact): boolean {
  return email !== '' && !emailRefused;
}

/** Where no body takes the claim, a complaint is a report to the regulator. */
function complaintUrlOf(claim: Claim): string | null {
  const { regulatorId } = termsOf(claim);
  return forumFor(claim)?.url ?? (regulatorId && regulatorOf(regulatorId).url);
}
