import * as v from 'valibot';

/** A bare name, so that no saved or imported claim can point outside the app's folder. */
export const fileNameSchema = v.pipe(v.string(), v.regex(/^[\w-]{1,64}\.jpg$/));

export const attachmentSchema = v.object({
  id: v.string(),
  fileName: fileNameSchema,
  mimeType: v.picklist(['image/jpeg']),
  kind: v.picklist(['RECEIPT']),
  costId: v.optional(v.string()),
});
export type Attachment = v.InferOutput<typeof attachmentSchema>;

type HasAttachments = { attachments: Attachment[] };

export function receiptsOf({ attachments }: HasAttachments, costId: string): Attachment[] {
  return attachments.filter(attachment => attachment.costId === costId);
}

export function fileNamesOf({ attachments }: HasAttachments): string[] {
  return attachments.map(attachment => attachment.fileName);
}
