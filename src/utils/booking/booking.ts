import * as v from 'valibot';
import { calendarDaySchema } from '../calendar/days';
import { present } from '../present';
import { distinctNames } from './names';

/** One flight, with its codes as printed, whether or not our tables know them. */
const legSchema = v.partial(
  v.object({
    from: v.string(),
    to: v.string(),
    airline: v.string(),
    /** Without leading zeros. */
    number: v.string(),
    date: calendarDaySchema,
    /** The source gave no year, so we chose one. */
    yearAssumed: v.boolean(),
    /** Only a barcode has this. In a leap year it is another date. */
    dayOfYear: v.number(),
    /** The name printed after "operated by". */
    operatedBy: v.string(),
    bookingReference: v.string(),
  }),
);
export type Leg = v.InferOutput<typeof legSchema>;

export const bookingSchema = v.object({
  /** Given name first, and otherwise as printed. */
  name: v.optional(v.string()),
  otherNames: v.optional(v.array(v.string())),
  bookingReference: v.optional(v.string()),
  legs: v.array(legSchema),
});
export type Booking = v.InferOutput<typeof bookingSchema>;

export function isFromABarcode(leg: Leg): boolean {
  return leg.dayOfYear !== undefined;
}

export function asReference(field = ''): string | undefined {
  return /^[A-Z\d]+$/.exec(field.trim().toUpperCase())?.[0];
}

export function namesOn({ name, otherNames = [] }: Booking): string[] {
  return present([name, ...otherNames]);
}

/** Several passes as one booking, in which each flight and each passenger appears once. */
export function mergeBookings(bookings: Booking[]): Booking | null {
  if (bookings.length === 0) return null;
  const [name, ...otherNames] = distinctNames(bookings.flatMap(namesOn));
  return {
    name,
    otherNames,
    bookingReference: bookings.find(booking => booking.bookingReference)?.bookingReference,
    legs: distinctLegs(
      bookings.flatMap(({ legs, bookingReference }) =>
        legs.map(leg => ({ ...leg, bookingReference: leg.bookingReference ?? bookingReference })),
      ),
    ),
  };
}

/** An airline ticket holds at most sixteen flights. */
const MOST_LEGS = 16;

/** A flight that is mentioned again fills the blanks of its first mention. */
export function distinctLegs(legs: Leg[]): Leg[] {
  const distinct: Leg[] = [];
  for (const leg of legs) {
    const known = distinct.find(other => isSameFlight(other, leg));
    if (known) distinct[distinct.indexOf(known)] = filledIn(known, leg);
    else if (distinct.length < MOST_LEGS) distinct.push(leg);
  }
  return distinct;
}

function filledIn(leg: Leg, other: Leg): Leg {
  const otherKnowsYear = leg.yearAssumed && other.date && !other.yearAssumed;
  const dated = !leg.date || (otherKnowsYear && isSameDay(leg, other)) ? other : leg;
  return {
    from: leg.from ?? other.from,
    to: leg.to ?? other.to,
    airline: leg.airline ?? other.airline,
    number: leg.number ?? other.number,
    date: dated.date,
    yearAssumed: dated.yearAssumed,
    dayOfYear: leg.dayOfYear ?? other.dayOfYear,
    operatedBy: leg.operatedBy ?? other.operatedBy,
    bookingReference: leg.bookingReference ?? other.bookingReference,
  };
}

/** The airline is not compared, because one flight is printed as both U2 8901 and EZY8901. */
function isSameFlight(one: Leg, other: Leg): boolean {
  const agrees = (field: 'from' | 'to' | 'number') =>
    !one[field] || !other[field] || one[field] === other[field];
  return agrees('number') && agrees('from') && agrees('to') && isSameDay(one, other);
}

function isSameDay(one: Leg, other: Leg): boolean {
  if (!one.date || !other.date) return true;
  const start = one.yearAssumed || other.yearAssumed ? 'YYYY-'.length : 0;
  return one.date.slice(start) === other.date.slice(start);
}
