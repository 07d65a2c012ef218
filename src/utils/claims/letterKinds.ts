import * as v from 'valibot';
import { calendarDaySchema } from '../calendar/days';
import { letterSchema } from '../documents/document';
import { moneySchema } from '../money/money';

/** These give notice of what happened to a bag, and ask for no money. */
const BAG_COMPLAINTS = ['BAG_MISSING', 'BAG_LATE', 'BAG_DAMAGED'] as const;
export type BagComplaint = (typeof BAG_COMPLAINTS)[number];

export const LETTER_KINDS = [
  ...BAG_COMPLAINTS,
  'REBOOKING',
  'DEMAND',
  'SHORT_DEMAND',
  'REBUTTAL',
  'DECLINE_OFFER',
  'DOCUMENTS',
  'CHASE_AGREED',
  'BALANCE',
  'FINAL_NOTICE',
  'COMPLAINT',
  'BEFORE_ACTION',
  'ENFORCEMENT_NOTICE',
  'AUTHORISATION',
] as const;
export type LetterKind = (typeof LETTER_KINDS)[number];

/** A letter as it was written on one day. No later edit or setting changes any of this. */
export const versionSchema = v.object({
  kind: v.picklist(LETTER_KINDS),
  letter: letterSchema,
  writtenOn: calendarDaySchema,
  replyBy: calendarDaySchema,
  /** Empty where the letter asks for no money, or where the sum is known only from its text. */
  asksFor: v.array(moneySchema),
  /** The ids of the attachments that go with it. */
  enclosures: v.array(v.string()),
});
export type Version = v.InferOutput<typeof versionSchema>;

/** A complaint goes to the forum, and an authorisation to the other passengers. */
export function goesToTheAirline(kind: LetterKind): boolean {
  return kind !== 'COMPLAINT' && kind !== 'AUTHORISATION';
}

export function isBagComplaint(kind: LetterKind): kind is BagComplaint {
  return BAG_COMPLAINTS.some(one => one === kind);
}

export function namesAReplyDay(kind: LetterKind): boolean {
  return goesToTheAirline(kind) && !isBagComplaint(kind);
}

/** A letter with which a claim starts. */
export function isOpeningLetter(kind: LetterKind): boolean {
  return kind === 'DEMAND' || kind === 'REBOOKING' || isBagComplaint(kind);
}

export function isDemand(kind: LetterKind): boolean {
  return kind === 'DEMAND' || kind === 'SHORT_DEMAND';
}

export function isSameLetter(one: LetterKind, other: LetterKind): boolean {
  return one === other || (isDemand(one) && isDemand(other));
}
