/** What a document shows. NOTICE is the airline's word on the trouble, and REPLY on the claim. */
export const ATTACHMENT_KINDS = [
  'BOOKING',
  'BOARDING_PASS',
  'BAG_TAG',
  'BAG_REPORT',
  'BAG_DELIVERY',
  'BAG_PHOTO',
  'NOTICE',
  'REPLY',
  'RECEIPT',
  'AUTHORISATION',
  'IDENTITY',
  'OTHER',
] as const;
export type AttachmentKind = (typeof ATTACHMENT_KINDS)[number];
