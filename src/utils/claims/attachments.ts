import * as v from 'valibot';
import { MIME_TYPES, type MimeType } from '../documents/fileType';
import { present } from '../present';
import { ATTACHMENT_KINDS } from '../terms/attachmentKinds';

export const LARGEST_ATTACHMENT_MEGABYTES = 10;
export const LARGEST_ATTACHMENT_BYTES = LARGEST_ATTACHMENT_MEGABYTES * 1_000_000;

/** With the size limit, this keeps any one claim small enough for a backup. */
export const MOST_ATTACHMENTS = 50;

export const EXTENSIONS = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'application/pdf': 'pdf',
  'application/vnd.apple.pkpass': 'pkpass',
  'application/vnd.apple.pkpasses': 'pkpasses',
} satisfies Record<MimeType, string>;

/** A bare name, so that no saved or imported claim can point outside the app's folder. */
export const fileNameSchema = v.pipe(
  v.string(),
  v.regex(/^[\w-]{1,64}\.(jpg|png|pdf|pkpass|pkpasses)$/),
);

export const attachmentSchema = v.object({
  id: v.string(),
  fileName: fileNameSchema,
  mimeType: v.picklist(MIME_TYPES),
  kind: v.picklist(ATTACHMENT_KINDS),
  costId: v.optional(v.string()),
  /** The reply that it belongs to. */
  eventId: v.optional(v.string()),
  description: v.optional(v.string()),
  /** Left out of letters and the case file. */
  isPrivate: v.optional(v.boolean()),
  /** These two are what the reader found in a PDF, if it answered. */
  pageCount: v.optional(v.number()),
  fault: v.optional(v.picklist(['LOCKED', 'DAMAGED'])),
});
export type Attachment = v.InferOutput<typeof attachmentSchema>;

/** What a document is there to show. */
export type Purpose = Pick<Attachment, 'kind' | 'costId' | 'eventId'>;

export function isSamePurpose(one: Purpose, other: Purpose): boolean {
  return one.kind === other.kind && one.costId === other.costId && one.eventId === other.eventId;
}

type HasAttachments = { attachments: Attachment[] };
type HasEvents = { events: { id: string; removed: boolean }[] };

export function receiptsOf({ attachments }: HasAttachments, costId: string): Attachment[] {
  return attachments.filter(attachment => attachment.costId === costId);
}

export function attachmentsOfReply({ attachments }: HasAttachments, eventId: string): Attachment[] {
  return attachments.filter(attachment => attachment.eventId === eventId);
}

export function fileNamesOf({ attachments }: HasAttachments): string[] {
  return attachments.map(attachment => attachment.fileName);
}

/** In the order they were added. Those of a removed reply go with it, and come back with it. */
export function standingAttachments({
  attachments,
  events,
}: HasAttachments & HasEvents): Attachment[] {
  const removed = events.filter(event => event.removed);
  return attachments.filter(({ eventId }) => !removed.some(({ id }) => id === eventId));
}

export function roomForAttachments(claim: HasAttachments & HasEvents): number {
  return MOST_ATTACHMENTS - standingAttachments(claim).length;
}

/** Those that stay keep their place, and so their number in the case file. */
export function withAttachmentsReplaced<Holder extends HasAttachments>(
  holder: Holder,
  before: Attachment[],
  after: Attachment[],
): Holder {
  const among = (attachments: Attachment[], { id }: Attachment) =>
    attachments.find(one => one.id === id);
  const kept = holder.attachments.map(one => (among(before, one) ? among(after, one) : one));
  const added = after.filter(one => !among(holder.attachments, one));
  return { ...holder, attachments: [...present(kept), ...added] };
}

export function withAttachmentsOfReply<Holder extends HasAttachments>(
  holder: Holder,
  eventId: string,
  attachments: Attachment[],
): Holder {
  const after = attachments.map(attachment => ({ ...attachment, eventId }));
  return withAttachmentsReplaced(holder, attachmentsOfReply(holder, eventId), after);
}

/**
 * Takes back a kept form with the documents that its expense or reply has by now. Saving it would
 * otherwise delete those added since, and send those made private since.
 */
export function keptWithAttachments<Form extends HasAttachments>(
  schema: v.GenericSchema<unknown, Form>,
  { attachments }: Form,
) {
  return v.pipe(
    schema,
    v.transform((kept: Form) => withAttachmentsReplaced(kept, attachments, attachments)),
  );
}
