import * as v from 'valibot';
import { calendarDaySchema, compareDays, instantSchema, type CalendarDay } from '../calendar/days';
import { courtStepSchema } from '../court/courtSteps';
import { moneySchema } from '../money/money';
import { GROUNDS, seenOnTheDaySchema } from '../terms/grounds';
import { versionSchema } from './letterKinds';

export const OFFER_KINDS = ['VOUCHER', 'MILES', 'LOWER_SUM'] as const;

export const REPLY_KINDS = [
  'PAYMENT',
  'AGREED',
  'OFFERED',
  'REFUSED',
  'DOCUMENTS_ASKED',
  'ON_HOLD',
  'DECIDED',
] as const;
export type ReplyKind = (typeof REPLY_KINDS)[number];

/** What an airline asks for before it goes on. */
export const WANTED = [
  'BOOKING',
  'BOARDING_PASS',
  'RECEIPT',
  'IDENTITY',
  'AUTHORISATION',
  'BANK_DETAILS',
  'OTHER',
] as const;
export type Wanted = (typeof WANTED)[number];

const offerSchema = v.variant('kind', [
  v.object({ kind: v.picklist(['VOUCHER', 'LOWER_SUM']), value: moneySchema }),
  v.object({ kind: v.literal('MILES'), miles: v.number() }),
]);
export type Offer = v.InferOutput<typeof offerSchema>;

const note = v.string();
/** The ids of the items that a sum is for. */
const covers = v.array(v.string());
/** The passenger's interval when the step was recorded. */
const daysToPay = v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(365));

const stepSchema = v.variant('type', [
  v.object({ type: v.literal('LETTER_SENT'), ...versionSchema.entries }),
  v.object({
    type: v.literal('REFUSED'),
    ground: v.picklist(GROUNDS),
    seen: v.optional(seenOnTheDaySchema),
    note,
  }),
  v.object({ type: v.literal('OFFERED'), offer: offerSchema, note }),
  v.object({ type: v.literal('DOCUMENTS_ASKED'), wanted: v.array(v.picklist(WANTED)), note }),
  v.object({ type: v.literal('ON_HOLD'), note }),
  v.object({ type: v.literal('AGREED'), amount: moneySchema, covers, daysToPay, note }),
  v.object({
    type: v.literal('PAYMENT'),
    amount: moneySchema,
    covers,
    /**
     * The passenger's word for how much of those items is settled now, earlier payments included,
     * in each of their currencies. Null where the amount simply comes off them.
     */
    settledUpTo: v.nullable(v.array(moneySchema)),
    note,
  }),
  v.object({ type: v.literal('REFERRED') }),
  v.object({ type: v.literal('DECIDED'), won: v.boolean(), daysToPay, note }),
  v.object({ type: v.literal('COURT'), step: courtStepSchema }),
  v.object({ type: v.literal('CLOSED') }),
  v.object({ type: v.literal('REOPENED') }),
  v.object({ type: v.literal('AIRLINE_CHANGED') }),
]);
/** Something that the passenger, the airline, a forum or a court did. */
export type ClaimStep = v.InferOutput<typeof stepSchema>;
export type StepOf<Type extends ClaimStep['type']> = Extract<ClaimStep, { type: Type }>;

const stampSchema = v.object({
  id: v.string(),
  /** When it was entered. Nothing is worked out from this. */
  at: instantSchema,
  /** The day it happened, which may be earlier. */
  on: calendarDaySchema,
});
export type Stamp = v.InferOutput<typeof stampSchema>;

/** A step as the claim holds it. */
export const eventSchema = v.intersect([
  v.object({ ...stampSchema.entries, brand: v.string(), removed: v.boolean() }),
  stepSchema,
]);
export type ClaimEvent = v.InferOutput<typeof eventSchema>;
export type EventOf<Type extends ClaimStep['type']> = Extract<ClaimEvent, { type: Type }>;

/** The one order of a claim's history: by the day it happened, then by entry. */
export function inOrder<Dated extends { on: CalendarDay }>(entered: Dated[]): Dated[] {
  // Not every version of Hermes keeps the order of equals in a sort.
  return entered
    .map((event, index) => ({ event, index }))
    .sort((one, other) => compareDays(one.event.on, other.event.on) || one.index - other.index)
    .map(({ event }) => event);
}

export function isReply(event: ClaimEvent): event is EventOf<ReplyKind> {
  return REPLY_KINDS.some(kind => kind === event.type);
}
