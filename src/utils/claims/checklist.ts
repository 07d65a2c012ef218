import { bagEvidence } from '../baggage/bagEvidence';
import { flightEvidence } from '../flight/flightEvidence';
import { present } from '../present';
import type { AttachmentKind } from '../terms/attachmentKinds';
import { isSamePurpose, standingAttachments, type Purpose } from './attachments';
import { openItems } from './balances';
import type { Claim } from './claim';
import type { Matter } from './matter';
import { lastMoveOf, movesOf } from './moves';
import { isOpen } from './status';

export type Need = { purpose: Purpose; isMet: boolean };

/** The documents that back up the passenger's account. */
export function evidenceFor(matter: Matter): AttachmentKind[] {
  switch (matter.kind) {
    case 'FLIGHT':
      return flightEvidence(matter.facts);
    case 'BAGGAGE':
      return bagEvidence(matter.facts);
    case 'DELAY_LOSS':
      return ['BOOKING', 'BOARDING_PASS', 'NOTICE'];
  }
}

/** What an airline or an adjudicator will ask to see: the law's list, each refusal, each receipt. */
export function checklistOf(claim: Claim): Need[] {
  const attachments = standingAttachments(claim);
  const purposes: Purpose[] = [
    ...[...new Set([...evidenceFor(claim.matter), ...kindsAskedFor(claim)])].map(kind => ({
      kind,
    })),
    ...movesOf(claim, 'REFUSED').map(({ id }): Purpose => ({ kind: 'REPLY', eventId: id })),
    ...unpaidCostIds(claim).map((costId): Purpose => ({ kind: 'RECEIPT', costId })),
  ];
  return purposes.map(purpose => ({
    purpose,
    isMet: attachments.some(one => isSamePurpose(one, purpose)),
  }));
}

/** Nothing is lacking once the claim is over. */
export function documentsLacking(claim: Claim): Purpose[] {
  if (!isOpen(claim)) return [];
  return checklistOf(claim).flatMap(({ purpose, isMet }) => (isMet ? [] : [purpose]));
}

function unpaidCostIds(claim: Claim): string[] {
  return present(openItems(claim).map(({ cost }) => cost?.id));
}

/** Receipts are listed by their expense, and "other" names nothing to look for. */
export function kindsAskedFor(claim: Claim): AttachmentKind[] {
  const wanted = lastMoveOf(claim, 'DOCUMENTS_ASKED')?.wanted ?? [];
  return wanted.filter(one => one !== 'BANK_DETAILS' && one !== 'RECEIPT' && one !== 'OTHER');
}
