import * as v from 'valibot';
import { calendarDaySchema } from '../../calendar/days';
import { carrierSchema, type Carrier } from '../../directory/carrier';
import type { Route } from '../../directory/route';
import { REGIMES } from '../../law/regime';
import { moneySchema } from '../../money/money';
import { REASONS, type Reason } from '../../terms/grounds';

/** 72 hours. A delay of this length stands for "72 hours or more". */
export const LONGEST_DELAY_MINUTES = 4320;
export const MOST_PASSENGERS = 9;
/** Azurair: a flight brought forward by more than this counts as cancelled. */
const MOVED_EARLIER_LIMIT_MINUTES = 60;

const wholeNumber = v.pipe(v.number(), v.integer());

const legSchema = v.object({ from: v.string(), to: v.string() });

/** What the airport's own clocks showed. */
const clockTimeSchema = v.object({
  day: calendarDaySchema,
  time: v.pipe(v.string(), v.isoTime()),
  /** Set only for a time that came twice, on the night the clocks went back. */
  occurrence: v.optional(v.picklist(['FIRST', 'SECOND'])),
});
export type ClockTime = v.InferOutput<typeof clockTimeSchema>;

const timesSchema = v.object({ due: clockTimeSchema, actual: clockTimeSchema });
export type Times = v.InferOutput<typeof timesSchema>;

/** The replacement flight against the booked one. Either number may be negative. */
const rerouteSchema = v.object({
  departsEarlyMinutes: wholeNumber,
  arrivesLateMinutes: wholeNumber,
  taken: v.boolean(),
  departureTimes: v.optional(timesSchema),
  arrivalTimes: v.optional(timesSchema),
});
export type Reroute = v.InferOutput<typeof rerouteSchema>;

const delaySchema = v.object({
  type: v.literal('DELAY'),
  delayMinutes: wholeNumber,
  travelled: v.boolean(),
  arrivalTimes: v.optional(timesSchema),
  /** The moment that the passenger was asked to count as the arrival. */
  endedWhen: v.optional(v.picklist(['DOORS_OPEN', 'PARKED', 'TRANSFER'])),
  /** Landed at another airport for the same city or region. */
  divertedNearby: v.optional(v.boolean()),
  /** The wait to leave lasted at least this long. It decides whether care was owed. */
  waitMinutes: v.optional(wholeNumber),
});
export type Delay = v.InferOutput<typeof delaySchema>;

const cancellationSchema = v.object({
  type: v.literal('CANCEL'),
  noticeDays: wholeNumber,
  reroute: v.nullable(rerouteSchema),
  toldOn: v.optional(calendarDaySchema),
  /** What happened, where the law counts it as a cancellation though the airline may not. */
  form: v.optional(v.picklist(['MOVED_EARLIER', 'DIVERTED', 'TURNED_BACK'])),
});
export type Cancellation = v.InferOutput<typeof cancellationSchema>;

const deniedBoardingSchema = v.object({
  type: v.literal('DENIED'),
  volunteered: v.boolean(),
  justified: v.boolean(),
  reroute: v.nullable(rerouteSchema),
  waivedInWriting: v.optional(v.boolean()),
  /** Staff rejected documents that the passenger says were valid. */
  documentsWereValid: v.optional(v.boolean()),
});
export type DeniedBoarding = v.InferOutput<typeof deniedBoardingSchema>;

const downgradeSchema = v.object({
  type: v.literal('DOWNGRADE'),
  /** One passenger's fare for the downgraded leg. */
  fare: moneySchema,
  leg: v.optional(legSchema),
});
export type Downgrade = v.InferOutput<typeof downgradeSchema>;

export type Disruption = Delay | Cancellation | DeniedBoarding | Downgrade;

export const flightFactsSchema = v.object({
  from: v.string(),
  to: v.string(),
  via: v.array(v.string()),
  airline: carrierSchema,
  /** One airline for each leg, where they differ. */
  legAirlines: v.optional(v.array(carrierSchema)),
  /** Which leg went wrong, counted from zero. */
  disruptedLeg: v.optional(wholeNumber),
  flightDate: calendarDaySchema,
  passengers: v.pipe(wholeNumber, v.minValue(1), v.maxValue(MOST_PASSENGERS)),
  reason: v.picklist(REASONS),
  earlierFlightReason: v.optional(v.picklist(REASONS)),
  disruption: v.variant('type', [
    delaySchema,
    cancellationSchema,
    deniedBoardingSchema,
    downgradeSchema,
  ]),
  /** The default where both laws apply. It gives way when only the other law is in time. */
  preferredLaw: v.optional(v.picklist(REGIMES)),
  /** The passenger's choice for this flight. It holds whenever that law pays at all. */
  chosenLaw: v.optional(v.picklist(REGIMES)),
});
export type FlightFacts = v.InferOutput<typeof flightFactsSchema>;

/** What was booked, which is known before the passenger says what went wrong. */
export type Trip = Route &
  Pick<FlightFacts, 'airline' | 'legAirlines' | 'disruptedLeg' | 'flightDate'>;

export function airlineAtFault({ airline, legAirlines, disruptedLeg = 0 }: Trip): Carrier {
  return legAirlines?.[disruptedLeg] ?? airline;
}

export function wasMovedTooLittle({ form, reroute }: Cancellation): boolean {
  if (form !== 'MOVED_EARLIER' || !reroute) return false;
  return reroute.departsEarlyMinutes <= MOVED_EARLIER_LIMIT_MINUTES;
}

/** A knock-on is judged by what happened to the earlier flight, when the passenger knows it. */
export function rootCauseOf({ reason, earlierFlightReason }: FlightFacts): Reason {
  const isKnown = earlierFlightReason !== undefined && earlierFlightReason !== 'NONE';
  return reason === 'KNOCK_ON' && isKnown ? earlierFlightReason : reason;
}
