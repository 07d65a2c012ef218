import * as v from 'valibot';
import { calendarDaySchema } from '../calendar/days';
import { letterSchema } from '../documents/document';
import { moneySchema } from '../money/money';
import { GROUNDS } from '../terms/grounds';

const STATUSES = [
  'DRAFT',
  'SENT',
  'CHASE_DUE',
  'ESCALATED',
  'REFERRED',
  'REJECTED',
  'PAID',
  'CLOSED',
] as const;
export type Status = (typeof STATUSES)[number];

export const LETTER_KINDS = [
  'DEMAND',
  'SHORT_DEMAND',
  'REBUTTAL',
  'DECLINE_OFFER',
  'CHASE_AGREED',
  'BALANCE',
  'FINAL_NOTICE',
  'COMPLAINT',
  'BEFORE_ACTION',
  'AUTHORISATION',
] as const;
export type LetterKind = (typeof LETTER_KINDS)[number];

/** A complaint goes to the forum, and an authorisation to the other passengers. */
export function goesToTheAirline(kind: LetterKind): boolean {
  return kind !== 'COMPLAINT' && kind !== 'AUTHORISATION';
}

export function isDemand(kind: LetterKind): boolean {
  return kind === 'DEMAND' || kind === 'SHORT_DEMAND';
}

export const OFFER_KINDS = ['VOUCHER', 'MILES', 'LOWER_SUM'] as const;
export type OfferKind = (typeof OFFER_KINDS)[number];

export const BALANCE_KINDS = ['COMPENSATION', 'COSTS'] as const;
export type BalanceKind = (typeof BALANCE_KINDS)[number];

const offerSchema = v.variant('kind', [
  v.object({ kind: v.picklist(['VOUCHER', 'LOWER_SUM']), value: moneySchema }),
  v.object({ kind: v.literal('MILES'), miles: v.number() }),
]);
export type Offer = v.InferOutput<typeof offerSchema>;

const happeningSchema = v.variant('type', [
  v.object({
    type: v.picklist([
      'CREATED',
      'CHASE_DUE',
      'REFERRED',
      'SETTLED',
      'CLOSED',
      'REOPENED',
      'AIRLINE_CHANGED',
    ]),
  }),
  v.object({
    type: v.literal('LETTER_SENT'),
    kind: v.picklist(LETTER_KINDS),
    letter: letterSchema,
  }),
  v.object({ type: v.literal('REFUSED'), ground: v.picklist(GROUNDS), note: v.string() }),
  v.object({ type: v.literal('OFFERED'), offer: offerSchema, note: v.string() }),
  v.object({ type: v.literal('AGREED'), amount: moneySchema, note: v.string() }),
  v.object({
    type: v.literal('PAYMENT'),
    towards: v.picklist(BALANCE_KINDS),
    amount: moneySchema,
    /** What came off the balance: the amount, or all that was open if it was accepted in full. */
    clears: v.array(moneySchema),
    note: v.string(),
  }),
  v.object({ type: v.literal('DECIDED'), won: v.boolean(), note: v.string() }),
  v.object({ type: v.literal('UNDONE'), eventIds: v.array(v.string()) }),
]);
export type Happening = v.InferOutput<typeof happeningSchema>;

export const instantSchema = v.pipe(v.string(), v.isoTimestamp());

const stampSchema = v.object({
  id: v.string(),
  /** When it was recorded. */
  at: instantSchema,
  /** The day it happened, which may be earlier. */
  on: calendarDaySchema,
});
export type Stamp = v.InferOutput<typeof stampSchema>;

export const eventSchema = v.object({
  ...stampSchema.entries,
  from: v.picklist(STATUSES),
  to: v.picklist(STATUSES),
  what: happeningSchema,
});
export type ClaimEvent = v.InferOutput<typeof eventSchema>;

export type EventOf<Type extends Happening['type']> = ClaimEvent & { what: { type: Type } };
