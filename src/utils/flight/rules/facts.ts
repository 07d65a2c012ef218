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
/** The very most that a direct flight makes up in the air. */
export const MOST_MINUTES_MADE_UP = 90;
/** Azurair: a flight brought forward by more than this counts as cancelled. */
export const MOVED_EARLIER_LIMIT_MINUTES = 60;
/** Azurair: one put back by less than this does not. */
const MOVED_LATER_LIMIT_MINUTES = 180;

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

export const OFFERS = ['TAKEN', 'DECLINED', 'NONE', 'REFUSED'] as const;
export type ReplacementOffer = (typeof OFFERS)[number];

/** What a passenger whose flight is still to come wants. ARRANGED: they have another way to go. */
export const WISHES = ['REBOOKING', 'REFUND', 'ARRANGED'] as const;

/** What went wrong with the replacement in its turn. */
const secondTroubleSchema = v.object({
  type: v.picklist(['DELAY', 'CANCEL', 'DENIED']),
  /** The arrival in the end, against the replacement's own timetable. */
  lateMinutes: wholeNumber,
  sameAirline: v.boolean(),
  reason: v.picklist(REASONS),
});
export type SecondTrouble = v.InferOutput<typeof secondTroubleSchema>;

const replacementEntries = {
  /** Null where there was no replacement, or its times cannot matter. */
  reroute: v.nullable(rerouteSchema),
  /** Set where `reroute` does not tell it. Read it with `offerOf`. */
  offer: v.optional(v.picklist(OFFERS)),
  /** The replacement's airports, where either is not the booked one. */
  replacementAirports: v.optional(legSchema),
  secondTrouble: v.optional(secondTroubleSchema),
};

const delaySchema = v.object({
  type: v.literal('DELAY'),
  /** Against the arrival time first booked. */
  delayMinutes: wholeNumber,
  travelled: v.boolean(),
  /** Checked in, left the flight and got there some other way. */
  madeOwnWay: v.optional(v.boolean()),
  /** The airline had put the arrival back before the day. */
  retimed: v.optional(v.object({ laterByMinutes: wholeNumber, noticeDays: wholeNumber })),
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
  ...replacementEntries,
  toldOn: v.optional(calendarDaySchema),
  /** What happened, where the law counts it as a cancellation though the airline may not. */
  form: v.optional(v.picklist(['MOVED_EARLIER', 'MOVED_LATER', 'DIVERTED', 'TURNED_BACK'])),
  /** Set while the passenger has only told us how things stood before the day of the flight. */
  wish: v.optional(v.picklist(WISHES)),
});
export type Cancellation = v.InferOutput<typeof cancellationSchema>;

const deniedBoardingSchema = v.object({
  type: v.literal('DENIED'),
  volunteered: v.boolean(),
  justified: v.boolean(),
  ...replacementEntries,
  waivedInWriting: v.optional(v.boolean()),
  /** Staff rejected documents that the passenger says were valid. */
  documentsWereValid: v.optional(v.boolean()),
});
export type DeniedBoarding = v.InferOutput<typeof deniedBoardingSchema>;

const downgradeSchema = v.object({
  type: v.literal('DOWNGRADE'),
  /** One passenger's fare for the downgraded leg. */
  fare: moneySchema,
  /** What one passenger paid for that leg in miles, beside a `fare` that may be zero. */
  miles: v.optional(wholeNumber),
  leg: v.optional(legSchema),
});
export type Downgrade = v.InferOutput<typeof downgradeSchema>;

export type Disruption = Delay | Cancellation | DeniedBoarding | Downgrade;
export type DisruptionKind = Pick<Disruption, 'type'>;

export const flightFactsSchema = v.object({
  from: v.string(),
  to: v.string(),
  via: v.array(v.string()),
  airline: carrierSchema,
  /** One airline for each leg, where they differ. */
  legAirlines: v.optional(v.array(carrierSchema)),
  /** Which leg went wrong, counted from zero. */
  disruptedLeg: v.optional(wholeNumber),
  /** Whether the airline that would answer for its partner sold that partner's flight. */
  codeShare: v.optional(v.boolean()),
  flightDate: calendarDaySchema,
  passengers: v.pipe(wholeNumber, v.minValue(1), v.maxValue(MOST_PASSENGERS)),
  /** How many of the passengers gave up the trip while the others went on. */
  stayedBehind: v.optional(wholeNumber),
  packageHoliday: v.optional(v.boolean()),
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

export function gotThere({ travelled, madeOwnWay }: Delay): boolean {
  return travelled || madeOwnWay === true;
}

export function wasMovedTooLittle({ form, reroute }: Cancellation): boolean {
  if (!reroute) return false;
  if (form === 'MOVED_LATER') return reroute.arrivesLateMinutes < MOVED_LATER_LIMIT_MINUTES;
  return form === 'MOVED_EARLIER' && reroute.departsEarlyMinutes <= MOVED_EARLIER_LIMIT_MINUTES;
}

/** Whoever takes a flight that was put back arrives late, whatever the change is called. */
export function isAlsoADelay({ form, reroute }: Cancellation): boolean {
  return form === 'MOVED_LATER' && reroute?.taken === true;
}

/** A knock-on is judged by what happened to the earlier flight, when the passenger knows it. */
export function rootCauseOf({ reason, earlierFlightReason }: FlightFacts): Reason {
  const isKnown = earlierFlightReason !== undefined && earlierFlightReason !== 'NONE';
  return reason === 'KNOCK_ON' && isKnown ? earlierFlightReason : reason;
}
