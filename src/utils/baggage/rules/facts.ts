import * as v from 'valibot';
import { calendarDaySchema } from '../../calendar/days';
import type { Carrier } from '../../directory/carrier';
import { flightFactsSchema } from '../../flight/rules/facts';

const returnEntries = {
  /** The way out on a return ticket: the ticket ends in the country of `from`. */
  returnTicket: v.boolean(),
  /** The way back on a return ticket: the ticket began in the country of `to`. */
  homeward: v.optional(v.boolean()),
};

/** The journey as ticketed, which decides whether the Montreal Convention applies. */
const ticketSchema = v.object({
  ...v.pick(flightFactsSchema, ['from', 'to', 'via', 'airline', 'legAirlines', 'flightDate'])
    .entries,
  ...returnEntries,
});
export type Ticket = v.InferOutput<typeof ticketSchema>;

/** A bag that is still missing is LATE, and becomes lost by waiting. */
export const HARMS = ['LATE', 'DAMAGED', 'ITEMS_MISSING'] as const;

export const baggageFactsSchema = v.object({
  ...ticketSchema.entries,
  passengers: flightFactsSchema.entries.passengers,
  harms: v.array(v.picklist(HARMS)),
  /** The day the bag should have come, where the journey ended after `flightDate`. */
  dueOn: v.optional(calendarDaySchema),
  /** Null while the bag is missing. */
  receivedOn: v.nullable(calendarDaySchema),
  lossAdmitted: v.boolean(),
  /** The first written complaint or airport report. */
  complainedOn: v.nullable(calendarDaySchema),
  complainedAtAirport: v.optional(v.boolean()),
  /** For a bag that was both late and damaged, the complaint of the damage. Null if there was none. */
  damageReportedOn: v.nullish(calendarDaySchema),
  /** What was checked in is a wheelchair or another mobility aid. */
  mobilityAid: v.optional(v.boolean()),
  reportNumber: v.optional(v.string()),
  bagTag: v.optional(v.string()),
});
export type BaggageFacts = v.InferOutput<typeof baggageFactsSchema>;

export const delayFactsSchema = v.object({
  ...flightFactsSchema.entries,
  ...returnEntries,
  /** How late they got there in the end, where the check did not ask. */
  arrivedLateMinutes: v.optional(v.pipe(v.number(), v.integer())),
});
export type DelayFacts = v.InferOutput<typeof delayFactsSchema>;

/** Missing items count as damage (C-258/16). */
export function wasDamaged({ harms }: Pick<BaggageFacts, 'harms'>): boolean {
  return harms.includes('DAMAGED') || harms.includes('ITEMS_MISSING');
}

/** Article 36(3): the last airline answers for a bag, on whichever flight it came to harm. */
export function lastAirline({
  airline,
  legAirlines,
}: Pick<Ticket, 'airline' | 'legAirlines'>): Carrier {
  return legAirlines?.at(-1) ?? airline;
}
