import { object } from 'yup';
import { oneLine, textUpTo } from '../forms/text';
import { present } from '../present';
import { isSamePurpose, type Attachment, type Purpose } from './attachments';
import { evidenceFor } from './checklist';
import type { Claim } from './claim';
import { REPLY_KINDS } from './events';
import { movesOf } from './moves';

export type AttachmentForm = { purpose: Purpose; description: string; isPrivate: boolean };

export const attachmentFormRules = object({ description: textUpTo(80) });

export function attachmentForm({
  kind,
  costId,
  eventId,
  description = '',
  isPrivate = false,
}: Attachment): AttachmentForm {
  return { purpose: { kind, costId, eventId }, description, isPrivate };
}

/** All that a document of this claim could be. */
export function purposesFor(claim: Claim, current: Purpose): Purpose[] {
  const purposes = present<Purpose>([
    ...evidenceFor(claim.matter).map(kind => ({ kind })),
    ...movesOf(claim, ...REPLY_KINDS).map(({ id }): Purpose => ({ kind: 'REPLY', eventId: id })),
    ...claim.costs.map(({ id }): Purpose => ({ kind: 'RECEIPT', costId: id })),
    claim.journey.passengers > 1 && { kind: 'AUTHORISATION' },
    { kind: 'OTHER' },
  ]);
  return purposes.some(one => isSamePurpose(one, current)) ? purposes : [current, ...purposes];
}

export function readAttachmentForm(
  attachment: Attachment,
  { purpose, description, isPrivate }: AttachmentForm,
): Attachment {
  const { kind, costId, eventId } = purpose;
  return { ...attachment, kind, costId, eventId, description: oneLine(description), isPrivate };
}
