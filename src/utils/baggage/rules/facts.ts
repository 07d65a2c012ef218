import * as v from 'valibot';
import { calendarDaySchema } from '../../calendar/days';
import { flightFactsSchema } from '../../flight/rules/facts';

/** The journey as ticketed, which decides whether the Montreal Convention applies. */
export const ticketSchema = v.object({
  ...v.pick(flightFactsSchema, [
    'from',
    'to',
    'via',
    'airline',
    'legAirlines',
    'flightDate',
    'passengers',
  ]).entries,
  /** The way out on a return ticket: the ticket ends in the country of `from`. */
  returnTicket: v.boolean(),
  /** The way back on a return ticket: the ticket began in the country of `to`. */
  homeward: v.optional(v.boolean()),
});
export type Ticket = v.InferOutput<typeof ticketSchema>;

/** A bag that is still missing is LATE, and becomes lost by waiting. */
export const HARMS = ['LATE', 'DAMAGED', 'ITEMS_MISSING'] as const;
export type Harm = (typeof HARMS)[number];

export const baggageFactsSchema = v.object({
  ...ticketSchema.entries,
  harms: v.array(v.picklist(HARMS)),
  /** The day the bag should have come, where the journey ended after `flightDate`. */
  dueOn: v.optional(calendarDaySchema),
  /** Null while the bag is missing. */
  receivedOn: v.nullable(calendarDaySchema),
  lossAdmitted: v.boolean(),
  /** The first written complaint or airport report. */
  complainedOn: v.nullable(calendarDaySchema),
  /** A second complaint, of damage found when a bag that was reported missing came back. */
  damageReportedOn: v.optional(calendarDaySchema),
  /** What was checked in is a wheelchair or another mobility aid. */
  mobilityAid: v.optional(v.boolean()),
  reportNumber: v.optional(v.string()),
  bagTag: v.optional(v.string()),
});
export type BaggageFacts = v.InferOutput<typeof baggageFactsSchema>;
