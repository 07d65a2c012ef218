import * as v from 'valibot';
import { calendarDaySchema } from '../calendar/days';
import { airlineContactSchema } from '../directory/airlineContact';
import { flightFactsSchema } from '../flight/rules/facts';
import { coveredVerdictSchema } from '../flight/rules/verdict';
import { LANGUAGES } from '../i18n/languages';
import { placeSchema } from '../i18n/place';
import { costSchema } from '../terms/costs';
import { eventSchema, instantSchema } from './events';
import { handedOutSchema } from './handedOut';

const detailsSchema = v.object({
  /** The claimant first. There may be fewer names than passengers. */
  passengerNames: v.tupleWithRest([v.string()], v.string()),
  bookingRef: v.string(),
  /** Empty when not given, as is `caseNumber`. */
  address: v.string(),
  caseNumber: v.string(),
});
export type Details = v.InferOutput<typeof detailsSchema>;

const checkedFlightSchema = v.object({
  facts: flightFactsSchema,
  flightNumber: v.string(),
  verdict: coveredVerdictSchema,
  /** The passenger claims their costs and no fixed sum. */
  costsOnly: v.boolean(),
});
export type CheckedFlight = v.InferOutput<typeof checkedFlightSchema>;

export const claimSchema = v.object({
  id: v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/)),
  /** An id for each change the passenger saved. It orders two copies without trusting a clock. */
  revisions: v.array(v.string()),
  createdOn: calendarDaySchema,
  createdAt: instantSchema,
  updatedAt: instantSchema,
  isFreeClaim: v.boolean(),
  ...checkedFlightSchema.entries,
  places: v.object({ from: placeSchema, via: v.array(placeSchema), to: placeSchema }),
  details: detailsSchema,
  contact: airlineContactSchema,
  /** Null follows the default in Settings. */
  letterLanguage: v.nullable(v.picklist(LANGUAGES)),
  costs: v.array(costSchema),
  events: v.array(eventSchema),
  handedOut: v.array(handedOutSchema),
});
export type Claim = v.InferOutput<typeof claimSchema>;
